import type { Books } from '../../models/book';
import type { Quote } from '../../models/market';
import { openBooks } from '../fifo';
import { priceIn } from '../market/quotes';
import { allocate } from './allocation';
import { dayMove } from './dayMove';
import { valuePortfolio } from './valuation';

/** Every figure of the portfolio that moves with prices. */
export function livePortfolio(
  books: Books,
  quoteOf: (coinId: string) => Quote | undefined,
) {
  const priceOf = (coinId: string) => priceIn(quoteOf(coinId));
  return {
    ...valuePortfolio(books, priceOf),
    allocation: allocate(books, priceOf),
    move: dayMove(openBooks(books), quoteOf),
  };
}
