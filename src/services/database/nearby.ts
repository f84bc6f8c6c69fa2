import { entryOf } from '../../core/collections';
import type { Nearby } from '../../core/import/identity/known';
import type { ClockReading, Lookups } from '../../core/import/identity/lookups';
import { GENERIC } from '../../core/import/identity/said';
import { VERSION_1_OFFSETS } from '../../core/import/identity/version1';
import type { TickerUse } from '../../core/import/tickers';
import type { SourceRow } from '../../models/imports';
import type { Trade } from '../../models/trade';
import { decodeRows, type Field, type TableReader } from './rows';
import { inChunks, type Sql } from './sql';

// Finds the part of the ledger that a file's rows could repeat, without reading the rest.

const LISTED = '(SELECT value FROM json_each(?))';

const hasAny = async (sql: Sql, from: string) =>
  (await sql.execute(`SELECT 1 FROM ${from} LIMIT 1`)).rows.length > 0;

export const hasVersion1Rows = ({ sql }: TableReader) =>
  hasAny(sql, 'sourceRows WHERE legacyHash IS NOT NULL');

/** The zones in which these clock readings are the times of trades. */
export async function zonesOfReadings(
  { sql }: TableReader,
  readings: readonly ClockReading[],
): Promise<number[]> {
  const second = `strftime('%Y-%m-%dT%H:%M:%S',
    (reading.value ->> 1) - zone.value * 60, 'unixepoch')`;
  const { rows } = await sql.execute(
    `SELECT zone.value AS offset FROM json_each(?) AS zone WHERE EXISTS (
       SELECT 1 FROM json_each(?) AS reading CROSS JOIN trades
       WHERE executedAt > ${second} AND executedAt < ${second} || '~'
         AND symbol = reading.value ->> 0)`,
    [JSON.stringify(VERSION_1_OFFSETS), JSON.stringify(readings)],
  );
  return rows.map(({ offset }) => offset as number);
}

/** A file may repeat the whole ledger, so its rows drop empty fields and share their words. */
function compacter() {
  const words = new Map<unknown, unknown>();
  const WORDS = ['layout', 'exchange', 'type', 'base', 'quote'];
  return (row: SourceRow): SourceRow => {
    const compact: Record<string, unknown> = {};
    for (const field in row) {
      const value = row[field as keyof SourceRow];
      if (value !== undefined) {
        compact[field] = WORDS.includes(field)
          ? entryOf(words, value, word => word)
          : value === row.id
          ? row.id
          : value;
      }
    }
    return compact as unknown as SourceRow;
  };
}

async function sourceRowsNear({ sql }: TableReader, wanted: Lookups) {
  const places = new Set<number>();
  const collect = (where: string, values: Set<string | number>) =>
    inChunks(Array.from(values), async chunk => {
      const { rows } = await sql.execute(
        `SELECT json_group_array(rowid) AS places FROM sourceRows
         WHERE ${where} IN ${LISTED}`,
        [JSON.stringify(chunk)],
      );
      const found: number[] = JSON.parse(rows[0]!.places as string);
      found.forEach(place => places.add(place));
    });
  const keys: [Field<'sourceRows'>, Set<string | number>][] = [
    ['minute', wanted.minutes],
    ['clockMinute', wanted.clockMinutes],
    ['tradeId', wanted.tradeIds],
    ['orderId', wanted.orderIds],
    ['legacyHash', wanted.hashes],
    ['eventId', wanted.exportedEvents],
  ];
  for (const [field, values] of keys) {
    await collect(field, values);
  }
  await collect(`cells >= '' AND layout`, wanted.layouts);
  await collect(`waits >= '' AND layout`, wanted.overlapped);

  const found: SourceRow[] = [];
  const compacted = compacter();
  await inChunks(
    Array.from(places).sort((a, b) => a - b),
    async chunk => {
      const { rows } = await sql.execute(
        `SELECT * FROM sourceRows WHERE rowid IN ${LISTED} ORDER BY id`,
        [JSON.stringify(chunk)],
      );
      found.push(...decodeRows('sourceRows', rows).map(compacted));
    },
  );
  return found;
}

const MAKER = `SELECT 1 FROM sourceRows AS maker
  WHERE maker.eventId = trades.eventId AND maker.isEcho IS NULL
    AND maker.quantity IS NOT NULL`;

const IS_AS_SAID = `role = 'main' AND rateSource IS NULL AND EXISTS (${MAKER}
  AND maker.quantity = trades.quantity AND trades.updatedAt = trades.createdAt)`;

async function tradesIn(sql: Sql, minutes: Set<number>, where: string) {
  const start = `strftime('%Y-%m-%dT%H:%M', wanted.value * 60, 'unixepoch')`;
  const found: Trade[] = [];
  await inChunks(Array.from(minutes), async chunk => {
    const { rows } = await sql.execute(
      `SELECT trades.* FROM json_each(?) AS wanted CROSS JOIN trades
       WHERE executedAt > ${start} AND executedAt < ${start} || '~' AND ${where}`,
      [JSON.stringify(chunk)],
    );
    decodeRows('trades', rows).forEach(trade => found.push(trade));
  });
  return found;
}

export async function readNearby(
  database: TableReader,
  wanted: Lookups,
): Promise<Nearby> {
  const { sql } = database;
  const { minutes, layouts, exportedIds, exportedEvents } = wanted;
  const named = await database.find('trades', 'id', exportedIds);
  named.forEach(({ eventId }) => exportedEvents.add(eventId));
  const isNamed = new Set(named.map(({ id }) => id));
  const others = await database.find('trades', 'eventId', exportedEvents);
  return {
    rows: await sourceRowsNear(database, wanted),
    unsaid: await tradesIn(sql, minutes, `NOT EXISTS (${MAKER})`),
    changed: layouts.has(GENERIC)
      ? await tradesIn(
          sql,
          minutes,
          `EXISTS (${MAKER}) AND NOT (${IS_AS_SAID})`,
        )
      : [],
    exported: named.concat(others.filter(({ id }) => !isNamed.has(id))),
  };
}

export const hasSourceRows = ({ sql }: TableReader) =>
  hasAny(sql, 'sourceRows');

/** The coins that earlier imports' trades have under these tickers. */
export async function tickerUses(
  { sql }: TableReader,
  tickers: readonly string[],
): Promise<TickerUse[]> {
  const { rows } = await sql.execute(
    `SELECT symbol, coinId, count(*) AS trades FROM trades
     WHERE source = 'import' AND symbol IN ${LISTED} GROUP BY symbol, coinId`,
    [JSON.stringify(tickers)],
  );
  return rows as unknown as TickerUse[];
}
