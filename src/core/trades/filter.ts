import type { Summaries, TaxYear } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { startOfYear } from '../calendar';
import { entryOf } from '../collections';
import { exchangeKey } from './exchange';

export interface TradeFilter {
  coinId?: string;
  exchangeKey?: string;
  year?: TaxYear;
}

/** The trades that match, in the order given. */
export function filterTrades(
  trades: readonly Trade[],
  { coinId, exchangeKey: key, year }: TradeFilter,
): Trade[] {
  const keys = new Map<string, string>();
  const span = year && { from: startOfYear(year), to: startOfYear(year + 1) };
  return trades.filter(
    trade =>
      (!coinId || trade.coinId === coinId) &&
      (!span ||
        (trade.executedAt >= span.from && trade.executedAt < span.to)) &&
      (!key || entryOf(keys, trade.exchange, exchangeKey) === key),
  );
}

/** The years that have a trade, latest first. */
export const tradedYears = (coins: Summaries): TaxYear[] =>
  Array.from(
    new Set(Array.from(coins.values()).flatMap(coin => coin.tradedYears)),
  ).sort((a, b) => b - a);
