const { strFromU8, unzipSync } = require('fflate');
const { readFileSync } = require('node:fs');
const {
  button,
  expect,
  field,
  figure,
  launch,
  openTab,
  pickFiles,
  radio,
  sharedFile,
  test,
  text,
} = require('./support/app');
const { openBackup, seed, trade } = require('./support/seed');
const { addTrade } = require('./support/tradeForm');

const FORM = 'fixtures/form26as/2025-26';

// The form has one more sale than this: ₹1,24,000 on WazirX, in December.
const TRADES = {
  name: 'trades.csv',
  text: `date,type,coin,exchange,quantity,price,fee,tds
2025-04-05 10:00,buy,BTC,WazirX,2,100000,0,0
2025-06-30 10:00,sell,BTC,WazirX,1,500500,500,5000
2025-05-01 10:00,buy,ETH,CoinDCX,1,120000,0,0
2026-03-31 10:00,sell,ETH,CoinDCX,1,100050,0,1000.5
2025-05-02 10:00,buy,USDT,Binance,800,100,0,0
2025-08-10 10:00,sell,USDT,Binance,600,100,0,600
2026-03-30 10:00,sell,USDT,Binance,200,100,0,200`,
};

const row = (page, name) => page.getByRole('button', { name });
const back = page => button(page, 'Back').click();

async function openFiling(page) {
  await openTab(page, 'Tax');
  await row(page, /^Year: /).click();
  await radio(page, '2025-26').click();
  await button(page, 'File this year').click();
}

async function unzipped(page, trigger) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    trigger.click(),
  ]);
  const files = unzipSync(readFileSync(await download.path()));
  return name => strFromU8(files[name]);
}

