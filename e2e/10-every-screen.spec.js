const { default: AxeBuilder } = require('@axe-core/playwright');
const {
  test,
  expect,
  button,
  radio,
  openTab,
  launch,
} = require('./support/app');
const { seed, trade } = require('./support/seed');

const LONG_NAME = 'An exchange with a remarkably long registered name';

const LEDGER = [
  trade('2025-04-10 buy 42.5 BTC 7200000', {
    exchange: LONG_NAME,
    feeInr: '61200',
  }),
  trade('2025-05-02 buy 12 ETH 152000', { exchange: 'CoinDCX' }),
  trade('2025-06-12 buy 80 SOL 13900'),
  trade('2025-09-20 sell 20 BTC 10150000', {
    exchange: LONG_NAME,
    feeInr: '40600',
    tdsInr: '2029594',
  }),
  trade('2025-10-04 sell 4 ETH 391000', {
    exchange: 'CoinDCX',
    tdsInr: '15640',
  }),
  trade('2025-12-02 sell 30 SOL 11200', { tdsInr: '3360' }),
  trade('2025-12-09 sell 900 XRP 180'),
];

// A tab, then the start of each button's name on the way to the screen.
const PATHS = [
  ['Dashboard'],
  ['Dashboard', 'Bitcoin'],
  ['Dashboard', 'Add trade'],
  ['Dashboard', 'Import'],
  ['Dashboard', 'Insights'],
  ['Dashboard', 'Settings'],
  ['Dashboard', 'Settings', 'Backup and restore'],
  ['Dashboard', 'Settings', 'Import history'],
  ['Dashboard', 'Settings', 'Reminders'],
  ['Market'],
  ['Trades'],
  ['Tax'],
  ['Tax', 'Bitcoin'],
  ['Tax', 'Advanced report'],
  ['Tax', 'Schedule VDA'],
];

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
    await seed(page, LEDGER);

    for (const [index, [tab, ...names]] of PATHS.entries()) {
      await openTab(page, tab);
      if (tab === 'Market') {
        await radio(page, 'Top movers').click();
      }
      for (const name of names) {
        await page
          .getByRole('button', { name: new RegExp(`^${name}`) })
          .first()
          .click();
      }
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);
      const { violations } = await new AxeBuilder({ page }).analyze();
      await page.screenshot({
        path: test.info().outputPath(`${String(index).padStart(2, '0')}.png`),
      });
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(serious, [tab, ...names].join(' › ')).toEqual([]);
      for (let depth = names.length; depth > 0; depth--) {
        await button(page, 'Back').or(button(page, 'Close')).click();
      }
    }
  });
}
