import {
  readChart,
  readCoins,
  readQuotes,
  readTrending,
} from '../../core/market/answers';
import { isProviderId, PAGE_SIZE, unpriced } from '../../core/market/quotes';
import type { MarketQuote } from '../../models/market';
import type { Clock } from '../clock';
import { withBackOff } from './backOff';
import {
  PriceError,
  type Params,
  type PriceSource,
  type Transport,
} from './types';

const IDS_PER_REQUEST = 100;

const MARKET_PARAMS = {
  vs_currency: 'inr',
  per_page: String(PAGE_SIZE),
  precision: 'full',
  price_change_percentage: '1h,24h,7d',
};

/** Speaks the dialect of docs/prices.md over any transport. */
export function createPriceSource(
  transport: Transport,
  clock: Clock,
): PriceSource {
  const send = withBackOff(transport, clock);

  async function get<Value>(
    path: string,
    params: Params,
    read: (body: unknown) => Value | null,
  ): Promise<Value> {
    const { status, body } = await send(path, params);
    const value = status === 200 ? read(body) : null;
    if (value === null) {
      throw new PriceError('failed');
    }
    return value;
  }

  const markets = (params: Params) =>
    get('/coins/markets', { ...MARKET_PARAMS, ...params }, body =>
      readQuotes(body, clock.now()),
    );

  async function list(page: number) {
    const found = await markets({ page: String(page) });
    if (page === 1 && found.length === 0) {
      throw new PriceError('failed');
    }
    return found;
  }

  async function quotes(coinIds: readonly string[]) {
    const ids = coinIds.filter(isProviderId);
    const found: MarketQuote[] = [];
    for (let start = 0; start < ids.length; start += IDS_PER_REQUEST) {
      const batch = await markets({
        ids: ids.slice(start, start + IDS_PER_REQUEST).join(','),
        include_rehypothecated: 'true',
      });
      found.push(...batch);
    }
    return found;
  }

  return {
    list,
    quotes,
    movers: () => list(1),
    coins: () => get('/coins/list', {}, readCoins),

    async trending() {
      const coins = await get('/search/trending', {}, readTrending);
      const priced = await quotes(coins.map(coin => coin.coinId));
      if (priced.length === 0) {
        throw new PriceError('failed');
      }
      return coins.map(
        coin =>
          priced.find(quote => quote.coinId === coin.coinId) ?? unpriced(coin),
      );
    },

    chart7d: async coinId =>
      isProviderId(coinId)
        ? get(
            `/coins/${coinId}/market_chart`,
            { vs_currency: 'inr', days: '7' },
            readChart,
          )
        : [],
  };
}
