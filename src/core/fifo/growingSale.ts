import type { Lot, YearTotals } from '../../models/book';
import type { Trade } from '../../models/trade';
import { decimal, ZERO, type Decimal } from '../money';
import { hasUnknownCost } from './lots';
import { LotQueue, OpenSale } from './queue';
import { emptyTotals, tallyResult } from './totals';

/** The oldest so many coins, sold. */
export interface SalePart {
  quantity: Decimal;
  totals: YearTotals;
  usesUnknownCost: boolean;
}

function withNextLot(part: SalePart, queue: LotQueue, sale: OpenSale) {
  const disposal = queue.matchNext(sale);
  const totals = { ...part.totals, proceeds: sale.proceeds };
  tallyResult(totals, disposal);
  return {
    quantity: sale.sold,
    totals,
    usesUnknownCost: part.usesUnknownCost || hasUnknownCost(disposal),
  };
}

/**
 * A sale with no fee whose quantity is still being chosen. It keeps its place
 * after each lot, so that trying another quantity costs a lot or two.
 */
export class GrowingSale {
  private readonly queue: LotQueue;
  private readonly whole: OpenSale;
  /** By the number of lots used up. */
  private readonly parts: SalePart[] = [
    { quantity: ZERO, totals: emptyTotals(), usesUnknownCost: false },
  ];

  /** The trade sells all of the lots. */
  constructor(private readonly lots: readonly Lot[], trade: Trade) {
    this.queue = new LotQueue(lots);
    this.whole = new OpenSale(trade, decimal(trade.quantity));
  }

  get soFar(): SalePart {
    return this.parts[this.parts.length - 1]!;
  }

  get usedUp(): number {
    return this.queue.usedUp;
  }

  /** Sells the next lot whole. False when none was left. */
  grow(): boolean {
    if (this.whole.isMatched) {
      return false;
    }
    this.parts.push(withNextLot(this.soFar, this.queue, this.whole));
    return true;
  }

  /** The sale of exactly this quantity, which is above 0. */
  of(quantity: Decimal): SalePart {
    let used = this.parts.length - 1;
    while (this.parts[used]!.quantity.gte(quantity)) {
      used--;
    }
    let part = this.parts[used]!;
    const queue = new LotQueue(this.lots.slice(used));
    const sale = new OpenSale(this.whole.trade, quantity);
    sale.resumeAfter(part.quantity, part.totals.proceeds);
    while (!sale.isMatched) {
      part = withNextLot(part, queue, sale);
    }
    return part;
  }
}
