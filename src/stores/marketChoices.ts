import { readAmount } from '../core/money';
import type { Coin } from '../models/market';
import type { StoreContext } from './context';

/** The watchlist and the user's own prices. They are stored with the ledger, and so backed up. */
export function createMarketChoices({ ledger }: StoreContext) {
  return {
    watch: ({ coinId, symbol, name }: Coin, isWatched: boolean) =>
      ledger.change(
        isWatched
          ? { put: { watchlist: [{ id: coinId, symbol, name }] } }
          : { remove: { watchlist: [coinId] } },
      ),

    async setOwnPrice(coinId: string, typed: string) {
      const reading = readAmount(typed);
      if (reading.error) {
        return { status: 'invalid' as const, error: reading.error };
      }
      return ledger.act(({ commit, now }) =>
        commit({
          put: {
            ownPrices: [{ id: coinId, priceInr: reading.amount, setAt: now }],
          },
        }),
      );
    },

    removeOwnPrice: (coinId: string) =>
      ledger.change({ remove: { ownPrices: [coinId] } }),
  };
}
