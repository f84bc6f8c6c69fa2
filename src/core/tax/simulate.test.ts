import fc from 'fast-check';
import { booksOf, trade } from '../../../jest/ledger';
import { decimal } from '../money';
import { finish } from '../work';
import { DEFAULT_CHOICES, simulateSale, yearTax } from '.';
import { compareSales, quantityStep } from './compareSales';

const NOW = '2026-01-10T04:30:00.000Z';

const amount = fc
  .tuple(fc.integer({ min: 1, max: 1e7 }), fc.integer({ min: 0, max: 7 }))
  .map(([units, places]) => `${units}e-${places}`);
const ledgers = fc
  .array(
    fc.tuple(
      fc.integer({ min: 1, max: 9 }),
      fc.constantFrom('buy', 'buy', 'buy', 'sell', 'transfer_in'),
      amount,
      fc.constantFrom('ETH', 'BTC'),
      amount,
    ),
    { maxLength: 20 },
  )
  .map(rows =>
    rows.map(([month, ...rest]) => {
      const made = trade(`2025-0${month}-01 ${rest.join(' ')}`);
      return { ...made, feeInr: '1.37' };
    }),
  );
const anyChoices = fc
  .record({
    reading: fc.constantFrom('feesDeducted', 'feesNotDeducted'),
    surcharge: fc.constantFrom('0', '10', '37'),
  })
  .map(chosen => ({ ...DEFAULT_CHOICES, ...chosen }));

/** What the year gains when the sale is really in the ledger. */
function saved(trades, choices, sale) {
  const before = yearTax(booksOf(trades), 2025, choices);
  const after = yearTax(booksOf([...trades, sale]), 2025, choices);
  const added = read => read(after).minus(read(before));
  const value = added(year => year.proceeds);
  const levy = added(year => year.liability.levy);
  return {
    value,
    gain: added(year => year.gains.minus(year.losses)),
    tax: added(year => year.liability.tax),
    surcharge: added(year => year.liability.surcharge),
    cess: added(year => year.liability.cess),
    levy,
    leftAfterTax: value.minus(levy),
  };
}

const expectSame = (result, expected) =>
  Object.keys(expected).forEach(name =>
    expect([name, result[name].toFixed()]).toEqual([
      name,
      expected[name].toFixed(),
    ]),
  );

function simulate(trades, line, choices) {
  const books = booksOf(trades);
  const sale = trade(line);
  const lots = books.get(sale.coinId)?.lots ?? [];
  return simulateSale(yearTax(books, 2025, choices), lots, sale, NOW);
}

function compare(trades, prices, target, choices) {
  const books = booksOf(trades);
  return finish(
    compareSales(
      yearTax(books, 2025, choices),
      books,
      coinId => (prices[coinId] ? decimal(prices[coinId]) : null),
      decimal(target),
    ),
  );
}

test('the simulator equals saving the sale, under any choices', () => {
  fc.assert(
    fc.property(
      ledgers,
      anyChoices,
      amount,
      amount,
      (trades, choices, quantity, price) => {
        const line = `2026-01-10 sell ${quantity} ETH ${price}`;
        expectSame(
          finish(simulate(trades, line, choices)).simulation,
          saved(trades, choices, trade(line)),
        );
      },
    ),
    { seed: 115 },
  );
});

test('a sale of thousands of lots pauses, and loses no paisa', () => {
  const work = simulate(
    Array.from({ length: 2500 }, () => trade('2025-04-05 buy 0.3 ETH 100.10')),
    '2026-01-10 sell 750 ETH 200',
  );
  expect(work.next().done).toBe(false);
  const { disposals, gain } = finish(work).simulation;
  expect([disposals.length, gain.toFixed()]).toEqual([2500, '74925']);
});

test('only a sale that reaches a lot of unknown cost is warned of', () => {
  const trades = [
    trade('2025-04-05 buy 1 ETH 100'),
    trade('2025-05-05 transfer_in 1 ETH'),
  ];
  const warns = quantity =>
    finish(simulate(trades, `2026-01-10 sell ${quantity} ETH 200`)).simulation
      .usesUnknownCost;
  const rowWarns = target =>
    compare(trades, { ethereum: '100' }, target).sales[0].usesUnknownCost;
  expect([warns(1), warns(1.5)]).toEqual([false, true]);
  expect([rowWarns('100'), rowWarns('101')]).toEqual([false, true]);
});

test('each compared sale equals saving it, and one step less would not do', () => {
  const seen = { reached: 0, short: 0, laterLot: 0 };
  const check = (trades, choices, price, permille) => {
    const prices = { ethereum: price, bitcoin: price };
    const book = booksOf(trades).get('ethereum');
    const target = decimal(price)
      .times(book?.quantity ?? 1)
      .times(`${permille}e-3`)
      .toDecimalPlaces(2)
      .plus('0.01');
    const { sales } = compare(trades, prices, target.toFixed(), choices);
    for (const row of sales) {
      const saving = quantity =>
        saved(
          trades,
          choices,
          trade(`2026-01-10 sell ${quantity.toFixed()} ${row.symbol} ${price}`),
        );
      expectSame(row, saving(row.quantity));
      expect(row.quantity.lte(row.held)).toBe(true);
      expect(row.reaches).toBe(row.leftAfterTax.gte(target));
      expect(row.reaches || row.quantity.eq(row.held)).toBe(true);
      const step = quantityStep(row.price);
      const less = row.quantity.div(step).ceil().minus(1).times(step);
      [less, less.minus(step), less.div(2).toNearest(step)]
        .filter(quantity => quantity.gt(0))
        .forEach(quantity =>
          expect(saving(quantity).leftAfterTax.lt(target)).toBe(true),
        );
      seen[row.reaches ? 'reached' : 'short']++;
      seen.laterLot += Number(
        row.reaches &&
          row.quantity.gt(booksOf(trades).get(row.coinId).lots[0].quantity),
      );
    }
  };
  fc.assert(fc.property(ledgers, anyChoices, amount, fc.nat(1100), check), {
    seed: 13,
    numRuns: 400,
  });
  Object.values(seen).forEach(count => expect(count).toBeGreaterThan(40));
});

test('sales are listed by least tax, then those that fall short', () => {
  const { sales, unpriced } = compare(
    [
      '2025-04-05 buy 1 ETH 100000',
      '2025-04-05 buy 8 SOL 20000',
      '2025-04-05 buy 500 ADA 50',
      '2025-04-05 buy 5 XRP 50',
    ].map(line => trade(line)),
    { ethereum: '200000', solana: '12500', cardano: '40' },
    '100000',
  );
  expect(
    sales.map(({ symbol, quantity, levy, leftAfterTax }) =>
      [symbol, quantity, levy, leftAfterTax].join(' '),
    ),
  ).toEqual([
    'SOL 8 0 100000',
    // 100,000 ÷ (200,000 − 31.2% of 100,000) is 0.5924170…
    'ETH 0.592418 18483.44 100000.16',
    'ADA 500 0 20000',
  ]);
  expect(unpriced).toEqual(['XRP']);
});
