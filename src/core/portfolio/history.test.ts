import { trade } from '../../../jest/ledger';
import { indiaDay } from '../market/charts';
import {
  atLivePrices,
  changeOverDays,
  firstDayOf,
  lastKnownDay,
  portfolioHistory,
  tradesByPoint,
} from '.';

const DAY = 86_400_000;
const dayOf = date => indiaDay(Date.parse(`${date}T12:00:00+05:30`));
/** A price at midnight UTC of each day from day 100, as providers give them. */
const series = (...prices) => ({
  points: prices.flatMap((priceInr, index) =>
    priceInr ? { at: (100 + index) * DAY, priceInr } : [],
  ),
  fetchedAt: new Date((99 + prices.length) * DAY).toISOString(),
});
const coin = (coinId, ...changes) => ({
  coinId,
  symbol: coinId.toUpperCase(),
  changes: changes.map(([day, quantity, cost]) => ({ day, quantity, cost })),
});
const PRICES = { eth: series(10, 12, 15, 15), gappy: series(null, 4, null, 8) };
const history = (...coins) =>
  portfolioHistory(coins, id => PRICES[id], 100, 103);
const column = ({ days }, name) => days.map(day => day[name]);

test('a buy at the day’s price moves the value line and not the range’s gain', () => {
  const before = history(coin('eth', [50, 2, 14]));
  const after = history(coin('eth', [50, 2, 14], [102, 12, 164]));
  expect(column(before, 'value')).toEqual([20, 24, 30, 30]);
  expect(column(after, 'value')).toEqual([20, 24, 180, 180]);
  expect(column(after, 'cost')).toEqual([14, 14, 164, 164]);
  expect(changeOverDays(before.days)).toEqual({ amount: 10, percent: 50 });
  expect(changeOverDays(after.days).amount).toBe(10);
});

test('a free coin is no gain until its price moves, and a sale is no loss', () => {
  const given = history(coin('eth', [101, 1, 0]));
  expect(changeOverDays(given.days)).toEqual({ amount: 3, percent: 25 });
  const sold = history(coin('eth', [50, 2, 14], [101, 0, 0]));
  expect(column(sold, 'value')).toEqual([20, 0, 0, 0]);
  expect(changeOverDays(sold.days)).toEqual({ amount: 4, percent: 20 });
});

test('a coin with no series is named and left out of both lines', () => {
  const found = history(
    coin('eth', [50, 1, 7]),
    coin('zzz', [50, 9, 900]),
    coin('gone', [50, 9, 900], [100, 0, 0]),
  );
  expect(found.leftOut).toEqual(['ZZZ']);
  expect(found.days[0]).toMatchObject({ value: 10, cost: 7 });
  expect(history(coin('zzz', [50, 9, 900])).days).toEqual([]);
  const ended = portfolioHistory(
    [coin('eth', [50, 1, 7])],
    id => PRICES[id],
    110,
    117,
  );
  expect(ended.leftOut).toEqual(['ETH']);
});

test('a day with no price takes the one before it, or else the first', () => {
  expect(column(history(coin('gappy', [50, 1, 1])), 'value')).toEqual([
    4, 4, 4, 8,
  ]);
});

test('a live price moves today alone, and today’s buy adds no gain', () => {
  const days = atLivePrices(
    history(coin('eth', [50, 2, 14], [103, 5, 74])),
    () => 20,
  );
  expect(days.map(day => day.value)).toEqual([20, 24, 30, 100]);
  expect(changeOverDays(days).amount).toBe(20);
});

test('the history ends where the oldest series does, unless that was yesterday', () => {
  const charts = [PRICES.eth, series(1, 1, 1, 1, 1), series(null)];
  expect([104, 105].map(today => lastKnownDay(charts, today))).toEqual([
    104, 103,
  ]);
  expect(lastKnownDay([], 104)).toBe(104);
});

test('the financial year is measured from the end of 31 March', () => {
  expect(firstDayOf('taxYear', dayOf('2026-03-31'))).toBe(dayOf('2025-03-31'));
  expect(firstDayOf('taxYear', dayOf('2026-04-01'))).toBe(dayOf('2026-03-31'));
});

test('buys and sales in a chart are marked at their nearest point, close ones together', () => {
  const points = Array.from({ length: 81 }, (_, index) => ({
    at: Date.parse('2026-01-01T10:00:00+05:30') + index * DAY,
    priceInr: 1,
  }));
  const marked = tradesByPoint(
    points,
    [
      '2025-12-30T10:00 buy 1 ETH 1',
      '2026-01-03T09:00 buy 1 ETH 1',
      '2026-01-04T10:00 sell 1 ETH 1',
      '2026-01-09T10:00 transfer_out 1 ETH',
      '2026-01-11T11:00 sell 1 ETH 1',
      '2026-03-22T18:00 buy 1 ETH 1',
      '2026-04-20T10:00 buy 1 ETH 1',
    ].map(line => trade(line)),
  );
  expect(
    Array.from(marked, ([index, { buys, sales }]) => [
      index,
      buys.length,
      sales.length,
    ]),
  ).toEqual([
    [2, 1, 1],
    [10, 0, 1],
    [80, 1, 0],
  ]);
});
