import type { Trade } from '../../models/trade';
import { entryOf } from '../collections';
import { merge, placeIn } from '../sort';
import { compareTrades, sortTrades } from '../trades';
import { eachOf, stage, type Work } from '../work';
import { replayCoin, type ReplayedBook } from './replay';

/** All that is needed of a stored trade that goes. */
export type Outgoing = Pick<Trade, 'id' | 'coinId' | 'executedAt'>;

/** What a change does to one coin. An edited trade is in both lists. */
export interface CoinEdit {
  outgoing: Outgoing[];
  incoming: Trade[];
}

export function* editsByCoin(
  outgoing: readonly Outgoing[],
  incoming: readonly Trade[],
): Work<Map<string, CoinEdit>> {
  const edits = new Map<string, CoinEdit>();
  const nothing = (): CoinEdit => ({ outgoing: [], incoming: [] });
  const editOf = ({ coinId }: Outgoing) => entryOf(edits, coinId, nothing);
  const split = outgoing.length / (outgoing.length + incoming.length);
  yield* stage(
    eachOf(outgoing, trade => editOf(trade).outgoing.push(trade)),
    0,
    split,
  );
  yield* stage(
    eachOf(incoming, trade => editOf(trade).incoming.push(trade)),
    split,
    1,
  );
  return edits;
}

/** A coin's trades after an edit, in FIFO order, and the time of the first that changed. */
export function* reviseTrades(
  trades: readonly Trade[],
  { outgoing, incoming }: CoinEdit,
): Work<{ trades: Trade[]; changedAt: string }> {
  const leaving = new Set<string>();
  const added = yield* sortTrades(incoming);
  let changedAt = (added[0] ?? outgoing[0]!).executedAt;
  yield* eachOf(outgoing, ({ id, executedAt }) => {
    leaving.add(id);
    changedAt = executedAt < changedAt ? executedAt : changedAt;
  });
  const untouched = placeIn(trades, ({ executedAt }) => executedAt < changedAt);
  const rest = trades.slice(untouched).filter(({ id }) => !leaving.has(id));
  return {
    trades: trades
      .slice(0, untouched)
      .concat(merge(rest, added, compareTrades)),
    changedAt,
  };
}

/** The books of trades in FIFO order. */
export function* replay(
  trades: readonly Trade[],
): Work<Map<string, ReplayedBook>> {
  const books = new Map<string, ReplayedBook>();
  let done = 0;
  for (const [coinId, edit] of yield* stage(editsByCoin([], trades), 0, 0)) {
    const from = done / trades.length;
    done += edit.incoming.length;
    books.set(
      coinId,
      yield* stage(replayCoin(edit.incoming), from, done / trades.length),
    );
  }
  return books;
}
