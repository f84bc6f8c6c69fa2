const { default: AxeBuilder } = require('@axe-core/playwright');
const {
  test,
  expect,
  button,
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

async function start(page, options) {
  await page.clock.setFixedTime(new Date('2026-03-20T06:00:00Z'));
  await launch(page, options);
  await seed(page, LEDGER);
}

async function openReport(page) {
  await openTab(page, 'Tax');
  await page.getByRole('button', { name: /^Advanced report/ }).click();
}

const openInsights = page =>
  page.getByRole('button', { name: /^Insights/ }).click();

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
}

test('the report follows the surcharge, on screen and in both files', async ({
  page,
  context,
}) => {
  await start(page, { pro: true });
  await openReport(page);
  await expect(text(page, 'From profit to tax')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Surcharge: No surcharge').click();
  await page.getByRole('radio', { name: /^10%/ }).click();
  await expect(text(page, '₹32,320.00').first()).toBeVisible();

  await radio(page, 'Sales').click();
  await expect(text(page, '<b>Desk</b>')).toBeVisible();

  const csv = await sharedFile(page, button(page, 'Share CSV'));
  expect(csv.text).toContain('Payable,32320.00');

  const html = await sharedFile(page, button(page, 'Share to print'));
  expect(html.name).toBe('hisaab-report-2025-26.html');
  const printed = await context.newPage();
  await printed.setContent(html.text);
  await expect(
    printed.getByRole('row', { name: 'Payable ₹32,320.00' }),
  ).toBeVisible();
  await expect(printed.getByRole('cell', { name: '<b>Desk</b>' })).toHaveCount(
    2,
  );
});

test('Insights shows what the tax takes, and the value after it', async ({
  page,
}) => {
  await start(page, { pro: true });
  await openInsights(page);
  await expect(figure(page, 'effective-rate')).toHaveText('52.0%');
  await expect(figure(page, 'relief-lost')).toHaveText('₹12,480.00');
  await expect(figure(page, 'after-tax')).toHaveText(/^₹[\d,]+\.\d\d$/);
  await expect(text(page, '1 of 2 sales')).toBeVisible();
  await expectAccessible(page);
});

test('Insights hides its amounts with the Dashboard’s', async ({ page }) => {
  await start(page, { pro: true, settings: { hideAmounts: true } });
  await openInsights(page);
  await expect(figure(page, 'relief-lost')).toHaveText('₹••••');
  await expect(text(page, /₹\d/)).toHaveCount(0);
});

test('a free user sees what each screen is, and none of its figures', async ({
  page,
}) => {
  await start(page);
  await openInsights(page);
  await expect(button(page, 'Unlock with Pro')).toBeVisible();
  await expect(figure(page, 'effective-rate')).toHaveCount(0);
  await button(page, 'Back').click();

  await openReport(page);
  await expect(button(page, 'Unlock with Pro')).toBeVisible();
  await expect(text(page, 'From profit to tax')).toHaveCount(0);
  await expect(button(page, 'Share CSV')).toHaveCount(0);
});
