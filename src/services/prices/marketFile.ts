import { YEAR_DAYS } from '../../core/market/charts';
import type { OpenSql, SqlValue } from '../database/sql';
import type { MarketFile, SourceKind } from './types';

const SETUP = [
  'PRAGMA temp_store = MEMORY',
  'PRAGMA secure_delete = ON',
  `CREATE TABLE IF NOT EXISTS coin_lists (
    source TEXT PRIMARY KEY, fetched_at TEXT NOT NULL, coins TEXT NOT NULL
  )`,
  `CREATE TABLE IF NOT EXISTS charts (
    source TEXT NOT NULL, coin_id TEXT NOT NULL, days INTEGER NOT NULL,
    fetched_at TEXT NOT NULL, points TEXT NOT NULL,
    PRIMARY KEY (source, days, coin_id)
  )`,
];

// Daily series are all kept, since the Dashboard and imports need them again.
const MOST_SHORTER_CHARTS = 100;

/**
 * The provider's coins and charts, too big for preferences on Android. They have
 * a file of their own, so that replacing them cannot touch the trades.
 */
export function marketFile(openSql: OpenSql, kind: SourceKind): MarketFile {
  async function open() {
    const sql = await openSql('coins.sqlite');
    for (const statement of SETUP) {
      await sql.execute(statement);
    }
    return sql;
  }
  let opening: ReturnType<typeof open> | undefined;
  const execute = async (statement: string, values?: SqlValue[]) =>
    (await (opening ??= open())).execute(statement, values);

  return {
    async readCoins() {
      const { rows } = await execute(
        'SELECT fetched_at, coins FROM coin_lists WHERE source = ?',
        [kind],
      );
      return rows[0]
        ? {
            fetchedAt: String(rows[0].fetched_at),
            coins: JSON.parse(String(rows[0].coins)),
          }
        : null;
    },
    async writeCoins({ coins, fetchedAt }) {
      await execute('INSERT OR REPLACE INTO coin_lists VALUES (?, ?, ?)', [
        kind,
        fetchedAt,
        JSON.stringify(coins),
      ]);
    },

    async readCharts(coinIds, days) {
      const { rows } = await execute(
        `SELECT coin_id, fetched_at, points FROM charts
         WHERE source = ? AND days = ? AND coin_id IN (SELECT value FROM json_each(?))`,
        [kind, days, JSON.stringify(coinIds)],
      );
      return new Map(
        rows.map(row => [
          String(row.coin_id),
          {
            fetchedAt: String(row.fetched_at),
            points: JSON.parse(String(row.points)),
          },
        ]),
      );
    },
    async writeChart(coinId, days, { points, fetchedAt }) {
      await execute('INSERT OR REPLACE INTO charts VALUES (?, ?, ?, ?, ?)', [
        kind,
        coinId,
        days,
        fetchedAt,
        JSON.stringify(points),
      ]);
      await execute(
        `DELETE FROM charts WHERE rowid IN (
          SELECT rowid FROM charts WHERE days < ? ORDER BY rowid DESC LIMIT -1 OFFSET ?
        )`,
        [YEAR_DAYS, MOST_SHORTER_CHARTS],
      );
    },
    async eraseCharts() {
      await execute('DELETE FROM charts');
      await execute('VACUUM');
    },
  };
}
