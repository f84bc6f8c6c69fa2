import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  BINANCE,
  CHANGES,
  checksOf,
  csv,
  editTrade,
  holdingsOf,
  idsOf,
  importInto,
  leftOutOf,
  restoreInto,
  SHORT,
  startPhone,
  taxOf,
} from '../../../jest/imports';
import { trade } from '../../../jest/ledger';

const BUY = csv(SHORT, '2025-05-01,buy,QWZX,10,1000');
const SALE = csv(SHORT, '2025-06-01,sell,QWZX,10,1100');
const SWAP = csv(
  BINANCE,
  '2025-05-02 10:00:00,SOLUSDT,BUY,100,2SOL,200USDT,0.001BNB',
);
const UNPRICED = csv(SHORT, '2025-05-02,buy,ADA/ETH,1000,0.0002');

const merge = async (from, into) => restoreInto(into, await backupOf(from));
const nextDay = app =>
  (app.services.clock.instant = '2027-01-02T00:00:00.000Z');

let one, two;
beforeEach(async () => {
  [one, two] = [await startPhone(), await startPhone()];
});

describe.each([
  [
    'from one backup',
    file => importInto(one, file).then(() => merge(one, two)),
  ],
  [
    'imported on each',
    file => Promise.all([one, two].map(app => importInto(app, file))),
  ],
])('two phones with a file %s', (_, share) => {
  test('have nothing to add or update', async () => {
    await share(SWAP);
    expect(await merge(one, two)).toMatchObject({ added: 0, updated: 0 });
    expect(await tradesOf(two)).toHaveLength(3);
  });

  test('keep the later correction, whichever has it, and say so', async () => {
    await share(SWAP);
    nextDay(one);
    await editTrade(one, ({ symbol }) => symbol === 'SOL', { quantity: '3' });
    expect(await merge(two, one)).toMatchObject({ added: 0, updated: 0 });
    expect(await merge(one, two)).toMatchObject({ added: 0, updated: 1 });
    expect(await merge(one, two)).toMatchObject({ added: 0, updated: 0 });
    expect(holdingsOf(two)).toEqual(holdingsOf(one));
    expect(await importInto(two, SWAP)).toMatchObject({ duplicates: 1 });
  });

  test('take an event whole, without the trade that an edit dropped', async () => {
    await share(SWAP);
    nextDay(one);
    await one.ledger.change({
      remove: { trades: [(await tradesOf(one))[2].id] },
    });
    await editTrade(one, ({ symbol }) => symbol === 'SOL', { note: 'No fee' });
    await merge(one, two);
    expect((await tradesOf(two)).map(({ role }) => role)).toEqual([
      'main',
      'other',
    ]);
  });

  test.each(['into', 'from'])(
    'keep one coin when merging %s the phone that linked it',
    async way => {
      await share(BUY);
      await one.trades.link('custom:qwzx', 'listed');
      nextDay(two);
      await importInto(two, SALE);
      await editTrade(two, ({ type }) => type === 'buy', {
        note: 'Edited later',
      });
      const [from, into] = way === 'into' ? [two, one] : [one, two];
      await merge(from, into);
      expect([...into.ledger.getState().coins.keys()]).toEqual(['listed']);
      expect(taxOf(into)).toBe('312');
    },
  );

  test.each(['into', 'from'])(
    'have a row finished when merging %s the phone that finished it',
    async way => {
      await share(UNPRICED);
      await one.imports.finish(idsOf((await leftOutOf(one))[0]), {
        rate: '200000',
      });
      const [from, into] = way === 'into' ? [two, one] : [one, two];
      await merge(from, into);
      expect([holdingsOf(into), checksOf(into), await leftOutOf(into)]).toEqual(
        [{ cardano: '1000 for 40000' }, [], []],
      );
    },
  );

  test('count a row that both left out once', async () => {
    await share(UNPRICED);
    await merge(one, two);
    expect(checksOf(two)).toMatchObject([{ rows: 1 }]);
  });
});

test('reports of different grains on two phones count once', async () => {
  await importInto(one, SWAP);
  await importInto(
    two,
    csv(
      CHANGES,
      '1,2025-05-02 10:00:01,Spot,Buy,SOL,2,',
      '1,2025-05-02 10:00:01,Spot,Buy,USDT,-200,',
    ),
  );
  expect(await merge(one, two)).toMatchObject({ added: 0 });
  expect(await importInto(two, SWAP)).toMatchObject({ duplicates: 1 });
});

test('typed trades are matched by count', async () => {
  const typed = (app, times) =>
    app.ledger.change({
      put: {
        trades: Array.from({ length: times }, () =>
          trade('2025-05-01 buy 1 ETH 5'),
        ),
      },
    });
  await typed(one, 3);
  await typed(two, 1);
  expect(await merge(one, two)).toMatchObject({ added: 2 });
});

test('an import that was undone here comes back, and can be undone again', async () => {
  const { batchId } = await importInto(one, BUY);
  const backup = await backupOf(one);
  await one.imports.undo(batchId);
  await restoreInto(one, backup);
  expect(one.ledger.getState().tables.importBatches).toMatchObject([
    { status: 'active' },
  ]);
  await one.imports.undo(batchId);
  expect(await tradesOf(one)).toEqual([]);
});

test('this phone’s settings stay, but for an own price set later', async () => {
  const set = (app, priceInr, setAt, id) =>
    app.ledger.change({
      put: {
        typedRates: [
          { id: '2025-05 ETH', priceInr },
          { id, priceInr },
        ],
        ownPrices: [{ id: 'custom:qwzx', priceInr, setAt }],
      },
    });
  await set(one, '1', '2026-02-01T00:00:00.000Z', '2025-06 ETH');
  await set(two, '2', '2026-01-01T00:00:00.000Z', '2025-07 ETH');
  await merge(one, two);
  expect(two.ledger.getState().tables).toMatchObject({
    typedRates: [{ priceInr: '2' }, { priceInr: '1' }, { priceInr: '2' }],
    ownPrices: [{ priceInr: '1' }],
  });
});
