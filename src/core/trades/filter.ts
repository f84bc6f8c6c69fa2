import type { TaxYear } from '../../models/book';
import type { Trade } from '../../models/trade';
import { startOfYear, taxYearOf } from '../calendar';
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

/** The years that have a trade, latest first, of trades in FIFO order. */
export function tradedYears(trades: readonly Trade[]): TaxYear[] {
  const years: TaxYear[] = [];
  let nextYear = '';
  trades.forEach(({ executedAt }) => {
    if (executedAt >= nextYear) {
      const year = taxYearOf(executedAt);
      years.unshift(year);
      nextYear = startOfYear(year + 1);
    }
  });
  return years;
}
