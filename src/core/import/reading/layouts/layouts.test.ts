import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { LAYOUTS } from '.';
import {
  inWords,
  read,
  said,
  workbook,
  zipOf,
} from '../../../../../jest/reading';
import { keepRow, readKept } from '../kept';

const SAYS = {
  'binance-convert': [
    '2025-07-23T09:00:05 buy 1.5 SOL for 300 USDT',
    'skipped: nothingFilled',
  ],
  'binance-deposits': ['2025-06-18T14:22:31 transfer_in 0.75 ETH'],
  'binance-market': [
    '2022-05-16T06:52:40 buy 40 DOT at 11.2 USDT fee 0.04 DOT',
    '2022-09-27T17:31:08 sell 25 DOT at 6.4 BUSD fee 0.16 BUSD',
  ],
  'binance-p2p': [
    '2025-05-19T05:26:02 buy 1000 USDT at 90.4 INR',
    'skipped: nothingFilled',
    '2025-09-22T11:10:36 sell 200 USDT at 92.5 INR fee 0.05 USDT',
  ],
  'binance-spot': [
    '2025-06-25T04:18:22 buy 1200 1INCH at 0.18 USDT fee 1.2 1INCH',
    '2025-08-19T13:07:55 sell 0.2 ETH at 0.0375 BTC fee 0.001 BNB',
  ],
  'binance-transactions': [
    '2025-05-19T05:31:48 buy 1000 USDT',
    'skipped: ownAccount',
    'skipped: ownAccount',
    '2025-05-21T10:03:27 buy 2 SOL for 340 USDT fee 0.002 SOL',
    '2025-06-14T03:12:09 reward 0.0012 SOL',
    'skipped: derivative',
    '2025-07-17T08:20:51 buy 0.0003 BNB for 0.0012 SOL',
    '2025-10-21T03:09:17 transfer_out 250 USDT',
  ],
  'binance-transfers': [
    '2021-11-24T19:47:58 transfer_out 2.5 LTC fee 0.001 LTC',
  ],
  'binance-withdrawals': [
    '2025-10-21T03:09:17 transfer_out 249 USDT fee 1 USDT',
  ],
  bitget: [
    '2025-04-23T11:17:01 buy 80 SUI at 2.5 USDT fee 0.08 SUI',
    '2025-09-18T17:11:06 sell 30 SUI at 3.8 USDT fee 0.114 USDT',
  ],
  bybit: [
    '2025-05-16T14:35:00 buy 250 MNT at 0.7 USDT fee 0.25 MNT',
    '2025-08-26T06:05:00 sell 100 MNT at 1.2 USDT fee 0.12 USDT',
  ],
  coinbase: [
    '2025-05-22T10:05:58 buy 0.5 ETH at 2300 EUR fee 17.25 EUR',
    '2025-07-16T02:10:39 reward 0.0004 ETH at 2700 EUR',
    '2025-08-18T07:45:02 buy 4 SOL for 0.2 ETH (ETH = 3700 EUR)',
    '2025-09-15T18:20:10 transfer_out 0.1 ETH',
    '2025-10-27T12:00:45 sell 2 SOL at 170 EUR fee 5 EUR',
  ],
  'coindcx-insta': [
    '2025-04-28T04:45:00 buy 250 XRP at 190 INR',
    '2025-08-11T15:26:25 buy 2000 DOGE at 20 INR',
    '2025-10-04T13:53:08 sell 100 XRP at 260 INR tds ₹260',
  ],
  'coindcx-instant': [
    '2025-05-14T14:15:31 buy 1500 DOGE at 18.4 INR fee 162.84 INR',
    '2025-08-23T05:32:09 sell 400 DOGE at 21.5 INR fee 50.74 INR tds ₹85.49',
  ],
  'coindcx-orders': [
    '2025-04-15T06:20:45 buy 1 ETH at 160000 INR fee 800 INR',
    '2025-05-06T11:30:00 buy 0.02 BTC at 8200000 INR fee 820 INR',
    '2025-06-20T07:05:01 buy 400 USDT at 88 INR',
    '2025-06-20T07:15:01 buy 2 SOL at 150 USDT fee 0.6 USDT tds 3 USDT tds ₹264 (USDT = 88 INR)',
    '2025-09-19T03:11:30 sell 0.5 ETH at 380000 INR fee 950 INR tds ₹1890.5',
    '2025-12-02T09:41:11 sell 2000 DOGE at 15 INR fee 150 INR tds ₹298.5',
    'skipped: nothingFilled',
  ],
  'coindcx-spot': [
    '2025-04-18T11:00:05 buy 120 XRP at 180.25 INR fee 108.15 INR',
    '2025-07-21T03:42:44 sell 40 XRP at 250.5 INR fee 50.1 INR tds ₹99.699',
    '2025-09-16T16:10:12 sell 1.5 SOL at 160 USDT fee 0.48 USDT tds 2.3952 USDT tds ₹210.7776 (USDT = 88 INR)',
  ],
  coinswitch: [
    '2025-12-19T04:51:47 buy 0.25 ETH at 265000 INR fee 265 INR',
    '2026-02-24T10:29:13 sell 0.1 ETH at 182400.5 INR fee 72.96 INR tds ₹182.4',
  ],
  delta: [
    '2026-04-21T04:00:15 buy 0.02 ETH at 210000 INR',
    'skipped: derivative',
    '2026-04-28T13:41:07 sell 0.01 ETH at 220000 INR fee 2.6 INR',
  ],
  'delta-orders': [
    '2026-04-21T04:00:15 buy 0.02 ETH at 210000 INR',
    'skipped: nothingFilled',
    '2026-04-28T13:41:07 sell 0.01 ETH at 220000 INR fee 2.6 INR',
  ],
  generic: [
    '2025-04-17T03:45:20 buy 0.015 BTC at 7200000 INR fee 216 INR',
    '2025-04-17T12:10:05 sell 0.005 BTC at 7300000 INR fee 73 INR tds ₹365',
    '2025-06-26T05:30:42 reward 0.04 SOL at 12500 INR',
  ],
  koinly: [
    '2025-04-24T06:30:00 transfer_in 0.8 ETH',
    '2025-06-19T15:10:00 buy 625 USDC for 0.25 ETH fee 0.001 ETH (ETH = 216000 INR)',
    '2025-08-21T00:45:00 airdrop 40 ARB at 0.5 USD',
    '2025-11-25T09:20:00 gift 100 USDC',
  ],
  'kucoin-fills': [
    '2025-06-17T10:30:11 buy 2500 KAS at 0.08 USDT fee 0.2 USDT',
    '2025-07-23T18:14:36 sell 1500 KAS at 0.11 USDT fee 0.165 USDT',
  ],
  'kucoin-orders': [
    '2025-06-17T10:30:11 buy 2500 KAS at 0.08 USDT fee 0.2 USDT',
    '2025-07-23T18:14:36 sell 1500 KAS at 0.11 USDT fee 0.165 USDT',
  ],
  mexc: [
    '2025-04-15T07:08:49 buy 12000000 PEPE at 0.0000072 USDT fee 0.0432 USDT',
    '2025-07-19T12:33:20 sell 5000000 PEPE at 0.0000135 USDT fee 0.03375 USDT',
  ],
  wazirx: [
    '2023-04-19T03:44:03 buy 500 ADA at 38.2 INR fee 1.25 WRX',
    '2023-06-15T06:59:21 sell 300 ADA at 24.5 INR fee 14.7 INR tds ₹73.5',
    '2023-11-20T12:35:41 sell 4000 ONE at 0.0145 USDT fee 0.116 USDT tds 0.58 USDT tds ₹51.04 (USDT = 88 INR)',
  ],
  'wazirx-transfers': [
    'skipped: money',
    '2023-05-17T03:10:27 transfer_in 1250 USDT',
    '2023-07-22T04:45:09 transfer_out 150.5 ADA',
  ],
};

