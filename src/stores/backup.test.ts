import fc from 'fast-check';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { startApp } from '../../jest/app';
import { trade } from '../../jest/ledger';
import { readBackup } from '../core/backup';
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

function expectVersion1(app) {
  const { trades, batches, importsUsed, books } = app.ledger.getState();
  expect({ trades, batches, importsUsed }).toEqual({
    trades: v1.trades,
    batches: v1.importBatches,
    importsUsed: 1,
  });
  expect(yearTax(books, 2025).liability.payable.toFixed()).toBe('44300');
}

test('the version 1 database opens whole', async () => {
  const folder = mkdtempSync(`${tmpdir()}/hisaab-`);
  cpSync('fixtures/v1', folder, { recursive: true });
  expectVersion1(await startApp({ folder }));
  rmSync(folder, { recursive: true });
});

test.each([
  ['as written', text],
  ['saved as UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
])('the version 1 backup opens whole, %s', async (_, content) => {
  const app = await startApp();
  await restore(app, content, 'replace');
  expectVersion1(app);
  expect(app.reminders.getState().reminders).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Send files to the CA' }),
    ]),
  );
});

test('a backup restores on another phone, and a restore can be undone', async () => {
  const [first, second] = [await startApp(), await startApp()];
  await restore(first, text, 'merge');
  await first.backup.share();
  await restore(second, first.files.shared[0].text, 'replace');
  const { previous } = await restore(second, withTrades([]), 'replace');
  expect(second.ledger.getState().trades).toEqual([]);
  await second.backup.restore(previous, 'replace');
  expectVersion1(second);
});

test('merging keeps the later edit of an id, and counts the rest by hash', async () => {
  const app = await startApp();
  const fill = () => trade('2025-05-01 buy 30 XRP 50');
  const [kept, edited] = [
    trade('2025-01-01 buy 1 BTC 1'),
    trade('2025-01-02 buy 1 ETH 1'),
  ];
  await restore(app, withTrades([kept, edited, fill()]), 'merge');
  const older = { ...kept, quantity: '9', updatedAt: '2026-01-01T00:00:00Z' };
  const newer = {
    ...edited,
    quantity: '2',
    updatedAt: '2031-01-01T05:30:00+05:30',
  };
  await restore(
    app,
    withTrades([older, newer, fill(), fill(), fill()]),
    'merge',
  );
  expect(app.ledger.getState().trades.map(({ quantity }) => quantity)).toEqual([
    '1',
    '2',
    '30',
    '30',
    '30',
  ]);
});

test.each([
  [text.slice(0, 400), 'cut short'],
  ['{"version":2}', 'newer Hisaab'],
  ['{"version":1}', 'not a Hisaab backup'],
  [
    withTrades([v1.trades[0], { ...v1.trades[1], quantity: '0' }]),
    'Trade 2 in this backup is damaged. Quantity must be more than 0.',
  ],
  [
    withTrades([{ ...v1.trades[0], priceInr: 0.1 }]),
    'Trade 1 in this backup is damaged.',
  ],
  [withTrades([v1.trades[0], v1.trades[0]]), 'the id of an earlier one'],
])('bad file %# is refused with its cause', async (content, cause) => {
  expect(
    backupRefusalText((await pick(await startApp(), content)).refusal),
  ).toContain(cause);
});

test('any file gives a backup or a refusal that can be worded', () => {
  const spoiled = fc
    .tuple(fc.constantFrom(...Object.keys(v1.trades[0])), fc.jsonValue())
    .map(([key, value]) => withTrades([{ ...v1.trades[0], [key]: value }]));
  fc.assert(
    fc.property(fc.oneof(spoiled, fc.json(), fc.uint8Array()), content => {
      const { backup, refusal } = finish(
        readBackup(Buffer.from(content), v1.exportedAt),
      );
      return backup
        ? backup.trades.length === 1
        : backupRefusalText(refusal).endsWith('.');
    }),
    { seed: 2026, numRuns: 1000 },
  );
});
