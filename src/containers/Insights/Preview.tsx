import { useTranslation } from 'react-i18next';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { LockedRows, ProBenefits } from '../../components/Locked';
import { Amount } from '../../components/Money';
import { YearNotices } from '../../components/reports/YearNotices';
import { Row } from '../../components/Row';
import { Body } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { PREVIEW_ROWS } from '../../core/entitlements';
import { realizedOf } from '../../core/fifo';
import { insights } from '../../core/reports/insights';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useReportWork } from '../../hooks/useReportWork';
import { useYearTax } from '../../hooks/useYearTax';
import { counted } from '../../i18n/counted';
import type { TaxYear } from '../../models/book';
import { hasSales, nameOf } from './ByMonth';

/** What a free user sees of their year. */
export function Preview({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const totals = useYearTax(year);
  const months = useReportWork(insights, year)?.months.filter(hasSales);
  const sales = t('insights.yearOfSales', {
    ...counted(totals.sales),
    year: yearLabel(year),
  });
  return (
    <Body
      hero={
        <Hero label={t('insights.lockedHero', { sales })}>
          <HeroAmount signed amount={realizedOf(totals)} />
        </Hero>
      }>
      <YearNotices year={year} />
      {months ? (
        <LockedRows
          feature='insights'
          rest={t('insights.lockedRest')}
          detail={t('insights.lockedDetail')}>
          {months.slice(0, PREVIEW_ROWS).map(month => (
            <Row
              key={month.firstDay}
              title={nameOf(month)}
              subtitle={t('insights.month', {
                gains: rupeesOf(month.gains),
                losses: rupeesOf(month.losses),
              })}
              trailing={<Amount signed amount={month.realized} />}
            />
          ))}
        </LockedRows>
      ) : (
        <SkeletonRows count={3} />
      )}
      <ProBenefits />
    </Body>
  );
}
