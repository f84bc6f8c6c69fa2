import { createContext, use, useMemo } from 'react';
import { livePortfolio, positionsOf } from '../../core/portfolio';
import { usePrices } from '../../hooks/usePrices';
import { useLedger } from '../../hooks/useStores';

/** The ledger's holdings at the latest prices. */
export function useValuation() {
  const coins = useLedger(ledger => ledger.coins);
  const positions = useMemo(() => positionsOf(coins), [coins]);
  const prices = usePrices(positions.map(({ coin }) => coin.coinId));
  return useMemo(
    () => ({ ...livePortfolio(positions, prices), prices }),
    [positions, prices],
  );
}

type LivePortfolio = ReturnType<typeof useValuation>;

export const PortfolioContext = createContext<LivePortfolio | null>(null);

/** Its caller is redrawn on every price tick, so only the figures call it. */
export const useLivePortfolio = (): LivePortfolio => use(PortfolioContext)!;
