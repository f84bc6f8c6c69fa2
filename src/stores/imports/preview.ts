import {
  coinLimit,
  importLimit,
  importsUsed,
  mayPassCoinLimit,
  passesSizeLimit,
} from '../../core/entitlements';
import {
  keptChoices,
  MAX_FILE_MB,
  readChoicesOf,
  readFiles,
  retally,
  type FileProblem,
  type ImportChoices,
  type Reading,
  type SourceFile,
  type TableFile,
} from '../../core/import';
import { filesOf } from '../../core/import/records/files';
import {
  claimsOf,
  countRows,
  type RowCounts,
} from '../../core/import/records/rows';
import { joinChanges } from '../../core/schema';
import type { ImportBatch } from '../../models/imports';
import type { Blocked, Done, Failed, Outcome } from '../../models/outcome';
import type { LedgerChange } from '../../models/tables';
import { FileTooLargeError } from '../../services/files/types';
import type { StoreContext } from '../context';
import type { Turn } from '../ledger';
import { blocked, done, DONE } from '../outcome';
import { sampleRemoval } from '../sample';
import { hasAnyPrices, withDailyPrices, type FetchDaily } from './dailyPrices';
import { settle, type DailyPrices, type Settled } from './settle';

/** No file gave a row. */
export interface Refused {
  status: 'refused';
  problems: FileProblem[];
}

/** What a preview is worked out from. */
interface Basis {
  batchId: string;
  picked: readonly SourceFile[];
  choices: ImportChoices;
  reading: Reading;
  /** The choices that the reading followed. */
  readAs: string;
  daily?: DailyPrices;
}

export interface ImportPreview extends Basis, Settled {
  files: TableFile[];
  counts: RowCounts;
  /** The count of held coins that it would reach, where the free plan refuses that. */
  reaching?: number;
  passesSizeLimit: boolean;
  /** The state of the ledger that it holds for. */
  commitId: number;
  stamp: string;
}

type Picked = Done<SourceFile[]> | Refused | { status: 'cancelled' };

const refused = (problems: FileProblem[]): Refused => ({
  status: 'refused',
  problems,
});

const distinct = (names: string[]) => Array.from(new Set(names));

function batchOf(preview: ImportPreview): ImportBatch {
  const { tables } = preview.reading;
  const { new: added, ...others } = preview.counts;
  return {
    id: preview.batchId,
    exchangePreset: distinct(tables.map(({ layout }) => layout.id)).join(),
    fileName: distinct(tables.map(({ fileName }) => fileName)).join(', '),
    importedAt: preview.stamp,
    rowCount: added,
    skippedCount: others.duplicate + others.skipped + others.leftOut,
    status: 'active',
    isFree: preview.trades.length === 0 || undefined,
  };
}

