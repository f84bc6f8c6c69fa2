import type { ChartPoint } from '../../models/market';
import { toInstant } from '../calendar';
import { fromQuote, type Decimal } from '../money';

export interface Plot {
  /** Oldest first. Both are parts of the chart's size, from 0 to 1. */
  points: { height: number; gapAfter: number }[];
  low: Decimal;
  high: Decimal;
  from: string;
  to: string;
}

// More would not show on a phone, and each is a view to draw.
const ABOUT_AS_MANY_POINTS = 60;

/** Places prices by their times, whose gaps are uneven. Null when they make no line. */
export function plotByTime(prices: readonly ChartPoint[]): Plot | null {
  const timed = prices.slice().sort((a, b) => a.at - b.at);
  const first = timed[0];
  const last = timed[timed.length - 1];
  if (!first || !last || first.at === last.at) {
    return null;
  }
  const levels = timed.map(price => price.priceInr);
  const low = Math.min(...levels);
  const high = Math.max(...levels);
  const stride = Math.ceil(timed.length / ABOUT_AS_MANY_POINTS);
  const landmarks = [
    levels.indexOf(low),
    levels.indexOf(high),
    timed.length - 1,
  ];
  const drawn = timed.filter(
    (_, index) => index % stride === 0 || landmarks.includes(index),
  );
  return {
    points: drawn.map(({ at, priceInr }, index) => ({
      height: high === low ? 0.5 : (priceInr - low) / (high - low),
      gapAfter: ((drawn[index + 1]?.at ?? at) - at) / (last.at - first.at),
    })),
    low: fromQuote(low),
    high: fromQuote(high),
    from: toInstant(first.at),
    to: toInstant(last.at),
  };
}
