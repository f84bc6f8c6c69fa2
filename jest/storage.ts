import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { nodeSql } from '../scripts/nodeSql';
import { TABLE_NAMES } from '../src/core/schema';
import { LEDGER_FILE } from '../src/services/database/ledgerDatabase';

const made = [];
afterAll(() => made.forEach(folder => rmSync(folder, { recursive: true })));

/** An empty folder, or a copy of one. */
export function tempFolder(copyOf) {
  const folder = mkdtempSync(`${tmpdir()}/hisaab-`);
  made.push(folder);
  if (copyOf) {
    cpSync(copyOf, folder, { recursive: true });
  }
  return folder;
}

export const CACHE_TABLES = ['summaries', 'coinDays', 'tradeResults'];

/** Every row of these tables, as SQLite holds it. */
export async function dump(
  { ledger },
  tables = [...TABLE_NAMES, ...CACHE_TABLES],
) {
  const rows = await ledger.act(async ({ database }) => {
    const all = {};
    for (const table of tables) {
      all[table] = (
        await database.sql.execute(`SELECT * FROM ${table} ORDER BY 1`)
      ).rows;
    }
    return all;
  });
  expect(rows.status).toBeUndefined();
  return rows;
}

/** The ledger's file in a folder, whose statements can be watched through `hooks.before`. */
export async function watchedSql(folder) {
  const sql = await nodeSql(folder)(LEDGER_FILE);
  const hooks = { before() {} };
  const execute = async (statement, values) => {
    hooks.before(statement);
    return sql.execute(statement, values);
  };
  const openSql = async name =>
    name === LEDGER_FILE ? { execute } : nodeSql()(name);
  return { sql, hooks, openSql };
}
