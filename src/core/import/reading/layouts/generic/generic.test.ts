import { inWords, read, said } from '../../../../../../jest/reading';
import {
  headerKey,
  keepRow,
  readKept,
  readMatching,
  unknownWords,
  withCells,
  withMatching,
  withOffset,
} from '../..';

/** What one row says below this header, after a date. */
const rowOf = (header, row, choices) =>
  said(`Date,${header}\n2025-05-01 05:30,${row}\n`, choices)
    .join(' / ')
    .replace('2025-05-01T00:00:00 ', '');

test.each([
  ['Bitcoin', 'BTC at 5 INR'],
  ['shiba inu', 'SHIB at 5 INR'],
  ['Ethereum (ETH)', 'ETH at 5 INR'],
  ['USDT (TRC20)', 'USDT at 5 INR'],
  ['Some Coin (QWZX)', 'QWZX at 5 INR'],
  ['Polygon', 'POL at 5 INR'],
  ['btc.', 'BTC at 5 INR'],
  ['BTCINR', 'BTC at 5 INR'],
  ['ETHBTC', 'ETH at 5 BTC'],
  ['SOL-BNB', 'SOL at 5 BNB'],
  ['sol_usdt', 'SOL at 5 USDT'],
  ['BTCEUR', 'BTC at 5 EUR'],
  ['DOTUSD', 'DOT at 5 USD'],
  ['BTCFDUSD', 'BTC at 5 FDUSD'],
  ['QWZXUSDT', 'QWZX at 5 USDT'],
  ['Bitcoin / INR', 'BTC at 5 INR'],
  ['BSC-USD/INR', 'BSC-USD at 5 INR'],
  ['BSC-USD', 'BSC-USD at 5 INR'],
  ['WBTC', 'WBTC at 5 INR'],
  ['WETH', 'WETH at 5 INR'],
  ['ETHW', 'ETHW at 5 INR'],
  ['PYUSD', 'PYUSD at 5 INR'],
])('the coin %s', (coin, expected) => {
  expect(rowOf('Type,Coin,Quantity,Price', `buy,${coin},2,5`)).toBe(
    `buy 2 ${expected}`,
  );
});

test.each([
  ['Type,Coin,Quantity,Price (USDT)', 'buy,SOL,2,100', 'buy 2 SOL at 100 USDT'],
  ['Type,Coin,Quantity,Price in USD', 'buy,SOL,2,100', 'buy 2 SOL at 100 USD'],
  [
    'Type,Coin,Quantity,price_usdt,Fee (INR)',
    'buy,SOL,2,100,18',
    'buy 2 SOL at 100 USDT fee 18 INR',
  ],
  [
    'Type,Coin,Quantity,Price,TDS (1%)',
    'sell,SOL,2,100,2',
    'sell 2 SOL at 100 INR tds ₹2',
  ],
  [
    'Type,Coin,Quantity,Price,Fee (GST)',
    'buy,SOL,2,100,2',
    'buy 2 SOL at 100 INR',
  ],
  ['Type,Coin,Quantity,Rate (₹)', 'buy,SOL,2,100', 'buy 2 SOL at 100 INR'],
  ['Type,Coin,Quantity,Price', 'buy,SOL,2,$100', 'buy 2 SOL at 100 USD'],
  [
    'Type,Coin,Quantity,Price,Fee',
    'buy,SOL,2 SOL,100 USDT,0.01 BNB',
    'buy 2 SOL at 100 USDT fee 0.01 BNB',
  ],
  [
    'Type,Coin,Quantity,Price',
    'buy,SOL,2,"Rs. 1,00,000.50"',
    'buy 2 SOL at 100000.5 INR',
  ],
  ['Type,Coin,Quantity,Price', 'buy,SOL,2,9000/-', 'buy 2 SOL at 9000 INR'],
  [
    'Type,Coin,Quantity,Price,Total (USDT)',
    'buy,SOL,2,100,200',
    'buy 2 SOL at 100 USDT',
  ],
  [
    'Type,Coin,Quantity,Price (USDT),Total (INR)',
    'buy,SOL,2,100,17600',
    'buy 2 SOL at 100 USDT (USDT = 88 INR)',
  ],
  [
    'Type,Coin,Market,Quantity,Price',
    'buy,SOL,USDT,2,100',
    'buy 2 SOL at 100 USDT',
  ],
  [
    'Type,Coin,Market,Quantity,Price',
    'buy,SOL,Spot,2,100',
    'buy 2 SOL at 100 INR',
  ],
  [
    'Type,Coin,Symbol,Quantity,Price',
    'buy,Solana,SOLUSDT,2,100',
    'buy 2 SOL at 100 USDT',
  ],
  ['Type,Currency,Quantity,Price', 'buy,SOL,2,100', 'buy 2 SOL at 100 INR'],
  [
    'Type,Pair,Currency,Quantity,Price',
    'buy,SOL/INR,INR,2,100',
    'buy 2 SOL at 100 INR',
  ],
  [
    'Type,Pair,Currency,Quantity,Price',
    'buy,SOL,USDT,2,100',
    'buy 2 SOL at 100 USDT',
  ],
  [
    'Type,Pair,Quantity,Price (INR)',
    'buy,SOL/USDT,2,9000',
    'Price (INR) is in another currency than the rest of the row.',
  ],
  [
    'Type,Pair,Quantity,Price',
    'buy,SOL/USDT,2,₹9000',
    'Price is in another currency than the rest of the row.',
  ],
  [
    'Type,Coin,Quantity,Price',
    'buy,QWZXUSD,2,100',
    'Coin is not clearly a coin or a pair. Write it like BTC/INR.',
  ],
  ['Type,Coin,Quantity,Price', 'buy,SOL,2,9k', 'Price is not a number.'],
])('the currency under %s of %s', (header, row, expected) => {
  expect(rowOf(header, row)).toBe(expected);
});

