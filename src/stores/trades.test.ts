import { clockAt, startApp } from '../../jest/app';
import { input } from '../../jest/ledger';
import { heldCoins } from '../core/entitlements';

const start = options =>
  startApp({ clock: clockAt('2026-01-01T00:00:00.000Z'), ...options });
const stored = app => app.ledger.getState().trades;
const book = (app, coinId) => app.ledger.getState().books.get(coinId);
const held = app => heldCoins(app.ledger.getState().books);
const idsOf = trades => new Set(trades.map(trade => trade.id));
const add = (app, line, fields) => app.trades.save(input(line, fields));
const blocked = limit => ({ status: 'blocked', limit });

async function startWith(lines, options) {
  const app = await start(options);
  for (const line of lines) {
    expect((await add(app, ...[line].flat())).status).toBe('done');
  }
  return app;
}

/** What the database holds, rather than what memory does. */
async function reopened(app) {
  await app.ledger.open();
  return stored(app);
}

const coins = count =>
  Array.from({ length: count }, (_, n) => `2025-05-01 buy 10 C${n} 100`);

const FIFO = [
  '2025-05-01 buy 1 ETH 100000',
  '2025-06-01 buy 1 ETH 200000',
  '2025-07-01 sell 1 ETH 250000',
];
const gain = app => book(app, 'ethereum').years.get(2025).gains.toFixed();

describe('saving', () => {
  test('stores amounts as people type them', async () => {
    const app = await startWith(['2025-05-01 buy 0.01 BTC ₹50,00,000']);
    expect(await reopened(app)).toMatchObject([{ priceInr: '5000000' }]);
  });

  test('names each bad field and stores nothing', async () => {
    const app = await start();
    expect(await add(app, '2026-01-02 buy 0 ETH -1')).toEqual({
      status: 'invalid',
      errors: { executedAt: 'future', quantity: 'zero', priceInr: 'negative' },
    });
    expect(await reopened(app)).toEqual([]);
  });

  test('an edit replaces the trade and its tax', async () => {
    const app = await startWith(FIFO);
    const [editing] = stored(app);
    await app.trades.save({ ...editing, priceInr: '50000' }, { editing });
    expect(gain(app)).toBe('200000');
    expect(await reopened(app)).toHaveLength(3);
  });
});

describe('the limit on coins', () => {
  test('allows the 10th, refuses the 11th, and allows more of a held one', async () => {
    const app = await startWith(coins(10));
    expect(await add(app, FIFO[0])).toEqual(blocked('coins'));
    expect(await reopened(app)).toHaveLength(10);
    expect((await add(app, '2025-06-01 buy 1 C0 100')).status).toBe('done');
  });

  test('refuses an edit that makes an 11th', async () => {
    const app = await startWith([...coins(10), '2025-06-01 buy 1 C0 100']);
    expect(
      await app.trades.save(input(FIFO[0]), { editing: stored(app)[10] }),
    ).toEqual(blocked('coins'));
  });

  test('does not count dust', async () => {
    const app = await startWith([...coins(10), '2025-06-01 sell 9.99 C0 100']);
    expect((await add(app, FIFO[0])).status).toBe('done');
    expect(await add(app, '2025-07-01 buy 5 C0 100')).toEqual(blocked('coins'));
  });

  test('never refuses a delete or an undo', async () => {
    const app = await startWith([
      ...coins(10),
      '2025-06-01 sell 10 C0 100',
      FIFO[0],
    ]);
    await app.trades.remove(stored(app).at(-1).id);
    expect(held(app)).toBe(11);
    const { value } = await app.trades.remove(stored(app)[0].id);
    await app.trades.undo(value);
    expect(held(app)).toBe(11);
  });

  test('a lapse keeps 15 coins editable and refuses a 16th', async () => {
    const app = await startWith(coins(15), { isPro: true });
    await app.services.billing.script({ isPro: false });
    await app.pro.refresh();
    expect(held(app)).toBe(15);
    expect((await add(app, '2025-06-01 buy 1 C14 90')).status).toBe('done');
    expect((await add(app, '2025-06-02 sell 1 C3 90')).status).toBe('done');
    expect(await add(app, FIFO[0])).toEqual(blocked('coins'));
  });
});

