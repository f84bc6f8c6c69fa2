const {
  test,
  expect,
  button,
  figure,
  launch,
  openTab,
  pickFiles,
  sharedFile,
  text,
} = require('./support/app');
const { openBackup, seed } = require('./support/seed');

const NOW = new Date('2026-03-01T06:00:00Z');
const SALE = ['2025-05-01 buy 1 ETH 100000', '2025-06-01 sell 1 ETH 110000'];
const VERSION_1 = 'fixtures/v1/backup.json';

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(NOW);
  await launch(page);
  await seed(page, SALE);
});

/** Closes the app, spoils its database and opens it again. */
async function damage(page) {
  await page.route('/closed', route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto('/closed');
  await page.evaluate(async () => {
    // The browser's SQLite keeps its files under made-up names, after a header.
    const HEADER = 4096;
    async function spoil(entry) {
      if (entry.kind === 'directory') {
        for await (const inner of entry.values()) {
          await spoil(inner);
        }
      } else if (
        (await (await entry.getFile()).text()).startsWith('/ledger.sqlite\0')
      ) {
        const writer = await entry.createWritable({ keepExistingData: true });
        await writer.write({
          type: 'write',
          position: HEADER,
          data: 'not SQLite. '.repeat(500),
        });
        await writer.close();
      }
    }
    await spoil(await navigator.storage.getDirectory());
  });
  await page.goto('/');
  await expect(text(page, 'Your trades could not be opened')).toBeVisible();
}

async function expectPayable(page, amount) {
  await openTab(page, 'Tax');
  await expect(figure(page, 'payable')).toContainText(amount);
}

test('from a damaged database, a backup can be restored', async ({
  page,
}, info) => {
  await damage(page);
  await pickFiles(page, button(page, 'Restore a backup'), {
    name: 'x.json',
    text: '{',
  });
  await expect(text(page, 'Nothing was restored')).toBeVisible();
  await page.screenshot({ path: info.outputPath('damaged.png') });
  await pickFiles(page, button(page, 'Restore a backup'), VERSION_1);
  await button(page, 'Restore').click();
  await expect(text(page, 'Restored 6 trades')).toBeVisible();
  await page.reload();
  await expectPayable(page, '44,300');
});

test('from a damaged database, the user can start again', async ({ page }) => {
  await damage(page);
  await button(page, 'Erase and start again').dblclick();
  await button(page, 'Start again').click();
  await expect(text(page, 'No trades yet')).toBeVisible();
  await page.reload();
  await expect(text(page, 'No trades yet')).toBeVisible();
});

test('a bug is called a bug, and a backup is still offered', async ({
  page,
}, info) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openBackup(page);
  await pickFiles(page, button(page, 'Choose a backup file'), VERSION_1);
  await page.evaluate(() => {
    // The engine adds up each day's balances with it.
    const { reduce } = Array.prototype;
    // eslint-disable-next-line no-extend-native
    Array.prototype.reduce = function (...values) {
      if (this[0]?.toStringTag === '[object Decimal]') {
        // eslint-disable-next-line no-extend-native
        Array.prototype.reduce = reduce;
        throw new TypeError('made-up bug');
      }
      return reduce.apply(this, values);
    };
  });
  await button(page, 'Merge').click();
  await expect(text(page, 'Hisaab ran into a fault of its own')).toBeVisible();
  await expect(text(page, 'TypeError: made-up bug')).toBeVisible();
  await page.screenshot({ path: info.outputPath('bug.png') });
  const file = await sharedFile(
    page,
    button(page, 'Save to phone: backup file'),
  );
  expect(JSON.parse(file.text).trades).toHaveLength(2);
  await button(page, 'Try again').click();
  await expectPayable(page, '3,120');
});

test('Replace asks once more, names what goes, and keeps its Undo', async ({
  page,
}, info) => {
  await openBackup(page);
  await expect(text(page, 'No backup made yet')).toBeVisible();
  const empty = JSON.stringify({
    version: 2,
    exportedAt: NOW,
    trades: [],
    importBatches: [],
    reminders: [],
  });
  await pickFiles(page, button(page, 'Choose a backup file'), {
    name: 'empty.json',
    text: empty,
  });
  await button(page, 'Replace').dblclick();
  await expect(
    text(page, /Trades on this phone: 2\..*reminders/),
  ).toBeVisible();
  await button(page, 'Replace everything').click();
  await expect(
    text(page, 'Replaced with a backup that has no trades'),
  ).toBeVisible();
  await pickFiles(page, button(page, 'Choose a backup file'));
  await page.screenshot({ path: info.outputPath('backup.png') });
  await button(page, 'Undo').click();
  await expect(text(page, 'Restore undone')).toBeVisible();
  await page.reload();
  await expectPayable(page, '3,120');
});
