import { createContext, use, useMemo } from 'react';
import { openBooks } from '../../core/fifo';
import { livePortfolio } from '../../core/portfolio';
import { usePrices } from '../../hooks/usePrices';
import { useLedger } from '../../hooks/useStores';

/** The ledger's holdings at the latest prices. */
export function useValuation() {
  const books = useLedger(ledger => ledger.coins);
  const prices = usePrices(openBooks(books).map(book => book.coinId));
  return useMemo(
    () => ({ ...livePortfolio(books, prices.quoteOf), prices }),
    [books, prices],
  );
}

type LivePortfolio = ReturnType<typeof useValuation>;

export const PortfolioContext = createContext<LivePortfolio | null>(null);

/** Its caller is redrawn on every price tick, so only the figures call it. */
export const useLivePortfolio = (): LivePortfolio => use(PortfolioContext)!;
