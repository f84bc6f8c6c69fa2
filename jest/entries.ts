import { clockAt, startApp, tradesOf } from './app';
import { input } from './ledger';

/** A swap from a line such as `2025-05-01 1000 USDT 0.5 ETH 88000`. */
export function swap(line, fields) {
  const [date, given, from, received, to, valueInr] = line.split(' ');
  return input(`${date} swap ${given} ${from}`, {
    otherCoinId: input(`${date} buy 1 ${to}`).coinId,
    otherSymbol: to,
    otherQuantity: received,
    valueInr,
    ...fields,
  });
}

/** A move from WazirX, from a line such as `2025-05-01 1 ETH Ledger 0.996`. */
export function move(line, fields) {
  const [date, sent, coin, otherExchange, otherQuantity = ''] = line.split(' ');
  return input(`${date} move ${sent} ${coin}`, {
    otherExchange,
    otherQuantity,
    ...fields,
  });
}

/** An app in which these entries, or lines, were typed in turn. */
export async function startWith(entries = [], options) {
  const app = await startApp({
    clock: clockAt('2026-01-01T00:00:00.000Z'),
    ...options,
  });
  for (const entry of entries) {
    const typed = typeof entry === 'string' ? input(entry) : entry;
    expect(await app.trades.save(typed)).toMatchObject({ status: 'done' });
  }
  return app;
}

/** Stores the trades as one imported row, the first as its main side. */
export async function storeImported(
  app,
  trades,
  roles = ['main', 'other', 'fee'],
) {
  const eventId = trades[0].id;
  await app.ledger.change({
    put: {
      trades: trades.map((trade, index) => ({
        ...trade,
        eventId,
        role: roles[index],
        source: 'import',
        rateSource: 'nearby',
      })),
    },
  });
  return (await tradesOf(app)).filter(trade => trade.eventId === eventId);
}
