import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { HOUR_MS } from '../core/calendar';
import { coinName } from '../core/coins';
import {
  indexCoins,
  listedMatch,
  rankedCoins,
  searchCoins,
  type CoinIndex,
} from '../core/market/search';
import type { Coin, QuotesByCoin } from '../models/market';
import { useMarket, usePoll, type Poll } from './usePoll';
import { useLedger, useStores } from './useStores';

// Shared, since an import's preview searches once for each unknown ticker.
const rankedIndexes = new WeakMap<QuotesByCoin, CoinIndex>();

function rankedIndex(byCoin: QuotesByCoin): CoinIndex {
  const index = rankedIndexes.get(byCoin) ?? indexCoins(rankedCoins(byCoin));
  rankedIndexes.set(byCoin, index);
  return index;
}

function useSearchScope() {
  const { market } = useStores();
  const { coinList } = market;
  const summaries = useLedger(state => state.coins);
  const byCoin = useMarket(state => state.byCoin);
  const hasTop = useMarket(state => state.top !== null);
  const all = useStore(coinList, state => state.all);

  // Offline the poll asks nothing, and the stored list is still wanted.
  useEffect(() => void coinList.load(), [coinList]);
  const poll = usePoll(['coins'], coinList.refresh, { everyMs: HOUR_MS });
  // The top list is what ranks coins that share a ticker.
  usePoll(['top', 1], () => market.refreshTop(), { enabled: !hasTop });

  const scope = useMemo(() => {
    const own = Array.from(summaries.values(), ({ coinId, symbol }) => ({
      coinId,
      symbol,
      name: byCoin.get(coinId)?.quote?.name ?? coinName({ coinId, symbol }),
    }));
    return { own: indexCoins(own), ranked: rankedIndex(byCoin), all };
  }, [all, summaries, byCoin]);
  return { scope, poll };
}

export interface CoinSearch {
  coins: Coin[];
  /** The request for the list of all coins, while the search goes without it. */
  missingList: Poll | undefined;
}

/** Coins by ticker, name, id or former ticker. The text stays on the phone. */
export function useCoinSearch(text: string): CoinSearch {
  const { scope, poll } = useSearchScope();
  const coins = useMemo(() => searchCoins(scope, text), [scope, text]);
  return {
    coins,
    missingList: scope.all.coins.length === 0 ? poll : undefined,
  };
}

/** The best-ranked listed coin with this ticker, if any. */
export function useListedMatch(ticker: string): Coin | undefined {
  const { scope } = useSearchScope();
  return useMemo(() => listedMatch(scope, ticker), [scope, ticker]);
}
