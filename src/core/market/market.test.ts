import { decimal } from '../money';
import {
  readChart,
  readQuotes,
  readTrending,
  saysRateLimited,
} from './answers';
import { NO_PRICES, reviveCache, withAsked } from './cache';
import { directionOf, formatCompactInr, formatFetchedAt } from './format';
import { rankMovers } from './movers';
import { moveInr, unpriced } from './quotes';
import { indexCoins, listedMatch, rankedCoins, searchCoins } from './search';
import { nextTrending, placeChange } from './trending';

const NOW = '2026-03-10T09:00:00.000Z';
const hoursAgo = hours => Date.parse(NOW) - hours * 3_600_000;
const coin = (coinId, symbol = coinId, name = coinId) => ({
  coinId,
  symbol,
  name,
});
const quote = (coinId, figures) => ({
  ...unpriced(coin(coinId)),
  priceInr: 10,
  volumeInr: 5_000_000,
  rank: 1,
  updatedAt: hoursAgo(0),
  ...figures,
});
const listOf = quotes => ({ quotes, fetchedAt: NOW });
const ids = coins => coins.map(each => each.coinId);

describe('top movers', () => {
  const ranked = (quotes, choice, held = []) =>
    ids(
      rankMovers(
        listOf(quotes),
        { side: 'gainers', window: '24h', pool: 'top250', ...choice },
        id => held.includes(id),
      ).ranked,
    );

  test('leaves out thin, stale, unpriced and pegged coins', () => {
    const quotes = [
      quote('thin', { change24h: 90, volumeInr: 4_999_999 }),
      quote('no-volume', { change24h: 80, volumeInr: null }),
      quote('stale', { change24h: 70, updatedAt: hoursAgo(25) }),
      quote('undated', { change24h: 60, updatedAt: null }),
      quote('unpriced', { change24h: 50, priceInr: null }),
      quote('tether', { change24h: 40 }),
      quote('wrapped-bitcoin', { change24h: 30 }),
      quote('sound', { change24h: 1, updatedAt: hoursAgo(23) }),
    ];
    expect(ranked(quotes)).toEqual(['sound']);
    expect(ranked(quotes, {}, ['thin', 'stale'])).toEqual(['thin', 'sound']);
  });

  test('each side has only its own sign, in the chosen window', () => {
    const quotes = [
      quote('a', { change1h: -1, change24h: 2, change7d: -3, change30d: 4 }),
      quote('b', { change1h: 0, change24h: 5, change7d: -9 }),
      quote('c', { change1h: 1 }),
    ];
    expect(ranked(quotes)).toEqual(['b', 'a']);
    expect(ranked(quotes, { side: 'losers' })).toEqual([]);
    expect(ranked(quotes, { window: '30d' })).toEqual(['a']);
    expect(ranked(quotes, { window: '1h' })).toEqual(['c']);
    expect(ranked(quotes, { side: 'losers', window: '7d' })).toEqual([
      'b',
      'a',
    ]);
  });

  test('a coin that rose and is not ranked is told apart from one that fell', () => {
    const quotes = [
      quote('wrapped-bitcoin', { change24h: 3 }),
      quote('tether', { change24h: -1 }),
    ];
    const choice = { side: 'gainers', window: '24h', pool: 'mine' };
    expect(rankMovers(listOf(quotes), choice, () => true)).toEqual({
      ranked: [],
      leftOut: [quotes[0]],
    });
  });

  test('ties go by rank, the top 100 ends at 100, and 20 are listed', () => {
    const quotes = Array.from({ length: 30 }, (_, index) =>
      quote(`r${128 - index}`, { change24h: 1, rank: 128 - index }),
    );
    expect(ranked(quotes, { pool: 'top100' })).toEqual(['r99', 'r100']);
    expect(ranked(quotes)).toHaveLength(20);
  });

  test('a move is measured from the price before it', () => {
    const move = percent => moveInr(decimal('2'), 125, percent);
    expect(move(25).toFixed()).toBe('50');
    expect(move(-50).toFixed()).toBe('-250');
    expect([move(-100), move(null)]).toEqual([null, null]);
  });
});

test('trending compares with the last list that differed', () => {
  const order = text => listOf([...text].map(id => quote(id)));
  const changes = list =>
    list.quotes.map(({ coinId }) => placeChange(list, coinId));
  const first = nextTrending(null, order('abcd'));
  expect(changes(first)).toEqual([0, 0, 0, 0]);
  const second = nextTrending(first, order('cbea'));
  expect(changes(second)).toEqual([2, 0, 'new', -3]);
  expect(changes(nextTrending(second, order('cbea')))).toEqual(changes(second));
});

describe('answers', () => {
  const row = (id, rest) => ({
    id,
    symbol: id,
    name: id,
    current_price: 5,
    last_updated: NOW,
    ...rest,
  });

  test('nulls, a cap of 0, dead coins, repeats and bad rows', () => {
    const body = [
      row('a', {
        market_cap: 0,
        last_updated: null,
        price_change_percentage_24h: 3,
      }),
      row('dead', { last_updated: '2026-03-03T08:59:00Z' }),
      row('free', { current_price: 0 }),
      row('a', { current_price: 9 }),
      null,
    ];
    expect(readQuotes(body, NOW)).toMatchObject([
      {
        symbol: 'A',
        priceInr: 5,
        marketCapInr: null,
        change24h: 3,
        updatedAt: null,
      },
      { coinId: 'dead', priceInr: null },
      { coinId: 'free', priceInr: null },
    ]);
  });

  test('trending needs no data, and a chart is put in time order', () => {
    expect(ids(readTrending({ coins: [{ item: row('a') }] }))).toEqual(['a']);
    expect(
      readChart({
        prices: [
          [9, 2],
          [5, null],
          [1, 3],
        ],
      }),
    ).toEqual([
      { at: 1, priceInr: 3 },
      { at: 9, priceInr: 2 },
    ]);
  });

  test('a rate limit is found in either shape of body', () => {
    const status = { error_code: 429 };
    expect(
      [{ status }, { error: { status } }, { error: 'no' }].map(saysRateLimited),
    ).toEqual([true, true, false]);
  });
});

