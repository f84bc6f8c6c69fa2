import type { Disposal, Lot, YearTotals } from '../../models/book';
import type { Trade } from '../../models/trade';
import { decimal } from '../money';
import { repeat, type Work } from '../work';
import { LotQueue, OpenSale } from './queue';
import { emptyTotals, tallyResult, tallyTakings } from './totals';

/** Matches the sale's next lot, and adds the disposal to the totals. */
export function sellNextLot(
  queue: LotQueue,
  sale: OpenSale,
  totals: YearTotals,
): Disposal {
  const disposal = queue.matchNext(sale);
  tallyResult(totals, disposal);
  if (sale.isMatched) {
    tallyTakings(totals, sale.proceeds, sale.fee);
  }
  return disposal;
}

export interface TriedSale extends YearTotals {
  disposals: Disposal[];
}

/** What one more sale would add to a coin's year. The lots are not changed. */
export function* trySale(lots: readonly Lot[], trade: Trade): Work<TriedSale> {
  const queue = new LotQueue(lots);
  const sale = new OpenSale(trade, decimal(trade.quantity));
  const totals = emptyTotals();
  const disposals: Disposal[] = [];
  yield* repeat(
    () => {
      disposals.push(sellNextLot(queue, sale, totals));
      return !sale.isMatched;
    },
    () => queue.usedUp,
  );
  return { ...totals, disposals };
}
