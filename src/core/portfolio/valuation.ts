import type { Summaries, CoinSummary } from '../../models/summary';
import { compareText } from '../collections';
import { openBooks, unitCost } from '../fifo';
import {
  percentOf,
  roundToPaise,
  subtract,
  sumOf,
  ZERO,
  type Decimal,
} from '../money';

export type PriceOf = (coinId: string) => Decimal | null;

/** What is left of one coin. With no price, its worth is unknown, not zero. */
export interface Holding {
  book: CoinSummary;
  value: Decimal | null;
  unrealized: Decimal | null;
  /** Also null when the coins cost nothing. */
  unrealizedPercent: number | null;
}

export interface Portfolio {
  /** The most valuable first, then the unpriced by cost. */
  holdings: Holding[];
  /** Listed apart, but counted in every total. */
  dust: Holding[];
  dustValue: Decimal | null;
  unpriced: Holding[];
  /** Of the priced coins alone; null when coins are held and none has a price. */
  value: Decimal | null;
  unrealized: Decimal | null;
}

/** The cost of one coin over the open lots, fees included. */
export const averageCost = (book: CoinSummary): Decimal | null =>
  book.quantity.isZero() ? null : unitCost(book.cost, book.quantity);

export function valueHolding(
  book: CoinSummary,
  price: Decimal | null,
): Holding {
  const value = price && roundToPaise(book.quantity.times(price));
  const unrealized = value && subtract(value, book.cost);
  return {
    book,
    value,
    unrealized,
    unrealizedPercent: unrealized && percentOf(unrealized, book.cost),
  };
}

const byWorth = (a: Holding, b: Holding): number =>
  Number(!a.value) - Number(!b.value) ||
  (b.value ?? b.book.cost).comparedTo(a.value ?? a.book.cost) ||
  compareText(a.book.coinId, b.book.coinId);

const pricedSum = (
  holdings: readonly Holding[],
  figure: 'value' | 'unrealized',
): Decimal | null =>
  holdings.length > 0 && holdings.every(holding => !holding.value)
    ? null
    : sumOf(holdings, holding => holding[figure] ?? ZERO);

/** The cost of every open lot, priced or not. */
export const investedIn = (books: Summaries): Decimal =>
  sumOf(openBooks(books), book => book.cost);

/** Reads only each book's totals, so a price tick replays nothing. */
export function valuePortfolio(books: Summaries, priceOf: PriceOf): Portfolio {
  const all = openBooks(books)
    .map(book => valueHolding(book, priceOf(book.coinId)))
    .sort(byWorth);
  const dust = all.filter(holding => holding.book.isDust);
  const unpriced = all.filter(holding => !holding.value);
  return {
    holdings: all.filter(holding => !holding.book.isDust),
    dust,
    dustValue: pricedSum(dust, 'value'),
    unpriced,
    value: pricedSum(all, 'value'),
    unrealized: pricedSum(all, 'unrealized'),
  };
}
