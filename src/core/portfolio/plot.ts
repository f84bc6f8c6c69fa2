import { toEpochMs } from '../calendar';
import { fromQuote, type Decimal } from '../money';

export interface Plot {
  /** Oldest first. Both are parts of the chart's size, from 0 to 1. */
  points: { height: number; gapAfter: number }[];
  low: Decimal;
  high: Decimal;
  from: string;
  to: string;
}

/** Places prices by their times, whose gaps are uneven. Null when they make no line. */
export function plotByTime(
  prices: readonly { at: string; priceInr: number }[],
): Plot | null {
  const timed = prices
    .map(price => ({ ...price, ms: toEpochMs(price.at) }))
    .sort((a, b) => a.ms - b.ms);
  const first = timed[0];
  const last = timed[timed.length - 1];
  if (!first || !last || first.ms === last.ms) {
    return null;
  }
  const levels = timed.map(price => price.priceInr);
  const low = Math.min(...levels);
  const high = Math.max(...levels);
  return {
    points: timed.map(({ ms, priceInr }, index) => ({
      height: high === low ? 0.5 : (priceInr - low) / (high - low),
      gapAfter: ((timed[index + 1]?.ms ?? ms) - ms) / (last.ms - first.ms),
    })),
    low: fromQuote(low),
    high: fromQuote(high),
    from: first.at,
    to: last.at,
  };
}
