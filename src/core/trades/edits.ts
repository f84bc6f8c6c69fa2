import type { Trade, TradeFields } from '../../models/trade';
import { eachOf, mapEach, type Work } from '../work';
import { editedTrade } from './create';

/** What an edit did to some trades, which is all that its undo needs. */
export interface TradeEdit {
  before: readonly Trade[];
  /** Their new versions, in the same order. Empty when they were deleted. */
  after: readonly Trade[];
}

export function* patchTrades(
  before: readonly Trade[],
  patch: Partial<TradeFields>,
  now: string,
): Work<TradeEdit> {
  const after = yield* mapEach(before, trade =>
    editedTrade(trade, { ...trade, ...patch }, now),
  );
  return { before, after };
}

/** The earlier versions to put back. A trade changed since then is left alone. */
export function* undoneTrades(
  trades: readonly Trade[],
  { before, after }: TradeEdit,
): Work<Trade[]> {
  const current = new Map<string, Trade>();
  yield* eachOf(trades, trade => current.set(trade.id, trade));
  return before.filter(
    (trade, index) => current.get(trade.id) === after[index],
  );
}

/** All of a trade but its time, to start another like it. */
export const repeatedFields = (trade: Trade): Partial<TradeFields> => ({
  type: trade.type,
  coinId: trade.coinId,
  symbol: trade.symbol,
  exchange: trade.exchange,
  quantity: trade.quantity,
  priceInr: trade.priceInr,
  feeInr: trade.feeInr,
  tdsInr: trade.tdsInr,
  note: trade.note,
});
