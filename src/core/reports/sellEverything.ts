import type { Books } from '../../models/book';
import type { Trade } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { addTotals, emptyTotals, openBooks, trySale } from '../fifo';
import { ZERO, type Decimal } from '../money';
import { liabilityOn, yearTax } from '../tax';
import type { Work } from '../work';
import { stage } from '../work';

export interface SoldToday {
  /** Of the coins that have a price; null when none has. */
  value: Decimal | null;
  gains: Decimal;
  /** The tax and cess that the sales would add to this year's. */
  levy: Decimal;
  afterTax: Decimal | null;
  /** The tickers that were left out for want of a price. */
  unpriced: string[];
}

/** Sells every holding at its price, lot by lot and with no fee. Saves nothing. */
export function* sellEverything(
  books: Books,
  priceOf: (coinId: string) => Decimal | null,
  now: string,
): Work<SoldToday> {
  const held = openBooks(books);
  let sold = emptyTotals();
  const unpriced: string[] = [];
  for (const [index, book] of held.entries()) {
    const price = priceOf(book.coinId);
    if (price) {
      const sale: Trade = {
        ...book.lots[0]!.trade,
        type: 'sell',
        executedAt: now,
        quantity: book.quantity.toFixed(),
        priceInr: price.toFixed(),
        feeInr: '0',
      };
      const selling = stage(
        trySale(book.lots, sale),
        index / held.length,
        (index + 1) / held.length,
      );
      sold = addTotals(sold, yield* selling);
    } else {
      unpriced.push(book.symbol);
    }
    yield index / held.length;
  }

  const { gains, rules } = yearTax(books, taxYearOf(now));
  const levyOn = (taxable: Decimal) =>
    rules ? liabilityOn(taxable, ZERO, rules).levy : ZERO;
  const levy = levyOn(gains.plus(sold.gains)).minus(levyOn(gains));
  const value = sold.sales > 0 ? sold.proceeds : null;
  return {
    value,
    gains: sold.gains,
    levy,
    afterTax: value && value.minus(levy),
    unpriced,
  };
}
