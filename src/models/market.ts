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

export interface PriceCache {
  byCoin: ReadonlyMap<string, CachedQuote>;
  top: QuoteList | null;
  movers: QuoteList | null;
  trending: TrendingList | null;
}

export type PriceFault = 'offline' | 'rateLimited' | 'failed' | 'notConfigured';