const DISAGREES = 'Total does not agree with the quantity and price.';

test.each([
  ['100,206,,', 'buy 2 SOL at 100 INR'],
  ['100,207,,', DISAGREES],
  ['100,220,10,4', 'buy 2 SOL at 100 INR fee 10 INR tds ₹4'],
  ['100,-200,,', 'buy 2 SOL at 100 INR'],
  [',201,,', 'buy 2 SOL for 201 INR'],
  ['0.00,0.008,,', 'buy 2 SOL for 0.008 INR'],
  ['0.01,0.028,,', 'buy 2 SOL for 0.028 INR'],
  ['0.01,0.04,,', DISAGREES],
  ['0,200,,', DISAGREES],
  ['100,0,,', DISAGREES],
  [',,,', 'Price is required.'],
])('a price, total, fee and TDS of %s', (cells, expected) => {
  expect(
    rowOf('Type,Coin,Quantity,Price,Total,Fee,TDS', `buy,SOL,2,${cells}`),
  ).toBe(expected);
});

test.each([
  ['Amount,Volume', '2,200'],
  ['Amount,Volume', '200,2'],
  ['Amount,Volume,Total', '2,7,200'],
  ['Amount,Volume,Total', '200,2,200'],
  ['Amount,Qty', '200,2'],
])('the total decides between %s: %s', (header, cells) => {
  expect(rowOf(`Type,Coin,Price,${header}`, `buy,SOL,100,${cells}`)).toBe(
    'buy 2 SOL at 100 INR',
  );
});

test.each([
  ['Closed,2,0', 'buy 2 SOL at 100 INR'],
  ['SETTLED,2,0', 'buy 2 SOL at 100 INR'],
  ['Cancelled,2,0.5', 'buy 1.5 SOL at 100 INR'],
  ['Expired,2,2', 'skipped: nothingFilled'],
  ['Cancelled,2,', 'Remaining Quantity is required.'],
  ['Partially Filled,2,1', 'skipped: stillOpen'],
  ['Odd,2,0', 'Status does not say whether the order was filled.'],
])('an order that is %s', (cells, expected) => {
  expect(
    rowOf(
      'Type,Coin,Price,Status,Quantity,Remaining Quantity',
      `buy,SOL,100,${cells}`,
    ),
  ).toBe(expected);
});

test.each([
  ['deposit,INR,500,1,', 'skipped: money'],
  ['withdrawal,₹,500,,', 'skipped: money'],
  ['withdrawal,SOL,-2,,', 'transfer_out 2 SOL'],
  ['buy,SOL,-2,100,', 'Quantity cannot be negative.'],
  ['Cashback,SOL,2,,', 'reward 2 SOL'],
  ['Salary,USDT,2,88,', 'payment 2 USDT at 88 INR'],
  ['Gift-Received,SOL,2,100,', 'gift 2 SOL at 100 INR'],
  ['deposit,SOL,2,,Staking', 'reward 2 SOL'],
  ['transfer_out,SOL,2,,gift', 'gift 2 SOL'],
  ['deposit,SOL,2,,lost', '“lost” could mean several things. Say what it was.'],
  ['gift,SOL,2,100,', '“gift” could mean several things. Say what it was.'],
  [
    'constructor,SOL,2,100,',
    '“constructor” could mean several things. Say what it was.',
  ],
])('the row %s', (row, expected) => {
  expect(rowOf('Type,Coin,Quantity,Price,Label', row)).toBe(expected);
});

test('an own sheet with WazirX’s columns keeps its exchange and TDS', () => {
  const [table] = read(
    'Date,Exchange,Market,Price,Volume,Total,Trade,TDS\n2025-05-01,ZebPay,SOLINR,100,2,200,Sell,2\n',
  ).tables;
  expect(table.layout.id).toBe('generic');
  expect(table.rows[0].fill).toMatchObject({
    exchange: 'ZebPay',
    base: 'SOL',
    quantity: '2',
    tdsInr: '2',
  });
});

