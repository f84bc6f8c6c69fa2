import { compareText } from '../../core/collections';
import {
  dismissed,
  filesAfter,
  groupOf,
  groupsOf,
  reasonOf,
  reopened,
  repeatOf,
  retally,
  type Remedy,
  type RowReason,
} from '../../core/import';
import { typedRatesOf } from '../../core/import/choices';
import { typedRateId } from '../../core/import/pricing/sources';
import { joinChanges } from '../../core/schema';
import type { SourceRow } from '../../models/imports';
import type { Outcome } from '../../models/outcome';
import type { LedgerChange, Undo } from '../../models/tables';
import type { StoreContext } from '../context';
import type { Turn } from '../ledger';
import { done, LEDGER_FULL } from '../outcome';
import { sampleRemoval } from '../sample';
import { withDailyPrices, type FetchDaily } from './dailyPrices';
import { settle, type DailyPrices } from './settle';

export interface Finished {
  undo: Undo;
  /** Rows that are still left out, now perhaps for another reason. */
  stillOpen: number;
}

/** A correction after which its row still cannot be read. Nothing is stored. */
export interface StillWrong {
  status: 'stillWrong';
  reason: RowReason;
}

const byId = (rows: SourceRow[]) =>
  rows.sort((a, b) => compareText(a.id, b.id));

const waitingOf = async ({ database }: Turn, ids: readonly string[]) =>
  byId(await database.find('sourceRows', 'id', ids)).filter(row => row.waits);

const rewriting = (
  { tables }: Turn,
  before: readonly SourceRow[],
  sourceRows: readonly SourceRow[],
): LedgerChange => ({
  put: {
    sourceRows,
    importedFiles: retally(tables.importedFiles, before, sourceRows),
  },
});

const ratesAskedBy = (rows: readonly SourceRow[], rate?: string) =>
  Object.fromEntries(
    rows
      .map(groupOf)
      .flatMap(({ reason, month }) =>
        rate && reason.code === 'noRate'
          ? [[typedRateId(month!, reason.ticker), rate]]
          : [],
      ),
  );

// The counts of left-out rows change with each of these, so only the last can be undone.
const ONLY_THIS = { undoable: 'onlyThis' } as const;

const CAN_WAIT = ['noRate', 'possibleDuplicate', 'needsReport', 'dismissed'];

/** None of these uses a free import, or is held to the free plan's coins. */
export function createLeftOutActions(
  { activity, ledger }: StoreContext,
  fetchDaily: FetchDaily,
) {
  async function tryRows(
    turn: Turn,
    ids: readonly string[],
    remedy: Remedy,
    daily?: DailyPrices,
  ) {
    const rows = await waitingOf(turn, ids);
    const files = filesAfter(rows, remedy, turn.tables.importedFiles);
    const entries = files.flatMap(file => file.entries);
    const ownIds = entries.map(({ source }) => source.id);
    const choices = { typedRates: ratesAskedBy(rows, remedy.rate) };
    const options = { choices, daily, areLeftOut: true };
    const settled = await settle(turn, activity, files, options);

    const stored = new Map(rows.map(row => [row.id, row]));
    const unmade = entries.flatMap(({ state, source }, place) =>
      state === 'claim'
        ? repeatOf(stored.get(ownIds[place]!)!, source)
        : state === 'skipped'
        ? source
        : [],
    );
    const change = joinChanges(
      settled.trades.length > 0 ? await sampleRemoval(turn) : {},
      rewriting(
        turn,
        rows.concat(settled.retried),
        settled.sourceRows.concat(unmade),
      ),
      {
        put: {
          trades: settled.trades.concat(settled.charged),
          typedRates: typedRatesOf(choices),
        },
      },
    );
    const open = entries.filter(
      ({ state, source }) => state === 'open' && source.waits,
    );
    const { wanted, passesSizeLimit } = settled;
    return { change, open, wanted, passesSizeLimit };
  }

  const rewrite = (
    ids: readonly string[],
    change: (row: SourceRow) => SourceRow,
  ): Promise<Outcome<Undo>> =>
    ledger.act(async turn => {
      const rows = await waitingOf(turn, ids);
      return turn.commit(rewriting(turn, rows, rows.map(change)), ONLY_THIS);
    });

  return {
    /** The rows that are still open, of one import or of all, by kind. */
    async leftOut({ database, tables }: Turn, batchId?: string) {
      const kinds = ['left_out', 'possible_duplicate'];
      const files = new Set<string | undefined>(
        tables.importedFiles
          .filter(file => !batchId || file.batchId === batchId)
          .map(({ id }) => id),
      );
      const rows = await database.find('sourceRows', 'waits', kinds);
      return activity.run(
        groupsOf(byId(rows.filter(row => files.has(row.fileId)))),
      );
    },

    /** Reads left-out rows again with what the user has said, and adds those that now make trades. */
    async finish(ids: readonly string[], remedy: Remedy = {}) {
      const trial = await ledger.act(async turn =>
        done((await tryRows(turn, ids, remedy)).wanted),
      );
      if (trial.status !== 'done') {
        return trial;
      }
      const daily = await withDailyPrices(activity, fetchDaily, trial.value);
      return ledger.act<Outcome<Finished> | StillWrong>(async turn => {
        const { change, open, passesSizeLimit } = await tryRows(
          turn,
          ids,
          remedy,
          daily,
        );
        if (passesSizeLimit) {
          return LEDGER_FULL;
        }
        const reason = open[0] && reasonOf(open[0]);
        if (remedy.cells && reason && !CAN_WAIT.includes(reason.code)) {
          return { status: 'stillWrong', reason };
        }
        const outcome = await turn.commit(change, ONLY_THIS);
        return outcome.status === 'done'
          ? done({ undo: outcome.value, stillOpen: open.length })
          : outcome;
      });
    },

    /** They stay out of the tax, and out of the things to check, even if imported again. */
    dismiss: (ids: readonly string[]) => rewrite(ids, dismissed),

    reopen: (ids: readonly string[]) => rewrite(ids, reopened),
  };
}
