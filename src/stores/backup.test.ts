import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { seededLedger } from '../../bench/ledger';
import { clockAt, startApp, tradesOf } from '../../jest/app';
import { trade } from '../../jest/ledger';
import { dump, tempFolder } from '../../jest/storage';
import { BackupReader } from '../core/backup';
import { importsUsed } from '../core/entitlements';
import { yearTax } from '../core/tax';
import { finish } from '../core/work';
import { backupRefusalText } from '../i18n/backupRefusal';

const text = readFileSync('fixtures/v1/backup.json', 'utf8');
const v1 = JSON.parse(text);
const withTrades = trades => JSON.stringify({ ...v1, trades });

function pick(app, content) {
  app.files.toPick.push({ name: 'backup.json', bytes: Buffer.from(content) });
  return app.backup.pick();
}
const restore = async (app, content, mode) =>
  (await app.backup.restore((await pick(app, content)).value, mode)).value;

async function backupOf(app) {
  await app.backup.send('save');
  return app.files.shared.pop().text;
}

async function expectVersion1(app) {
  const { tables, coins } = app.ledger.getState();
  expect(await tradesOf(app)).toEqual(
    v1.trades.map(old => ({ ...old, eventId: old.id, role: 'main' })),
  );
  expect(tables.importBatches).toEqual(v1.importBatches);
  expect(importsUsed(tables)).toBe(1);
  expect(yearTax(coins, 2025).liability.payable.toFixed()).toBe('44300');
  expect(await dump(app, ['sourceRows', 'claims'])).toMatchObject({
    sourceRows: v1.trades
      .slice(0, 2)
      .map(old => ({ eventId: old.id, legacyHash: old.dedupeHash })),
    claims: [{ batchId: 'b1' }, { batchId: 'b1' }],
  });
}

test('the version 1 database opens whole', async () =>
  expectVersion1(await startApp({ folder: tempFolder('fixtures/v1') })));

test.each([
  ['as written', text],
  ['saved as UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['saved by Notepad', `\uFEFF${text.replace(/\n/g, '\r\n')}`],
  ['on one line', JSON.stringify(v1)],
  ['indented', JSON.stringify(v1, null, 2)],
])('the version 1 backup opens whole, %s', async (_, content) => {
  const app = await startApp();
  await restore(app, content, 'replace');
  await expectVersion1(app);
  expect(app.reminders.getState().reminders).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Send files to the CA' }),
    ]),
  );
});

test('version 1’s swaps regain their grouping, equal fills and broken ones too', async () => {
  const hashes = [
    'a',
    'a:quote',
    'a:fee',
    'a',
    'a:quote',
    'a:quote',
    'a:fee',
    'b',
  ];
  const old = hashes.map((dedupeHash, index) => ({
    ...v1.trades[0],
    id: `t${index}`,
    dedupeHash,
  }));
  const app = await startApp();
  await restore(app, withTrades(old.slice().reverse()), 'replace');
  expect(
    (await tradesOf(app)).map(({ eventId, role }) => `${eventId} ${role}`),
  ).toEqual([
    't0 main',
    't0 other',
    't0 fee',
    't3 main',
    't3 other',
    't5 main',
    't5 fee',
    't7 main',
  ]);
  expect((await dump(app)).sourceRows.map(row => row.legacyHash)).toEqual([
    'a',
    'a',
    'a',
    'b',
  ]);
});

test('a backup of many pieces restores whole on another phone, on any clock', async () => {
  const first = await startApp({ clock: clockAt('2020-01-01T00:00:00.000Z') });
  await restore(first, text, 'merge');
  const trades = seededLedger({ trades: 2000, coins: 3 }).map(one => ({
    ...one,
    note: '₹😀\n"x":[',
  }));
  const overcharged = {
    ...trade('2025-05-01 sell 1 ETH 20000', { tdsInr: '50000' }),
    id: 'sale',
  };
  await first.ledger.change({ put: { trades: [...trades, overcharged] } });
  const written = await backupOf(first);
  expect(JSON.parse(written).trades).toHaveLength(2007);

  const second = await startApp({ clock: clockAt('2019-01-01T00:00:00.000Z') });
  await restore(second, written, 'replace');
  expect(await dump(second)).toEqual(await dump(first));
});

