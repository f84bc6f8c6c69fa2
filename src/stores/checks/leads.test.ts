import {
  appWith,
  heldOf,
  kindsOf,
  leadOf,
  on,
  openOf,
  payableOf,
  shown,
} from '../../../jest/checks';
import { trade } from '../../../jest/ledger';

async function accept(app) {
  const lead = await leadOf(app);
  expect((await app.checks.fix(openOf(app)[0], lead.fix)).status).toBe('done');
  return lead;
}

describe('a conversion that was not recorded', () => {
  const BOUGHT = '2025-01-17T09:00 buy 601 USDT 92';
  const SOLD = '2025-01-17T15:00 sell 600 USDC 92';

  test('600 USDC sold with no buy came from 601 USDT that were never sold', async () => {
    const app = await appWith([
      '2024-05-01 buy 1 ETH 100000',
      '2024-06-01 sell 1 ETH 162000',
      '2024-06-01 buy 0.01 BTC 6000000',
      BOUGHT,
      SOLD,
    ]);
    expect(openOf(app)[0].atStake.toFixed()).toBe('17222.4');
    const { fix, effects } = await accept(app);
    expect(fix).toMatchObject({ symbol: 'USDT', given: '601' });
    expect(shown(effects)).toEqual([
      '2024 payable 36566.4 > 19344',
      'USDT 601 > 0',
    ]);
    expect([openOf(app), payableOf(app, 2024)]).toEqual([[], '19344']);
  });

  test('is found among other trades of that coin, there and elsewhere', async () => {
    const app = await appWith([
      on('Binance', '2024-05-01 buy 5000 USDT 88'),
      BOUGHT,
      SOLD,
      '2025-02-01 buy 300 USDT 90',
      '2025-02-02 sell 250 USDT 91',
    ]);
    expect((await accept(app)).fix.given).toBe('601');
    expect(heldOf(app, 'tether')).toBe('5050');
  });

  test.each([
    ['fills of one order', '2025-01-17T15:00'],
    ['sales on two days', '2025-01-19T11:00'],
  ])('is found behind %s', async (_, second) => {
    const app = await appWith([
      BOUGHT,
      '2025-01-17T15:00 sell 100 USDC 92',
      `${second} sell 500 USDC 92`,
    ]);
    await accept(app);
    expect([openOf(app), heldOf(app, 'tether')]).toEqual([[], '0']);
  });

  test.each([
    ['is worth 3% more', ['2025-01-17T09:00 buy 618 USDT 92']],
    ['was sold later', [BOUGHT, '2025-03-01 sell 601 USDT 92']],
    [
      'was sold and bought again',
      [BOUGHT, '2025-03-01 sell 601 USDT 92', '2025-03-02 buy 601 USDT 92'],
    ],
    ['was bought afterwards', ['2025-01-18 buy 601 USDT 92']],
    ['is on another exchange', [on('Binance', BOUGHT)]],
  ])('is not suggested from a coin that %s', async (_, others) => {
    expect(await leadOf(await appWith([...others, SOLD]))).toBeUndefined();
  });
});

test('an arrival alone was moved from the exchange that held enough', async () => {
  const app = await appWith([
    on('Binance', '2025-04-05 buy 0.5 ETH 90000'),
    '2025-05-01 buy 1 ETH 100000',
    on('CoinDCX', '2025-06-01 transfer_in 1 ETH'),
  ]);
  const { fix, effects } = await accept(app);
  expect(fix).toEqual({ cause: 'movedFrom', exchange: 'WazirX' });
  expect(shown(effects)).toEqual(['ETH 2.5 > 1.5']);
  const { balances } = app.ledger.getState().coins.get('ethereum');
  expect([...balances.keys()].sort()).toEqual(['binance', 'coindcx']);
});

test('no move is suggested from an exchange that later sells those coins', async () => {
  const app = await appWith([
    '2025-05-01 buy 1 ETH 100000',
    on('CoinDCX', '2025-06-01 transfer_in 1 ETH'),
    '2025-07-01 sell 1 ETH 100000',
  ]);
  expect(await leadOf(app)).toBeUndefined();
});

test.each([
  ['buy', 'sell'],
  ['sell', 'buy'],
])('a listed %s and an unlisted %s of one ticker are linked', async (a, b) => {
  const lines = {
    buy: '2025-05-01 buy 1 ETH 10000',
    sell: '2025-06-01 sell 1 ETH 11000',
  };
  const app = await appWith([
    lines[a],
    trade(lines[b], { coinId: 'custom:eth' }),
  ]);
  expect((await accept(app)).fix.cause).toBe('sameCoin');
  expect([...app.ledger.getState().coins.keys()]).toEqual(['ethereum']);
  expect(payableOf(app)).toBe('312');
});

test('“I moved them” adds a move before each sale, and changes no tax', async () => {
  const app = await appWith([
    '2025-05-01 buy 1 ETH 100000',
    on('Binance', '2025-05-02 buy 1 ETH 150000'),
    on('CoinDCX', '2025-06-01 sell 1.5 ETH 200000'),
    on('CoinDCX', '2025-07-01 sell 0.25 ETH 200000'),
  ]);
  const before = payableOf(app);
  expect(kindsOf(app)).toEqual(['took_other_exchange']);
  const { fix, effects } = await accept(app);
  expect([fix.cause, shown(effects)]).toEqual([
    'movedThem',
    ['ETH 0.25 > 0.25'],
  ]);
  expect([openOf(app), payableOf(app)]).toEqual([[], before]);
});

test('what did not arrive was a fee', async () => {
  const app = await appWith([
    '2025-05-01 buy 10 SOL 1000',
    '2025-06-01T10:00 transfer_out 10 SOL',
    on('Binance', '2025-06-01T11:00 transfer_in 9 SOL'),
  ]);
  expect(openOf(app, { year: 2025 })).toEqual([]);
  expect(shown((await accept(app)).effects)).toEqual(['SOL 10 > 9']);
  const { years } = app.ledger.getState().coins.get('solana');
  expect([openOf(app), `${years.get(2025).totals.writtenOff}`]).toEqual([
    [],
    '1000',
  ]);
});

test('a reward is priced by a trade of that week, and a gift is not', async () => {
  const ledger = (label, date) => [
    trade('2025-06-01 transfer_in 1 SOL', { label }),
    `${date} sell 1 SOL 1000`,
  ];
  const app = await appWith(ledger('reward', '2025-06-05'));
  expect(shown((await accept(app)).effects)).toEqual([
    '2025 payable 312 > 0',
    '2025 receivedIncome 0 > 1000',
    'SOL 0 > 0',
  ]);
  for (const other of [
    ledger('reward', '2025-06-09'),
    ledger('gift', '2025-06-05'),
  ]) {
    expect(await leadOf(await appWith(other))).toBeUndefined();
  }
});
