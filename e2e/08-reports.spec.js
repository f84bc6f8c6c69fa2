const { default: AxeBuilder } = require('@axe-core/playwright');
const { strFromU8, unzipSync } = require('fflate');
const { readFile } = require('node:fs/promises');
const {
  test,
  expect,
  button,
  field,
  figure,
  launch,
  openTab,
  radio,
  sharedFile,
  text,
} = require('./support/app');
const { seed, trade } = require('./support/seed');

const LEDGER = [
  trade('2025-04-02 buy 3 ETH 100000'),
  trade('2025-07-01 sell 1 ETH 200000', { tdsInr: '2000' }),
  trade('2025-10-01 sell 1 ETH 60000', { exchange: '<b>Desk</b>' }),
];

const WITH_FEES = [
  '2025-04-02 buy 3 ETH 100000',
  trade('2025-07-01 sell 1 ETH 200000', { feeInr: '1000', tdsInr: '1990' }),
];

const FIVE_COINS = [
  '2025-04-02 buy 1 BTC 2000000',
  '2025-04-02 buy 5 ETH 100000',
  '2025-04-02 buy 50 SOL 900000',
  '2025-04-02 buy 9000 XRP 1',
  '2025-04-02 buy 5 ADA 30',
  ...[5, 6, 7, 8, 9].map(
    month => `2025-0${month}-01 sell 0.1 ETH ${month}00000`,
  ),
];

/** A version 2 backup's Form 26AS, with one typed total. */
const form26as = valueInr => ({
  version: 2,
  tdsStatements: [
    {
      id: '2025',
      deductors: [
        {
          name: 'Zanmai Labs',
          exchange: 'WazirX',
          periods: [{ valueInr, tdsInr: '1990' }],
        },
      ],
    },
  ],
});

async function start(page, options, ledger = LEDGER, rest = {}) {
  await page.clock.setFixedTime(new Date('2026-03-20T06:00:00Z'));
  await launch(page, options);
  await seed(page, ledger, rest);
}

const row = (page, name) => page.getByRole('button', { name });

async function openFromTax(page, name) {
  await openTab(page, 'Tax');
  await row(page, new RegExp(`^${name}`)).click();
}

async function openCompare(page) {
  await button(page, 'Simulate').click();
  await button(page, 'Compare sales').click();
}

async function exported(page, trigger, format) {
  await button(page, trigger).click();
  await radio(page, format).click();
  return sharedFile(page, button(page, 'Share'));
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
}

