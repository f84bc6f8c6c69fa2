import { importFile } from '../scripts/report/importFile';
import { thingsToCheck } from '../src/core/checks';
import { yearTax } from '../src/core/tax';
import { editedTrade } from '../src/core/trades';
import { clockAt, startApp, tradesOf } from './app';

export const GENERIC = 'date,type,coin,exchange,quantity,price,fee,tds,note';
export const SHORT = 'date,type,coin,quantity,price';
export const BINANCE = 'Date(UTC),Pair,Side,Price,Executed,Amount,Fee';
export const P2P =
  'Order Number,Order Type,Asset,Fiat Type,Total Price,Price,Quantity,Status,Created Time';
export const CHANGES = 'User_ID,UTC_Time,Account,Operation,Coin,Change,Remark';
export const WAZIRX = 'Date,Market,Price,Volume,Total,Trade,Fee Currency,Fee';
export const ORDERS =
  'Order ID,Market,Pair,Total Quantity,Remaining Quantity,Price Per Unit,Avg Price,Fee Amount,Total Tds INR,Side,Order Type,Status,Exchange code,Created At,Updated At';
export const INSTA =
  'Order ID,Currency,Side,Total Quantity,Price Per Unit,Total Amount,TDS Amount,Status,Created At,Updated At';

export const csv = (...lines) => ({
  name: 'trades.csv',
  bytes: Buffer.from(`${lines.join('\n')}\n`),
});

let phones = 0;

/** An app with Pro on 1 January 2027, whose ids no other app has. */
export function startPhone(options) {
  const clock = clockAt('2027-01-01T00:00:00.000Z');
  const { newId } = clock;
  const phone = ++phones;
  clock.newId = () => `${newId()}-${phone}`;
  return startApp({ isPro: true, clock, ...options });
}

/** Imports one file, or several picked together. */
export function importInto(app, files, choices) {
  app.files.toPick.push(...[files].flat());
  return importFile(app, choices);
}

export const previewOf = async (app, files, choices) =>
  (await app.imports.preview([files].flat(), choices)).value;

/** By coin id: the quantity and its cost. */
export const holdingsOf = app =>
  Object.fromEntries(
    Array.from(app.ledger.getState().coins.values())
      .filter(({ quantity }) => !quantity.isZero())
      .map(({ coinId, quantity, cost }) => [coinId, `${quantity} for ${cost}`]),
  );

export const taxOf = (app, year = 2025) =>
  yearTax(app.ledger.getState().coins, year).liability.levy.toFixed();

export const checksOf = (app, year) =>
  thingsToCheck(app.ledger.getState(), { year }).open.filter(
    ({ atStake }) => atStake === null,
  );

export const read = async (app, job) =>
  (await app.ledger.act(async turn => ({ value: await job(turn) }))).value;

export const leftOutOf = app => read(app, turn => app.imports.leftOut(turn));

export const idsOf = group => group.rows.map(({ id }) => id);

export async function editTrade(app, isIt, fields) {
  const trade = (await tradesOf(app)).find(isIt);
  await app.ledger.act(({ commit, stamp }) =>
    commit({
      put: { trades: [editedTrade(trade, { ...trade, ...fields }, stamp)] },
    }),
  );
}

async function sent(app, sending) {
  await sending;
  const { name, text } = app.files.shared.pop();
  return { name, bytes: Buffer.from(text) };
}

export const exportOf = (app, filter = {}) =>
  sent(app, app.trades.exportCsv(filter));

export const backupOf = app => sent(app, app.backup.send('save'));

export async function restoreInto(app, file, mode = 'merge') {
  app.files.toPick.push(file);
  return (await app.backup.restore((await app.backup.pick()).value, mode))
    .value;
}
