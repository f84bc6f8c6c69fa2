import type {
  CachedQuote,
  MarketQuote,
  PriceCache,
  QuoteList,
  QuotesByCoin,
  TrendingList,
} from '../../models/market';
import { readInstant } from '../calendar';
import { compareText, isRecord } from '../collections';
import { unpriced } from './quotes';

// These are stored again at every price tick. The user's own coins all stay.
const MOST_ASKED = 150;

export const NO_PRICES: PriceCache = {
  byCoin: new Map(),
  asked: new Map(),
  top: null,
  laterPages: [],
  trending: null,
};

/** Adds an answer. A coin that was asked for and not returned loses its price. */
export function withQuotes(
  byCoin: QuotesByCoin,
  { quotes, fetchedAt }: QuoteList,
  askedIds: readonly string[] = [],
): Map<string, CachedQuote> {
  const next = new Map(byCoin);
  quotes.forEach(quote => next.set(quote.coinId, { quote, fetchedAt }));
  askedIds.forEach(coinId => {
    const before = byCoin.get(coinId);
    if (next.get(coinId) === before) {
      next.set(coinId, {
        quote: before?.quote ? unpriced(before.quote) : null,
        fetchedAt,
      });
    }
  });
  return next;
}

/** Adds an answer to a request by id. */
export function withAsked(
  cache: PriceCache,
  list: QuoteList,
  askedIds: readonly string[],
  isOwn: (coinId: string) => boolean,
): Pick<PriceCache, 'byCoin' | 'asked'> {
  const byCoin = withQuotes(cache.byCoin, list, askedIds);
  const asked = new Map(cache.asked);
  askedIds.forEach(coinId => asked.set(coinId, byCoin.get(coinId)!));
  if (asked.size > MOST_ASKED) {
    Array.from(asked)
      .filter(
        ([id, { fetchedAt }]) => fetchedAt !== list.fetchedAt && !isOwn(id),
      )
      .sort((a, b) => compareText(a[1].fetchedAt, b[1].fetchedAt))
      .slice(0, asked.size - MOST_ASKED)
      .forEach(([coinId]) => asked.delete(coinId));
  }
  return { byCoin, asked };
}

/** Several prices are only as fresh as the oldest of them. */
export const oldestFetch = (
  byCoin: QuotesByCoin,
  coinIds: readonly string[],
): string | undefined =>
  coinIds
    .map(coinId => byCoin.get(coinId))
    .filter(cached => cached?.quote?.priceInr)
    .map(cached => cached!.fetchedAt)
    .sort()[0];

// Stored in two parts, so that a price tick does not write the lists again.
export const storedQuotes = ({ asked }: PriceCache) => ({
  byCoin: Object.fromEntries(asked),
});

export const storedLists = ({ top, laterPages, trending }: PriceCache) => ({
  top,
  laterPages,
  trending,
});

const BLANK = unpriced({ coinId: '', symbol: '', name: '' });

/** A figure that was not stored is unknown. */
function reviveQuote(stored: unknown): MarketQuote | undefined {
  const quote: Record<string, unknown> = {
    ...BLANK,
    ...(isRecord(stored) && stored),
  };
  const isSound = Object.entries(BLANK).every(([key, blank]) =>
    blank === null
      ? quote[key] === null || typeof quote[key] === 'number'
      : typeof quote[key] === 'string',
  );
  return isSound && quote.coinId
    ? (quote as unknown as MarketQuote)
    : undefined;
}

const isFetched = (
  value: unknown,
): value is Record<string, unknown> & { fetchedAt: string } =>
  isRecord(value) && readInstant(String(value.fetchedAt)) !== null;

function reviveList(stored: unknown): QuoteList | null {
  if (!isFetched(stored) || !Array.isArray(stored.quotes)) {
    return null;
  }
  const quotes = stored.quotes.map(reviveQuote);
  return quotes.every(quote => quote !== undefined)
    ? { quotes, fetchedAt: stored.fetchedAt }
    : null;
}

function reviveTrending(stored: unknown): TrendingList | null {
  const list = reviveList(stored);
  return list && isRecord(stored) && Array.isArray(stored.previousIds)
    ? { ...list, previousIds: stored.previousIds }
    : null;
}

function reviveAsked(stored: unknown): Map<string, CachedQuote> {
  const asked = new Map<string, CachedQuote>();
  Object.entries(isRecord(stored) ? stored : {}).forEach(([coinId, entry]) => {
    if (isFetched(entry)) {
      const quote = entry.quote === null ? null : reviveQuote(entry.quote);
      if (quote !== undefined) {
        asked.set(coinId, { quote, fetchedAt: entry.fetchedAt });
      }
    }
  });
  return asked;
}

/** Whatever is sound in the stored parts of a cache. */
export function reviveCache(parts: readonly unknown[]): PriceCache {
  const stored: Record<string, unknown> = Object.assign(
    {},
    ...parts.filter(isRecord),
  );
  const asked = reviveAsked(stored.byCoin);
  const top = reviveList(stored.top);
  const laterPages = (Array.isArray(stored.laterPages) ? stored.laterPages : [])
    .map(reviveList)
    .filter(page => page !== null);
  const trending = reviveTrending(stored.trending);

  const byCoin = new Map(asked);
  [top, ...laterPages, trending].forEach(list =>
    list?.quotes.forEach(quote => {
      if (list.fetchedAt > (byCoin.get(quote.coinId)?.fetchedAt ?? '')) {
        byCoin.set(quote.coinId, { quote, fetchedAt: list.fetchedAt });
      }
    }),
  );
  return { byCoin, asked, top, laterPages, trending };
}
