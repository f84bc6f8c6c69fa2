import { createStore } from 'zustand/vanilla';
import {
  NO_PRICES,
  reviveCache,
  storedLists,
  storedQuotes,
  withAsked,
  withQuotes,
} from '../core/market/cache';
import { nextTrending } from '../core/market/trending';
import type { MarketQuote, PriceCache, QuoteList } from '../models/market';
import type { StoreContext } from './context';
import { createChartStore } from './marketCharts';
import { createMarketChoices } from './marketChoices';
import { createCoinListStore } from './marketCoins';
import { DONE } from './outcome';
import { createQueue } from './queue';

// Apart, so that a sample price is never shown as a real one.
const REAL_KEYS = { quotes: 'priceCache', lists: 'priceLists' };
const SAMPLE_KEYS = { quotes: 'samplePriceCache', lists: 'samplePriceLists' };
const STORED = { quotes: storedQuotes, lists: storedLists };

export interface MarketState extends PriceCache {
  /** Counts erasures, so that nothing asked for before one outlives it. */
  erasures: number;
}

/** The PriceCache. A refresh that fails throws a PriceError and changes nothing. */
export function createMarketStore(context: StoreContext) {
  const { services, ledger } = context;
  const { clock, preferences } = services;
  const { source, kind } = services.market;
  const keys = kind === 'sample' ? SAMPLE_KEYS : REAL_KEYS;
  const store = createStore<MarketState>(() => ({ ...NO_PRICES, erasures: 0 }));
  const charts = createChartStore(services);
  const inTurn = createQueue();

  let loading: Promise<void> | undefined;
  const load = () =>
    (loading ??= Promise.all(
      Object.values(keys).map(key => preferences.read(key)),
    ).then(parts => store.setState(reviveCache(parts))));

  async function refresh(
    part: keyof typeof STORED,
    ask: () => Promise<MarketQuote[]>,
    place: (list: QuoteList, cache: PriceCache) => Partial<PriceCache>,
  ) {
    const { erasures } = store.getState();
    // Asked before anything is awaited, so that history finds it under way.
    const [quotes] = await Promise.all([ask(), load()]);
    const state = store.getState();
    if (state.erasures !== erasures) {
      return;
    }
    store.setState(place({ quotes, fetchedAt: clock.now() }, state));
    // Prices that could not be stored are still right to show.
    await inTurn(() =>
      preferences.write(keys[part], STORED[part](store.getState())),
    ).catch(() => {});
  }

  function isOwn(coinId: string) {
    const { coins, tables } = ledger.getState();
    return (
      coins.has(coinId) || tables.watchlist.some(({ id }) => id === coinId)
    );
  }

  const refreshList = (
    ask: () => Promise<MarketQuote[]>,
    place: (list: QuoteList, cache: PriceCache) => Partial<PriceCache>,
  ) =>
    refresh('lists', ask, (list, cache) => ({
      ...place(list, cache),
      byCoin: withQuotes(cache.byCoin, list),
    }));

  const refreshPage = (page: number) =>
    refreshList(
      () => source.list(page),
      (list, { laterPages }) =>
        page === 1
          ? { top: list }
          : {
              laterPages: Object.assign([...laterPages], { [page - 2]: list }),
            },
    );

  return {
    ...store,
    ...createMarketChoices(context),
    coinList: createCoinListStore(services),
    charts,
    dailyPrices: charts.dailyPrices,
    load,

    refreshQuotes: (coinIds: readonly string[]) =>
      refresh(
        'quotes',
        () => source.quotes(coinIds),
        (list, cache) => withAsked(cache, list, coinIds, isOwn),
      ),
    async refreshTop(pages = 1) {
      for (let page = 1; page <= pages; page++) {
        await refreshPage(page);
      }
    },
    refreshTrending: () =>
      refreshList(source.trending, (list, { trending }) => ({
        trending: nextTrending(trending, list),
      })),

    /** The cache names the coins that were held, so it goes with the trades. */
    async erase() {
      await load();
      const erasingCharts = charts.erase();
      store.setState(({ erasures }) => ({
        ...NO_PRICES,
        erasures: erasures + 1,
      }));
      const allKeys = [REAL_KEYS, SAMPLE_KEYS].flatMap(Object.values);
      await Promise.all([
        erasingCharts,
        inTurn(() => Promise.all(allKeys.map(key => preferences.remove(key)))),
      ]);
      return DONE;
    },
  };
}
