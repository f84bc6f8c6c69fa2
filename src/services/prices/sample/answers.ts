import { HOUR_MS, toEpochMs } from '../../../core/calendar';
import type { Answer, Params } from '../types';
import { SAMPLE_COINS, SAMPLE_TRENDING, type SampleCoin } from './coins';

export const SAMPLE_FAULTS = [
  'delay',
  'error',
  'rateLimit',
  'partial',
] as const;
export type SampleFault = (typeof SAMPLE_FAULTS)[number];

const DELAY_MS = 2000;
const CHART_HOURS = 7 * 24;

const named = ({ id, symbol, name }: SampleCoin) => ({ id, symbol, name });

function markets(coins: SampleCoin[], params: Params, now: string) {
  const ids = params.ids?.split(',');
  const size = Number(params.per_page ?? 100);
  const start = (Number(params.page ?? 1) - 1) * size;
  return coins
    .filter(coin => !ids || ids.includes(coin.id))
    .slice(start, start + size)
    .map(coin => ({ ...coin, last_updated: now }));
}

function chart(coin: SampleCoin, now: string) {
  const first = 1 / (1 + coin.price_change_percentage_7d_in_currency / 100);
  const prices = Array.from({ length: CHART_HOURS + 1 }, (_, hour) => {
    const hoursAgo = CHART_HOURS - hour;
    const trend = 1 + ((first - 1) * hoursAgo) / CHART_HOURS;
    const ripple =
      Math.sin(hoursAgo / 9) * 0.01 + Math.sin(hoursAgo / 2) * 0.003;
    return [
      toEpochMs(now) - hoursAgo * HOUR_MS,
      coin.current_price * (trend + ripple),
    ];
  });
  return { prices };
}

function bodyFor(
  coins: SampleCoin[],
  path: string,
  params: Params,
  now: string,
) {
  switch (path) {
    case '/coins/markets':
      return markets(coins, params, now);
    case '/coins/list':
      return coins.map(named);
    case '/search/trending':
      return { coins: SAMPLE_TRENDING.map(coin => ({ item: named(coin) })) };
    default: {
      const coin = coins.find(({ id }) => path === `/coins/${id}/market_chart`);
      return coin && chart(coin, now);
    }
  }
}

/** Answers as a provider would. `partial` leaves out every second coin. */
export async function sampleAnswer(
  path: string,
  params: Params,
  now: string,
  fault?: SampleFault,
): Promise<Answer> {
  if (fault === 'error') {
    return { status: 500, body: { error: 'Sample fault' } };
  }
  if (fault === 'rateLimit') {
    return {
      status: 429,
      body: { status: { error_code: 429 } },
      retryAfterSec: 90,
    };
  }
  if (fault === 'delay') {
    await new Promise(resolve => setTimeout(resolve, DELAY_MS));
  }
  const coins = SAMPLE_COINS.filter(
    (_, index) => fault !== 'partial' || index % 2 === 0,
  );
  const body = bodyFor(coins, path, params, now);
  return body
    ? { status: 200, body }
    : { status: 404, body: { error: 'Not found' } };
}
