import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { seededLedger } from '../../../bench/ledger';
import { startApp, tradesOf } from '../../../jest/app';
import { trade } from '../../../jest/ledger';
import { dump, tempFolder, watchedSql } from '../../../jest/storage';
import { nodeSql } from '../../../scripts/nodeSql';
import { LEDGER_FILE } from '../../services/database/ledgerDatabase';
import { memoryPreferences } from '../../services/preferences/memory';

let folder;
beforeEach(() => (folder = tempFolder()));

const fileBytes = () => readFileSync(`${folder}/${LEDGER_FILE}`);
const many = seededLedger({ trades: 1200, coins: 2, untidy: 0.1 });
const idsOf = rows => rows.map(({ id }) => id);
const secret = trade('2025-05-01 buy 1 SOL 100000', {
  note: "a secret'); DROP TABLE trades; --",
});
const another = { put: { trades: [trade('2025-05-02 buy 1 SOL 1')] } };
const batch = {
  id: 'b1',
  exchangePreset: 'generic',
  fileName: 'a.csv',
  importedAt: '2026-01-01T00:00:00.000Z',
  rowCount: 2500,
  skippedCount: 0,
  status: 'active',
};
const payment = {
  id: 'p1',
  taxYear: 2025,
  paidOn: '2025-06-15',
  amountInr: '100',
};
const usage = [{ id: 'imports', used: 2 }];

async function watchedApp() {
  const watched = await watchedSql(folder);
  const app = await startApp({ openSql: watched.openSql });
  await app.ledger.change({ put: { trades: [secret] } });
  return { app, ...watched };
}

test('what is committed is there after a restart, which reads no trade', async () => {
  const { app } = await watchedApp();
  await app.ledger.change({
    put: {
      trades: many,
      importBatches: [batch],
      yearChoices: [{ id: '2025', isExemptSenior: false }],
    },
  });
  const { hooks, openSql } = await watchedSql(folder);
  const statements = [];
  hooks.before = statement => statements.push(statement);
  const again = await startApp({ openSql });
  expect(
    statements.filter(text => /FROM (trades|sourceRows|claims)\b/.test(text)),
  ).toEqual([]);
  expect(again.ledger.getState().tables).toEqual(app.ledger.getState().tables);
  expect(Array.from(again.ledger.getState().coins.keys())).toEqual([
    'bitcoin',
    'ethereum',
    'solana',
  ]);
  expect(await tradesOf(again)).toEqual(await tradesOf(app));
});

/** Fails each statement of a transaction in turn, and hands over what a kill there would leave. */
async function interruptEachStatement({ sql, hooks }, attempt, inspect) {
  for (let failAt = 1, committing = false; !committing; failAt++) {
    let count = 0;
    let killed;
    hooks.before = statement => {
      if (statement === 'BEGIN IMMEDIATE') {
        // Makes SQLite write pages to the file before the commit.
        void sql.execute('PRAGMA cache_size = 5');
      }
      if (
        (count > 0 || statement === 'BEGIN IMMEDIATE') &&
        ++count === failAt
      ) {
        committing = statement === 'COMMIT';
        killed = tempFolder(folder);
        throw new Error('disk I/O error');
      }
    };
    await attempt();
    hooks.before = () => {};
    await inspect(killed);
  }
}

test.each([
  [
    'an import',
    ({ ledger }) =>
      ledger.change({
        put: { trades: many.slice(600), importBatches: [batch], usage },
      }),
  ],
  [
    'a bulk delete',
    ({ ledger }) =>
      ledger.change({ remove: { trades: idsOf(many.slice(0, 550)) } }),
  ],
  [
    'an edit',
    ({ ledger }) =>
      ledger.change({ put: { trades: [{ ...many[590], feeInr: '1' }] } }),
  ],
  [
    'a payment',
    ({ ledger }) => ledger.change({ put: { payments: [payment] } }),
  ],
  ['an undo', ({ ledger }, undo) => ledger.undo(undo)],
  [
    'a restore',
    ({ ledger }) =>
      ledger.change({ clear: true, put: { trades: many.slice(1000), usage } }),
  ],
  ['an erase', ({ ledger }) => ledger.erase()],
])(
  'a failure or a kill at any statement of %s leaves the old data and summaries',
  async (_, write) => {
    const { app, ...watched } = await watchedApp();
    const { value: undo } = await app.ledger.change({
      put: { trades: many.slice(0, 600) },
    });
    const before = JSON.stringify(await dump(app));
    const state = app.ledger.getState();
    await interruptEachStatement(
      watched,
      async () =>
        expect(await write(app, undo)).toEqual({
          status: 'failed',
          fault: 'unknown',
        }),
      async killed => {
        expect(app.ledger.getState()).toBe(state);
        expect(JSON.stringify(await dump(app))).toBe(before);
        expect(
          JSON.stringify(await dump(await startApp({ folder: killed }))),
        ).toBe(before);
      },
    );
    expect((await write(app, undo)).status).toBe('done');
  },
  180_000,
);

test('a kill at any statement of the migration leaves version 1, which then upgrades whole', async () => {
  const upgraded = await dump(
    await startApp({ folder: tempFolder('fixtures/v1') }),
  );
  folder = tempFolder('fixtures/v1');
  const watched = await watchedSql(folder);
  await interruptEachStatement(
    watched,
    async () => {
      const app = await startApp({ openSql: watched.openSql });
      expect(app.ledger.getState().status).toBe('failed');
    },
    async killed => {
      const sql = await nodeSql(killed)(LEDGER_FILE);
      expect(
        (await sql.execute('SELECT * FROM pragma_user_version')).rows,
      ).toEqual([{ user_version: 1 }]);
      expect(await dump(await startApp({ folder: killed }))).toEqual(upgraded);
    },
  );
}, 180_000);

