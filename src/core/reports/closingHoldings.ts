import type { Books, TaxYear } from '../../models/book';
import { dayNumber, startOfYear } from '../calendar';
import { compareText } from '../collections';
import { heldOn } from '../fifo';
import { sumOf, type Decimal } from '../money';

export interface ClosingHoldings {
  coins: { symbol: string; quantity: Decimal; cost: Decimal }[];
  cost: Decimal;
}

/** What was held when the year ended. */
export function closingHoldings(books: Books, year: TaxYear): ClosingHoldings {
  const lastDay = dayNumber(startOfYear(year + 1)) - 1;
  const coins = Array.from(books.values())
    .flatMap(({ symbol, days }) => {
      const held = heldOn(days, lastDay);
      return held && !held.quantity.isZero()
        ? { symbol, quantity: held.quantity, cost: held.cost }
        : [];
    })
    .sort(
      (a, b) => b.cost.comparedTo(a.cost) || compareText(a.symbol, b.symbol),
    );
  return { coins, cost: sumOf(coins, coin => coin.cost) };
}
