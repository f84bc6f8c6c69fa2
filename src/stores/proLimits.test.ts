import { clockAt, startApp, tradesOf } from '../../jest/app';
import { input } from '../../jest/ledger';
import { watchedSql } from '../../jest/storage';
import { heldCoins, importsUsed as usedIn } from '../core/entitlements';

const start = options =>
  startApp({ clock: clockAt('2026-01-01T00:00:00.000Z'), ...options });

const importsUsed = app => usedIn(app.ledger.getState().tables);
const batchesOf = app => app.ledger.getState().tables.importBatches;
const held = app => heldCoins(app.ledger.getState().coins);
const save = (app, line, options) => app.trades.save(input(line), options);
const tickers = count => Array.from({ length: count }, (_, n) => `COIN${n}`);
const blockedBy = limit => ({ status: 'blocked', limit });
const reaching = count => ({ ...blockedBy('coins'), reaching: count });

function offerFile(app, coins) {
  const lines = [
    'date,type,coin,quantity,price,exchange',
    ...coins.map(coin => `2025-05-01 10:00,buy,${coin},1,500,WazirX`),
  ];
  app.files.toPick.push({
    name: 'trades.csv',
    bytes: new TextEncoder().encode(lines.join('\n')),
  });
}

async function preview(app, coins) {
  offerFile(app, coins);
  const picked = await app.imports.pick();
  return (await app.imports.preview(picked.value)).value;
}

const importCoins = async (app, coins) =>
  app.imports.confirm(await preview(app, coins));

async function afterImports(count, options) {
  const app = await start(options);
  for (const coin of tickers(count)) {
    expect(await importCoins(app, [coin])).toMatchObject({
      status: 'done',
      value: { new: 1 },
    });
  }
  return app;
}

async function holding(count, options) {
  const app = await start(options);
  for (const coin of tickers(count)) {
    await save(app, `2025-05-01 buy 1 ${coin} 500`);
  }
  expect(held(app)).toBe(count);
  return app;
}

async function lapse(app) {
  await app.services.billing.script({ isPro: false });
  await app.pro.refresh();
}

/** Restores one app's backup into another. */
async function restoreFrom(source, app, mode) {
  await source.backup.send('save');
  const { name, bytes } = source.files.shared.pop();
  app.files.toPick.push({ name, bytes });
  return app.backup.restore((await app.backup.pick()).value, mode);
}

describe('imports', () => {
  test('the 3rd is free, and the 4th is blocked before any file picker', async () => {
    const app = await afterImports(3);
    offerFile(app, ['BTC']);
    expect(await app.imports.pick()).toEqual(blockedBy('imports'));
    expect(app.files.toPick).toHaveLength(1);
    await app.pro.purchase();
    expect((await app.imports.pick()).status).toBe('done');
  });

  test('a preview drawn before the last free import cannot be confirmed after it', async () => {
    const app = await afterImports(2);
    const early = await preview(app, ['BTC']);
    await importCoins(app, ['ETH']);
    expect(await app.imports.confirm(early)).toEqual(blockedBy('imports'));
  });

  test('cancelled, unconfirmed, all duplicates and failed use none', async () => {
    const { hooks, openSql } = await watchedSql();
    const app = await afterImports(1, { openSql });
    expect((await app.imports.pick()).status).toBe('cancelled');
    expect(await importCoins(app, tickers(1))).toMatchObject({
      status: 'done',
      value: { new: 0 },
    });
    const unsaved = await preview(app, ['BTC']);
    hooks.before = statement => {
      if (/^INSERT.* trades/.test(statement)) {
        throw new Error('disk I/O error');
      }
    };
    expect((await app.imports.confirm(unsaved)).status).toBe('failed');
    await app.ledger.open();
    expect(importsUsed(app)).toBe(1);
  });

  test('a double Confirm stores one batch and uses one', async () => {
    const app = await start();
    const drawn = await preview(app, ['BTC', 'ETH']);
    await Promise.all([app.imports.confirm(drawn), app.imports.confirm(drawn)]);
    expect(await tradesOf(app)).toHaveLength(2);
    expect(batchesOf(app)).toHaveLength(1);
    expect(importsUsed(app)).toBe(1);
  });

  test('undo gives none back', async () => {
    const app = await afterImports(3);
    await app.imports.undo(batchesOf(app)[0].id);
    expect(await tradesOf(app)).toHaveLength(2);
    expect(await app.imports.pick()).toEqual(blockedBy('imports'));
  });

  test('the sample data uses none', async () => {
    const app = await start();
    await app.sample.add();
    expect(held(app)).toBeGreaterThan(0);
    expect(importsUsed(app)).toBe(0);
  });

  test('erasing keeps Pro and the count', async () => {
    const app = await afterImports(3, { isPro: true });
    await app.eraseAll();
    await app.start();
    expect(await tradesOf(app)).toEqual([]);
    expect(app.pro.getState().isPro).toBe(true);
    expect(importsUsed(app)).toBe(3);
  });

  test.each(['merge', 'replace'])(
    'a restore by %s is never blocked, and only raises the count',
    async mode => {
      const source = await afterImports(12, { isPro: true });
      const app = await start();
      await restoreFrom(source, app, mode);
      expect([held(app), importsUsed(app)]).toEqual([12, 12]);
      await restoreFrom(await holding(1), app, mode);
      expect(importsUsed(app)).toBe(12);
    },
  );
});

