import {
  allocate,
  averageCost,
  coinRealizedEver,
  dayMove,
  investedIn,
  realizedIn,
  valuePortfolio,
} from '.';
import { booksOf, trade } from '../../../jest/ledger';
import { openBooks } from '../fifo';
import { decimal } from '../money';

const ledger = (...lines) =>
  booksOf(lines.map(line => (typeof line === 'string' ? trade(line) : line)));
const prices = table => coinId =>
  coinId in table ? decimal(table[coinId]) : null;
const valued = (books, priceOf) => ({
  ...valuePortfolio(books, priceOf),
  invested: investedIn(books),
});
const totals = ({ value, invested, unrealized }) =>
  [value, invested, unrealized].map(amount => amount && amount.toFixed());
const symbols = holdings => holdings.map(holding => holding.book.symbol);
const percents = slices => slices.map(slice => [slice.name, slice.percent]);

describe('valuation', () => {
  test('values the open lots, whose cost includes fees', () => {
    const books = ledger(
      '2025-05-01 buy 1 ETH 100000',
      trade('2025-06-01 buy 2 ETH 200000', { feeInr: '500' }),
      '2025-07-01 sell 1 ETH 250000',
    );
    const portfolio = valued(books, prices({ ethereum: '300375' }));
    expect(totals(portfolio)).toEqual(['600750', '400500', '200250']);
    expect(portfolio.holdings[0].unrealizedPercent).toBe(50);
    expect(averageCost(books.get('ethereum')).toFixed()).toBe('200250');
  });

  test('leaves an unpriced coin out of value and unrealized, and lists it last', () => {
    const books = ledger(
      '2025-05-01 buy 0.01 BTC 5000000',
      '2025-05-01 buy 10 ZZZ 90000',
    );
    const portfolio = valued(books, prices({ bitcoin: '6000000' }));
    expect(totals(portfolio)).toEqual(['60000', '950000', '10000']);
    expect(symbols(portfolio.holdings)).toEqual(['BTC', 'ZZZ']);
    expect(symbols(portfolio.unpriced)).toEqual(['ZZZ']);
  });

  test('has no value when no coin is priced, and zero when all are sold', () => {
    const buy = '2025-05-01 buy 1 ETH 100000';
    expect(totals(valued(ledger(buy), prices({})))).toEqual([
      null,
      '100000',
      null,
    ]);
    const sold = ledger(buy, '2025-06-01 sell 2 ETH 1');
    expect(totals(valued(sold, prices({})))).toEqual(['0', '0', '0']);
    expect(averageCost(sold.get('ethereum'))).toBeNull();
  });

  test('lists dust apart and still counts it', () => {
    const books = ledger(
      '2025-05-01 buy 1 BTC 1000',
      '2025-05-01 buy 1 ETH 1000',
      '2025-06-01 sell 0.999 ETH 1000',
    );
    const portfolio = valued(
      books,
      prices({ bitcoin: '1000', ethereum: '5000' }),
    );
    expect(symbols(portfolio.holdings)).toEqual(['BTC']);
    expect(symbols(portfolio.dust)).toEqual(['ETH']);
    expect(portfolio.dustValue.toFixed()).toBe('5');
    expect(totals(portfolio)).toEqual(['1005', '1001', '4']);
  });

  test('gives a free coin a gain but no percentage', () => {
    const { holdings } = valued(
      ledger('2025-05-01 buy 2 ETH 0'),
      prices({ ethereum: '10' }),
    );
    expect(holdings[0].unrealized.toFixed()).toBe('20');
    expect(holdings[0].unrealizedPercent).toBeNull();
  });
});

test('realized P&L counts losses, and turns over on 1 April in India', () => {
  const books = ledger(
    '2025-05-01 buy 2 ETH 1000',
    '2025-05-01 buy 1 BTC 1000',
    '2026-03-31T23:59 sell 1 ETH 1500',
    '2026-04-01T00:00 sell 1 ETH 1100',
    '2026-05-01 sell 1 BTC 700',
  );
  expect(realizedIn(books, 2025).toFixed()).toBe('500');
  expect(realizedIn(books, 2026).toFixed()).toBe('-200');
  expect(coinRealizedEver(books.get('ethereum')).toFixed()).toBe('600');
});

test('the day’s move is measured from yesterday’s value of the coins with a change', () => {
  const books = openBooks(
    ledger(
      '2025-05-01 buy 2 ETH 1',
      '2025-05-01 buy 1 BTC 1',
      '2025-05-01 buy 1 SOL 1',
    ),
  );
  const quotes = {
    ethereum: { priceInr: 150, change24h: 50 },
    bitcoin: { priceInr: 150, change24h: -25 },
    solana: { priceInr: 9000, change24h: null },
  };
  const { amount, percent } = dayMove(books, coinId => quotes[coinId]);
  expect([amount.toFixed(), percent]).toEqual(['50', 12.5]);
  expect(dayMove(books, () => undefined)).toBeNull();
});

describe('allocation', () => {
  test('follows transfers between exchanges and skips unpriced coins', () => {
    const books = ledger(
      '2025-05-01 buy 10 ETH 1',
      trade('2025-05-01 buy 1 ZZZ 1', { exchange: 'Binance' }),
      '2025-06-01 transfer_out 4 ETH',
      trade('2025-06-01T11:00 transfer_in 4 ETH', { exchange: 'CoinDCX' }),
      '2025-08-01 transfer_out 1 ETH',
    );
    const { coins, exchanges } = allocate(books, prices({ ethereum: '7' }));
    expect(percents(coins)).toEqual([['ETH', 100]]);
    expect(percents(exchanges)).toEqual([
      ['WazirX', 50],
      ['CoinDCX', 40],
      ['Off exchange', 10],
    ]);
  });

  test('folds the smallest together, in percentages that add up to 100', () => {
    const books = ledger(
      ...Array.from(
        'ABCDEFG',
        letter => `2025-05-01 buy 1 ${letter}${letter}Z 1`,
      ),
    );
    expect(percents(allocate(books, () => decimal('1')).coins)).toEqual([
      ['AAZ', 15],
      ['BBZ', 14],
      ['CCZ', 14],
      ['DDZ', 14],
      [null, 43],
    ]);
  });

  test('is empty with no prices', () => {
    expect(allocate(ledger('2025-05-01 buy 1 ETH 1'), prices({}))).toEqual({
      coins: [],
      exchanges: [],
    });
  });
});
