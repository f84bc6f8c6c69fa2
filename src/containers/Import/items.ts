import {
  ROW_STATUSES,
  statusOf,
  type Entry,
  type RateGroup,
  type ReadTable,
} from '../../core/import';
import type { RowStatus } from '../../models/imports';
import type { ImportPreview } from '../../stores/imports';

// Everything that can be many is one list's items, so that only those in view are drawn.

export type Listing = RowStatus | 'rates' | 'coins' | 'tables';

export type Item =
  | { entry: Entry; table: ReadTable }
  | { rate: RateGroup }
  | { ticker: string }
  | { card: ReadTable };

/** More than these would push the rows off the first screens. */
const TABLES_ABOVE_ROWS = 3;

export const tablesAboveRows = ({ reading }: ImportPreview): ReadTable[] =>
  reading.tables.length > TABLES_ABOVE_ROWS ? [] : reading.tables;

export function listingsOf(preview: ImportPreview): [Listing, number][] {
  const { counts, rates, newTickers, reading } = preview;
  const others: [Listing, number][] = [
    ['rates', rates.length],
    ['coins', newTickers.length],
    ['tables', reading.tables.length - tablesAboveRows(preview).length],
  ];
  return ROW_STATUSES.map((status): [Listing, number] => [
    status,
    counts[status],
  ]).concat(others.filter(([, count]) => count > 0));
}

function rowsOf({ files }: ImportPreview, status: RowStatus, most: number) {
  const items: Item[] = [];
  files.some(({ entries, table }) =>
    entries.some(
      entry =>
        statusOf(entry) === status && items.push({ entry, table }) === most,
    ),
  );
  return items;
}

export function itemsOf(
  preview: ImportPreview,
  listing: Listing,
  mostRows: number,
): Item[] {
  switch (listing) {
    case 'rates':
      return preview.rates.map(rate => ({ rate }));
    case 'coins':
      return preview.newTickers.map(ticker => ({ ticker }));
    case 'tables':
      return preview.reading.tables.map(card => ({ card }));
    default:
      return rowsOf(preview, listing, mostRows);
  }
}
