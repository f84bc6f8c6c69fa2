import type { Books } from '../../models/book';
import type { LedgerChange, Trade } from '../../models/trade';
import { entryOf } from '../collections';
import { merge } from '../sort';
import { compareTrades, sortTrades } from '../trades';
import { eachOf, keepEach, stage, type Work } from '../work';
import { replayCoin } from './replay';

export const NO_BOOKS: Books = new Map();

export interface Revision {
  /** Every trade after the change, in FIFO order. */
  trades: readonly Trade[];
  /** The coins whose books the change outdates. */
  touched: ReadonlySet<string>;
}

/** Applies a change to a list of trades in FIFO order. */
export function* revise(
  trades: readonly Trade[],
  { clear, put = [], remove = [] }: LedgerChange,
): Work<Revision> {
  const touched = new Set<string>();
  const outgoing = new Set<string>();
  yield* stage(
    eachOf(put.concat(remove), trade => {
      touched.add(trade.coinId);
      outgoing.add(trade.id);
    }),
    0,
    0.2,
  );
  const stays = (trade: Trade) => {
    const leaves = clear || outgoing.has(trade.id);
    if (leaves) {
      touched.add(trade.coinId);
    }
    return !leaves;
  };
  const kept = yield* stage(keepEach(trades, stays), 0.2, 0.5);
  const added = yield* stage(sortTrades(put), 0.5, 1);
  return { trades: merge(kept, added, compareTrades), touched };
}

/**
 * The books of trades in FIFO order. Given earlier books, it replays only the
 * touched coins.
 */
export function* replay(
  trades: readonly Trade[],
  earlier: Books = NO_BOOKS,
  touched?: ReadonlySet<string>,
): Work<Books> {
  const due = touched
    ? yield* stage(
        keepEach(trades, trade => touched.has(trade.coinId)),
        0,
        0,
      )
    : trades;
  const byCoin = new Map<string, Trade[]>();
  const noTrades = (): Trade[] => [];
  yield* stage(
    eachOf(due, trade => entryOf(byCoin, trade.coinId, noTrades).push(trade)),
    0,
    0,
  );

  const books = new Map(earlier);
  touched?.forEach(coinId => books.delete(coinId));
  let done = 0;
  for (const [coinId, ofCoin] of byCoin) {
    const from = done / due.length;
    done += ofCoin.length;
    books.set(
      coinId,
      yield* stage(replayCoin(ofCoin), from, done / due.length),
    );
  }
  return books;
}
