import { booksOf, trade } from '../../../jest/ledger';
import { finish } from '../work';
import { changeToken, linkCoin } from '.';

const STAMP = '2030-02-01T00:00:00.000Z';
const becomes = (trades, ratio, at = STAMP) =>
  finish(
    changeToken(trades, { coinId: 'new', symbol: 'NEW', ratio, at }, STAMP),
  );
const figures = trades => {
  const [book] = booksOf(trades).values();
  return [
    book.cost,
    ...book.disposals.flatMap(each => [each.costInr, each.proceedsInr]),
  ].map(String);
};

test.each(['3', '7', '1000', '0.001', '1.7', '999999937'])(
  'a change at 1:%s keeps every cost and sale to the paisa',
  ratio => {
    const trades = [
      trade('2025-05-01 buy 1 OLD 100.015'),
      trade('2025-05-02 buy 123456789012.5 OLD 0.00000031', { feeInr: '1.1' }),
      trade('2025-05-03 sell 0.5 OLD 200.03'),
      trade('2025-05-04 sell 1000000 OLD 0.000000505'),
    ];
    expect(figures(becomes(trades, ratio))).toEqual(figures(trades));
  },
);

test('a change rewrites only the earlier trades, and keeps their dates', () => {
  const earlier = trade('2025-05-01 buy 2 OLD 100');
  const later = trade('2025-07-01 buy 5 OLD 1');
  expect(
    becomes([earlier, later], '1000', '2025-06-01T00:00:00.000Z'),
  ).toMatchObject([
    {
      id: earlier.id,
      executedAt: earlier.executedAt,
      coinId: 'new',
      quantity: '2000',
      priceInr: '0.1',
    },
  ]);
});

test('a ratio that would outgrow a stored amount is refused', () => {
  const trades = [trade('2025-05-01 buy 1000 OLD 1')];
  expect(becomes(trades, `1${'0'.repeat(39)}`)).toBeNull();
});

test('a link remembers the ticker, and carries earlier links along', () => {
  const trades = [trade('2025-05-01 buy 1 ABC 1')];
  const links = [
    { id: 'OLDABC', coinId: 'custom:abc' },
    { id: 'XYZ', coinId: 'xyz' },
  ];
  expect(finish(linkCoin(trades, 'abc', links, STAMP)).put).toMatchObject({
    trades: [{ coinId: 'abc' }],
    tickerLinks: [
      { id: 'ABC', coinId: 'abc' },
      { id: 'OLDABC', coinId: 'abc' },
    ],
  });
});
