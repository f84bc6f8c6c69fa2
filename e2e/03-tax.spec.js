const {
  button,
  expect,
  field,
  figure,
  launch,
  openTab,
  radio,
  sharedFile,
  test,
  text,
} = require('./support/app');
const { seed, trade } = require('./support/seed');
const { addTrade, pickCoin } = require('./support/tradeForm');

async function start(page, trades, options) {
  await page.clock.setSystemTime('2026-01-10T04:30:00Z');
  await launch(page, options);
  await seed(page, trades);
}
const row = (page, name) => page.getByRole('button', { name });
const TWO_LOTS = ['2025-05-01 buy 1 ETH 100000', '2025-06-01 buy 1 ETH 200000'];

test('a sale uses the oldest lot, and leads down to it', async ({ page }) => {
  await start(page, TWO_LOTS);
  await addTrade(page, '2025-07-01 sell 1 ETH 250000');
  await openTab(page, 'Tax');
  await expect(figure(page, 'gains')).toHaveText('₹1,50,000.00');
  await expect(figure(page, 'tax')).toHaveText('₹45,000.00');
  await row(page, /^Ethereum 1 sale/).click();
  await row(page, /^Sold 1 ETH/).click();
  await row(page, /^1 ETH bought 1 May 2025/).click();
  await expect(text(page, 'Edit trade')).toBeVisible();
});

test('a loss is listed and not set off', async ({ page }) => {
  await start(page, [
    ...TWO_LOTS,
    '2025-07-01 sell 1 ETH 110000',
    '2025-05-01 buy 1 SOL 10000',
    '2025-07-01 sell 1 SOL 6000',
  ]);
  await openTab(page, 'Tax');
  await expect(figure(page, 'taxable')).toHaveText('₹10,000.00');
  await expect(figure(page, 'tax')).toHaveText('₹3,000.00');
  await expect(figure(page, 'losses')).toHaveText('₹4,000.00');
});

test('the simulator saves nothing', async ({ page }) => {
  await start(page, [TWO_LOTS[0]]);
  await button(page, 'Simulate').click();
  await button(page, '50%').click();
  await field(page, 'Price per unit (₹)').fill('3,00,000');
  await expect(figure(page, 'simulatedGain')).toHaveText('+₹1,00,000.00');
  await expect(figure(page, 'simulatedTax')).toHaveText('₹30,000.00');
  await expect(figure(page, 'simulatedTds')).toHaveText('₹1,500.00');
  await button(page, 'Close').click();
  await openTab(page, 'Trades');
  await expect(text(page, /^1 trade\b/)).toBeVisible();
});

test('Schedule VDA has a row for each disposal', async ({ page }) => {
  await start(
    page,
    [
      ...TWO_LOTS,
      '2025-07-01 sell 1.5 ETH 250000',
      '2025-08-01 sell 0.5 ETH 100000',
    ],
    { pro: true },
  );
  await openTab(page, 'Tax');
  await button(page, 'Schedule VDA').click();
  await expect(figure(page, 'vdaRows')).toHaveText('3');
  const file = await sharedFile(page, button(page, 'Export Schedule VDA'));
  expect(file.text.trim().split('\r\n')).toEqual([
    'Date of Acquisition,Date of Transfer,Head of Income,Cost of Acquisition,Consideration Received,Income from Transfer',
    '01/05/2025,01/07/2025,Capital Gain,100000,250000,150000',
    '01/06/2025,01/07/2025,Capital Gain,100000,125000,25000',
    '01/06/2025,01/08/2025,Capital Gain,100000,50000,0',
  ]);
});

