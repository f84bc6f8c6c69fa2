import type {
  CachedQuote,
  MarketQuote,
  PriceCache,
  QuoteList,
  TrendingList,
} from '../../models/market';
import { readInstant } from '../calendar';
import { compareText, isRecord } from '../collections';

// Keeps the stored cache well under Android's 2 MB for one value.
const MOST_COINS = 1500;

export const NO_PRICES: PriceCache = {
  byCoin: new Map(),
  top: null,
  movers: null,
  trending: null,
};

/** Adds an answer. A coin that was asked for and not returned loses its price. */
export function withQuotes(
  byCoin: PriceCache['byCoin'],
  { quotes, fetchedAt }: QuoteList,
  askedIds: readonly string[],
  isOwn: (coinId: string) => boolean,
): PriceCache['byCoin'] {
  const next = new Map(byCoin);
  askedIds.forEach(coinId => next.set(coinId, { quote: null, fetchedAt }));
  quotes.forEach(quote => next.set(quote.coinId, { quote, fetchedAt }));
  if (next.size > MOST_COINS) {
    Array.from(next)
      .filter(([coinId]) => !isOwn(coinId))
      .sort((a, b) => compareText(a[1].fetchedAt, b[1].fetchedAt))
      .slice(0, next.size - MOST_COINS)
      .forEach(([coinId]) => next.delete(coinId));
  }
  return next;
}

/** Several prices are only as fresh as the oldest of them. */
export const oldestFetch = (
  byCoin: PriceCache['byCoin'],
  coinIds: readonly string[],
): string | undefined =>
  coinIds
    .map(coinId => byCoin.get(coinId))
    .filter(cached => cached?.quote)
    .map(cached => cached!.fetchedAt)
    .sort()[0];

export const storedCache = ({ byCoin, top, movers, trending }: PriceCache) => ({
  byCoin: Object.fromEntries(byCoin),
  top,
  movers,
  trending,
});

const TEXTS = ['coinId', 'symbol', 'name'];
const FIGURES = [
  'priceInr',
  'change1h',
  'change24h',
  'change7d',
  'marketCapInr',
  'volumeInr',
  'rank',
  'updatedAt',
];

const isQuote = (value: unknown): value is MarketQuote =>
  isRecord(value) &&
  TEXTS.every(key => typeof value[key] === 'string') &&
  FIGURES.every(key => value[key] === null || typeof value[key] === 'number');

const isFetched = (value: unknown): value is Record<string, unknown> =>
  isRecord(value) && readInstant(String(value.fetchedAt)) !== null;

const isList = (value: unknown): value is QuoteList =>
  isFetched(value) &&
  Array.isArray(value.quotes) &&
  value.quotes.every(isQuote);

const isTrending = (value: unknown): value is TrendingList =>
  isRecord(value) && Array.isArray(value.previousIds) && isList(value);

const isEntry = (entry: [string, unknown]): entry is [string, CachedQuote] =>
  isFetched(entry[1]) && (entry[1].quote === null || isQuote(entry[1].quote));

/** Whatever is sound in a stored cache. */
export function reviveCache(stored: unknown): PriceCache {
  if (!isRecord(stored)) {
    return NO_PRICES;
  }
  const { byCoin, top, movers, trending } = stored;
  return {
    byCoin: new Map(
      Object.entries(isRecord(byCoin) ? byCoin : {}).filter(isEntry),
    ),
    top: isList(top) ? top : null,
    movers: isList(movers) ? movers : null,
    trending: isTrending(trending) ? trending : null,
  };
}
