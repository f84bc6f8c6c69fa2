import {
  readChart,
  readCoins,
  readQuotes,
  readSparklines,
  readTrending,
} from '../../core/market/answers';
import { isProviderId, PAGE_SIZE, unpriced } from '../../core/market/quotes';
import type { MarketQuote } from '../../models/market';
import type { Clock } from '../clock';
import { withBackOff } from './backOff';
import { createLanes } from './lanes';
import {
  PriceError,
  type Answer,
  type Lane,
  type Params,
  type PriceSource,
  type Transport,
} from './types';

const IDS_PER_REQUEST = 100;

const MARKET_PARAMS = {
  vs_currency: 'inr',
  per_page: String(PAGE_SIZE),
  precision: 'full',
  price_change_percentage: '1h,24h,7d,30d',
};

const byIds = (ids: readonly string[]) => ({
  ids: ids.join(','),
  include_rehypothecated: 'true',
});

type Reader<Value> = (body: unknown) => Value | null;

function valueOf<Value>({ status, body }: Answer, read: Reader<Value>): Value {
  const value = status === 200 ? read(body) : null;
  if (value === null) {
    throw new PriceError('failed');
  }
  return value;
}

/** Speaks the dialect of docs/prices.md over any transport. */
export function createPriceSource(
  transport: Transport,
  clock: Clock,
  requestsPerMinute: number,
): PriceSource {
  const inLane = createLanes(clock, requestsPerMinute);
  const sendNow = withBackOff(transport, clock);
  const send = (lane: Lane, path: string, params: Params) =>
    inLane(lane, () => sendNow(path, params));

  const get = async <Value>(
    path: string,
    params: Params,
    read: Reader<Value>,
  ) => valueOf(await send('live', path, params), read);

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
      const batch = await markets(
        byIds(ids.slice(start, start + IDS_PER_REQUEST)),
      );
      found.push(...batch);
    }
    return found;
  }

  return {
    list,
    quotes,
    coins: () => get('/coins/list', {}, readCoins),

    async trending() {
      const coins = await get('/search/trending', {}, readTrending);
      const priced = await quotes(coins.map(coin => coin.coinId));
      return coins.map(
        coin =>
          priced.find(quote => quote.coinId === coin.coinId) ?? unpriced(coin),
      );
    },

    async sparklines(coinIds) {
      const ids = coinIds.filter(isProviderId).slice(0, IDS_PER_REQUEST);
      if (ids.length === 0) {
        return new Map();
      }
      const params = { vs_currency: 'inr', sparkline: 'true', ...byIds(ids) };
      return valueOf(
        await send('opened', '/coins/markets', params),
        readSparklines,
      );
    },

    async chart(coinId, days, lane) {
      if (!isProviderId(coinId)) {
        return [];
      }
      const answer = await send(lane, `/coins/${coinId}/market_chart`, {
        vs_currency: 'inr',
        days: String(days),
      });
      return answer.status === 404 ? [] : valueOf(answer, readChart);
    },
  };
}