const SAMPLES = [
  ...readdirSync('fixtures/layouts').map(name => `fixtures/layouts/${name}`),
  'samples/coindcx-insta-history.csv',
  'samples/coindcx-order-history.csv',
].map(path => ({
  name: path.replace(/.*\//, ''),
  text: readFileSync(path, 'utf8'),
}));

const sampleOf = id =>
  SAMPLES.find(
    ({ name, text }) => read({ [name]: text }).tables[0].layout.id === id,
  );

const rowsOf = text => Papa.parse(text.trim()).data;
const csvOf = (rows, options = {}) => `${Papa.unparse(rows, options)}\r\n`;
const widthOf = rows => rows.find(row => row.length > 3).length;
const eachCell = (text, change) => rowsOf(text).map(row => row.map(change));
const ISO = /^(\d{4})-(\d\d)-(\d\d) (\d\d):(\d\d:\d\d)$/;

const serialOf = cell =>
  Date.parse(`${cell.replace(' ', 'T')}Z`) / 86_400_000 + 25_569;
const asStored = cell =>
  ISO.test(cell)
    ? serialOf(cell)
    : /^-?\d{1,14}(\.\d+)?$/.test(cell)
    ? Number(cell)
    : cell;

const SAVED_AGAIN = {
  'with Windows line ends and a byte-order mark': text =>
    `\ufeff${csvOf(rowsOf(text))}`,
  'with every cell quoted': text => csvOf(rowsOf(text), { quotes: true }),
  'with semicolons': text => csvOf(rowsOf(text), { delimiter: ';' }),
  'as Unicode text': text =>
    Buffer.from(`\ufeff${csvOf(rowsOf(text), { delimiter: '\t' })}`, 'utf16le'),
  'with no last line end': text => text.trimEnd(),
  'under a title, with blank rows': text =>
    `My trades, all of them\n\n${text.replace(/\n/g, '\n,,\n')}`,
  'with its columns reversed': text => {
    const width = widthOf(rowsOf(text));
    return csvOf(rowsOf(text).map(row => row.slice(0, width).reverse()));
  },
  'with spaces around its cells': text =>
    csvOf(eachCell(text, cell => ` ${cell} `)),
  'in capitals': text => text.toUpperCase(),
  'with day-first dates and AM or PM': text =>
    csvOf(
      eachCell(text, cell =>
        cell.replace(
          ISO,
          (_, year, month, day, hour, rest) =>
            `${day}/${month}/${year} ${hour % 12 || 12}:${rest} ${
              hour < 12 ? 'AM' : 'PM'
            }`,
        ),
      ),
    ),
  'as a workbook': text => workbook({ Sheet1: eachCell(text, asStored) }),
  'in a zip': text =>
    zipOf({ 'export/report.csv': text, '__MACOSX/._report.csv': 'x' }),
};

test('every layout has a sample', () => {
  expect(Object.keys(SAYS).sort()).toEqual(
    LAYOUTS.map(({ layout }) => layout.id).sort(),
  );
});

test('reports overlap each other both ways', () => {
  const overlaps = LAYOUTS.flatMap(({ facts }) =>
    facts.overlaps.map(other => [facts.id, other]),
  );
  expect(overlaps).toEqual(
    expect.arrayContaining(overlaps.map(([a, b]) => [b, a])),
  );
});

describe.each(Object.entries(SAYS))('%s', (id, rows) => {
  const { name, text } = sampleOf(id);

  test('is read whole', () => {
    expect(said({ [name]: text })).toEqual(rows);
    expect(read({ [name]: text }).tables[0].unknownColumns).toEqual([]);
  });

  test.each(Object.entries(SAVED_AGAIN))('is the same %s', (_, save) => {
    expect(said({ [name]: save(text) })).toEqual(rows);
  });

  test('stores rows that read the same, with no names or addresses', () => {
    const [table] = read({ [name]: text }).tables;
    const stored = JSON.stringify(table.rows.map(row => keepRow(table, row)));
    expect(JSON.parse(stored).map(readKept).map(inWords)).toEqual(rows);
    expect(stored).not.toMatch(/an-address|a-hash|a seller|Made-up|4100/);
  });
});

test('the files of every exchange can be picked at once', () => {
  const { tables, problems } = read(
    Object.fromEntries(SAMPLES.map(({ name, text }) => [name, text])),
  );
  expect(problems).toEqual([]);
  expect(tables).toHaveLength(SAMPLES.length);
});

test('an exchange’s workbook gives its trades once, and counts its futures', () => {
  const trades = rowsOf(sampleOf('wazirx').text);
  const book = workbook({
    'Account Balance': [
      ['Token', 'Balance'],
      ['ADA', 50],
    ],
    'Exchange Trades': trades.map((row, index) => [
      index ? `t${index}` : 'Transaction ID',
      ...row,
    ]),
    'Account Ledger': trades,
    'Deposits and Withdrawals': rowsOf(sampleOf('wazirx-transfers').text),
    'Futures Trades': trades.slice(0, 2),
  });
  expect(said(book)).toEqual([
    ...SAYS.wazirx,
    ...SAYS['wazirx-transfers'],
    'skipped: derivative',
  ]);
  expect(read(book).tables[0].layout.id).toBe('wazirx');
  expect(read(book).unreadSheets).toEqual([
    'Account Balance',
    'Account Ledger',
  ]);
});

test('KuCoin’s Tax is asked about, but only where there is any', () => {
  const text = sampleOf('kucoin-fills').text.replace('0.165,,', '0.165,1.65,');
  const [problem] = read(text).problems;
  const sale = tax =>
    said(text, { answers: { [problem.table.key]: { tax } } })[1];
  expect(problem).toMatchObject({ reason: 'question', question: 'tax' });
  expect(sale('tds')).toMatch(/fee 0.165 USDT tds 1.65 USDT$/);
  expect(sale('fee')).toMatch(/fee 0.165 USDT fee 1.65 USDT$/);
  expect(sale('ignore')).toMatch(/0.11 USDT fee 0.165 USDT$/);
});

test('Binance’s older transfers are told apart by name, or asked about', () => {
  const { text } = sampleOf('binance-transfers');
  const [problem] = read(text).problems;
  expect(problem).toMatchObject({ reason: 'question', question: 'direction' });
  expect(said({ 'Deposit History.csv': text })[0]).toContain('transfer_in');
  expect(
    said(text, {
      answers: { [problem.table.key]: { direction: 'deposits' } },
    })[0],
  ).toContain('transfer_in');
});

test.each([
  [
    'Bybit’s newer fee columns',
    'Spot Pairs,Direction,feeCoin,ExecFeeV2,Filled Price,Filled Quantity,Fees,Timestamp (UTC+0)\nSOLUSDT,BUY,MNT,0.3,100,2,--,2025-05-02 10:00:00\n',
    '2025-05-02T10:00:00 buy 2 SOL at 100 USDT fee 0.3 MNT',
  ],
  [
    'a Binance pair of unlisted coins',
    'Date(UTC),Pair,Side,Price,Executed,Amount,Fee\n2025-05-02 10:00:00,QWZXBIDR,BUY,100,2QWZX,200BIDR,0QWZX\n',
    '2025-05-02T10:00:00 buy 2 QWZX at 100 BIDR',
  ],
  [
    'a P2P order in dirhams',
    'Order Number,Order Type,Asset,Fiat Type,Price,Quantity,Status,Created Time\n1,Buy,USDT,AED,3.7,100,Completed,2025-05-02 10:00:00\n',
    '2025-05-02T10:00:00 buy 100 USDT at 3.7 AED',
  ],
  [
    'Coinbase’s trade of one coin for another',
    'Timestamp,Transaction Type,Asset,Quantity Transacted,Spot Price Currency,Spot Price at Transaction,Subtotal,Fees,Notes\n2025-05-02T10:00:00Z,Advanced Trade Sell,ETH,1,USD,1800,1800,7,Sold 1 ETH for 0.019 BTC on ETH-BTC at 0.0191 BTC/ETH\n',
    '2025-05-02T10:00:00 buy 0.019 BTC for 1 ETH (ETH = 1800 USD)',
  ],
  [
    'a Koinly tag that says nothing of tax',
    'Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Tag\n2025-05-02 10:00,1,ETH,,,stake\n',
    '“stake” could mean several things. Say what it was.',
  ],
  [
    'KuCoin’s empty export',
    `${
      sampleOf('kucoin-fills').text.split('\n')[0]
    }\nNo matching records found.`,
    'This file has a header, but no rows below it.',
  ],
  [
    'Binance’s Order History, with its footnote marks',
    'Time,OrderNo,Pair,Type¹,Side,Order Price,Order Amount,Time,Executed²,Average Price,Trading total³,Status\n',
    'This is Binance’s Order History, from which your tax cannot be worked out. Import the spot Trade History, or the Transaction History.',
  ],
])('%s', (_, text, expected) => {
  expect(said(text)).toEqual([expected]);
});
