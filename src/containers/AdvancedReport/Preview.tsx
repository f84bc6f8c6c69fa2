import { useTranslation } from 'react-i18next';
import { DisposalLine } from '../../components/DisposalLine';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { LockedRows, ProBenefits } from '../../components/Locked';
import { YearNotices } from '../../components/reports/YearNotices';
import { Body } from '../../components/Screen';
import { PREVIEW_ROWS } from '../../core/entitlements';
import { realizedOf } from '../../core/fifo';
import type { AdvancedReport } from '../../core/reports/advancedReport';
import { counted } from '../../i18n/counted';

/** What a free user sees of their report. */
export function Preview({ report }: { report: AdvancedReport }) {
  const { t } = useTranslation();
  const { totals, schedule } = report;
  const { liability } = totals;
  const { rows } = schedule;
  const more = rows.length - PREVIEW_ROWS;
  return (
    <Body
      hero={
        <Hero
          label={t(`reports.advanced.${liability ? 'payable' : 'realized'}`, {
            disposals: t('reports.advanced.disposals', counted(rows.length)),
          })}>
          <HeroAmount amount={liability?.payable ?? realizedOf(totals)} />
        </Hero>
      }>
      <YearNotices year={totals.year} />
      <LockedRows
        feature='advancedReport'
        rest={
          more > 0
            ? t('pro.moreRows', counted(more))
            : t('reports.advanced.rest')
        }
        detail={t('reports.advanced.restDetail')}>
        {rows.slice(0, PREVIEW_ROWS).map(({ disposal }, index) => (
          <DisposalLine
            key={index}
            disposal={disposal}
            reading={totals.choices.reading}
          />
        ))}
      </LockedRows>
      <ProBenefits />
    </Body>
  );
}
