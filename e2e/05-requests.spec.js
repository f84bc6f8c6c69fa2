const { limited } = require('../scripts/prices/server');
const { sampleAnswer } = require('../src/services/prices/sample/answers');
const { SAMPLE_COINS } = require('../src/services/prices/sample/coins');
const {
  test,
  expect,
  button,
  field,
  figure,
  radio,
  text,
  openTab,
  pickFiles,
} = require('./support/app');
const {
  coinRow,
  coinRows,
  expectFromTop,
  openList,
  serveAppWithProvider,
} = require('./support/prices');
const {
  demandingLedger,
  FREE_SCREENS,
  PRO_SCREENS,
  visitScreens,
} = require('./support/screens');
const { seed } = require('./support/seed');
const { pickCoin } = require('./support/tradeForm');

// One build serves both tests.
test.describe.configure({ mode: 'default' });

const clock = { ms: 0, now: () => new Date(clock.ms).toISOString() };
let site, answer, answered;

const passMinutes = (page, minutes) =>
  page.clock.setFixedTime((clock.ms += minutes * 60_000));
const histories = () =>
  answered.filter(({ path }) => path.endsWith('/market_chart'));

test.beforeAll(async () => {
  test.setTimeout(300_000);
  site = await serveAppWithProvider(async (path, params) => {
    const given = await answer(path, params);
    answered.push({ path, params, status: given.status });
    return given;
  });
});
test.afterAll(() => site.close());

test.beforeEach(async ({ page }) => {
  answered = [];
  answer = (path, params) => sampleAnswer(path, params, clock.now());
  clock.ms = Date.parse('2026-03-10T09:02:00Z');
  await passMinutes(page, 0);
  await page.addInitScript(() =>
    localStorage.setItem('settings', '{"onboardingDone":true}'),
  );
});

const LISTED = SAMPLE_COINS.map(coin => coin.id);
const FIXED_PATHS = ['/search/trending', '/coins/markets', '/coins/list'];
const FIXED_PARAMS = {
  vs_currency: ['inr'],
  page: ['1'],
  per_page: ['250'],
  precision: ['full'],
  price_change_percentage: ['1h,24h,7d,30d'],
  include_rehypothecated: ['true'],
  sparkline: ['true'],
  days: ['1', '7', '30', '365'],
};

// Priced in SOL, which only the daily series can value.
const NEEDS_ESTIMATE = {
  name: 'swaps.csv',
  text: `date,type,coin,exchange,quantity,price
2026-01-05 10:00,buy,SOL,WazirX,20,11000
2026-02-07 10:00,buy,LINK/SOL,WazirX,50,0.1`,
};

test('over HTTP, nothing is sent but coin ids and fixed parameters', async ({
  page,
  context,
}) => {
  test.slow();
  const sent = [];
  context.on('request', request => sent.push(request));
  const nextMinute = () => passMinutes(page, 1.1);
  await page.goto(site.url);

  await test.step('an import with an estimate', async () => {
    await button(page, 'Import CSV').click();
    await radio(page, 'Generic').click();
    await pickFiles(page, button(page, 'Choose files'), NEEDS_ESTIMATE);
    await expect(text(page, /^Some rupee rates are estimates/)).toBeVisible();
    expect(histories()).toContainEqual({
      path: '/coins/solana/market_chart',
      params: { vs_currency: 'inr', days: '365' },
      status: 200,
    });
    await page.getByRole('button', { name: /^Import 2 rows/ }).click();
    await button(page, 'Done').click();
  });

  await seed(page, ['2025-05-01 buy 7 MYOWN 13']);
  await expect(figure(page, 'range-move')).toBeVisible();
  await button(page, 'Price MYOWN').click();
  await field(page, '₹ for one MYOWN').fill('17');
  await button(page, 'Save price').click();
  await button(page, 'Add trade').first().click();
  await pickCoin(page, 'SMP339');
  await page.goto(site.url);
  for (const list of ['Top', 'Trending', 'Top movers']) {
    await openList(page, list);
    await expectFromTop(coinRows(page), /₹/);
  }
  await expect(text(page, 'Sample prices')).toHaveCount(0);

  await test.step('a new side or window asks only for its rows’ sparklines', async () => {
    await expect(figure(page, 'sparkline').first()).toBeVisible();
    const before = answered.length;
    await radio(page, 'Losers').click();
    await expectFromTop(coinRows(page), /▼/);
    await expect(figure(page, 'sparkline').first()).toBeVisible();
    expect(
      answered
        .slice(before)
        .map(({ params }) => [
          params.sparkline,
          params.ids.split(',').length <= 20,
        ]),
    ).toEqual([['true', true]]);
  });

  await nextMinute();
  await button(page, 'Search coins').click();
  await field(page, 'Coin name or ticker').pressSequentially('private words');
  await field(page, 'Coin name or ticker').fill('smp339');
  await coinRow(page, /Sample Coin 339#339₹/).click();
  await page.getByRole('checkbox', { name: /^Watch/ }).click();
  for (const range of ['1D', '1W', '1M', '1Y']) {
    await radio(page, range).click();
    await expect(
      page.getByRole('img', { name: /^Chart of the price/ }),
    ).toBeVisible();
  }

  await page.goto(site.url);
  await visitScreens(page, FREE_SCREENS, nextMinute);
  await page.evaluate(() =>
    localStorage.setItem('localBilling', '{"isPro":true}'),
  );
  await page.goto(site.url);
  await seed(page, demandingLedger(2025));
  await visitScreens(page, PRO_SCREENS, nextMinute);

  for (const request of sent) {
    const { origin, pathname, searchParams, search } = new URL(request.url());
    expect([request.method(), request.postData()]).toEqual(['GET', null]);
    if (origin === site.url) {
      expect(search).toBe('');
      continue;
    }
    expect(origin).toBe(site.providerUrl);
    expect([
      ...FIXED_PATHS,
      ...LISTED.map(id => `/coins/${id}/market_chart`),
    ]).toContain(pathname);
    const { ids, ...fixed } = Object.fromEntries(searchParams);
    Object.entries(fixed).forEach(([name, value]) =>
      expect(FIXED_PARAMS[name]).toContain(value),
    );
    expect(LISTED).toEqual(expect.arrayContaining(ids?.split(',') ?? []));
  }
});

test('with 30 coins at 30 requests a minute, prices do not wait, and history comes once a day', async ({
  page,
}) => {
  answer = limited(30, answer, clock);
  const chart = page.getByRole('img', { name: /^Chart of the portfolio/ });
  await page.goto(site.url);
  await seed(
    page,
    SAMPLE_COINS.slice(0, 30).map(
      ({ symbol }) => `2025-05-01 buy 1 ${symbol.toUpperCase()} 10`,
    ),
  );
  await expect(text(page, 'Prices at 14:32')).toBeVisible();
  await expect(text(page, 'Loading history: 17 of 30 coins')).toBeVisible();
  expect(answered[0].path).toBe('/coins/markets');
  for (const list of ['Top', 'Trending']) {
    await openList(page, list);
    await expectFromTop(coinRows(page), /₹/);
  }

  await openTab(page, 'Dashboard');
  await passMinutes(page, 1.1);
  await expect(chart).toBeVisible();
  expect(histories()).toHaveLength(30);

  await passMinutes(page, 300);
  await page.reload();
  await expect(text(page, 'Prices at 19:33')).toBeVisible();
  await radio(page, '1W').click();
  await expect(figure(page, 'range-move')).toContainText('in a week');
  expect(histories()).toHaveLength(30);
  expect(answered.filter(({ status }) => status !== 200)).toEqual([]);
});
