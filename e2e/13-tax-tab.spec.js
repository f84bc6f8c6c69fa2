const {
  button,
  expect,
  field,
  figure,
  launch,
  openTab,
  radio,
  test,
  text,
} = require('./support/app');
const { seed, trade } = require('./support/seed');

async function start(page, trades, now = '2026-01-10T04:30:00Z') {
  await page.clock.install({ time: new Date(now) });
  await launch(page);
  await seed(page, trades);
  await openTab(page, 'Tax');
}
const row = (page, name) => page.getByRole('button', { name });
const next = page => figure(page, 'nextPayment');

async function chooseYear(page, year) {
  await row(page, /^Year: /).click();
  await radio(page, year).click();
}

// ₹1,41,000 payable, on a gain of November.
const NOVEMBER_GAIN = [
  '2025-04-05 buy 2 BTC 100000',
  trade('2025-11-10 sell 1 BTC 600000', { tdsInr: '15000' }),
];

test('the totals and the first coins fit on the first screen', async ({
  page,
}) => {
  await start(page, [
    ...NOVEMBER_GAIN,
    '2025-05-01 buy 1 SOL 10000',
    '2025-07-01 sell 1 SOL 6000',
    trade('2025-08-01 transfer_in 1 SOL 4210', { label: 'reward' }),
  ]);
  await expect(figure(page, 'payable')).toHaveText('₹1,41,000.00');
  await expect(figure(page, 'losses')).toHaveText('₹4,000.00');
  await expect(figure(page, 'taxable')).toHaveText('₹5,00,000.00');
  await expect(figure(page, 'tds')).toHaveText('−₹15,000.00');
  await expect(figure(page, 'receivedIncome')).toHaveText('₹4,210.00');
  await expect(row(page, /^Bitcoin 1 sale/)).toBeInViewport({ ratio: 1 });
  await expect(row(page, /^Solana .* loss not set off/)).toBeInViewport();
  await button(page, 'About The year’s figures').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Realized P&L+₹4,96,000.00',
  );
  await expect(text(page, /Section 115BBH/)).toBeVisible();
});

test('coins sort by any column, and both readings of a sale’s fee show', async ({
  page,
}) => {
  await start(page, [
    '2025-05-01 buy 2 SOL 1000',
    '2025-05-01 buy 1 BTC 9000',
    trade('2025-07-01 sell 1 SOL 2000', { feeInr: '100' }),
    '2025-07-01 sell 1 BTC 8000',
    trade('2025-08-01 transfer_out 1 SOL', { label: 'lost' }),
  ]);
  await expect(figure(page, 'writtenOff')).toHaveText('₹1,000.00');
  await expect(figure(page, 'payable')).toHaveText('₹280.80');
  await expect(figure(page, 'otherPayable')).toHaveText('₹312.00');
  await expect(next(page)).toContainText(
    'These gains alone call for no advance tax',
  );
  await button(page, 'About Sale fees').click();
  await radio(page, 'Sale fees not deducted').click();
  await button(page, 'Close').click();
  await expect(figure(page, 'payable')).toHaveText('₹312.00');
  await expect(figure(page, 'otherPayable')).toHaveText('₹280.80');

  const topOf = async name => (await row(page, name).boundingBox()).y;
  const isSolanaFirst = async () =>
    (await topOf(/^Solana 1 sale/)) < (await topOf(/^Bitcoin 1 sale/));
  await expect.poll(isSolanaFirst).toBe(true);
  await row(page, /^Sort by/).click();
  await radio(page, 'Losses').click();
  await expect.poll(isSolanaFirst).toBe(false);
});

test('a year before the flat rate has a report and no tax', async ({
  page,
}) => {
  await start(page, [
    '2021-05-01 buy 2 ETH 1000',
    '2022-03-31T23:59 sell 1 ETH 1500',
    '2022-04-01T00:00 sell 1 ETH 3000',
  ]);
  await expect(text(page, 'No sales in 2025-26')).toBeVisible();
  await button(page, 'See 2022-23').click();
  await expect(figure(page, 'payable')).toHaveText('₹624.00');
  await chooseYear(page, '2021-22');
  await expect(figure(page, 'gains')).toHaveText('₹500.00');
  await expect(text(page, /rate began on 1 April 2022/)).toBeVisible();
  await expect(figure(page, 'tax')).toHaveCount(0);
  await expect(button(page, 'Schedule VDA')).toHaveCount(0);
  await button(page, 'Advanced report').click();
  await expect(
    page.getByRole('heading', { name: /2021-22/ }).first(),
  ).toBeVisible();
});

