import type { Books, CoinBook, TaxYear } from '../../models/book';
import { realizedOf } from '../fifo';
import { sumOf, ZERO, type Decimal } from '../money';

export function coinRealizedIn(book: CoinBook, year: TaxYear): Decimal {
  const totals = book.years.get(year);
  return totals ? realizedOf(totals) : ZERO;
}

export const coinRealizedEver = (book: CoinBook): Decimal =>
  sumOf(Array.from(book.years.values()), realizedOf);

export const realizedIn = (books: Books, year: TaxYear): Decimal =>
  sumOf(Array.from(books.values()), book => coinRealizedIn(book, year));