describe('coins', () => {
  test('the 11th is blocked until Pro is bought', async () => {
    const app = await holding(10);
    const eleventh = () => save(app, '2025-06-01 buy 1 BTC 500');
    expect(await eleventh()).toEqual(reaching(11));
    expect(await tradesOf(app)).toHaveLength(10);
    await app.pro.purchase();
    await eleventh();
    expect(held(app)).toBe(11);
  });

  test('selling down to dust frees a place, and an edit cannot take it back', async () => {
    const app = await holding(10);
    await save(app, '2025-06-01 sell 0.995 COIN0 600');
    expect((await save(app, '2025-07-01 buy 1 BTC 500')).status).toBe('done');
    const editing = (await tradesOf(app)).find(({ type }) => type === 'sell');
    expect(
      await save(app, '2025-06-01 sell 0.5 COIN0 600', { editing }),
    ).toEqual(reaching(11));
  });

  test('deleting a sale and undoing a delete may pass the limit', async () => {
    const app = await holding(10);
    await save(app, '2025-06-01 sell 1 COIN0 600');
    await save(app, '2025-07-01 buy 1 BTC 500');
    await app.trades.remove(
      (await tradesOf(app)).find(({ type }) => type === 'sell').id,
    );
    expect(held(app)).toBe(11);
    const removed = await app.trades.remove((await tradesOf(app))[0].id);
    expect(held(app)).toBe(10);
    await app.ledger.undo(removed.value);
    expect(held(app)).toBe(11);
  });

  test('an import past the limit says so, stores nothing and uses none', async () => {
    const app = await start();
    expect((await preview(app, tickers(10))).reaching).toBeUndefined();
    const drawn = await preview(app, tickers(11));
    expect(drawn.reaching).toBe(11);
    expect(await app.imports.confirm(drawn)).toEqual(reaching(11));
    expect([(await tradesOf(app)).length, importsUsed(app)]).toEqual([0, 0]);
    await app.pro.purchase();
    expect(await app.imports.confirm(drawn)).toMatchObject({
      status: 'done',
      value: { new: 11 },
    });
  });

  test('a lapse with 15 keeps them all, and blocks only a 16th', async () => {
    const app = await holding(15, { isPro: true });
    await lapse(app);
    expect(await save(app, '2025-06-01 buy 1 BTC 500')).toEqual(reaching(16));
    await save(app, '2025-06-01 buy 1 COIN3 500');
    await save(app, '2025-06-01 sell 0.5 COIN4 900');
    expect([held(app), (await tradesOf(app)).length]).toEqual([15, 17]);
  });
});
