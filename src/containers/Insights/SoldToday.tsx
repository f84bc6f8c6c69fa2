import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { PriceNote } from '../../components/PriceNote';
import { Divider, Line } from '../../components/Row';
import { SkeletonRows } from '../../components/Skeleton';
import { UnknownCostNotice } from '../../components/UnknownCostNotice';
import { openBooks } from '../../core/fifo';
import { sellEverything } from '../../core/reports/sellEverything';
import { useBooks } from '../../hooks/useBooks';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useLatest } from '../../hooks/useLatest';
import { usePrices } from '../../hooks/usePrices';
import { useLedger } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { useYearTax } from '../../hooks/useYearTax';
import { Text } from '../../styles';

export function SoldToday() {
  const { t } = useTranslation();
  const coins = useLedger(ledger => ledger.coins);
  const coinIds = useMemo(
    () => openBooks(coins).map(coin => coin.coinId),
    [coins],
  );
  const books = useBooks(coinIds);
  const year = useYearTax(useCurrentTaxYear());
  const { priceOf, isLoading } = usePrices(coinIds);
  // The last figures stay up while new prices are worked through.
  const sold = useLatest(
    useWork(
      useCallback(
        () => books && sellEverything(year, books, priceOf),
        [books, priceOf, year],
      ),
    ),
  );

  if (coinIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('insights.today')}</SectionTitle>
      <UnknownCostNotice coins={sold?.ofUnknownCost ?? []} />
      {sold && !isLoading ? (
        <Card className='py-2.5'>
          <Line label={t('insights.value')} testID='value-now'>
            <Amount amount={sold.result?.value ?? null} />
          </Line>
          <Line label={t('insights.taxableGains')}>
            <Amount amount={sold.result?.taxable ?? null} />
          </Line>
          <Line label={t('insights.levy')}>
            <Amount amount={sold.result?.levy ?? null} />
          </Line>
          <Divider />
          <Line
            strong
            label={t('insights.afterTax')}
            hint={t('insights.afterTaxHint')}
            testID='after-tax'>
            <Amount amount={sold.result?.leftAfterTax ?? null} size={20} />
          </Line>
          {sold.unpriced.length > 0 ? (
            <Text size={12} tone='wash-ink' className='pb-1.5'>
              {t('insights.unpriced', {
                coins: sold.unpriced.join(', '),
              })}
            </Text>
          ) : null}
        </Card>
      ) : (
        <SkeletonRows count={3} />
      )}
      <PriceNote coinIds={coinIds} />
    </>
  );
}
