import { inTransaction, NewerDatabaseError, type Sql } from './sql';

/** Entry n takes a database from version n to n + 1. Never edit a released one. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE trades (
      id TEXT PRIMARY KEY NOT NULL,
      type TEXT NOT NULL,
      coinId TEXT NOT NULL,
      symbol TEXT NOT NULL,
      exchange TEXT NOT NULL,
      executedAt TEXT NOT NULL,
      quantity TEXT NOT NULL,
      priceInr TEXT NOT NULL,
      feeInr TEXT NOT NULL,
      tdsInr TEXT NOT NULL,
      note TEXT,
      source TEXT NOT NULL,
      importBatchId TEXT,
      dedupeHash TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    'CREATE INDEX trades_in_order ON trades (executedAt, createdAt, id)',
    `CREATE TABLE import_batches (
      id TEXT PRIMARY KEY NOT NULL,
      exchangePreset TEXT NOT NULL,
      fileName TEXT NOT NULL,
      importedAt TEXT NOT NULL,
      rowCount INTEGER NOT NULL,
      skippedCount INTEGER NOT NULL,
      status TEXT NOT NULL
    )`,
    'CREATE TABLE usage (importsUsed INTEGER NOT NULL)',
    'INSERT INTO usage VALUES (0)',
  ],
];

/** Upgrades in one transaction. A newer database is refused before any write. */
export async function migrate(
  sql: Sql,
  migrations = MIGRATIONS,
): Promise<void> {
  const { rows } = await sql.execute('SELECT * FROM pragma_user_version');
  const version = Number(rows[0]?.user_version);
  if (version > migrations.length) {
    throw new NewerDatabaseError();
  }
  if (version < migrations.length) {
    await inTransaction(sql, async () => {
      for (const statement of migrations.slice(version).flat()) {
        await sql.execute(statement);
      }
      await sql.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}
