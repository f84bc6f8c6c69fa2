import { useMemo } from 'react';
import type { Books } from '../models/book';
import { useLedger } from './useStores';
import { useLedgerRead } from './useLedgerRead';

/**
 * These coins' trades, lots and disposals, or every coin's; undefined while
 * they load. A coin with no trade has no book.
 */
export function useBooks(coinIds?: readonly string[]): Books | undefined {
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const coins = useLedger(ledger => ledger.coins);
  const loaded = useLedger(ledger => ledger.loadedBooks);
  const key = coinIds && JSON.stringify(coinIds);
  const wanted = useMemo(
    () =>
      key
        ? (JSON.parse(key) as string[]).filter(coinId => coins.has(coinId))
        : Array.from(coins.keys()),
    [coins, key],
  );
  const isLoaded = wanted.every(coinId => loaded.has(coinId));
  useLedgerRead(
    useMemo(
      () =>
        isLoaded ? undefined : async turn => void (await turn.books(wanted)),
      [isLoaded, wanted],
    ),
  );
  return useMemo(
    () =>
      isReady && isLoaded
        ? new Map(wanted.map(coinId => [coinId, loaded.get(coinId)!]))
        : undefined,
    // Another coin's loading changes `loaded`, and none of these books.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [isReady, isLoaded, wanted],
  );
}
