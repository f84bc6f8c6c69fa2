import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { halvesOf, rowKey } from '../../core/trades';
import type { TradeListRow } from '../../models/entry';
import { Text, Touch } from '../../styles';
import { ListedRow } from './ListedRow';
import { useRowActions, type RowAction } from './useRowActions';

export interface PairQuestion {
  pair: TradeListRow;
  action: RowAction;
}

export function PairDialog({
  pair,
  action,
  onClose,
}: PairQuestion & { onClose: () => void }) {
  const { t } = useTranslation();
  const actions = useRowActions();
  return (
    <Dialog title={t(`trades.pair.${action}`)} onClose={onClose}>
      <Text>{t('trades.pair.hint')}</Text>
      <RowGroup>
        {halvesOf(pair).map(half => (
          <Touch
            key={rowKey(half)}
            onPress={() => {
              onClose();
              void actions[action](half);
            }}>
            <ListedRow row={half} />
          </Touch>
        ))}
      </RowGroup>
    </Dialog>
  );
}
