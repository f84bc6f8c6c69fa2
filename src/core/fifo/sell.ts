import type { CoinYear, Lot } from '../../models/book';
import type { Trade } from '../../models/trade';
import { decimal } from '../money';
import { repeat, type Work } from '../work';
import { LotQueue, OpenSale } from './queue';
import { emptyYear, tallyResult, tallyTakings } from './totals';

/** Adds the sale's next disposal to its year, and answers whether more follow. */
export function sellNextLot(
  queue: LotQueue,
  sale: OpenSale,
  year: CoinYear,
): boolean {
  const disposal = queue.matchNext(sale);
  year.disposals.push(disposal);
  tallyResult(year, disposal);
  if (sale.isMatched) {
    tallyTakings(year, sale.proceeds, sale.fee);
    return false;
  }
  return true;
}

/** What one more sale would add to a coin's year. The lots are not changed. */
export function* trySale(lots: readonly Lot[], trade: Trade): Work<CoinYear> {
  const queue = new LotQueue(lots);
  const sale = new OpenSale(trade, decimal(trade.quantity));
  const added = emptyYear();
  yield* repeat(
    () => sellNextLot(queue, sale, added),
    () => queue.usedUp,
  );
  return added;
}
