import { createStore } from 'zustand/vanilla';
import {
  NO_PRICES,
  reviveCache,
  storedCache,
  withQuotes,
} from '../core/market/cache';
import { onceEach } from '../core/market/quotes';
import { nextTrending } from '../core/market/trending';
import type { MarketQuote, PriceCache, QuoteList } from '../models/market';
import { PriceError } from '../services/prices/types';
import type { StoreContext } from './context';
import { createCoinListStore } from './marketCoins';
import { DONE } from './outcome';
import { createQueue } from './queue';

// Apart, so that a sample price is never shown as a real one.
const CACHE_KEYS = { real: 'priceCache', sample: 'samplePriceCache' };

export interface MarketState extends PriceCache {
  /** Counts erasures, so that nothing asked for before one outlives it. */
  erasures: number;
}

/** The PriceCache. A refresh that fails throws a PriceError and changes nothing. */
export function createMarketStore({ services, ledger }: StoreContext) {
  const { clock, preferences } = services;
  const { source, kind } = services.market;
  const key = kind === 'sample' ? CACHE_KEYS.sample : CACHE_KEYS.real;
  const store = createStore<MarketState>(() => ({ ...NO_PRICES, erasures: 0 }));
  const inTurn = createQueue();

  let loading: Promise<void> | undefined;
  const load = () =>
    (loading ??= preferences
      .read(key)
      .then(stored => store.setState(reviveCache(stored))));

  async function refresh(
    ask: () => Promise<MarketQuote[]>,
    place?: (list: QuoteList, cache: PriceCache) => Partial<PriceCache>,
    askedIds: readonly string[] = [],
  ) {
    const { erasures } = store.getState();
    await load();
    const list = { quotes: await ask(), fetchedAt: clock.now() };
    const state = store.getState();
    if (state.erasures !== erasures) {
      return;
    }
    const { books } = ledger.getState();
    store.setState({
      ...place?.(list, state),
      byCoin: withQuotes(state.byCoin, list, askedIds, id => books.has(id)),
    });
    // Prices that could not be stored are still right to show.
    await inTurn(() =>
      preferences.write(key, storedCache(store.getState())),
    ).catch(() => {});
  }

  async function askQuotes(coinIds: readonly string[]) {
    const quotes = await source.quotes(coinIds);
    const { byCoin } = store.getState();
    if (quotes.length === 0 && coinIds.some(id => byCoin.get(id)?.quote)) {
      throw new PriceError('failed');
    }
    return quotes;
  }

  async function askPages(count: number) {
    const pages = Array.from({ length: count }, (_, index) =>
      source.list(index + 1),
    );
    return onceEach((await Promise.all(pages)).flat());
  }

  return {
    ...store,
    coinList: createCoinListStore(services),
    load,

    refreshQuotes: (coinIds: readonly string[]) =>
      refresh(() => askQuotes(coinIds), undefined, coinIds),
    refreshTop: (pages = 1) =>
      refresh(
        () => askPages(pages),
        top => ({ top }),
      ),
    refreshMovers: () => refresh(source.movers, movers => ({ movers })),
    refreshTrending: () =>
      refresh(source.trending, (list, { trending }) => ({
        trending: nextTrending(trending, list),
      })),

    /** The cache names the coins that were held, so it goes with the trades. */
    async erase() {
      await load();
      store.setState(({ erasures }) => ({
        ...NO_PRICES,
        erasures: erasures + 1,
      }));
      await inTurn(() =>
        Promise.all(
          Object.values(CACHE_KEYS).map(each => preferences.remove(each)),
        ),
      );
      return DONE;
    },
  };
}
