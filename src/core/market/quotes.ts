import type { Coin, MarketQuote, Quote } from '../../models/market';
import { fromQuote, quotient, type Decimal } from '../money';

export const PAGE_SIZE = 250;
// Every open page is asked for again at each poll. Search reaches the rest.
const MOST_PAGES = 4;

/** A page with a few rows dropped still counts as a full one. */
export const mayHaveMore = (quotes: readonly Quote[], pages: number): boolean =>
  pages < MOST_PAGES && quotes.length > (pages - 0.5) * PAGE_SIZE;

/** Only a provider's kind of id is sent: an unlisted coin's holds the user's text. */
export const isProviderId = (coinId: string): boolean =>
  /^[\w-]+$/.test(coinId);

export const unpriced = ({ coinId, symbol, name }: Coin): MarketQuote => ({
  coinId,
  symbol,
  name,
  priceInr: null,
  change1h: null,
  change24h: null,
  change7d: null,
  marketCapInr: null,
  volumeInr: null,
  rank: null,
  updatedAt: null,
});

export const priceIn = (quote: Quote | undefined): Decimal | null =>
  quote?.priceInr ? fromQuote(quote.priceInr) : null;

/** Keeps each coin's first place. Ranks shift between pages, so coins repeat. */
export function onceEach<Item extends Coin>(coins: readonly Item[]): Item[] {
  const seen = new Set<string>();
  return coins.filter(({ coinId }) => !seen.has(coinId) && seen.add(coinId));
}

/** What a move of so many percent, ending at this price, did to a holding. */
export function moveInr(
  quantity: Decimal,
  price: Decimal | null,
  percent: number | null,
): Decimal | null {
  if (!price || percent === null || percent <= -100) {
    return null;
  }
  const change = fromQuote(percent);
  return quotient(quantity.times(price).times(change), change.plus(100), 2);
}
