import { booksOf, reportLedger, trade } from '../../../jest/ledger';
import { decimal } from '../money';
import { yearTax } from '../tax';
import { finish } from '../work';
import { insights } from './insights';
import { sellEverything } from './sellEverything';

const plain = value => JSON.parse(JSON.stringify(value));
const insightsOf = (lines, tables) =>
  plain(
    finish(
      insights(
        reportLedger(
          lines.map(line => (typeof line === 'string' ? trade(line) : line)),
          tables,
        ),
        2025,
      ),
    ),
  );

const LEDGER = [
  '2021-05-01 buy 2 BTC 1000',
  '2021-06-01 sell 1 BTC 1500',
  '2025-04-30T23:59 sell 1 BTC 101000',
  '2025-04-01 buy 1 ETH 50000',
  '2025-04-30T20:00 buy 1 ETH 5000',
  '2025-05-01T00:00 sell 2 ETH 10000',
];

test('losses raise the effective rate above 31.2%', () => {
  expect(insightsOf(LEDGER).summary).toMatchObject({
    realized: '65000',
    losses: '40000',
    levy: '32760',
    effectiveRate: 50.4,
    reliefLost: '12480',
  });
});

test('a net loss has no effective rate, and all its tax is for want of relief', () => {
  expect(insightsOf(LEDGER.slice(3)).summary).toMatchObject({
    levy: '1560',
    effectiveRate: null,
    reliefLost: '1560',
  });
});

test('the year’s surcharge and reading of fees count', () => {
  const lines = [
    '2025-04-01 buy 2 ETH 10000',
    trade('2025-05-01 sell 1 ETH 20000', { feeInr: '1000' }),
    '2025-06-01 sell 1 ETH 6000',
  ];
  const yearChoices = [
    { id: '2025', surcharge: '10', reading: 'feesNotDeducted' },
  ];
  expect(insightsOf(lines, { yearChoices }).summary).toMatchObject({
    levy: '3432',
    reliefLost: '1372.8',
  });
});

test('months run from April in India time', () => {
  const { months } = insightsOf(LEDGER);
  expect(months).toHaveLength(12);
  expect(months.slice(0, 2)).toMatchObject([
    { gains: '100000', losses: '0', gainsBar: 100 },
    { gains: '5000', losses: '40000', lossesBar: 40 },
  ]);
});

test('a sale wins or loses as a whole, and each lot has its own holding period', () => {
  expect(insightsOf(LEDGER)).toMatchObject({
    salesAtGain: 1,
    percentAtGain: 50,
    holdingPeriods: [
      { id: 'day', disposals: 1, realized: '5000' },
      { id: 'month', disposals: 1, realized: '-40000' },
      { id: 'longer', disposals: 1, realized: '100000' },
    ],
  });
});

test('a year before the flat rate is compared without a tax', () => {
  expect(insightsOf(LEDGER).years).toMatchObject([
    { year: 2025 },
    { year: 2021, realized: '500', levy: null },
  ]);
});

test('selling everything taxes each gaining lot, and leaves out unpriced coins', () => {
  const books = booksOf(
    [
      '2025-04-01 buy 1 ETH 1000',
      '2025-04-02 buy 1 ETH 9000',
      '2025-04-02 buy 1 ZZZ 5',
    ].map(line => trade(line)),
  );
  const soldAt = priceOf =>
    plain(finish(sellEverything(yearTax(books, 2025), books, priceOf)));
  expect(
    soldAt(id => (id === 'ethereum' ? decimal('2000') : null)),
  ).toMatchObject({
    result: {
      value: '4000',
      taxable: '1000',
      levy: '312',
      leftAfterTax: '3688',
    },
    unpriced: ['ZZZ'],
    ofUnknownCost: [],
  });
  expect(soldAt(() => null).result).toBeNull();
});

test('selling everything names the coins with a lot of unknown cost', () => {
  const books = booksOf([
    trade('2025-04-01 buy 1 ETH 1000'),
    trade('2025-04-01 transfer_in 1 SOL'),
  ]);
  const { ofUnknownCost } = finish(
    sellEverything(yearTax(books, 2025), books, () => decimal('10')),
  );
  expect(ofUnknownCost.map(coin => coin.symbol)).toEqual(['SOL']);
});
