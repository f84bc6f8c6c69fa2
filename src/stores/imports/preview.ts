import {
  coinLimit,
  importLimit,
  mayPassCoinLimit,
} from '../../core/entitlements';
import {
  MAX_FILE_MB,
  readChoicesOf,
  readFiles,
  type FileProblem,
  type ImportChoices,
  type ReadChoices,
  type Reading,
  type SourceFile,
  type TableFile,
} from '../../core/import';
import { filesOf } from '../../core/import/records/files';
import { countRows, type RowCounts } from '../../core/import/records/rows';
import type { Blocked, Done, Failed, Outcome } from '../../models/outcome';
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
  /** Emptied by `confirm`, like `files` and `sourceRows`, since saving needs their memory. */
  reading: Reading;
  /** The choices that the reading followed. */
  readAs: ReadChoices;
  daily?: DailyPrices;
}

export interface ImportPreview extends Basis, Settled {
  files: TableFile[];
  counts: RowCounts;
  /** The count of held coins that it would reach, where the free plan refuses that. */
  reaching?: number;
  /** The state of the ledger that it holds for. */
  commitId: number;
  drawnAt: string;
}

type Picked = Done<SourceFile[]> | Refused | { status: 'cancelled' };

const refused = (problems: FileProblem[]): Refused => ({
  status: 'refused',
  problems,
});

const emptied = new WeakSet<Reading>();

export const hasItsRows = ({ reading }: Basis): boolean =>
  !emptied.has(reading);

export function letRowsGo({ reading, files, sourceRows }: ImportPreview): void {
  emptied.add(reading);
  // In place, since a closure on Hermes keeps every list that its scope saw.
  reading.tables.forEach(({ rows }) => rows.splice(0));
  files.forEach(({ entries }) => entries.splice(0));
  sourceRows.splice(0);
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

  const read = async (
    picked: readonly SourceFile[],
    as: ReadChoices,
    earlier?: Basis,
  ) =>
    earlier &&
    hasItsRows(earlier) &&
    JSON.stringify(earlier.readAs) === JSON.stringify(as)
      ? earlier.reading
      : activity.run(readFiles(picked, as));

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
    return {
      ...{ batchId, picked, choices, reading, readAs, daily },
      ...settled,
      files,
      counts: await activity.run(countRows(files)),
      reaching: await coinsReached(turn, settled),
      commitId: turn.standing.lastCommitId,
      drawnAt: turn.now,
    };
  }

  return {
    /** The preview itself, or the same worked out again if it no longer holds. */
    async current(turn: Turn, shown: ImportPreview): Promise<ImportPreview> {
      const reading = await read(shown.picked, shown.readAs, shown);
      return reading === shown.reading &&
        shown.commitId === turn.standing.lastCommitId
        ? shown
        : draw(turn, { ...shown, reading });
    },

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
        const readAs = readChoicesOf(
          choices,
          ledger.getState().tables,
          isPro(),
        );
        const reading = await read(picked, readAs, earlier);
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
        const daily = await withDailyPrices(
          activity,
          fetchDaily,
          wanted,
          earlier?.daily,
        );
        return hasAnyPrices(daily, wanted)
          ? drawWith(daily)
          : done({ ...first.value, daily });
      }),
  };
}
