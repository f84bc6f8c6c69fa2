import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SendButtons } from '../../components/SendButtons';
import type { TradeFilter } from '../../core/trades';
import { useAction } from '../../hooks/useAction';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useStores } from '../../hooks/useStores';
import { Text } from '../../styles';
import { MoreDialog } from './MoreDialog';

interface MenuProps {
  filter: TradeFilter;
  onSelect: () => void;
}

export function Menu({ filter, onSelect }: MenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trades } = useStores();
  const { perform } = useAction();
  const isExportLocked = useIsLocked('exportTrades');
  const [open, setOpen] = useState<'more' | 'export'>();
  const close = () => setOpen(undefined);

  async function startExport() {
    if ((await perform(trades.startExport))?.status === 'done') {
      setOpen('export');
    }
  }

  return (
    <>
      <IconButton
        icon='dots-horizontal'
        label={t('trades.more')}
        onPress={() => setOpen('more')}
      />
      {open === 'more' ? (
        <MoreDialog
          onSelect={onSelect}
          onExport={startExport}
          onTokenChange={() =>
            navigation.navigate('TokenChange', { coinId: filter.coinId })
          }
          onClose={close}
        />
      ) : null}
      {open === 'export' && !isExportLocked ? (
        <Dialog
          title={t('trades.export')}
          onClose={close}
          footer={
            <SendButtons
              send={to => trades.exportCsv(filter, to)}
              onSent={close}
            />
          }>
          <Text>{t('trades.exportText')}</Text>
        </Dialog>
      ) : null}
    </>
  );
}
