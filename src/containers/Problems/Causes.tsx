import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { canBeMarked, CAUSES, type ListedCause } from '../../core/checks';
import type { TradeCheck } from '../../models/checks';
import type { IconName } from '../../styles';
import { RowIcon } from './CheckRow';
import { MarkButton } from './Suggestion';

const ICONS: Record<ListedCause, IconName> = {
  bought: 'cart-outline',
  converted: 'swap-horizontal',
  received: 'gift-outline',
  became: 'autorenew',
  free: 'numeric-0-circle-outline',
  movedFrom: 'arrow-right',
  movedThem: 'arrow-right',
  fee: 'receipt-text-outline',
  priced: 'tag-outline',
  worthless: 'numeric-0-circle-outline',
};

interface CausesProps {
  check: TradeCheck;
  onPick: (cause: ListedCause) => void;
  onDone: () => void;
}

/** Everything that could be behind a problem. */
export function Causes({ check, onPick, onDone }: CausesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const causes = CAUSES[check.kind];
  return (
    <>
      <RowGroup>
        {causes.map(cause => (
          <Row
            key={cause}
            leading={<RowIcon name={ICONS[cause]} />}
            title={t(`checks.cause.${cause}`)}
            subtitle={t(`checks.causeHint.${cause}`)}
            onPress={() => onPick(cause)}
          />
        ))}
        {causes.includes('bought') ? (
          <Row
            leading={<RowIcon name='tray-arrow-down' />}
            title={t('checks.importFile')}
            subtitle={t('checks.importFileHint')}
            onPress={() => {
              onDone();
              navigation.navigate('Import');
            }}
          />
        ) : null}
      </RowGroup>
      {canBeMarked(check) ? <MarkButton check={check} onDone={onDone} /> : null}
      <Button
        kind='link'
        label={t('checks.openTrade')}
        onPress={() => {
          onDone();
          navigation.navigate('TradeForm', { tradeId: check.tradeId });
        }}
      />
    </>
  );
}
