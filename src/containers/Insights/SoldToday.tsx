import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { PriceNote } from '../../components/PriceNote';
import { Divider, Line } from '../../components/Row';
import { SkeletonRows } from '../../components/Skeleton';
import { openBooks } from '../../core/fifo';
import { sellEverything } from '../../core/reports/sellEverything';
import { usePrices } from '../../hooks/usePrices';
import { useStores } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { Text } from '../../styles';
import type { Books } from '../../models/book';

export function SoldToday({ books }: { books: Books }) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const coinIds = useMemo(
    () => openBooks(books).map(book => book.coinId),
    [books],
  );
  const { priceOf, isLoading } = usePrices(coinIds);
  const latest = useWork(
    useCallback(
      () => sellEverything(books, priceOf, clock.now()),
      [books, clock, priceOf],
    ),
  );
  // The last figures stay up while new prices are worked through.
  const [sold, setSold] = useState(latest);
  if (latest && latest !== sold) {
    setSold(latest);
  }

  if (coinIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('reports.insights.today')}</SectionTitle>
      {sold && !isLoading ? (
        <Card className='py-2.5'>
          <Line label={t('reports.insights.value')} testID='value-now'>
            <Amount amount={sold.value} />
          </Line>
          <Line label={t('reports.insights.taxableGains')}>
            <Amount amount={sold.value && sold.gains} />
          </Line>
          <Line label={t('reports.insights.levy')}>
            <Amount amount={sold.value && sold.levy} />
          </Line>
          <Divider />
          <Line
            strong
            label={t('reports.insights.afterTax')}
            hint={t('reports.insights.afterTaxHint')}
            testID='after-tax'>
            <Amount amount={sold.afterTax} size={20} />
          </Line>
          {sold.unpriced.length > 0 ? (
            <Text size={12} tone='wash-ink' className='pb-1.5'>
              {t('reports.insights.unpriced', {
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
