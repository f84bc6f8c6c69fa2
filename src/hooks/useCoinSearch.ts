import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { HOUR_MS } from '../core/calendar';
import { coinName, KNOWN_COINS } from '../core/coins';
import { onceEach } from '../core/market/quotes';
import {
  indexCoins,
  listedMatch,
  searchCoins,
  type SearchScope,
} from '../core/market/search';
import type { Coin } from '../models/market';
import { useMarket, usePoll } from './usePoll';
import { useLedger, useStores } from './useStores';

const BUNDLED: Coin[] = KNOWN_COINS.map(({ id, ticker, name }) => ({
  coinId: id,
  symbol: ticker,
  name,
}));

function useSearchScope(): SearchScope {
  const { market } = useStores();
  const { coinList } = market;
  const books = useLedger(state => state.books);
  const top = useMarket(state => (state.top ?? state.movers)?.quotes);
  const all = useStore(coinList, state => state.all);

  // Offline the poll asks nothing, and the stored list is still wanted.
  useEffect(() => void coinList.load(), [coinList]);
  usePoll(['coins'], coinList.refresh, { everyMs: HOUR_MS });
  // The top list is what ranks coins that share a ticker.
  usePoll(['ranks'], () => market.refreshTop(), { enabled: !top });

  return useMemo(() => {
    const ranked = onceEach<Coin>([...(top ?? []), ...BUNDLED]);
    const own = Array.from(books.values(), ({ coinId, symbol }) => ({
      coinId,
      symbol,
      name:
        ranked.find(coin => coin.coinId === coinId)?.name ??
        coinName({ coinId, symbol }),
    }));
    return { own: indexCoins(own), ranked: indexCoins(ranked), all };
  }, [all, books, top]);
}

/** Coins by ticker or name, the ledger's first. The text stays on the phone. */
export function useCoinSearch(text: string): Coin[] {
  const scope = useSearchScope();
  return useMemo(() => searchCoins(scope, text), [scope, text]);
}

/** The best-ranked listed coin with this ticker, if any. */
export function useListedMatch(ticker: string): Coin | undefined {
  const scope = useSearchScope();
  return useMemo(() => listedMatch(scope, ticker), [scope, ticker]);
}
