import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clockAt, startApp } from '../../jest/app';
import { topPages } from '../core/market/quotes';
import { memoryPreferences } from '../services/preferences/memory';
import { SAMPLE_FAULT_KEY } from '../services/prices/sample';

let preferences, clock;
beforeEach(() => {
  preferences = memoryPreferences();
  clock = clockAt('2026-03-10T09:00:00.000Z');
});
const start = async folder =>
  (await startApp({ preferences, clock, folder })).market;
const setFault = fault => preferences.write(SAMPLE_FAULT_KEY, fault);

test('each list opens after a restart, with its own time', async () => {
  const market = await start();
  await market.refreshTop(2);
  clock.instant = '2026-03-10T09:05:00.000Z';
  await market.refreshTrending();
  await market.refreshTop();
  const state = (await start()).getState();
  expect(state).toEqual(market.getState());
  expect(topPages(state, 2).quotes).toHaveLength(340);
  expect(topPages(state, 2).fetchedAt).toBe('2026-03-10T09:00:00.000Z');
  expect(state.trending.fetchedAt).toBe('2026-03-10T09:05:00.000Z');
});

test('a partial answer leaves the missing coins without a price', async () => {
  const market = await start();
  await market.refreshQuotes(['bitcoin', 'ethereum']);
  await setFault('partial');
  await market.refreshQuotes(['bitcoin', 'ethereum']);
  await market.refreshTrending();
  const { byCoin, trending } = market.getState();
  expect(byCoin.get('bitcoin').quote.priceInr).toBe(8_000_000);
  expect(byCoin.get('ethereum').quote.priceInr).toBeNull();
  expect(trending.quotes).toHaveLength(12);
  expect(trending.quotes[0]).toMatchObject({ symbol: 'SUI', priceInr: null });
});

test('prices show even when they cannot be stored', async () => {
  const market = await start();
  preferences.write = () => Promise.reject(new Error('no space'));
  await market.refreshQuotes(['bitcoin']);
  expect(market.getState().byCoin.get('bitcoin').quote.priceInr).toBe(
    8_000_000,
  );
});

test('erasing leaves no coin id, even from a request under way', async () => {
  const market = await start();
  await market.refreshQuotes(['bitcoin']);
  await setFault('delay');
  const late = market.refreshQuotes(['solana']);
  await market.erase();
  await late;
  expect(market.getState().byCoin.size).toBe(0);
  expect((await start()).getState().byCoin.size).toBe(0);
});

test('the coin list is kept in SQLite, and asked for again after a week', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'hisaab-coins-'));
  await (await start(folder)).coinList.refresh();
  await setFault('partial');
  const { coinList } = await start(folder);
  await coinList.refresh();
  expect(coinList.getState().all.coins).toHaveLength(340);
  clock.instant = '2026-03-17T09:00:00.000Z';
  await coinList.refresh();
  expect(coinList.getState().all.coins).toHaveLength(170);
  rmSync(folder, { recursive: true });
});

test('the watchlist and own prices go through a backup, and hold no coin', async () => {
  const [first, second] = [
    await startApp({ clock }),
    await startApp({ clock }),
  ];
  const coin = coinId => ({ coinId, symbol: 'X', name: "O'Coin" });
  for (const [coinId, isWatched] of [
    ['a', true],
    ['a', true],
    ['b', true],
    ['b', false],
  ]) {
    await first.market.watch(coin(coinId), isWatched);
  }
  await first.market.setOwnPrice('custom:x', '₹1,200.50');
  expect(await first.market.setOwnPrice('custom:x', '-1')).toEqual({
    status: 'invalid',
    error: 'negative',
  });
  await first.backup.send('share');
  second.files.toPick.push(first.files.shared[0]);
  await second.backup.restore((await second.backup.pick()).value, 'replace');

  const { tables, coins } = second.ledger.getState();
  expect(tables.watchlist).toEqual([{ id: 'a', symbol: 'X', name: "O'Coin" }]);
  expect(tables.ownPrices).toEqual([
    { id: 'custom:x', priceInr: '1200.5', setAt: clock.now() },
  ]);
  expect(coins.size).toBe(0);
  await second.market.removeOwnPrice('custom:x');
  expect(second.ledger.getState().tables.ownPrices).toEqual([]);
});
