import { readFileSync } from 'node:fs';
import {
  appWith,
  kindsOf,
  leadOf,
  listOf,
  openOf,
  payableOf,
  shown,
} from '../../../jest/checks';
import { importFile } from '../../../scripts/report/importFile';

const HEADER = 'Date,Side,Coin,Exchange,Quantity,Price';

function bring(app, name, text, choices) {
  app.files.toPick.push({ name, bytes: Buffer.from(text) });
  return importFile(app, choices);
}
const bringRows = (app, name, rows, offset = 330) =>
  bring(app, name, [HEADER, ...rows, ''].join('\n'), {
    offsets: { generic: offset },
  });

describe('a buy that comes after its sale', () => {
  const SALE = '2025-06-01 09:00:00,sell,ETH,Giottus,1,11000';
  const buyAt = time => `${time},buy,ETH,Giottus,1,10000`;

  test.each([
    ['sales.csv', 0, '2025-06-01 12:00:00', 330],
    ['buys.csv', 330, '2025-06-01 08:00:00', 0],
    ['buys.csv', 720, '2025-06-01 15:00:00', 330],
  ])('is put right by reading %s at %d', async (name, offset, time, read) => {
    const app = await appWith([]);
    await bringRows(app, 'buys.csv', [buyAt(time)], read);
    await bringRows(app, 'sales.csv', [SALE]);
    const [check] = openOf(app);
    const { fix, effects } = await leadOf(app);
    expect(fix).toMatchObject({ file: { fileName: name }, offset });
    expect(shown(effects)).toEqual(['2025 payable 3432 > 312', 'ETH 1 > 0']);

    const { value } = await app.checks.fix(check, fix);
    expect([openOf(app), payableOf(app)]).toEqual([[], '312']);
    await app.ledger.undo(value);
    expect(payableOf(app)).toBe('3432');
  });

  test('is no evidence in the same file, or over a day later', async () => {
    const together = await appWith([]);
    await bringRows(together, 'a.csv', [SALE, buyAt('2025-06-01 12:00:00')]);
    const apart = await appWith([]);
    await bringRows(apart, 'buys.csv', [buyAt('2025-06-02 09:00:01')]);
    await bringRows(apart, 'sales.csv', [SALE]);
    expect([await leadOf(together), await leadOf(apart)]).toEqual([
      undefined,
      undefined,
    ]);
  });
});

test('a left-out row counts from its year on, and leads its coin’s problem', async () => {
  const app = await appWith(['2025-07-01 sell 1 BTC 900']);
  await bringRows(app, 'a.csv', [
    '2024-06-01 09:00:00,buy,ETH,Giottus,one,10000',
    '2025-06-01 09:00:00,sell,ETH,Giottus,1,11000',
  ]);
  expect(kindsOf(app, { year: 2023 })).toEqual([]);
  expect(kindsOf(app, { year: 2024 })).toEqual(['left_out']);
  expect(listOf(app, { year: 2025 }).count).toBe(3);
  expect(kindsOf(app, { coinId: 'bitcoin' })).toEqual(['missing_buy_history']);

  const [ether, bitcoin, leftOut] = openOf(app);
  expect((await leadOf(app, ether)).unfinished.id).toBe(leftOut.id);
  expect(await leadOf(app, bitcoin)).toBeUndefined();
  await app.checks.mark(leftOut);
  expect(await leadOf(app, ether)).toBeUndefined();
});

test('a missing file leads the problems of its exchange', async () => {
  const app = await appWith([]);
  const name = 'coindcx-order-history.csv';
  await bring(app, name, readFileSync(`samples/${name}`, 'utf8'));
  const { year } = openOf(app).find(({ kind }) => kind === 'missing_file');
  await bringRows(app, 'a.csv', [
    `${year}-12-01 09:00:00,sell,QWZX,CoinDCX,1,11000`,
    `${year}-12-01 09:00:00,sell,QWZY,Giottus,1,11000`,
  ]);
  const leadFor = symbol =>
    leadOf(
      app,
      openOf(app).find(check => check.symbol === symbol),
    );
  expect((await leadFor('QWZX')).unfinished.kind).toBe('missing_file');
  expect(await leadFor('QWZY')).toBeUndefined();
});
