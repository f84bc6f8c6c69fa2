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

/** Coins that are leaving, lot by lot. */
interface Leaving {
  /** What no lot has given yet. */
  wanted: Decimal;
  /** The cost of what the last lot gave. */
  lastCost: Decimal;
}

/** A sale, and how much of it has been matched to lots so far. */
export class OpenSale implements Leaving {
  readonly price: Decimal;
  readonly wholeFee: Decimal;
  wanted: Decimal;
  lastCost = ZERO;
  sold = ZERO;
  proceeds = ZERO;
  fee = ZERO;

  constructor(readonly trade: Trade, readonly quantity: Decimal) {
    this.price = decimal(trade.priceInr);
    this.wholeFee = decimal(trade.feeInr);
    this.wanted = quantity;
  }

  /** Starts a sale with no fee from where a part of it is known to end. */
  resumeAfter(sold: Decimal, proceeds: Decimal): void {
    this.wanted = subtract(this.quantity, sold);
    this.sold = sold;
    this.proceeds = proceeds;
  }

  get isMatched(): boolean {
    return this.wanted === ZERO;
  }
}

/** How far a list of lots has been used up. */
export interface QueuePlace {
  readonly length: number;
  readonly head: number;
  /** What has left the oldest open lot, and its cost. */
  readonly soldQty: Decimal;
  readonly spentInr: Decimal;
}

/** One coin's lots, oldest first. The lots that it starts from are not changed. */
export class LotQueue {
  /** Every lot that it has had, as it was opened. */
  readonly all: Lot[];
  // An index, since `shift` is linear on a long array.
  private head: number;
  private soldQty: Decimal;
  spentInr: Decimal;

  constructor(lots: readonly Lot[] = [], place?: QueuePlace) {
    this.all = lots.slice(0, place?.length);
    this.head = place?.head ?? 0;
    const used = place ?? lots[0];
    this.soldQty = used?.soldQty ?? ZERO;
    this.spentInr = used?.spentInr ?? ZERO;
  }

  get place(): QueuePlace {
    const { all, head, soldQty, spentInr } = this;
    return { length: all.length, head, soldQty, spentInr };
  }

  get oldest(): Lot | undefined {
    return this.all[this.head];
  }

  get newest(): Lot | undefined {
    return this.all[this.all.length - 1];
  }

  get open(): Lot[] {
    const lots = this.all.slice(this.head);
    if (lots[0]) {
      lots[0] = { ...lots[0], soldQty: this.soldQty, spentInr: this.spentInr };
    }
    return lots;
  }

  /** The part of its lots that is sold out, from 0 to 1. */
  get usedUp(): number {
    return this.head / this.all.length;
  }

  /** Matches the sale against the oldest lot. With no lot left, the rest costs 0. */
  matchNext(sale: OpenSale): Disposal {
    const lot = this.all[this.head] ?? null;
    const qty = this.takeNext(sale);
    const endsSale = sale.isMatched;
    const sold = endsSale ? sale.quantity : add(sale.sold, qty);

    // Proceeds × sold ÷ quantity is price × sold, with no division.
    const proceeds = roundToPaise(sale.price.times(sold));
    const fee = endsSale
      ? roundToPaise(sale.wholeFee)
      : share(sale.wholeFee, sold, sale.quantity);
    const proceedsInr = subtract(proceeds, sale.proceeds);
    const feeInr = subtract(fee, sale.fee);
    const costInr = sale.lastCost;
    sale.sold = sold;
    sale.proceeds = proceeds;
    sale.fee = fee;
    return {
      sale: sale.trade,
      lot,
      qty,
      costInr,
      proceedsInr,
      feeInr,
      gainInr: subtract(subtract(proceedsInr, feeInr), costInr),
    };
  }

  /** Lets the oldest coins leave with no sale, and gives their cost. */
  writeOff(quantity: Decimal): Decimal {
    const leaving = { wanted: quantity, lastCost: ZERO };
    let cost = ZERO;
    while (leaving.wanted !== ZERO) {
      this.takeNext(leaving);
      cost = add(cost, leaving.lastCost);
    }
    return cost;
  }

  /** Takes what the oldest lot has of what is wanted, and gives that quantity. */
  private takeNext(leaving: Leaving): Decimal {
    const lot = this.all[this.head];
    const { wanted } = leaving;
    if (!lot) {
      leaving.wanted = leaving.lastCost = ZERO;
      return wanted;
    }
    const { soldQty, spentInr } = this;
    const reach = add(soldQty, wanted);
    const beyond = reach.minus(lot.quantity);
    if (beyond.isNegative()) {
      this.soldQty = reach;
      this.spentInr = share(lot.totalInr, reach, lot.quantity);
      leaving.wanted = ZERO;
      leaving.lastCost = subtract(this.spentInr, spentInr);
      return wanted;
    }
    this.head++;
    this.soldQty = this.spentInr = ZERO;
    leaving.wanted = beyond.isZero() ? ZERO : beyond;
    leaving.lastCost = subtract(lot.costInr, spentInr);
    return subtract(lot.quantity, soldQty);
  }
}
