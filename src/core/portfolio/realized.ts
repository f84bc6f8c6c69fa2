import type { Summaries, CoinSummary, TaxYear } from '../../models/summary';
import { realizedOf } from '../fifo';
import { sumOf, ZERO, type Decimal } from '../money';

export function coinRealizedIn(book: CoinSummary, year: TaxYear): Decimal {
  const totals = book.years.get(year)?.totals;
  return totals ? realizedOf(totals) : ZERO;
}

export const coinRealizedEver = (book: CoinSummary): Decimal =>
  sumOf(Array.from(book.years.values()), ({ totals }) => realizedOf(totals));

export const realizedIn = (books: Summaries, year: TaxYear): Decimal =>
  sumOf(Array.from(books.values()), book => coinRealizedIn(book, year));
