import { readSummary, type StoredReplay } from '../../core/fifo';
import type { DayEnd } from '../../core/portfolio';
import type { CoinSummary } from '../../models/summary';
import { upsert, type Sql } from './sql';

// A cache of the engine's figures, written in the transaction that changes a coin.

export const CREATE_SUMMARIES = [
  `CREATE TABLE summaries (
    coinId TEXT PRIMARY KEY NOT NULL,
    summary TEXT NOT NULL
  )`,
  `CREATE TABLE coinDays (
    coinId TEXT NOT NULL,
    day INTEGER NOT NULL,
    quantity TEXT NOT NULL,
    cost TEXT NOT NULL,
    PRIMARY KEY (coinId, day)
  ) WITHOUT ROWID`,
  `CREATE TABLE tradeResults (
    id TEXT PRIMARY KEY NOT NULL,
    gainInr TEXT,
    partnerId TEXT
  ) WITHOUT ROWID`,
];

export async function clearSummaries(sql: Sql): Promise<void> {
  for (const table of ['summaries', 'coinDays', 'tradeResults']) {
    await sql.execute(`DELETE FROM ${table}`);
  }
}

/** Null is for a coin that has no trade left. */
export async function writeReplay(
  sql: Sql,
  coinId: string,
  replay: StoredReplay | null,
): Promise<void> {
  await sql.execute('DELETE FROM coinDays WHERE coinId = ? AND day >= ?', [
    coinId,
    replay?.fromDay ?? 0,
  ]);
  if (!replay) {
    await sql.execute('DELETE FROM summaries WHERE coinId = ?', [coinId]);
    return;
  }
  await sql.execute('INSERT OR REPLACE INTO summaries VALUES (?, ?)', [
    coinId,
    replay.summary,
  ]);
  await upsert(
    sql,
    'coinDays',
    ['coinId', 'day', 'quantity', 'cost'],
    replay.days,
    (day, values) => values.push(coinId, day[0], day[1], day[2]),
  );
  await upsert(
    sql,
    'tradeResults',
    ['id', 'gainInr', 'partnerId'],
    replay.results,
    ({ id, gainInr, partnerId }, values) =>
      values.push(id, gainInr ?? null, partnerId ?? null),
  );
}

export async function readSummaries(
  sql: Sql,
): Promise<Map<string, CoinSummary>> {
  const { rows } = await sql.execute('SELECT * FROM summaries ORDER BY coinId');
  return new Map(
    rows.map(row => [row.coinId as string, readSummary(row.summary as string)]),
  );
}

/** A coin's days from the last one on or before `fromDay`, oldest first. Floats, for drawing. */
export async function readDays(
  sql: Sql,
  coinId: string,
  fromDay: number,
): Promise<DayEnd[]> {
  const { rows } = await sql.execute(
    `SELECT day, CAST(quantity AS REAL) AS quantity, CAST(cost AS REAL) AS cost
     FROM coinDays WHERE coinId = ? AND day >=
       coalesce((SELECT max(day) FROM coinDays WHERE coinId = ? AND day <= ?), 0)
     ORDER BY day`,
    [coinId, coinId, fromDay],
  );
  return rows as unknown as DayEnd[];
}
