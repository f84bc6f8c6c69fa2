import writeWorkbook from 'write-excel-file/node';
import { clockAt, startApp } from '../../jest/app';
import { importFile } from '../../scripts/report/importFile';

const HEADER = 'date,type,coin,exchange,quantity,price,fee,tds,note';
const BINANCE = 'Date(UTC),Pair,Side,Price,Executed,Amount,Fee';
const buy = (coin, day = 1) => `2025-05-0${day},buy,${coin},WazirX,1,1000,0,0,`;
const csv = (...lines) => ({
  name: 'trades.csv',
  bytes: Buffer.from(lines.join('\n')),
});
const start = (isPro = false) =>
  startApp({ isPro, clock: clockAt('2027-01-01T00:00:00.000Z') });

function run(app, ...files) {
  app.files.toPick.push(...files);
  return importFile(app);
}

async function preview(app, file, choices) {
  app.files.toPick.push(file);
  return app.imports.preview((await app.imports.pick()).value, choices);
}

const tradesOf = app => app.ledger.getState().trades;

describe('the free plan', () => {
  test('only an import that adds a trade is counted, and undo gives none back', async () => {
    const app = await start();
    await run(app, csv(HEADER, buy('BTC')));
    await run(app, csv(HEADER, buy('BTC')));
    await app.imports.undo(app.ledger.getState().batches[0].id);
    expect(app.ledger.getState()).toMatchObject({
      importsUsed: 1,
      trades: [],
      batches: [{ status: 'undone' }],
    });
  });

  test('a fourth import is refused before the picker', async () => {
    const app = await start();
    for (const day of [1, 2, 3]) {
      await run(app, csv(HEADER, buy('BTC', day)));
    }
    app.files.toPick.push(csv(HEADER));
    expect(await app.imports.pick()).toEqual({
      status: 'blocked',
      limit: 'imports',
    });
    expect(app.files.toPick).toHaveLength(1);
  });

  test('an eleventh coin shows in the preview and imports nothing', async () => {
    const app = await start();
    const { value } = await preview(
      app,
      csv(HEADER, ...[...'ABCDEFGHIJK'].map(letter => buy(`X${letter}`))),
    );
    expect(value.overCoinLimit).toBe(true);
    expect(await app.imports.confirm(value)).toEqual({
      status: 'blocked',
      limit: 'coins',
    });
    expect(app.ledger.getState()).toMatchObject({ importsUsed: 0, trades: [] });
  });

  test('saving a mapping needs Pro', async () => {
    const app = await start();
    expect(await app.imports.saveMapping(['a'], {})).toEqual({
      status: 'blocked',
      limit: 'savedMappings',
    });
  });
});

test('a preview confirmed twice is stored once', async () => {
  const app = await start();
  const { value } = await preview(app, csv(HEADER, buy('BTC')));
  await Promise.all([app.imports.confirm(value), app.imports.confirm(value)]);
  expect(app.ledger.getState()).toMatchObject({ importsUsed: 1, trades: [{}] });
});

test('files picked together may overlap', async () => {
  const app = await start();
  expect(
    await run(
      app,
      csv(HEADER, buy('BTC')),
      csv(HEADER, buy('BTC'), buy('ETH')),
    ),
  ).toMatchObject({ added: 2, duplicates: 1 });
});

test.each([
  ['5 Apr 2025', '2025-04-04T18:30:00.000Z'],
  ['06-Apr-2025 12:05 AM', '2025-04-05T18:35:00.000Z'],
  ['"April 6, 2025 12:05 PM"', '2025-04-06T06:35:00.000Z'],
  ['06/04/25 10:00', '2025-04-06T04:30:00.000Z'],
  ['2025-04-06T10:00:00.250+05:30', '2025-04-06T04:30:00.250Z'],
  ['2025-04-06 10:00:00 -0400', '2025-04-06T14:00:00.000Z'],
  ['45753.5', '2025-04-06T06:30:00.000Z'],
])('the date %s is %s', async (date, instant) => {
  const app = await start();
  await run(app, csv(HEADER, `${date},buy,BTC,,1,1,,,`));
  expect(tradesOf(app)).toMatchObject([
    { executedAt: instant, exchange: 'Other' },
  ]);
});

test.each([
  ['month first', ['04/05/2025,buy,BTC,,1,1,,,', '04/25/2025,buy,BTC,,1,1,,,']],
  ['Line 2 opens a quotation mark', [`${buy('BTC')}"oops`, buy('ETH')]],
  ['more than 5,00,000 rows', ['x\n'.repeat(502_000)]],
])('a file is refused whole: %s', async (words, lines) => {
  await expect(run(await start(), csv(HEADER, ...lines))).rejects.toThrow(
    words,
  );
});

