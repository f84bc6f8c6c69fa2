import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  BINANCE,
  CHANGES,
  checksOf,
  csv,
  editTrade,
  exportOf,
  GENERIC,
  holdingsOf,
  idsOf,
  importInto,
  INSTA,
  leftOutOf,
  ORDERS,
  P2P,
  previewOf,
  read,
  restoreInto,
  SHORT,
  startPhone,
  taxOf,
  WAZIRX,
} from '../../../jest/imports';
import { trade } from '../../../jest/ledger';
import { sameAmount } from '../../core/import/identity/said';
import { dedupeHash } from '../../core/trades';

const SPOT =
  'Order ID,Trade ID,Crypto Pair,Base currency,Trade Completion time,Side (Buy/Sell),Avg Buying/Selling Price(in base currency),Quantity,Gross Amount Paid/Received by the user(in base currency),Fees(in base currency),Net Amount Paid/Received by the user(in base currency),*Net Amount Paid/Received by the user (in INR)';
const INSTANT =
  'Trade ID,Crypto,Trade Completion time,Side (Buy/Sell),Avg Buying/Selling Price(in INR),Quantity,Gross Amount Paid/Received by the user(in INR),Fees(in INR),Net Amount Paid/Received by the user(in INR),*TDS(in INR)';

const ETH = csv(
  WAZIRX,
  '2025-05-01 10:00:17,ETHINR,200000,1,200000,Buy,INR,0',
  '2025-06-01 10:00:42,ETHINR,210000,1,210000,Sell,INR,0',
);
const SWAP = csv(
  BINANCE,
  '2025-05-02 04:00:00,ADAUSDT,BUY,0.5,100ADA,50USDT,0.001BNB',
);
const order = (id, side, quantity, time, tds = 0) =>
  `${id},ADAINR,I-ADA_INR,${quantity},0,60,60,0,${tds},${side},limit_order,filled,I,${time} UTC,${time} UTC`;
const fill = (orderId, id, side, quantity, time) =>
  `${orderId},${id},ADAINR,INR,${time},${side},60,${quantity},${
    quantity * 60
  },0,${quantity * 60},${quantity * 60}`;

let app;
beforeEach(async () => {
  app = await startPhone();
});

describe('the same row never counts twice', () => {
  test('a zone picked in a preview that is left is not remembered', async () => {
    await importInto(app, ETH);
    await previewOf(app, ETH, { offsets: { wazirx: 0 } });
    expect(app.ledger.getState().tables.zones).toEqual([]);
    expect(await importInto(app, ETH)).toMatchObject({ duplicates: 2 });
    expect(taxOf(app)).toBe('3120');
  });

  test('under another zone, after a restore, and saved again by a spreadsheet', async () => {
    await importInto(app, ETH);
    const other = await startPhone();
    await restoreInto(other, await backupOf(app), 'replace');
    const saved = csv(
      WAZIRX,
      '01-05-2025 10:00,ETHINR,200000,1,200000,Buy,INR,0',
      '01-06-2025 10:00,ETHINR,210000,1,210000,Sell,INR,0',
    );
    expect(
      await importInto(other, saved, { offsets: { wazirx: 0 } }),
    ).toMatchObject({ added: 0, duplicates: 2 });
    expect(taxOf(other)).toBe('3120');
  });

  test('after its trade was edited', async () => {
    await importInto(app, ETH);
    await editTrade(app, ({ type }) => type === 'buy', {
      quantity: '2',
      executedAt: '2024-01-01T00:00:00.000Z',
    });
    expect(await importInto(app, ETH)).toMatchObject({ added: 0 });
  });

  test('under the default name of an exchange, but not under two names', async () => {
    const file = csv(SHORT, '2025-05-01,buy,USDT,100,90');
    const named = async exchange => {
      const [{ key }] = (await previewOf(app, file)).reading.tables;
      return importInto(app, file, { answers: { [key]: { exchange } } });
    };
    await named('ZebPay');
    expect(await importInto(app, file)).toMatchObject({ duplicates: 1 });
    expect(await named('Mudrex')).toMatchObject({ added: 1 });
  });

  test('a typed trade is a duplicate, and outlives the import’s undo', async () => {
    const typed = trade('2025-05-01 buy 1 ETH 200000');
    await app.ledger.change({ put: { trades: [typed] } });
    const { batchId, ...counts } = await importInto(app, ETH);
    expect(counts).toMatchObject({ added: 1, duplicates: 1 });
    await app.imports.undo(batchId);
    expect(await tradesOf(app)).toEqual([typed]);
  });

  test.each(['ADA', 'USDT', 'BNB'])(
    'deleting the %s side of a swap drops the row, and importing brings it back once',
    async symbol => {
      await importInto(app, SWAP);
      const before = await tradesOf(app);
      await app.trades.remove(before.find(each => each.symbol === symbol).id);
      expect(await tradesOf(app)).toEqual([]);
      await importInto(app, SWAP);
      await importInto(app, SWAP);
      expect((await tradesOf(app)).map(each => each.symbol)).toEqual(
        before.map(each => each.symbol),
      );
    },
  );

  test('a swap spelled as two rupee rows, as version 1 exported it', async () => {
    await importInto(
      app,
      csv(BINANCE, '2025-05-02 04:00:00,ADAUSDT,BUY,0.5,10ADA,5USDT,0ADA'),
      { anyMonthRates: { USDT: '90' } },
    );
    const exported = csv(
      GENERIC,
      '2025-05-02 09:30:00,buy,ADA,Binance,10,45,,,',
      '2025-05-02 09:30:00,sell,USDT,Binance,5,90,,,',
    );
    expect(await importInto(app, exported)).toMatchObject({ duplicates: 2 });
  });

  test('a preview confirmed twice is stored once', async () => {
    const preview = await previewOf(app, ETH);
    await Promise.all([preview, preview].map(app.imports.confirm));
    expect(app.ledger.getState().tables).toMatchObject({
      importBatches: [{}],
      usage: [{ used: 1 }],
    });
  });

  test('a preview is worked out again if the ledger has changed since', async () => {
    const preview = await previewOf(app, ETH);
    await importInto(app, ETH);
    expect((await app.imports.confirm(preview)).value).toMatchObject({
      new: 0,
      duplicate: 2,
    });
  });
});

