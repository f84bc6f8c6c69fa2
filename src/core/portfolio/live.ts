import type { Summaries } from '../../models/summary';
import type { Quote } from '../../models/market';
import { openBooks } from '../fifo';
import { priceIn } from '../market/quotes';
import { allocate } from './allocation';
import { dayMove } from './dayMove';
import { valuePortfolio } from './valuation';

/** Every figure of the portfolio that moves with prices. */
export function livePortfolio(
  books: Summaries,
  quoteOf: (coinId: string) => Quote | undefined,
) {
  const priceOf = (coinId: string) => priceIn(quoteOf(coinId));
  return {
    ...valuePortfolio(books, priceOf),
    allocation: allocate(books, priceOf),
    move: dayMove(openBooks(books), quoteOf),
  };
}
