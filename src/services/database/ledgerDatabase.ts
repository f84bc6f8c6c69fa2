import { toTrade } from '../../core/trades';
import type { ImportBatch, LedgerChange, Trade } from '../../models/trade';
import { migrate } from './migrations';
import { inTransaction, type OpenSql, type Sql, type SqlValue } from './sql';

export const LEDGER_FILE = 'ledger.sqlite';

export interface StoredLedger {
  /** In FIFO order. */
  trades: readonly Trade[];
  /** Oldest first. */
  batches: readonly ImportBatch[];
  importsUsed: number;
}

type OnProgress = (fraction: number) => void;

/** Its caller runs one call at a time. */
export interface LedgerDatabase {
  load(onProgress: OnProgress): Promise<StoredLedger>;
  commit(change: LedgerChange, onProgress: OnProgress): Promise<void>;
}

const TRADE_COLUMNS: readonly (keyof Trade)[] = [
  'id',
  'type',
  'coinId',
  'symbol',
  'exchange',
  'executedAt',
  'quantity',
  'priceInr',
  'feeInr',
  'tdsInr',
  'note',
  'source',
  'importBatchId',
  'dedupeHash',
  'createdAt',
  'updatedAt',
];
const BATCH_COLUMNS: readonly (keyof ImportBatch)[] = [
  'id',
  'exchangePreset',
  'fileName',
  'importedAt',
  'rowCount',
  'skippedCount',
  'status',
];

// Small enough that one call never holds up the screen, and well below
// SQLite's limit of 32,766 bound values.
const ROWS_PER_WRITE = 500;
const ROWS_PER_READ = 2000;

const repeated = (text: string, count: number) =>
  Array(count).fill(text).join();

async function readTrades(sql: Sql, onProgress: OnProgress) {
  const counted = await sql.execute('SELECT count(*) AS total FROM trades');
  const total = Number(counted.rows[0]?.total);
  const trades: Trade[] = [];
  for (;;) {
    const last = trades[trades.length - 1];
    const { rows } = await sql.execute(
      `SELECT * FROM trades WHERE (executedAt, createdAt, id) > (?, ?, ?)
       ORDER BY executedAt, createdAt, id LIMIT ${ROWS_PER_READ}`,
      last ? [last.executedAt, last.createdAt, last.id] : ['', '', ''],
    );
    (rows as unknown as Trade[]).forEach(row => trades.push(toTrade(row, row)));
    if (rows.length < ROWS_PER_READ) {
      return trades;
    }
    onProgress(trades.length / total);
  }
}

async function inChunks<Row>(
  rows: readonly Row[],
  write: (chunk: Row[]) => Promise<unknown>,
  onProgress?: OnProgress,
) {
  for (let start = 0; start < rows.length; start += ROWS_PER_WRITE) {
    if (start > 0) {
      onProgress?.(start / rows.length);
    }
    await write(rows.slice(start, start + ROWS_PER_WRITE));
  }
}

function upsert<Row>(
  sql: Sql,
  table: string,
  columns: readonly (keyof Row)[],
  rows: Row[],
) {
  const values: SqlValue[] = [];
  rows.forEach(row =>
    columns.forEach(column => values.push((row[column] ?? null) as SqlValue)),
  );
  const tuples = repeated(`(${repeated('?', columns.length)})`, rows.length);
  return sql.execute(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES ${tuples}`,
    values,
  );
}

async function writeChange(
  sql: Sql,
  change: LedgerChange,
  onProgress: OnProgress,
) {
  const { clear, remove = [], put = [], putBatches = [], importsUsed } = change;
  if (clear) {
    await sql.execute('DELETE FROM trades');
    await sql.execute('DELETE FROM import_batches');
  }
  await inChunks(
    remove,
    chunk =>
      sql.execute(
        `DELETE FROM trades WHERE id IN (${repeated('?', chunk.length)})`,
        chunk.map(trade => trade.id),
      ),
    onProgress,
  );
  await inChunks(
    put,
    chunk => upsert(sql, 'trades', TRADE_COLUMNS, chunk),
    onProgress,
  );
  await inChunks(putBatches, chunk =>
    upsert(sql, 'import_batches', BATCH_COLUMNS, chunk),
  );
  if (importsUsed !== undefined) {
    await sql.execute('UPDATE usage SET importsUsed = ?', [importsUsed]);
  }
}

export function createLedgerDatabase(openSql: OpenSql): LedgerDatabase {
  let connection: Sql | undefined;
  const connect = async () => (connection ??= await openSql(LEDGER_FILE));

  return {
    async load(onProgress) {
      const sql = await connect();
      await migrate(sql);
      // Without this, deleted trades stay readable in the file.
      await sql.execute('PRAGMA secure_delete = ON');
      // A large change would otherwise write the same pages many times over.
      await sql.execute('PRAGMA cache_spill = OFF');
      const batches = await sql.execute(
        'SELECT * FROM import_batches ORDER BY importedAt, id',
      );
      const usage = await sql.execute('SELECT importsUsed FROM usage');
      return {
        trades: await readTrades(sql, onProgress),
        batches: batches.rows as unknown as ImportBatch[],
        importsUsed: Number(usage.rows[0]?.importsUsed),
      };
    },

    async commit(change, onProgress) {
      const sql = await connect();
      await inTransaction(sql, () => writeChange(sql, change, onProgress));
      if (change.clear && !change.put?.length) {
        // The old rows are zeroed already. This frees their space, which a restore reuses.
        await sql.execute('VACUUM').catch(() => {});
      }
    },
  };
}
