import { DAY_MS, toEpochMs, toInstant } from '../../core/calendar';
import type { LedgerSighting } from '../../core/import/pricing/sources';
import type { TableReader } from './rows';

// The prices at which the user has traded a coin, around the days that need them.

const PARTNER = `FROM trades AS partner INDEXED BY trades_by_eventId
  WHERE partner.eventId = trade.eventId AND partner.id <> trade.id
    AND partner.role <> 'fee'`;

const USDT_PRICE = `(SELECT CASE WHEN count(*) = 1 AND partner.coinId = asked.usdt
  THEN nullif(partner.priceInr, '0') END ${PARTNER})`;

const IN_RUPEES = `trade.rateSource IS NULL AND NOT EXISTS (SELECT 1 ${PARTNER})`;
const IN_USDT = `${USDT_PRICE} IS NOT NULL`;

/** Runs of days as [the last run's end, start, end, the next run's start]. */
function runsOf(days: ReadonlySet<number>): string[][] {
  const sorted = Array.from(days).sort((a, b) => a - b);
  const at = (day: number) => toInstant(day * DAY_MS);
  const starts = sorted.filter(day => !days.has(day - 1)).map(at);
  const ends = sorted.filter(day => !days.has(day + 1)).map(day => at(day + 1));
  return starts.map((start, run) => [
    ends[run - 1] ?? '',
    start,
    ends[run]!,
    starts[run + 1] ?? '~',
  ]);
}

/** Those within each run of days, and the nearest on either side of it. */
function query(kind: string, per: string) {
  const between = (from: number) =>
    `trade.coinId = asked.coinId AND trade.type IN ('buy', 'sell')
     AND trade.role <> 'fee' AND trade.priceInr <> '0' AND ${kind}
     AND trade.executedAt >= run.value ->> ${from}
     AND trade.executedAt < run.value ->> ${from + 1}`;
  const nearest = (from: number, order: string) =>
    `SELECT (SELECT trade.rowid FROM trades AS trade WHERE ${between(from)}
       ORDER BY trade.executedAt ${order} LIMIT 1)
     FROM json_each(asked.runs) AS run`;
  return `SELECT trade.executedAt, trade.priceInr, ${per} AS per
    FROM (SELECT ? AS coinId, ? AS usdt, ? AS runs) AS asked
    CROSS JOIN trades AS trade WHERE trade.rowid IN (
      SELECT trade.rowid FROM json_each(asked.runs) AS run
        CROSS JOIN trades AS trade WHERE ${between(1)}
      UNION ${nearest(0, 'DESC')}
      UNION ${nearest(2, 'ASC')})
    ORDER BY trade.executedAt, trade.createdAt, trade.id`;
}

export async function readSightings(
  { sql }: TableReader,
  coinId: string,
  days: ReadonlySet<number>,
  usdtId: string,
): Promise<LedgerSighting[]> {
  const values = [coinId, usdtId, JSON.stringify(runsOf(days))];
  const inRupees = await sql.execute(query(IN_RUPEES, 'NULL'), values);
  const inUsdt =
    coinId === usdtId
      ? { rows: [] }
      : await sql.execute(query(IN_USDT, USDT_PRICE), values);
  return inRupees.rows.concat(inUsdt.rows).map(row => ({
    coinId,
    at: toEpochMs(row.executedAt as string),
    price: row.priceInr as string,
    per: (row.per as string | null) ?? undefined,
  }));
}