test('problems are fixed from their list', async ({ page }) => {
  await start(page, [
    '2025-04-05 buy 1 SOL 5000',
    '2025-07-01 sell 1 BTC 90000',
    '2025-07-01 sell 1 ETH 9000',
    '2025-07-01 sell 1 DOGE 20',
  ]);
  await openTab(page, 'Tax');
  await button(page, 'Review').click();
  await button(page, 'Clear 1 small one').click();
  await button(page, 'Record as received free').click();
  await row(page, /1 BTC sold/).click();
  await row(page, /Bought elsewhere/).click();
  await field(page, 'Price per unit (₹)').fill('80000');
  await button(page, 'Save trade').click();
  await row(page, /1 ETH sold/).click();
  await row(page, /Converted from another coin/).click();
  await pickCoin(page, 'SOL');
  await field(page, 'Quantity given').fill('1');
  await field(page, 'Value (₹)').fill('4000');
  await button(page, 'Save both trades').click();
  await expect(text(page, 'Nothing to fix')).toBeVisible();
  await button(page, 'Back').click();
  await expect(figure(page, 'gains')).toHaveText('₹15,020.00');
});

test('the year picker reaches a year before the flat rate', async ({
  page,
}) => {
  await start(page, [
    '2021-05-01 buy 2 ETH 1000',
    '2022-03-31T23:59 sell 1 ETH 1500',
    '2022-04-01T00:00 sell 1 ETH 3000',
  ]);
  await openTab(page, 'Tax');
  await expect(text(page, 'No sales in 2025-26')).toBeVisible();
  await row(page, /^Year: /).click();
  await radio(page, '2022-23').click();
  await expect(figure(page, 'payable')).toHaveText('₹624.00');
  await row(page, /^Year: /).click();
  await radio(page, '2021-22').click();
  await expect(figure(page, 'gains')).toHaveText('₹500.00');
  await expect(text(page, /rate began on 1 April 2022/)).toBeVisible();
  await expect(figure(page, 'tax')).toHaveCount(0);
  await expect(button(page, 'Schedule VDA')).toHaveCount(0);
});

test('coins sort by any column, and both readings of a sale’s fee show', async ({
  page,
}) => {
  await start(page, [
    '2025-05-01 buy 1 SOL 1000',
    '2025-05-01 buy 1 BTC 9000',
    trade('2025-07-01 sell 1 SOL 2000', { feeInr: '100' }),
    '2025-07-01 sell 1 BTC 8000',
  ]);
  await openTab(page, 'Tax');
  await expect(figure(page, 'taxable')).toHaveText('₹900.00');
  await expect(figure(page, 'taxableWithoutFees')).toHaveText('₹1,000.00');
  await expect(figure(page, 'payableWithoutFees')).toHaveText('₹312.00');
  const topOf = async name => (await row(page, name).boundingBox()).y;
  const isSolanaFirst = async () =>
    (await topOf(/^Solana 1 sale/)) < (await topOf(/^Bitcoin 1 sale/));
  await row(page, /^Sort by/).scrollIntoViewIfNeeded();
  await expect.poll(isSolanaFirst).toBe(true);
  await row(page, /^Sort by/).click();
  await radio(page, 'Losses').click();
  await expect.poll(isSolanaFirst).toBe(false);
});

test('the eye hides amounts on Tax, a coin’s sales and Trades', async ({
  page,
}) => {
  await start(page, [TWO_LOTS[0], '2025-07-01 sell 0.75 ETH 250000']);
  await openTab(page, 'Tax');
  await button(page, 'Hide amounts').click();
  await expect(figure(page, 'payable')).toHaveText('₹••••');
  await row(page, /^Ethereum 1 sale/).click();
  await row(page, /^Sold •••• ETH/).click();
  await expect(row(page, /^•••• ETH bought/)).toBeVisible();
  await expect(text(page, /₹\d|0\.75/)).toHaveCount(0);
  await button(page, 'Back').click();
  await openTab(page, 'Trades');
  await expect(row(page, /^Sold •••• ETH Amount hidden/)).toBeVisible();
});

test('the simulator says when a coin is not held', async ({ page }) => {
  await start(page, [TWO_LOTS[0]]);
  await openTab(page, 'Market');
  await row(page, /Bitcoin/)
    .first()
    .click();
  await button(page, 'Simulate sell').click();
  await field(page, 'Quantity').fill('1');
  await field(page, 'Price per unit (₹)').fill('1000');
  await expect(text(page, /more than you hold/)).toBeVisible();
  await expect(figure(page, 'simulatedTax')).toHaveText('₹300.00');
});