test('the tab turns to the new year on 1 April while it is open', async ({
  page,
}) => {
  await start(page, NOVEMBER_GAIN, '2026-03-31T18:00:00Z');
  await expect(next(page)).toContainText('₹1,41,000 more by 31 Mar 2026');
  await page.clock.fastForward('31:00');
  await expect(text(page, 'No sales in 2026-27')).toBeVisible();
  await expect(
    text(page, /^The return for 2025-26 is due on 31 Jul 2026/),
  ).toBeVisible();
});

test('payments lower the next instalment, and the dues explain the interest', async ({
  page,
}) => {
  await start(page, NOVEMBER_GAIN);
  await expect(next(page)).toContainText('₹1,41,000 more by 15 Mar 2026');
  await next(page).click();
  await expect(figure(page, 'interest234C')).toHaveText('₹3,171.00');
  await row(page, /^15 Dec 2025/).click();
  await expect(text(page, '₹1,05,700.00')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Add a payment').click();
  await page.getByLabel('Paid on').fill('2026-02-01');
  await button(page, 'Save payment').click();
  await expect(text(page, 'Amount is required.')).toBeVisible();
  await expect(text(page, 'The date cannot be in the future.')).toBeVisible();
  await field(page, 'Amount (₹)').fill('1,00,000');
  await page.getByLabel('Paid on').fill('2025-12-15');
  await button(page, 'Save payment').dblclick();
  await expect(figure(page, 'paid')).toHaveText('−₹1,00,000.00');
  await expect(figure(page, 'interest234C')).toHaveText('₹171.00');

  await row(page, /Advance tax ₹1,00,000/).click();
  await field(page, 'Amount (₹)').fill('110000');
  await button(page, 'Save payment').click();
  await expect(figure(page, 'balance')).toHaveText('₹31,000.00');
  await row(page, /Advance tax ₹1,10,000/).click();
  await button(page, 'Delete payment').click();
  await expect(figure(page, 'balance')).toHaveText('₹1,44,171.00');
  await button(page, 'Undo').click();
  await button(page, 'Back').click();
  await expect(next(page)).toContainText('₹31,000 more by 15 Mar 2026');
  await button(page, 'Hide amounts').click();
  await expect(text(page, /₹\d/)).toHaveCount(0);
  await next(page).click();
  await expect(figure(page, 'balance')).toHaveText('₹••••');
  await expect(text(page, /₹\d/)).toHaveCount(0);
});

test('above ₹50 lakh it asks about surcharge, and remembers', async ({
  page,
}) => {
  await start(page, [
    '2025-04-05 buy 1 BTC 0',
    '2025-11-10 sell 1 BTC 6000000',
  ]);
  await expect(text(page, 'Payable after TDS · no surcharge')).toBeVisible();
  await button(page, 'Choose').click();
  await page.getByRole('radio', { name: /^10% surcharge/ }).click();
  await button(page, 'Back').click();
  await expect(figure(page, 'surcharge')).toHaveText('₹1,80,000.00');
  await page.reload();
  await openTab(page, 'Tax');
  await expect(figure(page, 'payable')).toHaveText('₹20,59,200.00');
  await expect(text(page, 'A surcharge may apply')).toHaveCount(0);
});

test('years that were due before the user began show no interest unasked', async ({
  page,
}) => {
  await start(page, [
    '2023-04-05 buy 2 BTC 0',
    '2023-11-10 sell 1 BTC 500000',
    '2024-11-10 sell 1 BTC 500000',
  ]);
  await chooseYear(page, '2024-25');
  await expect(next(page)).toContainText('Did you file this year?');
  await next(page).click();
  await expect(button(page, 'Not yet')).toBeVisible();
  await expect(figure(page, 'interest234B')).toHaveCount(0);
  await button(page, 'Not yet').click();
  await expect(figure(page, 'interest234B')).toHaveText('₹15,600.00');
  await button(page, 'Back').click();

  await chooseYear(page, '2023-24');
  await next(page).click();
  await button(page, 'Yes, I filed it').click();
  await button(page, 'Save as filed').click();
  await button(page, 'Back').click();
  await expect(next(page)).toContainText('Filed on 31 Jul 2024');
});
