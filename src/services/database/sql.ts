import type { StorageFault } from '../../models/outcome';

export type SqlValue = string | number | null;

/** The part of an op-sqlite connection that the app uses. */
export interface Sql {
  execute(
    statement: string,
    values?: SqlValue[],
  ): Promise<{ rows: Record<string, unknown>[] }>;
}

export type OpenSql = (fileName: string) => Promise<Sql>;

/** op-sqlite's own `transaction` commits on the JavaScript thread. */
export async function inTransaction(
  sql: Sql,
  write: () => Promise<void>,
): Promise<void> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    await write();
    await sql.execute('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this one fails.
    await sql.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

export class NewerDatabaseError extends Error {}

/** The cause of a failed read or write, from SQLite's or the system's words. */
export function faultOf(error: unknown): StorageFault {
  if (error instanceof NewerDatabaseError) {
    return 'newerVersion';
  }
  const message = String(error);
  if (
    /disk is full|SQLITE_FULL|ENOSPC|enough space|no space|quota/i.test(message)
  ) {
    return 'diskFull';
  }
  return /malformed|not a database|corrupt/i.test(message)
    ? 'damaged'
    : 'unknown';
}
