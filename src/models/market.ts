export interface Coin {
  coinId: string;
  symbol: string;
  name: string;
}

/** Null wherever the provider has no figure. Changes are in percent. */
export interface Quote extends Coin {
  priceInr: number | null;
  change24h: number | null;
  marketCapInr: number | null;
  volumeInr: number | null;
}

export interface MarketQuote extends Quote {
  change1h: number | null;
  change7d: number | null;
  change30d: number | null;
  /** By market cap, from 1. */
  rank: number | null;
  /** When the provider last saw a price, in epoch milliseconds. */
  updatedAt: number | null;
}

export interface ChartPoint {
  /** Epoch milliseconds. */
  at: number;
  priceInr: number;
}

/** How far back a chart goes. The year's has one point a day. */
export type ChartDays = 1 | 7 | 30 | 365;

export interface Chart {
  /** Oldest first, at uneven gaps. Empty when the provider has none. */
  points: ChartPoint[];
  fetchedAt: string;
}

export interface QuoteList {
  quotes: MarketQuote[];
  fetchedAt: string;
}

export interface TrendingList extends QuoteList {
  /** The order of the last list that differed; empty before there is one. */
  previousIds: string[];
}

export interface CachedQuote {
  /** Null when the provider was asked and did not return the coin. */
  quote: MarketQuote | null;
  fetchedAt: string;
}

export type QuotesByCoin = ReadonlyMap<string, CachedQuote>;

export interface PriceCache {
  /** The newest quote of each coin, from a list or asked for by id. */
  byCoin: QuotesByCoin;
  /** Those asked for by id: no list brings them back after a restart. */
  asked: QuotesByCoin;
  /** The largest coins, among which movers are ranked too. */
  top: QuoteList | null;
  /** The top list from its second page. */
  laterPages: QuoteList[];
  trending: TrendingList | null;
}

export type PriceFault =
  | 'offline'
  | 'slow'
  | 'rateLimited'
  | 'failed'
  | 'notConfigured';
