import type { Chart, ChartDays, ChartPoint } from '../../models/market';
import {
  DAY_MS,
  INDIA_OFFSET_MINUTES,
  MINUTE_MS,
  toEpochMs,
} from '../calendar';
import type { Window } from './movers';

export const YEAR_DAYS = 365;
export const CHART_DAYS: readonly ChartDays[] = [1, 7, 30, YEAR_DAYS];
/** How long a sparkline, or a chart of less than a year, is used again. */
export const CHART_KEEP_MS = 10 * MINUTE_MS;

const INDIA_OFFSET_MS = INDIA_OFFSET_MINUTES * MINUTE_MS;

/** As `dayNumber` counts, from epoch milliseconds. */
export const indiaDay = (epochMs: number): number =>
  Math.floor((epochMs + INDIA_OFFSET_MS) / DAY_MS);

export const startOfIndiaDay = (day: number): number =>
  day * DAY_MS - INDIA_OFFSET_MS;

/** The daily series lasts until midnight in India. */
export function isCurrent(
  chart: Chart | undefined,
  days: ChartDays,
  now: string,
): boolean {
  if (!chart) {
    return false;
  }
  const [then, nowMs] = [toEpochMs(chart.fetchedAt), toEpochMs(now)];
  return days === YEAR_DAYS
    ? indiaDay(then) === indiaDay(nowMs)
    : Math.abs(nowMs - then) < CHART_KEEP_MS;
}

/** A day's price is the last one dated that day in India. */
export function pricesByDay(
  points: readonly ChartPoint[],
): Map<number, number> {
  const prices = new Map<number, number>();
  points.forEach(({ at, priceInr }) => prices.set(indiaDay(at), priceInr));
  return prices;
}

/** Carries a stored chart on to a price that came later, unless that would hide a long gap. */
export function withLatestPrice(
  points: readonly ChartPoint[],
  latest: ChartPoint | undefined,
): readonly ChartPoint[] {
  const [first, last] = [points[0], points[points.length - 1]];
  if (!latest || !first || !last) {
    return points;
  }
  const gap = latest.at - last.at;
  return gap > 0 && gap < (last.at - first.at) / 20
    ? [...points, latest]
    : points;
}

/** Of a chart that has points. The change is in percent, from its first to its last. */
export function chartFigures(points: readonly ChartPoint[]) {
  const prices = points.map(point => point.priceInr);
  return {
    low: Math.min(...prices),
    high: Math.max(...prices),
    change: (prices[prices.length - 1]! / prices[0]! - 1) * 100,
  };
}

const DAY_OF_HOURS = 25;
const WEEK_STRIDE = 4;

/** The last day for the short windows, else the week; from 0 at its low to 1 at its high. */
export function sparklineShape(
  week: readonly number[],
  window: Window,
): number[] {
  const levels =
    window === '1h' || window === '24h'
      ? week.slice(-DAY_OF_HOURS)
      : week.filter((_, hour) => (week.length - 1 - hour) % WEEK_STRIDE === 0);
  const low = Math.min(...levels);
  const span = Math.max(...levels) - low;
  return levels.map(level => (span > 0 ? (level - low) / span : 0.5));
}
