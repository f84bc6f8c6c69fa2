const { button, expect, openTab, radio } = require('./app');
const { trade } = require('./seed');

const LONG_NAME = 'An exchange with a remarkably long registered name';

/** Long names, crore-sized amounts and an oversell, sold in the year from this April. */
const demandingLedger = year => [
  trade(`${year}-04-02 buy 42.5 BTC 7200000`, {
    exchange: LONG_NAME,
    feeInr: '61200',
  }),
  trade(`${year}-04-03 buy 12 ETH 152000`, { exchange: 'CoinDCX' }),
  trade(`${year}-04-04 sell 20 BTC 10150000`, {
    exchange: LONG_NAME,
    feeInr: '40600',
    tdsInr: '2029594',
  }),
  trade(`${year}-04-05 sell 4 ETH 131000`, { tdsInr: '5240' }),
  trade(`${year}-04-06 sell 9000 XRP 180`),
];

// A tab, then the start of each button's name on the way to the screen.
const PATHS = [
  ['Dashboard'],
  ['Dashboard', 'Bitcoin'],
  ['Dashboard', 'Add trade'],
  ['Dashboard', 'Import'],
  ['Dashboard', 'Simulate'],
  ['Dashboard', 'Insights'],
  ['Dashboard', 'Settings'],
  ['Dashboard', 'Settings', 'Backup and restore'],
  ['Dashboard', 'Settings', 'Import history'],
  ['Dashboard', 'Settings', 'Reminders'],
  ['Market'],
  ['Trades'],
  ['Tax'],
  ['Tax', 'Bitcoin'],
  ['Tax', 'Review'],
  ['Tax', 'Advanced report'],
  ['Tax', 'Schedule VDA'],
];

/** Opens each screen of a Pro user who has the demanding ledger. */
async function visitScreens(page, visit) {
  for (const path of PATHS) {
    const [tab, ...names] = path;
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
    await visit?.(path.join('-'));
    for (let depth = names.length; depth > 0; depth--) {
      await button(page, 'Back').or(button(page, 'Close')).last().click();
    }
  }
}

module.exports = { demandingLedger, visitScreens };
