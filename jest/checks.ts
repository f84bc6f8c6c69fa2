import { thingsToCheck } from '../src/core/checks';
import { choicesFor, yearTax } from '../src/core/tax';
import { clockAt, startApp } from './app';
import { trade } from './ledger';

export const NOW = '2026-01-10T04:30:00.000Z';

/** A free user's app with these trades: each a stored one, or a line. */
export async function appWith(lines, tables = {}, options = {}) {
  const app = await startApp({ clock: clockAt(NOW), ...options });
  const trades = lines.map(line =>
    typeof line === 'string' ? trade(line) : line,
  );
  await app.ledger.change({ put: { trades, ...tables } });
  return app;
}

export const on = (exchange, line, fields = {}) =>
  trade(line, { exchange, ...fields });

export const listOf = (app, scope) =>
  thingsToCheck(app.ledger.getState(), scope);
export const openOf = (app, scope) => listOf(app, scope).open;
export const kindsOf = (app, scope) => openOf(app, scope).map(one => one.kind);

export async function leadOf(app, check = openOf(app)[0]) {
  const { status, value } = await app.checks.lead(check);
  expect(status).toBe('done');
  return value;
}

export function taxOf(app, year = 2025) {
  const { coins, tables } = app.ledger.getState();
  return yearTax(coins, year, choicesFor(tables.yearChoices, year));
}
export const payableOf = (app, year) =>
  taxOf(app, year).liability.payable.toFixed();
export const heldOf = (app, coinId) =>
  app.ledger.getState().coins.get(coinId)?.quantity.toFixed() ?? '0';

/** A fix's effects as lines such as `2025 payable 312 > 0`. */
export const shown = ({ figures, holdings }) =>
  [
    ...figures.map(one => [`${one.year} ${one.figure}`, one]),
    ...holdings.map(one => [one.symbol, one]),
  ].map(([name, { before, after }]) => `${name} ${before} > ${after}`);
