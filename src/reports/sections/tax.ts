import { realizedOf } from '../../core/fifo';
import { formatInr } from '../../core/format';
import type { Decimal } from '../../core/money';
import type { AdvancedReport } from '../../core/reports/advancedReport';
import type { Charges } from '../../core/reports/charges';
import type { YearTax } from '../../core/tax';
import { i18n } from '../../i18n';
import {
  money,
  tableOf,
  tableOfRows,
  type Row,
  type Section,
} from '../document';
import { columns, listSection, step, stepIfAny, sum } from './parts';

const { t } = i18n;

const percent = (rate: Decimal) => ({ rate: `${rate.times(100).toFixed()}%` });

function taxSteps(totals: YearTax): Row[] {
  const { rules, liability, choices } = totals;
  if (!rules || !liability) {
    return [];
  }
  return [
    step(t('reports.steps.lossesBack'), totals.losses),
    ...stepIfAny(
      t('reports.steps.feesBack'),
      liability.taxable.minus(totals.gains),
    ),
    sum(t('reports.steps.taxable'), liability.taxable),
    step(t('reports.steps.tax', percent(rules.taxRate)), liability.tax),
    ...stepIfAny(
      t('reports.steps.surcharge', { rate: `${choices.surcharge}%` }),
      liability.surcharge,
    ),
    step(t('reports.steps.cess', percent(rules.cessRate)), liability.cess),
    sum(t('reports.steps.levy'), liability.levy),
    step(t('reports.steps.tds'), totals.tds.negated()),
    sum(t('reports.steps.payable'), liability.payable),
    ...stepIfAny(t('reports.steps.excessTds'), liability.excessTds),
  ];
}

function choiceNotes({ liability, otherReading, choices }: YearTax): string[] {
  if (!liability || !otherReading) {
    return [];
  }
  const other = t(`reports.steps.otherReading.${choices.reading}`, {
    taxable: formatInr(otherReading.taxable),
    payable: formatInr(otherReading.payable),
  });
  return [
    ...(liability.taxable.eq(otherReading.taxable) ? [] : [other]),
    ...(choices.surcharge === '0' ? [t('reports.steps.noSurcharge')] : []),
  ];
}

export function stepsSection({ totals }: AdvancedReport): Section {
  return {
    title: t('reports.steps.title'),
    warnings: totals.rules ? [] : [t('reports.beforeFlatRate')],
    notes: choiceNotes(totals),
    table: tableOfRows(columns('step', 'amount'), [
      step(t('reports.steps.gains'), totals.gains),
      step(t('reports.steps.losses'), totals.losses.negated()),
      sum(t('reports.steps.realized'), realizedOf(totals)),
      ...taxSteps(totals),
    ]),
  };
}

export function tdsSection({ charges }: AdvancedReport): Section {
  const cellsOf = (name: string, sums: Charges) => [
    name,
    money(sums.tds),
    money(sums.expectedTds),
    money(sums.tdsDifference),
  ];
  const table = tableOf(
    columns('exchange', 'recorded', 'expected', 'difference'),
    charges.exchanges.filter(
      ({ tds, expectedTds }) => !tds.isZero() || !expectedTds.isZero(),
    ),
    exchange => cellsOf(exchange.name, exchange),
    cellsOf(t('reports.total'), charges.total),
  );
  return listSection('tds', table);
}
