const { input } = require('../../jest/ledger');
const { button, expect, field, radio } = require('./app');

const TYPES = {
  buy: ['Buy'],
  sell: ['Sell'],
  transfer_in: ['Move', 'Transfer in'],
  transfer_out: ['Move', 'Transfer out'],
};

const dateField = page => page.getByLabel('Date and time', { exact: true });

async function pickCoin(page, symbol, label = 'Coin') {
  await page
    .getByRole('button', { name: new RegExp(`^${label}: (?!All coins)`) })
    .click();
  await field(page, 'Search by name or ticker').fill(symbol);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`(^Use ${symbol} | ${symbol}$)`) })
    .first()
    .click();
}

/** Fills the open form from a line such as `2025-05-01 buy 1 ETH 100000`. */
async function fillTrade(page, line, { fee, tds, exchange = 'WazirX' } = {}) {
  const { type, symbol, executedAt, quantity, priceInr } = input(line);
  for (const choice of TYPES[type]) {
    await radio(page, choice).click();
  }
  await pickCoin(page, symbol);
  await field(page, 'Quantity').fill(quantity);
  await field(page, 'Price per unit (₹)').fill(priceInr);
  await dateField(page).fill(executedAt.slice(0, 16));
  await field(page, 'Exchange').fill(exchange);
  await field(page, 'Fee (₹)').fill(String(fee ?? ''));
  await field(page, 'TDS deducted (₹)').fill(String(tds ?? ''));
}

/** From a screen with an "Add trade" button, and back to it. */
async function addTrade(page, line, options) {
  await button(page, 'Add trade').first().click();
  await fillTrade(page, line, options);
  await button(page, 'Save trade').click();
  await expect(button(page, 'Save trade')).toBeHidden();
}

module.exports = { addTrade, dateField, fillTrade, pickCoin };