describe('two real fills are never merged', () => {
  test('fills of one minute each find their own second first', async () => {
    const at = time => `2025-05-01 ${time},ETHINR,100,1,100,Buy,INR,0`;
    await importInto(app, csv(WAZIRX, at('10:00'), at('10:00:17')));
    expect(
      await importInto(
        app,
        csv(WAZIRX, at('10:00:17'), at('10:00:45'), at('10:00:50')),
      ),
    ).toMatchObject({ added: 1, duplicates: 2 });
  });

  test('a crowded minute is matched by count, like any other', async () => {
    const day = quantities =>
      csv(
        SHORT,
        ...quantities.map(quantity => `2025-05-01,buy,ETH,${quantity},5`),
      );
    await importInto(
      app,
      day([...Array(12).fill('1'), '2', '126.88372093023256']),
    );
    expect(
      await importInto(app, day([...Array(14).fill('1'), '3', '126.8837209'])),
    ).toMatchObject({ added: 3, duplicates: 13 });
  });

  test('CoinDCX’s two Histories hold different trades', async () => {
    const time = '2025-05-01 04:00:00';
    await importInto(app, [
      csv(ORDERS, order('a', 'buy', 100, time)),
      csv(INSTA, `b,ADA,buy,100,60,6000,,filled,${time} UTC,${time} UTC`),
    ]);
    expect(holdingsOf(app)).toEqual({ cardano: '200 for 12000' });
  });

  test.each([
    ['126.88372093023256', '126.8837209', true],
    ['0.0012345678912', '0.001234568', true],
    ['15.762463349', '15.76246334', true],
    ['1234567890123456789', '1234567890123450000', true],
    ['126.88372093023256', '126.883721', false],
    ['1.00000000001', '1', false],
    ['126.8837209', '126.8837208', false],
  ])('%s and %s are one amount: %s', (a, b, isSame) => {
    expect([sameAmount(a, b), sameAmount(b, a)]).toEqual([isSame, isSame]);
  });
});

