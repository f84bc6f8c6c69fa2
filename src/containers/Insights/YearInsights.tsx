import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Select } from '../../components/Select';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { insights, type Insights } from '../../core/reports/insights';
import { activeYears, yearsSince } from '../../core/tax';
import { useStores } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { Text } from '../../styles';
import { ByMonth } from './ByMonth';
import { Charges, SaleHabits, TaxBite, YearAgainstYear } from './Figures';
import type { Books } from '../../models/book';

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
          title={t('reports.insights.noSalesTitle', {
            year: yearLabel(summary.year),
          })}
          text={t('reports.insights.noSalesHint')}
        />
      )}
      {charges.exchanges.length > 0 ? <Charges charges={charges} /> : null}
      {years.length > 0 ? <YearAgainstYear years={years} /> : null}
    </>
  );
}

export function YearInsights({ books }: { books: Books }) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const years = yearsSince(books, clock.now());
  const [year, setYear] = useState(() => activeYears(books)[0] ?? years[0]!);
  const found = useWork(
    useCallback(() => insights(books, year), [books, year]),
  );
  return (
    <>
      <View className='flex-row items-center justify-between gap-3'>
        <Text role='heading' size={20} font='bold' className='shrink'>
          {t('reports.insights.yourYear')}
        </Text>
        <Select
          label={t('reports.insights.year')}
          options={years.map(value => ({ value, label: yearLabel(value) }))}
          value={year}
          onChange={setYear}
        />
      </View>
      {found ? <Findings found={found} /> : <SkeletonRows />}
    </>
  );
}
