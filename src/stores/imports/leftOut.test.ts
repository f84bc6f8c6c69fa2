import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  BINANCE,
  CHANGES,
  checksOf,
  csv,
  GENERIC,
  holdingsOf,
  idsOf,
  importInto,
  INSTA,
  leftOutOf,
  ORDERS,
  read,
  restoreInto,
  SHORT,
  startPhone,
} from '../../../jest/imports';
import { readLines } from '.';
import { cellsToCorrect, groupOf, skippedDerivatives } from '../../core/import';

const UNPRICED = csv(
  BINANCE,
  '2025-05-02 10:00:00,ADAETH,BUY,0.0002,1000ADA,0.2ETH,0ADA',
  '2025-05-20 10:00:00,XRPETH,BUY,0.001,100XRP,0.1ETH,0XRP',
  '2025-06-03 10:00:00,SOLINR,BUY,9000,1SOL,9000INR,0SOL',
);
const used = app => app.ledger.getState().tables.usage[0].used;

let app;
beforeEach(async () => {
  app = await startPhone({ isPro: false });
});

test('a left-out row is a thing to check from its year on, or in all if undated', async () => {
  await importInto(
    app,
    csv(SHORT, '2025-05-01,buy,ETH,x,1', 'soon,buy,SOL,1,1'),
  );
  expect([2024, 2025, 2026].map(year => checksOf(app, year)[0].rows)).toEqual([
    1, 2, 2,
  ]);
  expect(used(app)).toBe(0);
});

test('one rate finishes all the rows of its month, with no import used, and can be undone', async () => {
  await importInto(app, UNPRICED);
  await importInto(app, UNPRICED);
  const [group, ...others] = await leftOutOf(app);
  expect([group.rows.length, others, checksOf(app)]).toMatchObject([
    2,
    [],
    [{ rows: 2 }],
  ]);

  const { value } = await app.imports.finish(idsOf(group), { rate: '200000' });
  expect(holdingsOf(app)).toMatchObject({
    cardano: '1000 for 40000',
    ripple: '100 for 20000',
  });
  expect([value.stillOpen, checksOf(app), used(app)]).toEqual([0, [], 1]);

  await app.ledger.undo(value.undo);
  expect(checksOf(app)).toMatchObject([{ rows: 2 }]);
  expect(holdingsOf(app)).toEqual({ solana: '1 for 9000' });
});

test('finishing twice adds a row once, and its import’s undo takes it away', async () => {
  const { batchId } = await importInto(app, UNPRICED);
  const ids = idsOf((await leftOutOf(app))[0]);
  await Promise.all(
    [1, 2].map(() => app.imports.finish(ids, { rate: '200000' })),
  );
  expect(await tradesOf(app)).toHaveLength(5);
  expect(await importInto(app, UNPRICED)).toMatchObject({ duplicates: 3 });
  await app.imports.undo(app.ledger.getState().tables.importBatches[1].id);
  await app.imports.undo(batchId);
  expect(await tradesOf(app)).toEqual([]);
});

test('one label finishes every row of an unknown operation', async () => {
  const line = day => `1,2025-05-0${day} 10:00:00,Spot,Distribution,USDT,2,`;
  const file = csv(CHANGES, line(1), line(1), line(2));
  await importInto(app, file);
  const [group] = await leftOutOf(app);
  await app.imports.finish(idsOf(group).slice(0, 1), { meaning: 'airdrop' });
  await app.imports.finish(idsOf(group), { meaning: 'airdrop' });
  expect(holdingsOf(app)).toEqual({ tether: '6 for 511.5' });
  expect(await importInto(app, file)).toMatchObject({
    duplicates: 3,
    errors: [],
  });
});

test('a corrected cell finishes a row, and neither file then adds it again', async () => {
  const faulty = csv(SHORT, '2025-05-01,buy,ETH,one,200000');
  await importInto(app, faulty);
  const [group] = await leftOutOf(app);
  expect(
    await app.imports.finish(idsOf(group), { cells: { quantity: 'two' } }),
  ).toMatchObject({ status: 'stillWrong', reason: { code: 'notANumber' } });
  await app.imports.finish(idsOf(group), { cells: { quantity: '1' } });
  await importInto(app, [faulty, csv(SHORT, '2025-05-01,buy,ETH,1,200000')]);
  expect(holdingsOf(app)).toEqual({ ethereum: '1 for 200000' });
  expect(checksOf(app)).toEqual([]);
});

test('a row that cannot be a trade is corrected too', async () => {
  const faulty = csv(
    GENERIC,
    '2025-05-01,sell,ETH,WazirX,1,20000,0,50000,',
    '2099-05-01,buy,ETH,WazirX,1,100,0,0,',
  );
  await importInto(app, faulty);
  const [tds, date] = await leftOutOf(app);
  await app.imports.finish(idsOf(tds), { cells: { tds: '200' } });
  await app.imports.finish(idsOf(date), { cells: { date: '2024-05-01' } });
  expect(await importInto(app, faulty)).toMatchObject({ duplicates: 2 });
  expect(await tradesOf(app)).toMatchObject([
    { type: 'buy' },
    { tdsInr: '200' },
  ]);
});

test('a cell is corrected for many rows only where it reads the same in each', async () => {
  await importInto(
    app,
    csv(
      `${SHORT},status`,
      '2025-05-01,buy,ETH,1,5,ok?',
      '2025-05-02,buy,ETH,2,5,ok?',
      '2025-05-03,buy,ETH,x,5,',
      '2025-05-04,buy,ETH,y,5,',
    ),
  );
  const [status, quantity] = await leftOutOf(app);
  expect(cellsToCorrect(status)).toMatchObject([{ field: 'status' }]);
  expect(cellsToCorrect(quantity)).toEqual([]);
  expect(cellsToCorrect(groupOf(quantity.rows[0]))).toHaveLength(6);
});

