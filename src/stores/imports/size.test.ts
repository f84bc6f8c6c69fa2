import {
  csv,
  holdingsOf,
  importInto,
  previewOf,
  SHORT,
  startPhone,
} from '../../../jest/imports';

jest.mock('../../core/entitlements/size', () => {
  const { tradeCount } = require('../../core/trades');
  return {
    MAX_TRADES: 4,
    passesSizeLimit: (coins, added) =>
      added > 0 && tradeCount(coins) + added > 4,
  };
});

test('swaps that would pass the ledger’s limit are refused before their trades are made, and duplicates are not', async () => {
  const app = await startPhone();
  const swaps = (...days) =>
    csv(SHORT, ...days.map(day => `2025-05-0${day},buy,ADA/USDT,1,1`));
  await importInto(app, swaps(1, 2));
  const preview = await previewOf(app, swaps(2, 3));
  expect(preview).toMatchObject({ passesSizeLimit: true, trades: [] });
  expect(await app.imports.confirm(preview)).toEqual({
    status: 'failed',
    fault: 'ledgerFull',
  });
  expect(await importInto(app, swaps(1, 2))).toMatchObject({ duplicates: 2 });
  expect(holdingsOf(app)).toEqual({ cardano: '2 for 170.5' });
});
