import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Dialog';
import { ExchangeField } from '../../components/ExchangeField';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { counted } from '../../i18n/counted';

interface BulkActionsProps {
  ids: ReadonlySet<string>;
  onDone: () => void;
}

export function BulkActions({ ids, onDone }: BulkActionsProps) {
  const { t } = useTranslation();
  const { trades } = useStores();
  const { edit, busy } = useTradeEdit();
  const [asking, setAsking] = useState<'move' | 'delete'>();
  const [exchange, setExchange] = useState('');
  const count = counted(ids.size);
  const disabled = busy || ids.size === 0;
  const close = () => setAsking(undefined);

  // The dialog closes first, or it would cover the Paywall.
  async function confirmed(...action: Parameters<typeof edit>) {
    close();
    if (await edit(...action)) {
      onDone();
    }
  }

  return (
    <View className='flex-row gap-3'>
      <Button
        kind='secondary'
        className='flex-1'
        label={t('trades.select.move')}
        disabled={disabled}
        onPress={() => setAsking('move')}
      />
      <Button
        kind='danger'
        className='flex-1'
        label={t('trades.delete')}
        disabled={disabled}
        onPress={() => setAsking('delete')}
      />
      {asking === 'move' ? (
        <Confirm
          title={t('trades.select.moveTitle')}
          message={t('trades.select.moveHint', count)}
          confirmLabel={t('trades.select.moveConfirm', count)}
          disabled={exchange.trim() === ''}
          onClose={close}
          onConfirm={() =>
            confirmed(
              () => trades.move(ids, exchange),
              t('trades.select.moved', count),
            )
          }>
          <ExchangeField value={exchange} onChange={setExchange} />
        </Confirm>
      ) : null}
      {asking === 'delete' ? (
        <Confirm
          destructive
          title={t('trades.select.deleteTitle', count)}
          message={t('trades.select.deleteHint')}
          confirmLabel={t('trades.select.deleteConfirm', count)}
          onClose={close}
          onConfirm={() =>
            confirmed(() => trades.removeMany(ids), t('trades.deleted', count))
          }
        />
      ) : null}
    </View>
  );
}
