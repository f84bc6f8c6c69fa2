import type {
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

/** No call takes search text, so none can leave the phone. Each fails with a PriceError. */
export interface PriceSource {
  /** A page of coins by market cap, from page 1. */
  list(page: number): Promise<MarketQuote[]>;
  /** Leaves out the ids that the provider does not know. */
  quotes(coinIds: readonly string[]): Promise<MarketQuote[]>;
  trending(): Promise<MarketQuote[]>;
  /** The coins among which movers are ranked on the phone. */
  movers(): Promise<MarketQuote[]>;
  chart7d(coinId: string): Promise<ChartPoint[]>;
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

export interface CoinListFile {
  read(): Promise<CoinList | null>;
  write(list: CoinList): Promise<void>;
}

export type SourceKind = 'live' | 'sample' | 'none';

export interface MarketServices {
  kind: SourceKind;
  /** Whom to credit for the prices; empty when there is no source. */
  attribution: string;
  source: PriceSource;
  coinList: CoinListFile;
}
