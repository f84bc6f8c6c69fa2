import { useDeferredValue, useMemo } from 'react';
import { openBooks } from '../core/fifo';
import {
  allocate,
  dayMove,
  realizedIn,
  valuePortfolio,
} from '../core/portfolio';
import { useCurrentTaxYear } from './useCurrentTaxYear';
import { usePrices } from './usePrices';
import { useLedger } from './useStores';

/** The ledger's holdings at the latest prices. */
export function usePortfolio() {
  const books = useLedger(ledger => ledger.books);
  const year = useCurrentTaxYear();
  const coinIds = useMemo(
    () => openBooks(books).map(book => book.coinId),
    [books],
  );
  // Deferred, so that drawing new prices gives way to a scroll or a tap.
  const prices = useDeferredValue(usePrices(coinIds));
  return useMemo(
    () => ({
      ...valuePortfolio(books, prices.priceOf),
      allocation: allocate(books, prices.priceOf),
      move: dayMove(openBooks(books), prices.quoteOf),
      realized: realizedIn(books, year),
      year,
      coinIds,
      prices,
    }),
    [books, coinIds, prices, year],
  );
}

export type LivePortfolio = ReturnType<typeof usePortfolio>;
