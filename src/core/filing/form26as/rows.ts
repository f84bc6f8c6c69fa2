import type { TaxYear } from '../../../models/summary';
import { fromWallTime } from '../../calendar';
import { entryOf } from '../../collections';
import { MONTHS } from '../../format';
import { decimal, readAmount, type Decimal } from '../../money';
import { StatementRefused } from './refusal';

/** A line's cells, from its first filled one. */
export interface Row {
  line: number;
  /** A deductor's own rows stand further in than its summary. */
  indent: number;
  cells: string[];
}

export function rowOf(text: string, line: number): Row {
  const cells = text.split('^').map(cell => cell.trim());
  const indent = cells.findIndex(Boolean);
  return { line, indent, cells: indent < 0 ? [] : cells.slice(indent) };
}

/** Headings carry footnote marks and units, which differ from year to year. */
export const wordsOf = (heading: string): string =>
  heading.toLowerCase().replace(/[^a-z]/g, '');

const HEADINGS = {
  name: /^nameofdeductor/,
  tan: /^tanofdeductor/,
  pan: /^panofdeductor/,
  section: /^section/,
  date: /^transactiondate/,
  status: /^statusofbooking/,
  value: /^(?:total)?(?:amountpaid|transactionamount)/,
  tds: /^(?:total)?tdsdeposited/,
};

function readDate(cell: string): string | null {
  const [, day, name = '', year] =
    /^(\d\d?)[- ]([a-z]{3})[- ](\d{4})$/i.exec(cell) ?? [];
  const month = MONTHS.findIndex(each => wordsOf(each) === wordsOf(name)) + 1;
  return fromWallTime({ year: Number(year), month, day: Number(day) });
}

type Column = keyof typeof HEADINGS;

/** Finds a row's cells by the headings above it. */
export class Header {
  readonly indent: number;
  private readonly places = {} as Record<Column, number>;
  // A year has few dates, and a trader's form many rows on each.
  private readonly dates = new Map<string, string | null>();

  constructor({ indent, cells }: Row) {
    const words = cells.map(wordsOf);
    this.indent = indent;
    for (const column of Object.keys(HEADINGS) as Column[]) {
      this.places[column] = words.findIndex(each =>
        HEADINGS[column].test(each),
      );
    }
  }

  has(column: Column): boolean {
    return this.places[column] >= 0;
  }

  text({ cells, line }: Row, column: Column): string {
    const cell = cells[this.places[column]];
    if (!cell) {
      throw new StatementRefused({ reason: 'badRow', line });
    }
    return cell;
  }

  amount(row: Row, column: 'value' | 'tds'): Decimal {
    const cell = this.text(row, column);
    const size = cell.replace(/^[-−]|^\((.*)\)$/, '$1');
    const reading = readAmount(size);
    if (reading.error) {
      throw new StatementRefused({ reason: 'badAmount', line: row.line });
    }
    const amount = decimal(reading.amount);
    return size === cell ? amount : amount.negated();
  }

  /** An instant on the row's date, which is written like `31-Mar-2026`. */
  date(row: Row): string {
    const cell = this.text(row, 'date');
    const instant = entryOf(this.dates, cell, () => readDate(cell));
    if (!instant) {
      throw new StatementRefused({ reason: 'badDate', line: row.line });
    }
    return instant;
  }
}

const yearIn = (cell = '') => /^(20\d\d) ?[-–] ?(?:20)?\d\d$/.exec(cell)?.[1];

/** The year that a row names, with its value in the next row or the next cell. */
export function namedYear(row: Row, next?: Row): TaxYear | undefined {
  const place = row.cells.findIndex(cell =>
    /^(?:financial|tax)year$/.test(wordsOf(cell)),
  );
  const year =
    place >= 0 && (yearIn(row.cells[place + 1]) ?? yearIn(next?.cells[place]));
  return year ? Number(year) : undefined;
}
