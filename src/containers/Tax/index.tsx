import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { NoTrades } from '../../components/EmptyState';
import { ProblemBanner } from '../../components/ProblemBanner';
import { SampleBanner } from '../../components/SampleBanner';
import { Body, Screen, Stack } from '../../components/Screen';
import { Select } from '../../components/Select';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { yearsToShow } from '../../core/filing';
import {
  COIN_ORDERS,
  sortCoins,
  type CoinOrder,
  type CoinTax,
} from '../../core/tax';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useLedger } from '../../hooks/useStores';
import { useYearTax } from '../../hooks/useYearTax';
import type { TaxYear } from '../../models/summary';
import { CoinRow } from './CoinRow';
import { Foot } from './Foot';
import { Headline } from './Headline';
import { LastReturn } from './LastReturn';
import { NoSales } from './NoSales';
import { SurchargeQuestion } from './SurchargeQuestion';
import { Totals } from './Totals';

export default function Tax() {
  const { t } = useTranslation();
  const currentYear = useCurrentTaxYear();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const summaries = useLedger(ledger => ledger.coins);
  const tables = useLedger(ledger => ledger.tables);
  const [chosen, setChosen] = useState<TaxYear>();
  const [order, setOrder] = useState<CoinOrder>('tax');
  const years = yearsToShow(summaries, tables, currentYear);
  const year = years.find(each => each === chosen) ?? currentYear;
  const summary = useYearTax(year);
  const coins = useMemo(
    () => sortCoins(summary.coins, order),
    [summary, order],
  );
  // Choosing the current year goes back to following the calendar.
  const choose = (next: TaxYear) =>
    setChosen(next === currentYear ? undefined : next);

  const renderRow = useCallback(
    (coin: CoinTax) => <CoinRow coin={coin} year={year} order={order} />,
    [order, year],
  );

  const header = (
    <>
      <Headline summary={summary} />
      <Stack>
        <SampleBanner />
        <ProblemBanner year={year} />
        {year === currentYear ? <LastReturn year={year - 1} /> : null}
        <SurchargeQuestion summary={summary} />
        {coins.length > 0 ? (
          <>
            <Totals summary={summary} />
            <View className='-mb-4 -mt-2 flex-row items-baseline justify-between'>
              <SectionTitle>{t('tax.byCoin')}</SectionTitle>
              <Select
                plain
                label={t('tax.sortBy')}
                options={COIN_ORDERS.map(value => ({
                  value,
                  label: t(`tax.column.${value}`),
                }))}
                value={order}
                onChange={setOrder}
              />
            </View>
          </>
        ) : summaries.size > 0 ? (
          <NoSales year={year} onChoose={choose} />
        ) : (
          <NoTrades />
        )}
      </Stack>
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Tax')}
      leave='tab'
      actions={
        <View className='pr-2'>
          <Select
            label={t('tax.year')}
            options={years.map(value => ({ value, label: yearLabel(value) }))}
            value={year}
            onChange={choose}
          />
        </View>
      }>
      {isReady ? (
        <CardList
          data={coins}
          keyExtractor={coin => coin.coinId}
          renderRow={renderRow}
          ListHeaderComponent={header}
          ListFooterComponent={
            <Foot summary={summary} hasTrades={summaries.size > 0} />
          }
        />
      ) : (
        <Body>
          <SkeletonRows />
        </Body>
      )}
    </Screen>
  );
}
