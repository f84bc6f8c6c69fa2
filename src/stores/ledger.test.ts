import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { seededLedger } from '../../bench/ledger';
import { startApp } from '../../jest/app';
import { input } from '../../jest/ledger';
import { nodeSql } from '../../scripts/nodeSql';
import { LEDGER_FILE } from '../services/database/ledgerDatabase';
import { migrate, MIGRATIONS } from '../services/database/migrations';
import { memoryPreferences } from '../services/preferences/memory';

let folder;
beforeEach(() => (folder = mkdtempSync(`${tmpdir()}/hisaab-`)));
afterEach(() => rmSync(folder, { recursive: true }));

const fileBytes = () => readFileSync(`${folder}/${LEDGER_FILE}`);
const stored = ({ ledger }) => {
  const { status, trades, batches, importsUsed } = ledger.getState();
  return { status, trades, batches, importsUsed };
};
const commit = (app, change) => app.ledger.act((_, apply) => apply(change));
const many = seededLedger({ trades: 2500, coins: 5 });
const batch = {
  id: 'b1',
  exchangePreset: 'generic',
  fileName: 'a.csv',
  importedAt: '2026-01-01T00:00:00.000Z',
  rowCount: 2500,
  skippedCount: 0,
  status: 'active',
};

/** An app with one trade, whose statements can be watched through `hooks.before`. */
async function watchedApp() {
  const sql = await nodeSql(folder)(LEDGER_FILE);
  const hooks = { before() {} };
  const execute = async (statement, values) => {
    hooks.before(statement);
    return sql.execute(statement, values);
  };
  const app = await startApp({
    openSql: async name =>
      name === LEDGER_FILE ? { execute } : nodeSql()(name),
  });
  await app.trades.save(
    input('2025-05-01 buy 1 ETH 100000', {
      note: "a secret'); DROP TABLE trades; --",
    }),
  );
  return { app, sql: { execute }, hooks };
}

test('what is committed is there after a restart', async () => {
  const { app } = await watchedApp();
  await commit(app, { put: many, putBatches: [batch], importsUsed: 1 });
  expect(stored(app).trades).toHaveLength(2501);
  expect(stored(await startApp({ folder }))).toEqual(stored(app));
});

/** Fails each statement of a transaction in turn, and reopens what that leaves. */
async function interruptEachStatement({ sql, hooks }, before, attempt) {
  // Makes SQLite write pages to the file before the commit.
  await sql.execute('PRAGMA cache_size = 5');
  await sql.execute('PRAGMA cache_spill = ON');
  for (let failAt = 1, committing = false; !committing; failAt++) {
    let count = 0;
    const killed = `${folder}-killed-${failAt}`;
    hooks.before = statement => {
      if (++count === failAt) {
        committing = statement === 'COMMIT';
        // The file and its journal as a kill at this moment would leave them.
        cpSync(folder, killed, { recursive: true });
        throw new Error('disk I/O error');
      }
    };
    await attempt();
    expect(stored(await startApp({ folder }))).toEqual(before);
    expect(stored(await startApp({ folder: killed }))).toEqual(before);
    rmSync(killed, { recursive: true });
  }
}

test.each([
  ['an import', { put: many.slice(1200), putBatches: [batch], importsUsed: 1 }],
  [
    'an undo',
    {
      remove: many.slice(0, 1200),
      putBatches: [{ ...batch, status: 'undone' }],
    },
  ],
  ['a restore', { clear: true, put: many.slice(1000), importsUsed: 2 }],
])(
  'a failure or a kill at any statement of %s leaves the old data',
  async (_, change) => {
    const { app, sql, hooks } = await watchedApp();
    await commit(app, { put: many.slice(0, 1200) });
    const before = stored(app);
    await interruptEachStatement({ sql, hooks }, before, async () => {
      expect(await commit(app, change)).toEqual({
        status: 'failed',
        fault: 'unknown',
      });
      expect(stored(app)).toEqual(before);
    });
  },
);

test('a full disk is named, and the next change works', async () => {
  const { app, sql } = await watchedApp();
  await sql.execute('PRAGMA max_page_count = 20');
  expect(await commit(app, { put: many })).toEqual({
    status: 'failed',
    fault: 'diskFull',
  });
  expect((await app.trades.save(input('2025-05-02 buy 1 ETH 1'))).status).toBe(
    'done',
  );
  expect(stored(await startApp({ folder })).trades).toHaveLength(2);
});

test.each([
  ['newerVersion', sql => sql.execute('PRAGMA user_version = 99')],
  [
    'damaged',
    () => writeFileSync(`${folder}/${LEDGER_FILE}`, 'not SQLite. '.repeat(500)),
  ],
  [
    'damaged',
    () =>
      writeFileSync(
        `${folder}/${LEDGER_FILE}`,
        fileBytes().fill(0, 4096, 8192),
      ),
  ],
])(
  'a database that will not open (%s) is never written',
  async (fault, spoil) => {
    await spoil((await watchedApp()).sql);
    const before = fileBytes();
    const app = await startApp({ folder });
    expect(app.ledger.getState()).toMatchObject({ status: 'failed', fault });
    expect(await app.trades.save(input('2025-05-02 buy 1 ETH 1'))).toEqual({
      status: 'failed',
      fault,
    });
    expect(fileBytes().equals(before)).toBe(true);
  },
);

test('a failure or a kill at any statement of a migration leaves the old data', async () => {
  const { app, sql, hooks } = await watchedApp();
  await commit(app, { put: many });
  const next = ["UPDATE trades SET note = 'moved'", 'DROP TABLE usage'];
  await interruptEachStatement({ sql, hooks }, stored(app), () =>
    expect(migrate(sql, [...MIGRATIONS, next])).rejects.toThrow('disk I/O'),
  );
});

test.each([
  ['text'],
  [null],
  [{ theme: 7, pricesRefreshSec: -1, reminders: 3, quotes: [null] }],
])('preferences damaged to %j stop nothing', async damage => {
  await watchedApp();
  const app = await startApp({
    folder,
    preferences: { ...memoryPreferences(), read: async () => damage },
  });
  expect(stored(app).trades).toHaveLength(1);
  expect(app.settings.getState()).toMatchObject({
    theme: 'system',
    pricesRefreshSec: 60,
  });
});

test('erasing leaves no trace in the file, and keeps the import count', async () => {
  const { app } = await watchedApp();
  await commit(app, { putBatches: [batch], importsUsed: 2 });
  expect(fileBytes().includes('a secret')).toBe(true);
  await app.eraseAll();
  expect(fileBytes().includes('a secret')).toBe(false);
  expect(stored(await startApp({ folder }))).toEqual({
    status: 'ready',
    trades: [],
    batches: [],
    importsUsed: 2,
  });
});
