const { AxeBuilder } = require('@axe-core/playwright');
const {
  test,
  expect,
  button,
  field,
  figure,
  launch,
  radio,
  text,
} = require('./support/app');
const { expectFromTop, setFault, touchChart } = require('./support/prices');
const { seed, trade } = require('./support/seed');
const { addTrade } = require('./support/tradeForm');

// The sample source prices BTC at ₹80,00,000, ETH at ₹2,60,000 and DOGE at ₹14.26.
const LEDGER = [
  trade('2025-05-01 buy 0.06 BTC 5000000', { exchange: 'CoinDCX' }),
  '2025-05-01 buy 2 ETH 200000',
  '2025-06-01 sell 0.5 ETH 180000',
  '2026-05-01 sell 0.5 ETH 300000',
  '2026-06-01 buy 1 ETH 250000',
];

const row = (page, name) => page.getByRole('button', { name });

async function expectFigures(page, figures) {
  for (const [testId, shown] of Object.entries(figures)) {
    await expect(figure(page, testId)).toHaveText(shown);
  }
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
}

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2026-10-05T14:32:00+05:30');
  await launch(page);
});

test('acceptance 2: a manual buy is valued at the live price, with a timestamp', async ({
  page,
}) => {
  await addTrade(page, '2026-05-01 buy 0.01 BTC 5000000');
  await expectFigures(page, {
    invested: '₹50,000',
    'total-value': '₹80,000.00',
    unrealized: '+₹30,000',
    realized: '₹0',
  });
  await expect(text(page, /^Prices at 14:32/)).toBeVisible();
});

