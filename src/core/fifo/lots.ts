import type { Disposal, Lot } from '../../models/book';
import type { Trade } from '../../models/trade';
import {
  add,
  decimal,
  roundToPaise,
  share,
  subtract,
  ZERO,
  type Decimal,
} from '../money';

export const remainingQty = (lot: Lot): Decimal =>
  subtract(lot.quantity, lot.soldQty);

export const remainingCost = (lot: Lot): Decimal =>
  subtract(roundToPaise(lot.totalInr), lot.spentInr);

/** With no buy history, a coin counts as acquired on the day it was sold. */
export const acquiredAt = (disposal: Disposal): string =>
  (disposal.lot ?? disposal.sale).executedAt;

/** A sale's disposals, and what their proceeds and fees add up to. */
export interface Match {
  disposals: readonly Disposal[];
  proceeds: Decimal;
  fee: Decimal;
}

/** One coin's lots, oldest first. The lots that it starts from are not changed. */
export class LotQueue {
  private readonly lots: Lot[];
  // An index, since `shift` is linear on a long array.
  private head = 0;

  constructor(open: readonly Lot[] = []) {
    this.lots = open.slice();
  }

  get open(): Lot[] {
    return this.lots.slice(this.head);
  }

  /** Every lot that it has had, sold or not. */
  get all(): readonly Lot[] {
    return this.lots;
  }

  acquire(trade: Trade, quantity: Decimal, feeInr: Decimal): void {
    const totalInr = add(quantity.times(decimal(trade.priceInr)), feeInr);
    this.lots.push({
      trade,
      quantity,
      totalInr,
      soldQty: ZERO,
      spentInr: ZERO,
    });
  }

  sell(sale: Trade, quantity: Decimal): readonly Disposal[] {
    return this.match(sale, quantity).disposals;
  }

  /** Matches a sale against the oldest lots. What they cannot cover costs 0. */
  match(sale: Trade, quantity: Decimal): Match {
    const price = decimal(sale.priceInr);
    const saleFee = decimal(sale.feeInr);
    const disposals: Disposal[] = [];
    let sold = ZERO;
    let proceedsSoFar = ZERO;
    let feeSoFar = ZERO;

    while (sold !== quantity) {
      const lot = this.lots[this.head];
      const wanted = subtract(quantity, sold);
      const reach = lot ? add(lot.soldQty, wanted) : ZERO;
      const spare = lot ? lot.quantity.comparedTo(reach) : 0;
      const endsSale = spare >= 0;
      const qty = endsSale ? wanted : remainingQty(lot!);
      sold = endsSale ? quantity : add(sold, qty);

      // Proceeds × sold ÷ quantity is price × sold, with no division.
      const proceedsNow = roundToPaise(price.times(sold));
      const feeNow = endsSale
        ? roundToPaise(saleFee)
        : share(saleFee, sold, quantity);
      const proceedsInr = subtract(proceedsNow, proceedsSoFar);
      const feeInr = subtract(feeNow, feeSoFar);
      const costInr = !lot
        ? ZERO
        : spare > 0
        ? this.takeUpTo(lot, reach)
        : this.takeRest(lot);
      disposals.push({
        sale,
        lot: lot ? lot.trade : null,
        qty,
        costInr,
        proceedsInr,
        feeInr,
        gainInr: subtract(subtract(proceedsInr, feeInr), costInr),
      });
      proceedsSoFar = proceedsNow;
      feeSoFar = feeNow;
    }
    return { disposals, proceeds: proceedsSoFar, fee: feeSoFar };
  }

  private takeUpTo(lot: Lot, soldQty: Decimal): Decimal {
    const { trade, quantity, totalInr } = lot;
    const spentInr = share(totalInr, soldQty, quantity);
    this.lots[this.head] = { trade, quantity, totalInr, soldQty, spentInr };
    return subtract(spentInr, lot.spentInr);
  }

  private takeRest(lot: Lot): Decimal {
    this.head++;
    return remainingCost(lot);
  }
}