describe('what version 1 stored', () => {
  const oldBackup = (preset, ...trades) => ({
    name: 'backup.json',
    bytes: Buffer.from(
      JSON.stringify({
        version: 1,
        exportedAt: '2026-01-01T00:00:00.000Z',
        reminders: [],
        importBatches: [
          {
            id: 'old',
            exchangePreset: preset,
            fileName: 'old.csv',
            importedAt: '2026-01-01T00:00:00.000Z',
            rowCount: 1,
            skippedCount: 0,
            status: 'active',
          },
        ],
        trades: trades.map(each => ({
          ...each,
          eventId: undefined,
          role: undefined,
          source: 'import',
          importBatchId: 'old',
        })),
      }),
    ),
  });

  test("is a duplicate of another phone's export, though edited since", async () => {
    const other = await startPhone();
    await importInto(
      other,
      csv(WAZIRX, '2025-05-01 10:00:17,ETHUSDT,2000,1,2000,Buy,USDT,0'),
      { anyMonthRates: { USDT: '88' } },
    );
    const [main, quote] = await tradesOf(other);
    await restoreInto(
      app,
      oldBackup(
        'wazirx',
        { ...main, id: 'a', exchange: 'ZebPay' },
        {
          ...quote,
          id: 'b',
          exchange: 'ZebPay',
          dedupeHash: `${main.dedupeHash}:quote`,
        },
      ),
    );
    expect((await importInto(app, await exportOf(other))).added).toBe(0);
  });

  test.each([
    '2025-05-01T10:00:17',
    '2025-05-01T15:30:17',
    '2025-05-01T07:30:17',
  ])('is a duplicate whatever zone made it %s', async time => {
    await restoreInto(
      app,
      oldBackup('wazirx', trade(`${time} buy 1 ETH 200000`)),
    );
    expect(await importInto(app, ETH)).toMatchObject({
      added: 1,
      duplicates: 1,
    });
  });

  test('is a duplicate without the time column that it ignored, and after an edit', async () => {
    const stored = trade('2025-05-10T00:00 buy 1 ETH 200000', {
      exchange: 'Other',
    });
    await restoreInto(app, oldBackup('generic', { ...stored, quantity: '3' }));
    const file = csv(
      'Date,Time,Type,Coin,Quantity,Price',
      '2025-05-10,16:00,Buy,ETH,1,200000',
    );
    expect(await importInto(app, file)).toMatchObject({ duplicates: 1 });
  });

  test('is found in a report of another grain, and gains its fee', async () => {
    const stored = trade('2025-05-01T10:00:01 buy 100 DOGE 20', {
      exchange: 'CoinDCX',
    });
    await restoreInto(app, oldBackup('coindcx-insta', stored));
    expect(checksOf(app)).toMatchObject([{ kind: 'missing_file', year: 2025 }]);
    await importInto(
      app,
      csv(INSTANT, 'i1,DOGE,2025-05-01 10:00:03,Buy,20,100,2000,11.8,2011.8,0'),
    );
    expect(holdingsOf(app)).toEqual({ dogecoin: '100 for 2011.8' });
    expect(checksOf(app)).toEqual([]);
  });

  test('a swap with its fee in the coin is found in the Transaction History', async () => {
    const on = { exchange: 'Binance' };
    const coin = trade('2025-05-02T15:30 buy 1.998 SOL 9000', {
      ...on,
      feeInr: '18',
    });
    const hash = dedupeHash({
      ...coin,
      quantity: '2',
      price: '100',
      quote: 'USDT',
    });
    const quote = trade('2025-05-02T15:30 sell 200 USDT 90', on);
    await restoreInto(
      app,
      oldBackup(
        'binance-spot',
        { ...coin, dedupeHash: hash },
        { ...quote, dedupeHash: `${hash}:quote` },
      ),
    );
    const changes = csv(
      CHANGES,
      '1,2025-05-02 10:00:00,Spot,Buy,SOL,2,',
      '1,2025-05-02 10:00:00,Spot,Buy,USDT,-200,',
      '1,2025-05-02 10:00:00,Spot,Fee,SOL,-0.002,',
    );
    expect(await importInto(app, changes)).toMatchObject({
      added: 0,
      duplicates: 3,
    });
  });
});

