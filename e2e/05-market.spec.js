const { join } = require('node:path');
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
const { serveAppWithProvider } = require('./support/prices');
const {
  demandingLedger,
  FREE_SCREENS,
  PRO_SCREENS,
  visitScreens,
} = require('./support/screens');
const { seed } = require('./support/seed');
const { pickCoin } = require('./support/tradeForm');

const rows = page => figure(page, 'coin-row');
const row = (page, name) => rows(page).filter({ hasText: name });
const setFault = (page, fault) =>
  page.evaluate(
    value => localStorage.setItem('samplePriceFault', JSON.stringify(value)),
    fault,
  );

async function openList(page, list) {
  await openTab(page, 'Market');
  await radio(page, list).click();
}

// Recycled rows are not in the page's order, so rows are found by their place.
const rowAt = (page, place) =>
  rows(page).filter({ has: page.getByText(String(place), { exact: true }) });

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-03-10T09:02:00Z'));

test('the top list shows figures in lakh and crore, and is searched', async ({
  page,
}) => {
  await launch(page);
  await openList(page, 'Top');
  await expect(rowAt(page, 1)).toContainText(
    /Bitcoin₹80,00,000.00.*Cap ₹160 L Cr/,
  );
  await expect(text(page, 'Prices at 14:32 · Sample prices')).toBeVisible();

  await button(page, 'Search coins').click();
  const search = field(page, 'Coin name or ticker');
  await search.fill('etherium');
  await expect(row(page, /Ethereum₹2,60,000/)).toBeVisible();
  await search.fill('smp299');
  await expect(row(page, /Sample Coin 299₹/)).toBeVisible();
  await search.fill('qqqqq');
  await expect(text(page, 'No coin found')).toBeVisible();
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
  await expect(rowAt(page, 1)).toContainText('GALA');
  await radio(page, 'Losers').click();
  await expect(rowAt(page, 1)).toContainText('NEAR Protocol');

  await button(page, 'Among: Top 250').click();
  await radio(page, 'My coins').click();
  await expect(rows(page)).toHaveText([
    /Solana.*HeldYour holding, 24h−₹5,574.88/,
  ]);
  await radio(page, 'Gainers').click();
  await expect(text(page, /^None of these coins rose over 24h/)).toBeVisible();
  await radio(page, '7d').click();
  await expect(rows(page)).toHaveText([/Solana.*31.43%.*7d\+₹23,913.29/]);
});

test('trending shows changes of place, and keeps an unpriced coin', async ({
  page,
}) => {
  await launch(page);
  await openList(page, 'Trending');
  await expect(rowAt(page, 2)).toContainText('Pepe₹0.0009124');
  await page.evaluate(() => {
    const cache = JSON.parse(localStorage.getItem('samplePriceCache'));
    const [sui, pepe] = cache.trending.quotes;
    cache.trending.quotes = [pepe, sui];
    localStorage.setItem('samplePriceCache', JSON.stringify(cache));
  });
  await setFault(page, 'partial');
  await page.reload();
  await openList(page, 'Trending');
  await expect(rowAt(page, 1)).toContainText('↑1SSui—');
  await expect(rowAt(page, 2)).toContainText('↓1PPepe₹');
  await expect(rowAt(page, 3)).toContainText('NewSSolana');
});

test('a slow source shows a skeleton, and a failed one can be tried again', async ({
  page,
}) => {
  await launch(page, { stored: { samplePriceFault: 'delay' } });
  await openList(page, 'Top');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await expect(rowAt(page, 1)).toBeVisible();

  await setFault(page, 'error');
  await radio(page, 'Trending').click();
  await expect(text(page, 'Prices did not load')).toBeVisible();
  await radio(page, 'Top').click();
  await expect(rowAt(page, 1)).toContainText('Bitcoin');
  await radio(page, 'Trending').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await setFault(page, null);
  await button(page, 'Try again').click();
  await expect(rowAt(page, 1)).toContainText('Sui');
});

test('after a restart, a rate limit leaves each list as it was, with its date', async ({
  page,
}) => {
  const lists = ['Top', 'Trending', 'Top movers'];
  await launch(page);
  for (const list of lists) {
    await openList(page, list);
    await expect(rowAt(page, 1)).toBeVisible();
  }
  await setFault(page, 'rateLimit');
  await page.clock.setFixedTime('2026-03-12T09:00:00Z');
  await page.reload();
  for (const list of lists) {
    await openList(page, list);
    await expect(
      text(page, 'Prices paused · As of 10 Mar 2026, 14:32'),
    ).toBeVisible();
    await expect(rowAt(page, 1)).toContainText('₹');
  }
});

