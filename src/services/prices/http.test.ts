import { clockAt, startApp } from '../../../jest/app';
import { nodeSql } from '../../../scripts/nodeSql';
import { servePrices } from '../../../scripts/prices/server';
import { memoryPreferences } from '../preferences/memory';
import { createMarketServices } from '.';
import { httpTransport } from './http';
import { sampleAnswer } from './sample/answers';

let provider, requests, clock, fault, reply, needs, app;

beforeEach(async () => {
  requests = [];
  fault = reply = undefined;
  clock = clockAt('2026-03-10T09:00:00.000Z');
  provider = await servePrices(async (path, params) => {
    requests.push({ path, params });
    return reply ?? sampleAnswer(path, params, clock.now(), fault);
  });
  needs = { clock, preferences: memoryPreferences(), openSql: nodeSql() };
  app = await start({ PRICES_BASE_URL: provider.url });
});
afterEach(() => provider.close());

const start = config =>
  startApp({ ...needs, market: createMarketServices({ ...needs, config }) });
const wait = seconds => {
  clock.instant = new Date(
    Date.parse(clock.instant) + seconds * 1000,
  ).toISOString();
};
const faultOf = asking =>
  asking.then(
    () => 'none',
    error => error.fault,
  );

test('reads every call from the server', async () => {
  const { source } = app.services.market;
  const top = await source.list(1);
  expect(top).toHaveLength(250);
  expect(top[0]).toMatchObject({
    coinId: 'bitcoin',
    symbol: 'BTC',
    priceInr: 8_000_000,
    rank: 1,
  });
  expect(await source.list(2)).toHaveLength(90);
  expect(
    (await source.trending()).slice(0, 2).map(coin => coin.symbol),
  ).toEqual(['SUI', 'PEPE']);
  expect(await source.chart('bitcoin', 7, 'opened')).toHaveLength(169);
  expect(await source.coins()).toHaveLength(340);
});

test('asks for 100 ids at a time, and never for an unlisted coin', async () => {
  const { source } = app.services.market;
  const ids = (await source.list(1)).map(coin => coin.coinId);
  requests = [];
  expect(await source.quotes([...ids, 'custom:mine'])).toHaveLength(250);
  expect(await source.chart('custom:mine', 7, 'opened')).toEqual([]);
  expect(requests.map(({ params }) => params.ids.split(',').length)).toEqual([
    100, 100, 50,
  ]);
});

test('sends the configured key, and credits the configured name', async () => {
  const keys = [];
  provider.server.on('request', request => keys.push(request.headers['x-key']));
  const { services } = await start({
    PRICES_BASE_URL: provider.url,
    PRICES_KEY_HEADER: 'x-key',
    PRICES_KEY: 'k',
    PRICES_ATTRIBUTION: 'A provider',
  });
  await services.market.source.list(1);
  expect(keys).toEqual(['k']);
  expect(services.market.attribution).toBe('A provider');
});

test.each([
  ['HTML', { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
  ['no body', { status: 200, body: '' }],
  ['the wrong shape', { status: 200, body: { data: [1] } }],
  ['the wrong rows', { status: 200, body: [{ price: 1 }] }],
  ['a refusal', { status: 401, body: { error: 'No key' } }],
])('%s is not retried and never replaces the cache', async (_, answer) => {
  const { market } = app;
  const refreshAll = () =>
    Promise.all(
      [
        market.refreshTop(),
        market.refreshTrending(),
        market.refreshQuotes(['bitcoin']),
      ].map(faultOf),
    );
  await refreshAll();
  const before = market.getState();
  [reply, requests] = [answer, []];
  expect(await refreshAll()).toEqual(Array(3).fill('failed'));
  expect(requests).toHaveLength(3);
  expect(market.getState()).toBe(before);
});

test('an empty list is no top list, but it is an answer about ids', async () => {
  const { market } = app;
  await market.refreshTop();
  await market.refreshQuotes(['bitcoin']);
  reply = { status: 200, body: [] };
  expect(await faultOf(market.refreshTop())).toBe('failed');
  await market.refreshQuotes(['bitcoin']);
  const restarted = await start({ PRICES_BASE_URL: provider.url });
  for (const { top, byCoin } of [
    market.getState(),
    restarted.market.getState(),
  ]) {
    expect(top.quotes).toHaveLength(250);
    expect(byCoin.get('bitcoin').quote).toMatchObject({
      name: 'Bitcoin',
      priceInr: null,
    });
  }
});

test('a server error is tried three times', async () => {
  fault = 'error';
  expect(await faultOf(app.market.refreshTop())).toBe('failed');
  expect(requests).toHaveLength(3);
});

test('a timeout is tried three times, and counts as offline', async () => {
  fault = 'delay';
  const send = httpTransport({ baseUrl: provider.url, timeoutMs: 400 });
  expect(await faultOf(send('/coins/list', {}))).toBe('offline');
  expect(requests).toHaveLength(3);
});

test('no connection counts as offline', async () => {
  provider.server.on('connection', socket => socket.destroy());
  expect(await faultOf(app.market.refreshTop())).toBe('offline');
});

test('a 429 holds back every call: for Retry-After at least, doubling to a cap', async () => {
  const { market } = app;
  const expectWaits = async waits => {
    for (const seconds of waits) {
      expect(await faultOf(market.refreshTop())).toBe('rateLimited');
      expect(requests.splice(0)).toHaveLength(1);
      wait(seconds - 1);
      expect(await faultOf(market.refreshTrending())).toBe('rateLimited');
      expect(requests).toEqual([]);
      wait(1);
    }
  };
  fault = 'rateLimit';
  await expectWaits([90, 120, 240, 480, 960, 960]);
  fault = undefined;
  await market.refreshTop();
  [reply, requests] = [
    { status: 200, body: { status: { error_code: 429 } } },
    [],
  ];
  await expectWaits([60, 120]);
  expect(market.getState().top.quotes).toHaveLength(250);
});

describe('with no base URL', () => {
  afterEach(() => delete global.__DEV__);

  test('a release build has no prices', async () => {
    global.__DEV__ = false;
    const { market, services } = await start({});
    expect(services.market.kind).toBe('none');
    expect(await faultOf(market.refreshTop())).toBe('notConfigured');
  });

  test('a debug build has samples, which a real source never sees', async () => {
    global.__DEV__ = true;
    const { market } = await start({});
    await market.refreshTop();
    expect(market.getState().byCoin.size).toBe(250);
    const real = await start({ PRICES_BASE_URL: provider.url });
    expect(real.market.getState().byCoin.size).toBe(0);
  });
});
