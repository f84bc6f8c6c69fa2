// Floats, like the prices that they come from: these figures are drawn, never taxed.
import type { Chart } from '../../models/market';
import { startOfYear, taxYearOf, toEpochMs, toInstant } from '../calendar';
import {
  indiaDay,
  pricesByDay,
  startOfIndiaDay,
  YEAR_DAYS,
} from '../market/charts';

export const RANGES = ['week', 'month', 'taxYear', 'year'] as const;
export type Range = (typeof RANGES)[number];

/** What was held of a coin from this day's end. Days count as in `indiaDay`. */
export interface DayEnd {
  day: number;
  quantity: number;
  cost: number;
}

export interface CoinPast {
  coinId: string;
  symbol: string;
  /** The days with a change, oldest first. */
  changes: readonly DayEnd[];
}

export interface PortfolioDay {
  day: number;
  value: number;
  cost: number;
  /** What prices did that day to the coins held the day before. */
  gain: number;
}

export interface History {
  /** Empty when no coin has a series. */
  days: PortfolioDay[];
  /** The tickers of the coins with no series. */
  leftOut: string[];
  /** How each coin's price counts on the last day. */
  closing: {
    coinId: string;
    price: number;
    quantity: number;
    quantityBefore: number;
  }[];
}

const DAYS_BACK = { week: 7, month: 30, year: YEAR_DAYS };

/** The day from whose end a range is measured. */
export function firstDayOf(range: Range, lastDay: number): number {
  if (range !== 'taxYear') {
    return lastDay - DAYS_BACK[range];
  }
  const year = taxYearOf(toInstant(startOfIndiaDay(lastDay)));
  return indiaDay(toEpochMs(startOfYear(year))) - 1;
}

export const heldSince = (
  coins: readonly CoinPast[],
  firstDay: number,
): CoinPast[] =>
  coins.filter(({ changes }) =>
    changes.some(
      ({ quantity }, index) =>
        quantity > 0 && (changes[index + 1]?.day ?? Infinity) > firstDay,
    ),
  );

/** Today, unless a series was fetched too long ago to reach yesterday. */
export function lastKnownDay(charts: readonly Chart[], today: number): number {
  const oldest = Math.min(
    ...charts
      .filter(chart => chart.points.length > 0)
      .map(chart => indiaDay(toEpochMs(chart.fetchedAt))),
  );
  return oldest >= today - 1 ? today : oldest;
}

/** Adds a coin to each day. A day with no price takes the one before it, or else the first. */
function addCoin(
  days: PortfolioDay[],
  { coinId, changes }: CoinPast,
  { points }: Chart,
) {
  const prices = pricesByDay(points);
  const start = startOfIndiaDay(days[0]!.day);
  const firstInRange = points.findIndex(point => point.at >= start);
  let price = points[Math.max(0, firstInRange - 1)]!.priceInr;
  let held = { quantity: 0, cost: 0 };
  let quantityBefore = 0;
  let next = 0;
  days.forEach(total => {
    const priceBefore = price;
    price = prices.get(total.day) ?? price;
    quantityBefore = held.quantity;
    while (next < changes.length && changes[next]!.day <= total.day) {
      held = changes[next++]!;
    }
    total.value += held.quantity * price;
    total.cost += held.cost;
    total.gain += quantityBefore * (price - priceBefore);
  });
  return { coinId, price, quantity: held.quantity, quantityBefore };
}

/** Value and cost at each day's end. A coin with no series in the range is left out of both. */
export function portfolioHistory(
  coins: readonly CoinPast[],
  seriesOf: (coinId: string) => Chart | undefined,
  firstDay: number,
  lastDay: number,
): History {
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => ({
    day: firstDay + index,
    value: 0,
    cost: 0,
    gain: 0,
  }));
  const leftOut: string[] = [];
  const closing: History['closing'] = [];
  heldSince(coins, firstDay).forEach(coin => {
    const series = seriesOf(coin.coinId);
    if (series?.points.some(({ at }) => indiaDay(at) >= firstDay)) {
      closing.push(addCoin(days, coin, series));
    } else {
      leftOut.push(coin.symbol);
    }
  });
  return { days: closing.length > 0 ? days : [], leftOut, closing };
}

/** The same days, with the last at these prices where they are known. */
export function atLivePrices(
  { days, closing }: History,
  priceOf: (coinId: string) => number | null | undefined,
): PortfolioDay[] {
  const last = days[days.length - 1];
  if (!last) {
    return days;
  }
  const today = { ...last };
  closing.forEach(({ coinId, price, quantity, quantityBefore }) => {
    const rise = (priceOf(coinId) ?? price) - price;
    today.value += quantity * rise;
    today.gain += quantityBefore * rise;
  });
  return [...days.slice(0, -1), today];
}

/**
 * What prices did over these days, apart from whatever came in or went out. The
 * percentage is of the most money that was in at one time.
 */
export function changeOverDays(days: readonly PortfolioDay[]) {
  let amount = 0;
  let mostIn = 0;
  days.forEach(({ value, gain }) => {
    amount += gain;
    mostIn = Math.max(mostIn, value - amount);
  });
  return { amount, percent: mostIn > 0 ? (amount / mostIn) * 100 : null };
}
