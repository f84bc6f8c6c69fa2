const { trade } = require('../../jest/ledger');
const { button, expect, openTab, pickFiles, text } = require('./app');

const backupOf = (trades, rest) => ({
  name: 'backup.json',
  text: JSON.stringify({
    version: 1,
    exportedAt: '2026-01-01T00:00:00.000Z',
    trades,
    importBatches: [],
    reminders: [],
    ...rest,
  }),
});

async function openBackup(page) {
  await openTab(page, 'Dashboard');
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Backup and restore/ }).click();
}

/**
 * Puts trades in through the Restore screen, and ends on the Dashboard. Each is
 * a stored trade, or a line such as `2025-05-01 buy 1 ETH 100000`.
 */
async function seed(page, trades, rest) {
  const stored = trades.map(line =>
    typeof line === 'string' ? trade(line) : line,
  );
  await openBackup(page);
  await pickFiles(
    page,
    button(page, 'Choose a backup file'),
    backupOf(stored, rest),
  );
  await button(page, 'Merge').click();
  await expect(text(page, /^Restored /)).toBeVisible({ timeout: 90_000 });
  await button(page, 'Back').click();
  await button(page, 'Back').click();
}

module.exports = { openBackup, seed, trade };