test('the app’s own export is taken as it is written', () => {
  const [row] = read(
    'date,type,coin,quantity,price,label,coin_id,identity\n2025-05-01,transfer_in,EthBtc,1,5,taxed_gift,custom:ethbtc,a|b\n',
  ).tables[0].rows;
  expect(row.fill).toMatchObject({
    base: 'EthBtc',
    quote: 'INR',
    label: 'taxed_gift',
    exported: { coinId: 'custom:ethbtc', identity: 'a|b' },
  });
});

test('a row says how version 1 would have read it', () => {
  const { rows } = read(
    'Date,Time,Type,Coin,Quantity,Price,Total\n2025-05-01,16:00,buy,ETHBTC,100,0.00,0.3\n',
  ).tables[0];
  expect(rows[0].fill.version1).toEqual({
    at: '2025-04-30T18:30:00.000Z',
    base: 'ETHBTC',
    quote: 'INR',
    price: '0',
  });
});

describe('matching by hand', () => {
  const OWN =
    'When,Time,What,Which,How many,Each\n2025-05-01,05:30,Got,SOL,2,100\n2025-05-01,06:30,sell,ETHBTC,1,0.03\n';
  const columns = {
    date: 'When',
    type: 'What',
    coin: 'Which',
    quantity: 'How many',
    price: 'Each',
  };

  test('sets a currency, an exchange and type words, and keeps the time', () => {
    const { table } = read(OWN).problems[0];
    expect(unknownWords(table, { columns })).toEqual(['got']);
    const choices = withMatching({}, table, {
      columns,
      currency: 'USDT',
      exchange: 'Mudrex',
      types: { got: 'buy' },
    });
    expect(said(OWN, choices)).toEqual([
      '2025-05-01T00:00:00 buy 2 SOL at 100 USDT',
      '2025-05-01T01:00:00 sell 1 ETH at 0.03 BTC',
    ]);
    expect(read(OWN, choices).tables[0].rows[0].fill.exchange).toBe('Mudrex');
  });

  test('serves two unknown sheets in one pick, each in its own way', () => {
    const files = {
      'a.csv': OWN,
      'b.csv': 'Day,Did,Thing,Count,Paid\n2025-06-01,buy,ADA,4,240\n',
    };
    const [first, second] = read(files).problems;
    const half = withMatching({}, first.table, { columns });
    expect(read(files, half).problems.map(({ fileName }) => fileName)).toEqual([
      'b.csv',
    ]);
    const both = withMatching(half, second.table, {
      columns: {
        date: 'Day',
        type: 'Did',
        coin: 'Thing',
        quantity: 'Count',
        total: 'Paid',
      },
    });
    expect(said(files, both)[2]).toBe(
      '2025-05-31T18:30:00 buy 4 ADA for 240 INR',
    );
  });

  test('takes what version 1 saved', () => {
    const matchings = {
      [headerKey(OWN.split('\n')[0].split(','))]: readMatching(columns),
    };
    expect(said(OWN, { matchings })[1]).toBe(
      '2025-05-01T01:00:00 sell 1 ETH at 0.03 BTC',
    );
    expect(readMatching({ columns, types: { got: 'nonsense' } })).toEqual({
      columns,
    });
    expect(readMatching('columns')).toBeUndefined();
  });

  test('is open to a file that fits another preset than the one picked', () => {
    const text =
      'Date,Market,Price,Volume,Total,Trade\n2025-05-01,SOLINR,100,2,200,Buy\n';
    const { tables, problems } = read(text, { preset: 'generic' });
    expect(tables).toEqual([]);
    expect(problems).toMatchObject([
      { reason: 'otherPreset', source: 'WazirX' },
    ]);
    const { table } = problems[0];
    const matched = read(
      text,
      withMatching({ preset: 'binance' }, table, {
        ...table.matching,
        exchange: 'Bitbns',
      }),
    );
    expect(matched.tables[0].rows[0].fill).toMatchObject({
      exchange: 'Bitbns',
      base: 'SOL',
      quantity: '2',
    });
  });
});

test('a cut row stays cut in another zone, until its cells are corrected', () => {
  const [table] = read(
    'date,type,coin,quantity,price,fee\n2025-05-02 10:00,buy,BTC,0.02,70',
  ).tables;
  const kept = withOffset(keepRow(table, table.rows[0]), 0);
  expect(inWords(readKept(kept))).toContain(
    'The file ends in the middle of this row',
  );
  expect(inWords(readKept(withCells(kept, { price: '7000000' })))).toBe(
    '2025-05-02T10:00:00 buy 0.02 BTC at 7000000 INR',
  );
});
