import { i18n } from '.';
import { gainsWithoutSaleFees, realizedOf } from '../core/fifo';
import { formatDate, formatInr } from '../core/format';
import type { Decimal } from '../core/money';
import type {
  AdvancedReport,
  Assessment,
} from '../core/reports/advancedReport';
import type { Charges } from '../core/reports/charges';
import {
  date,
  money,
  tableOf,
  type Row,
  type Section,
} from '../core/reports/document';
import { counted } from './counted';

// The sections of the advanced report that work out the tax.

const { t } = i18n;

const percent = (rate: Decimal) => `${rate.times(100).toFixed()}%`;

const step = (label: string, amount: Decimal): Row => ({
  cells: [label, money(amount)],
});
const sum = (label: string, amount: Decimal): Row => ({
  ...step(label, amount),
  strong: true,
});
const stepIfAny = (label: string, amount: Decimal): Row[] =>
  amount.isZero() ? [] : [step(label, amount)];

function taxSteps(
  { totals, options }: AdvancedReport,
  { rules, liability, feesAddedBack }: Assessment,
): Row[] {
  return [
    step(t('reports.steps.lossesBack'), totals.losses),
    ...stepIfAny(t('reports.steps.feesBack'), feesAddedBack),
    sum(t('reports.steps.taxable'), liability.taxable),
    step(
      t('reports.steps.tax', { rate: percent(rules.taxRate) }),
      liability.tax,
    ),
    ...stepIfAny(
      t('reports.steps.surcharge', { rate: `${options.surcharge}%` }),
      liability.surcharge,
    ),
    step(
      t('reports.steps.cess', { rate: percent(rules.cessRate) }),
      liability.cess,
    ),
    sum(t('reports.steps.levy'), liability.levy),
    step(t('reports.steps.tds'), totals.tds.negated()),
    sum(t('reports.steps.payable'), liability.payable),
    ...stepIfAny(t('reports.steps.excessTds'), liability.excessTds),
  ];
}

export function stepsSection(report: AdvancedReport): Section {
  const { totals, assessment, options, problems } = report;
  const rows = [
    step(t('reports.steps.gains'), totals.gains),
    step(t('reports.steps.losses'), totals.losses.negated()),
    sum(t('reports.steps.realized'), realizedOf(totals)),
    ...(assessment ? taxSteps(report, assessment) : []),
  ];
  const notes: string[] = [];
  if (!assessment) {
    notes.push(t('reports.beforeFlatRate'));
  } else if (!totals.gains.eq(gainsWithoutSaleFees(totals))) {
    notes.push(
      t(`reports.steps.otherReading.${options.reading}`, {
        taxable: formatInr(assessment.otherReading.taxable),
        payable: formatInr(assessment.otherReading.payable),
      }),
    );
  }
  if (assessment && options.surcharge === '0') {
    notes.push(t('reports.steps.noSurcharge'));
  }
  if (problems.length > 0) {
    notes.push(t('reports.steps.warnings', counted(problems.length)));
  }
  return {
    part: 'summary',
    title: t('reports.steps.title'),
    notes,
    table: {
      columns: [t('reports.steps.step'), t('reports.steps.amount')],
      length: rows.length,
      rowAt: index => rows[index]!,
    },
  };
}

const wholeRupees = (amount: Decimal) => money(amount, { precision: 'rupees' });

export const tableFSection = ({
  periods,
  scheduleIncome,
}: Assessment): Section => ({
  part: 'summary',
  title: t('reports.tableF.title'),
  notes: [t('reports.tableF.note')],
  table: tableOf(
    [t('reports.tableF.period'), t('reports.tableF.income')],
    periods,
    ({ firstDay, lastDay, income }) => [
      t('reports.tableF.span', {
        first: formatDate(firstDay),
        last: formatDate(lastDay),
      }),
      wholeRupees(income),
    ],
    [t('reports.total'), wholeRupees(scheduleIncome)],
  ),
});

export const advanceTaxSection = ({ periods }: Assessment): Section => ({
  part: 'summary',
  title: t('reports.advanceTax.title'),
  notes: [t('reports.advanceTax.note'), t('reports.advanceTax.threshold')],
  table: tableOf(
    (['date', 'gains', 'levy', 'tds', 'due'] as const).map(column =>
      t(`reports.advanceTax.${column}`),
    ),
    periods,
    ({ lastDay, soFar, tdsSoFar }) => [
      date(lastDay),
      money(soFar.taxable),
      money(soFar.levy),
      money(tdsSoFar),
      money(soFar.payable),
    ],
  ),
});

export function tdsSection({ charges }: AdvancedReport): Section {
  const cellsOf = (name: string, sums: Charges) => [
    name,
    money(sums.tds),
    money(sums.expectedTds),
    money(sums.tdsDifference),
  ];
  const table = tableOf(
    (['exchange', 'recorded', 'expected', 'difference'] as const).map(column =>
      t(`reports.tds.${column}`),
    ),
    charges.exchanges.filter(
      ({ tds, expectedTds }) => !tds.isZero() || !expectedTds.isZero(),
    ),
    exchange => cellsOf(exchange.name, exchange),
    cellsOf(t('reports.total'), charges.total),
  );
  return {
    part: 'summary',
    title: t('reports.tds.title'),
    notes: [t(table ? 'reports.tds.note' : 'reports.tds.none')],
    table,
  };
}
