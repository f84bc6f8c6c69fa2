const {
  button,
  expect,
  field,
  figure,
  launch,
  openTab,
  pickFiles,
  radio,
  test,
  text,
} = require('./support/app');
const { seed, trade } = require('./support/seed');
const { pickCoin } = require('./support/tradeForm');

async function start(page, trades, tables) {
  await page.clock.setSystemTime('2026-01-10T04:30:00Z');
  await launch(page);
  await seed(page, trades, { version: 2, ...tables });
}
const row = (page, name) => page.getByRole('button', { name });
const shift = (page, name) => page.getByRole('img', { name, exact: true });
const openChecks = page => row(page, /^\d+ things? to check/).click();
const on = (exchange, line, fields) => trade(line, { exchange, ...fields });

async function record(page) {
  await button(page, 'See what changes').click();
  await button(page, 'Record it').click();
}

test.describe('a coin’s breakdown', () => {
  const YEAR = [
    on('CoinDCX', '2025-05-01 buy 1 ETH 100000'),
    trade('2025-06-01 transfer_in 1 ETH 200000', { label: 'reward' }),
    trade('2025-06-15 transfer_out 0.25 ETH', { label: 'lost' }),
    trade('2025-07-01 sell 1 ETH 250000', { feeInr: '1000' }),
  ];
  async function openCoin(page) {
    await openTab(page, 'Tax');
    await row(page, /^Ethereum 1 sale/).click();
  }

  test('leads down to each lot, receipt and write-off', async ({ page }) => {
    await start(page, YEAR);
    await openCoin(page);
    await expect(figure(page, 'coin-tax')).toHaveText('₹37,200.00');
    await expect(figure(page, 'coin-receivedIncome')).toHaveText(
      '₹2,00,000.00',
    );
    await expect(figure(page, 'coin-writtenOff')).toHaveText('₹25,000.00');
    await radio(page, 'Received').click();
    await expect(row(page, /^Reward of 1 ETH .* ₹2,00,000/)).toBeVisible();
    await radio(page, 'Written off').click();
    await expect(row(page, /^Lost 0.25 ETH .* ₹25,000/)).toBeVisible();
    await radio(page, 'Sales').click();
    await row(page, /^Sold 1 ETH .* gain ₹1,24,000/).click();
    await expect(
      row(page, /^0.25 ETH from a reward, 1 Jun 2025 on WazirX \+₹12,250/),
    ).toBeVisible();
    await row(page, /^0.75 ETH bought 1 May 2025 on CoinDCX/).click();
    await expect(text(page, 'Edit trade')).toBeVisible();
  });

  test('follows the year’s reading of sale fees', async ({ page }) => {
    await start(page, YEAR, {
      yearChoices: [{ id: '2025', reading: 'feesNotDeducted' }],
    });
    await openCoin(page);
    await expect(figure(page, 'coin-tax')).toHaveText('₹37,500.00');
    await row(page, /^Sold 1 ETH .* gain ₹1,25,000/).click();
    await expect(row(page, /from a reward.* \+₹12,500/)).toBeVisible();
  });

  test('hides its amounts with the eye', async ({ page }) => {
    await start(page, YEAR);
    await button(page, 'Hide amounts').click();
    await openCoin(page);
    await row(page, /^Sold •••• ETH/).click();
    await expect(row(page, /^•••• ETH bought/)).toBeVisible();
    await expect(text(page, /₹\d|0\.75/)).toHaveCount(0);
  });
});