/** All that the user entered, from the tabs and back to them. */
async function expectEntries(page) {
  await openFiling(page);
  await expect(text(page, 'Changed since you filed').last()).toBeVisible();
  await expect(figure(page, 'filed-taxableInr')).toHaveText('₹4,84,500.00');
  await expect(text(page, 'Filed as ₹4,74,500')).toHaveCount(2);
  await expect(
    row(page, /10% surcharge · Sale fees not deducted/),
  ).toBeVisible();
  await expect(button(page, 'Return form: ITR-3')).toBeVisible();
  await row(page, /TDS against/).click();
  await expect(figure(page, 'reportedTds')).toHaveText('₹8,040.50');
  await expect(row(page, /^P2P buyers Binance/)).toBeVisible();
  await back(page);
  await row(page, /Payments/).click();
  await expect(row(page, /BSR 0510308 · serial 42 ₹1,00,000/)).toBeVisible();
  await back(page);
  await back(page);
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-07-10T04:30:00Z'));

test('from an import to a filed year, kept through a lapse and a restore', async ({
  page,
}) => {
  test.setTimeout(360_000);
  await launch(page, { pro: true });

  await test.step('import', async () => {
    await row(page, /^Import( CSV)?$/)
      .first()
      .click();
    await radio(page, 'Generic').click();
    await pickFiles(page, button(page, 'Choose files'), TRADES);
    await button(page, 'Import 7 rows').click();
    await button(page, 'Done').click();
    await openTab(page, 'Tax');
    await button(page, 'File 2025-26').click();
    await expect(row(page, /History Nothing left to check/)).toBeVisible();
  });

  await test.step('choices and a payment', async () => {
    await row(page, /Your choices/).click();
    for (const name of [/^ITR-3 Usually/, /^Sale fees not/, /^10% surcharge/]) {
      await page.getByRole('radio', { name }).click();
      await expect(page.getByRole('radio', { name })).toBeChecked();
    }
    await back(page);
    await row(page, /to pay by 31 Aug 2026/).click();
    await button(page, 'Add a payment').click();
    await field(page, 'Amount (₹)').fill('100000');
    await page.getByLabel('Paid on').fill('2025-09-15');
    await field(page, 'BSR code (optional)').fill('0510308');
    await field(page, 'Challan serial number (optional)').fill('42');
    await button(page, 'Save payment').click();
    await expect(figure(page, 'paid')).toHaveText('−₹1,00,000.00');
    await back(page);
  });

  await test.step('Form 26AS reveals a missing sale', async () => {
    await row(page, /TDS against/).click();
    await pickFiles(page, button(page, 'Choose the file'), `${FORM}.zip`);
    await field(page, 'Date of birth').fill('02011990');
    await button(page, 'Open the zip').click();
    await expect(text(page, /^That date does not open it/)).toBeVisible();
    await field(page, 'Date of birth').fill('01021990');
    await button(page, 'Open the zip').click();
    await expect(text(page, '20 Mar 2026 · status U')).toBeVisible();
    await field(page, 'Exchange for P2P buyers').fill('Binance');
    await button(page, 'Save and compare').click();
    await expect(text(page, 'Binance agrees')).toBeVisible();
    await back(page);
    await expect(
      row(page, /WazirX reports ₹1,240 more in Oct–Dec/),
    ).toBeVisible();
    await expect(row(page, /History 1 thing to check/)).toBeVisible();
    await back(page);
    await openTab(page, 'Dashboard');
    await addTrade(page, '2025-12-31 sell 0.5 BTC 248000', { tds: 1240 });
    await openFiling(page);
    await expect(row(page, /It agrees with your trades/)).toBeVisible();
    await expect(row(page, /History Nothing left to check/)).toBeVisible();
  });

  // 30% of ₹4,74,500, with 10% surcharge and 4% cess, less ₹8,040.50 of TDS.
  const PAYABLE = '₹1,54,807.90';
  await test.step('the pack agrees with the dues', async () => {
    await row(page, /to pay by/).click();
    await expect(figure(page, 'net')).toHaveText(PAYABLE);
    const balance = await figure(page, 'balance').innerText();
    await back(page);
    await button(page, 'Share with your CA').click();
    const read = await unzipped(page, button(page, 'Share'));
    const report = read('report-2025-26.html');
    for (const words of [PAYABLE, balance, '0510308', 'MUMZ00002B']) {
      expect(report).toContain(words);
    }
    expect(read('schedule-vda-2025-26.csv')).toContain(
      '05/04/2025,31/12/2025,Capital Gain,50000,124000,74000',
    );
    expect(read('schedule-vda-ITR-3-AY-2026-27.json')).toContain('474500');
  });

  await test.step('filed, then changed by an edit', async () => {
    await button(page, 'Mark as filed').click();
    await button(page, 'Save as filed').click();
    await expect(figure(page, 'filed-vdaIncomeInr')).toHaveText('₹4,74,500.00');
    await back(page);
    await expect(figure(page, 'payable')).toHaveText(PAYABLE);
    await expect(figure(page, 'nextPayment')).toContainText(
      'Filed on 10 Jul 2026',
    );
    await openTab(page, 'Trades');
    await row(page, /^Sold 0\.5 BTC/).click();
    await field(page, 'Price per unit (₹)').fill('268000');
    await button(page, 'Save trade').click();
    await openTab(page, 'Tax');
    await expect(figure(page, 'nextPayment')).toContainText(
      'Changed since you filed',
    );
  });

  await test.step('a lapse hides no entry', async () => {
    await page.evaluate(() =>
      localStorage.setItem('localBilling', '{"isPro":false}'),
    );
    await page.reload();
    await expectEntries(page);
    await button(page, 'Advanced report').click();
    await expect(button(page, 'Unlock with Pro')).toBeVisible();
    await back(page);
  });

  await test.step('a backup brings all of it back', async () => {
    await openBackup(page);
    const backup = await sharedFile(
      page,
      row(page, /^Save (a backup|to phone)/),
    );
    expect(backup.text).not.toMatch(/ZZZP|TESTBUYER|TAXPAYER/);
    await back(page);
    await button(page, 'Erase all data').click();
    await field(page, 'Type DELETE to confirm').fill('DELETE');
    await button(page, 'Erase everything').click();
    for (const name of ['Next', 'Next', 'I understand']) {
      await button(page, name).click();
    }
    await expect(text(page, 'No trades yet')).toBeVisible();
    await openBackup(page);
    await pickFiles(page, button(page, 'Choose a backup file'), backup);
    await button(page, 'Merge').click();
    await expect(text(page, /^Restored 8 trades/)).toBeVisible();
    await back(page);
    await back(page);
    await expectEntries(page);
  });
});

test('a free user types totals after a bad file, then pastes the form', async ({
  page,
}) => {
  await launch(page);
  await seed(page, [
    '2025-04-05 buy 1 BTC 100000',
    trade('2025-06-30 sell 1 BTC 500000', { tdsInr: '5000' }),
  ]);
  await openFiling(page);
  await row(page, /TDS against/).click();
  await pickFiles(page, button(page, 'Choose the file'), {
    name: 'form.pdf',
    text: '%PDF-1.7',
  });
  await expect(text(page, /^This is the PDF/)).toBeVisible();

  await button(page, 'Type the totals').click();
  await button(page, 'WazirX').click();
  await field(page, 'Amount paid or credited (₹)').fill('4,00,000');
  await field(page, 'TDS deposited (₹)').fill('4000');
  await button(page, 'Save deductor').dblclick();
  await expect(text(page, 'WazirX reports ₹1,000 less')).toBeVisible();

  await button(page, 'Paste its text').click();
  await field(page, 'Text of the form').fill(
    readFileSync(`${FORM}.txt`, 'utf8'),
  );
  await button(page, 'Read it').click();
  await expect(text(page, /^Saving replaces/)).toBeVisible();
  await back(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Save and compare').click();
  await expect(text(page, 'WazirX reports ₹1,240 more').last()).toBeVisible();
  await expect(row(page, /^Quarter by quarter with Pro/)).toBeVisible();
  await expect(text(page, /Oct–Dec/)).toHaveCount(0);

  await button(page, 'Remove the form').click();
  await expect(text(page, 'Do your exchanges agree?')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(figure(page, 'reportedTds')).toHaveText('₹8,040.50');
});