test('the Dashboard splits the value, and a holding opens its lots and trades', async ({
  page,
}) => {
  await seed(page, LEDGER);
  await expectFigures(page, {
    'total-value': '₹10,00,000.00',
    invested: '₹7,50,000',
    unrealized: '+₹2,50,000',
    realized: '+₹50,000',
    'by-coin': 'ETH52%BTC48%',
    'by-exchange': /^WazirX52%.*CoinDCX48%/u,
  });
  await expectAccessible(page);

  await row(page, /^Ethereum/).click();
  await expectFigures(page, {
    'coin-price': '₹2,60,000.00',
    'market-cap': /^₹.+ Cr$/,
    'coin-quantity': '2 ETH',
    'average-cost': '₹2,25,000.00',
    'coin-realized': '+₹50,000.00',
    'coin-realized-ever': '+₹40,000.00',
  });
  await expect(
    page.getByRole('img', { name: /price over a week/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await radio(page, 'Open lots').click();
  await expect(text(page, '1 May 2025 · WazirX')).toBeVisible();
  await radio(page, 'Trades').click();
  await row(page, /1 May 2026/).click();
  await expect(page.getByRole('heading', { name: 'Edit trade' })).toBeVisible();
});

test('an unpriced coin is not shown as a loss, and dust folds into one row', async ({
  page,
}) => {
  await seed(page, [
    '2025-05-01 buy 0.01 BTC 5000000',
    '2025-05-01 buy 10 ZZZ 900',
    '2025-05-01 buy 1000 DOGE 10',
    '2025-06-01 sell 999 DOGE 10',
  ]);
  await expectFigures(page, {
    'total-value': '₹80,014.26',
    invested: '₹50,010',
    unrealized: '+₹30,004',
  });
  await expect(text(page, 'No price for ZZZ')).toBeVisible();
  await expect(text(page, 'Its cost, ₹9,000, is left out')).toBeVisible();
  await expect(row(page, /^ZZZ/)).toContainText('—');
  await expect(row(page, /^Dogecoin/)).toBeHidden();
  await row(page, /^1 small balance/).click();
  await expect(row(page, /^Dogecoin/)).toContainText('₹14.26');
});

test('linking an unlisted coin gives it a price on the same screen', async ({
  page,
}) => {
  await seed(page, [
    trade('2025-05-01 buy 2 ETH 200000', { coinId: 'custom:eth' }),
  ]);
  await expectFigures(page, { 'total-value': '—', unrealized: '—' });
  await row(page, /^ETH/).click();
  await button(page, 'Link').click();
  await button(page, 'Link coins').click();
  await expectFigures(page, { 'coin-value': '₹5,20,000.00' });
});

test('hidden amounts stay hidden after a restart', async ({ page }) => {
  await seed(page, LEDGER);
  await button(page, 'Hide amounts').click();
  await expect(button(page, 'Show amounts')).toBeVisible();
  await page.reload();
  await expect(row(page, /^Bitcoin/)).toContainText('•••• BTC');
  await expect(figure(page, 'day-move')).toBeVisible();
  await expect(text(page, /₹\d/)).toHaveCount(0);

  await row(page, /^Bitcoin/).click();
  await expectFigures(page, { 'coin-value': '₹••••' });
  await button(page, 'Show amounts').click();
  await expectFigures(page, { 'coin-value': '₹4,80,000.00' });
});

test('a sale with no buy is flagged on the Dashboard and on its coin alone', async ({
  page,
}) => {
  await seed(page, [
    '2025-05-01 buy 1 BTC 5000000',
    '2026-05-01 sell 1 ETH 300000',
    '2026-06-01 buy 1 ETH 250000',
  ]);
  const banner = text(page, /^1 thing to check/);
  await expect(banner).toBeVisible();
  await row(page, /^Bitcoin/).click();
  await expectFigures(page, { 'coin-quantity': '1 BTC' });
  await expect(banner).toBeHidden();
  await button(page, 'Back').click();
  await row(page, /^Ethereum/).click();
  await expect(banner).toBeVisible();
  await button(page, 'Simulate sell').click();
  await expect(page.getByRole('textbox', { name: /^Quantity/ })).toBeVisible();
});

const portfolioChart = page =>
  page.getByRole('img', { name: /^Chart of the portfolio/ });

test('a buy at today’s price moves the chart’s value and not its gain', async ({
  page,
}) => {
  await seed(page, [
    '2025-05-01 buy 1 ETH 200000',
    '2025-05-01 buy 10 ZZZ 900',
  ]);
  await expect(text(page, 'The chart leaves out ZZZ')).toBeVisible();
  const gain = (await figure(page, 'range-move').textContent()).match(
    /^.₹[\d,]+/,
  )[0];
  expect(await touchChart(page, portfolioChart(page), 1)).toBe(
    '5 Oct 2026\nValue ₹2,60,000 · cost ₹2,00,000',
  );

  await seed(page, ['2026-10-05 buy 2 ETH 260000']);
  await expectFigures(page, { 'total-value': '₹7,80,000.00' });
  await expect
    .poll(() => touchChart(page, portfolioChart(page), 1))
    .toContain('Value ₹7,80,000 · cost ₹7,20,000');
  await expect(figure(page, 'range-move')).toContainText(gain);
  expect(await touchChart(page, portfolioChart(page), 0)).toMatch(
    /^5 Sep 2026.*cost ₹2,00,000/s,
  );
});

test('a year of the chart opens the Paywall, and is shown after a purchase', async ({
  page,
}) => {
  await seed(page, LEDGER);
  await radio(page, '1W').click();
  await expect(figure(page, 'range-move')).toContainText('in a week');
  await radio(page, 'This FY').click();
  await expect(text(page, 'A year of your portfolio').first()).toBeVisible();
  await button(page, 'Close').click();
  await expect(radio(page, '1W')).toBeChecked();
  await radio(page, 'This FY').click();
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(figure(page, 'range-move')).toContainText('since 1 April');
  await expect(portfolioChart(page)).toHaveAccessibleName(/31 Mar 2026/);
});

test('with no source in reach, the chart ends where the stored prices do', async ({
  page,
}) => {
  await seed(page, LEDGER);
  await expect(portfolioChart(page)).toBeVisible();
  await setFault(page, 'rateLimit');
  await page.clock.setFixedTime('2026-10-15T10:00:00+05:30');
  await page.reload();
  await expect(figure(page, 'range-move')).toContainText(
    'in a month to 5 Oct 2026',
  );
});

test('holdings sort by value, gain or the day’s move, and an exchange lists its own', async ({
  page,
}) => {
  await seed(page, [...LEDGER, '2026-06-01 buy 100 ADA 42']);
  const holdings = row(page, /on cost|in 24h/);
  await expectFromTop(
    holdings,
    /^Ethereum/,
    /^Bitcoin.*60.00%on cost/,
    /^Cardano/,
  );
  await button(page, 'Sort by: Value').click();
  await radio(page, 'Gain').click();
  await expectFromTop(holdings, /^Bitcoin/, /^Ethereum/, /^Cardano/);
  await button(page, 'Sort by: Gain').click();
  await radio(page, 'Day’s move').click();
  await expectFromTop(
    holdings,
    /^Cardano.*12.10%in 24h/,
    /^Bitcoin/,
    /^Ethereum/,
  );

  await row(page, /^WazirX/).click();
  const held = page.getByRole('dialog').getByRole('button', { name: /₹/ });
  await expect(held).toHaveText([
    'Ethereum2 ETH₹5,20,000.00',
    'Cardano100 ADA₹4,273.00',
  ]);
  await held.last().click();
  await expectFigures(page, { 'coin-quantity': '100 ADA' });
});

test('the user’s own price values an unpriced coin until a live one comes', async ({
  page,
}) => {
  await setFault(page, 'partial');
  await seed(page, [
    '2025-05-01 buy 0.01 BTC 5000000',
    '2025-05-01 buy 2 ETH 200000',
  ]);
  await button(page, 'Price ETH').click();
  const price = field(page, '₹ for one ETH');
  await price.fill('1,5');
  await button(page, 'Save price').click();
  await expect(text(page, /^Price has a comma/)).toBeVisible();
  await price.fill('₹2,10,000');
  await expectAccessible(page);
  await button(page, 'Save price').dblclick();
  await expectFigures(page, {
    'total-value': '₹5,00,000.00',
    invested: '₹4,50,000',
    unrealized: '+₹50,000',
  });

  await page.reload();
  await row(page, /^Ethereum.*Your price, 5 Oct 2026/).click();
  await expect(
    text(page, 'Your price: ₹2,10,000.00, set on 5 Oct 2026'),
  ).toBeVisible();
  await expectFigures(page, {
    'coin-price': '—',
    'coin-value': '₹4,20,000.00',
  });

  await setFault(page, null);
  await page.reload();
  await expectFigures(page, { 'total-value': '₹6,00,000.00' });
  await expect(text(page, 'Your price')).toHaveCount(0);
});

test('a coin’s trades tell a transfer with no other half from a move', async ({
  page,
}) => {
  await seed(page, [
    '2025-05-01 buy 3 ETH 200000',
    '2025-06-01 transfer_out 1 ETH',
    trade('2025-06-01T11:00 transfer_in 1 ETH', { exchange: 'CoinDCX' }),
    '2025-08-01 transfer_out 0.5 ETH',
  ]);
  await row(page, /^Ethereum/).click();
  await radio(page, 'Trades').click();
  await page.mouse.wheel(0, 3000);
  await expect(row(page, /1 Jun 2025/)).toHaveCount(2);
  await expect(row(page, /Off exchange/)).toHaveText([/1 Aug 2025/]);
});
