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
} = require('./support/app');
const {
  coinRow,
  coinRows,
  expectFromTop,
  openList,
  setFault,
  touchChart,
} = require('./support/prices');
const { seed } = require('./support/seed');

const expectRows = (page, ...patterns) =>
  expectFromTop(coinRows(page), ...patterns);
const star = (page, name) =>
  page.getByRole('checkbox', { name: `Watch ${name}`, exact: true });
const priceChart = (page, period) =>
  page.getByRole('img', { name: `Chart of the price over ${period}` });

async function search(page, words) {
  await openTab(page, 'Market');
  await button(page, 'Search coins').click();
  await field(page, 'Coin name or ticker').fill(words);
}

async function choosePool(page, pool) {
  await page.getByRole('button', { name: /^Among:/ }).click();
  await radio(page, pool).click();
}

const scrollTo = (page, target) =>
  expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 30_000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-03-10T09:02:00Z'));

test('each list has logos and fits eight rows, with sparklines where they belong', async ({
  page,
}) => {
  await launch(page);
  for (const [list, hasSparklines] of [
    ['Top', false],
    ['Trending', true],
    ['Top movers', true],
  ]) {
    await openList(page, list);
    await expect(coinRows(page).nth(7)).toBeInViewport({ ratio: 1 });
    await expect(coinRows(page).first().getByTestId('sparkline')).toHaveCount(
      Number(hasSparklines),
    );
  }
  await radio(page, 'Top').click();
  await expectRows(page, /^Bitcoin#1₹80,00,000BTC · Cap ₹160 L Cr · Vol ₹/);
  await expect(coinRow(page, /^Bitcoin#1/).locator('svg')).toBeVisible();
  await expect(text(page, 'Prices at 14:32 · Sample prices')).toBeVisible();
});

test('search knows ids, old tickers and typos, and starts each result at its top', async ({
  page,
}) => {
  await launch(page);
  await search(page, 'a');
  await scrollTo(page, text(page, /^Prices from/));
  const box = field(page, 'Coin name or ticker');
  await box.fill('e');
  await expect(text(page, 'Matched on this phone')).toBeInViewport();
  for (const [typed, found] of [
    ['etherium', /^Ethereum#2₹2,60,000/],
    ['ripple', /^XRP/],
    ['binance coin', /^BNB/],
    ['rndr', /^Render/],
    ['smp339', /Sample Coin 339#339₹/],
  ]) {
    await box.fill(typed);
    await expectRows(page, found);
  }
  await box.fill('qqqqq');
  await expect(text(page, 'No coin found')).toBeVisible();
});

test('search says when the coin list is loading or has failed, and names an unpriced coin', async ({
  page,
}) => {
  await launch(page, { stored: { samplePriceFault: 'hang' } });
  await search(page, 'smp339');
  await expect(text(page, 'Loading the full coin list')).toBeVisible();
  await expect(text(page, 'No coin found')).toBeHidden();

  await setFault(page, 'error');
  await page.reload();
  await search(page, 'smp339');
  await expect(text(page, 'The full coin list is not here yet')).toBeVisible();
  await expect(text(page, 'No coin found')).toBeHidden();
  await setFault(page, null);
  await button(page, 'Try again').last().click();
  await expectRows(page, /Sample Coin 339/);

  await setFault(page, 'partial');
  await field(page, 'Coin name or ticker').fill('smp338');
  await coinRow(page, 'Sample Coin 338—').click();
  await expect(
    page.getByRole('heading', { name: 'Sample Coin 338' }),
  ).toBeVisible();
});

test('movers follow the side, window and pool, and show what a holding did', async ({
  page,
}) => {
  await launch(page);
  await seed(page, [
    '2025-05-01 buy 8 SOL 10000',
    '2025-05-01 buy 100 USDT 85',
  ]);
  await openList(page, 'Top movers');
  await expectRows(page, /GALA.*▲/);
  await radio(page, 'Losers').click();
  await expectRows(page, /NEAR Protocol.*▼/);

  await choosePool(page, 'My coins');
  await expect(coinRows(page)).toHaveText([/^SolanaHeldSOL · Yours −₹5,575/]);
  await expect(
    text(page, /^USDT fell over 24h, but stablecoins/),
  ).toBeVisible();
  await radio(page, 'Gainers').click();
  await expect(text(page, /^None of these coins rose over 24h/)).toBeVisible();
  await radio(page, '7d').click();
  await expect(coinRows(page)).toHaveText([/Yours \+₹23,913.*31.43%/]);
  await radio(page, '30d').click();
  await expect(coinRows(page)).toHaveText([/Yours \+₹24,686.*32.78%/]);
});

test('the watchlist follows the stars, survives a restart, and has its own movers', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Market');
  await button(page, 'Open watchlist').click();
  await expect(text(page, 'Your watchlist is empty')).toBeVisible();
  await button(page, 'Close watchlist').click();
  await star(page, 'Solana').dblclick();
  await expect(star(page, 'Solana')).toBeChecked();
  await coinRow(page, /^Bitcoin#1/).click();
  await star(page, 'Bitcoin').click();
  await expect(star(page, 'Bitcoin')).toBeChecked();

  await page.reload();
  await expect(text(page, 'No trades yet')).toBeVisible();
  await openList(page, 'Top movers');
  await choosePool(page, 'Watchlist');
  await expect(coinRows(page)).toHaveText([/^BitcoinBTC · Vol/]);

  await button(page, 'Open watchlist').click();
  await expectRows(page, /^Bitcoin/, /^Solana/);
  await star(page, 'Bitcoin').click();
  await expect(star(page, 'Bitcoin')).not.toBeChecked();
  await button(page, 'Close watchlist').click();
  await button(page, 'Open watchlist').click();
  await expect(coinRows(page)).toHaveText([/^Solana/]);
});

test('a coin’s chart tells the price and the user’s trades under a finger, and opens offline', async ({
  page,
  context,
}) => {
  await launch(page);
  await seed(page, [
    '2025-05-01 buy 1 ETH 200000',
    '2026-02-23T14:30 buy 1 ETH 250000',
    '2026-03-01T14:30 sell 1 ETH 255000',
  ]);
  await page.getByRole('button', { name: /^Ethereum/ }).click();
  await expect(figure(page, 'chart-key')).toHaveText(
    '··· Average cost ₹2,50,000.00',
  );
  for (const [range, period] of [
    ['1D', 'a day'],
    ['1Y', 'a year'],
    ['1M', 'a month'],
  ]) {
    await radio(page, range).click();
    await expect(priceChart(page, period)).toBeVisible();
  }
  const month = priceChart(page, 'a month');
  await expect(figure(page, 'chart-key')).toContainText(
    'Your buys▼ Your sales',
  );
  expect(await touchChart(page, month, 1)).toBe(
    '₹2,60,000.00 · 10 Mar 2026, 14:32',
  );
  expect(await touchChart(page, month, 0.5)).toMatch(
    /23 Feb 2026, 14:30You bought 1 ETH at ₹2,50,000.00 on 23 Feb 2026$/,
  );
  await expect(figure(page, 'chart-readout')).toBeHidden();

  await page.clock.setFixedTime('2026-03-12T09:00:00Z');
  await setFault(page, 'error');
  await page.reload();
  await page.getByRole('button', { name: /^Ethereum/ }).click();
  await expect(priceChart(page, 'a week')).toBeVisible();
  await context.setOffline(true);
  await radio(page, '1M').click();
  await expect(month).toBeVisible();
  await expect(text(page, 'Chart as of 10 Mar 2026, 14:32')).toBeVisible();
});

test('trending shows changes of place, and keeps an unpriced coin', async ({
  page,
}) => {
  await launch(page);
  await openList(page, 'Trending');
  await expectRows(page, /^Sui/, /^Pepe.*₹0.0009124/);
  await page.evaluate(() => {
    const lists = JSON.parse(localStorage.getItem('samplePriceLists'));
    const [sui, pepe] = lists.trending.quotes;
    lists.trending.quotes = [pepe, sui];
    localStorage.setItem('samplePriceLists', JSON.stringify(lists));
  });
  await setFault(page, 'partial');
  await page.reload();
  await openList(page, 'Trending');
  await expectRows(page, /^Sui↑1.*——$/, /^Pepe↓1.*₹/, /^SolanaNew/);
});

test('a source that hangs says so over the skeleton, and a failed one can be tried again', async ({
  page,
}) => {
  await launch(page, { stored: { samplePriceFault: 'hang' } });
  await openList(page, 'Top');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await expect(text(page, 'Waiting for prices')).toBeVisible({ timeout: 8000 });

  await setFault(page, 'error');
  await radio(page, 'Trending').click();
  await expect(text(page, 'Prices did not load')).toBeVisible();
  await setFault(page, null);
  await button(page, 'Try again').click();
  await expectRows(page, /^Sui/);
});

test('after a restart, a rate limit leaves each list as it was, and movers use Top’s', async ({
  page,
}) => {
  await launch(page);
  for (const list of ['Top', 'Trending']) {
    await openList(page, list);
    await expectRows(page, /₹/);
  }
  await setFault(page, 'rateLimit');
  await page.clock.setFixedTime('2026-03-12T09:00:00Z');
  await page.reload();
  for (const list of ['Top movers', 'Top', 'Trending']) {
    await openList(page, list);
    await expect(
      text(page, 'Prices paused · As of 10 Mar 2026, 14:32'),
    ).toBeVisible();
    await expectRows(page, /₹/);
  }
});

test('only the list in view polls, and Top keeps its scroll position and pages', async ({
  page,
}) => {
  await page.clock.install({ time: '2026-03-10T09:02:00Z' });
  await launch(page);
  const fetchedAt = list =>
    page.evaluate(
      name =>
        JSON.parse(localStorage.getItem('samplePriceLists'))[name].fetchedAt,
      list,
    );
  const last = coinRow(page, 'Sample Coin 340');
  await openList(page, 'Trending');
  await expectRows(page, /^Sui/);
  await radio(page, 'Top').click();
  await scrollTo(page, button(page, 'Show more coins'));
  await button(page, 'Show more coins').click();
  await scrollTo(page, last);
  await expect(button(page, 'Show more coins')).toBeHidden();

  const [top, trending] = [await fetchedAt('top'), await fetchedAt('trending')];
  await page.clock.fastForward(61_000);
  await expect.poll(() => fetchedAt('top')).not.toBe(top);
  await expect(last).toBeInViewport();
  expect(await fetchedAt('trending')).toBe(trending);

  await radio(page, 'Top movers').click();
  await expectRows(page, /GALA/);
  await radio(page, 'Top').click();
  await scrollTo(page, last);
});

test('acceptance 9: offline, cached prices show with their time, and its date after midnight', async ({
  page,
  context,
}) => {
  await page.clock.install({ time: '2026-03-10T09:02:00Z' });
  await page.clock.setFixedTime('2026-03-10T09:02:00Z');
  await launch(page);
  await seed(page, ['2025-05-01 buy 0.01 BTC 5000000']);
  await expect(text(page, 'Prices at 14:32')).toBeVisible();
  await openList(page, 'Top');
  await expectRows(page, /^Bitcoin/);

  await context.setOffline(true);
  await page.clock.setFixedTime('2026-03-10T10:00:00Z');
  await expect(text(page, 'Offline · As of 14:32').last()).toBeVisible();
  await expectRows(page, /₹80,00,000/);
  await openTab(page, 'Dashboard');
  await expect(text(page, 'Offline · As of 14:32').first()).toBeVisible();
  await expect(text(page, '₹80,000.00').first()).toBeVisible();

  await page.clock.setFixedTime('2026-03-10T18:31:00Z');
  await page.clock.runFor(60_000);
  await expect(text(page, 'As of 10 Mar 2026, 14:32').first()).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, 'Prices at 00:01').first()).toBeVisible();
});
