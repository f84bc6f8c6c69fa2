import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clockAt, startApp } from '../../../jest/app';
import { nodeSql } from '../../../scripts/nodeSql';
import { limited, servePrices } from '../../../scripts/prices/server';
import { chartKey } from '../../stores/marketCharts';
import { memoryPreferences } from '../preferences/memory';
import { createMarketServices } from '.';
import { sampleAnswer } from './sample/answers';
import { SAMPLE_COINS } from './sample/coins';

const HELD = SAMPLE_COINS.slice(0, 30).map(coin => coin.id);
let provider, answers, clock, folder, intercept;

beforeEach(async () => {
  answers = [];
  intercept = () => undefined;
  clock = clockAt('2026-03-10T09:00:00.000Z');
  folder = mkdtempSync(join(tmpdir(), 'hisaab-history-'));
  const answer = limited(
    30,
    (path, params) => sampleAnswer(path, params, clock.now()),
    clock,
  );
  provider = await servePrices(async (path, params) => {
    const given = (await intercept(path)) ?? (await answer(path, params));
    answers.push({ path, params, status: given.status });
    return given;
  });
});
afterEach(async () => {
  await provider.close();
  rmSync(folder, { recursive: true });
});

async function start(config) {
  const needs = {
    clock,
    preferences: memoryPreferences(),
    openSql: nodeSql(folder),
  };
  const market = createMarketServices({
    ...needs,
    config: { PRICES_BASE_URL: provider.url, ...config },
  });
  return (await startApp({ ...needs, market })).market;
}
const histories = () =>
  answers.filter(({ path }) => path.endsWith('/market_chart'));
const pause = () => new Promise(resolve => setTimeout(resolve, 20));
async function until(isSo) {
  while (!isSo()) {
    await pause();
  }
}
const stored = (market, coinId, days) =>
  market.charts.getState().charts.get(chartKey(coinId, days));

test('30 coins’ history at 30 requests a minute holds up no live price, and comes once a day', async () => {
  const market = await start();
  const loading = market.charts.refreshDaily(HELD);
  await market.refreshQuotes(HELD);
  await until(() => histories().length === 17);

  await Promise.all([
    market.refreshQuotes(HELD),
    market.refreshTop(4),
    market.refreshTrending(),
  ]);
  expect(histories()).toHaveLength(17);

  clock.instant = '2026-03-10T09:01:01.000Z';
  await loading;
  expect(histories()).toHaveLength(30);
  expect(answers[0].path).toBe('/coins/markets');
  expect(answers.filter(({ status }) => status !== 200)).toEqual([]);

  clock.instant = '2026-03-10T18:29:00.000Z';
  const restarted = await start();
  await restarted.charts.refreshDaily(HELD);
  expect(histories()).toHaveLength(30);
  expect(stored(restarted, 'bitcoin', 365).points).toHaveLength(366);

  clock.instant = '2026-03-10T18:30:00.000Z';
  await restarted.charts.refreshDaily(['bitcoin']);
  expect(histories()).toHaveLength(31);
});

test('a history request that hangs holds up neither live prices nor an opened chart', async () => {
  const market = await start();
  let release;
  intercept = path =>
    path.includes('/bitcoin/')
      ? new Promise(resolve => (release = resolve))
      : undefined;
  const loading = market.charts.refreshDaily(['bitcoin']);
  await until(() => release);
  await market.refreshQuotes(HELD);
  await market.charts.refresh('solana', 7);
  expect(answers.map(({ path }) => path)).toEqual([
    '/coins/markets',
    '/coins/solana/market_chart',
  ]);
  release();
  await loading;
});

test('an unknown coin is asked for once a day, and a bad answer does not stop the rest', async () => {
  const market = await start();
  intercept = path =>
    path.includes('/bitcoin/') ? { status: 200, body: '<html>' } : undefined;
  const coinIds = ['bitcoin', 'custom:mine', 'delisted', 'solana'];
  await expect(market.charts.refreshDaily(coinIds)).rejects.toMatchObject({
    fault: 'failed',
  });
  expect(coinIds.map(id => stored(market, id, 365)?.points.length)).toEqual([
    undefined,
    0,
    0,
    366,
  ]);
  [answers, intercept] = [[], () => undefined];
  await market.charts.refreshDaily(coinIds);
  expect(answers.map(({ path }) => path)).toEqual([
    '/coins/bitcoin/market_chart',
  ]);
});

test('estimates get prices by India date, from what is stored when the source has none', async () => {
  const market = await start();
  const [prices] = await Promise.all([
    market.dailyPrices('bitcoin'),
    market.dailyPrices('bitcoin'),
  ]);
  expect(answers.map(({ params }) => params)).toEqual([
    { vs_currency: 'inr', days: '365' },
  ]);
  expect([prices.size, prices.get('2026-03-10').toFixed()]).toEqual([
    365,
    '8000000',
  ]);

  clock.instant = '2026-03-12T09:00:00.000Z';
  for (const status of [401, 404]) {
    intercept = () => ({ status, body: { error: 'No' } });
    expect(await (await start()).dailyPrices('bitcoin')).toEqual(prices);
  }
  expect((await market.dailyPrices('solana')).size).toBe(0);
});

test('a source out of reach is tried once for many coins, and again when it answers', async () => {
  const market = await start();
  let tries = 0;
  const drop = socket => {
    tries++;
    socket.destroy();
  };
  provider.server.on('connection', drop);
  const prices = await Promise.all(HELD.map(market.dailyPrices));
  expect([tries, prices.filter(each => each.size > 0)]).toEqual([1, []]);

  provider.server.off('connection', drop);
  await market.refreshQuotes(HELD);
  expect((await market.dailyPrices('bitcoin')).size).toBe(365);
});

test('sample prices never serve for an estimate, nor reach a real source’s charts', async () => {
  const samples = await start({ PRICES_ARE_SAMPLES: 'true' });
  await samples.charts.refreshDaily(['bitcoin']);
  expect((await samples.dailyPrices('bitcoin')).size).toBe(0);
  const real = await start();
  await real.charts.load(['bitcoin'], 365);
  expect(stored(real, 'bitcoin', 365)).toBeNull();
});

test('sparklines are asked for only the rows that lack one', async () => {
  const { charts } = await start();
  await charts.refreshSparklines(['bitcoin', 'solana']);
  await charts.refreshSparklines(['solana', 'sui']);
  await charts.refreshSparklines(['sui']);
  expect(answers.map(({ params }) => params.ids)).toEqual([
    'bitcoin,solana',
    'sui',
  ]);
  expect(charts.getState().sparklines.get('sui').week).toHaveLength(168);
});

test('erasing leaves no chart in the file, and stops the ones to come', async () => {
  const market = await start();
  let release;
  intercept = path =>
    path.includes('/solana/')
      ? new Promise(resolve => (release = resolve))
      : undefined;
  const loading = market.charts.refreshDaily(['bitcoin', 'solana', 'sui']);
  await until(() => release);
  await market.erase();
  release();
  await loading;
  expect(histories()).toHaveLength(2);
  expect(market.charts.getState().charts.size).toBe(0);
  expect(readFileSync(join(folder, 'coins.sqlite'), 'latin1')).not.toMatch(
    /bitcoin|solana/,
  );
});
