import { shareTexts } from '../../core/collections';
import type { LedgerChange, TableName } from '../../models/tables';
import { decodeRows, quotedFields } from './rows';
import type { Sql } from './sql';

// A row's version from before each commit that changed it, until that is undone.

export const CREATE_INVERSES = [
  `CREATE TABLE inverses (
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    commitId INTEGER NOT NULL,
    earlier TEXT,
    PRIMARY KEY (tableName, id, commitId)
  )`,
  'CREATE INDEX inverses_by_commit ON inverses (commitId)',
];

const ROWS_PER_PAGE = 1000;

const keep = (table: TableName, ids: string) =>
  `INSERT INTO inverses
   SELECT '${table}', touched.id, ?,
     (SELECT json_array(${quotedFields(table).join()})
      FROM ${table} WHERE ${table}.id = touched.id)
   FROM (${ids}) AS touched WHERE true
   ON CONFLICT DO NOTHING`;

/** Call it before the rows are written or removed. */
export const keepEarlier = (
  sql: Sql,
  commitId: number,
  table: TableName,
  ids: readonly string[],
) =>
  sql.execute(keep(table, 'SELECT value AS id FROM json_each(?)'), [
    commitId,
    JSON.stringify(ids),
  ]);

export const keepWholeTable = (sql: Sql, commitId: number, table: TableName) =>
  sql.execute(keep(table, `SELECT id FROM ${table}`), [commitId]);

export const dropInversesBefore = (sql: Sql, commitId: number) =>
  sql.execute('DELETE FROM inverses WHERE commitId < ?', [commitId]);

export const dropInverse = (sql: Sql, commitId: number) =>
  sql.execute('DELETE FROM inverses WHERE commitId = ?', [commitId]);

const EDITED_SINCE = `SELECT 1 FROM inverses AS later
  WHERE later.tableName = inverses.tableName AND later.id = inverses.id
    AND later.commitId > inverses.commitId`;

/** The change that undoes a commit, but for the rows that have been edited since. */
export async function readInverse(
  sql: Sql,
  commitId: number,
): Promise<LedgerChange> {
  const put: { [Name in TableName]?: unknown[] } = {};
  const remove: { [Name in TableName]?: string[] } = {};
  for (let after = 0, isFull = true; isFull; ) {
    const { rows } = await sql.execute(
      `SELECT rowid AS place, tableName, id, earlier FROM inverses
       WHERE commitId = ? AND rowid > ? AND NOT EXISTS (${EDITED_SINCE})
       ORDER BY rowid LIMIT ${ROWS_PER_PAGE}`,
      [commitId, after],
    );
    const restored: object[] = [];
    for (const { place, tableName, id, earlier } of rows) {
      const table = tableName as TableName;
      if (earlier === null) {
        (remove[table] ??= []).push(id as string);
      } else {
        const [row] = decodeRows(table, [JSON.parse(earlier as string)]);
        (put[table] ??= []).push(row);
        restored.push(row!);
      }
      after = place as number;
    }
    shareTexts(restored);
    isFull = rows.length === ROWS_PER_PAGE;
  }
  return { put, remove } as LedgerChange;
}
