import type { StoredReplay } from '../../core/fifo';
import { paged } from '../../core/pages';
import {
  BACKED_UP_TABLES,
  SMALL_TABLE_NAMES,
  smallTablesOf,
  TABLE_NAMES,
} from '../../core/schema';
import type {
  LedgerChange,
  Rows,
  SmallTables,
  TableName,
} from '../../models/tables';
import {
  dropInverse,
  dropInversesBefore,
  keepEarlier,
  keepWholeTable,
} from './inverses';
import { migrate } from './migrations';
import { putRows, removeRows, tableReader } from './rows';
import {
  connect,
  inChunks,
  inTransaction,
  type OpenSql,
  type Sql,
} from './sql';
import { writeStanding, type Standing } from './standing';
import { clearSummaries, writeReplay } from './summaries';

export const LEDGER_FILE = 'ledger.sqlite';

const PRAGMAS = [
  // Without this, deleted trades stay readable in the file.
  'secure_delete = ON',
  // Android 12 and older give SQLite no folder for temporary files.
  'temp_store = MEMORY',
  // 32 MB, or a large change would write the same pages many times over.
  'cache_size = -32000',
];

const ROWS_BEFORE_PROGRESS = 500;

export interface Write {
  change: LedgerChange;
  /** Of each coin that it touches; null where no trade is left. */
  replays: ReadonlyMap<string, StoredReplay | null>;
  /** After the change. Its `lastCommitId` names this commit. */
  standing: Standing;
  /** The oldest commit that can be undone afterwards, which may be the next. */
  undoableFrom: number;
  /** The commit that this one undoes. */
  undoes?: number;
}

async function writeChange(
  sql: Sql,
  { change, replays, standing, undoableFrom, undoes }: Write,
  onProgress: (fraction: number) => void,
) {
  const { clear, put = {}, remove = {} } = change;
  const commitId = standing.lastCommitId;
  const isUndoable = undoes === undefined && undoableFrom <= commitId;
  const total = [...Object.values(put), ...Object.values(remove)].reduce(
    (sum, rows) => sum + rows.length,
    0,
  );
  let written = 0;
  async function beforeWriting(table: TableName, ids: string[]) {
    if (written >= ROWS_BEFORE_PROGRESS) {
      onProgress(written / total);
    }
    written += ids.length;
    if (isUndoable) {
      await keepEarlier(sql, commitId, table, ids);
    }
    if (table === 'trades' && !clear) {
      await removeRows(sql, 'tradeResults', ids);
    }
  }

  await dropInversesBefore(sql, undoableFrom);
  if (undoes !== undefined) {
    await dropInverse(sql, undoes);
  }
  if (clear) {
    await clearSummaries(sql);
    for (const table of BACKED_UP_TABLES) {
      if (isUndoable) {
        await keepWholeTable(sql, commitId, table);
      }
      await sql.execute(`DELETE FROM ${table}`);
    }
  }
  for (const table of TABLE_NAMES) {
    await inChunks(remove[table] ?? [], async ids => {
      await beforeWriting(table, ids);
      await removeRows(sql, table, ids);
    });
    for (const page of paged<Rows[TableName]>(put[table] ?? []).pages) {
      const rows = page();
      await beforeWriting(
        table,
        rows.map(row => row.id),
      );
      await putRows(sql, table, rows);
    }
  }
  for (const [coinId, replay] of replays) {
    await writeReplay(sql, coinId, replay);
  }
  await writeStanding(sql, standing);
}

/** Opens the ledger's file, and upgrades it. Its caller runs one call at a time. */
export async function openLedgerDatabase(openSql: OpenSql) {
  const sql = await connect(openSql, LEDGER_FILE);
  try {
    for (const pragma of PRAGMAS) {
      await sql.execute(`PRAGMA ${pragma}`);
    }
    await migrate(sql);
  } catch (error) {
    await sql.closeAsync?.();
    throw error;
  }
  const reader = tableReader(sql);

  return {
    ...reader,

    async smallTables(): Promise<SmallTables> {
      const lists = new Map<string, { id: string }[]>();
      for (const name of SMALL_TABLE_NAMES) {
        lists.set(name, await reader.all(name));
      }
      return smallTablesOf(name => lists.get(name)!);
    },

    write: (write: Write, onProgress: (fraction: number) => void) =>
      inTransaction(sql, () => writeChange(sql, write, onProgress)),

    /** Deleted rows are zeroed already. This frees their space, if there is room to. */
    compact: () => sql.execute('VACUUM').catch(() => {}),
  };
}

export type LedgerDatabase = Awaited<ReturnType<typeof openLedgerDatabase>>;
