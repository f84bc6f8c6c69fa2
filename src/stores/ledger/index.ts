import { createStore } from 'zustand/vanilla';
import { shiftInstant } from '../../core/calendar';
import { coinLimit } from '../../core/entitlements';
import { ENGINE_VERSION } from '../../core/fifo';
import { EMPTY_TABLES, reviseTables } from '../../core/schema';
import type { Failed, Outcome } from '../../models/outcome';
import type { LedgerChange, Undo } from '../../models/tables';
import { readInverse } from '../../services/database/inverses';
import {
  openLedgerDatabase,
  type LedgerDatabase,
} from '../../services/database/ledgerDatabase';
import { StorageError } from '../../services/database/sql';
import { FIRST_STANDING, readStanding } from '../../services/database/standing';
import { readSummaries } from '../../services/database/summaries';
import type { Services } from '../../services/types';
import type { ActivityStore } from '../activity';
import { done, failed } from '../outcome';
import { createQueue } from '../queue';
import { createReplays } from './replays';
import type { LedgerState, Turn } from './types';

export type { CommitOptions, Draft, LedgerState, Turn } from './types';

const COMMITS_THAT_CAN_BE_UNDONE = 50;

const UNOPENED: LedgerState = {
  status: 'opening',
  coins: new Map(),
  tables: EMPTY_TABLES,
  standing: FIRST_STANDING,
  loadedBooks: new Map(),
};

const latestStamp = ({ put }: LedgerChange, stamp: string) =>
  (put?.trades ?? []).reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    stamp,
  );

export function createLedgerStore(
  { openSql, clock }: Services,
  activity: ActivityStore,
  isPro: () => boolean,
) {
  const store = createStore<LedgerState>(() => UNOPENED);
  const inTurn = createQueue();
  let connection: LedgerDatabase | undefined;
  // Inverses that an earlier launch left go with the first commit.
  let undoableFrom = 0;

  async function load() {
    const database = (connection ??= await openLedgerDatabase(openSql));
    const standing = await readStanding(database.sql);
    if (standing.engineVersion !== ENGINE_VERSION) {
      await createReplays(database, activity).rebuild();
    }
    undoableFrom = standing.lastCommitId + 1;
    return {
      standing: { ...standing, engineVersion: ENGINE_VERSION },
      coins: await readSummaries(database.sql),
      tables: await database.smallTables(),
    };
  }

  /** Bugs are thrown on, to the error boundary. */
  function storageFailure(error: unknown): Failed {
    if (!(error instanceof StorageError)) {
      throw error;
    }
    return failed(error);
  }

  const open = () =>
    inTurn(async () => {
      store.setState(UNOPENED, true);
      try {
        store.setState({ ...(await activity.track(load)), status: 'ready' });
      } catch (error) {
        store.setState(storageFailure(error));
      }
    });

  function turnAt(database: LedgerDatabase): Turn {
    const replays = createReplays(database, activity);
    const { status, coins, tables, standing } = store.getState();
    const now = clock.now();

    const books: Turn['books'] = async coinIds => {
      const state = store.getState();
      const wanted = Array.from(new Set(coinIds ?? state.coins.keys())).flatMap(
        coinId => state.coins.get(coinId) ?? [],
      );
      const added = await replays.load(
        wanted.filter(({ coinId }) => !state.loadedBooks.has(coinId)),
      );
      const loadedBooks = new Map(state.loadedBooks);
      added.forEach(book => loadedBooks.set(book.coinId, book));
      if (added.length > 0) {
        store.setState({ loadedBooks });
      }
      return new Map(
        wanted.map(({ coinId }) => [coinId, loadedBooks.get(coinId)!]),
      );
    };

    const draft: Turn['draft'] = async change => {
      const before = store.getState();
      const after = await replays.apply(change, before, false);
      return {
        coins: after.coins,
        tables: reviseTables(before.tables, change),
        books: new Map(
          Array.from(after.books).filter(([id]) => after.touched.includes(id)),
        ),
      };
    };

    const commit: Turn['commit'] = async (change, options = {}) => {
      const before = store.getState();
      const after = await replays.apply(change, before, true);
      const refusal =
        options.limitCoins && coinLimit(isPro(), before.coins, after.coins);
      if (refusal) {
        return refusal;
      }
      const commitId = before.standing.lastCommitId + 1;
      const oldest = {
        thisAndEarlier: Math.max(
          undoableFrom,
          commitId - COMMITS_THAT_CAN_BE_UNDONE,
        ),
        onlyThis: commitId,
        nothing: commitId + 1,
      }[options.undoable ?? 'thisAndEarlier'];
      const next = {
        ...before.standing,
        lastCommitId: commitId,
        lastStamp: latestStamp(change, before.standing.lastStamp),
        changesSinceBackup: before.standing.changesSinceBackup + 1,
      };
      await activity.track(report =>
        database.write(
          {
            change,
            replays: after.replays,
            standing: next,
            undoableFrom: oldest,
          },
          report,
        ),
      );
      undoableFrom = oldest;
      const touchesCoins = change.clear || after.touched.length > 0;
      store.setState({
        standing: next,
        tables: reviseTables(before.tables, change),
        ...(touchesCoins && { coins: after.coins, loadedBooks: after.books }),
      });
      return done({ commitId });
    };

    const stamp =
      now > standing.lastStamp ? now : shiftInstant(standing.lastStamp, 1);
    return {
      status,
      coins,
      tables,
      standing,
      database,
      now,
      stamp,
      books,
      draft,
      commit,
    };
  }

  /** Runs an action once the earlier ones have ended. A ledger that did not open takes none. */
  const act = <Result>(
    action: (turn: Turn) => Promise<Result>,
  ): Promise<Result | Failed> =>
    inTurn<Result | Failed>(async () => {
      const { status, fault = 'unknown' } = store.getState();
      if (status !== 'ready') {
        return { status: 'failed', fault };
      }
      try {
        return await activity.track(() => action(turnAt(connection!)));
      } catch (error) {
        const failure = storageFailure(error);
        if (failure.fault === 'damaged') {
          store.setState(failure);
        }
        return failure;
      }
    });

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    open,
    act,

    /** Commits a change that depends on nothing stored. */
    change: (change: LedgerChange): Promise<Outcome<Undo>> =>
      act(({ commit }) => commit(change)),

    /** Never held to the free limits. */
    undo: ({ commitId }: Undo): Promise<Outcome<Undo>> =>
      act(async ({ database, commit }) =>
        commit(await readInverse(database.sql, commitId)),
      ),
  };
}

export type LedgerStore = ReturnType<typeof createLedgerStore>;
