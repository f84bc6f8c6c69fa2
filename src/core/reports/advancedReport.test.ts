import fc from 'fast-check';
import { booksOf, trade } from '../../../jest/ledger';
import { sumOf } from '../money';
import { yearTax } from '../tax';
import { finish } from '../work';
import { advancedReport } from './advancedReport';
import { scheduleVda } from './scheduleVda';

const reportOf = (trades, options = {}) =>
  finish(
    advancedReport(booksOf(trades), {
      year: 2025,
      surcharge: '0',
      reading: 'feesDeducted',
      ...options,
    }),
  );
const plain = value => JSON.parse(JSON.stringify(value));

test('a sale falls in its period by the day in India', () => {
  const days = [
    '2025-04-01T00:00',
    '2025-06-15T23:59',
    '2025-06-16T00:00',
    '2025-12-15T23:59',
    '2026-03-15T23:59',
    '2026-03-16T00:00',
    '2026-03-31T23:59',
    '2026-04-01T00:00',
  ];
  const { assessment } = reportOf([
    trade('2025-01-01 buy 10 ETH 100'),
    ...days.map(day => trade(`${day} sell 1 ETH 200`)),
  ]);
  expect(assessment.periods.map(period => period.income.toFixed())).toEqual([
    '200',
    '100',
    '100',
    '100',
    '200',
  ]);
});

test('advance tax is the tax and cess so far, less the TDS so far', () => {
  const { assessment } = reportOf([
    trade('2025-04-02 buy 3 ETH 100000'),
    trade('2025-07-01 sell 1 ETH 200000', { tdsInr: '2000' }),
    trade('2025-10-01 sell 1 ETH 50000', { tdsInr: '500' }),
    trade('2026-03-20 sell 1 ETH 110000', { tdsInr: '1100' }),
  ]);
  expect(
    assessment.periods.map(({ soFar }) => soFar.payable.toFixed()),
  ).toEqual(['0', '29200', '28700', '28700', '30720']);
});

test('cess is charged on the tax and the surcharge', () => {
  const { assessment } = reportOf(
    [
      trade('2025-04-02 buy 1 BTC 1000000'),
      trade('2025-05-02 sell 1 BTC 7000000'),
    ],
    { surcharge: '10' },
  );
  expect(plain(assessment.liability)).toMatchObject({
    tax: '1800000',
    surcharge: '180000',
    cess: '79200',
    payable: '2059200',
  });
});

test('Table F adds up to Schedule VDA, and the last instalment is the year’s tax', () => {
  const amount = fc
    .integer({ min: 1, max: 9_999_999 })
    .map(paise => (paise / 100).toFixed(2));
  const trades = fc.array(
    fc
      .tuple(
        fc.integer({ min: 0, max: 500 }),
        fc.constantFrom('buy', 'sell'),
        fc.constantFrom('0.37 ETH', '1.5 ETH', '2 BTC'),
        amount,
        amount,
      )
      .map(([day, type, coins, price, charge]) => {
        const date = new Date(Date.UTC(2025, 1, day))
          .toISOString()
          .slice(0, 10);
        return trade(`${date} ${type} ${coins} ${price}`, {
          feeInr: charge.slice(-5),
          tdsInr: charge.slice(-4),
        });
      }),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(
      trades,
      fc.constantFrom('feesDeducted', 'feesNotDeducted'),
      (ledger, reading) => {
        const year = yearTax(booksOf(ledger), 2025);
        const { assessment, charges } = reportOf(ledger, { reading });
        expect(plain(sumOf(assessment.periods, period => period.income))).toBe(
          plain(finish(scheduleVda(year, reading)).income),
        );
        expect(plain(assessment.periods[4].soFar)).toEqual(
          plain(
            reading === 'feesDeducted' ? year.liability : year.withoutSaleFees,
          ),
        );
        expect(plain(charges.total.tds)).toBe(plain(year.tds));
      },
    ),
    { seed: 5 },
  );
});

test('TDS is expected from 1 July 2022, on the sale net of its fee', () => {
  const { charges } = reportOf(
    [
      trade('2022-04-02 buy 3 ETH 100'),
      trade('2022-06-30T23:59 sell 1 ETH 10000'),
      trade('2022-07-01T00:00 sell 1 ETH 10000', {
        exchange: 'wazir x',
        feeInr: '100',
        tdsInr: '99',
      }),
      trade('2022-08-01 sell 1 ETH 20000', { exchange: 'Binance' }),
    ],
    { year: 2022 },
  );
  expect(plain(charges.exchanges)).toMatchObject([
    { name: 'Binance', tds: '0', expectedTds: '200', tdsDifference: '-200' },
    { name: 'WazirX', tds: '99', expectedTds: '99', tdsDifference: '0' },
  ]);
});

test('holdings on 31 March ignore later trades and a transfer across midnight', () => {
  const { holdings } = reportOf([
    trade('2025-05-01 buy 3 ETH 100', { feeInr: '3' }),
    trade('2025-06-01 sell 1 ETH 200'),
    trade('2026-03-31T23:50 transfer_in 2 ETH', { exchange: 'CoinDCX' }),
    trade('2026-04-01T00:10 transfer_out 2 ETH'),
    trade('2026-05-01 buy 5 ETH 900'),
    trade('2026-06-01 sell 1.5 ETH 900'),
    trade('2026-06-01 buy 1 BTC 900'),
  ]);
  expect(plain(holdings)).toEqual({
    coins: [{ symbol: 'ETH', quantity: '2', cost: '202' }],
    cost: '202',
  });
});

test('warnings are those that bear on the year', () => {
  const { problems } = reportOf([
    trade('2024-05-01 sell 1 BTC 100'),
    trade('2024-06-01 transfer_in 1 ETH'),
    trade('2025-05-01 sell 1 SOL 100'),
    trade('2026-05-01 sell 1 DOGE 100'),
  ]);
  expect(problems.map(problem => problem.trade.symbol)).toEqual(['ETH', 'SOL']);
});
