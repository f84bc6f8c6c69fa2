import type { Summaries, TaxYear } from '../../models/summary';
import { startOfYear } from '../calendar';
import { exchangeNames } from '../fifo';

// By exchange key. An exchange is free text, so no list can be complete.
const FOREIGN =
  /^(?:binance|bingx|bitfinex|bitget|bitmart|bitstamp|bybit|coinbase|crypto\.com|gate|gemini|htx|huobi|kraken|kucoin|mexc|okx|poloniex)/;

/** The well-known foreign exchanges that were used by the year's end. */
export function foreignExchanges(coins: Summaries, year: TaxYear): string[] {
  const end = startOfYear(year + 1);
  const wasUsed = (key: string) =>
    Array.from(coins.values()).some(
      coin => (coin.firstTrades.get(key)?.executedAt ?? end) < end,
    );
  return Array.from(exchangeNames(coins))
    .filter(([key]) => FOREIGN.test(key) && wasUsed(key))
    .map(([, name]) => name)
    .sort();
}
