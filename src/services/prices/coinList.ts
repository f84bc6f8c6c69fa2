import type { OpenSql } from '../database/sql';
import type { CoinListFile, SourceKind } from './types';

/**
 * The provider's coins, too big for preferences on Android. They have a file of
 * their own, so that replacing them cannot touch the trades.
 */
export function coinListFile(openSql: OpenSql, kind: SourceKind): CoinListFile {
  async function open() {
    const sql = await openSql('coins.sqlite');
    await sql.execute(
      `CREATE TABLE IF NOT EXISTS coin_lists (
        source TEXT PRIMARY KEY, fetched_at TEXT NOT NULL, coins TEXT NOT NULL
      )`,
    );
    return sql;
  }
  let opening: ReturnType<typeof open> | undefined;
  const execute = async (statement: string, values: string[]) =>
    (await (opening ??= open())).execute(statement, values);

  return {
    async read() {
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
    async write({ coins, fetchedAt }) {
      await execute('INSERT OR REPLACE INTO coin_lists VALUES (?, ?, ?)', [
        kind,
        fetchedAt,
        JSON.stringify(coins),
      ]);
    },
  };
}