describe('reports of different grains', () => {
  const HISTORY = csv(ORDERS, order('a1', 'buy', 500, '2025-07-17 08:00:00'));
  const REPORT = csv(
    SPOT,
    fill('a1', 1, 'buy', 200, '2025-07-16 10:00:00'),
    fill('a1', 2, 'buy', 300, '2025-07-17 13:30:00'),
  );

  test.each([
    ['the orders first', [[HISTORY], [REPORT], [HISTORY], [REPORT]]],
    ['the fills first', [[REPORT], [HISTORY], [REPORT], [HISTORY]]],
    [
      'together',
      [
        [REPORT, HISTORY],
        [HISTORY, REPORT],
      ],
    ],
  ])(
    'count once with %s, until the last import is undone',
    async (_, picks) => {
      const batches = [];
      for (const files of picks) {
        batches.push((await importInto(app, files)).batchId);
      }
      for (const batchId of batches) {
        expect(holdingsOf(app)).toEqual({ cardano: '500 for 30000' });
        await app.imports.undo(batchId);
      }
      expect(
        await read(app, ({ database }) =>
          Promise.all(
            ['trades', 'sourceRows', 'claims'].map(name =>
              database.count(name),
            ),
          ),
        ),
      ).toEqual([0, 0, 0]);
    },
  );

  test('a fill that was matched stays a duplicate under another zone', async () => {
    await importInto(
      app,
      csv(ORDERS, order('x', 'buy', 500, '2025-07-17 08:00:00')),
    );
    const report = csv(SPOT, fill('y', 1, 'buy', 500, '2025-07-17 13:30:04'));
    await importInto(app, report);
    await importInto(app, report, { offsets: { coindcx: 0 } });
    expect(holdingsOf(app)).toEqual({ cardano: '500 for 30000' });
  });

  test('a stored order gains the fee that its file lacked, until each import with it is undone', async () => {
    const time = '2025-05-01 04:30:00 UTC';
    await importInto(
      app,
      csv(INSTA, `b1,DOGE,buy,100,20,2000,,filled,${time},${time}`),
    );
    const report = csv(
      INSTANT,
      'i1,DOGE,2025-05-01 10:00:02,Buy,20,100,2000,11.8,2011.8,0',
    );
    const first = await importInto(app, report);
    const { batchId } = await importInto(app, report);
    expect(holdingsOf(app)).toEqual({ dogecoin: '100 for 2011.8' });
    await app.imports.undo(first.batchId);
    expect(holdingsOf(app)).toEqual({ dogecoin: '100 for 2011.8' });
    expect(
      await read(app, turn => app.imports.undoCounts(turn, batchId)),
    ).toMatchObject({ removed: 0, uncharged: 1 });
    await app.imports.undo(batchId);
    expect(holdingsOf(app)).toEqual({ dogecoin: '100 for 2000' });
  });

  test('fills share their order’s TDS, which clears the thing to check', async () => {
    await importInto(
      app,
      csv(
        SPOT,
        fill('s', 1, 'sell', 100, '2025-07-17 13:30:00'),
        fill('s', 2, 'sell', 200, '2025-07-17 13:30:01'),
      ),
    );
    expect(checksOf(app, 2025)).toMatchObject([{ kind: 'missing_tds' }]);
    await importInto(
      app,
      csv(ORDERS, order('s', 'sell', 300, '2025-07-17 08:00:01', 180)),
    );
    expect((await tradesOf(app)).map(({ tdsInr }) => tdsInr)).toEqual([
      '60',
      '120',
    ]);
    expect(checksOf(app, 2025)).toEqual([]);
  });

  test('a row that adds up to nothing where the other report covers it waits for the user', async () => {
    await importInto(
      app,
      csv(
        ORDERS,
        order('a', 'buy', 100, '2025-07-01 08:00:00'),
        order('b', 'buy', 100, '2025-07-30 08:00:00'),
      ),
    );
    const report = csv(
      SPOT,
      fill('c', 1, 'buy', 70, '2025-07-15 10:00:00'),
      fill('d', 2, 'buy', 5, '2025-08-15 10:00:00'),
    );
    expect(await importInto(app, report)).toMatchObject({
      added: 1,
      errors: [{ line: 2 }],
    });
    expect(checksOf(app, 2025)).toContainEqual(
      expect.objectContaining({ kind: 'possible_duplicate', rows: 1 }),
    );
    const [group] = await leftOutOf(app);
    await app.imports.finish(idsOf(group), { isSeparate: true });
    expect(await importInto(app, report)).toMatchObject({ duplicates: 2 });
    expect(holdingsOf(app)).toEqual({ cardano: '275 for 16500' });
  });

  test('a sale for USDT is found in the Transaction History, which calls it a buy', async () => {
    await importInto(
      app,
      csv(
        BINANCE,
        '2025-05-02 10:00:00,SOLUSDT,SELL,100.37,1.5SOL,150.555USDT,0USDT',
      ),
    );
    const changes = csv(
      CHANGES,
      '1,2025-05-02 10:00:01,Spot,Transaction Sold,SOL,-1.5,',
      '1,2025-05-02 10:00:01,Spot,Transaction Revenue,USDT,150.555,',
    );
    expect(await importInto(app, changes)).toMatchObject({
      added: 0,
      duplicates: 2,
    });
  });

  test('a withdrawal is one, with or without its fee', async () => {
    await importInto(
      app,
      csv(
        'Date(UTC+0),Coin,Network,Amount,Fee,Address,TXID,Status',
        '2025-05-02 10:00:00,USDT,TRX,99,1,x,y,Completed',
      ),
    );
    expect(
      await importInto(
        app,
        csv(CHANGES, '1,2025-05-02 10:00:03,Spot,Withdraw,USDT,-100,'),
      ),
    ).toMatchObject({ duplicates: 1 });
  });

  test.each(['20000000000000000001', '2E+19'])(
    'a P2P line waits for its order, numbered %s',
    async number => {
      await importInto(
        app,
        csv(
          CHANGES,
          '1,2025-05-01 04:07:10,Funding,P2P Trading,USDT,1000,P2P - 20000000000000000001',
        ),
      );
      expect(await leftOutOf(app)).toMatchObject([
        { reason: { code: 'needsReport' } },
      ]);
      await importInto(
        app,
        csv(
          P2P,
          `${number},Buy,USDT,INR,90000,90,1000,Completed,2025-05-01 04:00:00`,
        ),
      );
      expect(checksOf(app)).toEqual([]);
      expect(holdingsOf(app)).toEqual({ tether: '1000 for 90000' });
    },
  );

  test('one trade that both reports leave out is finished once', async () => {
    await importInto(app, [
      csv(
        CHANGES,
        '1,2025-05-02 10:00:00,Spot,Buy,ADA,1000,',
        '1,2025-05-02 10:00:00,Spot,Buy,ETH,-0.2,',
      ),
      csv(BINANCE, '2025-05-02 10:00:00,ADAETH,BUY,0.0002,1000ADA,0.2ETH,0ADA'),
    ]);
    const [group] = await leftOutOf(app);
    await app.imports.finish(idsOf(group), { rate: '200000' });
    expect(holdingsOf(app)).toEqual({ cardano: '1000 for 40000' });
    expect(checksOf(app)).toEqual([]);
  });
});

