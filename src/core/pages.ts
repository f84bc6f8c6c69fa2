import type { Paged } from '../models/tables';
import { entryOf, remembered, shareTexts } from './collections';
import { eachOf, type Work } from './work';

const ROWS_PER_PAGE = 500;

type Page<Row> = Paged<Row>['pages'][number];

// Pages are made in functions of their own, since a closure on Hermes keeps all that its scope saw.

const slicedPage =
  <Row>(rows: readonly Row[], start: number): Page<Row> =>
  () =>
    rows.slice(start, start + ROWS_PER_PAGE);

const partOfPage =
  <Row>(page: Page<Row>, places: readonly number[]): Page<Row> =>
  () => {
    const rows = page();
    return places.map(place => rows[place]!);
  };

const packedPage =
  <Row>(length: number, columns: [field: string, json: string][]): Page<Row> =>
  () => {
    const rows = Array.from({ length }, (): Record<string, unknown> => ({}));
    const parsed = new Map<string, unknown[]>();
    for (const [field, json] of columns) {
      const values = entryOf(parsed, json, text => JSON.parse(text));
      for (let place = 0; place < values.length; place++) {
        if (values[place] !== null) {
          rows[place]![field] = values[place];
        }
      }
    }
    return rows as Row[];
  };

export const paged = <Row>(rows: readonly Row[] | Paged<Row>): Paged<Row> =>
  'pages' in rows
    ? rows
    : {
        length: rows.length,
        pages: Array.from(
          { length: Math.ceil(rows.length / ROWS_PER_PAGE) },
          (_, index) => slicedPage(rows, index * ROWS_PER_PAGE),
        ),
      };

export const joinPaged = <Row>(...lists: Paged<Row>[]): Paged<Row> => ({
  length: lists.reduce((sum, { length }) => sum + length, 0),
  pages: lists.flatMap(({ pages }) => pages),
});

/**
 * Holds rows in a fraction of their memory: a page is one JSON text for each
 * field that it uses, and equal texts are held once.
 */
export class Packer<Row extends object> {
  length = 0;
  private readonly pages: Page<Row>[] = [];
  private columns: Record<string, unknown[]> = {};
  private unpacked = 0;

  constructor(private readonly share = remembered(text => text)) {}

  push(row: Row): void {
    const { columns, unpacked } = this;
    for (const field in row) {
      if (row[field] !== undefined) {
        (columns[field] ??= [])[unpacked] = row[field];
      }
    }
    this.length++;
    if (++this.unpacked === ROWS_PER_PAGE) {
      this.pack();
    }
  }

  rows(): Paged<Row> {
    this.pack();
    return { length: this.length, pages: this.pages.slice() };
  }

  private pack() {
    if (this.unpacked > 0) {
      const columns = Object.entries(this.columns).map(
        ([field, values]): [string, string] => [
          field,
          this.share(JSON.stringify(values)),
        ],
      );
      this.pages.push(packedPage(this.unpacked, columns));
      this.columns = {};
      this.unpacked = 0;
    }
  }
}

export function* packAll<Row extends object>(
  rows: readonly Row[],
): Work<Paged<Row>> {
  const packer = new Packer<Row>();
  yield* eachOf(rows, row => packer.push(row));
  return packer.rows();
}

function* eachPage<Row>(
  { pages }: Paged<Row>,
  visit: (rows: readonly Row[], page: Page<Row>) => void,
): Work<void> {
  for (const [index, page] of pages.entries()) {
    visit(page(), page);
    yield (index + 1) / pages.length;
  }
}

/** `forEach` as work. */
export function eachRow<Row>(
  list: Paged<Row>,
  visit: (row: Row, index: number) => void,
): Work<void> {
  let index = 0;
  return eachPage(list, rows => rows.forEach(row => visit(row, index++)));
}

/** `filter` as work. The rows stay packed. */
export function* keepRows<Row>(
  list: Paged<Row>,
  keeps: (row: Row, index: number) => unknown,
): Work<Paged<Row>> {
  const pages: Page<Row>[] = [];
  let length = 0;
  let index = 0;
  yield* eachPage(list, (rows, page) => {
    const places: number[] = [];
    rows.forEach((row, place) => keeps(row, index++) && places.push(place));
    length += places.length;
    if (places.length > 0) {
      pages.push(places.length < rows.length ? partOfPage(page, places) : page);
    }
  });
  return { length, pages };
}

/** Unpacks the rows that pass the test, and leaves the rest packed. */
export function* takeRows<Row extends object>(
  list: Paged<Row>,
  takes: (row: Row) => boolean,
): Work<{ taken: Row[]; rest: Paged<Row> }> {
  const taken: Row[] = [];
  let shared = 0;
  const rest = yield* keepRows(list, row => {
    const isTaken = takes(row);
    if (isTaken && taken.push(row) - shared === ROWS_PER_PAGE) {
      shared += shareTexts(taken.slice(shared)).length;
    }
    return !isTaken;
  });
  return { taken, rest };
}
