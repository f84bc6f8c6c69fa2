import { useMemo } from 'react';
import { oldestFetch } from '../core/market/cache';
import { isProviderId } from '../core/market/quotes';
import { pricesFrom } from '../core/portfolio';
import { useMarket, usePoll } from './usePoll';
import { useLedger, useStores } from './useStores';

/** Live prices of these coins, from the cache until the source answers, or else the user's own. */
export function usePrices(coinIds: readonly string[]) {
  const { market } = useStores();
  const byCoin = useMarket(state => state.byCoin);
  const ownPrices = useLedger(state => state.tables.ownPrices);
  // Sorted, so that the order of a request says nothing of a holding's size.
  const ids = Array.from(new Set(coinIds)).filter(isProviderId).sort();
  const { fault, isPending, refresh } = usePoll(
    ['quotes', ids],
    () => market.refreshQuotes(ids),
    { enabled: ids.length > 0 },
  );
  const prices = useMemo(
    () => pricesFrom(byCoin, ownPrices),
    [byCoin, ownPrices],
  );
  const isLoading = isPending && ids.some(id => !byCoin.has(id));
  const fetchedAt = oldestFetch(byCoin, ids);
  return useMemo(
    () => ({ ...prices, isLoading, fetchedAt, fault, refresh }),
    [prices, isLoading, fetchedAt, fault, refresh],
  );
}
