import type { ImportBatch, SourceRow } from '../../models/imports';
import type {
  LedgerChange,
  RowLists,
  SmallRows,
  SmallTables,
} from '../../models/tables';
import type { Trade } from '../../models/trade';
import { importsUsed } from '../entitlements';
import { OldImports } from '../import/records/oldImports';
import { retally } from '../import/records/tallies';
import { hasSample, SAMPLE_BATCH_ID } from '../import/sample';
import { reviseTables, SMALL_TABLE_NAMES } from '../schema';
import { eachOf, stage, type Work } from '../work';
import type { Backup } from './format';
import { linkedCoins } from './links';
import { mergeEvents } from './mergeEvents';
import { mergeRows } from './mergeRows';
import { eventsOf, pairUp } from './pairs';

export type RestoreMode = 'merge' | 'replace';

/** A replace needs only the tables. */
export interface Present {
  tables: SmallTables;
  trades: readonly Trade[];
  sourceRows: readonly SourceRow[];
}

export interface RestorePlan {
  change: LedgerChange;
  /** Trades that this phone did not have. */
  added: number;
  /** Trades that it had, and that change. */
  updated: number;
}

/** Where both have a row, this phone's stays, unless the backup's passes its table's test. */
const TAKES_OVER: {
  [Name in keyof SmallRows]?: (
    theirs: SmallRows[Name],
    mine: SmallRows[Name],
  ) => boolean;
} = {
  // The trades of an import that was undone here come back with it.
  importBatches: theirs => theirs.status === 'active',
  ownPrices: (theirs, mine) => theirs.setAt > mine.setAt,
};

function smallRowsToMerge(tables: SmallTables, rows: RowLists): RowLists {
  function toMerge<Name extends keyof SmallRows>(name: Name) {
    const listed = (lists: RowLists) =>
      (lists[name] ?? []) as SmallRows[Name][];
    const mine = new Map(listed(tables).map(row => [row.id, row]));
    return listed(rows).filter(row => {
      const twin = mine.get(row.id);
      return !twin || TAKES_OVER[name]?.(row, twin);
    });
  }
  return Object.fromEntries(
    SMALL_TABLE_NAMES.map(name => [name, toMerge(name)]),
  );
}

/** A sample never mixes with real trades, so on either side it gives way. */
function withoutSample(present: Present, rows: RowLists) {
  const isReal = (batch: ImportBatch) => batch.id !== SAMPLE_BATCH_ID;
  if (hasSample(rows) && present.trades.length > 0) {
    const importBatches = rows.importBatches?.filter(isReal);
    return { mine: present, theirs: { ...rows, trades: [], importBatches } };
  }
  if (hasSample(present.tables) && rows.trades?.length) {
    const trades = present.trades.map(({ id }) => id);
    const remove = { trades, importBatches: [SAMPLE_BATCH_ID] };
    return { mine: { ...present, trades: [] }, theirs: rows, remove };
  }
  return { mine: present, theirs: rows };
}

function* planMerge(present: Present, rows: RowLists): Work<RestorePlan> {
  const sides = withoutSample(present, rows);
  const { tables } = present;
  const { trades = [], sourceRows = [], claims = [] } = sides.theirs;
  const mine = {
    ...sides.mine,
    batches: tables.importBatches,
    links: tables.tickerLinks,
  };
  const theirs = {
    ...{ trades, sourceRows, claims },
    batches: rows.importBatches ?? [],
    links: rows.tickerLinks ?? [],
  };
  const STEPS = 6;
  const step = <Result>(place: number, work: Work<Result>) =>
    stage(work, place / STEPS, place / STEPS);

  const myEvents = yield* step(0, eventsOf(mine.trades));
  const theirEvents = yield* step(1, eventsOf(trades));
  const pairs = yield* step(2, pairUp(mine, myEvents, theirs, theirEvents));
  const linked = yield* step(
    3,
    linkedCoins([mine, theirs], [myEvents, theirEvents], pairs),
  );
  const events = yield* step(
    4,
    mergeEvents(myEvents, theirEvents, pairs, linked),
  );
  const records = yield* step(5, mergeRows(mine, theirs, pairs, events.won));
  return {
    added: events.added,
    updated: events.updated,
    change: {
      remove: {
        ...sides.remove,
        trades: events.remove.concat(sides.remove?.trades ?? []),
      },
      put: {
        ...smallRowsToMerge(tables, sides.theirs),
        ...records,
        trades: events.put,
      },
    },
  };
}

/** What follows from the restored rows: the files' counts, and the imports used. */
function* bookkeeping(
  present: Present,
  change: LedgerChange,
): Work<LedgerChange> {
  const { put = {} } = change;
  const tables = reviseTables(present.tables, change);
  const old = new OldImports(tables);
  yield* stage(eachOf(old.areAny ? put.trades ?? [] : [], old.see), 1, 1);

  const waiting = new Map<string, SourceRow>();
  const note = (row: SourceRow) =>
    row.waits ? waiting.set(row.id, row) : waiting.delete(row.id);
  present.sourceRows.forEach(note);
  put.sourceRows?.forEach(note);
  const uncounted = tables.importedFiles.map(file => ({
    ...file,
    leftOut: [],
  }));
  const counted = retally(uncounted, [], Array.from(waiting.values()));

  const used = tables.importBatches.filter(({ isFree }) => !isFree).length;
  return {
    put: {
      importedFiles: [...uncounted, ...counted, ...old.files()],
      usage: [{ id: 'imports', used: Math.max(importsUsed(tables), used) }],
    },
  };
}

export function* planRestore(
  present: Present,
  { rows }: Backup,
  mode: RestoreMode,
): Work<RestorePlan> {
  const plan: RestorePlan =
    mode === 'merge'
      ? yield* planMerge(present, rows)
      : {
          change: { clear: true, put: rows },
          added: rows.trades?.length ?? 0,
          updated: 0,
        };
  const { put } = yield* bookkeeping(present, plan.change);
  return {
    ...plan,
    change: { ...plan.change, put: { ...plan.change.put, ...put } },
  };
}
