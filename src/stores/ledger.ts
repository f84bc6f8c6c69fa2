import { createStore } from 'zustand/vanilla';
import { compareText } from '../core/collections';
import { NO_BOOKS, replay, revise } from '../core/fifo';
import { coinLimit, mayHitCoinLimit } from '../core/plan';
import type { Books } from '../models/book';
import type { Blocked, Done, Failed, StorageFault } from '../models/outcome';
import type { ImportBatch, LedgerChange } from '../models/trade';
import type {
  LedgerDatabase,
  StoredLedger,
} from '../services/database/ledgerDatabase';
import { faultOf } from '../services/database/sql';
import { letScreenDraw, type ActivityStore } from './activity';
import { blocked, DONE, failed } from './outcome';
import { createQueue } from './queue';

export interface LedgerState extends StoredLedger {
  /** Until it is ready the ledger looks empty, so screens show a skeleton. */
  status: 'opening' | 'ready' | 'failed';
  /** Why it did not open. */
  fault?: StorageFault;
  books: Books;
}

export interface CommitOptions {
  /** Holds the change to the free tier's limit on coins. */
  limitCoins?: boolean;
  /** Called once the trades are stored and shown, before the totals follow. */
  onStored?: () => void;
}

export type Commit = (
  change: LedgerChange,
  options?: CommitOptions,
) => Promise<Done | Blocked>;

function reviseBatches(
  batches: readonly ImportBatch[],
  { clear, putBatches }: LedgerChange,
) {
  const kept = clear ? [] : batches;
  if (!putBatches) {
    return kept;
  }
  const byId = new Map(
    [...kept, ...putBatches].map(batch => [batch.id, batch]),
  );
  return Array.from(byId.values()).sort(
    (a, b) =>
      compareText(a.importedAt, b.importedAt) || compareText(a.id, b.id),
  );
}

export function createLedgerStore(
  database: LedgerDatabase,
  { run, track }: ActivityStore,
  isPro: () => boolean,
) {
  const store = createStore<LedgerState>(() => ({
    status: 'opening',
    trades: [],
    batches: [],
    importsUsed: 0,
    books: NO_BOOKS,
  }));
  const inTurn = createQueue();

  const open = () =>
    inTurn(async () => {
      store.setState({ status: 'opening' });
      try {
        await track(async report => {
          const stored = await database.load(report);
          const books = await run(replay(stored.trades));
          store.setState({
            ...stored,
            books,
            status: 'ready',
            fault: undefined,
          });
        });
      } catch (error) {
        store.setState({ status: 'failed', fault: faultOf(error) });
      }
    });

  const commit: Commit = async (change, { limitCoins, onStored } = {}) => {
    const before = store.getState();
    const { trades, touched } = await run(revise(before.trades, change));
    const replayTouched = () => run(replay(trades, before.books, touched));

    // The replay comes first only when the plan's answer depends on it.
    const draft =
      limitCoins && mayHitCoinLimit(isPro(), before.books, touched)
        ? await replayTouched()
        : null;
    const limit = draft && coinLimit(isPro(), before.books, draft);
    if (limit) {
      return blocked(limit);
    }

    await track(report => database.commit(change, report));
    store.setState({
      trades,
      batches: reviseBatches(before.batches, change),
      importsUsed: change.importsUsed ?? before.importsUsed,
    });
    onStored?.();
    await letScreenDraw();
    store.setState({ books: draft ?? (await replayTouched()) });
    return DONE;
  };

  /**
   * Runs an action once the earlier ones have ended, on a state whose books
   * match its trades. A ledger that did not open takes no action.
   */
  const act = <Result>(
    action: (state: LedgerState, commit: Commit) => Promise<Result>,
  ): Promise<Result | Failed> =>
    inTurn<Result | Failed>(async () => {
      const state = store.getState();
      return state.status === 'ready'
        ? track(() => action(state, commit))
        : { status: 'failed', fault: state.fault ?? 'unknown' };
    }).catch(failed);

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    open,
    act,
  };
}

export type LedgerStore = ReturnType<typeof createLedgerStore>;
