import {
  TABLE_NAMES,
  version1Upgrader,
  type Version1Trade,
} from '../../core/schema';
import { CREATE_INVERSES } from './inverses';
import { createStatements, putRows } from './rows';
import { inTransaction, StorageError, type Sql } from './sql';
import { CREATE_STANDING, writeStanding } from './standing';
import { CREATE_SUMMARIES } from './summaries';

type Migration = (sql: Sql) => Promise<void>;

async function executeAll(sql: Sql, statements: string[]) {
  for (const statement of statements) {
    await sql.execute(statement);
  }
}

const createTables: Migration = sql =>
  executeAll(sql, [
    ...TABLE_NAMES.flatMap(createStatements),
    ...CREATE_SUMMARIES,
    ...CREATE_INVERSES,
    ...CREATE_STANDING,
  ]);

const ROWS_PER_PAGE = 1000;

const fromVersion1: Migration = async sql => {
  await executeAll(sql, [
    'ALTER TABLE trades RENAME TO old_trades',
    'ALTER TABLE usage RENAME TO old_usage',
  ]);
  await createTables(sql);
  const upgrade = version1Upgrader();
  for (let after: string | undefined = ''; after !== undefined; ) {
    const { rows } = await sql.execute(
      `SELECT * FROM old_trades WHERE id > ? ORDER BY id LIMIT ${ROWS_PER_PAGE}`,
      [after],
    );
    const page = rows as unknown as Version1Trade[];
    const upgraded = page.map(upgrade);
    await putRows(
      sql,
      'trades',
      upgraded.map(({ trade }) => trade),
    );
    await putRows(
      sql,
      'sourceRows',
      upgraded.flatMap(({ origin }) => origin?.row ?? []),
    );
    await putRows(
      sql,
      'claims',
      upgraded.flatMap(({ origin }) => origin?.claim ?? []),
    );
    after = page[ROWS_PER_PAGE - 1]?.id;
  }
  const { rows } = await sql.execute(
    `SELECT count(*) AS changes, coalesce(max(updatedAt), '') AS stamp FROM trades`,
  );
  await writeStanding(sql, {
    changesSinceBackup: rows[0]!.changes as number,
    lastStamp: rows[0]!.stamp as string,
  });
  const batchFields =
    'id, exchangePreset, fileName, importedAt, rowCount, skippedCount, status';
  await executeAll(sql, [
    `INSERT INTO importBatches (${batchFields})
     SELECT ${batchFields} FROM import_batches`,
    `INSERT INTO usage SELECT 'imports', importsUsed FROM old_usage`,
    'DROP TABLE old_trades',
    'DROP TABLE import_batches',
    'DROP TABLE old_usage',
  ]);
};

/** Entry n takes a database from version n + 1 to the next. */
const UPGRADES: readonly Migration[] = [fromVersion1];

export const DATABASE_VERSION = UPGRADES.length + 1;

/** Upgrades in one transaction. A newer database is refused before any write. */
export async function migrate(sql: Sql): Promise<void> {
  const { rows } = await sql.execute('SELECT * FROM pragma_user_version');
  const version = Number(rows[0]?.user_version);
  if (version > DATABASE_VERSION) {
    throw new StorageError('newerVersion');
  }
  if (version < DATABASE_VERSION) {
    await inTransaction(sql, async () => {
      for (const step of version === 0
        ? [createTables]
        : UPGRADES.slice(version - 1)) {
        await step(sql);
      }
      await sql.execute(`PRAGMA user_version = ${DATABASE_VERSION}`);
    });
  }
}
