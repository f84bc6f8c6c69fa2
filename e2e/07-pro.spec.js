const { AxeBuilder } = require('@axe-core/playwright');
const {
  test,
  expect,
  button,
  field,
  figure,
  launch,
  openTab,
  pickFiles,
  sharedFile,
  text,
} = require('./support/app');
const { openBackup, seed } = require('./support/seed');

const BUY = 'Get Pro for ₹999 a year';

const paywall = page => page.getByRole('heading', { name: 'Upgrade to Pro' });
const tickers = count => Array.from({ length: count }, (_, n) => `COIN${n}`);

/** Changes what the store will say, as if while the app was in the background. */
const scriptStore = (page, script) =>
  page.evaluate(value => {
    localStorage.setItem('localBilling', JSON.stringify(value));
    document.dispatchEvent(new Event('visibilitychange'));
  }, script);

async function openPaywall(page, localBilling = {}) {
  await launch(page, { stored: { localBilling } });
  await button(page, 'Settings').click();
  await button(page, 'Upgrade to Pro').click();
  await expect(paywall(page)).toBeVisible();
}

async function expectPro(page) {
  await expect(paywall(page)).toBeHidden();
  await expect(text(page, /^Unlimited imports and coins/)).toBeVisible();
}

async function saveBuyOf(page, ticker) {
  await openTab(page, 'Dashboard');
  await button(page, 'Add trade').click();
  await button(page, 'Coin: Choose a coin').click();
  await field(page, 'Search by name or ticker').fill(ticker);
  await text(page, `Use ${ticker} as an unlisted coin`).click();
  await field(page, 'Exchange').fill('WazirX');
  await field(page, 'Quantity').fill('2');
  await field(page, 'Price per unit (₹)').fill('500');
  await button(page, 'Save trade').click();
}

async function expectTax(page) {
  await openTab(page, 'Tax');
  await expect(figure(page, 'payable')).toHaveText('₹15,600.00');
}

async function storedTrades(page) {
  await openBackup(page);
  const file = await sharedFile(
    page,
    page.getByRole('button', { name: /^Share: / }),
  );
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  return JSON.parse(file.text).trades;
}

test.beforeEach(({ page }) =>
  page.clock.setFixedTime('2026-01-15T06:00:00.000Z'),
);

test('a purchase closes the Paywall, and lasts past a restart', async ({
  page,
}) => {
  await openPaywall(page);
  await expect(text(page, /^Renews until you cancel/)).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
  await button(page, BUY).click();
  await expectPro(page);
  await page.reload();
  await button(page, 'Settings').click();
  await expectPro(page);
});

for (const [purchaseEnds, message] of [
  ['cancelled', /^Purchase cancelled/],
  ['failed', /^The purchase did not go through/],
]) {
  test(`a ${purchaseEnds} purchase says so, and can be tried again`, async ({
    page,
  }) => {
    await openPaywall(page, { purchaseEnds });
    await button(page, BUY).click();
    await expect(text(page, message)).toBeVisible();
    await scriptStore(page, {});
    await button(page, BUY).click();
    await expectPro(page);
  });
}

test('a pending payment becomes Pro once the store confirms it', async ({
  page,
}) => {
  await openPaywall(page, { purchaseEnds: 'pending' });
  await button(page, BUY).click();
  await expect(text(page, 'Payment pending')).toBeVisible();
  await expect(paywall(page)).toBeVisible();
  await scriptStore(page, { isPro: true });
  await expectPro(page);
});

test('an unreachable store, then nothing to restore', async ({ page }) => {
  await openPaywall(page, { unreachable: true });
  await expect(text(page, /^The store did not give a price/)).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(text(page, /^The store could not be reached/)).toBeVisible();

  await scriptStore(page, {});
  await button(page, 'Try again').click();
  await expect(button(page, BUY)).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(text(page, /^Nothing to restore/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, 'Free plan')).toBeVisible();
});

test('acceptance 7: a 4th import opens the Paywall and no file picker', async ({
  page,
}) => {
  await launch(page);
  await seed(page, ['2025-05-01 buy 1 ETH 100000'], {
    importBatches: ['a', 'b', 'c'].map(id => ({
      id,
      exchangePreset: 'generic',
      fileName: `${id}.csv`,
      importedAt: '2025-06-01T00:00:00.000Z',
      rowCount: 1,
      skippedCount: 0,
      status: 'undone',
    })),
  });
  const pickers = [];
  page.on('filechooser', picker => pickers.push(picker));
  await button(page, 'Import').click();
  await expect(text(page, '3 of 3 imports')).toBeVisible();
  await button(page, 'Choose files').click();
  await expect(text(page, 'You have used your 3 free imports.')).toBeVisible();
  expect(pickers).toHaveLength(0);
  await button(page, BUY).click();
  await expect.poll(() => pickers.length).toBe(1);
});

test('an 11-coin file in an empty app names the count that it would reach', async ({
  page,
}) => {
  await launch(page);
  await button(page, 'Import CSV').click();
  await pickFiles(page, button(page, 'Choose files'), {
    name: 'trades.csv',
    text: [
      'date,type,coin,quantity,price,exchange',
      ...tickers(11).map(coin => `2025-05-01 10:00,buy,${coin},1,500,WazirX`),
    ].join('\n'),
  });
  await page.getByRole('button', { name: /^Import 11 rows/ }).click();
  await expect(text(page, /^That would take you to 11 coins/)).toBeVisible();
  await expect(text(page, /0 of 10/)).toHaveCount(0);
});

test('free, blocked, purchased, lapsed with 15 coins and restored, with the same trades and tax', async ({
  page,
}) => {
  await launch(page);
  await seed(page, [
    ...tickers(9).map(ticker => `2025-05-01 buy 1 ${ticker} 500`),
    '2025-05-01 buy 2 ETH 100000',
    '2025-06-01 sell 1 ETH 150000',
  ]);
  await expectTax(page);
  const whenFree = await storedTrades(page);

  await saveBuyOf(page, 'NEWA');
  await expect(text(page, /take you to 11 coins/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(field(page, 'Quantity')).toHaveValue('2');
  await button(page, 'Save trade').click();
  await button(page, BUY).click();
  await expect(text(page, 'Trade saved')).toBeVisible();
  for (const ticker of ['NEWB', 'NEWC', 'NEWD', 'NEWE']) {
    await saveBuyOf(page, ticker);
  }
  await expectTax(page);
  const withPro = await storedTrades(page);
  expect(withPro).toHaveLength(16);
  expect(withPro).toEqual(expect.arrayContaining(whenFree));

  await scriptStore(page, { isPro: false, canRestore: true });
  await expectTax(page);
  await button(page, 'Advanced report').click();
  await expect(button(page, 'Unlock with Pro')).toBeVisible();
  await button(page, 'Back').click();
  await saveBuyOf(page, 'NEWF');
  await expect(text(page, '15 of 10')).toBeVisible();
  await page.reload();
  expect(await storedTrades(page)).toEqual(withPro);

  await button(page, 'Settings').click();
  await expect(text(page, '15 of 10 coins')).toBeVisible();
  await button(page, 'Upgrade to Pro').click();
  await button(page, 'Restore purchase').click();
  await expectPro(page);
  await button(page, 'Back').click();
  await expectTax(page);
  expect(await storedTrades(page)).toEqual(withPro);
});
