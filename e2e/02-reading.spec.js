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
} = require('./support/app');

const OWN_SHEET = {
  name: 'own.csv',
  text: `When,What,Which,How many,Each
2025-05-01 10:00,Got,BTCINR,0.04,7000000
2025-06-01 10:00,sell,BTCINR,0.01,10000000
2025-06-02 10:00,buy,ETHBTC,1,0.03
`,
};

async function openImport(page, options) {
  await launch(page, options);
  await button(page, 'Import CSV').click();
}

const choose = (page, ...files) =>
  pickFiles(page, button(page, 'Choose files'), ...files);

async function select(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await radio(page, option).click();
}

async function match(page, columns) {
  for (const [label, heading] of Object.entries(columns)) {
    await select(page, label, heading);
  }
}

const OWN_COLUMNS = {
  Date: 'When',
  Type: 'What',
  Coin: 'Which',
  Quantity: 'How many',
  'Price of one coin': 'Each',
};

test('an own sheet is matched by hand, and its pairs are taxed as swaps', async ({
  page,
}) => {
  await openImport(page);
  await radio(page, 'Generic').click();
  await choose(page, OWN_SHEET);

  await expect(button(page, 'Use these columns')).toBeDisabled();
  await match(page, OWN_COLUMNS);
  await select(page, '“got”', 'Buy');
  await field(page, 'Exchange').fill('ZebPay');
  await button(page, 'Use these columns').click();

  await expect(button(page, 'Exchange: ZebPay')).toBeVisible();
  await button(page, 'Import 3 rows').click();
  await button(page, 'Done').click();
  await openTab(page, 'Tax');
  await button(page, 'See 2025-26').click();
  await expect(figure(page, 'payable')).toContainText('₹37,440');
});

test('two unknown sheets and a PDF in one pick', async ({ page }) => {
  await openImport(page);
  await choose(
    page,
    OWN_SHEET,
    {
      name: 'other.csv',
      text: 'Day,Did,Thing,Count,Paid\n2025-07-01,buy,ADA,100,60\n',
    },
    { name: 'statement.pdf', text: '%PDF-1.7' },
  );
  await expect(text(page, /^This is a PDF/)).toBeVisible();

  await button(page, 'Match columns').first().click();
  await match(page, OWN_COLUMNS);
  await button(page, 'Use these columns').click();
  await expect(button(page, 'Import 2 rows')).toBeVisible();

  await button(page, 'Match columns').first().click();
  await match(page, {
    Date: 'Day',
    Type: 'Did',
    Coin: 'Thing',
    Quantity: 'Count',
    Total: 'Paid',
  });
  await field(page, 'Prices are in').fill('usd t');
  await expect(button(page, 'Use these columns')).toBeDisabled();
  await field(page, 'Prices are in').fill('usdt');
  await button(page, 'Use these columns').click();

  await expect(button(page, 'Import 3 rows')).toBeVisible();
  await expect(text(page, /^Unrecognized format/)).toHaveCount(0);
  await expect(text(page, /^This is a PDF/)).toBeVisible();
});

test('a file of another exchange is offered, and several exchanges go together', async ({
  page,
}) => {
  await openImport(page);
  await radio(page, 'CoinDCX').click();
  await expect(text(page, /^Get the Trade Report/)).toBeVisible();
  await choose(
    page,
    'fixtures/layouts/coinswitch.csv',
    'fixtures/layouts/mexc.csv',
  );

  await expect(text(page, 'This file has the columns of MEXC.')).toBeVisible();
  await button(page, 'Read as CoinSwitch').click();
  await expect(button(page, 'Import 4 rows')).toBeVisible();
});

test('the order of dates is asked, and the answer can be changed', async ({
  page,
}) => {
  await openImport(page);
  await choose(page, {
    name: 'dates.csv',
    text: 'date,type,coin,quantity,price\n03/10/2025,buy,ETH,2,200000\n04/02/2025,sell,ETH,1,210000\n05/06/2025,sell,ETH,1,210000\n',
  });
  await radio(page, 'Month first').click();
  await expect(text(page, /10 Mar 2025/)).toBeVisible();
  await radio(page, 'Day first').click();
  await expect(text(page, /3 Oct 2025/)).toBeVisible();
});
