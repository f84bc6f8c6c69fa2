import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote, SectionTitle } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { NoTrades } from '../../components/EmptyState';
import { ImportGapNotice } from '../../components/ImportGapNotice';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Body, Screen, Stack } from '../../components/Screen';
import { Select } from '../../components/Select';
import { SkeletonRows } from '../../components/Skeleton';
import { taxYearOf, yearLabel } from '../../core/calendar';
import {
  COIN_ORDERS,
  sortCoins,
  yearsSince,
  type CoinOrder,
  type CoinTax,
} from '../../core/tax';
import { useLedger, useStores } from '../../hooks/useStores';
import { useYearTax } from '../../hooks/useYearTax';
import type { TaxYear } from '../../models/book';
import { CoinRow } from './CoinRow';
import { Headline } from './Headline';
import { NoSales } from './NoSales';
import { Totals } from './Totals';

export default function Tax() {
  const { t } = useTranslation();
  const now = useStores().services.clock.now();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const summaries = useLedger(ledger => ledger.coins);
  const [chosen, setChosen] = useState<TaxYear>();
  const [order, setOrder] = useState<CoinOrder>('tax');
  const years = yearsSince(summaries, now);
  const year = years.find(each => each === chosen) ?? taxYearOf(now);
  const summary = useYearTax(year);
  const coins = useMemo(
    () => sortCoins(summary.coins, order),
    [summary, order],
  );

  const renderRow = useCallback(
    (coin: CoinTax) => <CoinRow coin={coin} year={year} />,
    [year],
  );

  const header = (
    <>
      <Headline summary={summary} />
      <Stack>
        <ProblemBanner year={year} />
        <ImportGapNotice />
        {coins.length > 0 ? (
          <>
            <Totals summary={summary} />
            <View className='-mb-2 flex-row items-center justify-between'>
              <SectionTitle>{t('tax.byCoin')}</SectionTitle>
              <Select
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
          <NoSales year={year} onChoose={setChosen} />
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
            onChange={setChosen}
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
            <Stack>
              <Footnote>{t('common.estimate')}</Footnote>
            </Stack>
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
