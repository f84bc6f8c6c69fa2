import { formatDate, formatInr } from '../../core/format';
import { decimal } from '../../core/money';
import type { ReturnSheet } from '../../core/reports/returnSheet';
import { receiptsAbove } from '../../core/reports/scheduleVda';
import type { TaxRules } from '../../core/tax';
import { i18n } from '../../i18n';
import { counted } from '../../i18n/counted';
import {
  date,
  digits,
  money,
  tableOf,
  tableOfRows,
  wholeRupees,
  type Section,
} from '../document';
import { columns, listSection, totalUnder } from './parts';

// One section for each place in the return.

const { t } = i18n;

const warnedOf = (section: Section, warning: string | false): Section =>
  warning ? { ...section, warnings: [warning] } : section;

export function vdaSection(
  { schedule, totals, statement }: ReturnSheet,
  { tdsStatementForm }: TaxRules,
): Section {
  const receipts = receiptsAbove(schedule, statement);
  const section = {
    title: t('reports.sheet.vda'),
    notes: [
      t('reports.sheet.vdaNote', {
        taxable: formatInr(totals.liability!.taxable),
      }),
      t(`reports.sheet.${totals.choices.reading}`),
    ],
    table: tableOfRows(columns('field', 'figure'), [
      {
        cells: [t('reports.vda.rows'), digits(String(schedule.rows.length))],
      },
      {
        cells: [
          t('reports.vda.consideration'),
          wholeRupees(schedule.consideration),
        ],
      },
      {
        cells: [t('reports.sheet.vdaIncome'), wholeRupees(schedule.income)],
        strong: true,
      },
    ]),
  };
  return warnedOf(
    section,
    receipts !== null &&
      t('reports.vda.belowReceipts.text', {
        form: tdsStatementForm,
        receipts: formatInr(receipts, { precision: 'rupees' }),
      }),
  );
}

export const tableFSection = ({ tableF, schedule }: ReturnSheet): Section => ({
  title: t('reports.sheet.tableF'),
  notes: [t('reports.sheet.tableFNote')],
  table: tableOf(
    columns('period', 'income'),
    tableF,
    ({ firstDay, lastDay, income }) => [
      t('reports.sheet.span', {
        first: formatDate(firstDay),
        last: formatDate(lastDay),
      }),
      wholeRupees(income),
    ],
    [t('reports.total'), wholeRupees(schedule.income)],
  ),
});

export function otherSourcesSection({ otherSources, totals }: ReturnSheet) {
  const table = tableOf(
    columns('receivedAs', 'income'),
    otherSources,
    ({ kind, income }) => [t(`reports.kind.${kind}`), money(income)],
    [t('reports.total'), money(totals.receivedIncome)],
  );
  return warnedOf(
    listSection('otherSources', table),
    otherSources.some(({ kind }) => kind === 'payment') &&
      t('reports.sheet.payment'),
  );
}

export function creditsSection(
  { credits, credited, statement, totals }: ReturnSheet,
  { tdsStatementForm: form }: TaxRules,
) {
  const names = columns('deductor', 'tan', 'receipts', 'tds');
  const table = tableOf(
    names,
    credits,
    ({ name, tan = '', value, tds }) => [name, tan, money(value), money(tds)],
    totalUnder(names, [money(credited)]),
  );
  const source = statement ? 'reportedTds' : 'recordedTds';
  return warnedOf(
    listSection(source, table, { form }),
    !credited.eq(totals.tds) &&
      t('reports.sheet.tdsDiffers', { form, recorded: formatInr(totals.tds) }),
  );
}

export function paymentsSection({ payments, paid }: ReturnSheet) {
  const names = columns('paidOn', 'bsrCode', 'serialNumber', 'amount');
  const table = tableOf(
    names,
    payments,
    ({ paidOn, bsrCode = '', serialNumber = '', amountInr }) => [
      date(paidOn),
      bsrCode,
      serialNumber,
      money(decimal(amountInr)),
    ],
    totalUnder(names, [money(paid)]),
  );
  return listSection('payments', table);
}

export const leftToYouSection = (
  { foreignExchanges, skippedFutures }: ReturnSheet,
  { buyersTdsForm }: TaxRules,
): Section => ({
  title: t('reports.sheet.leftToYou'),
  notes: [
    foreignExchanges.length > 0
      ? t('reports.sheet.foreign', { exchanges: foreignExchanges.join(', ') })
      : t('reports.sheet.maybeForeign'),
    t('reports.sheet.buyersTds', { form: buyersTdsForm }),
    t('reports.sheet.futures', counted(skippedFutures)),
    t('reports.sheet.cryptoOnly'),
  ],
});
