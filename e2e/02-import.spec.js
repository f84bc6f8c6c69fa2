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

const file = (name, ...lines) => ({ name, text: `${lines.join('\n')}\n` });
const own = (...rows) =>
  file('own.csv', 'date,type,coin,quantity,price', ...rows);
const row = (page, name) => page.getByRole('button', { name }).first();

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

async function openLastImport(page, name) {
  await openTab(page, 'Dashboard');
  await button(page, 'Import').click();
  await button(page, 'Import history').click();
  await row(page, name).click();
}

test('CoinDCX’s two files give the year’s tax, also after a restart', async ({
  page,
}) => {
  await launch(page);
  await choose(page, 'CoinDCX', ORDERS, INSTA);
  await radio(page, '1 rate').click();
  await expect(text(page, 'From the row’s own figures')).toBeVisible();
  await expect(text(page, 'trades may be missing')).toBeHidden();
  await expectAccessible(page);
  await radio(page, '1 skipped').click();
  await expect(text(page, 'Nothing was filled.')).toBeVisible();
  await button(page, 'Import 9 rows').dblclick();
  const backup = await sharedFile(page, button(page, 'Share: backup'));
  expect(JSON.parse(backup.text).trades).toHaveLength(10);

  await page.reload();
  await openTab(page, 'Tax');
  // ETH gains 1,08,650 after fees and XRP 7,000. DOGE's loss does not count.
  await expect(figure(page, 'taxable')).toContainText('1,15,650');
});

test('Binance’s P2P file and Transaction History import with nothing typed, and a left-out row is finished from Tax', async ({
  page,
}) => {
  await launch(page);
  await choose(
    page,
    'Binance',
    file(
      'changes.csv',
      'User_ID,UTC_Time,Account,Operation,Coin,Change,Remark',
      '1,2025-05-01 04:07:10,Funding,P2P Trading,USDT,1000,P2P - 20000000000000000001',
      '1,2025-05-02 10:00:00,Spot,Transaction Buy,SOL,2,',
      '1,2025-05-02 10:00:00,Spot,Transaction Spend,USDT,-200,',
      '1,2025-05-03 10:00:00,Spot,Distribution,SOL,1,',
      '1,2025-05-06 10:00:00,Spot,Transaction Sold,SOL,-3,',
      '1,2025-05-06 10:00:00,Spot,Transaction Revenue,USDT,360,',
    ),
    file(
      'p2p.csv',
      'Order Number,Order Type,Asset,Fiat Type,Total Price,Price,Quantity,Status,Created Time',
      '20000000000000000001,Buy,USDT,INR,90000,90,1000,Completed,2025-05-01 04:00:00',
    ),
  );
  await expect(radio(page, '1 left out')).toBeChecked();
  await expect(radio(page, '1 duplicate')).toBeVisible();
  await confirm(page, 'Import 5 rows');

  // The third SOL has no cost yet: 2 × 1,800 and all of 10,800.
  await openTab(page, 'Tax');
  await expect(figure(page, 'taxable')).toContainText('14,400');
  await row(page, /^2 things to check/).click();
  await row(page, /^Finish/).click();
  await row(page, /^Finish this row/).click();
  await expectAccessible(page);
  await radio(page, 'Airdrop').click();
  await button(page, 'Save').click();
  await expect(text(page, 'No rows are left out')).toBeVisible();

  // It came at 9,000, the price of the day before.
  await page.reload();
  await openTab(page, 'Tax');
  await expect(figure(page, 'taxable')).toContainText('5,400');
  await expect(figure(page, 'payable')).toContainText('1,68');
  await expect(text(page, /things? to check/)).toBeHidden();
});

