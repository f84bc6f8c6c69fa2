const AxeBuilder = require('@axe-core/playwright').default;
const {
  test,
  expect,
  button,
  field,
  figure,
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
const rows = page => row(page, '(Bought|Sold) ');

async function openTrades(page, trades, options) {
  await launch(page, options);
  await seed(page, trades);
  await openTab(page, 'Trades');
}

async function choose(page, filter, option) {
  await row(page, `${filter}: `).click();
  await radio(page, option).click();
}

async function swipe(page, start) {
  await row(page, start).hover();
  const { y } = await row(page, start).boundingBox();
  await page.mouse.move(340, y + 30);
  await page.mouse.down();
  await page.mouse.move(100, y + 30, { steps: 12 });
  await page.mouse.up();
}

async function openMenu(page, item) {
  await button(page, 'More actions').click();
  await row(page, item).click();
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
    '₹50,000.001 May · WazirX',
  );
  await expect(text(page, 'May 2025')).toBeVisible();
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
  await expect(rows(page)).toHaveCount(2);
  await choose(page, 'Financial year', '2024-25');
  await openMenu(page, 'Export CSV');
  const file = await sharedFile(page, button(page, 'Save to phone'));
  expect(file.text.split('\r\n').slice(1)).toEqual([
    expect.stringContaining(
      '2025-03-31 23:59:42+05:30,buy,ETH,WazirX,2,100000,0,0,',
    ),
    '',
  ]);

  await choose(page, 'Exchange', 'CoinDCX');
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveCount(3);
});

test('search and the type filter find rows; a dropped filter stays dropped', async ({
  page,
}) => {
  await openTrades(page, LEDGER);
  await button(page, 'Search trades').click();
  await field(page, 'Search trades').fill('ether');
  await expect(rows(page)).toHaveCount(2);
  await choose(page, 'Type', 'Sales');
  await expect(rows(page)).toHaveText([/Sold 0.5 ETH.*gain ₹75,000/]);
  await choose(page, 'Type', 'All types');
  await button(page, 'Close search').click();

  await choose(page, 'Coin', 'Bitcoin');
  await expect(rows(page)).toHaveCount(1);
  await swipe(page, 'Bought 0.01 BTC');
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(3);
  await expect(button(page, 'Coin: All coins')).toBeVisible();
});