export function createPreviewActions(
  { services, activity, ledger, pro }: StoreContext,
  fetchDaily: FetchDaily,
) {
  const isPro = () => pro.getState().isPro;

  async function pickFiles(): Promise<Picked> {
    try {
      const maxBytes = MAX_FILE_MB * 1024 * 1024;
      const files = await services.files.pick({ multiple: true, maxBytes });
      return files.length > 0 ? done(files) : { status: 'cancelled' };
    } catch (error) {
      return refused([
        error instanceof FileTooLargeError
          ? { fileName: error.fileName, reason: 'tooLarge' }
          : { fileName: '', reason: 'unreadable' },
      ]);
    }
  }

  async function coinsReached(turn: Turn, { trades }: Settled) {
    if (!mayPassCoinLimit(isPro(), turn.coins, trades)) {
      return undefined;
    }
    const { remove } = await sampleRemoval(turn);
    const { coins } = await turn.draft({ remove, put: { trades } });
    return coinLimit(isPro(), turn.coins, coins)?.reaching;
  }

  async function draw(turn: Turn, basis: Basis): Promise<ImportPreview> {
    const { batchId, picked, choices, reading, readAs, daily } = basis;
    const files = await activity.run(filesOf(reading.tables, batchId));
    const settled = await settle(turn, activity, files, basis);
    const isTooLarge = passesSizeLimit(turn.coins, settled.trades.length);
    return {
      ...{ batchId, picked, choices, reading, readAs, daily },
      ...settled,
      files,
      counts: await activity.run(countRows(files)),
      reaching: isTooLarge ? undefined : await coinsReached(turn, settled),
      passesSizeLimit: isTooLarge,
      commitId: turn.standing.lastCommitId,
      stamp: turn.stamp,
    };
  }

  async function changeOf(turn: Turn, preview: ImportPreview) {
    const { files, trades, charged, sourceRows, retried } = preview;
    const summaries = files.map(({ summary }) => summary);
    const used = importsUsed(turn.tables) + Number(trades.length > 0);
    const { put, remove } = joinChanges(
      await sampleRemoval(turn),
      keptChoices(preview.choices, preview.reading.tables),
    );
    return {
      remove,
      put: {
        ...put,
        trades: charged.length > 0 ? trades.concat(charged) : trades,
        sourceRows,
        claims: await activity.run(claimsOf(files)),
        importBatches: [batchOf(preview)],
        importedFiles: summaries.concat(
          retally(
            turn.tables.importedFiles.concat(summaries),
            retried,
            sourceRows,
          ),
        ),
        usage: [{ id: 'imports', used }],
      },
    } satisfies LedgerChange;
  }

  return {
    /** Asks for files, unless the free imports are used up. Changes nothing. */
    async pick(): Promise<Picked | Blocked | Failed> {
      const allowed = await ledger.act<Outcome>(async ({ tables }) => {
        const limit = importLimit(isPro(), tables);
        return limit ? blocked(limit) : DONE;
      });
      return allowed.status === 'done' ? activity.announce(pickFiles) : allowed;
    },

    /**
     * What importing the files would do. Changes nothing. An earlier preview of
     * the same files spares reading them, and fetching prices, again.
     */
    preview: (
      picked: readonly SourceFile[],
      choices: ImportChoices = {},
      earlier?: ImportPreview,
    ): Promise<Done<ImportPreview> | Refused | Failed> =>
      activity.track(async () => {
        const how = readChoicesOf(choices, ledger.getState().tables, isPro());
        const readAs = JSON.stringify(how);
        const reading =
          earlier?.readAs === readAs
            ? earlier.reading
            : await activity.run(readFiles(picked, how));
        if (reading.tables.length === 0) {
          return refused(reading.problems);
        }
        const batchId = services.clock.newId();
        const drawWith = (daily?: DailyPrices) =>
          ledger.act(async turn =>
            done(
              await draw(turn, {
                batchId,
                picked,
                choices,
                reading,
                readAs,
                daily,
              }),
            ),
          );
        const first = await drawWith(earlier?.daily);
        if (first.status !== 'done') {
          return first;
        }
        const { wanted } = first.value;
        const daily = await withDailyPrices(fetchDaily, wanted, earlier?.daily);
        return hasAnyPrices(daily, wanted)
          ? drawWith(daily)
          : done({ ...first.value, daily });
      }),

    /** Stores the import as one batch, and gives what became of its rows. */
    confirm: (shown: ImportPreview): Promise<Outcome<RowCounts>> =>
      ledger.act<Outcome<RowCounts>>(async turn => {
        if (turn.tables.importBatches.some(({ id }) => id === shown.batchId)) {
          return done(shown.counts);
        }
        const preview =
          shown.commitId === turn.standing.lastCommitId
            ? shown
            : await draw(turn, shown);
        const limit =
          preview.trades.length > 0 && importLimit(isPro(), turn.tables);
        const outcome = limit
          ? blocked(limit)
          : await turn.commit(await changeOf(turn, preview), {
              limitCoins: true,
              limitSize: true,
              undoable: 'nothing',
            });
        return outcome.status === 'done' ? done(preview.counts) : outcome;
      }),
  };
}
