import {
  appWith,
  kindsOf,
  listOf,
  on,
  openOf,
  taxOf,
} from '../../../jest/checks';
import { trade } from '../../../jest/ledger';
import { yearsToCheck } from '../../core/checks';
import { checkText } from '../../i18n/checksText';

const stakesOf = (app, scope) =>
  openOf(app, scope).map(({ atStake }) => atStake.toFixed());

test('a year counts only what bears on it, the most tax first', async () => {
  const app = await appWith([
    '2023-06-01 transfer_in 2 SOL',
    '2024-06-01 sell 1 SOL 1000',
    '2025-06-01 sell 1 SOL 3000',
    '2025-07-01 sell 1 BTC 10000',
    '2025-08-01 transfer_in 1 ETH',
  ]);
  expect(stakesOf(app, { year: 2023 })).toEqual([]);
  expect(stakesOf(app, { year: 2024 })).toEqual(['312']);
  expect(stakesOf(app, { year: 2025 })).toEqual(['3120', '936']);
  expect(stakesOf(app)).toEqual(['3120', '1248', '0']);
  expect(stakesOf(app, { coinId: 'solana' })).toEqual(['1248']);
  expect(listOf(app).atStake.toFixed()).toBe('4368');
  expect(listOf(app, { year: 2025 }).atStake.toFixed()).toBe('4056');
  expect([listOf(app).count, listOf(app, { year: 2024 }).count]).toEqual([
    3, 1,
  ]);
  expect(yearsToCheck(app.ledger.getState())).toEqual([2025, 2024]);
});

test('the stake follows the year’s surcharge', async () => {
  const app = await appWith(['2025-07-01 sell 1 BTC 10000'], {
    yearChoices: [{ id: '2025', surcharge: '10' }],
  });
  expect(stakesOf(app)).toEqual([taxOf(app).liability.payable.toFixed()]);
  expect(stakesOf(app)).toEqual(['3432']);
});

test('small is under ₹150 at 30% in any year, and only ever a sale', async () => {
  const app = await appWith([
    '2021-06-01 sell 3 BTC 3000000',
    '2025-06-01 sell 1 ETH 500',
    '2021-06-01 sell 1 SOL 499.9',
    '2025-06-01 transfer_out 10 XRP',
  ]);
  expect(openOf(app).map(one => [one.symbol, one.isSmall])).toEqual([
    ['BTC', false],
    ['ETH', false],
    ['SOL', true],
    ['XRP', false],
  ]);
  expect(stakesOf(app)[0]).toBe('2808000');
});

test('a mark hides an item until it is taken back, or the item grows', async () => {
  const app = await appWith([
    '2025-05-01 buy 2 ETH 100',
    on('CoinDCX', '2025-06-01 sell 1 ETH 200'),
  ]);
  const [check] = openOf(app);
  expect(checkText(check)).toEqual({
    title: 'Sold more than CoinDCX held',
    detail: '1 ETH from other exchanges, since 1 Jun 2025',
  });
  await app.checks.mark(check);
  expect(listOf(app)).toMatchObject({
    count: 0,
    checkedCount: 1,
    open: [],
    checked: [{ id: check.id }],
  });
  await app.checks.unmark(check);
  expect(kindsOf(app)).toEqual(['took_other_exchange']);

  await app.checks.mark(check);
  const trades = [on('CoinDCX', '2025-07-01 sell 1 ETH 200')];
  await app.ledger.change({ put: { trades } });
  expect(kindsOf(app)).toEqual(['took_other_exchange']);
});

test('coins of unknown cost cannot be marked', async () => {
  const app = await appWith([
    '2025-06-01 sell 1 ETH 9000',
    '2025-06-01 transfer_in 1 BTC',
    trade('2025-06-01 transfer_in 1 SOL', { label: 'reward' }),
  ]);
  for (const check of openOf(app)) {
    await app.checks.mark(check);
  }
  expect(openOf(app)).toHaveLength(3);
});
