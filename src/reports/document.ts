import {
  formatDate,
  formatInr,
  groupDigits,
  type RupeeStyle,
} from '../core/format';
import type { Decimal } from '../core/money';

/** Figures keep their type, so that each medium spells them its own way. */
export type Cell =
  | string
  | { kind: 'money'; amount: Decimal; style?: RupeeStyle }
  | { kind: 'quantity'; amount: Decimal }
  | { kind: 'digits'; text: string }
  | { kind: 'date'; instant: string };

export interface Row {
  cells: Cell[];
  /** A total, or a step that sums those above it. */
  strong?: boolean;
}

export interface Table {
  columns: string[];
  /** Rows are made on demand: a year can have 100,000 disposals. */
  length: number;
  rowAt: (index: number) => Row;
}

export interface Section {
  title: string;
  /** What must be read before the figures are used. */
  warnings?: string[];
  notes: string[];
  /** One with no rows is not drawn. */
  table?: Table;
}

/** What the screen, the HTML file and the CSV all show. */
export interface ReportDocument {
  title: string;
  subtitle: string;
  warnings?: string[];
  sections: Section[];
}

export const money = (amount: Decimal, style?: RupeeStyle): Cell => ({
  kind: 'money',
  amount,
  style,
});
export const wholeRupees = (amount: Decimal): Cell =>
  money(amount, { precision: 'rupees' });
export const quantity = (amount: Decimal): Cell => ({
  kind: 'quantity',
  amount,
});
/** A number or a time that the app has spelled, so it holds nothing to escape. */
export const digits = (text: string): Cell => ({ kind: 'digits', text });
export const date = (instant: string): Cell => ({ kind: 'date', instant });

/** A row for each item and then the total, which a table of no items lacks too. */
export const tableOf = <Item>(
  columns: string[],
  items: readonly Item[],
  cellsOf: (item: Item) => Cell[],
  total?: Cell[],
): Table => ({
  columns,
  length: items.length + (total && items.length > 0 ? 1 : 0),
  rowAt: index =>
    total && index === items.length
      ? { cells: total, strong: true }
      : { cells: cellsOf(items[index]!) },
});

export const tableOfRows = (columns: string[], rows: Row[]): Table => ({
  columns,
  length: rows.length,
  rowAt: index => rows[index]!,
});

export const hasRows = (table?: Table): table is Table =>
  table !== undefined && table.length > 0;

/** A cell as people read it. A quantity keeps all its digits. */
export function cellText(cell: Cell): string {
  if (typeof cell === 'string') {
    return cell;
  }
  switch (cell.kind) {
    case 'money':
      return formatInr(cell.amount, cell.style);
    case 'quantity':
      return groupDigits(cell.amount.toFixed());
    case 'digits':
      return cell.text;
    case 'date':
      return formatDate(cell.instant);
  }
}

/** A file made from sample data says so in its name. */
export const fileName = (name: string, isSample: boolean): string =>
  isSample ? `sample-${name}` : name;