test.each(['merge', 'replace'])(
  'undoing a %s puts back the trades, the reminders and the free imports',
  async mode => {
    const app = await startApp();
    await app.ledger.change({
      put: { trades: [trade('2025-01-01 buy 1 BTC 1')] },
    });
    const before = [await dump(app), app.reminders.getState().reminders];
    await app.backup.undoRestore(await restore(app, text, mode));
    expect([await dump(app), app.reminders.getState().reminders]).toEqual(
      before,
    );
    expect(importsUsed(app.ledger.getState().tables)).toBe(0);
  },
);

test('the changes since the last backup are counted, also after a restart', async () => {
  const folder = tempFolder();
  const clock = clockAt('2026-01-01T00:00:00.000Z');
  const add = ({ ledger }) =>
    ledger.change({ put: { trades: [trade('2025-01-01 buy 1 BTC 1')] } });
  const app = await startApp({
    folder,
    clock,
    files: { share: async () => 'cancelled' },
  });
  await add(app);
  await app.backup.send('share');
  expect(app.ledger.getState().standing).toMatchObject({
    lastBackupAt: '',
    changesSinceBackup: 1,
  });
  await app.backup.send('save');
  await add(app);
  await add(app);
  expect((await startApp({ folder })).ledger.getState().standing).toMatchObject(
    {
      lastBackupAt: clock.instant,
      changesSinceBackup: 2,
    },
  );
});

test('a full disk while a backup is written is named', async () => {
  const write = (_, fill) => fill(() => Promise.reject(new Error('ENOSPC')));
  const app = await startApp({ files: { write } });
  expect(await app.backup.send('save')).toEqual({
    status: 'failed',
    fault: 'diskFull',
  });
});

test.each([
  [text.slice(0, 400), 'cut short'],
  ['{"version":3}', 'newer Hisaab'],
  ['{"version":1}', 'not a Hisaab backup'],
  [
    withTrades([v1.trades[0], { ...v1.trades[1], quantity: '0' }]),
    'Trade 2 in this backup is damaged. Quantity must be more than 0.',
  ],
  [
    withTrades([{ ...v1.trades[0], priceInr: 0.1 }]),
    'Trade 1 in this backup is damaged.',
  ],
  [
    withTrades([{ ...v1.trades[0], label: 'reward' }]),
    'Label does not go with this type of trade.',
  ],
  [
    JSON.stringify({ ...v1, version: 2, payments: [{ id: 'p' }] }),
    'In the list “payments”, entry 1 in this backup is damaged.',
  ],
  [withTrades([v1.trades[0], v1.trades[0]]), 'the id of an earlier one'],
])('bad file %# is refused with its cause', async (content, cause) => {
  expect(
    backupRefusalText((await pick(await startApp(), content)).refusal),
  ).toContain(cause);
});

test('a backup that is cut anywhere is refused', async () => {
  const app = await startApp();
  await restore(app, text, 'replace');
  const whole = (await backupOf(app)).trimEnd();
  for (let length = 0; length < whole.length; length++) {
    expect(read(whole.slice(0, length)).refusal).toEqual({ reason: 'notJson' });
  }
});

function read(content) {
  const reader = new BackupReader();
  reader.push(content);
  return finish(reader.end());
}

test('any file gives a backup or a refusal that can be worded', () => {
  const spoiled = fc
    .tuple(
      fc.constantFrom(...Object.keys(v1.trades[0]), 'label', 'eventId', 'role'),
      fc.jsonValue(),
    )
    .map(([key, value]) => withTrades([{ ...v1.trades[0], [key]: value }]));
  fc.assert(
    fc.property(fc.oneof(spoiled, fc.json(), fc.string()), content => {
      const { backup, refusal } = read(content);
      return backup
        ? backup.rows.trades.length === 1
        : backupRefusalText(refusal).endsWith('.');
    }),
    { seed: 2026, numRuns: 1000 },
  );
});
