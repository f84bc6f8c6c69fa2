import { i18n } from '.';
import { taxYearOf, yearLabel } from '../core/calendar';
import { acquiredAt, costOf, realizedOf } from '../core/fifo';
import { formatDate } from '../core/format';
import type { AdvancedReport } from '../core/reports/advancedReport';
import {
  date,
  money,
  quantity,
  tableOf,
  type ReportDocument,
  type Section,
} from '../core/reports/document';
import { lastDayOf } from '../core/reports/periods';
import { exchangeKey } from '../core/trades';
import type { Trade } from '../models/trade';
import {
  advanceTaxSection,
  stepsSection,
  tableFSection,
  tdsSection,
} from './reportsTaxSections';

const { t } = i18n;

const exchangeOf = ({ exchangeNames }: AdvancedReport, { exchange }: Trade) =>
  exchangeNames.get(exchangeKey(exchange)) ?? exchange;

function holdingsSection({ holdings }: AdvancedReport, day: string): Section {
  const table = tableOf(
    (['coin', 'quantity', 'cost'] as const).map(column =>
      t(`reports.holdings.${column}`),
    ),
    holdings.coins,
    coin => [coin.symbol, quantity(coin.quantity), money(coin.cost)],
    [t('reports.total'), '', money(holdings.cost)],
  );
  return {
    part: 'holdings',
    title: t('reports.holdings.title', { date: formatDate(day) }),
    notes: [t(table ? 'reports.holdings.note' : 'reports.holdings.none')],
    table,
  };
}

function warningsSection(report: AdvancedReport): Section {
  const table = tableOf(
    [
      t('reports.warnings.warning'),
      t('reports.warnings.date'),
      t('reports.warnings.exchange'),
      t('reports.holdings.coin'),
      t('reports.holdings.quantity'),
    ],
    report.problems,
    problem => [
      t(`reports.warnings.${problem.kind}`),
      date(problem.trade.executedAt),
      exchangeOf(report, problem.trade),
      problem.trade.symbol,
      quantity(problem.quantity),
    ],
  );
  return {
    part: 'notes',
    title: t('reports.warnings.title'),
    notes: [t(table ? 'reports.warnings.note' : 'reports.warnings.none')],
    table,
  };
}

function assumptionsSection({ assessment, options }: AdvancedReport): Section {
  const ofTax = assessment && [
    t('reports.assumptions.law', {
      act: assessment.rules.act,
      taxSection: assessment.rules.taxSection,
      tdsSection: assessment.rules.tdsSection,
    }),
    t('reports.assumptions.noSetOff'),
    t(`reports.assumptions.${options.reading}`),
    t('reports.assumptions.surcharge', { rate: `${options.surcharge}%` }),
    t('reports.assumptions.scope'),
  ];
  return {
    part: 'notes',
    title: t('reports.assumptions.title'),
    notes: [
      t('reports.assumptions.fifo'),
      ...(ofTax ?? []),
      t('reports.assumptions.time'),
      t('common.disclaimer'),
    ],
  };
}

const DISPOSAL_COLUMNS = [
  'coin',
  'acquired',
  'boughtOn',
  'sold',
  'soldOn',
  'quantity',
  'proceeds',
  'fee',
  'cost',
  'gain',
] as const;

function disposalsSection(report: AdvancedReport): Section {
  const { totals, disposals } = report;
  const noHistory = t('reports.warnings.missing_buy_history');
  const table = tableOf(
    DISPOSAL_COLUMNS.map(column => t(`reports.disposals.${column}`)),
    disposals,
    disposal => [
      disposal.sale.symbol,
      date(acquiredAt(disposal)),
      disposal.lot ? exchangeOf(report, disposal.lot.trade) : noHistory,
      date(disposal.sale.executedAt),
      exchangeOf(report, disposal.sale),
      quantity(disposal.qty),
      money(disposal.proceedsInr),
      money(disposal.feeInr),
      money(disposal.costInr),
      money(disposal.gainInr, { signed: true }),
    ],
    [
      t('reports.total'),
      ...Array<string>(DISPOSAL_COLUMNS.indexOf('proceeds') - 1).fill(''),
      money(totals.proceeds),
      money(totals.saleFees),
      money(costOf(totals)),
      money(realizedOf(totals), { signed: true }),
    ],
  );
  return {
    part: 'disposals',
    title: t('reports.disposals.title'),
    notes: [t(table ? 'reports.disposals.note' : 'reports.noSales')],
    table,
  };
}

/** Puts the report's figures into words and tables. */
export function reportDocument(
  report: AdvancedReport,
  now: string,
  missingFile?: 'orders' | 'insta' | null,
): ReportDocument {
  const { assessment, options } = report;
  const hasEnded = taxYearOf(now) > options.year;
  const today = { date: formatDate(now) };
  const steps = stepsSection(report);
  if (missingFile) {
    steps.notes.unshift(
      `${t('imports.gap.title')}. ${t(`imports.gap.${missingFile}`)}`,
    );
  }
  if (!hasEnded) {
    steps.notes.unshift(t('reports.document.unfinished', today));
  }
  return {
    title: t(
      `reports.document.${assessment?.rules.yearTerm ?? 'financialYear'}`,
      { year: yearLabel(options.year) },
    ),
    subtitle: t('reports.document.subtitle', today),
    sections: [
      steps,
      ...(assessment
        ? [
            tableFSection(assessment),
            advanceTaxSection(assessment),
            tdsSection(report),
          ]
        : []),
      holdingsSection(report, hasEnded ? lastDayOf(options.year) : now),
      warningsSection(report),
      assumptionsSection(report),
      disposalsSection(report),
    ],
  };
}
