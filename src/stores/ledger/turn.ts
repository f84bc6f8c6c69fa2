import type { StoreApi } from 'zustand/vanilla';
import { shiftInstant } from '../../core/calendar';
import { coinLimit, passesSizeLimit } from '../../core/entitlements';
import { reviseTables } from '../../core/schema';
import type { LedgerChange } from '../../models/tables';
import type { LedgerDatabase } from '../../services/database/ledgerDatabase';
import type { ActivityStore } from '../activity';
import { done } from '../outcome';
import { createReplays } from './replays';
import type { CommitOptions, LedgerState, Turn } from './types';

const COMMITS_THAT_CAN_BE_UNDONE = 50;

const oldestUndoable = (
  commitId: number,
  { undoable = 'thisAndEarlier' }: CommitOptions,
) =>
  ({
    thisAndEarlier: commitId - COMMITS_THAT_CAN_BE_UNDONE,
    onlyThis: commitId,
    nothing: commitId + 1,
  }[undoable]);

const latestStamp = ({ put }: LedgerChange, stamp: string) =>
  (put?.trades ?? []).reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    stamp,
  );

interface TurnParts {
  store: StoreApi<LedgerState>;
  database: LedgerDatabase;
  activity: ActivityStore;
  isPro: () => boolean;
  now: string;
}

export function startTurn({
  store,
  database,
  activity,
  isPro,
  now,
}: TurnParts): Turn {
  const replays = createReplays(database, activity);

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
    const outgoing = await replays.outgoingOf(change);
    const after = await replays.apply(change, outgoing, before, false);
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
    const outgoing = await replays.outgoingOf(change);
    const added = (change.put?.trades?.length ?? 0) - outgoing.length;
    if (options.limitSize && passesSizeLimit(before.coins, added)) {
      return { status: 'failed', fault: 'ledgerFull' };
    }
    const after = await replays.apply(change, outgoing, before, true);
    const refusal =
      options.limitCoins && coinLimit(isPro(), before.coins, after.coins);
    if (refusal) {
      return refusal;
    }
    const commitId = before.standing.lastCommitId + 1;
    const standing = {
      ...before.standing,
      lastCommitId: commitId,
      lastStamp: latestStamp(change, before.standing.lastStamp),
      changesSinceBackup: before.standing.changesSinceBackup + 1,
    };
    const undoableFrom = oldestUndoable(commitId, options);
    const { undoes, undoable } = options;
    await activity.track(report =>
      database.write(
        { change, replays: after.replays, standing, undoableFrom, undoes },
        report,
      ),
    );
    const touchesCoins = change.clear || after.touched.length > 0;
    store.setState({
      standing,
      tables: reviseTables(before.tables, change),
      ...(touchesCoins && { coins: after.coins, loadedBooks: after.books }),
    });
    return done({ commitId, dropsEarlier: undoable === 'onlyThis' });
  };

  const { status, coins, tables, standing } = store.getState();
  const { lastStamp } = standing;
  const stamp = now > lastStamp ? now : shiftInstant(lastStamp, 1);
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
