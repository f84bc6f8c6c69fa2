import fc from 'fast-check';
import { anyTrade, ledgerOf } from '../../../jest/anyLedger';
import { clockAt, startApp, tradesOf } from '../../../jest/app';
import { trade } from '../../../jest/ledger';
import { CACHE_TABLES, dump } from '../../../jest/storage';
import { MAX_TRADES, passesSizeLimit } from '../../core/entitlements';
import { writeSummary } from '../../core/fifo';

const each = anyTrade({ hours: 120 });
const place = fc.noBias(fc.nat());
const at = (trades, index) => trades[index % trades.length];
const payment = amountInr => ({
  id: 'p',
  taxYear: 2025,
  paidOn: '2025-06-15',
  amountInr,
});

/** Each gives a change from the stored trades. */
const anyChange = fc.oneof(
  each.map(added => () => ({ put: { trades: [added] } })),
  fc.tuple(place, each).map(([index, fields]) => trades => ({
    put: { trades: [{ ...fields, id: at(trades, index).id }] },
  })),
  fc.array(place, { maxLength: 5 }).map(places => trades => ({
    remove: { trades: places.map(index => at(trades, index).id) },
  })),
  fc.constant(trades => ({
    put: { trades: trades.map(one => ({ ...one, coinId: 'bitcoin' })) },
  })),
  fc
    .nat(3)
    .map(
      rupees => () =>
        rupees
          ? { put: { payments: [payment(`${rupees}`)] } }
          : { remove: { payments: ['p'] } },
    ),
  ledgerOf(each).map(others => trades => ({
    clear: true,
    put: {
      trades: [...trades.slice(0, 200), ...others],
      usage: [{ id: 'imports', used: others.length }],
    },
  })),
);

const anyRun = fc.array(
  fc.record({
    change: anyChange,
    undoes: fc.boolean(),
    restarts: fc.nat(4).map(n => n === 4),
  }),
  { minLength: 6, maxLength: 6 },
);

const summariesOf = ({ ledger }) =>
  Array.from(ledger.getState().coins.values(), writeSummary).sort();

test(
  'an undo restores the ledger exactly, and stored summaries always equal a fresh replay',
  () =>
    fc.assert(
      fc.asyncProperty(ledgerOf(each, 300, 400), anyRun, async (first, run) => {
        const app = await startApp();
        await app.ledger.change({ put: { trades: first } });
        for (const { change, undoes, restarts } of run) {
          const before = await dump(app);
          const { tables } = app.ledger.getState();
          const trades = await tradesOf(app);
          if (restarts) {
            await app.ledger.open();
          }
          const { value: undo } = await app.ledger.change(change(trades));
          if (undoes) {
            await app.ledger.undo(undo);
            expect(await dump(app)).toEqual(before);
            expect(app.ledger.getState().tables).toEqual(tables);
          }
        }
        const fresh = await startApp();
        await fresh.ledger.change({ put: { trades: await tradesOf(app) } });
        expect(await dump(app, CACHE_TABLES)).toEqual(
          await dump(fresh, CACHE_TABLES),
        );
        expect(summariesOf(app)).toEqual(summariesOf(fresh));
      }),
      { seed: 2026, numRuns: 40, endOnFailure: true },
    ),
  180_000,
);

test('an undo leaves alone what was edited since, and does nothing a second time', async () => {
  const app = await startApp();
  const [kept, edited] = [
    trade('2025-05-01 buy 1 ETH 1'),
    trade('2025-05-02 buy 2 ETH 1'),
  ];
  const put = (...trades) => app.ledger.change({ put: { trades } });
  await put(kept, edited);
  const moved = await put(
    { ...kept, exchange: 'A' },
    { ...edited, exchange: 'A' },
  );
  await put({ ...edited, exchange: 'B' });
  await app.ledger.undo(moved.value);
  const exchanges = async () => (await tradesOf(app)).map(one => one.exchange);
  expect(await exchanges()).toEqual(['WazirX', 'B']);
  await app.ledger.undo(moved.value);
  expect(await exchanges()).toEqual(['WazirX', 'B']);
});

test('changes to one trade can be undone in turn, so a linked coin is never split', async () => {
  const app = await startApp();
  const trades = [
    trade('2025-05-01 buy 1 ZZQ 100'),
    trade('2025-05-02 sell 1 ZZQ 110'),
  ];
  await app.ledger.change({ put: { trades } });
  const before = await dump(app);
  const linked = await app.trades.link('custom:zzq', 'zzq');
  const deleted = await app.trades.remove(trades[0].id);
  await app.ledger.undo(deleted.value);
  await app.ledger.undo(linked.value);
  expect(await dump(app)).toEqual(before);
});

test('after a change that cannot be undone, an earlier undo brings nothing back', async () => {
  const app = await startApp();
  const gone = trade('2025-05-01 buy 1 ETH 1');
  await app.ledger.change({ put: { trades: [gone] } });
  const removed = await app.ledger.change({ remove: { trades: [gone.id] } });
  const twin = { ...gone, id: 'twin' };
  await app.ledger.act(({ commit }) =>
    commit({ put: { trades: [twin] } }, { undoable: 'nothing' }),
  );
  await app.ledger.undo(removed.value);
  expect(await tradesOf(app)).toEqual([twin]);
});

test('a clock set back still stamps later than all that is stored', async () => {
  const clock = clockAt('2026-01-01T00:00:00.000Z');
  const app = await startApp({ clock });
  const stored = trade('2025-05-01 buy 1 ETH 1');
  await app.ledger.change({ put: { trades: [stored] } });
  await app.ledger.open();
  expect(await app.ledger.act(async ({ now, stamp }) => [now, stamp])).toEqual([
    clock.instant,
    '2030-01-01T00:00:00.001Z',
  ]);
});

test('the size limit refuses only what would add trades past it', async () => {
  const holding = tradeCount => new Map([['', { tradeCount }]]);
  expect(passesSizeLimit(holding(MAX_TRADES - 1), 1)).toBe(false);
  expect(passesSizeLimit(holding(MAX_TRADES), 1)).toBe(true);
  expect(passesSizeLimit(holding(2 * MAX_TRADES), 0)).toBe(false);

  const { ledger } = await startApp();
  const trades = Array(MAX_TRADES + 1).fill(trade('2025-05-01 buy 1 ETH 1'));
  expect(
    await ledger.act(({ commit }) =>
      commit({ put: { trades } }, { limitSize: true }),
    ),
  ).toEqual({
    status: 'failed',
    fault: 'ledgerFull',
  });
});
