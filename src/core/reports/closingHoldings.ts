import type { Books, TaxYear } from '../../models/book';
import { startOfYear } from '../calendar';
import { compareText } from '../collections';
import { remainingCost, remainingQty } from '../fifo';
import { add, sumOf, ZERO, type Decimal } from '../money';
import { eachOf, stage, type Work } from '../work';

export interface ClosingHoldings {
  coins: { symbol: string; quantity: Decimal; cost: Decimal }[];
  cost: Decimal;
}

/**
 * What was held when the year ended: its lots that are still open, and those
 * sold since. A replay cut off at midnight would part the halves of a transfer.
 */
export function* closingHoldings(
  books: Books,
  year: TaxYear,
): Work<ClosingHoldings> {
  const end = startOfYear(year + 1);
  const coins: ClosingHoldings['coins'] = [];
  let done = 0;
  for (const { symbol, lots, years } of books.values()) {
    const held = { symbol, quantity: ZERO, cost: ZERO };
    const count = (quantity: Decimal, cost: Decimal) => {
      held.quantity = add(held.quantity, quantity);
      held.cost = add(held.cost, cost);
    };
    const countOpen = eachOf(
      lots.filter(lot => lot.trade.executedAt < end),
      lot => count(remainingQty(lot), remainingCost(lot)),
    );
    const countSoldSince = eachOf(
      Array.from(years)
        .flatMap(([sold, { disposals }]) => (sold > year ? disposals : []))
        .filter(({ lot }) => lot && lot.executedAt < end),
      disposal => count(disposal.qty, disposal.costInr),
    );
    const progress = done++ / books.size;
    yield* stage(countOpen, progress, progress);
    yield* stage(countSoldSince, progress, done / books.size);
    if (!held.quantity.isZero()) {
      coins.push(held);
    }
  }
  coins.sort(
    (a, b) => b.cost.comparedTo(a.cost) || compareText(a.symbol, b.symbol),
  );
  return { coins, cost: sumOf(coins, coin => coin.cost) };
}
