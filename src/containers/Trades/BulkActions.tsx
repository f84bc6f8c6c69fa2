import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Dialog';
import { ExchangeField } from '../../components/ExchangeField';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { counted } from '../../i18n/counted';
import { Text } from '../../styles';

interface BulkActionsProps {
  /** Of events. */
  ids: ReadonlySet<string>;
  /** The exchange that the list is filtered by. */
  fromKey?: string;
  onDone: () => void;
}

export function BulkActions({ ids, fromKey, onDone }: BulkActionsProps) {
  const { t } = useTranslation();
  const { trades } = useStores();
  const { edit, busy } = useTradeEdit();
  const [asking, setAsking] = useState<'move' | 'delete'>();
  const [exchange, setExchange] = useState('');
  const count = counted(ids.size);
  const disabled = busy || ids.size === 0;
  const close = () => setAsking(undefined);

  async function confirmed(editing: Promise<boolean>) {
    close();
    if (await editing) {
      onDone();
    }
  }

  return (
    <View className='flex-row flex-wrap gap-2'>
      <Button
        kind='secondary'
        className='grow'
        label={t('trades.select.move')}
        disabled={disabled}
        onPress={() => setAsking('move')}
      />
      <Button
        kind='danger'
        className='grow'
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
              edit(
                () => trades.move(ids, exchange, fromKey),
                moved => t('trades.select.moved', counted(moved.count)),
              ),
            )
          }>
          <ExchangeField value={exchange} onChange={setExchange} />
          <Text size={12} tone='muted'>
            {t('trades.select.movesKept')}
          </Text>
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
            confirmed(
              edit(() => trades.removeMany(ids), t('trades.deleted', count)),
            )
          }
        />
      ) : null}
    </View>
  );
}