test.describe('things to check', () => {
  test('a suggested fix is shown, accepted, undone, and kept past a restart', async ({
    page,
  }) => {
    await start(page, [
      '2025-05-01 buy 1 ETH 100000',
      '2025-06-01 sell 1 ETH 162000',
      '2025-07-17T09:00 buy 601 USDT 92',
      '2025-07-17T15:00 sell 600 USDC 92',
    ]);
    await openTab(page, 'Tax');
    await button(page, '1 thing to check · ₹17,222 at stake').click();
    await expect(text(page, 'Converted from 601 USDT?')).toBeVisible();
    await expect(
      shift(page, 'Payable for 2025-26: ₹36,566.40 before, ₹19,344 after'),
    ).toBeVisible();
    await expect(shift(page, 'USDT held: 601 before, 0 after')).toBeVisible();
    await button(page, 'Yes, record it').dblclick();
    await expect(text(page, 'Nothing to check')).toBeVisible();
    await button(page, 'Undo').click();
    await button(page, 'Yes, record it').click();
    await expect(text(page, 'Nothing to check')).toBeVisible();

    await page.reload();
    await openTab(page, 'Tax');
    await expect(figure(page, 'payable')).toHaveText('₹19,344.00');
    await expect(row(page, /things? to check/)).toHaveCount(0);
  });

  test('each other cause has its form, and small ones go together', async ({
    page,
  }) => {
    await start(page, [
      '2025-04-05 buy 1 SOL 5000',
      '2025-07-01 sell 1 BTC 90000',
      '2025-07-01 sell 1 ETH 9000',
      '2025-07-01 sell 10 XRP 200',
      '2025-07-01 sell 1 DOGE 20',
    ]);
    await openTab(page, 'Tax');
    await openChecks(page);
    await row(page, /^1 small one/).click();
    await button(page, 'Record as received free').click();

    await row(page, /1 ETH sold/).click();
    await row(page, /^Converted from another coin/).click();
    await pickCoin(page, 'SOL', 'Coin given');
    await field(page, 'Quantity given').fill('1');
    await field(page, 'Value (₹)').fill('0');
    await button(page, 'See what changes').click();
    await expect(text(page, 'Value must be more than 0.')).toBeVisible();
    await field(page, 'Value (₹)').fill('4000');
    await record(page);

    await row(page, /10 XRP sold/).click();
    await row(page, /^A reward, gift/).click();
    await radio(page, 'Airdrop').click();
    await field(page, 'Market price per unit (₹)').fill('150');
    await record(page);

    await button(page, 'Say what happened').click();
    await row(page, /^Bought elsewhere/).click();
    await field(page, 'Price per unit (₹)').fill('80000');
    await field(page, 'Exchange').fill('ZebPay');
    await field(page, 'Quantity').fill('0.5');
    await button(page, 'See what changes').click();
    await expect(text(page, /fewer coins than are missing/)).toBeVisible();
    await expect(button(page, 'Record it')).toBeDisabled();
    await button(page, 'Change it').click();
    await field(page, 'Quantity').fill('1');
    await record(page);

    await expect(text(page, 'Nothing to check')).toBeVisible();
    await button(page, 'Back').click();
    await expect(figure(page, 'payable')).toHaveText('₹4,842.24');
  });

  test('a year lists what bears on it, and All years the rest', async ({
    page,
  }) => {
    await start(page, [
      '2024-07-01 sell 1 BTC 90000',
      '2025-07-01 sell 1 XRP 9000',
      '2025-05-01 buy 1 ETH 100000',
      on('CoinDCX', '2025-06-01 transfer_in 1 ETH'),
    ]);
    await expect(row(page, /^3 things to check/)).toBeVisible();
    await openTab(page, 'Tax');
    await row(page, /^1 thing to check/).click();
    await expect(text(page, /1 XRP sold/)).toBeVisible();
    await expect(text(page, /1 BTC sold/)).toHaveCount(0);
    await radio(page, '2024-25').click();
    await expect(text(page, /1 BTC sold/)).toBeVisible();
    await radio(page, 'All years').click();
    await row(page, /1 ETH · moved from WazirX\?/).click();
    await expect(shift(page, 'ETH held: 2 before, 1 after')).toBeVisible();
    await button(page, 'Yes, record it').click();
    await button(page, 'Undo').click();
    await expect(row(page, /moved from WazirX/)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('an unfinished import leads to its rows', async ({ page }) => {
    await start(page, ['2025-07-01 sell 1 ETH 9000']);
    await button(page, 'Import').click();
    await pickFiles(page, button(page, 'Choose files'), {
      name: 'mine.csv',
      text: `Date,Side,Coin,Exchange,Quantity,Price
2025-06-01 09:00:00,buy,ETH,WazirX,one,8000
2025-06-02 09:00:00,buy,SOL,WazirX,1,8000
`,
    });
    await button(page, 'Import 1 row').click();
    await button(page, 'Done').click();
    await openTab(page, 'Tax');
    await row(page, /^2 things to check/).click();
    await expect(row(page, /^1 row left out mine.csv/)).toBeVisible();
    await expect(text(page, 'Is an import unfinished?')).toBeVisible();
    await button(page, 'Finish the rows').click();
    await expect(
      text(page, /^These rows are not in your tax yet/),
    ).toBeVisible();
  });

  test('a mark lasts past a restart, and can be taken back', async ({
    page,
  }) => {
    await start(page, [
      '2025-05-01 buy 1 ETH 100000',
      on('CoinDCX', '2025-06-01 sell 1 ETH 110000'),
    ]);
    await openChecks(page);
    await expect(text(page, 'No year’s tax changes.')).toBeVisible();
    await button(page, 'Something else').click();
    await button(page, 'Mark as checked').click();
    await expect(text(page, 'Nothing to check')).toBeVisible();

    await page.reload();
    await openTab(page, 'Tax');
    await button(page, '1 marked as checked').click();
    await row(page, /^1 marked as checked/)
      .last()
      .click();
    await row(page, /^Sold more than CoinDCX held/).click();
    await button(page, 'Put back on the list').click();
    await expect(button(page, 'Yes, record it')).toBeVisible();
  });
});
