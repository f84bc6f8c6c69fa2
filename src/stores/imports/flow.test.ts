import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  csv,
  holdingsOf,
  importInto,
  previewOf,
  read,
  restoreInto,
  SHORT,
  startPhone,
  taxOf,
} from '../../../jest/imports';
import { nodeSql } from '../../../scripts/nodeSql';
import { thingsToCheck } from '../../core/checks';
import { hasSample } from '../../core/import/sample';
import { yearTax } from '../../core/tax';
import { memoryPreferences } from '../../services/preferences/memory';

const buy = (coin, day = 1) => `2025-05-0${day},buy,${coin},1,1000`;
const tablesOf = app => app.ledger.getState().tables;

describe('the free plan', () => {
  let app;
  beforeEach(async () => {
    app = await startPhone({ isPro: false });
  });

  test('only an import that adds a trade is counted, here and after a restore', async () => {
    const { batchId } = await importInto(app, csv(SHORT, buy('BTC')));
    await importInto(app, csv(SHORT, buy('BTC')));
    await app.imports.undo(batchId);
    const other = await startPhone({ isPro: false });
    await restoreInto(other, await backupOf(app));
    expect([app, other].map(each => tablesOf(each).usage[0].used)).toEqual([
      1, 1,
    ]);
  });

  test('a fourth import is refused before the picker', async () => {
    for (const day of [1, 2, 3]) {
      await importInto(app, csv(SHORT, buy('BTC', day)));
    }
    app.files.toPick.push(csv(SHORT));
    expect(await app.imports.pick()).toEqual({
      status: 'blocked',
      limit: 'imports',
    });
    expect(app.files.toPick).toHaveLength(1);
  });

  test('too many coins show in the preview, with the count, and import nothing', async () => {
    const coins = [...'ABCDEFGHIJKL'].map(letter => buy(`QW${letter}`));
    const preview = await previewOf(
      app,
      csv(SHORT, ...coins, '2025-06-01,sell,QWA,1,1'),
    );
    expect(preview.reaching).toBe(11);
    expect(await app.imports.confirm(preview)).toEqual({
      status: 'blocked',
      limit: 'coins',
      reaching: 11,
    });
    expect(tablesOf(app)).toMatchObject({ usage: [], importBatches: [] });
  });

  test('saving a column match needs Pro', async () => {
    expect(
      await app.imports.saveMatching(['a'], { columns: {} }),
    ).toMatchObject({ limit: 'savedMappings' });
  });
});

test('an import that could not be stored can be confirmed again', async () => {
  const sql = await nodeSql()('ledger');
  let isFull = false;
  const execute = (statement, values) =>
    isFull && statement.includes('INTO claims')
      ? Promise.reject(new Error('database or disk is full'))
      : sql.execute(statement, values);
  const app = await startPhone({ openSql: async () => ({ execute }) });
  const preview = await previewOf(app, csv(SHORT, buy('BTC')));
  isFull = true;
  expect(await app.imports.confirm(preview)).toEqual({
    status: 'failed',
    fault: 'diskFull',
  });
  isFull = false;
  await app.imports.confirm(preview);
  const { counts } = await read(app, turn =>
    app.imports.totals(turn, preview.batchId),
  );
  expect([counts.new, holdingsOf(app)]).toEqual([1, { bitcoin: '1 for 1000' }]);
});

test('an unreadable file is named, and the others go on', async () => {
  const app = await startPhone();
  const pdf = { name: 'a.pdf', bytes: Buffer.from('%PDF-1.4') };
  expect(await importInto(app, [pdf, csv(SHORT, buy('BTC'))])).toMatchObject({
    added: 1,
    unread: [expect.stringMatching(/^a.pdf: This is a PDF/)],
  });
});

test('a hand-matched sheet with a pair in BTC gives the right tax', async () => {
  const app = await startPhone();
  const columns = {
    date: 'When',
    type: 'What',
    coin: 'Which',
    quantity: 'How many',
    price: 'Each',
  };
  await app.imports.saveMatching(Object.values(columns), { columns });
  await importInto(
    app,
    csv(
      'When,What,Which,How many,Each',
      '2025-05-01,buy,BTCINR,0.04,7000000',
      '2025-06-01,sell,BTCINR,0.01,10000000',
      '2025-06-02,buy,ETHBTC,1,0.03',
    ),
  );
  expect(taxOf(app)).toBe('37440');
});

test('version 1’s zones and column matches move into the ledger once, and so into backups', async () => {
  const preferences = memoryPreferences();
  const columns = {
    date: 'When',
    type: 'type',
    coin: 'coin',
    quantity: 'quantity',
    price: 'price',
  };
  await preferences.write('imports', {
    offsets: { generic: 0, wazirx: 'damaged' },
    savedMappings: { 'coin|price|quantity|type|when': columns },
  });
  const app = await startPhone({ preferences });
  expect(await preferences.read('imports')).toBeFalsy();

  const other = await startPhone();
  await restoreInto(other, await backupOf(app));
  await importInto(
    other,
    csv('When,type,coin,quantity,price', '2025-05-01 10:00,buy,BTC,1,1'),
  );
  expect(await tradesOf(other)).toMatchObject([
    { executedAt: '2025-05-01T10:00:00.000Z' },
  ]);
});

describe('sample data', () => {
  const withSample = async () => {
    const app = await startPhone({ isPro: false });
    await app.sample.add();
    return app;
  };

  test.each([
    '2026-03-31T18:30:00.000Z',
    '2026-04-01T09:00:00.000Z',
    '2027-03-31T18:29:00.000Z',
  ])(
    'has gains, a loss and nothing to check in the year of %s',
    async instant => {
      const app = await startPhone({ isPro: false });
      app.services.clock.instant = instant;
      await Promise.all([app.sample.add(), app.sample.add()]);
      const ledger = app.ledger.getState();
      const { gains, losses } = yearTax(ledger.coins, 2026);
      expect([gains.toFixed(), losses.toFixed()]).toEqual(['82156', '22000']);
      expect(thingsToCheck(ledger, {}).open).toEqual([]);
      expect(ledger.tables.usage).toEqual([]);
      expect(
        (await tradesOf(app)).every(each => each.executedAt <= instant),
      ).toBe(true);
    },
  );

  test.each([
    ['one tap', app => app.sample.remove(), {}],
    [
      'an import',
      app => importInto(app, csv(SHORT, buy('XRP'))),
      { ripple: '1 for 1000' },
    ],
    [
      'a merged backup',
      async app => {
        const real = await startPhone();
        await importInto(real, csv(SHORT, buy('XRP')));
        await restoreInto(app, await backupOf(real));
      },
      { ripple: '1 for 1000' },
    ],
  ])('goes with %s', async (_, act, left) => {
    const app = await withSample();
    await act(app);
    expect([holdingsOf(app), hasSample(tablesOf(app))]).toEqual([left, false]);
  });

  test('never values an imported trade, or joins real ones from a backup', async () => {
    const app = await withSample();
    const backup = await backupOf(app);
    await importInto(app, csv(SHORT, '2026-04-28,buy,ADA/USDT,1,1'));
    await restoreInto(app, backup);
    expect([holdingsOf(app), hasSample(tablesOf(app))]).toEqual([
      { cardano: '1 for 93.48' },
      false,
    ]);
  });
});
