import type Decimal from 'decimal.js';
import type { Trade, TradePlace, TradeType } from './trade';

/** A year from April to March, by the calendar year in which it starts. */
export type TaxYear = number;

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
  /** Rewards and the like, at their value on receipt. */
  receivedIncome: Decimal;
  /** The cost of coins given away, lost or paid as fees. */
  writtenOff: Decimal;
}

/** The positive gains so far, under each reading of sale fees. */
export interface Taxable {
  readonly feesDeducted: Decimal;
  readonly feesNotDeducted: Decimal;
}

/** One exchange's sales and TDS in one quarter. */
export interface QuarterSales {
  readonly exchangeKey: string;
  /** From 0, for April to June. */
  readonly quarter: number;
  /** Net of the exchange's fee, which is what it reports. */
  readonly value: Decimal;
  readonly tds: Decimal;
}

export interface YearSummary {
  readonly totals: Readonly<YearTotals>;
  /** From 1 April to each of the five dates for advance tax. */
  readonly taxableBy: readonly Taxable[];
  readonly quarters: readonly QuarterSales[];
}

export type ProblemKind =
  | 'missing_buy_history'
  | 'unmatched_transfer_in'
  | 'took_other_exchange'
  | 'receipt_without_price'
  | 'move_shortfall';

export type GainsByYear = Readonly<Record<TaxYear, string>>;

/** A thing to check that follows from a coin's own trades. */
export interface CoinCheck {
  readonly id: string;
  readonly kind: ProblemKind;
  /** With the next three, of the first trade that it concerns. */
  readonly tradeId: string;
  readonly tradeType: TradeType;
  readonly exchange: string;
  readonly executedAt: string;
  readonly quantity: string;
  /** The years that it bears on, each with the gain that is in doubt. */
  readonly gains: GainsByYear;
}

/** What the tabs show of one coin. It is stored, so that a launch reads no trade. */
export interface CoinSummary {
  readonly coinId: string;
  /** The ticker of its latest trade. */
  readonly symbol: string;
  readonly tradeCount: number;
  /** The years with a trade of any kind, oldest first. */
  readonly tradedYears: readonly TaxYear[];
  readonly quantity: Decimal;
  readonly cost: Decimal;
  /** A crumb that sales have left. It does not count as a held coin. */
  readonly isDust: boolean;
  /** Balances above zero, by exchange key. */
  readonly balances: ReadonlyMap<string, Decimal>;
  /** The coin's first trade on each exchange, by exchange key. */
  readonly firstTrades: ReadonlyMap<
    string,
    TradePlace & Pick<Trade, 'exchange'>
  >;
  /** Only the years with a sale, TDS, income on receipt or a write-off. */
  readonly years: ReadonlyMap<TaxYear, YearSummary>;
  readonly checks: readonly CoinCheck[];
  /** The sum of their gains. */
  readonly doubtfulGains: GainsByYear;
}

/** Every coin's summary, by coin id. An edit replaces only those it touches. */
export type Summaries = ReadonlyMap<string, CoinSummary>;

/** What was held at the end of a day on which the coin had a trade. */
export interface DayHolding {
  /** As `dayNumber` counts India's days. */
  readonly day: number;
  readonly quantity: Decimal;
  readonly cost: Decimal;
}

/** What the replay found of a sale or of an unlabelled transfer. */
export interface TradeResult {
  readonly id: string;
  readonly gainInr?: string;
  /** The other half of its move, if it has one. */
  readonly partnerId?: string;
}
