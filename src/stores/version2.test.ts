import { readFileSync } from 'node:fs';
import { startApp } from '../../jest/app';
import { backupOf, importInto, read, restoreInto } from '../../jest/imports';
import { CACHE_TABLES, dump, tempFolder } from '../../jest/storage';
import { choicesFor, yearTax } from '../core/tax';

const file = path => ({
  name: path.split('/').pop(),
  bytes: readFileSync(path),
});
const backup = file('fixtures/v2/backup.json');
const { version, exportedAt, reminders, ...tables } = JSON.parse(backup.bytes);

const opened = () =>
  startApp({ folder: tempFolder('fixtures/v2'), isPro: true });

async function restored() {
  const app = await startApp({ isPro: true });
  await restoreInto(app, backup, 'replace');
  return app;
}

test('the fixture has a row in each of version 2’s tables', () => {
  expect([version, exportedAt, reminders.length]).toEqual([
    2,
    '2027-01-01T00:00:00.000Z',
    6,
  ]);
  expect(Object.values(tables).filter(rows => rows.length === 0)).toEqual([]);
});

test.each([
  ['database', opened],
  ['backup', restored],
])('the version 2 %s opens whole', async (_, start) => {
  const app = await start();
  expect(JSON.parse((await backupOf(app)).bytes)).toMatchObject(tables);
  const {
    coins,
    tables: { yearChoices },
  } = app.ledger.getState();
  expect(yearTax(coins, 2025).liability.payable.toFixed()).toBe('45677.63');
  expect(choicesFor(yearChoices, 2025).surcharge).toBe('10');
  expect(
    await importInto(app, file('fixtures/layouts/binance-p2p.csv')),
  ).toMatchObject({ added: 0, duplicates: 2 });
});

// If this fails, the tables need a migration or the engine a new version.
test('a stored database ends up with the tables and summaries of a new one', async () => {
  const schemaOf = app =>
    read(app, async ({ database }) => {
      const { rows } = await database.sql.execute(
        'SELECT sql FROM sqlite_schema ORDER BY name',
      );
      return rows.map(({ sql }) => sql?.replace(/\s+/g, ' '));
    });
  const [stored, fresh] = [await opened(), await restored()];
  expect(await schemaOf(stored)).toEqual(await schemaOf(fresh));
  expect(await dump(stored, CACHE_TABLES)).toEqual(
    await dump(fresh, CACHE_TABLES),
  );
});
