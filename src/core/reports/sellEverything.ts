import type { Books, CoinBook } from '../../models/book';
import { addTotals, emptyTotals, openBooks, trySale } from '../fifo';
import type { Decimal } from '../money';
import { saleOfAll, saleResult, type SaleResult, type YearTax } from '../tax';
import { stagesOf, type Work } from '../work';

export interface SoldToday {
  /** Of the coins that have a price; null when none has. */
  result: SaleResult | null;
  /** The tickers that were left out for want of a price. */
  unpriced: string[];
  /** The coins sold that have a lot of unknown cost. */
  ofUnknownCost: CoinBook[];
}

/** Sells every holding at its price, lot by lot and with no fee. Saves nothing. */
export function* sellEverything(
  year: YearTax,
  books: Books,
  priceOf: (coinId: string) => Decimal | null,
): Work<SoldToday> {
  const held = openBooks(books);
  const priced = held.filter(book => priceOf(book.coinId));
  const stage = stagesOf(priced.map(book => book.lots.length));
  let sold = emptyTotals();
  for (const [index, book] of priced.entries()) {
    const sale = saleOfAll(book, priceOf(book.coinId)!);
    sold = addTotals(sold, yield* stage(index, trySale(book.lots, sale)));
  }
  return {
    result: priced.length > 0 ? saleResult(year, sold) : null,
    unpriced: held
      .filter(book => !priceOf(book.coinId))
      .map(book => book.symbol),
    ofUnknownCost: priced.filter(book =>
      book.lots.some(lot => lot.isCostUnknown),
    ),
  };
}
