import type {
  Coin,
  MarketQuote,
  PriceCache,
  Quote,
  QuoteList,
} from '../../models/market';
import { compareText } from '../collections';
import { fromQuote, type Decimal } from '../money';

export const PAGE_SIZE = 250;
// Every open page is asked for again at each poll. Search reaches the rest.
const MOST_PAGES = 4;

/** A page with a few rows dropped still counts as a full one. */
export const mayHaveMore = (quotes: readonly Quote[], pages: number): boolean =>
  pages < MOST_PAGES && quotes.length > (pages - 0.5) * PAGE_SIZE;

/** So many pages of the top list as one, as old as the oldest of them. */
export function topPages(
  { top, laterPages }: Pick<PriceCache, 'top' | 'laterPages'>,
  count: number,
): QuoteList | null {
  if (!top) {
    return null;
  }
  const pages = [top, ...laterPages].slice(0, count);
  return {
    quotes: onceEach(pages.flatMap(page => page.quotes)),
    fetchedAt: pages.map(page => page.fetchedAt).sort()[0]!,
  };
}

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
  change30d: null,
  marketCapInr: null,
  volumeInr: null,
  rank: null,
  updatedAt: null,
});

export const priceIn = (quote: Quote | undefined): Decimal | null =>
  quote?.priceInr ? fromQuote(quote.priceInr) : null;

export const byMarketCap = (a: Quote, b: Quote): number =>
  (b.marketCapInr ?? 0) - (a.marketCapInr ?? 0) || compareText(a.name, b.name);

/** Keeps each coin's first place. Ranks shift between pages, so coins repeat. */
export function onceEach<Item extends Coin>(coins: readonly Item[]): Item[] {
  const seen = new Set<string>();
  return coins.filter(({ coinId }) => !seen.has(coinId) && seen.add(coinId));
}

/** The part of this value that came from a move of so many percent. */
export const moveOf = (value: number, percent: number | null): number | null =>
  percent === null || percent <= -100
    ? null
    : (value * percent) / (100 + percent);

/** What a move of so many percent, ending at this price, did to a holding. */
export function moveInr(
  quantity: Decimal,
  price: number | null,
  percent: number | null,
): Decimal | null {
  const move = price && moveOf(quantity.toNumber() * price, percent);
  return move === null ? null : fromQuote(move);
}