test('finishing one report’s row settles its possible duplicate in the other', async () => {
  await importInto(
    app,
    csv(BINANCE, '2025-05-02 10:00:00,ADAETH,BUY,0.0002,1000ADA,0.2ETH,0ADA'),
  );
  await importInto(
    app,
    csv(
      CHANGES,
      '1,2025-05-02 10:00:00,Spot,Buy,ADA,1000,',
      '1,2025-05-02 10:00:00,Spot,Buy,ETH,-0.2,',
    ),
  );
  await app.imports.finish(idsOf((await leftOutOf(app))[0]), {
    rate: '200000',
  });
  expect([holdingsOf(app), checksOf(app)]).toEqual([
    { cardano: '1000 for 40000' },
    [],
  ]);
});

describe('Binance’s files in any order', () => {
  const FILES = {
    p2p: csv(
      P2P,
      '20000000000000000001,Buy,USDT,INR,45000,90,500,Completed,2025-05-01 04:00:00',
      '20000000000000000002,Buy,USDT,INR,45000,90,500,Completed,2025-05-02 04:00:00',
    ),
    trades: csv(
      BINANCE,
      '2025-05-02 09:00:00,SOLUSDT,BUY,100,1SOL,100USDT,0SOL',
      '2025-05-02 10:00:00,SOLUSDT,BUY,100,2SOL,200USDT,0SOL',
      '2025-05-02 10:00:00,ADAUSDT,BUY,1,50ADA,50USDT,0ADA',
    ),
    changes: csv(
      CHANGES,
      '1,2025-05-01 04:07:10,Funding,P2P Trading,USDT,500,P2P - 20000000000000000001',
      '1,2025-05-02 04:07:10,Funding,P2P Trading,USDT,500,P2P - 20000000000000000002',
      '1,2025-05-02 09:00:00,Spot,Buy,SOL,1,',
      '1,2025-05-02 09:00:00,Spot,Buy,USDT,-100,',
      // Two coins are received in this second, so its legs do not pair up.
      '1,2025-05-02 10:00:00,Spot,Buy,SOL,2,',
      '1,2025-05-02 10:00:00,Spot,Buy,ADA,50,',
      '1,2025-05-02 10:00:00,Spot,Buy,USDT,-250,',
      '1,2025-05-03 10:00:00,Spot,Referral Commission,USDT,2,',
    ),
  };

  test.each([
    'p2p trades changes',
    'p2p changes trades',
    'changes p2p trades',
    'changes trades p2p',
    'trades changes p2p',
    'changes+trades+p2p',
  ])('%s leave nothing to check, and nothing to add again', async picks => {
    for (const pick of picks.split(' ')) {
      await importInto(
        app,
        pick.split('+').map(name => FILES[name]),
        { anyMonthRates: { USDT: '90' } },
      );
    }
    expect(checksOf(app)).toEqual([]);
    expect(await importInto(app, Object.values(FILES))).toMatchObject({
      added: 0,
      errors: [],
    });
    expect(holdingsOf(app)).toEqual({
      tether: '652 for 58680',
      solana: '3 for 27000',
      cardano: '50 for 4500',
    });
  });
});

