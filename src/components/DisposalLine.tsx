import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatInr, formatQuantity } from '../core/format';
import type { Disposal } from '../models/book';
import { Text } from '../styles';
import { Money } from './Money';

const TRIM = { precision: 'trim' } as const;

/** One lot of a sale: where it came from, and what it gained. */
export function DisposalLine({ disposal }: { disposal: Disposal }) {
  const { t } = useTranslation();
  const { lot, sale, qty, proceedsInr, costInr, feeInr, gainInr } = disposal;
  const origin = !lot
    ? 'unmatched'
    : lot.type === 'buy'
    ? 'bought'
    : 'received';
  return (
    <View className='px-4 py-2.5'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <Text
          size={12}
          font='bold'
          tone={lot ? 'ink' : 'wash-ink'}
          className='shrink'>
          {t(`tax.sale.${origin}`, {
            quantity: formatQuantity(qty),
            symbol: sale.symbol,
            date: formatDate((lot ?? sale).executedAt),
          })}
        </Text>
        <Money amount={gainInr} size={14} signed />
      </View>
      <Text size={12} tone='muted'>
        {t('tax.sale.amounts', {
          proceeds: formatInr(proceedsInr, TRIM),
          cost: formatInr(costInr, TRIM),
          fee: formatInr(feeInr, TRIM),
        })}
      </Text>
    </View>
  );
}
