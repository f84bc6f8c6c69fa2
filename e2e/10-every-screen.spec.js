const { default: AxeBuilder } = require('@axe-core/playwright');
const { button, test, expect, launch } = require('./support/app');
const { enlargeText, textPastTheEdge } = require('./support/layout');
const {
  demandingLedger,
  EMPTY_SCREENS,
  FREE_SCREENS,
  PRO_SCREENS,
  visitScreens,
} = require('./support/screens');
const { seed } = require('./support/seed');

const inspect = page => async screen => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect
    .soft([...serious, ...(await textPastTheEdge(page))], screen)
    .toEqual([]);
};

// Both themes, on the tightest screen and on the roomiest.
for (const [colorScheme, width, text] of [
  ['dark', 320, 'large'],
  ['light', 430, 'usual'],
]) {
  test.describe(`${colorScheme}, ${width} wide, ${text} text`, () => {
    test.use({
      colorScheme,
      viewport: { width, height: width === 320 ? 640 : 932 },
    });
    test.beforeEach(({ page }) =>
      page.clock.setFixedTime('2026-02-01T06:00:00Z'),
    );
    const sizeText = page => text === 'large' && enlargeText(page);

    test('a new user’s screens fit and are accessible', async ({ page }) => {
      await page.goto('/');
      await sizeText(page);
      await button(page, 'Next').click();
      await button(page, 'Next').click();
      await inspect(page)('onboarding');
      await button(page, 'I understand').click();
      await visitScreens(page, EMPTY_SCREENS, inspect(page));
      await button(page, 'Import CSV').click();
      await button(page, 'Try with sample data').click();
      await visitScreens(page, FREE_SCREENS, inspect(page));
    });

    test('a Pro user’s screens fit and are accessible', async ({ page }) => {
      test.slow();
      await launch(page, { pro: true });
      await seed(page, demandingLedger(2025));
      await sizeText(page);
      await visitScreens(page, PRO_SCREENS, inspect(page));
    });
  });
}