test('a swipe or the form deletes, and each of two swipes can be undone', async ({
  page,
}) => {
  await openTrades(page, LEDGER);
  await swipe(page, 'Bought 1 ETH');
  await swipe(page, 'Sold 0.5 ETH');
  await expect(rows(page)).toHaveCount(1);
  await expect(text(page, 'Deleted: Sold 0.5 ETH')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Deleted: Bought 1 ETH')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(3);

  await row(page, 'Sold 0.5 ETH').click();
  await button(page, 'Delete trade').click();
  await expect(rows(page)).toHaveCount(2);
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
  await expect(row(page, 'Bought 2 ETH')).toBeVisible();
});

test('Pro changes the exchange of trades, deletes and repeats them', async ({
  page,
}) => {
  await openTrades(page, LEDGER, { pro: true });
  await openMenu(page, 'Select trades');
  await page.getByRole('checkbox', { name: /^Sold/ }).click();
  await expectAccessible(page);
  await button(page, 'Change exchange').click();
  await button(page, 'Binance').click();
  await button(page, 'Change 1 trade').click();
  await expect(row(page, 'Sold')).toContainText('Binance');
  await button(page, 'Undo').click();
  await expect(row(page, 'Sold')).toContainText('WazirX');

  await openMenu(page, 'Select trades');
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

test('Pro is asked for before selecting, and a purchase deletes nothing', async ({
  page,
}) => {
  await openTrades(page, LEDGER);
  await openMenu(page, 'Select trades');
  await button(page, 'Close').click();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await openMenu(page, 'Select trades');
  await row(page, 'Get Pro').click();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
  await expect(button(page, 'Delete')).toBeDisabled();
});

test('selecting keeps the list where it is', async ({ page }) => {
  const ledger = Array.from(
    { length: 60 },
    (_, n) => `2025-05-01 buy ${n + 1} ETH 100`,
  );
  await openTrades(page, ledger, { pro: true });
  await text(page, 'May 2025').hover();
  await page.mouse.wheel(0, 1500);
  const title = text(page, 'Bought 33 ETH');
  await expect(title).toBeInViewport();
  await button(page, 'More actions').click();
  const { y } = await title.boundingBox();
  await row(page, 'Select trades').click();
  await page.getByRole('checkbox', { name: /^Bought 33 ETH/ }).click();
  await expect(text(page, '1 selected')).toBeVisible();
  expect((await title.boundingBox()).y).toBeCloseTo(y, -1);
});

/** Makes the choices, then fills each field by its label. A coin's label starts with "Coin". */
async function enter(page, choices, date, fields) {
  await button(page, 'Add trade').click();
  for (const choice of choices) {
    await radio(page, choice).click();
  }
  for (const [label, value] of Object.entries(fields)) {
    await (label.startsWith('Coin')
      ? pickCoin(page, value, label)
      : field(page, label).fill(value));
  }
  await dateField(page).fill(date.includes('T') ? date : `${date}T10:00`);
  await button(page, 'Save trade').click();
  await expect(button(page, 'Save trade')).toBeHidden();
}

async function expectPayableAfterRestart(page, amount) {
  await page.reload();
  await openTab(page, 'Tax');
  await row(page, '(Financial year|Tax year|Year): ').click();
  await radio(page, '2025-26').click();
  await expect(figure(page, 'payable')).toHaveText(amount);
}

test('a swap and a move are typed, edited and deleted as one', async ({
  page,
}) => {
  await openTrades(page, ['2025-05-01 buy 2 ETH 100000']);
  await enter(page, ['Swap'], '2025-06-01', {
    'Coin given': 'ETH',
    'Quantity given': '1',
    'Coin received': 'SOL',
    'Quantity received': '9',
    'Value of the swap (₹)': '1,20,000',
    Exchange: 'WazirX',
  });
  await enter(page, ['Move'], '2025-07-01', {
    Coin: 'ETH',
    'Quantity sent': '1',
    'Quantity that arrived': '0.996',
    From: 'WazirX',
    To: 'Ledger',
  });
  await expect(row(page, 'Moved 1 ETH')).toContainText(
    'fee 0.004 ETH1 Jul · WazirX → Ledger',
  );
  await expect(row(page, '1 ETH → 9 SOL')).toContainText('gain ₹20,000');

  await row(page, 'Moved 1 ETH').click();
  await expect(text(page, /neither a cost nor a deduction/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete trade').click();
  await row(page, '1 ETH → 9 SOL').click();
  await expect(field(page, 'Value of the swap (₹)')).toHaveValue('120000');
  await field(page, 'Value of the swap (₹)').fill('130000');
  await button(page, 'Save trade').click();
  await expect(row(page, '1 ETH → 9 SOL')).toContainText('gain ₹30,000');
  await expect(row(page, '(Moved|Sent|Fee of)')).toHaveCount(0);
  await expectPayableAfterRestart(page, '₹9,360.00');
});

test('coins received with each label open lots at their own cost', async ({
  page,
}) => {
  test.slow();
  await launch(page);
  await openTab(page, 'Trades');
  const market = { 'Market price per unit (₹)': '1000' };
  for (const [label, price] of [
    ['Reward', market],
    ['Airdrop', market],
    ['Pay for work', market],
    ['Taxed gift', market],
    ['Tax-free gift', { 'Giver’s cost per unit (₹)': '400' }],
    ['Mined', {}],
  ]) {
    await enter(page, ['Receive', label], '2025-05-01', {
      Coin: 'SOL',
      Quantity: '1',
      ...price,
    });
  }
  await addTrade(page, '2025-06-01 sell 6 SOL 2000', { exchange: '' });
  await expect(row(page, 'Sold 6 SOL')).toContainText('gain ₹7,600');
  await expect(row(page, 'Reward of 1 SOL')).toContainText('income');
  await expectPayableAfterRestart(page, '₹2,371.20');
});

test('coins given with each label take the oldest lots, untaxed', async ({
  page,
}) => {
  await openTrades(page, [
    '2025-04-01 buy 3 ETH 40000',
    '2025-06-01 buy 1 ETH 240000',
    '2025-07-01 sell 1 ETH 250000',
  ]);
  for (const label of ['Gift', 'Lost or stolen', 'Network fee']) {
    await enter(page, ['Give', label], '2025-05-01', {
      Coin: 'ETH',
      Quantity: '1',
      Exchange: 'WazirX',
    });
  }
  await expect(row(page, '(Gave|Lost|Fee of) 1 ETH')).toHaveCount(3);
  await expectPayableAfterRestart(page, '₹3,120.00');
});

test('halves typed apart show as one row, and are opened and deleted apart', async ({
  page,
}) => {
  await openTrades(page, ['2025-05-01 buy 1 ETH 100000']);
  await addTrade(page, '2025-06-01T11:00 transfer_in 1 ETH', {
    exchange: 'CoinDCX',
  });
  await expect(row(page, '1 ETH arrived')).toContainText(
    'Off exchange → CoinDCX',
  );
  await addTrade(page, '2025-06-01 transfer_out 1 ETH');
  await row(page, 'Moved 1 ETH').click();
  await row(page, '1 ETH arrived').click();
  await expect(field(page, 'Exchange')).toHaveValue('CoinDCX');
  await button(page, 'Back').click();
  await swipe(page, 'Moved 1 ETH');
  await row(page, '1 ETH arrived').click();
  await expect(row(page, 'Sent 1 ETH')).toContainText('WazirX → Off exchange');
});

test('a sale typed into a buy’s minute goes after it, with no TDS above its value', async ({
  page,
}) => {
  await openTrades(page, ['2025-05-01T12:35:20 buy 1000 USDT 88']);
  await button(page, 'Add trade').click();
  await fillTrade(page, '2025-05-01T12:35 sell 1000 USDT 89', { tds: 90000 });
  await button(page, 'Save trade').click();
  await expect(
    text(page, 'TDS cannot be more than the sale’s value.'),
  ).toBeVisible();
  await field(page, 'TDS deducted (₹)').fill('');
  await button(page, 'Save trade').click();
  await expect(row(page, 'Sold')).toContainText('1 May, 12:35:20');
  await expect(row(page, 'Bought')).toContainText('1 May, 12:35:20');
  await expectPayableAfterRestart(page, '₹312.00');
});

test('a coin that became another keeps its cost', async ({ page }) => {
  await openTrades(page, [
    '2025-05-01 buy 1 ZZOLD 9000',
    '2025-07-01 sell 1000 ZZNEW 10',
  ]);
  await openMenu(page, 'A coin became another');
  await button(page, 'Record the change').click();
  await expect(text(page, 'The ratio is required.')).toBeVisible();
  await pickCoin(page, 'ZZOLD', 'Old coin');
  await pickCoin(page, 'ZZNEW', 'New coin');
  await field(page, 'New coins for each old one').fill('1000');
  await expectAccessible(page);
  await button(page, 'Record the change').click();
  await expect(row(page, 'Bought 1,000 ZZNEW')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
  await expectPayableAfterRestart(page, '₹312.00');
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
  await expect(text(page, 'Deleted: Bought 1 ETH')).toBeVisible();
  expect(await page.getByText('Bought 1 ETH').count()).toBeLessThan(60);
});

test('scrolling reaches the oldest of 2,500 trades', async ({ page }) => {
  await launch(page);
  await seed(page, [
    '2025-04-01 buy 7 BTC 100',
    ...Array(2499).fill('2025-05-01 buy 1 ETH 100'),
  ]);
  await openTab(page, 'Trades');
  await text(page, 'May 2025').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(row(page, 'Bought 7 BTC')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 90_000, intervals: [0] });
});
