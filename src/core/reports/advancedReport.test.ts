import fc from 'fast-check';
import { reportLedger, trade } from '../../../jest/ledger';
import { sumOf } from '../money';
import { finish } from '../work';
import { advancedReport, taxablePart } from './advancedReport';

const NOW = '2026-07-01T00:00:00.000Z';

const reportOf = (trades, { year = 2025, ...choices } = {}) =>
  finish(
    advancedReport(
      reportLedger(trades, { yearChoices: [{ id: String(year), ...choices }] }),
      year,
      NOW,
    ),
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
  const { tableF } = reportOf([
    trade('2025-01-01 buy 10 ETH 100'),
    ...days.map(day => trade(`${day} sell 1 ETH 200`)),
  ]);
  expect(tableF.map(period => period.income.toFixed())).toEqual([
    '200',
    '100',
    '100',
    '100',
    '200',
  ]);
});

test('advance tax is the tax and cess so far, less the whole year’s TDS', () => {
  const { dues } = reportOf([
    trade('2025-04-02 buy 3 ETH 100000'),
    trade('2025-07-01 sell 1 ETH 200000', { tdsInr: '2000' }),
    trade('2025-10-01 sell 1 ETH 50000', { tdsInr: '500' }),
    trade('2026-03-20 sell 1 ETH 110000', { tdsInr: '1100' }),
  ]);
  expect(dues.instalments.map(({ net }) => net.toFixed())).toEqual([
    '0',
    '27600',
    '27600',
    '27600',
    '30720',
  ]);
});

test('cess is charged on the tax and the surcharge', () => {
  const { totals } = reportOf(
    [
      trade('2025-04-02 buy 1 BTC 1000000'),
      trade('2025-05-02 sell 1 BTC 7000000'),
    ],
    { surcharge: '10' },
  );
  expect(plain(totals.liability)).toMatchObject({
    tax: '1800000',
    surcharge: '180000',
    cess: '79200',
    payable: '2059200',
  });
});

test('Table F adds up to Schedule VDA, and the disposals to the taxable income', () => {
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
        return {
          ...trade(`${date} ${type} ${coins} ${price}`),
          feeInr: String(Number(charge.slice(-5))),
          tdsInr: String(Number(charge.slice(-4))),
        };
      }),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(
      trades,
      fc.constantFrom('feesDeducted', 'feesNotDeducted'),
      (ledger, reading) => {
        const report = reportOf(ledger, { reading });
        const { totals, schedule } = report;
        expect(
          plain([
            sumOf(report.tableF, period => period.income),
            sumOf(schedule.rows, row => taxablePart(row.disposal, reading)),
            report.dues.net,
            report.charges.total.tds,
            report.credited,
          ]),
        ).toEqual(
          plain([
            schedule.income,
            totals.liability.taxable,
            totals.liability.payable,
            totals.tds,
            totals.tds,
          ]),
        );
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

test('the things to check are those that bear on the year', () => {
  const { checks } = reportOf([
    trade('2024-05-01 sell 1 BTC 100'),
    trade('2024-06-01 transfer_in 1 ETH'),
    trade('2024-06-01 transfer_in 1 ADA'),
    trade('2025-05-01 sell 1 ETH 900'),
    trade('2025-05-01 sell 1 SOL 100'),
    trade('2026-05-01 sell 1 DOGE 100'),
  ]);
  expect(checks.open.map(check => check.symbol)).toEqual(['ETH', 'SOL']);
});

test('estimated rates count once an event, in the year or in a lot that it sold', () => {
  const estimated = (line, fields) => ({
    ...trade(line),
    rateSource: 'estimate',
    ...fields,
  });
  expect(
    reportOf([
      estimated('2024-05-01 buy 1 ETH 100'),
      estimated('2024-05-01 buy 1 ADA 100'),
      estimated('2025-05-01 sell 1 ETH 200', { eventId: 'swap' }),
      estimated('2025-05-01 buy 1 SOL 200', { eventId: 'swap', role: 'other' }),
      estimated('2026-05-01 buy 1 SOL 200'),
      trade('2025-05-01 buy 1 BTC 200'),
    ]).estimatedRates,
  ).toBe(2);
});

test('a foreign exchange is named from the year it was first used', () => {
  const trades = [
    trade('2025-05-01 buy 1 ETH 100'),
    trade('2026-03-31 buy 1 ETH 100', { exchange: 'Ku Coin' }),
    trade('2026-04-01 buy 1 ETH 100', { exchange: 'Binance' }),
  ];
  expect(reportOf(trades).foreignExchanges).toEqual(['Ku Coin']);
});
