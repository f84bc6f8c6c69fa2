import type Decimal from 'decimal.js';
import type { CoinSummary, ProblemKind } from './summary';
import type { Trade } from './trade';

export type { TaxYear, YearTotals } from './summary';

export interface Lot {
  /** The buy, receipt or flagged transfer that opened it. */
  readonly trade: Trade;
  /** Its trade's time, or that of the move which opened it. */
  readonly acquiredAt: string;
  /** Opened by a flagged transfer, or by a receipt with no price. */
  readonly isCostUnknown: boolean;
  readonly quantity: Decimal;
  /** Quantity × price + fee, not rounded. */
  readonly totalInr: Decimal;
  /** The same in whole paise. */
  readonly costInr: Decimal;
  /** That of this lot and all the coin's earlier ones. */
  readonly costSoFar: Decimal;
  /** What has left it, by sale or by write-off. */
  readonly soldQty: Decimal;
  /** The cost of that, in whole paise. */
  readonly spentInr: Decimal;
}

/** One sale against one lot. Its amounts are whole paise. */
export interface Disposal {
  readonly sale: Trade;
  /** As it was opened. Null for the part of a sale that has no buy history. */
  readonly lot: Lot | null;
  readonly qty: Decimal;
  readonly costInr: Decimal;
  readonly proceedsInr: Decimal;
  readonly feeInr: Decimal;
  readonly gainInr: Decimal;
}

/** Coins that were income when they came. */
export interface Receipt {
  readonly trade: Trade;
  readonly incomeInr: Decimal;
}

/** Coins that left with no sale. */
export interface WriteOff {
  /** A labelled transfer out, or the out of a move that cost a network fee. */
  readonly trade: Trade;
  readonly at: string;
  readonly qty: Decimal;
  readonly costInr: Decimal;
}

export interface Problem {
  readonly trade: Trade;
  readonly kind: ProblemKind;
  readonly quantity: Decimal;
  /** The key of the exchange whose coins a sale took. */
  readonly takenFrom?: string;
}

/** A transfer out and the transfer in that it became. */
export interface Move {
  readonly sent: Trade;
  readonly arrived: Trade;
}

/** The end of a day with a trade. Only storing needs its sums, which `holdingAt` makes. */
export interface DayEnd {
  readonly day: number;
  readonly balances: readonly Decimal[];
  /** The oldest and the newest open lot, and what has left the oldest. */
  readonly oldest?: Lot;
  readonly newest?: Lot;
  readonly spentInr: Decimal;
}

/** What a replay records. Each list is in the order of time. */
export interface Journal {
  /** The disposals of one sale are adjacent. */
  readonly disposals: readonly Disposal[];
  /** Those of them whose cost is unknown. */
  readonly doubtfulDisposals: readonly Disposal[];
  readonly receipts: readonly Receipt[];
  readonly writeOffs: readonly WriteOff[];
  readonly problems: readonly Problem[];
  readonly days: readonly DayEnd[];
}

/** All that follows from one coin's trades. */
export interface CoinBook extends CoinSummary, Journal {
  /** In FIFO order. */
  readonly trades: readonly Trade[];
  /** The open lots, oldest first. */
  readonly lots: readonly Lot[];
  /** In the order of their arrivals. */
  readonly moves: readonly Move[];
}

/** The books that were asked for, by coin id. */
export type Books = ReadonlyMap<string, CoinBook>;
