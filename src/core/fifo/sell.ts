import type { Disposal, Lot, YearTotals } from '../../models/book';
import type { Trade } from '../../models/trade';
import { decimal } from '../money';
import { repeat, type Work } from '../work';
import { LotQueue, OpenSale } from './queue';
import { emptyTotals, tallyResult, tallyTakings } from './totals';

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
      const disposal = queue.matchNext(sale);
      disposals.push(disposal);
      tallyResult(totals, disposal);
      return !sale.isMatched;
    },
    () => queue.usedUp,
  );
  tallyTakings(totals, sale.proceeds, sale.fee);
  return { ...totals, disposals };
}
