import type { StorageFault } from '../../models/outcome';

export type SqlValue = string | number | null;

/** The part of an op-sqlite connection that the app uses. */
export interface Sql {
  execute(
    statement: string,
    values?: SqlValue[],
  ): Promise<{ rows: Record<string, unknown>[] }>;
  closeAsync?(): Promise<void>;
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

/** A read or write that failed. Any other error is a bug, and no storage fault. */
export class StorageError extends Error {
  constructor(readonly fault: StorageFault, message: string = fault) {
    super(message);
  }
}

/** The cause of a failed read or write, from SQLite's or the system's words. */
export function faultOf(error: unknown): StorageFault {
  if (error instanceof StorageError) {
    return error.fault;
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

export const throwAsFault = (error: unknown): never => {
  throw new StorageError(faultOf(error), String(error));
};

/** Opens a connection whose every failure is a StorageError. */
export async function connect(openSql: OpenSql, name: string): Promise<Sql> {
  const opened = await openSql(name).catch(throwAsFault);
  return {
    async execute(statement, values) {
      try {
        return await opened.execute(statement, values);
      } catch (error) {
        return throwAsFault(error);
      }
    },
    closeAsync: async () => opened.closeAsync?.(),
  };
}

export const marks = (count: number): string => Array(count).fill('?').join();

// Small enough that one call never holds up the screen, and well below
// SQLite's limit of 32,766 bound values.
const ROWS_PER_STATEMENT = 500;

export async function inChunks<Row>(
  rows: readonly Row[],
  handle: (chunk: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await handle(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

/** Writes rows whose values `valuesOf` appends, in the order of the columns. */
export function upsert<Row>(
  sql: Sql,
  table: string,
  columns: readonly string[],
  rows: readonly Row[],
  valuesOf: (row: Row, values: SqlValue[]) => void,
): Promise<void> {
  const tuple = `(${marks(columns.length)})`;
  return inChunks(rows, chunk => {
    const values: SqlValue[] = [];
    chunk.forEach(row => valuesOf(row, values));
    return sql.execute(
      `INSERT OR REPLACE INTO ${table} (${columns.join()})
       VALUES ${Array(chunk.length).fill(tuple).join()}`,
      values,
    );
  });
}