test.each([
  ['2025-05-01,buy,BTC,,1,5,000,,,', 'more cells than the header'],
  ['2025-05-01,buy,BTC,,"1,5",100,,,', 'decimal mark'],
  ['2025-05-01,buy,BTC/USD,,1,100,,,', 'foreign currency'],
  ['2025-05-01,buy,BTCUSDT,,1,100,,,', 'rupee rate for USDT'],
])('the row %s is an error', async (line, words) => {
  expect(await run(await start(), csv(HEADER, line))).toMatchObject({
    added: 0,
    errors: [{ line: 2, message: expect.stringContaining(words) }],
  });
});

test('a semicolon file with decimal commas is refused', async () => {
  const file = csv(
    'date;type;coin;quantity;price',
    '2025-05-01;buy;BTC;4;15.000',
    '2025-05-01;buy;BTC;1,500;100',
  );
  await expect(run(await start(), file)).rejects.toThrow('Line 3 has a comma');
});

test('an exported swap is a duplicate of the stored one', async () => {
  const app = await start();
  await run(app, csv(HEADER, '2025-05-01,buy,USDT,Binance,1000,90,,,'));
  await run(
    app,
    csv(BINANCE, '2025-05-02 04:00:00,ADAUSDT,BUY,0.5,10ADA,5USDT,0ADA'),
  );
  const exported = csv(
    HEADER,
    '2025-05-02 09:30,buy,ADA,Binance,10,45,,,',
    '2025-05-02 09:30,sell,USDT,Binance,5,90,,,',
  );
  expect(await run(app, exported)).toMatchObject({ added: 0, duplicates: 2 });
});

test('line numbers hold through a long file of two-line rows', async () => {
  const rows = Array(3000).fill(`${buy('BTC')}"a\nb"`);
  expect(await run(await start(), csv(HEADER, ...rows, 'bad'))).toMatchObject({
    added: 3000,
    errors: [{ line: 6002 }],
  });
});

test('the quote that guards a formula is dropped', async () => {
  const app = await start();
  await run(
    app,
    csv(
      HEADER,
      `2025-05-01T10:00:00+05:30,transfer_in,BTC,"'@home",1,,0,0,"'=1+1"`,
    ),
  );
  expect(tradesOf(app)).toMatchObject([
    { type: 'transfer_in', exchange: '@home', note: '=1+1' },
  ]);
});

test('Binance’s zone comes from the file name, and its year comes first', async () => {
  const app = await start();
  const file = csv(
    BINANCE.replace('Date(UTC)', 'Time'),
    '24-07-25 21:30:41,BTCINR,BUY,100,1BTC,100INR,0BTC',
  );
  await run(app, { ...file, name: 'Spot(UTC+5).csv' });
  expect(tradesOf(app)[0].executedAt).toBe('2024-07-25T16:30:41.000Z');
});

test('a fee in BNB is valued through the ledger’s USDT trade', async () => {
  const app = await start();
  await run(app, csv(HEADER, '2025-05-01,buy,USDT,Binance,1000,90,,,'));
  await run(
    app,
    csv(BINANCE, '2025-05-02 04:00:00,BNBUSDT,BUY,600,1BNB,600USDT,0BNB'),
  );
  await run(
    app,
    csv(BINANCE, '2025-05-03 04:00:00,ADAUSDT,BUY,0.5,10ADA,5USDT,0.001BNB'),
  );
  expect(tradesOf(app).slice(-2)).toMatchObject([
    { symbol: 'USDT', type: 'sell', feeInr: '54' },
    { symbol: 'BNB', type: 'sell', priceInr: '54000' },
  ]);
});

test('an accepted match prices an unlisted ticker', async () => {
  const { value } = await preview(await start(), csv(HEADER, buy('QWZX')), {
    links: { QWZX: 'listed' },
  });
  expect(value).toMatchObject({
    newTickers: ['QWZX'],
    trades: [{ coinId: 'listed' }],
  });
});

test('a workbook’s trade sheets are read, and its ledger sheet is not', async () => {
  const header = 'Date,Market,Price,Volume,Total,Trade,Fee Currency,Fee'.split(
    ',',
  );
  const date = {
    value: new Date('2021-06-09T12:29:21Z'),
    format: 'yyyy-mm-dd hh:mm:ss',
  };
  const row = [date, 'ADAINR', 120.1, 50, 6005, 'Buy', 'INR', 0.1];
  const bytes = await writeWorkbook([
    { sheet: 'Account Ledger', data: [header, row] },
    {
      sheet: 'Exchange Trades',
      data: [
        [null],
        ['Report'],
        [null],
        header,
        ...Array(2000).fill(row),
        ['bad'],
      ],
    },
  ]).toBuffer();
  const app = await start();
  expect(await run(app, { name: 'report.xlsx', bytes })).toMatchObject({
    preset: 'wazirx',
    added: 2000,
    errors: [{ sheet: 'Exchange Trades', line: 2005 }],
  });
  expect(tradesOf(app)[0]).toMatchObject({
    executedAt: '2021-06-09T06:59:21.000Z',
    priceInr: '120.1',
    feeInr: '0.1',
  });
});