test('a cell is corrected, a rate is typed, and a dismissal is undone', async ({
  page,
}) => {
  await launch(page);
  await choose(
    page,
    'Generic',
    own('2025-05-01,buy,ETH,one,200000', '2025-06-02,buy,ADA/SHIB,10,5'),
  );
  await button(page, 'Save with no new trades').click();
  await button(page, 'Finish').click();

  await row(page, /Line 2/).click();
  await field(page, 'quantity').fill('1..');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('not a number');
  await field(page, 'quantity').fill('1');
  await button(page, 'Save').click();
  await expect(text(page, '1 row finished')).toBeVisible();

  await row(page, /^Finish this row/).click();
  await button(page, 'Dismiss this row').click();
  await expect(text(page, 'No rows are left out')).toBeVisible();
  await button(page, 'Undo').click();
  await row(page, /^Finish this row/).click();
  await field(page, 'Rupees for 1 SHIB').fill('0.001');
  await button(page, 'Use this rate').click();
  await expect(text(page, 'No rows are left out')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await openLastImport(page, /^own.csv/);
  await expect(radio(page, '2 new')).toBeChecked();
});

test('one CoinDCX file alone is flagged in the preview and on Tax', async ({
  page,
}) => {
  await launch(page);
  await choose(page, 'CoinDCX', ORDERS);
  await expect(text(page, 'With no Insta History')).toBeVisible();
  await confirm(page, 'Import 6 rows');
  await openTab(page, 'Tax');
  await row(page, /^\d+ things? to check/).click();
  await expect(text(page, /Insta History/).first()).toBeVisible();
});

test('a file imported twice keeps its trades until both imports are undone', async ({
  page,
}) => {
  await launch(page);
  await choose(page, 'Generic', GENERIC);
  await confirm(page, 'Import 5 rows');
  await choose(page, 'Generic', GENERIC);
  await expect(radio(page, '5 duplicates')).toBeChecked();
  await confirm(page, 'Save with no new trades');

  await openLastImport(page, /5 rows imported/);
  await expect(radio(page, '5 new')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Undo this import').click();
  await expect(text(page, '5 trades stay')).toBeVisible();
  await button(page, 'Undo import').click();
  await expect(text(page, /^Undone$/)).toBeVisible();
  await row(page, /No new rows/).click();
  await button(page, 'Undo this import').click();
  await expect(text(page, 'This removes 5 trades')).toBeVisible();
  await button(page, 'Undo import').dblclick();
  await expect(text(page, /^Undone$/)).toHaveCount(2);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(text(page, 'No trades yet')).toBeVisible();
});

test('an estimate and a time zone are changed after the import', async ({
  page,
}) => {
  await launch(page);
  await choose(page, 'Generic', own('2025-05-01 10:00,buy,ADA/USDT,10,0.5'));
  await button(page, 'See rates').click();
  await expect(text(page, '₹85.25')).toBeVisible();
  await confirm(page, 'Import 1 row');

  await openLastImport(page, /^own.csv/);
  await button(page, 'Generic time zone: India time').click();
  await radio(page, 'UTC').click();
  await expect(text(page, '1 May 2025, 15:30')).toBeVisible();
  await radio(page, '1 rate').click();
  await row(page, /^USDT, May 2025/).click();
  await field(page, 'Rupees for 1 USDT').fill('90');
  await button(page, 'Use this rate').click();
  await expect(text(page, 'Entered by you')).toBeVisible();
});

test('a free user’s fourth import opens the Paywall and no picker', async ({
  page,
}) => {
  await launch(page);
  for (const day of [1, 2, 3]) {
    await choose(page, 'Generic', own(`2025-05-0${day},buy,BTC,1,100`));
    await confirm(page, 'Import 1 row');
  }
  let pickers = 0;
  page.on('filechooser', () => pickers++);
  await button(page, 'Import').click();
  await button(page, 'Choose files').click();
  await expect(button(page, 'Restore purchase')).toBeVisible();
  expect(pickers).toBe(0);
});

test('hundreds of coins are listed only as far as is in view, and the Paywall names their count', async ({
  page,
}) => {
  await launch(page);
  const rows = Array.from(
    { length: 300 },
    (_, n) => `2025-05-01,buy,QW${n}Z,1,100`,
  );
  await choose(page, 'Generic', own(...rows));
  await expect(text(page, 'take you to 300 held coins')).toBeVisible();
  await radio(page, '300 unlisted coins').click();
  await expect(text(page, /^QW0Z$/)).toBeVisible();
  expect(await text(page, /^QW\d+Z$/).count()).toBeLessThan(40);
  await button(page, 'Import 300 rows').click();
  await expect(button(page, 'Restore purchase')).toBeVisible();
  await expect(text(page, /\b300\b/).first()).toBeVisible();
});

test('unknown columns are matched by hand; Pro saves the match, and only a confirmed zone is kept', async ({
  page,
}) => {
  const sheet = file(
    'own.csv',
    'When,type,coin,quantity,price',
    '2025-05-01 10:00,buy,BTC,1,100',
  );
  await launch(page, { pro: true });
  await choose(page, 'Generic', sheet);
  await button(page, 'Date: Not in the file').click();
  await radio(page, 'When').click();
  await button(page, 'Use these columns').click();
  await button(page, 'Generic time zone: India time').click();
  await radio(page, 'UTC').click();
  await expect(text(page, '1 May 2025, 15:30')).toBeVisible();
  await button(page, 'Save for next time').click();
  await expect(text(page, 'will be read this way')).toBeVisible();

  await page.reload();
  await choose(page, 'Generic', sheet);
  await expect(text(page, '1 May 2025, 10:00')).toBeVisible();
});

test('another preset is offered, and leaving asks before a typed rate is lost', async ({
  page,
}) => {
  await launch(page);
  await choose(
    page,
    'WazirX',
    file(
      'spot.csv',
      'Date(UTC),Pair,Side,Price,Executed,Amount,Fee',
      '2025-05-01 04:00:00,ADAETH,BUY,0.5,10ADA,5ETH,0ADA',
    ),
  );
  await button(page, 'Read as Binance').click();
  await expect(text(page, 'It needs the rupee rate of ETH')).toBeVisible();
  await radio(page, '1 rate').click();
  await text(page, 'Enter rate').click();
  await field(page, 'Rupees for 1 ETH').fill('200000');
  await button(page, 'Use this rate').click();
  await expect(button(page, 'Import 1 row')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(text(page, 'Entered by you')).toBeVisible();
  await button(page, 'Start again').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Choose files')).toBeVisible();
});

test('sample data is marked on every tab that shows it, and goes in one tap', async ({
  page,
}) => {
  await launch(page);
  await button(page, 'Import CSV').click();
  await button(page, 'Try with sample data').dblclick();
  await expect(figure(page, 'taxable')).toContainText('82,156');

  await page.reload();
  for (const tab of ['Dashboard', 'Trades', 'Tax']) {
    await openTab(page, tab);
    await expect(text(page, 'These trades are made up').last()).toBeVisible();
  }
  await button(page, 'Remove sample').last().click();
  await openTab(page, 'Dashboard');
  await expect(text(page, 'No trades yet').first()).toBeVisible();
});
