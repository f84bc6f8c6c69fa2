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

import { remainingCost, remainingQty } from './lots';

/** A sale, and how much of it has been matched to lots so far. */
export class OpenSale {
  readonly price: Decimal;
  readonly wholeFee: Decimal;
  sold = ZERO;
  proceeds = ZERO;
  fee = ZERO;

  constructor(readonly trade: Trade, readonly quantity: Decimal) {
    this.price = decimal(trade.priceInr);
    this.wholeFee = decimal(trade.feeInr);
  }

  get isMatched(): boolean {
    return this.sold === this.quantity;
  }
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

  /** The part of its lots that is sold out, from 0 to 1. */
  get usedUp(): number {
    return this.head / this.lots.length;
  }

  acquire(trade: Trade, quantity: Decimal, feeInr: string): void {
    // Text operands: decimal.js would copy a parsed one.
    const value = quantity.times(trade.priceInr);
    this.lots.push({
      trade,
      quantity,
      totalInr: feeInr === '0' ? value : value.plus(feeInr),
      soldQty: ZERO,
      spentInr: ZERO,
    });
  }

  /** Matches the sale against the oldest lot. With no lot left, the rest costs 0. */
  matchNext(sale: OpenSale): Disposal {
    const lot = this.lots[this.head];
    const wanted = subtract(sale.quantity, sale.sold);
    const reach = lot ? add(lot.soldQty, wanted) : ZERO;
    const spare = lot ? lot.quantity.comparedTo(reach) : 0;
    const endsSale = spare >= 0;
    const qty = endsSale ? wanted : remainingQty(lot!);
    const sold = endsSale ? sale.quantity : add(sale.sold, qty);

    // Proceeds × sold ÷ quantity is price × sold, with no division.
    const proceeds = roundToPaise(sale.price.times(sold));
    const fee = endsSale
      ? roundToPaise(sale.wholeFee)
      : share(sale.wholeFee, sold, sale.quantity);
    const proceedsInr = subtract(proceeds, sale.proceeds);
    const feeInr = subtract(fee, sale.fee);
    const costInr = !lot
      ? ZERO
      : spare > 0
      ? this.takeUpTo(lot, reach)
      : this.takeRest(lot);
    sale.sold = sold;
    sale.proceeds = proceeds;
    sale.fee = fee;
    return {
      sale: sale.trade,
      lot: lot ? lot.trade : null,
      qty,
      costInr,
      proceedsInr,
      feeInr,
      gainInr: subtract(subtract(proceedsInr, feeInr), costInr),
    };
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