test('a kill while the summaries are rebuilt is made good at the next launch', async () => {
  const { app, ...watched } = await watchedApp();
  await app.ledger.change({ put: { trades: many.slice(0, 100) } });
  const before = await dump(app);
  await watched.sql.execute(
    "UPDATE standing SET value = 0 WHERE name = 'engineVersion'",
  );
  await watched.sql.execute("UPDATE coinDays SET cost = '1'");
  await interruptEachStatement(watched, app.ledger.open, async killed =>
    expect(await dump(await startApp({ folder: killed }))).toEqual(before),
  );
});

test('a summary that cannot be read is made again', async () => {
  const { app, sql } = await watchedApp();
  const before = await dump(app);
  await sql.execute("UPDATE summaries SET summary = '{'");
  expect(await dump(await startApp({ folder }))).toEqual(before);
});

test('a full disk is named, and the next change works', async () => {
  const { app, sql } = await watchedApp();
  const { rows } = await sql.execute('SELECT * FROM pragma_page_count');
  await sql.execute(`PRAGMA max_page_count = ${rows[0].page_count + 5}`);
  expect(await app.ledger.change({ put: { trades: many } })).toEqual({
    status: 'failed',
    fault: 'diskFull',
  });
  expect((await app.ledger.change(another)).status).toBe('done');
  expect(await tradesOf(await startApp({ folder }))).toHaveLength(2);
});

test('every connection keeps its temporary tables in memory, as Android 12 needs', async () => {
  const { sql } = await watchedApp();
  expect((await sql.execute('SELECT * FROM pragma_temp_store')).rows).toEqual([
    { temp_store: 2 },
  ]);
});

const overwrite = content => () =>
  writeFileSync(`${folder}/${LEDGER_FILE}`, content());
const DAMAGES = [
  overwrite(() => 'not SQLite. '.repeat(500)),
  overwrite(() => fileBytes().fill(0, 4096)),
];

test.each([
  ['newerVersion', sql => sql.execute('PRAGMA user_version = 99')],
  ...DAMAGES.map(damage => ['damaged', damage]),
])(
  'a database that will not open (%s) is never written',
  async (fault, spoil) => {
    await spoil((await watchedApp()).sql);
    const before = fileBytes();
    const app = await startApp({ folder });
    expect(app.ledger.getState()).toMatchObject({ status: 'failed', fault });
    expect(await app.ledger.change(another)).toEqual({
      status: 'failed',
      fault,
    });
    expect(fileBytes().equals(before)).toBe(true);
  },
);

test.each(DAMAGES)(
  'damaged file %# is kept aside, and an empty ledger takes its place',
  async damage => {
    await watchedApp();
    damage();
    const damaged = fileBytes();
    const setAside = async name =>
      renameSync(`${folder}/${name}`, `${folder}/aside`);
    const app = await startApp({ folder, files: { setAside } });
    expect((await app.ledger.startAfresh()).status).toBe('done');
    expect((await app.ledger.change(another)).status).toBe('done');
    expect(await tradesOf(await startApp({ folder }))).toEqual(
      another.put.trades,
    );
    expect(readFileSync(`${folder}/aside`).equals(damaged)).toBe(true);
  },
);

test('damage that only a later read meets leads to the same ways out', async () => {
  const { app, sql } = await watchedApp();
  const { rows } = await sql.execute(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'trades'",
  );
  const start = (rows[0].rootpage - 1) * 4096;
  overwrite(() => fileBytes().fill(0, start, start + 4096))();
  const { ledger } = await startApp({ folder });
  expect(ledger.getState().status).toBe(app.ledger.getState().status);
  await ledger.act(({ books }) => books());
  expect(ledger.getState()).toMatchObject({
    status: 'failed',
    fault: 'damaged',
  });
});

test('a bug is thrown on, not reported as a fault of storage', async () => {
  const { app } = await watchedApp();
  await expect(app.ledger.act(async () => null.field)).rejects.toThrow(
    TypeError,
  );
  expect((await app.ledger.change(another)).status).toBe('done');
});

test('a backup can still be made when the engine fails at launch', async () => {
  const { sql } = await watchedApp();
  await sql.execute("UPDATE trades SET quantity = 'one'");
  await sql.execute('DELETE FROM standing');
  const app = await startApp({ folder });
  expect(String(app.ledger.getState().bug)).toContain('DecimalError');
  await app.backup.send('save');
  expect(JSON.parse(app.files.shared[0].text).trades[0].note).toBe(secret.note);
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
  expect(await tradesOf(app)).toHaveLength(1);
  expect(app.settings.getState()).toMatchObject({
    theme: 'system',
    pricesRefreshSec: 60,
  });
});

test('a deleted trade has left the file by the next launch', async () => {
  const { app } = await watchedApp();
  await app.ledger.change({ remove: { trades: [secret.id] } });
  await startApp({ folder });
  expect(fileBytes().includes('a secret')).toBe(false);
});

test('erasing leaves no trace in the file, and keeps the import count', async () => {
  const { app } = await watchedApp();
  await app.ledger.change({
    put: { importBatches: [batch], payments: [payment], usage },
  });
  await app.ledger.change({ put: { trades: [{ ...secret, feeInr: '1' }] } });
  expect(fileBytes().includes('a secret')).toBe(true);
  await app.eraseAll();
  for (const trace of ['a secret', 'solana', 'a.csv']) {
    expect(fileBytes().includes(trace)).toBe(false);
  }
  const left = Object.entries(await dump(await startApp({ folder })));
  expect(left.filter(([, rows]) => rows.length > 0)).toEqual([
    ['usage', usage],
  ]);
});
