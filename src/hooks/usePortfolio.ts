import { useMemo } from 'react';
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
  const prices = usePrices(coinIds);
  const { priceOf, quoteOf } = prices;
  const figures = useMemo(
    () => ({
      ...valuePortfolio(books, priceOf),
      allocation: allocate(books, priceOf),
      move: dayMove(openBooks(books), quoteOf),
      realized: realizedIn(books, year),
    }),
    [books, priceOf, quoteOf, year],
  );
  return { ...figures, year, coinIds, prices };
}

export type LivePortfolio = ReturnType<typeof usePortfolio>;