describe('edits and their undo', () => {
  test('a delete is undone whole, and only once', async () => {
    const app = await startWith(FIFO);
    const before = stored(app);
    const { value } = await app.trades.remove(before[0].id);
    expect(gain(app)).toBe('50000');
    await app.trades.undo(value);
    await app.trades.undo(value);
    expect(gain(app)).toBe('150000');
    expect(await reopened(app)).toEqual(before);
  });

  test('many are deleted together', async () => {
    const app = await startWith(FIFO, { isPro: true });
    const [first, ...rest] = stored(app);
    await app.trades.removeMany(idsOf(rest));
    expect(await reopened(app)).toEqual([first]);
  });

  test('undoing a move spares a trade that was edited since', async () => {
    const app = await startWith(FIFO, { isPro: true });
    const moved = await app.trades.move(idsOf(stored(app)), ' CoinDCX ');
    expect([...book(app, 'ethereum').balances.keys()]).toEqual(['coindcx']);
    const [editing] = stored(app);
    await app.trades.save({ ...editing, note: 'Checked' }, { editing });
    await app.trades.undo(moved.value);
    expect(await reopened(app)).toMatchObject([
      { exchange: 'CoinDCX', note: 'Checked' },
      { exchange: 'WazirX' },
      { exchange: 'WazirX' },
    ]);
  });

  test('linking gives a listed coin’s sale the unlisted buy’s cost', async () => {
    const app = await startWith([[FIFO[0], { coinId: 'custom:eth' }], FIFO[2]]);
    expect(gain(app)).toBe('250000');
    const { value } = await app.trades.link('custom:eth', 'ethereum');
    expect(gain(app)).toBe('150000');
    expect(book(app, 'custom:eth')).toBeUndefined();
    await app.trades.undo(value);
    expect(gain(app)).toBe('250000');
  });
});

test('a free user’s Pro actions are refused and change nothing', async () => {
  const app = await startWith(FIFO);
  const before = stored(app);
  const { trades } = app;
  expect(await trades.removeMany(idsOf(before))).toEqual(blocked('bulkEdit'));
  expect(await trades.move(idsOf(before), 'X')).toEqual(blocked('bulkEdit'));
  expect(await trades.repeat(before[0])).toEqual(blocked('repeatTrade'));
  expect(await trades.exportCsv({})).toEqual(blocked('exportTrades'));
  expect(await reopened(app)).toEqual(before);
  expect(app.files.shared).toEqual([]);
});

describe('export', () => {
  test('holds the filtered trades, with the year cut in India time', async () => {
    const app = await startWith(
      [
        '2025-03-31T23:59:59 buy 1 ETH 1',
        ['2025-04-01T00:00 buy 2 ETH 2', { note: '=1+1' }],
        ['2025-04-02 buy 3 ETH 3', { exchange: 'CoinDCX' }],
        '2025-04-03 buy 4 BTC 4',
      ],
      { isPro: true },
    );
    const filter = { coinId: 'ethereum', exchangeKey: 'wazirx', year: 2025 };
    await app.trades.exportCsv(filter);
    expect(app.files.shared[0].text).toBe(
      'date,type,coin,exchange,quantity,price,fee,tds,note\r\n' +
        '2025-04-01 00:00:00+05:30,buy,ETH,WazirX,2,2,0,0,"\'=1+1"\r\n',
    );
  });

  test('imports back to the same totals', async () => {
    const app = await startWith(
      [
        '2021-05-01 buy 5000 BTT 0.0004',
        ['2025-05-01 buy 1 ETH 200000', { feeInr: '12.5', note: 'a, "b"\nc' }],
        '2025-05-01 buy 1 ETH 100000',
        '2025-05-01 buy 1 ETH 100000',
        '2025-05-02T10:00:00.250 transfer_out 1 ETH',
        ['2025-05-03 transfer_in 1 ETH', { exchange: '-Cold, wallet' }],
        ['2025-05-04 buy 1 ABC 10', { coinId: 'first-abc' }],
        ['2025-05-05 buy 1 ABC 500', { coinId: 'second-abc' }],
        ['2025-05-06 sell 1 ABC 600', { coinId: 'second-abc' }],
        ...['GUSD', 'FRXUSD', 'EINR', 'ABINR', '1INCH', 'LUNA', 'LUNC'].map(
          ticker => `2025-05-07 buy 1 ${ticker} 80`,
        ),
        '2025-06-01 sell 4000 BTT 0.001',
        ['2025-07-01 sell 1.5 ETH 250000', { tdsInr: '3750' }],
      ],
      { isPro: true },
    );
    await app.trades.exportCsv({});
    const { name, text } = app.files.shared[0];

    const fresh = await start();
    fresh.files.toPick.push({ name, bytes: Buffer.from(text) });
    const picked = await fresh.imports.pick();
    const preview = await fresh.imports.preview(picked.value);
    await fresh.imports.confirm(preview.value);

    const figures = ({ ledger }) =>
      Array.from(ledger.getState().books.values(), coin =>
        JSON.stringify([
          coin.symbol.replace(/\.2$|(?<=BTT)C$/, ''),
          coin.quantity,
          coin.cost,
          [...coin.balances],
          [...coin.years].map(([year, totals]) => [
            year,
            { ...totals, disposals: totals.disposals.length },
          ]),
          coin.trades.map(trade => [trade.executedAt, trade.note]),
        ]),
      ).sort();
    expect(figures(fresh)).toEqual(figures(app));
  });
});
