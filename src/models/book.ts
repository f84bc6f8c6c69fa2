import type Decimal from 'decimal.js';
import type { Trade } from './trade';

/** A year from April to March, by the calendar year in which it starts. */
export type TaxYear = number;

export interface Lot {
  /** The buy, or the unmatched transfer in, that opened it. */
  readonly trade: Trade;
  readonly quantity: Decimal;
  /** Quantity × price + fee, not rounded. */
  readonly totalInr: Decimal;
  readonly soldQty: Decimal;
  /** The cost that sales have taken, in whole paise. */
  readonly spentInr: Decimal;
}

/** One sale against one lot. Its amounts are whole paise. */
export interface Disposal {
  readonly sale: Trade;
  /** Null for the part of a sale that has no buy history. */
  readonly lot: Trade | null;
  readonly qty: Decimal;
  readonly costInr: Decimal;
  readonly proceedsInr: Decimal;
  readonly feeInr: Decimal;
  readonly gainInr: Decimal;
}

export interface Problem {
  readonly trade: Trade;
  readonly kind: 'missing_buy_history' | 'unmatched_transfer_in';
  readonly quantity: Decimal;
}

export interface YearTotals {
  sales: number;
  proceeds: Decimal;
  saleFees: Decimal;
  gains: Decimal;
  /** A positive amount. */
  losses: Decimal;
  /** The part of the sale fees that adds to a loss instead of lowering a gain. */
  feesInLosses: Decimal;
  tds: Decimal;
}

export interface CoinYear extends YearTotals {
  /** In sale order; the disposals of one sale are adjacent. */
  disposals: Disposal[];
}

/** All that follows from one coin's trades. */
export interface CoinBook {
  readonly coinId: string;
  /** The ticker of its latest trade. */
  readonly symbol: string;
  /** In FIFO order. */
  readonly trades: readonly Trade[];
  /** The open lots, oldest first. */
  readonly lots: readonly Lot[];
  readonly quantity: Decimal;
  readonly cost: Decimal;
  /** A crumb that sales have left. It does not count as a held coin. */
  readonly isDust: boolean;
  /** Balances above zero, by exchange key. */
  readonly balances: ReadonlyMap<string, Decimal>;
  /** The coin's first trade on each exchange, by exchange key. */
  readonly firstTrades: ReadonlyMap<string, Trade>;
  /** Only the years with a sale or TDS. */
  readonly years: ReadonlyMap<TaxYear, Readonly<CoinYear>>;
  readonly problems: readonly Problem[];
}

/** Every coin's book, by coin id. An edit replaces only the books it touches. */
export type Books = ReadonlyMap<string, CoinBook>;