test('only the list in view polls, and it keeps its scroll position and pages', async ({
  page,
}) => {
  await page.clock.install({ time: '2026-03-10T09:02:00Z' });
  await launch(page);
  const fetchedAt = list =>
    page.evaluate(
      name =>
        JSON.parse(localStorage.getItem('samplePriceCache'))[name].fetchedAt,
      list,
    );
  const scrollTo = target =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 30_000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  await openList(page, 'Trending');
  await expect(rowAt(page, 1)).toBeVisible();
  await radio(page, 'Top').click();
  await scrollTo(button(page, 'Show more coins'));
  await button(page, 'Show more coins').click();
  await scrollTo(rowAt(page, 300));
  await expect(button(page, 'Show more coins')).toBeHidden();

  const [top, trending] = [await fetchedAt('top'), await fetchedAt('trending')];
  await page.clock.fastForward(61_000);
  await expect.poll(() => fetchedAt('top')).not.toBe(top);
  await expect(rowAt(page, 300)).toBeInViewport();
  expect(await fetchedAt('trending')).toBe(trending);
});

test('acceptance 9: offline, cached prices show with their time', async ({
  page,
  context,
}) => {
  await launch(page);
  await seed(page, ['2025-05-01 buy 0.01 BTC 5000000']);
  await expect(text(page, 'Prices at 14:32')).toBeVisible();
  await openList(page, 'Top');
  await expect(rowAt(page, 1)).toBeVisible();

  await context.setOffline(true);
  await page.clock.setFixedTime('2026-03-10T10:00:00Z');
  await expect(text(page, 'Offline · As of 14:32').last()).toBeVisible();
  await expect(rowAt(page, 1)).toContainText('₹80,00,000');
  await openTab(page, 'Dashboard');
  await expect(text(page, 'Offline · As of 14:32').first()).toBeVisible();
  await expect(text(page, '₹80,000.00').first()).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, 'Prices at 15:30')).toBeVisible();
});

const PROVIDER_PATHS =
  /^\/(search\/trending|coins\/(markets|list|(bitcoin|sample-coin-299)\/market_chart))$/;
const FIXED_PARAMS = {
  vs_currency: 'inr',
  page: '1',
  per_page: '250',
  precision: 'full',
  price_change_percentage: '1h,24h,7d',
  include_rehypothecated: 'true',
  days: '7',
};

test('over HTTP, nothing is sent but coin ids and fixed parameters', async ({
  page,
  context,
}) => {
  test.slow();
  const { provider, url, close } = await serveAppWithProvider();
  const sent = [];
  context.on('request', request => sent.push(request));
  const asked = () =>
    sent.filter(request => request.url().startsWith(`${provider.url}/`));
  try {
    await page.addInitScript(() =>
      localStorage.setItem('settings', '{"onboardingDone":true}'),
    );
    await page.goto(url);

    await button(page, 'Import CSV').click();
    await radio(page, 'Generic').click();
    await pickFiles(
      page,
      button(page, 'Choose files'),
      join(__dirname, '../samples/generic.csv'),
    );
    await page.getByRole('button', { name: /^Import \d+ rows/ }).click();
    await button(page, 'Done').click();
    await seed(page, [
      '2025-05-01 buy 7 MYOWN 13',
      '2025-05-01 buy 8 SOL 10000',
    ]);
    await expect(text(page, 'Prices at 14:32')).toBeVisible();
    await button(page, 'Add trade').first().click();
    await pickCoin(page, 'SMP299');
    await page.goto(url);
    await openTab(page, 'Trades');
    await openTab(page, 'Tax');
    for (const list of ['Top', 'Trending', 'Top movers']) {
      await openList(page, list);
      await expect(rowAt(page, 1)).toContainText('₹');
    }
    await expect(text(page, 'Sample prices')).toHaveCount(0);

    await test.step('a new side or window asks nothing', async () => {
      const before = asked().length;
      await radio(page, 'Losers').click();
      await radio(page, '7d').click();
      await expect(rowAt(page, 1)).toContainText('▼');
      expect(asked()).toHaveLength(before);
    });

    await button(page, 'Search coins').click();
    await field(page, 'Coin name or ticker').pressSequentially('private words');
    await field(page, 'Coin name or ticker').fill('smp299');
    await row(page, /Sample Coin 299₹/).click();
    await expect
      .poll(() =>
        asked().some(request => request.url().includes('market_chart')),
      )
      .toBe(true);

    await page.goto(url);
    await visitScreens(page, FREE_SCREENS);
    await page.evaluate(() =>
      localStorage.setItem('localBilling', '{"isPro":true}'),
    );
    await page.goto(url);
    await seed(page, demandingLedger(2025));
    await visitScreens(page, PRO_SCREENS);

    const listed = (await provider.answer('/coins/list', {})).body.map(
      coin => coin.id,
    );
    for (const request of sent) {
      const { origin, pathname, searchParams, search } = new URL(request.url());
      expect([request.method(), request.postData()]).toEqual(['GET', null]);
      if (origin === url) {
        expect(search).toBe('');
        continue;
      }
      expect(origin).toBe(provider.url);
      expect(pathname).toMatch(PROVIDER_PATHS);
      const { ids, ...fixed } = Object.fromEntries(searchParams);
      expect(FIXED_PARAMS).toMatchObject(fixed);
      expect(listed).toEqual(expect.arrayContaining(ids?.split(',') ?? []));
    }
  } finally {
    await close();
  }
});
