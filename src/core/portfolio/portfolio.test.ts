import {
  averageCost,
  coinRealizedEver,
  heldByExchange,
  livePortfolio,
  positionsOf,
  pricesFrom,
  realizedIn,
  sortHoldings,
} from '.';
import { booksOf, trade } from '../../../jest/ledger';
import { OFF_EXCHANGE_KEY } from '../trades';

const ledger = (...lines) =>
  booksOf(lines.map(line => (typeof line === 'string' ? trade(line) : line)));
/** Each coin has a price, or a price and its change over 24 hours. */
const prices = (table, own = []) =>
  pricesFrom(
    new Map(
      Object.entries(table).map(([coinId, figures]) => {
        const [priceInr, change24h = null] = [figures].flat();
        return [coinId, { quote: { priceInr: Number(priceInr), change24h } }];
      }),
    ),
    own,
  );
const valued = (books, known) => livePortfolio(positionsOf(books), known);
const totals = ({ value, invested, unrealized }) =>
  [value, invested, unrealized].map(amount => amount && amount.toFixed());
const symbols = (holdings, order = 'value') =>
  sortHoldings(holdings, order).map(({ position }) => position.coin.symbol);
const percents = slices =>
  slices.map(({ keys, percent }) => [keys.join(), percent]);

describe('valuation', () => {
  test('values the open lots, whose cost includes fees', () => {
    const books = ledger(
      '2025-05-01 buy 1 ETH 100000',
      trade('2025-06-01 buy 2 ETH 200000', { feeInr: '500' }),
      '2025-07-01 sell 1 ETH 250000',
    );
    const portfolio = valued(books, prices({ ethereum: '300375' }));
    expect(totals(portfolio)).toEqual(['600750', '400500', '200250']);
    expect(portfolio.holdings[0].gainPercent).toBe(50);
    expect(averageCost(books.get('ethereum')).toFixed()).toBe('200250');
  });

  test('leaves an unpriced coin out of all three totals, and lists it last', () => {
    const books = ledger(
      '2025-05-01 buy 0.01 BTC 5000000',
      '2025-05-01 buy 10 ZZZ 90000',
    );
    const portfolio = valued(books, prices({ bitcoin: '6000000' }));
    expect(totals(portfolio)).toEqual(['60000', '50000', '10000']);
    expect(portfolio.unpricedCost.toFixed()).toBe('900000');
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

  test('the totals add up in whole rupees', () => {
    const books = ledger('2025-05-01 buy 1 ETH 100.4');
    expect(totals(valued(books, prices({ ethereum: 200.8 })))).toEqual([
      '200.8',
      '100',
      '101',
    ]);
  });

  test('the user’s price counts until there is a live one', () => {
    const books = ledger('2025-05-01 buy 2 ETH 100');
    const own = [{ id: 'ethereum', priceInr: '0' }];
    expect(totals(valued(books, prices({}, own)))).toEqual([
      '0',
      '200',
      '-200',
    ]);
    expect(totals(valued(books, prices({ ethereum: 150 }, own)))).toEqual([
      '300',
      '200',
      '100',
    ]);
  });

  test('sorts by value, gain or the day’s move, with the unpriced last', () => {
    const { holdings } = valued(
      ledger(
        '2025-05-01 buy 1 ZZZ 9000',
        '2025-05-01 buy 1 BTC 900',
        '2025-05-01 buy 1 ETH 10',
        '2025-05-01 buy 1 SOL 0',
      ),
      prices({ bitcoin: [800, -1], ethereum: [20, 4], solana: [5, -9] }),
    );
    expect(
      ['value', 'gain', 'day'].map(order => symbols(holdings, order).join()),
    ).toEqual(['BTC,ETH,SOL,ZZZ', 'SOL,ETH,BTC,ZZZ', 'ETH,BTC,SOL,ZZZ']);
  });

  test('counts dust', () => {
    const books = ledger(
      '2025-05-01 buy 1 BTC 1000',
      '2025-05-01 buy 1 ETH 1000',
      '2025-06-01 sell 0.999 ETH 1000',
    );
    const portfolio = valued(
      books,
      prices({ bitcoin: '1000', ethereum: '5000' }),
    );
    expect(totals(portfolio)).toEqual(['1005', '1001', '4']);
  });

  test('gives a free coin a value but no percentage', () => {
    const { holdings } = valued(
      ledger('2025-05-01 buy 2 ETH 0'),
      prices({ ethereum: '10' }),
    );
    expect(holdings[0].value.toFixed()).toBe('20');
    expect(holdings[0].gainPercent).toBeNull();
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
  const books = ledger(
    '2025-05-01 buy 2 ETH 1',
    '2025-05-01 buy 1 BTC 1',
    '2025-05-01 buy 1 SOL 1',
  );
  const quotes = prices({
    ethereum: [150, 50],
    bitcoin: [150, -25],
    solana: 9000,
  });
  expect(valued(books, quotes).move).toEqual({ amount: 50, percent: 12.5 });
  expect(valued(books, prices({})).move).toBeNull();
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
    const { coins, exchanges } = valued(
      books,
      prices({ ethereum: '7' }),
    ).allocation;
    expect(percents(coins)).toEqual([['ethereum', 100]]);
    expect(percents(exchanges)).toEqual([
      ['wazirx', 50],
      ['coindcx', 40],
      [OFF_EXCHANGE_KEY, 10],
    ]);
    expect(
      heldByExchange(books.values(), prices({ ethereum: 7 }).priceOf).map(
        ([key, [{ quantity, value }]]) => `${key} ${quantity} ${value}`,
      ),
    ).toEqual([
      'wazirx 5 35',
      'coindcx 4 28',
      `${OFF_EXCHANGE_KEY} 1 7`,
      'binance 1 null',
    ]);
  });

  test('folds the smallest together, in percentages that add up to 100', () => {
    const books = ledger(
      ...Array.from(
        'ABCDEFG',
        letter => `2025-05-01 buy 1 ${letter}${letter}Z 1`,
      ),
    );
    const atOne = prices(
      Object.fromEntries(Array.from(books.keys(), id => [id, 1])),
    );
    expect(percents(valued(books, atOne).allocation.coins)).toEqual([
      ['custom:aaz', 15],
      ['custom:bbz', 14],
      ['custom:ccz', 14],
      ['custom:ddz', 14],
      ['custom:eez,custom:ffz,custom:ggz', 43],
    ]);
  });

  test('is empty with no prices', () => {
    expect(
      valued(ledger('2025-05-01 buy 1 ETH 1'), prices({})).allocation,
    ).toEqual({
      coins: [],
      exchanges: [],
    });
  });
});
