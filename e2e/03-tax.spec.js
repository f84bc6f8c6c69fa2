const {
  button,
  expect,
  field,
  figure,
  launch,
  openTab,
  sharedFile,
  test,
  text,
} = require('./support/app');
const { seed } = require('./support/seed');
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
