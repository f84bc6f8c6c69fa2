import type { Answer, Params } from '../types';
import { SAMPLE_COINS, SAMPLE_TRENDING, type SampleCoin } from './coins';
import { sampleChart, sampleSparkline } from './history';

export const SAMPLE_FAULTS = [
  'delay',
  'hang',
  'error',
  'rateLimit',
  'partial',
] as const;
export type SampleFault = (typeof SAMPLE_FAULTS)[number];

const DELAYS_MS = { delay: 2000, hang: 60_000 };

export const RATE_LIMITED: Answer = {
  status: 429,
  body: { status: { error_code: 429 } },
  retryAfterSec: 90,
};

const named = ({ id, symbol, name }: SampleCoin) => ({ id, symbol, name });

function markets(coins: SampleCoin[], params: Params, now: string) {
  const ids = params.ids?.split(',');
  const size = Number(params.per_page ?? 100);
  const start = (Number(params.page ?? 1) - 1) * size;
  return coins
    .filter(coin => !ids || ids.includes(coin.id))
    .slice(start, start + size)
    .map(coin => ({
      ...coin,
      last_updated: now,
      ...(params.sparkline === 'true' && {
        sparkline_in_7d: { price: sampleSparkline(coin) },
      }),
    }));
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
      return coin && { prices: sampleChart(coin, Number(params.days), now) };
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
    return RATE_LIMITED;
  }
  if (fault === 'delay' || fault === 'hang') {
    await new Promise(resolve => setTimeout(resolve, DELAYS_MS[fault]));
  }
  const coins = SAMPLE_COINS.filter(
    (_, index) => fault !== 'partial' || index % 2 === 0,
  );
  const body = bodyFor(coins, path, params, now);
  return body
    ? { status: 200, body }
    : { status: 404, body: { error: 'Not found' } };
}
