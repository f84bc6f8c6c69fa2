import { formatDate, formatInr, groupDigits, type RupeeStyle } from '../format';
import type { Decimal } from '../money';

/** Figures keep their type, so that each medium spells them its own way. */
export type Cell =
  | string
  | { kind: 'money'; amount: Decimal; style?: RupeeStyle }
  | { kind: 'quantity'; amount: Decimal }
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

export const PARTS = ['summary', 'disposals', 'holdings', 'notes'] as const;
export type Part = (typeof PARTS)[number];

export interface Section {
  /** The page of the screen that shows it. The files have every section. */
  part: Part;
  title: string;
  notes: string[];
  table?: Table;
}

/** What the screen, the HTML file and the CSV all show. */
export interface ReportDocument {
  title: string;
  subtitle: string;
  sections: Section[];
}

export const money = (amount: Decimal, style?: RupeeStyle): Cell => ({
  kind: 'money',
  amount,
  style,
});
export const quantity = (amount: Decimal): Cell => ({
  kind: 'quantity',
  amount,
});
export const date = (instant: string): Cell => ({ kind: 'date', instant });

/** A row for each item and then the total; no table when there are no items. */
export const tableOf = <Item>(
  columns: string[],
  items: readonly Item[],
  cellsOf: (item: Item) => Cell[],
  total?: Cell[],
): Table | undefined =>
  items.length === 0
    ? undefined
    : {
        columns,
        length: items.length + (total ? 1 : 0),
        rowAt: index =>
          total && index === items.length
            ? { cells: total, strong: true }
            : { cells: cellsOf(items[index]!) },
      };

export const rowIndexes = ({ length }: Table): number[] =>
  Array.from({ length }, (_, index) => index);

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
    case 'date':
      return formatDate(cell.instant);
  }
}
