import type { MarketQuote, QuoteList } from '../../models/market';
import { DAY_MS, toEpochMs } from '../calendar';
import { isPegged } from './pegged';

export const SIDES = ['gainers', 'losers'] as const;
export const WINDOWS = ['1h', '24h', '7d'] as const;
export const POOLS = ['top100', 'top250', 'mine'] as const;
export type Window = (typeof WINDOWS)[number];

export const MOST_MOVERS = 20;
/** ₹50 lakh in a day. Below it, one small order can make a huge move. */
export const LEAST_VOLUME_INR = 5_000_000;

export interface MoversChoice {
  side: (typeof SIDES)[number];
  window: Window;
  pool: (typeof POOLS)[number];
}

export const changeOver = (quote: MarketQuote, window: Window): number | null =>
  window === '24h'
    ? quote.change24h
    : window === '1h'
    ? quote.change1h
    : quote.change7d;

const UNRANKED = Number.MAX_SAFE_INTEGER;

/** Ages count from the fetch, so a cached list ranks the same offline. */
export function rankMovers(
  { quotes, fetchedAt }: QuoteList,
  { side, window, pool }: MoversChoice,
  isHeld: (coinId: string) => boolean,
): MarketQuote[] {
  const freshSince = toEpochMs(fetchedAt) - DAY_MS;
  const sign = side === 'gainers' ? 1 : -1;
  const lastRank = pool === 'top100' ? 100 : UNRANKED;
  const moves: { quote: MarketQuote; size: number; rank: number }[] = [];
  quotes.forEach(quote => {
    const size = sign * (changeOver(quote, window) ?? 0);
    const rank = quote.rank ?? UNRANKED;
    if (
      size > 0 &&
      rank <= lastRank &&
      quote.priceInr !== null &&
      (quote.updatedAt ?? 0) >= freshSince &&
      ((quote.volumeInr ?? 0) >= LEAST_VOLUME_INR || isHeld(quote.coinId)) &&
      !isPegged(quote.coinId)
    ) {
      moves.push({ quote, size, rank });
    }
  });
  return moves
    .sort((a, b) => b.size - a.size || a.rank - b.rank)
    .slice(0, MOST_MOVERS)
    .map(move => move.quote);
}
