import fc from 'fast-check';
import cases from '../../fixtures/cases/ledgers.json';
import { clockAt, startApp } from '../../jest/app';
import { booksOf, trade } from '../../jest/ledger';
import {
  convert,
  missingBuy,
  rankProblems,
  simulateSale,
  smallProblems,
  yearTax,
} from '../core/tax';
import { finish } from '../core/work';

const NOW = '2026-01-10T04:30:00.000Z';

async function appWith(put, isPro = true) {
  const app = await startApp({ isPro, clock: clockAt(NOW) });
  await app.ledger.act((_, commit) => commit({ put }));
  return app;
}
const problemsOf = app => finish(rankProblems(app.ledger.getState().books));
const smallOf = app => finish(smallProblems(problemsOf(app)));
const gainsOf = app =>
  yearTax(app.ledger.getState().books, 2025).gains.toFixed();

test.each(
  cases
    .filter(worked => worked.scheduleVda)
    .map(worked => [worked.name, worked]),
)('Schedule VDA: %s', async (_, { trades, scheduleVda }) => {
  const app = await appWith(trades);
  for (const [label, rows] of Object.entries(scheduleVda)) {
    await app.tax.shareScheduleVda(Number(label.slice(0, 4)), 'feesDeducted');
    const lines = app.files.shared.pop().text.trim().split('\r\n');
    expect(lines.slice(1).map(line => line.split(','))).toEqual(rows);
  }
});

test('a free user is given no Schedule VDA', async () => {
  const app = await appWith([trade('2025-06-01 sell 1 ETH 100')], false);
  expect(await app.tax.shareScheduleVda(2025, 'feesDeducted')).toEqual({
    status: 'blocked',
    limit: 'scheduleVda',
  });
  expect(app.files.shared).toEqual([]);
});

test('clearing small problems leaves the big one and the tax', async () => {
  const app = await appWith(
    [
      '2025-06-01 sell 1 ETH 100',
      '2025-06-02 sell 1 ETH 200',
      '2025-07-01 sell 1 BTC 10000',
    ].map(line => trade(line)),
  );
  const stakes = () => problemsOf(app).map(each => each.atStake.toFixed());
  expect(stakes()).toEqual(['3120', '62.4', '31.2']);
  const { value } = await app.tax.addFixes(smallOf(app).map(missingBuy));
  expect([stakes(), gainsOf(app)]).toEqual([['3120'], '10300']);
  await app.tax.undoFixes(value);
  expect(stakes()).toHaveLength(3);
});

test('clearing small problems takes nothing from a big fill of the same moment', async () => {
  const fill = (quantity, time) =>
    trade(`2025-06-01 sell ${quantity} ETH 100`, {
      executedAt: `2025-06-01T${time}Z`,
    });
  const app = await appWith([
    fill(500, '10:00:00.000'),
    fill(2, '10:00:00.000'),
    fill(1, '10:00:00.400'),
  ]);
  await app.tax.addFixes(smallOf(app).map(missingBuy));
  expect(problemsOf(app).map(each => each.quantity.toFixed())).toEqual([
    '500',
    '2',
  ]);
  expect(smallOf(app)).toEqual([]);
});

test.each(['sell', 'transfer_in', 'transfer_out'])(
  'the missing buy settles a %s',
  async type => {
    const app = await appWith([trade(`2025-06-01 ${type} 2 ETH 100`)]);
    await app.tax.addFixes(problemsOf(app).map(missingBuy));
    expect(problemsOf(app)).toEqual([]);
  },
);

test('a conversion sells one coin and buys the other at one value', async () => {
  const app = await appWith([
    trade('2025-04-05 buy 7 SOL 100'),
    trade('2025-06-01 sell 3 ETH 500'),
  ]);
  const [problem] = problemsOf(app);
  const given = {
    coinId: 'solana',
    symbol: 'SOL',
    quantity: '7',
    valueInr: '1,000',
    executedAt: '2025-05-01T00:00:00.000Z',
  };
  expect(convert(problem, { ...given, executedAt: NOW }, NOW).errors).toEqual({
    executedAt: 'tooLate',
  });
  await app.tax.addFixes(convert(problem, given, NOW).trades);
  expect([problemsOf(app), gainsOf(app)]).toEqual([[], '800']);
});

test('the simulator equals saving the sale', () => {
  const amount = fc.integer({ min: 1, max: 1e8 }).map(units => `${units}e-4`);
  const row = fc.tuple(
    fc.integer({ min: 1, max: 9 }),
    fc.constantFrom('buy', 'buy', 'sell', 'transfer_in', 'transfer_out'),
    amount,
    fc.constantFrom('ETH', 'BTC'),
    amount,
  );
  fc.assert(
    fc.property(fc.array(row), amount, amount, (rows, quantity, price) => {
      const trades = rows.map(([month, ...rest]) =>
        trade(`2025-0${month}-01 ${rest.join(' ')}`, { feeInr: '1.37' }),
      );
      const sale = trade(`2026-01-10 sell ${quantity} ETH ${price}`);
      const books = booksOf(trades);
      const { simulation } = finish(simulateSale(books, sale, NOW));
      const before = yearTax(books, 2025);
      const after = yearTax(booksOf([...trades, sale]), 2025);
      const added = read => read(after).minus(read(before)).toFixed();
      expect(simulation.gain.toFixed()).toBe(
        added(year => year.gains.minus(year.losses)),
      );
      expect(simulation.tax.toFixed()).toBe(added(year => year.liability.tax));
      expect(simulation.cess.toFixed()).toBe(
        added(year => year.liability.cess),
      );
    }),
    { seed: 115 },
  );
});

test('the JSON block holds the same rows, under either reading of sale fees', async () => {
  const app = await appWith([
    trade('2025-04-05 buy 2 ETH 1000.30'),
    trade('2025-06-01T02:00 sell 1 ETH 1500', { feeInr: '100' }),
    trade('2025-07-01 sell 1 ETH 900'),
  ]);
  const row = (DateofTransfer, ConsidReceived, IncomeFromVDA) => ({
    DateofAcquisition: '2025-04-05',
    DateofTransfer,
    HeadUndIncTaxed: 'CG',
    AcquisitionCost: 1000,
    ConsidReceived,
    IncomeFromVDA,
  });
  for (const [reading, received] of [
    ['feesDeducted', 1400],
    ['feesNotDeducted', 1500],
  ]) {
    await app.tax.shareScheduleVda(2025, reading, 'json');
    expect(JSON.parse(app.files.shared.pop().text)).toEqual({
      ScheduleVDADtls: [
        row('2025-06-01', received, received - 1000),
        row('2025-07-01', 900, 0),
      ],
      TotIncBusiness: 0,
      TotIncCapGain: received - 1000,
    });
  }
});

test('a sale of thousands of lots pauses, and loses no paisa', () => {
  const books = booksOf(
    Array.from({ length: 2500 }, () => trade('2025-04-05 buy 0.3 ETH 100.10')),
  );
  const work = simulateSale(books, trade('2026-01-10 sell 750 ETH 200'), NOW);
  expect(work.next().done).toBe(false);
  const { disposals, gain } = finish(work).simulation;
  expect([disposals.length, gain.toFixed()]).toEqual([2500, '74925']);
});
