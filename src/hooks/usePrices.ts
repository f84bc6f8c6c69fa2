import { useCallback, useMemo } from 'react';
import { oldestFetch } from '../core/market/cache';
import { isProviderId, priceIn } from '../core/market/quotes';
import { useMarket, usePoll } from './usePoll';
import { useStores } from './useStores';

/** Live prices of these coins, from the cache until the source answers. */
export function usePrices(coinIds: readonly string[]) {
  const { market } = useStores();
  const byCoin = useMarket(state => state.byCoin);
  // Sorted, so that the order of a request says nothing of a holding's size.
  const ids = Array.from(new Set(coinIds)).filter(isProviderId).sort();
  const { fault, isPending, refresh } = usePoll(
    ['quotes', ids],
    () => market.refreshQuotes(ids),
    { enabled: ids.length > 0 },
  );
  const quoteOf = useCallback(
    (coinId: string) => byCoin.get(coinId)?.quote ?? undefined,
    [byCoin],
  );
  const priceOf = useCallback(
    (coinId: string) => priceIn(quoteOf(coinId)),
    [quoteOf],
  );
  const isLoading = isPending && ids.some(id => !byCoin.has(id));
  const fetchedAt = oldestFetch(byCoin, ids);
  return useMemo(
    () => ({ priceOf, quoteOf, isLoading, fetchedAt, fault, refresh }),
    [priceOf, quoteOf, isLoading, fetchedAt, fault, refresh],
  );
}