describe('the cache', () => {
  test('keeps what is sound in a damaged value', () => {
    const good = { quote: quote('good'), fetchedAt: NOW };
    const cache = reviveCache([
      {
        byCoin: {
          good,
          bad: { ...good, quote: { ...good.quote, priceInr: 'x' } },
          undated: { quote: null },
        },
        top: listOf([7]),
        trending: listOf([]),
      },
      'damaged',
    ]);
    const byCoin = new Map([['good', good]]);
    expect(cache).toEqual({ ...NO_PRICES, byCoin, asked: byCoin });
  });

  test('opens one that was stored whole, without the change over 30 days', () => {
    const stored = { ...quote('a'), change30d: undefined };
    const whole = JSON.parse(JSON.stringify({ top: listOf([stored]) }));
    const { top, byCoin } = reviveCache([whole, undefined]);
    expect([top.quotes[0], byCoin.get('a').quote]).toEqual([
      quote('a'),
      quote('a'),
    ]);
  });

  test('what is stored is bounded, and never drops a coin of the ledger', () => {
    const old = new Map(
      ['own', 'other'].map(id => [
        id,
        { quote: quote(id), fetchedAt: '2025-01-01T00:00:00.000Z' },
      ]),
    );
    const many = Array.from({ length: 150 }, (_, index) => quote(`c${index}`));
    const next = withAsked(
      { byCoin: old, asked: old },
      listOf(many),
      ids(many),
      id => id === 'own',
    ).asked;
    expect([next.size, next.has('own'), next.has('other')]).toEqual([
      151,
      true,
      false,
    ]);
  });
});

describe('search', () => {
  const ranked = [
    coin('bitcoin', 'BTC', 'Bitcoin'),
    coin('solana', 'SOL', 'Solana'),
    coin('solar', 'SXP', 'Solar'),
  ];
  const scope = {
    own: indexCoins([coin('custom:xsol', 'XSOL', 'XSOL')]),
    ranked: indexCoins(ranked),
    all: indexCoins([
      coin('parasol', 'PSL', 'Parasol'),
      coin('other-sol', 'SOL', 'Other'),
      ...ranked,
    ]),
  };

  test('orders whole matches, prefixes and substrings, each with own coins first and then by rank', () => {
    expect(ids(searchCoins(scope, ' Sol '))).toEqual([
      'solana',
      'other-sol',
      'solar',
      'custom:xsol',
      'parasol',
    ]);
  });

  test.each([
    ['ripple', 'ripple'],
    ['polygon', 'polygon-ecosystem-token'],
    ['matic', 'polygon-ecosystem-token'],
    ['shiba', 'shiba-inu'],
    ['rndr', 'render-token'],
    ['bttc', 'bittorrent'],
    ['Binance Coin', 'binancecoin'],
  ])('%s finds %s among the bundled coins', (text, coinId) => {
    const bundled = {
      ...scope,
      all: indexCoins([coin('shiba')]),
      ranked: indexCoins(rankedCoins(new Map())),
    };
    expect(searchCoins(bundled, text)[0].coinId).toBe(coinId);
  });

  test('a coin outside the top list is ranked by its market cap once it is priced', () => {
    const all = ['qqa', 'qqb', 'qq-the-large-one'].map(id => coin(id));
    const found = quotes =>
      ids(
        searchCoins(
          {
            ...scope,
            all: indexCoins(all),
            ranked: indexCoins(
              rankedCoins(
                new Map(quotes.map(each => [each.coinId, { quote: each }])),
              ),
            ),
          },
          'qq',
        ),
      );
    expect(found([])).toEqual(ids(all));
    expect(
      found([
        quote('qqb', { marketCapInr: 5 }),
        quote('qq-the-large-one', { marketCapInr: 9 }),
      ]),
    ).toEqual(ids(all).reverse());
  });

  test('forgives a typo, and takes any text as text', () => {
    expect(ids(searchCoins(scope, 'bitcion'))).toEqual(['bitcoin']);
    expect(searchCoins(scope, '(.*[')).toEqual([]);
  });

  test('a ticker matches its best-ranked listed coin', () => {
    expect(
      ['sol', 'PSL', 'XSOL', ''].map(
        ticker => listedMatch(scope, ticker)?.coinId,
      ),
    ).toEqual(['solana', 'parasol', undefined, undefined]);
  });
});

test.each([
  [null, '—'],
  [0, '₹0'],
  [99_000, '₹99,000'],
  [5_250_000, '₹52.5 L'],
  [9_999_999, '₹1 Cr'],
  [91_200_000_000, '₹9,120 Cr'],
  [41_861_358_694_372, '₹41.9 L Cr'],
])('%s is shown as %s', (amount, shown) => {
  expect(formatCompactInr(amount)).toBe(shown);
});

test('a fetch shows its date unless it was today in India', () => {
  expect(formatFetchedAt('2026-03-09T18:30:00.000Z', '2026-03-10')).toBe(
    '00:00',
  );
  expect(formatFetchedAt('2026-03-09T18:29:00.000Z', '2026-03-10')).toBe(
    '9 Mar 2026, 23:59',
  );
});

test('a change that rounds to 0.00% has no direction', () => {
  expect([0.004, -0.004, 0.006, -0.006].map(directionOf)).toEqual([
    'flat',
    'flat',
    'up',
    'down',
  ]);
});
