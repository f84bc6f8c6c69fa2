import type { MarketQuote, QuoteList } from '../../models/market';
import { DAY_MS, toEpochMs } from '../calendar';
import { isPegged } from './pegged';

export const SIDES = ['gainers', 'losers'] as const;
export const WINDOWS = ['1h', '24h', '7d', '30d'] as const;
export const POOLS = ['top100', 'top250', 'mine', 'watchlist'] as const;
export type Window = (typeof WINDOWS)[number];

export const MOST_MOVERS = 20;
/** ₹50 lakh in a day. Below it, one small order can make a huge move. */
export const LEAST_VOLUME_INR = 5_000_000;

export interface MoversChoice {
  side: (typeof SIDES)[number];
  window: Window;
  pool: (typeof POOLS)[number];
}

export interface Movers {
  ranked: MarketQuote[];
  /** Those that moved the chosen way too, but do not qualify. */
  leftOut: MarketQuote[];
}

const CHANGES = {
  '1h': 'change1h',
  '24h': 'change24h',
  '7d': 'change7d',
  '30d': 'change30d',
} as const;

export const changeOver = (quote: MarketQuote, window: Window): number | null =>
  quote[CHANGES[window]];

const UNRANKED = Number.MAX_SAFE_INTEGER;

/** Ages count from the fetch, so a cached list ranks the same offline. */
export function rankMovers(
  { quotes, fetchedAt }: QuoteList,
  { side, window, pool }: MoversChoice,
  isHeld: (coinId: string) => boolean,
): Movers {
  const freshSince = toEpochMs(fetchedAt) - DAY_MS;
  const qualifies = (quote: MarketQuote) =>
    (quote.updatedAt ?? 0) >= freshSince &&
    ((quote.volumeInr ?? 0) >= LEAST_VOLUME_INR || isHeld(quote.coinId)) &&
    !isPegged(quote.coinId);

  const sign = side === 'gainers' ? 1 : -1;
  const lastRank = pool === 'top100' ? 100 : UNRANKED;
  const moved = quotes
    .map(quote => ({
      quote,
      size: sign * (changeOver(quote, window) ?? 0),
      rank: quote.rank ?? UNRANKED,
    }))
    .filter(
      move =>
        move.size > 0 && move.rank <= lastRank && move.quote.priceInr !== null,
    )
    .sort((a, b) => b.size - a.size || a.rank - b.rank)
    .map(move => move.quote);
  return {
    ranked: moved.filter(qualifies).slice(0, MOST_MOVERS),
    leftOut: moved.filter(quote => !qualifies(quote)),
  };
}
