const { default: AxeBuilder } = require('@axe-core/playwright');
const { test, expect, launch } = require('./support/app');
const { demandingLedger, visitScreens } = require('./support/screens');
const { seed } = require('./support/seed');

for (const [theme, width] of [
  ['light', 320],
  ['dark', 430],
]) {
  test(`each screen passes an accessibility scan: ${theme}, ${width} wide`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    await page.clock.setFixedTime('2026-02-01T06:00:00Z');
    await launch(page, { pro: true, settings: { theme } });
    await seed(page, demandingLedger(2025));

    await visitScreens(page, async screen => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(serious, screen).toEqual([]);
    });
  });
}
