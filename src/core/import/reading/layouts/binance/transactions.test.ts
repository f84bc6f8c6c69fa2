import fc from 'fast-check';
import { inWords, read, said } from '../../../../../../jest/reading';
import { keepRow, readKept, withKind } from '../../kept';

/** Each line as `second,operation,coin,change[,remark]`. */
const history = (...lines) =>
  `User_ID,UTC_Time,Account,Operation,Coin,Change,Remark\n${lines
    .map(line => `1,2025-05-02 10:00:0${line.replace(',', ',Spot,')}\n`)
    .join('')}`;

const rowsOf = (...lines) =>
  said(history(...lines)).map(row => row.replace('2025-05-02T10:00:0', ''));

const UNPAIRED = expect.stringContaining('Import Trade History');

test('legs make the same trade in any order, and every line is counted', () => {
  const legs = [
    '0,Transaction Buy,SOL,1.5',
    '0,Transaction Spend,USDT,-150',
    '0,Transaction Fee,BNB,-2E-4',
    '0,Transaction Buy,SOL,0.5',
    '1,Transaction Spend,USDT,-50',
    '1,Transaction Fee,SOL,-0.0005',
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(legs, { minLength: legs.length }),
      lines => {
        const { rows } = read(history(...lines)).tables[0];
        expect(rows.map(inWords)).toEqual([
          '2025-05-02T10:00:00 buy 2 SOL for 200 USDT fee 0.0002 BNB fee 0.0005 SOL',
        ]);
        expect([rows[0].line, ...rows[0].moreLines]).toEqual([
          2, 3, 4, 5, 6, 7,
        ]);
      },
    ),
    { seed: 12, numRuns: 50 },
  );
});

test('whole trades a second apart stay apart', () => {
  expect(
    rowsOf(
      '0,Buy,SOL,1',
      '0,Buy,USDT,-100',
      '1,Sell,ADA,-10',
      '2,Sell,USDT,7',
      '2,Binance Convert,USDT,-7',
      '3,Binance Convert,XRP,3',
      '3,Sell,ETH,-1',
      '3,Sell,EUR,1500',
    ),
  ).toEqual([
    '0 buy 1 SOL for 100 USDT',
    '1 buy 7 USDT for 10 ADA',
    '2 buy 3 XRP for 7 USDT',
    '3 sell 1 ETH for 1500 EUR',
  ]);
});

test.each([
  ['two coins received', ['0,Buy,SOL,1', '0,Buy,ADA,5', '0,Buy,USDT,-104']],
  [
    'a buy and a sale of one pair',
    ['0,Buy,SOL,2', '0,Buy,USDT,-200', '0,Sell,SOL,-1', '0,Sell,USDT,101'],
  ],
  ['legs two seconds apart', ['0,Buy,SOL,1', '2,Buy,USDT,-100']],
  ['a fee alone', ['0,Fee,BNB,-0.1']],
])('%s are left out, line by line', (_, lines) => {
  expect(rowsOf(...lines)).toEqual(lines.map(() => UNPAIRED));
});

test('one unreadable leg leaves out its whole trade', () => {
  expect(rowsOf('0,Buy,SOL,1', '0,Buy,SOL,#REF!', '0,Buy,USDT,-200')).toEqual([
    UNPAIRED,
    'Change holds a spreadsheet’s error in place of a value.',
    UNPAIRED,
  ]);
});

test('a sweep without remarks is one row of several coins', () => {
  const dust = (coin, change) =>
    `0,Small assets exchange BNB,${coin},${change}`;
  expect(
    rowsOf(
      dust('BNB', 0.001),
      dust('XRP', -0.2),
      dust('ADA', -0.9),
      dust('BNB', 0.002),
    ),
  ).toEqual(['0 buy 0.003 BNB for 0.9 ADA and 0.2 XRP']);
});

test.each([
  ['ETH 2.0 Staking Rewards,BETH,0.1', '0 reward 0.1 BETH'],
  ['Referral Kickback,USDT,2', '0 reward 2 USDT'],
  ['Savings Distribution,LDO,2', '0 reward 2 LDO'],
  ['Savings Distribution,LDUSDT,2', 'skipped: ownAccount'],
  ['HODLer Airdrops Distribution,BERA,3', '0 airdrop 3 BERA'],
  ['Launchpool Subscription/Redemption,BNB,-1', 'skipped: ownAccount'],
  ['Deposit,EUR,100', 'skipped: money'],
  ['Withdraw,USDT,5', '0 transfer_in 5 USDT'],
  ['Commission Rebate,USDT,-2', expect.stringContaining('Say what it was')],
])('%s', (line, expected) => {
  expect(rowsOf(`0,${line}`)).toEqual([expected]);
});

test('a P2P line names the order that has its price', () => {
  const [row] = read(
    history('0,P2P Trading,USDT,-50,P2P - 22750000000000000131'),
  ).tables[0].rows;
  expect(row.fill).toMatchObject({
    type: 'sell',
    price: undefined,
    orderId: '22750000000000000131',
    repeats: 'binance-p2p',
  });
});

test('an unknown operation takes the label that the user gives it', () => {
  const [table] = read(history('0,Distribution,ETHW,0.5,for a person')).tables;
  const kept = keepRow(table, table.rows[0]);
  expect(table.rows[0]).toMatchObject({
    ticker: 'ETHW',
    error: { word: 'Distribution', goes: 'in' },
  });
  expect(JSON.stringify(kept)).not.toContain('person');
  expect(inWords(readKept(withKind(kept, 'airdrop')))).toBe(
    '2025-05-02T10:00:00 airdrop 0.5 ETHW',
  );
  expect(inWords(readKept(withKind(kept, 'skip')))).toBe(
    'skipped: skippedType',
  );
});

test('a file of 2026 has a short year, and its zone in its name', () => {
  const text =
    'User ID,Time,Account,Operation,Coin,Change,Remark\n1,24-07-25 21:30:41,Spot,Deposit,ETH,1,\n';
  expect(said({ 'Binance-History-202601(UTC+5.5).csv': text })).toEqual([
    '2024-07-25T16:00:41 transfer_in 1 ETH',
  ]);
  expect(said({ 'Binance-History(UTC--5).csv': text })).toEqual([
    '2024-07-26T02:30:41 transfer_in 1 ETH',
  ]);
});
