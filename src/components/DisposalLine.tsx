import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { acquiredAt, hasUnknownCost } from '../core/fifo';
import { formatDate } from '../core/format';
import { gainUnder } from '../core/tax';
import { kindOf } from '../core/trades';
import { useHideableAmounts } from '../hooks/useHideableAmounts';
import type { breakdown } from '../i18n/breakdown';
import type { Disposal, Lot } from '../models/book';
import type { FeeReading } from '../models/filing';
import { Text } from '../styles';
import { Amount } from './Money';

/** A sale or a write-off opens no lot. */
type Origin = keyof typeof breakdown.lot;

function originOf(lot: Lot | null): Origin {
  if (!lot) {
    return 'unmatched';
  }
  const { kind } = kindOf(lot.trade);
  const { role } = lot.trade;
  const isSwapped = kind === 'buy' && role === 'other';
  return isSwapped ? 'swap' : (kind as Origin);
}

/** One lot of a sale: how and where it was acquired, and what it gained. */
export function DisposalLine({
  disposal,
  reading = 'feesDeducted',
}: {
  disposal: Disposal;
  reading?: FeeReading;
}) {
  const { t } = useTranslation();
  const { quantityOf, rupeesOf } = useHideableAmounts();
  const { lot, sale, qty, proceedsInr, costInr, feeInr } = disposal;
  const takesFee = reading === 'feesDeducted' && !feeInr.isZero();
  return (
    <View className='px-4 py-2.5'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <Text
          size={12}
          font='bold'
          tone={hasUnknownCost(disposal) ? 'wash-ink' : 'ink'}
          className='shrink grow basis-[150px]'>
          {t(`breakdown.lot.${originOf(lot)}`, {
            coins: quantityOf(qty, sale.symbol),
            date: formatDate(acquiredAt(disposal)),
            exchange: (lot?.trade ?? sale).exchange,
          })}
        </Text>
        <View className='ml-auto max-w-full'>
          <Amount amount={gainUnder(disposal, reading)} size={14} signed />
        </View>
      </View>
      <Text size={12} tone='muted'>
        {t(takesFee ? 'breakdown.amountsWithFee' : 'breakdown.amounts', {
          proceeds: rupeesOf(proceedsInr),
          cost: rupeesOf(costInr),
          fee: rupeesOf(feeInr),
        })}
      </Text>
    </View>
  );
}
