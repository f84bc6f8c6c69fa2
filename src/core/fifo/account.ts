import type { Journal, Lot, Move, Problem } from '../../models/book';
import type { Trade } from '../../models/trade';
import { dayNumber } from '../calendar';
import { entryOf } from '../collections';
import { add, roundToPaise, ZERO, type Decimal } from '../money';
import { exchangeKey } from '../trades';
import { Balances } from './balances';
import { hasUnknownCost } from './lots';
import { LotQueue, type OpenSale, type QueuePlace } from './queue';
import { tallyResult } from './totals';
import { YearTally } from './years';

type OpenJournal = { [List in keyof Journal]: Journal[List][number][] };

/** An account after so many trades. Its lists only grow, so their lengths are enough. */
export interface Checkpoint {
  readonly applied: number;
  readonly day: number;
  readonly queue: QueuePlace;
  readonly balances: ReadonlyMap<string, Decimal>;
  readonly firstTrades: ReadonlyMap<string, Trade>;
  readonly madeEarly: readonly Move[];
  readonly tally: YearTally;
  readonly lengths: Record<keyof Journal, number>;
}

/** A checkpoint with the lists of the replay that made it. */
export interface Resumption {
  checkpoint: Checkpoint;
  journal: Journal;
  everyLot: readonly Lot[];
}

const NO_DAY = -1;

/** One coin's lots, balances and figures, as its trades are applied in order. */
export class Account {
  readonly queue: LotQueue;
  readonly balances: Balances;
  readonly tally: YearTally;
  readonly journal: OpenJournal;
  readonly firstTrades: Map<string, Trade>;
  /** Moves that were made at their in, and whose out is still to come. */
  madeEarly: readonly Move[];
  private day: number;
  private readonly keys = new Map<string, string>();

  constructor(from?: Resumption) {
    const at = from?.checkpoint;
    const kept = <List extends keyof Journal>(list: List) =>
      (from?.journal[list].slice(0, at?.lengths[list]) ??
        []) as OpenJournal[List];
    this.queue = new LotQueue(from?.everyLot, at?.queue);
    this.balances = new Balances(at?.balances);
    this.tally = at?.tally.copy() ?? new YearTally();
    this.firstTrades = new Map(at?.firstTrades);
    this.madeEarly = at?.madeEarly ?? [];
    this.day = at?.day ?? NO_DAY;
    this.journal = {
      disposals: kept('disposals'),
      doubtfulDisposals: kept('doubtfulDisposals'),
      receipts: kept('receipts'),
      writeOffs: kept('writeOffs'),
      problems: kept('problems'),
      days: kept('days'),
    };
  }

  checkpoint(applied: number): Checkpoint {
    return {
      applied,
      day: this.day,
      queue: this.queue.place,
      balances: new Map(this.balances.held),
      firstTrades: new Map(this.firstTrades),
      madeEarly: this.madeEarly,
      tally: this.tally.copy(),
      lengths: Object.fromEntries(
        Object.entries(this.journal).map(([list, { length }]) => [
          list,
          length,
        ]),
      ) as Checkpoint['lengths'],
    };
  }

  exchangeOf(trade: Trade): string {
    return entryOf(this.keys, trade.exchange, exchangeKey);
  }

  /** Moves on to the trade's time, and gives the key of its exchange. */
  reach(trade: Trade): string {
    const day = dayNumber(trade.executedAt);
    if (day !== this.day) {
      this.endDay();
      this.day = day;
      this.tally.enter(trade.executedAt);
    }
    const exchange = this.exchangeOf(trade);
    if (!this.firstTrades.has(exchange)) {
      this.firstTrades.set(exchange, trade);
    }
    return exchange;
  }

  endDay(): void {
    const { day, balances, queue } = this;
    if (day !== NO_DAY) {
      this.journal.days.push({
        day,
        balances: balances.amounts,
        oldest: queue.oldest,
        newest: queue.newest,
        spentInr: queue.spentInr,
      });
    }
  }

  flag(trade: Trade, kind: Problem['kind'], quantity: Decimal): void {
    if (!quantity.isZero()) {
      this.journal.problems.push({ trade, kind, quantity });
    }
  }

  /** Gives the lot's cost in paise. */
  openLot(
    trade: Trade,
    quantity: Decimal,
    totalInr: Decimal,
    isCostUnknown = false,
    acquiredAt = trade.executedAt,
  ): Decimal {
    const costInr = roundToPaise(totalInr);
    this.queue.all.push({
      trade,
      acquiredAt,
      isCostUnknown,
      quantity,
      totalInr,
      costInr,
      costSoFar: add(this.queue.newest?.costSoFar ?? ZERO, costInr),
      soldQty: ZERO,
      spentInr: ZERO,
    });
    return costInr;
  }

  sellNextLot(sale: OpenSale): void {
    const disposal = this.queue.matchNext(sale);
    tallyResult(this.tally.totals, disposal);
    this.journal.disposals.push(disposal);
    if (hasUnknownCost(disposal)) {
      this.journal.doubtfulDisposals.push(disposal);
    }
  }

  writeOff(trade: Trade, at: string, qty: Decimal): void {
    const costInr = this.queue.writeOff(qty);
    const { totals } = this.tally;
    totals.writtenOff = add(totals.writtenOff, costInr);
    this.journal.writeOffs.push({ trade, at, qty, costInr });
  }
}
