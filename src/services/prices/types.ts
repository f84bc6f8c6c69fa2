import type {
  Chart,
  ChartDays,
  ChartPoint,
  Coin,
  MarketQuote,
  PriceFault,
} from '../../models/market';

export class PriceError extends Error {
  constructor(readonly fault: PriceFault) {
    super(fault);
  }
}

/** History waits for live prices. What the user has just opened goes before the rest. */
export type HistoryLane = 'opened' | 'background';
export type Lane = 'live' | HistoryLane;

/** No call takes search text, so none can leave the phone. Each fails with a PriceError. */
export interface PriceSource {
  /** A page of coins by market cap, from page 1. Movers are ranked among the first. */
  list(page: number): Promise<MarketQuote[]>;
  /** Leaves out the ids that the provider does not know. */
  quotes(coinIds: readonly string[]): Promise<MarketQuote[]>;
  trending(): Promise<MarketQuote[]>;
  /** The shape of the last week, for the rows of one list. */
  sparklines(coinIds: readonly string[]): Promise<Map<string, number[]>>;
  /** Empty for a coin that the provider does not know. */
  chart(
    coinId: string,
    days: ChartDays,
    lane: HistoryLane,
  ): Promise<ChartPoint[]>;
  /** Every listed coin, to be searched on the phone. */
  coins(): Promise<Coin[]>;
}

export type Params = Record<string, string>;

export interface Answer {
  status: number;
  body: unknown;
  retryAfterSec?: number;
}

/** Carries one request. It throws only when no answer came. */
export type Transport = (path: string, params: Params) => Promise<Answer>;

export interface CoinList {
  coins: Coin[];
  fetchedAt: string;
}

export interface MarketFile {
  readCoins(): Promise<CoinList | null>;
  writeCoins(list: CoinList): Promise<void>;
  /** The stored ones among these coins' charts, by coin id. */
  readCharts(
    coinIds: readonly string[],
    days: ChartDays,
  ): Promise<Map<string, Chart>>;
  writeChart(coinId: string, days: ChartDays, chart: Chart): Promise<void>;
  eraseCharts(): Promise<void>;
}

export type SourceKind = 'live' | 'sample' | 'none';

export interface MarketServices {
  kind: SourceKind;
  /** Whom to credit for the prices; empty when there is no source. */
  attribution: string;
  source: PriceSource;
  file: MarketFile;
}
