const { default: AxeBuilder } = require('@axe-core/playwright');
const path = require('node:path');
const {
  test,
  expect,
  button,
  field,
  radio,
  text,
  figure,
  openTab,
  launch,
  pickFiles,
  sharedFile,
} = require('./support/app');

const sample = name => path.join(__dirname, '../samples', name);
const ORDERS = sample('coindcx-order-history.csv');
const INSTA = sample('coindcx-insta-history.csv');
const GENERIC = sample('generic.csv');

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-02-01T06:00:00Z'));

async function choose(page, preset, ...files) {
  await openTab(page, 'Dashboard');
  await page
    .getByRole('button', { name: /^Import( CSV)?$/ })
    .first()
    .click();
  await radio(page, preset).click();
  await pickFiles(page, button(page, 'Choose files'), ...files);
}

async function confirm(page, label) {
  await button(page, label).click();
  await button(page, 'Done').click();
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
}

test('CoinDCX’s two files give the year’s tax, also after a restart', async ({
  page,
}) => {
  await launch(page);
  await choose(page, 'CoinDCX', ORDERS, INSTA);
  await expect(text(page, 'From the row’s own TDS')).toBeVisible();
  await expect(text(page, 'A CoinDCX file may be missing')).toBeHidden();
  await expectAccessible(page);
  await radio(page, '1 skipped').click();
  await expect(text(page, 'Nothing was filled.')).toBeVisible();
  await button(page, 'Import 9 rows').click();
  const backup = await sharedFile(page, button(page, 'Save a backup'));
  expect(JSON.parse(backup.text).trades).toHaveLength(10);

  await page.reload();
  await openTab(page, 'Tax');
  // ETH gains 1,08,650 after fees and XRP 7,000. DOGE's loss does not count.
  await expect(figure(page, 'taxable')).toContainText('1,15,650');
  await expect(figure(page, 'tax')).toContainText('34,695');
});

test('one CoinDCX file alone is flagged in the preview and on Tax', async ({
  page,
}) => {
  await launch(page);
  await choose(page, 'CoinDCX', ORDERS);
  await expect(text(page, 'Without Insta History')).toBeVisible();
  await confirm(page, 'Import 6 rows');
  await openTab(page, 'Tax');
  await expect(text(page, 'Without Insta History')).toBeVisible();
});

test('the same file twice shows 5 duplicates and imports none', async ({
  page,
}) => {
  await launch(page, { pro: true });
  await choose(page, 'Generic', GENERIC);
  await confirm(page, 'Import 5 rows');
  await choose(page, 'Generic', GENERIC);
  await expect(radio(page, '5 duplicates')).toBeChecked();
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
});

test('undo removes an import’s trades', async ({ page }) => {
  await launch(page);
  await choose(page, 'Generic', GENERIC);
  await confirm(page, 'Import 5 rows');
  await button(page, 'Import').click();
  await button(page, 'Import history').click();
  await button(page, 'Undo').click();
  await expect(text(page, 'This removes 5 trades')).toBeVisible();
  await button(page, 'Undo import').click();
  await expect(text(page, /^Undone$/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(text(page, 'No trades yet')).toBeVisible();
});

test('a free user’s fourth import opens the Paywall and no picker', async ({
  page,
}) => {
  await launch(page);
  for (const day of [1, 2, 3]) {
    await choose(page, 'Generic', {
      name: 'one.csv',
      text: `date,type,coin,quantity,price\n2025-05-0${day},buy,BTC,1,100\n`,
    });
    await confirm(page, 'Import 1 row');
  }
  let pickers = 0;
  page.on('filechooser', () => pickers++);
  await button(page, 'Import').click();
  await button(page, 'Choose files').click();
  await expect(button(page, 'Restore purchase')).toBeVisible();
  expect(pickers).toBe(0);
});

test('another preset is offered, and a missing rate is asked for', async ({
  page,
}) => {
  await launch(page);
  await choose(page, 'WazirX', {
    name: 'spot.csv',
    text: 'Date(UTC),Pair,Side,Price,Executed,Amount,Fee\n2025-05-01 04:00:00,ADAUSDT,BUY,0.5,10ADA,5USDT,0ADA\n',
  });
  await button(page, 'Read as Binance').click();
  await expect(text(page, 'A rupee rate for USDT is needed')).toBeVisible();
  await text(page, 'Enter rate').click();
  await field(page, 'Rupees for 1 USDT').fill('88');
  await button(page, 'Use this rate').click();
  await expect(button(page, 'Import 1 row')).toBeEnabled();
});

test('unknown columns are matched by hand, and Pro saves the match', async ({
  page,
}) => {
  const file = {
    name: 'own.csv',
    text: 'When,type,coin,quantity,price\n2025-05-01 10:00,buy,BTC,1,100\n',
  };
  await launch(page, { pro: true });
  await choose(page, 'Generic', file);
  await expect(text(page, 'Unrecognized format – try Generic')).toBeVisible();
  await button(page, 'Match columns').click();
  await button(page, 'Date: Not in the file').click();
  await radio(page, 'When').click();
  await button(page, 'Use these columns').click();
  await button(page, 'Generic time zone: India time').click();
  await radio(page, 'UTC').click();
  await button(page, 'Save for next time').click();
  await expect(text(page, 'will be read this way')).toBeVisible();

  await page.reload();
  await choose(page, 'Generic', file);
  await expect(text(page, '1 May 2025, 15:30')).toBeVisible();
});

async function typeRate(page) {
  await launch(page);
  await choose(page, 'Generic', {
    name: 'swap.csv',
    text: 'date,type,coin,quantity,price\n2025-05-01,buy,ADA/USDT,10,0.5',
  });
  await page.getByRole('button', { name: /Enter rate/ }).click();
  await field(page, 'Rupees for 1 USDT').fill('90');
  await button(page, 'Use this rate').click();
  await expect(button(page, 'Import 1 row')).toBeVisible();
}

test('leaving a preview asks before a typed rate is lost', async ({ page }) => {
  await typeRate(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await confirm(page, 'Import 1 row');
  await expect(text(page, 'Total value')).toBeVisible();
});

test('starting again asks before a typed rate is lost', async ({ page }) => {
  await typeRate(page);
  await button(page, 'Start again').click();
  await button(page, 'Keep editing').click();
  await expect(text(page, 'Entered by you')).toBeVisible();
  await button(page, 'Start again').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Choose files')).toBeVisible();
});
