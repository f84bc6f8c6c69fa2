import type { Trade, TradeFields } from '../../models/trade';
import { mapEach, type Work } from '../work';
import { editedTrade } from './create';

export const patchTrades = (
  trades: readonly Trade[],
  patch: Partial<TradeFields>,
  now: string,
): Work<Trade[]> =>
  mapEach(trades, trade => editedTrade(trade, { ...trade, ...patch }, now));

/** All of a trade but its time, to start another like it. */
export const repeatedFields = (trade: Trade): Partial<TradeFields> => ({
  type: trade.type,
  label: trade.label,
  coinId: trade.coinId,
  symbol: trade.symbol,
  exchange: trade.exchange,
  quantity: trade.quantity,
  priceInr: trade.priceInr,
  feeInr: trade.feeInr,
  tdsInr: trade.tdsInr,
  note: trade.note,
});
