import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { acquiredAt } from '../core/fifo';
import { formatDate } from '../core/format';
import { useHideableAmounts } from '../hooks/useHideableAmounts';
import type { Disposal } from '../models/book';
import { Text } from '../styles';
import { Amount } from './Money';

/** One lot of a sale: where it came from, and what it gained. */
export function DisposalLine({ disposal }: { disposal: Disposal }) {
  const { t } = useTranslation();
  const { quantityOf, rupeesOf } = useHideableAmounts();
  const { lot, sale, qty, proceedsInr, costInr, feeInr, gainInr } = disposal;
  const origin = !lot
    ? 'unmatched'
    : lot.trade.type === 'buy'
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
            coins: quantityOf(qty, sale.symbol),
            date: formatDate(acquiredAt(disposal)),
          })}
        </Text>
        <View className='ml-auto max-w-full'>
          <Amount amount={gainInr} size={14} signed />
        </View>
      </View>
      <Text size={12} tone='muted'>
        {t('tax.sale.amounts', {
          proceeds: rupeesOf(proceedsInr),
          cost: rupeesOf(costInr),
          fee: rupeesOf(feeInr),
        })}
      </Text>
    </View>
  );
}
