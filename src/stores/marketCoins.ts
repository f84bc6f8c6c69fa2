import { createStore } from 'zustand/vanilla';
import { DAY_MS, toEpochMs } from '../core/calendar';
import { indexCoins } from '../core/market/search';
import type { CoinList } from '../services/prices/types';
import type { Services } from '../services/types';
import { createQueue } from './queue';

const KEEP_MS = 7 * DAY_MS;

/** Every listed coin, for search. It is read when a search first needs it. */
export function createCoinListStore({ market, clock }: Services) {
  const store = createStore(() => ({ all: indexCoins([]), fetchedAt: '' }));
  const inTurn = createQueue();
  const publish = ({ coins, fetchedAt }: CoinList) =>
    store.setState({ all: indexCoins(coins), fetchedAt });

  const load = () =>
    inTurn(async () => {
      if (!store.getState().fetchedAt) {
        const stored = await market.file.readCoins().catch(() => null);
        if (stored) {
          publish(stored);
        }
      }
    });

  /** Asks the source only when the stored list is over a week old. */
  async function refresh() {
    await load();
    const { fetchedAt } = store.getState();
    if (fetchedAt && toEpochMs(clock.now()) - toEpochMs(fetchedAt) < KEEP_MS) {
      return;
    }
    const list = { coins: await market.source.coins(), fetchedAt: clock.now() };
    publish(list);
    // A list that could not be stored still serves until the app closes.
    await market.file.writeCoins(list).catch(() => {});
  }

  return { ...store, load, refresh };
}
