const { default: AxeBuilder } = require('@axe-core/playwright');
const { test, expect, launch } = require('./support/app');
const { enlargeText, textPastTheEdge } = require('./support/layout');
const {
  demandingLedger,
  PRO_SCREENS,
  visitScreens,
} = require('./support/screens');
const { seed } = require('./support/seed');
test.use({ colorScheme: 'dark', viewport: { width: 320, height: 640 } });
test('mine', async ({ page }) => {
  test.slow();
  await page.clock.setFixedTime('2026-02-01T06:00:00Z');
  await launch(page, { pro: true });
  await seed(page, demandingLedger(2025));
  await enlargeText(page);
  const mine = Object.fromEntries(
    'tax figures dues instalment payment filing choices deductor form26as'
      .split(' ')
      .map(k => [k, PRO_SCREENS[k]]),
  );
  await visitScreens(page, mine, async s => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    await page.screenshot({ path: `/tmp/filing-shots/s-${s}.png` });
    expect
      .soft(
        [
          ...violations
            .filter(v => ['serious', 'critical'].includes(v.impact))
            .map(v => v.id + v.nodes[0].html),
          ...(await textPastTheEdge(page)),
        ],
        s,
      )
      .toEqual([]);
  });
});
