import fc from 'fast-check';
import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  checksOf,
  csv,
  exportOf,
  importInto,
  leftOutOf,
  restoreInto,
  startPhone,
} from '../../../jest/imports';

const SEEDED = { seed: 1207, numRuns: 40 };
const HEADER = 'date,type,coin,exchange,quantity,price,fee,fee currency,status';
const FIXED = {
  anyMonthRates: { USDT: '88', BNB: '50000', BTC: '8000000', ETH: '200000' },
};

// Few values, so that equal rows and shared minutes are common.
const rowOf = ({ coins, types, statuses, quantities }) =>
  fc
    .tuple(
      fc.constantFrom('2021-11-03', '2025-03-31', '2025-04-01', '2025-07-09'),
      fc.constantFrom('10:00:00', '10:00:30', '23:59:59'),
      fc.constantFrom(...types),
      fc.constantFrom(...coins),
      fc.constantFrom('WazirX', 'ZebPay'),
      fc.constantFrom(...quantities),
      fc.constantFrom('3', '40.5'),
      fc.constantFrom(',', '0.01,INR', '0.0000001,BNB'),
      fc.constantFrom(...statuses),
    )
    .map(([date, time, ...rest]) => [`${date} ${time}`, ...rest].join());

const SOUND = {
  coins: ['MATIC', 'POL', 'BTT', 'LUNA', 'QWZX', 'ADA/USDT', 'XRP/USDT'],
  types: ['buy', 'buy', 'sell', 'deposit', 'withdrawal', 'staking'],
  statuses: ['filled'],
  quantities: ['2', '126.88372093023256'],
};
const UNTIDY = {
  coins: [...SOUND.coins, 'INR', 'DOGE/SHIB', 'ETH'],
  types: [...SOUND.types, 'gift', 'lost'],
  statuses: ['filled', 'filled', 'filled', 'open', 'frobbed'],
  quantities: [...SOUND.quantities, '2', 'x'],
};

/** Oldest first, and some rows twice. */
const history = kinds =>
  fc
    .array(fc.tuple(rowOf(kinds), fc.integer({ min: 1, max: 2 })), {
      minLength: 1,
      maxLength: 15,
    })
    .map(rows => rows.flatMap(([row, times]) => Array(times).fill(row)).sort());

/** Two exports of one history, for periods that overlap. */
const periods = fc
  .tuple(history(SOUND), fc.nat(), fc.nat())
  .map(([rows, a, b]) => {
    const timeAt = place => rows[place % rows.length].slice(0, 19);
    const [from, to] = [timeAt(a), timeAt(b)].sort();
    return [
      csv(HEADER, ...rows.filter(row => row.slice(0, 19) <= to)),
      csv(HEADER, ...rows.filter(row => row >= from)),
    ];
  });

const figuresOf = async app =>
  (await tradesOf(app))
    .map(
      ({
        executedAt,
        type,
        label,
        coinId,
        exchange,
        quantity,
        priceInr,
        feeInr,
      }) =>
        [
          executedAt,
          type,
          label,
          coinId,
          exchange,
          quantity,
          priceInr,
          feeInr,
        ].join(),
    )
    .sort();

async function phoneWith(...files) {
  const app = await startPhone();
  const batches = [];
  for (const file of files) {
    batches.push((await importInto(app, file, FIXED)).batchId);
  }
  return { app, batches };
}

const holds = (...parts) => fc.assert(fc.asyncProperty(...parts), SEEDED);

test('every row is new, a duplicate, skipped or left out, and the left-out ones are stored', () =>
  holds(history(UNTIDY), history(UNTIDY), async (earlier, rows) => {
    const { app } = await phoneWith(csv(HEADER, ...earlier));
    const { added, duplicates, skipped, errors } = await importInto(
      app,
      csv(HEADER, ...rows),
    );
    expect(added + duplicates + skipped.length + errors.length).toBe(
      rows.length,
    );
    const stored = (await leftOutOf(app)).flatMap(group => group.rows).length;
    expect(stored).toBeGreaterThanOrEqual(errors.length);
    expect(checksOf(app).reduce((sum, check) => sum + check.rows, 0)).toBe(
      stored,
    );
  }));

test('importing a file again, in any zone, adds only the rows that were left out or deleted', () =>
  holds(
    history(UNTIDY),
    fc.nat(),
    fc.constantFrom(330, 0, 480),
    async (rows, place, offset) => {
      const app = await startPhone();
      const file = csv(HEADER, ...rows);
      const first = await importInto(app, file);
      const trades = await tradesOf(app);
      const deleted = trades.length > 0 ? 1 : 0;
      if (deleted) {
        await app.trades.remove(trades[place % trades.length].id);
      }
      const anyMonthRates = { SHIB: '1' };
      const again = await importInto(app, file, {
        anyMonthRates,
        offsets: { generic: offset },
      });
      expect(again.duplicates).toBe(first.added - deleted);
      expect(again.added).toBe(
        deleted + first.errors.length - again.errors.length,
      );
      expect((await leftOutOf(app)).flatMap(group => group.rows)).toHaveLength(
        again.errors.length,
      );
    },
  ));

test('overlapping files give the same trades in any order, together or through a merge', () =>
  holds(periods, async ([a, b]) => {
    const expected = await figuresOf((await phoneWith(a, b)).app);
    expect(await figuresOf((await phoneWith(b, a)).app)).toEqual(expected);
    expect(await figuresOf((await phoneWith([b, a])).app)).toEqual(expected);
    const { app, batches } = await phoneWith(a);
    await restoreInto(app, await backupOf((await phoneWith(b)).app));
    expect(await figuresOf(app)).toEqual(expected);
    await app.imports.undo(batches[0]);
    expect(await figuresOf(app)).toEqual(
      await figuresOf((await phoneWith(b)).app),
    );
  }));

test('undoing one of two overlapping files leaves what the other alone would give', () =>
  holds(periods, fc.constantFrom(0, 1), async (files, undone) => {
    const { app, batches } = await phoneWith(...files);
    await app.imports.undo(batches[undone]);
    const alone = await phoneWith(files[1 - undone]);
    expect(await figuresOf(app)).toEqual(await figuresOf(alone.app));
  }));

test('export then import changes nothing, in the same app or an empty one', () =>
  holds(history(SOUND), async rows => {
    const { app } = await phoneWith(csv(HEADER, ...rows));
    const trades = await tradesOf(app);
    const exported = await exportOf(app);
    await importInto(app, exported);
    expect(await tradesOf(app)).toEqual(trades);

    const { app: empty, batches } = await phoneWith(exported, exported);
    expect(await tradesOf(empty)).toEqual(
      trades.map(trade => ({ ...trade, importBatchId: batches[0] })),
    );
  }));
