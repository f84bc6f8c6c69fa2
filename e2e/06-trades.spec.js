const AxeBuilder = require('@axe-core/playwright').default;
const {
  test,
  expect,
  button,
  field,
  radio,
  text,
  launch,
  openTab,
  sharedFile,
} = require('./support/app');
const { seed, trade } = require('./support/seed');
const {
  addTrade,
  dateField,
  fillTrade,
  pickCoin,
} = require('./support/tradeForm');

const LEDGER = [
  '2025-03-31T23:59:42 buy 1 ETH 100000',
  trade('2025-05-01 buy 0.01 BTC 5000000', { exchange: 'CoinDCX' }),
  '2025-07-01 sell 0.5 ETH 250000',
];

const row = (page, start) =>
  page.getByRole('button', { name: new RegExp(`^${start}`) });
const count = (page, shown) => text(page, new RegExp(`^${shown} trades?$`));

async function openTrades(page, trades, options) {
  await launch(page, options);
  await seed(page, trades);
  await openTab(page, 'Trades');
}

async function choose(page, filter, option) {
  await row(page, `${filter}: `).click();
  await radio(page, option).click();
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
  ).toEqual([]);
}

test('a typed trade is checked, listed in India time and stored', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Trades');
  await button(page, 'Add trade').click();
  await field(page, 'Quantity').fill('0');
  await dateField(page).fill('2999-01-01T10:00');
  await button(page, 'Save trade').click();
  await expect(text(page, 'Coin is required.')).toBeVisible();
  await expect(text(page, 'Quantity must be more than 0.')).toBeVisible();
  await expect(text(page, 'Date cannot be in the future.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Quantity')).toHaveValue('0');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await addTrade(page, '2025-05-01 buy 0.01 BTC 50,00,000');
  await addTrade(page, '2025-05-02 buy 3 ZZQX 7');
  await page.reload();
  await openTab(page, 'Trades');
  await expect(row(page, 'Bought 0.01 BTC')).toContainText(
    '₹50,000.001 May 2025, 10:00 · WazirX',
  );
  await expect(row(page, 'Bought 3 ZZQX')).toBeVisible();
  await expectAccessible(page);
});

test('filters narrow the list and the export; an edit keeps the seconds', async ({
  page,
}) => {
  await openTrades(page, LEDGER, { pro: true });
  await row(page, 'Bought 1 ETH').click();
  await field(page, 'Quantity').fill('2');
  await button(page, 'Save trade').click();
  await expect(row(page, 'Bought 2 ETH')).toBeVisible();

  await choose(page, 'Coin', 'Ethereum');
  await expect(count(page, 2)).toBeVisible();
  await choose(page, 'Financial year', '2024-25');
  await button(page, 'More actions').click();
  const file = await sharedFile(page, row(page, 'Export CSV'));
  expect(file.text.split('\r\n').slice(1)).toEqual([
    '2025-03-31 23:59:42+05:30,buy,ETH,WazirX,2,100000,0,0,',
    '',
  ]);

  await choose(page, 'Exchange', 'CoinDCX');
  await button(page, 'Clear filters').click();
  await expect(count(page, 3)).toBeVisible();
});

test('a swipe or the form deletes, and Undo brings it back', async ({
  page,
}) => {
  await openTrades(page, LEDGER);
  await row(page, 'Sold 0.5 ETH').hover();
  const { y } = await row(page, 'Sold 0.5 ETH').boundingBox();
  await page.mouse.move(340, y + 30);
  await page.mouse.down();
  await page.mouse.move(100, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(count(page, 2)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(count(page, 3)).toBeVisible();

  await row(page, 'Sold 0.5 ETH').click();
  await button(page, 'Delete trade').click();
  await expect(count(page, 2)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'Sold 0.5 ETH')).toBeVisible();
});

test('an 11th coin keeps the form across the Paywall, and saves after a purchase', async ({
  page,
}) => {
  await openTrades(
    page,
    Array.from({ length: 10 }, (_, n) => `2025-05-01 buy 1 C${n} 100`),
  );
  await button(page, 'Add trade').click();
  await fillTrade(page, '2025-06-01 buy 2 ETH 100000');
  await button(page, 'Save trade').click();
  await expect(row(page, 'Get Pro')).toBeVisible();
  await button(page, 'Close').click();
  await expect(field(page, 'Quantity')).toHaveValue('2');
  await button(page, 'Save trade').click();
  await row(page, 'Get Pro').click();
  await expect(count(page, 11)).toBeVisible();
});

test('Pro moves, deletes and repeats trades', async ({ page }) => {
  await openTrades(page, LEDGER, { pro: true });
  const startSelecting = async () => {
    await button(page, 'More actions').click();
    await row(page, 'Select trades').click();
  };
  await startSelecting();
  await page.getByRole('checkbox', { name: /^Sold/ }).click();
  await expectAccessible(page);
  await button(page, 'Move').click();
  await button(page, 'Binance').click();
  await button(page, 'Move 1 trade').click();
  await expect(row(page, 'Sold')).toContainText('Binance');
  await button(page, 'Undo').click();
  await expect(row(page, 'Sold')).toContainText('WazirX');

  await startSelecting();
  await button(page, 'Select all').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete 3 trades').click();
  await expect(
    page.getByRole('heading', { name: 'No trades yet' }),
  ).toBeVisible();
  await button(page, 'Undo').click();

  await row(page, 'Bought 0.01 BTC').click();
  await row(page, 'Repeat trade').click();
  await expect(page.getByRole('heading', { name: 'Add trade' })).toBeVisible();
  await button(page, 'Save trade').click();
  await expect(row(page, 'Bought 0.01 BTC')).toHaveCount(2);
});

test('picking a listed coin offers to link its unlisted twin', async ({
  page,
}) => {
  await openTrades(page, [
    trade('2025-05-01 buy 1 SOL 9000', { coinId: 'custom:sol' }),
  ]);
  await button(page, 'Add trade').click();
  await pickCoin(page, 'SOL');
  await expect(button(page, 'Link')).toBeHidden();
  await row(page, 'Coin: ').click();
  await field(page, 'Search by name or ticker').fill('solana');
  await button(page, 'Solana SOL').click();
  await button(page, 'Link').click();
  await button(page, 'Link coins').click();
  await expect(text(page, 'SOL linked to Solana')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await choose(page, 'Coin', 'Solana');
  await expect(row(page, 'Bought 1 SOL')).toBeVisible();
});

test('a long list draws few rows, also while a form covers it', async ({
  page,
}) => {
  await launch(page);
  await seed(page, Array(500).fill('2025-05-01 buy 1 ETH 100'));
  await openTab(page, 'Trades');
  await page
    .getByRole('button', { name: /^Bought 1 ETH/ })
    .first()
    .click();
  await button(page, 'Delete trade').click();
  await expect(text(page, /^499 trades/)).toBeVisible();
  expect(await page.getByText('Bought 1 ETH').count()).toBeLessThan(60);
});

test('scrolling reaches the oldest of 2,500 trades', async ({ page }) => {
  await launch(page);
  await seed(page, [
    '2025-04-01 buy 7 BTC 100',
    ...Array(2499).fill('2025-05-01 buy 1 ETH 100'),
  ]);
  await openTab(page, 'Trades');
  await text(page, /^2,500 trades/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(row(page, 'Bought 7 BTC')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