test.each([
  ['cut short', `${GENERIC}\n2025-05-02 10:00,buy,BTC,WazirX,0.02,70`],
  [
    'with a wrong number',
    `${GENERIC}\n02/05/2025 10:00,buy,BTC,WazirX,0.02,7o,0,0,\n`,
  ],
  [
    'with no date',
    `${GENERIC}\n31/02/2025,buy,BTC,WazirX,0.020,7000000,0,0,\n`,
  ],
])('a later file that has whole a row %s settles it', async (_, text) => {
  await importInto(app, { name: 'a.csv', bytes: Buffer.from(text) });
  await importInto(
    app,
    csv(GENERIC, '2025-05-02 10:00,buy,BTC,WazirX,0.03,7100000,0,0,'),
  );
  expect(checksOf(app)).toHaveLength(1);
  await importInto(
    app,
    csv(GENERIC, '2025-05-02 10:00,buy,BTC,WazirX,0.02,7000000,0,0,'),
  );
  expect(checksOf(app)).toEqual([]);
  expect(holdingsOf(app)).toEqual({ bitcoin: '0.05 for 353000' });
});

test('a dismissed row stays out when imported again, until it is brought back', async () => {
  const { batchId } = await importInto(app, UNPRICED);
  const ids = idsOf((await leftOutOf(app))[0]);
  await app.imports.dismiss(ids);
  expect(
    await importInto(app, UNPRICED, { anyMonthRates: { ETH: '1' } }),
  ).toMatchObject({ added: 0, skipped: [{}, {}] });
  expect(checksOf(app)).toEqual([]);
  expect(
    await read(app, turn => readLines(turn, batchId, 'skipped', 9)),
  ).toHaveLength(2);
  await app.imports.reopen(ids);
  expect(checksOf(app)).toMatchObject([{ rows: 2 }]);
});

test('a row stays left out until every import that has it is undone', async () => {
  const first = await importInto(app, UNPRICED);
  const second = await importInto(app, UNPRICED);
  await app.imports.undo(second.batchId);
  expect(checksOf(app)).toMatchObject([{ batchId: first.batchId, rows: 2 }]);
  await app.imports.undo(first.batchId);
  expect([checksOf(app), await leftOutOf(app)]).toEqual([[], []]);
});

test('a faulty row that is imported again is listed once, under the later import', async () => {
  const file = csv(SHORT, '2025-05-01,buy,ETH,x,1');
  await importInto(app, file);
  const { batchId } = await importInto(app, file);
  expect(checksOf(app)).toMatchObject([{ batchId, rows: 1 }]);
});

test('left-out rows are in a backup, without names or account ids', async () => {
  await importInto(
    app,
    csv(CHANGES, '987654321,2025-05-01 10:00:00,Spot,Distribution,USDT,2,'),
  );
  const backup = await backupOf(app);
  expect(backup.bytes.toString()).not.toContain('987654321');
  const other = await startPhone();
  await restoreInto(other, backup);
  await other.imports.finish(idsOf((await leftOutOf(other))[0]), {
    meaning: 'mined',
  });
  expect(holdingsOf(other)).toEqual({ tether: '2 for 0' });
});

test('an import’s history lists each line as it stands now', async () => {
  const file = csv(
    SHORT,
    '2025-05-01,buy,ETH,1,5',
    '2025-05-02,deposit,INR,5,1',
    '2025-05-03,buy,ETH,x,5',
  );
  const { batchId } = await importInto(app, file);
  const counts = async () =>
    (await read(app, turn => app.imports.totals(turn, batchId))).counts;
  expect(await counts()).toEqual({
    new: 1,
    duplicate: 0,
    skipped: 1,
    leftOut: 1,
  });
  await app.imports.finish(idsOf((await leftOutOf(app))[0]), {
    cells: { quantity: '2' },
  });
  expect(await counts()).toEqual({
    new: 2,
    duplicate: 0,
    skipped: 1,
    leftOut: 0,
  });
  expect(
    await read(app, turn => readLines(turn, batchId, 'new', 9)),
  ).toMatchObject([
    { claim: { line: 2 }, row: { quantity: '1' } },
    { claim: { line: 4 }, row: { quantity: '2' } },
  ]);
});

test('a later year with one of CoinDCX’s two files is flagged, after a year with both', async () => {
  const times = year => `${year}-05-01 04:00:00 UTC,${year}-05-01 04:00:00 UTC`;
  const orders = year =>
    csv(
      ORDERS,
      `a${year},ADAINR,I-ADA_INR,5,0,60,60,0,0,buy,limit_order,filled,I,${times(
        year,
      )}`,
    );
  await importInto(app, [
    orders(2024),
    csv(INSTA, `b,ADA,buy,1,60,60,,filled,${times(2024)}`),
  ]);
  expect(checksOf(app)).toEqual([]);
  await importInto(app, orders(2025));
  expect([2024, 2025].map(year => checksOf(app, year))).toMatchObject([
    [],
    [{ kind: 'missing_file', exchange: 'CoinDCX', report: 'Insta History' }],
  ]);
});

test('derivatives are counted by year, once however often they are imported', async () => {
  const line = time =>
    `1,${time},USD-M Futures,Realized Profit and Loss,USDT,2,`;
  const file = csv(
    CHANGES,
    line('2025-03-31 18:00:00'),
    line('2025-03-31 19:00:00'),
    line('2025-05-01 10:00:00'),
  );
  await importInto(app, file);
  await importInto(app, file);
  const { tables } = app.ledger.getState();
  expect([2024, 2025].map(year => skippedDerivatives(tables, year))).toEqual([
    1, 2,
  ]);
});
