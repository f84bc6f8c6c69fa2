import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote, RowGroup, SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LockedRows, ProBenefits } from '../../components/Locked';
import { PriceNote } from '../../components/PriceNote';
import { Select } from '../../components/Select';
import { SkeletonRows } from '../../components/Skeleton';
import { UnknownCostNotice } from '../../components/UnknownCostNotice';
import { isHeld, PREVIEW_ROWS } from '../../core/entitlements';
import { decimal } from '../../core/money';
import {
  compareSales,
  SALE_ORDERS,
  sortSales,
  type ComparedSale,
  type SaleOrder,
} from '../../core/tax/compareSales';
import { useBooks } from '../../hooks/useBooks';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useLatest } from '../../hooks/useLatest';
import { usePrices } from '../../hooks/usePrices';
import { useLedger } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { useYearTax } from '../../hooks/useYearTax';
import { counted } from '../../i18n/counted';
import { listOfNames } from '../../i18n/listOfNames';
import { SaleRow } from './SaleRow';

const rowOf = (sale: ComparedSale) => <SaleRow key={sale.coinId} sale={sale} />;

function AllSales({ sales }: { sales: ComparedSale[] }) {
  const { t } = useTranslation();
  const [order, setOrder] = useState<SaleOrder>('tax');
  return (
    <>
      <View className='-my-2 flex-row items-center justify-between'>
        <SectionTitle>{t('simulator.compare.list')}</SectionTitle>
        <Select
          plain
          label={t('simulator.compare.sortBy')}
          options={SALE_ORDERS.map(value => ({
            value,
            label: t(`simulator.compare.order.${value}`),
          }))}
          value={order}
          onChange={setOrder}
        />
      </View>
      <RowGroup>{sortSales(sales, order).map(rowOf)}</RowGroup>
    </>
  );
}

function FirstSales({ sales }: { sales: ComparedSale[] }) {
  const { t } = useTranslation();
  const more = sales.length - PREVIEW_ROWS;
  return (
    <>
      <SectionTitle>{t('simulator.compare.list')}</SectionTitle>
      <LockedRows
        feature='compareSales'
        rest={
          more > 0
            ? t('simulator.compare.moreCoins', counted(more))
            : t('simulator.compare.everyCoin')
        }>
        {sales.slice(0, PREVIEW_ROWS).map(rowOf)}
      </LockedRows>
      <ProBenefits />
    </>
  );
}

function NothingHeld() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon='scale-balance'
      title={t('simulator.compare.nothingHeld')}
      text={t('simulator.compare.nothingHeldHint')}>
      <Button
        label={t('common.addTrade')}
        onPress={() => navigation.navigate('TradeForm')}
      />
    </EmptyState>
  );
}

export function Sales({
  amount,
  isLocked,
}: {
  amount: string;
  isLocked: boolean;
}) {
  const { t } = useTranslation();
  const coins = useLedger(ledger => ledger.coins);
  const coinIds = useMemo(
    () =>
      Array.from(coins.values())
        .filter(isHeld)
        .map(coin => coin.coinId),
    [coins],
  );
  const books = useBooks(coinIds);
  const year = useYearTax(useCurrentTaxYear());
  const { priceOf, isLoading } = usePrices(coinIds);
  // The rows stay up while new prices are worked through.
  const found = useLatest(
    useWork(
      useCallback(
        () => books && compareSales(year, books, priceOf, decimal(amount)),
        [amount, books, priceOf, year],
      ),
    ),
  );

  if (!found?.target.eq(amount) || isLoading) {
    return <SkeletonRows count={4} />;
  }
  if (coinIds.length === 0) {
    return <NothingHeld />;
  }
  const { sales, unpriced } = found;
  const List = isLocked ? FirstSales : AllSales;
  return (
    <>
      <UnknownCostNotice coins={sales.filter(sale => sale.usesUnknownCost)} />
      {sales.length > 0 ? <List sales={sales} /> : null}
      {unpriced.length > 0 ? (
        <Footnote>
          {t('simulator.compare.unpriced', { coins: listOfNames(t, unpriced) })}
        </Footnote>
      ) : null}
      <PriceNote coinIds={coinIds} />
      <Footnote>{t('simulator.compare.note')}</Footnote>
    </>
  );
}