describe('undo', () => {
  const month = name => `2025-${name}-10,buy,SOL,1,100`;

  test('keeps the rows that a later import also has, and says how many go', async () => {
    const { batchId } = await importInto(
      app,
      csv(SHORT, ...['04', '05', '06'].map(month)),
    );
    await importInto(app, csv(SHORT, ...['05', '06', '07', '08'].map(month)));
    expect(
      await read(app, turn => app.imports.undoCounts(turn, batchId)),
    ).toEqual({ removed: 1, shared: 2, uncharged: 0, leftOut: 0 });
    await app.imports.undo(batchId);
    expect(holdingsOf(app)).toEqual({ solana: '4 for 400' });
  });
});

describe('the app’s own export', () => {
  const TICKERS = csv(
    GENERIC,
    '2021-10-30 10:00,buy,BTT,CoinDCX,100,0.3,0,0,',
    '2022-01-10 10:00,buy,LUNA,WazirX,1,6000,0,0,',
    '2022-12-10 10:00,buy,LUNA,WazirX,1,130,0,0,',
    '2023-05-01 10:00,buy,MATIC,WazirX,10,80,0,0,=1+1',
    '2025-05-01 10:00,sell,POL,WazirX,5,20,0,0,',
    '2025-05-02 10:00,buy,BSC-USD,WazirX,5,90,0,0,',
    '2025-05-03 10:00,staking,BTT,CoinDCX,7,0.0001,0,0,',
  );
  const withoutBatch = trades =>
    trades.map(each => ({ ...each, importBatchId: '' }));

  beforeEach(() => importInto(app, [TICKERS, SWAP]));

  test('adds nothing to the same app', async () => {
    expect(await importInto(app, await exportOf(app))).toMatchObject({
      added: 0,
      duplicates: 10,
    });
  });

  test('gives an empty app the same trades, whose own files are then duplicates', async () => {
    const empty = await startPhone();
    await importInto(empty, await exportOf(app));
    expect(withoutBatch(await tradesOf(empty))).toEqual(
      withoutBatch(await tradesOf(app)),
    );
    expect(await importInto(empty, [TICKERS, SWAP])).toMatchObject({
      added: 0,
    });
  });

  test('adds nothing to an app that imported the same files, even after an edit', async () => {
    const other = await startPhone();
    await importInto(other, [TICKERS, SWAP]);
    await editTrade(app, ({ symbol }) => symbol === 'ADA', { priceInr: '1' });
    expect(await importInto(other, await exportOf(app))).toMatchObject({
      added: 0,
    });
  });

  test('a row copied in a spreadsheet is another trade', async () => {
    const lines = (await exportOf(app)).bytes.toString().trim().split('\r\n');
    const copy = lines
      .find(line => line.includes('MATIC'))
      .replace('2023-05', '2023-06');
    expect(await importInto(app, csv(...lines, copy))).toMatchObject({
      added: 1,
    });
  });
});