test('the report keeps the year’s surcharge, on screen, in both files and on Tax', async ({
  page,
  context,
}) => {
  await start(page, { pro: true });
  await openFromTax(page, 'Advanced report');
  await expect(text(page, 'From profit to tax')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Surcharge: No surcharge').click();
  await page.getByRole('radio', { name: /^10%/ }).click();
  await expect(text(page, '₹32,320.00').first()).toBeVisible();
  await page.reload();
  await openTab(page, 'Tax');
  await expect(figure(page, 'payable')).toHaveText('₹32,320.00');
  await openFromTax(page, 'Advanced report');

  await radio(page, 'Sales').click();
  await expect(text(page, '<b>Desk</b>')).toBeVisible();

  const csv = await exported(page, 'Export the report', 'CSV');
  expect(csv.text).toContain('Payable,32320.00');

  const html = await exported(page, 'Export the report', 'To print');
  expect(html.name).toBe('hisaab-report-2025-26.html');
  const printed = await context.newPage();
  await printed.setContent(html.text);
  await expect(
    printed.getByRole('row', { name: 'Payable ₹32,320.00' }),
  ).toBeVisible();
  await expect(
    printed.getByRole('cell', { name: '<b>Desk</b>', exact: true }),
  ).toHaveCount(2);
});

test('acceptance 11: three disposals export as a header and three rows', async ({
  page,
}) => {
  await start(page, { pro: true }, [...LEDGER, '2025-11-01 sell 2 SOL 50']);
  await openFromTax(page, 'Schedule VDA');
  await expect(text(page, '3 rows are ready · income')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Export Schedule VDA').click();
  const dialog = page.getByRole('dialog');
  await expect(figure(page, 'vdaIncome')).toHaveText('₹1,00,100');
  await expect(dialog.getByText('2 things to check')).toBeVisible();
  const file = await sharedFile(page, button(page, 'Share'));
  expect(file.text.trim().split('\r\n')).toEqual([
    'Date of Acquisition,Date of Transfer,Head of Income,Cost of Acquisition,Consideration Received,Income from Transfer',
    '02/04/2025,01/07/2025,Capital Gain,100000,200000,100000',
    '02/04/2025,01/10/2025,Capital Gain,100000,60000,0',
    '01/11/2025,01/11/2025,Capital Gain,0,100,100',
  ]);
});

test('the first export asks about sale fees, and warns below Form 26AS’s receipts', async ({
  page,
}) => {
  await start(page, { pro: true }, WITH_FEES, form26as('200000'));
  await openFromTax(page, 'Schedule VDA');
  await button(page, 'Export Schedule VDA').click();
  await expect(button(page, 'Share')).toHaveCount(0);
  await expect(row(page, /^Sale fees not deducted ₹29,210/)).toBeVisible();
  await row(page, /^Sale fees deducted ₹28,898/).dblclick();

  await expect(text(page, 'Below the receipts in Form 26AS')).toBeVisible();
  await button(page, 'Do not deduct fees').click();
  await expect(figure(page, 'vdaConsideration')).toHaveText('₹2,00,000');
  await expect(text(page, 'Below the receipts in Form 26AS')).toHaveCount(0);
  await radio(page, 'JSON').click();
  await expect(text(page, /ITR-2 for assessment year 2026-27/)).toBeVisible();
  const { text: json } = await sharedFile(page, button(page, 'Share'));
  expect(JSON.parse(json)).toEqual({
    ScheduleVDADtls: [expect.objectContaining({ ConsidReceived: 200000 })],
    TotIncCapGain: 100000,
  });

  await page.reload();
  await openFromTax(page, 'Schedule VDA');
  const csv = await exported(page, 'Export Schedule VDA', 'CSV');
  expect(csv.text).toContain('100000,200000,100000');
});

test('the return sheet opens from the year’s checklist, and shares the pack', async ({
  page,
}) => {
  await start(page, { pro: true });
  await openFromTax(page, 'File this year');
  await expect(figure(page, 'returnVda')).toHaveText('₹1,00,000');
  await row(page, /^Open the return sheet/).click();
  await expect(text(page, 'Assessment year 2026-27')).toBeVisible();
  await expect(text(page, '16 Jun 2025 to 15 Sep 2025')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Share with your CA').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  const files = unzipSync(await readFile(await download.path()));
  expect(Object.keys(files)).toHaveLength(7);
  expect(strFromU8(files['report-2025-26.html'])).toContain(
    'Return sheet: ITR-2, assessment year 2026-27',
  );

  await page.evaluate(() => {
    localStorage.setItem('localBilling', JSON.stringify({ isPro: false }));
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(text(page, 'The whole return sheet with Pro')).toBeVisible();
  await expect(figure(page, 'returnVda')).toHaveText('₹1,00,000');
  await expect(page.getByText('16 Jun 2025 to 15 Sep 2025')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Share with your CA').click();
  await row(page, /^Get Pro/).click();
  await expect(figure(page, 'vdaRows')).toHaveText('2');
});

test('acceptance 8: the simulator shows gain, tax and TDS, and saves nothing', async ({
  page,
}) => {
  await start(page, {}, ['2025-04-02 buy 1 ETH 100000']);
  await button(page, 'Simulate').dblclick();
  await field(page, 'Quantity').fill('0.5');
  await field(page, 'Price per unit (₹)').fill('3,00,000');
  await expect(figure(page, 'simulatedGain')).toHaveText('+₹1,00,000.00');
  await expect(figure(page, 'simulatedTax')).toHaveText('₹30,000.00');
  await expect(figure(page, 'simulatedTds')).toHaveText('₹1,500.00');
  await button(page, 'Close').click();
  await openTab(page, 'Trades');
  await expect(row(page, /^Bought /)).toHaveCount(1);
  await expect(row(page, /^Sold /)).toHaveCount(0);
});

test('the simulator adds surcharge, warns of unknown cost, and starts afresh for another coin', async ({
  page,
}) => {
  await start(
    page,
    {},
    ['2025-04-02 buy 1 ETH 1000', '2025-05-02 transfer_in 1 ETH'],
    { version: 2, yearChoices: [{ id: '2024', surcharge: '10' }] },
  );
  await button(page, 'Simulate').click();
  await field(page, 'Price per unit (₹)').fill('2000');
  await field(page, 'Quantity').fill('1');
  await expect(figure(page, 'simulatedSurcharge')).toHaveText('₹30.00');
  await expect(text(page, 'Coins of unknown cost')).toHaveCount(0);
  await button(page, 'All').click();
  await expect(text(page, 'Coins of unknown cost')).toBeVisible();

  await row(page, /^Coin: /).click();
  await field(page, 'Search by name or ticker').fill('BTC');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Bitcoin/ })
    .first()
    .click();
  await expect(field(page, 'Quantity')).toHaveValue('');
  await field(page, 'Quantity').fill('1');
  await field(page, 'Price per unit (₹)').fill('1000');
  await expect(text(page, /more than you hold/)).toBeVisible();
  await expect(figure(page, 'simulatedTax')).toHaveText('₹300.00');
});

test('a compared sale opens the simulator with equal figures', async ({
  page,
}) => {
  await start(page, { pro: true }, FIVE_COINS);
  await openCompare(page);
  const sales = row(page, /tax and cess$/);
  await expect(sales).toHaveCount(5);
  await expect(sales.first()).toContainText(/of 50 SOL.*loss not set off/);
  await expect(sales.last()).toContainText(/All 5 ADA.*leaves only/);
  await expectAccessible(page);

  const amount = field(page, 'To have, after tax');
  await amount.fill('5x');
  await expect(text(page, 'The amount is not a number.')).toBeVisible();
  await amount.fill('2500000');
  await amount.press('End');
  await amount.press('Backspace');
  await expect(amount).toHaveValue('₹2,50,000');
  const bitcoin = row(page, /of 1 BTC/);
  const [, quantity] = /([\d.]+) of 1 BTC/.exec(await bitcoin.textContent());
  await bitcoin.click();
  await expect(field(page, 'Quantity')).toHaveValue(quantity);
  await expect(figure(page, 'leftAfterTax')).toHaveText(/^₹2,50,000\.\d\d$/);
  await button(page, 'Compare sales').click();
  await expect(amount).toHaveValue('₹2,50,000');
});

test('Insights shows what the tax takes, and the value after it', async ({
  page,
}) => {
  await start(page, { pro: true }, [...LEDGER, '2026-01-02 transfer_in 1 SOL']);
  await row(page, /^Insights/).click();
  await expect(figure(page, 'effective-rate')).toHaveText('52.0%');
  await expect(figure(page, 'relief-lost')).toHaveText('₹12,480.00');
  await expect(figure(page, 'after-tax')).toHaveText(/^₹[\d,]+\.\d\d$/);
  await expect(text(page, '1 of 2 sales')).toBeVisible();
  await expect(
    text(page, /^This uses SOL whose cost is a guess/),
  ).toBeVisible();
  await expectAccessible(page);
});

test('Insights hides its amounts with the Dashboard’s', async ({ page }) => {
  await start(page, { pro: true, settings: { hideAmounts: true } });
  await row(page, /^Insights/).click();
  await expect(figure(page, 'relief-lost')).toHaveText('₹••••');
  await expect(text(page, /₹\d/)).toHaveCount(0);
});

test('a free user sees the start of each result, and the rest after buying', async ({
  page,
}) => {
  // Hidden parts count too: a locked row must not be in the page at all.
  const anywhere = words => page.getByText(words);
  async function leave() {
    await expect(button(page, 'Unlock with Pro')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  }
  await start(page, {}, FIVE_COINS);

  await row(page, /^Insights/).click();
  await expect(text(page, '2025-26 · 5 sales · realized P&L')).toBeVisible();
  await expect(anywhere(/^Gains ₹.* · losses/)).toHaveCount(3);
  await expect(page.getByTestId('effective-rate')).toHaveCount(0);
  await leave();

  await openCompare(page);
  await expect(text(page, '2 more coins with Pro')).toBeVisible();
  await expect(anywhere(/^tax and cess$/)).toHaveCount(3);
  await leave();

  await openFromTax(page, 'Advanced report');
  await expect(text(page, '5 disposals · payable after TDS')).toBeVisible();
  await expect(text(page, '2 more rows with Pro')).toBeVisible();
  await expect(anywhere('From profit to tax')).toHaveCount(0);
  await leave();

  await openFromTax(page, 'Schedule VDA');
  await expect(figure(page, 'vdaTotal')).toHaveText('₹3,00,000');
  await expect(anywhere(/^02\/04\/2025 → /)).toHaveCount(3);
  await row(page, /2 more rows with Pro/).click();
  await row(page, /^Get Pro/).click();
  await expect(anywhere(/^02\/04\/2025 → /)).toHaveCount(5);
  await expect(button(page, 'Export Schedule VDA')).toBeVisible();
});
