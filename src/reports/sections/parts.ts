import type { Decimal } from '../../core/money';
import { i18n } from '../../i18n';
import type { reports } from '../../i18n/reports';
import {
  hasRows,
  money,
  type Cell,
  type Row,
  type Section,
  type Table,
} from '../document';

const { t } = i18n;

export const columns = (...names: (keyof typeof reports.column)[]): string[] =>
  names.map(name => t(`reports.column.${name}`));

/** A total's cells, with the sums under the last of these columns. */
export const totalUnder = (names: string[], sums: Cell[]): Cell[] => [
  t('reports.total'),
  ...Array<string>(names.length - sums.length - 1).fill(''),
  ...sums,
];

/** A table under its title and note, or a line that says it has no rows. */
export const listSection = (
  name: keyof typeof reports.list,
  table: Table,
  { date = '', form = '' } = {},
): Section & { table: Table } => ({
  title: t(`reports.list.${name}.title`, { date, form }),
  notes: [
    t(`reports.list.${name}.${hasRows(table) ? 'note' : 'none'}`, {
      date,
      form,
    }),
  ],
  table,
});

export const step = (label: string, amount: Decimal): Row => ({
  cells: [label, money(amount)],
});

export const sum = (label: string, amount: Decimal): Row => ({
  ...step(label, amount),
  strong: true,
});

export const stepIfAny = (label: string, amount: Decimal): Row[] =>
  amount.isZero() ? [] : [step(label, amount)];

export const titled = (title: string, isSample: boolean): string =>
  isSample ? t('reports.document.sample', { title }) : title;
