import { createStore } from 'zustand/vanilla';
import { ENGINE_VERSION } from '../../core/fifo';
import { EMPTY_TABLES } from '../../core/schema';
import type { Failed, Outcome } from '../../models/outcome';
import type { LedgerChange, Undo } from '../../models/tables';
import {
  dropInversesBefore,
  readInverse,
} from '../../services/database/inverses';
import {
  LEDGER_FILE,
  openLedgerDatabase,
  type LedgerDatabase,
} from '../../services/database/ledgerDatabase';
import { StorageError } from '../../services/database/sql';
import {
  FIRST_STANDING,
  readStanding,
  writeStanding,
  type Standing,
} from '../../services/database/standing';
import { readSummaries } from '../../services/database/summaries';
import type { Services } from '../../services/types';
import type { ActivityStore } from '../activity';
import { DONE, failed } from '../outcome';
import { createQueue } from '../queue';
import { createReplays } from './replays';
import { startTurn } from './turn';
import type { LedgerState, Turn } from './types';

export type { CommitOptions, Draft, LedgerState, Turn } from './types';

const UNOPENED: LedgerState = {
  status: 'opening',
  coins: new Map(),
  tables: EMPTY_TABLES,
  standing: FIRST_STANDING,
  loadedBooks: new Map(),
};

export function createLedgerStore(
  { openSql, clock, files }: Services,
  activity: ActivityStore,
  isPro: () => boolean,
) {
  const store = createStore<LedgerState>(() => UNOPENED);
  const inTurn = createQueue();
  let connection: LedgerDatabase | undefined;

  async function summariesIn(
    database: LedgerDatabase,
    { engineVersion }: Standing,
  ) {
    // They are only a cache, so one that cannot be read is made again.
    const stored =
      engineVersion === ENGINE_VERSION &&
      (await readSummaries(database.sql).catch(() => null));
    if (stored) {
      return stored;
    }
    await createReplays(database, activity).rebuild();
    return readSummaries(database.sql);
  }

  async function load() {
    store.setState(UNOPENED, true);
    try {
      const database = (connection ??= await openLedgerDatabase(openSql));
      const standing = await readStanding(database.sql);
      store.setState({
        coins: await summariesIn(database, standing),
        tables: await database.smallTables(),
        standing: { ...standing, engineVersion: ENGINE_VERSION },
        status: 'ready',
      });
      // What an earlier launch deleted leaves the file. A full disk may put that off.
      await dropInversesBefore(database.sql, standing.lastCommitId + 1).catch(
        () => {},
      );
    } catch (error) {
      store.setState(
        error instanceof StorageError
          ? { status: 'failed', fault: error.fault }
          : { status: 'failed', bug: error },
      );
    }
  }

  /** Gives a failure of storage as an outcome. A bug is thrown on, to the error boundary. */
  const withDatabase = <Result>(
    job: (turn: Turn, database: LedgerDatabase) => Promise<Result>,
    isAllowed: (state: LedgerState) => boolean,
  ) =>
    inTurn<Result | Failed>(async () => {
      const state = store.getState();
      const database = connection;
      if (!database || !isAllowed(state)) {
        return { status: 'failed', fault: state.fault ?? 'unknown' };
      }
      try {
        const turn = startTurn({
          store,
          database,
          activity,
          isPro,
          now: clock.now(),
        });
        return await activity.track(() => job(turn, database));
      } catch (error) {
        if (!(error instanceof StorageError)) {
          throw error;
        }
        if (error.fault === 'damaged') {
          store.setState({ status: 'failed', fault: error.fault });
        }
        return failed(error);
      }
    });

  const isReady = ({ status }: LedgerState) => status === 'ready';

  /** Runs an action once the earlier ones have ended. A ledger that did not open takes none. */
  const act = <Result>(action: (turn: Turn) => Promise<Result>) =>
    withDatabase(action, isReady);

  async function note({ sql }: LedgerDatabase, news: Partial<Standing>) {
    await writeStanding(sql, news);
    store.setState(({ standing }) => ({ standing: { ...standing, ...news } }));
    return DONE;
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    open: () => inTurn(() => activity.track(load)),
    act,

    /** For reading the tables alone, which a backup can do even when the engine has failed. */
    salvage: <Result>(read: (turn: Turn) => Promise<Result>) =>
      withDatabase(read, () => true),

    /** Commits a change that depends on nothing stored. */
    change: (change: LedgerChange): Promise<Outcome<Undo>> =>
      act(({ commit }) => commit(change)),

    /** Never held to the free limits. */
    undo: ({ commitId }: Undo): Promise<Outcome<unknown>> =>
      act(async ({ database, commit }) =>
        commit(await readInverse(database.sql, commitId), { undoes: commitId }),
      ),

    /** Notes that a backup was made of the ledger as it stood then. */
    noteBackup: (lastBackupAt: string, { lastCommitId }: Standing) =>
      withDatabase(
        ({ standing }, database) =>
          note(database, {
            lastBackupAt,
            changesSinceBackup: standing.lastCommitId - lastCommitId,
          }),
        isReady,
      ),

    /** Frees the memory of the loaded coins, ahead of work that needs it. */
    unloadBooks: () =>
      inTurn(async () => store.setState({ loadedBooks: new Map() })),

    erase: () =>
      withDatabase<Outcome>(async ({ commit }, database) => {
        await commit({ clear: true }, { undoable: 'nothing' });
        await note(database, { lastBackupAt: '', changesSinceBackup: 0 });
        await database.compact();
        return DONE;
      }, isReady),

    /** Keeps a damaged file aside, and opens an empty ledger in its place. */
    startAfresh: (): Promise<Outcome> =>
      inTurn(async () => {
        await connection?.sql.closeAsync?.();
        connection = undefined;
        await files.setAside(LEDGER_FILE);
        await load();
        return DONE;
      }).catch(failed),
  };
}

export type LedgerStore = ReturnType<typeof createLedgerStore>;
