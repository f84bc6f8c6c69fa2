import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Select } from '../../components/Select';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { insights, type Insights } from '../../core/reports/insights';
import { yearsSince } from '../../core/tax';
import { useReportWork } from '../../hooks/useReportWork';
import { useLedger, useStores } from '../../hooks/useStores';
import type { TaxYear } from '../../models/book';
import { Text } from '../../styles';
import { ByMonth } from './ByMonth';
import { Charges, SaleHabits, TaxBite, YearAgainstYear } from './Figures';

function Findings({ found }: { found: Insights }) {
  const { t } = useTranslation();
  const { summary, months, charges, years } = found;
  return (
    <>
      {summary.sales > 0 ? (
        <>
          <ByMonth months={months} />
          <TaxBite summary={summary} />
          <SaleHabits found={found} />
        </>
      ) : (
        <EmptyState
          icon='chart-bar'
          title={t('reports.noSales', {
            year: yearLabel(summary.year),
          })}
          text={t('insights.noSalesHint')}
        />
      )}
      {charges.exchanges.length > 0 ? <Charges charges={charges} /> : null}
      {years.length > 0 ? <YearAgainstYear years={years} /> : null}
    </>
  );
}

export function YearInsights({ firstYear }: { firstYear: TaxYear }) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const years = yearsSince(
    useLedger(ledger => ledger.coins),
    clock.now(),
  );
  const [year, setYear] = useState(firstYear);
  const found = useReportWork(insights, year);
  return (
    <>
      <View className='flex-row items-center justify-between gap-3'>
        <Text role='heading' size={20} font='bold' className='shrink'>
          {t('insights.yourYear')}
        </Text>
        <Select
          label={t('insights.year')}
          options={years.map(value => ({ value, label: yearLabel(value) }))}
          value={year}
          onChange={setYear}
        />
      </View>
      <ProblemBanner year={year} />
      {found ? <Findings found={found} /> : <SkeletonRows />}
    </>
  );
}
