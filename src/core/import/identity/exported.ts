import type { SourceRow } from '../../../models/imports';
import type { Trade } from '../../../models/trade';
import { TABLES } from '../../schema';
import { readFields, type Columns } from '../../schema/columns';

// The `identity` cell of the app's own export: what a trade is besides its figures.

const TRADE_FIELDS = [
  'id',
  'eventId',
  'role',
  'symbol',
  'rateSource',
  'source',
  'dedupeHash',
  'createdAt',
  'updatedAt',
] as const;

// A row's identity, without what belongs to the import that brought it.
const ROW_FIELDS = [
  'legacyHash',
  'layout',
  'exchange',
  'isExchangeTyped',
  'minute',
  'clockMinute',
  'second',
  'isZoneAssumed',
  'type',
  'label',
  'base',
  'quote',
  'quantity',
  'price',
  'total',
  'tradeId',
  'orderId',
  'lacksFee',
  'lacksTds',
  'cells',
] as const;

export type ExportedTrade = Pick<Trade, (typeof TRADE_FIELDS)[number]> & {
  row?: Pick<SourceRow, (typeof ROW_FIELDS)[number]>;
};

export const writeIdentity = (trade: Trade, row?: SourceRow): string =>
  JSON.stringify([
    TRADE_FIELDS.map(field => trade[field]),
    ...(row ? [ROW_FIELDS.map(field => row[field])] : []),
  ]);

function readList<Row, Field extends keyof Row>(
  columns: Columns<Row>,
  fields: readonly Field[],
  values: unknown,
) {
  const each = (valueOf: (field: Field, place: number) => unknown) =>
    Object.fromEntries(
      fields.map((field, place) => [field, valueOf(field, place)]),
    );
  return Array.isArray(values)
    ? readFields(
        each(field => columns[field]) as Columns<Pick<Row, Field>>,
        each((_, place) => values[place]),
      )
    : null;
}

/** A cell that has been changed or cleared gives nothing, and its row is an ordinary one. */
export function readIdentity(cell: string): ExportedTrade | undefined {
  let lists: unknown[];
  try {
    lists = Array.from(JSON.parse(cell));
  } catch {
    return undefined;
  }
  const trade = readList(TABLES.trades.columns, TRADE_FIELDS, lists[0]);
  const row = readList(TABLES.sourceRows.columns, ROW_FIELDS, lists[1]);
  return trade ? { ...trade, row: row ?? undefined } : undefined;
}
