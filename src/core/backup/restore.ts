import type { ImportBatch, SourceRow } from '../../models/imports';
import type {
  LedgerChange,
  RowsToPut,
  SmallRows,
  SmallTables,
} from '../../models/tables';
import { compareText } from '../collections';
import { importsUsed } from '../entitlements';
import { OldImports } from '../import/records/oldImports';
import { retally } from '../import/records/tallies';
import { hasSample, SAMPLE_BATCH_ID } from '../import/sample';
import { eachRow, paged } from '../pages';
import { reviseTables, SMALL_TABLE_NAMES } from '../schema';
import { sortInSteps } from '../sort';
import { eachOf, stage, type Work } from '../work';
import type { Backup, BackupRows } from './format';
import { linkedCoins, TickerUses } from './links';
import { mergeEvents } from './mergeEvents';
import { mergeRows } from './mergeRows';
import { eventsOf, pairUp } from './pairs';
import type { Present } from './present';
import { withoutShared } from './shared';
import { siftStrangers } from './strangers';

export type RestoreMode = 'merge' | 'replace';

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

function smallRowsToMerge(tables: SmallTables, rows: RowsToPut): RowsToPut {
  function toMerge<Name extends keyof SmallRows>(name: Name) {
    const listed = (lists: RowsToPut) =>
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
function withoutSample(present: Present, rows: BackupRows) {
  const isReal = (batch: ImportBatch) => batch.id !== SAMPLE_BATCH_ID;
  if (hasSample(rows) && present.compared.trades.own.length > 0) {
    const importBatches = rows.importBatches?.filter(isReal);
    return { rows: { ...rows, trades: [], importBatches } };
  }
  return {
    rows,
    dropsMine: hasSample(present.tables) && !!rows.trades?.length,
  };
}

const byId = (a: { id: string }, b: { id: string }) => compareText(a.id, b.id);

/** Each side, with only the events that must be compared unpacked. */
function* sidesOf(present: Present, backup: BackupRows) {
  const { tables, compared } = present;
  const { rows, dropsMine } = withoutSample(present, backup);
  const { trades = [], sourceRows, claims, importBatches = [] } = rows;
  const [here, there] = yield* withoutShared(compared, {
    trades: paged(trades),
    sourceRows,
  });
  const dropped: string[] = [];
  if (dropsMine) {
    yield* eachRow(here.trades, ({ id }) => dropped.push(id));
    here.trades = paged([]);
  }
  const [mine, theirs] = yield* siftStrangers(
    { ...here, batches: tables.importBatches },
    { ...there, batches: importBatches },
  );
  const uses = new TickerUses();
  yield* eachOf(trades, uses.see);
  return {
    rows,
    remove: dropsMine
      ? { trades: dropped, importBatches: [SAMPLE_BATCH_ID] }
      : {},
    mine: {
      trades: yield* sortInSteps(mine.trades, byId),
      sourceRows: yield* sortInSteps(mine.sourceRows, byId),
      batches: tables.importBatches,
      links: tables.tickerLinks,
      uses: dropsMine ? new TickerUses() : present.uses,
    },
    theirs: {
      ...theirs,
      claims,
      batches: importBatches,
      links: rows.tickerLinks ?? [],
      uses,
    },
  };
}

/** With this phone's source rows that it may change, which include every left-out one. */
type Planned = RestorePlan & { myRows: readonly SourceRow[] };

function* planMerge(present: Present, backup: BackupRows): Work<Planned> {
  const STEPS = 6;
  const step = <Result>(place: number, work: Work<Result>) =>
    stage(work, place / STEPS, place / STEPS);

  const { rows, remove, mine, theirs } = yield* step(
    0,
    sidesOf(present, backup),
  );
  const myEvents = yield* step(1, eventsOf(mine.trades));
  const theirEvents = yield* step(1, eventsOf(theirs.trades));
  const pairs = yield* step(2, pairUp(mine, myEvents, theirs, theirEvents));
  const linked = yield* step(
    3,
    linkedCoins([mine, theirs], [myEvents, theirEvents], pairs),
  );
  const events = yield* step(
    4,
    mergeEvents(myEvents, theirEvents, pairs, linked),
  );
  const { trades: strangers } = theirs.strangers;
  yield* step(
    5,
    eachRow(strangers, trade => events.put.push(trade)),
  );
  const records = yield* step(5, mergeRows(mine, theirs, pairs, events.won));
  return {
    added: events.added + strangers.length,
    updated: events.updated,
    myRows: mine.sourceRows,
    change: {
      remove: { ...remove, trades: events.remove.concat(remove.trades ?? []) },
      put: {
        ...smallRowsToMerge(present.tables, rows),
        ...records,
        trades: events.put,
      },
    },
  };
}

/** What follows from the restored rows: the files' counts, and the imports used. */
function* bookkeeping(
  present: Present,
  { change, myRows }: Planned,
): Work<LedgerChange> {
  const { put = {} } = change;
  const tables = reviseTables(present.tables, change);
  const old = new OldImports(tables);
  yield* stage(eachOf(old.areAny ? put.trades ?? [] : [], old.see), 1, 1);

  const waiting = new Map<string, SourceRow>();
  const note = (row: SourceRow) =>
    row.waits ? waiting.set(row.id, row) : waiting.delete(row.id);
  myRows.forEach(note);
  yield* stage(eachRow(paged(put.sourceRows ?? []), note), 1, 1);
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
  const plan: Planned =
    mode === 'merge'
      ? yield* planMerge(present, rows)
      : {
          change: { clear: true, put: rows },
          added: rows.trades?.length ?? 0,
          updated: 0,
          myRows: [],
        };
  const { put } = yield* bookkeeping(present, plan);
  const { added, updated, change } = plan;
  return {
    added,
    updated,
    change: { ...change, put: { ...change.put, ...put } },
  };
}
