import { booksOf, trade } from '../../../jest/ledger';
import { coinLimit, featureLimit, heldCoins, importLimit, quotaUsed } from '.';

const having = used => ({ usage: [{ id: 'imports', used }] });

const holding = count =>
  booksOf(
    Array.from({ length: count }, (_, n) =>
      trade(`2025-05-01 buy 1 C${n} 500`),
    ),
  );

test.each([
  [false, 2, null],
  [false, 3, 'imports'],
  [false, 9, 'imports'],
  [true, 9, null],
])('Pro %s with %i imports used is refused by %s', (isPro, used, limit) => {
  expect(importLimit(isPro, having(used))).toBe(limit);
});

test.each([
  [false, 9, 10, null],
  [false, 10, 11, 'coins'],
  [false, 0, 11, 'coins'],
  [false, 15, 15, null],
  [false, 15, 14, null],
  [false, 15, 16, 'coins'],
  [true, 10, 11, null],
])(
  'Pro %s going from %i coins to %i is refused by %s',
  (isPro, from, to, limit) => {
    expect(coinLimit(isPro, holding(from), holding(to))).toEqual(
      limit && { status: 'blocked', limit, reaching: to },
    );
  },
);

test.each([
  ['sold out', '100', '100', 0],
  ['under 1% and under ₹100', '100', '99.01', 0],
  ['exactly 1%', '50', '99', 1],
  ['under 1% but costing ₹100', '200', '99.5', 1],
])('what is left when %s', (_, price, sold, held) => {
  const books = booksOf([
    trade(`2025-05-01 buy 100 SOL ${price}`),
    trade(`2025-06-01 sell ${sold} SOL 300`),
  ]);
  expect(heldCoins(books)).toBe(held);
});

test('a tiny buy is held, and a coin on two exchanges is one', () => {
  const books = booksOf([
    trade('2025-05-01 buy 0.001 SOL 100'),
    trade('2025-05-01 buy 1 ETH 100'),
    trade('2025-05-01 buy 1 ETH 100', { exchange: 'CoinDCX' }),
  ]);
  expect(heldCoins(books)).toBe(2);
});

test('a feature is refused by its own name', () => {
  expect(featureLimit(false, 'insights')).toBe('insights');
  expect(featureLimit(true, 'insights')).toBeNull();
});

test('after a lapse, usage shows every coin but only the free imports', () => {
  const ledger = { tables: having(7), coins: holding(15) };
  expect(quotaUsed('imports', ledger)).toBe(3);
  expect(quotaUsed('coins', ledger)).toBe(15);
});
