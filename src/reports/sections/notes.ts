import { taxYearOf } from '../../core/calendar';
import { formatDate } from '../../core/format';
import type { AdvancedReport } from '../../core/reports/advancedReport';
import { i18n } from '../../i18n';
import { checkText } from '../../i18n/checksText';
import { counted } from '../../i18n/counted';
import { money, tableOf, type Section } from '../document';
import { columns, listSection } from './parts';

const { t } = i18n;

/** What makes a year's figures less than final. */
export function cautions({ totals, madeAt, checks }: AdvancedReport): string[] {
  const { length } = checks.open;
  return [
    ...(taxYearOf(madeAt) > totals.year
      ? []
      : [t('reports.document.unfinished', { date: formatDate(madeAt) })]),
    ...(length > 0 ? [t('reports.document.toCheck', counted(length))] : []),
  ];
}

export function checksSection({ checks }: AdvancedReport) {
  const items = [
    ...checks.open.map(check => ({ check, state: t('reports.open') })),
    ...checks.checked.map(check => ({ check, state: t('reports.checked') })),
  ];
  const table = tableOf(
    columns('thing', 'detail', 'state', 'atStake'),
    items,
    ({ check, state }) => {
      const { title, detail } = checkText(check);
      return [title, detail, state, check.atStake ? money(check.atStake) : ''];
    },
  );
  return listSection('checks', table);
}

export function assumptionsSection({
  totals: { rules, choices },
  estimatedRates,
}: AdvancedReport): Section {
  const ofTax = rules && [
    t('reports.assumptions.law', {
      act: rules.act,
      taxSection: rules.taxSection,
      tdsSection: rules.tdsSection,
    }),
    t('reports.assumptions.noSetOff'),
    t(`reports.assumptions.${choices.reading}`),
    t('reports.assumptions.surcharge', { rate: `${choices.surcharge}%` }),
    t('reports.assumptions.scope'),
  ];
  return {
    title: t('reports.assumptions.title'),
    notes: [
      t('reports.assumptions.fifo'),
      ...(ofTax ?? []),
      t('reports.assumptions.estimatedRates', counted(estimatedRates)),
      t('reports.assumptions.time'),
      t('common.disclaimer'),
    ],
  };
}
