import { tradesOf } from '../../jest/app';
import { move, startWith, storeImported, swap } from '../../jest/entries';
import { input, trade } from '../../jest/ledger';
import { heldCoins } from '../core/entitlements';
import { entryOfEvent, KINDS } from '../core/trades';

const coin = (app, coinId) => app.ledger.getState().coins.get(coinId);
const totals = (app, coinId = 'ethereum') =>
  coin(app, coinId).years.get(2025).totals;
const gain = (app, coinId) => totals(app, coinId).gains.toFixed();
const held = app => heldCoins(app.ledger.getState().coins);
const balances = app =>
  Array.from(coin(app, 'ethereum').balances, each => each.join(' ')).sort();
const eventsOf = trades => new Set(trades.map(each => each.eventId));
const add = (app, line, fields) => app.trades.save(input(line, fields));
const blocked = limit => ({ status: 'blocked', limit });
const PRO = { isPro: true };

/** Opens the trade's event in the form, and saves it with these changes. */
async function edit(app, editing, changes) {
  const event = (await tradesOf(app)).filter(
    each => each.eventId === editing.eventId,
  );
  return app.trades.save({ ...entryOfEvent(event), ...changes }, { editing });
}

const coins = count =>
  Array.from({ length: count }, (_, n) => `2025-05-01 buy 10 C${n} 100`);

const FIFO = [
  '2025-05-01 buy 1 ETH 100000',
  '2025-06-01 buy 1 ETH 200000',
  '2025-07-01 sell 1 ETH 250000',
];

describe('saving', () => {
  test('stores amounts as people type them', async () => {
    const app = await startWith(['2025-05-01 buy 0.01 BTC ₹50,00,000']);
    expect(await tradesOf(app)).toMatchObject([{ priceInr: '5000000' }]);
  });

  test.each([
    [
      input('2026-01-02 buy 0 ETH -1'),
      { executedAt: 'future', quantity: 'zero', priceInr: 'negative' },
    ],
    [
      input('2025-05-01 sell 1 ETH 20000', { tdsInr: '50000' }),
      { tdsInr: 'aboveValue' },
    ],
    [
      swap('2025-05-01 1 ETH 9 SOL 20000', { tdsInr: '50000' }),
      { tdsInr: 'aboveValue' },
    ],
    [
      swap('2025-05-01 0 ETH x ETH 0'),
      {
        quantity: 'zero',
        otherQuantity: 'notANumber',
        otherCoinId: 'sameCoin',
        valueInr: 'zero',
      },
    ],
    [swap('2025-05-01 1e-39 ETH 1 SOL 100'), { valueInr: 'tooManyDigits' }],
    [swap('2025-05-01 1 ETH 1e-39 SOL 100'), { valueInr: 'tooManyDigits' }],
    [
      swap('2025-05-01 1 ETH 9 SOL 100', { feeQuantity: '1' }),
      { feeCoinId: 'required' },
    ],
    [
      move('2025-05-01 1 ETH wazirX 1.1'),
      { otherExchange: 'sameExchange', otherQuantity: 'aboveSent' },
    ],
    [
      input('2025-05-01 buy 1 ETH 1', { label: 'gift' }),
      { label: 'unknownLabel' },
    ],
  ])('names each bad field and stores nothing: %#', async (entry, errors) => {
    const app = await startWith();
    expect(await app.trades.save(entry)).toEqual({ status: 'invalid', errors });
    expect(await tradesOf(app)).toEqual([]);
  });

  test('a swap sells one coin and buys the other at one value', async () => {
    const app = await startWith([
      FIFO[0],
      swap('2025-06-01 1 ETH 3 SOL 1,30,000', { tdsInr: '1300' }),
    ]);
    expect(gain(app)).toBe('30000');
    expect(totals(app).tds.toFixed()).toBe('1300');
    expect(coin(app, 'solana').cost.toFixed()).toBe('130000');
  });

  test('a fee in a third coin sells that coin for the fee', async () => {
    const app = await startWith([
      FIFO[0],
      '2025-05-01 buy 1 BNB 50000',
      swap('2025-06-01 1 ETH 3 SOL 130000', {
        feeInr: '600',
        feeCoinId: 'binancecoin',
        feeSymbol: 'BNB',
        feeQuantity: '0.01',
      }),
    ]);
    expect(gain(app)).toBe('29400');
    expect(gain(app, 'binancecoin')).toBe('100');
  });

  test('a move keeps the cost, and writes off what did not arrive', async () => {
    const app = await startWith([
      FIFO[0],
      move('2025-06-01 1 ETH Ledger 0.9', { feeInr: '50' }),
    ]);
    expect(balances(app)).toEqual(['ledger 0.9']);
    expect(coin(app, 'ethereum').cost.toFixed()).toBe('90000');
    expect(totals(app).writtenOff.toFixed()).toBe('10000');
    expect(coin(app, 'ethereum').checks).toEqual([]);
  });

  test.each([
    ['reward', '150000', '50000'],
    ['airdrop', '150000', '50000'],
    ['payment', '150000', '50000'],
    ['taxed_gift', '150000', '50000'],
    ['gift_received', '150000', '0'],
    ['mined', '100000', '0'],
    ['gift_given', '0', '0'],
    ['lost', '0', '0'],
    ['fee', '0', '0'],
  ])('%s leaves a cost of %s and income of %s', async (kind, cost, income) => {
    const { type, label } = KINDS[kind];
    const app = await startWith([
      input(FIFO[0], { tdsInr: '1' }),
      input(`2025-06-01 ${type} 1 ETH 50000`, { label }),
    ]);
    expect(coin(app, 'ethereum').cost.toFixed()).toBe(cost);
    expect(totals(app).receivedIncome.toFixed()).toBe(income);
  });
});

test('the first real trade takes the sample’s place, and an edit does not', async () => {
  const app = await startWith();
  await app.sample.add();
  const sample = await tradesOf(app);
  await edit(app, sample[0], { note: 'Seen' });
  expect(await tradesOf(app)).toHaveLength(sample.length);
  await add(app, FIFO[0]);
  expect(await tradesOf(app)).toHaveLength(1);
});

describe('typed times', () => {
  const BUY = '2025-05-01T12:35:20 buy 1000 USDT 88';

  test.each([
    input('2025-05-01T12:35 sell 1000 USDT 89'),
    swap('2025-05-01T12:35 1000 USDT 1 ETH 89000'),
  ])('a $type typed into a buy’s minute goes after it', async entry => {
    const app = await startWith([BUY, entry]);
    expect(gain(app, 'tether')).toBe('1000');
  });

  test('so does one edited into that minute, or into that coin', async () => {
    const app = await startWith([
      '2025-05-01T09:00 sell 500 USDT 89',
      '2025-05-01T12:35 sell 500 USDC 89',
      BUY,
    ]);
    const [early, otherCoin] = await tradesOf(app);
    await edit(app, early, { executedAt: otherCoin.executedAt });
    await edit(app, otherCoin, { coinId: 'tether', symbol: 'USDT' });
    expect(gain(app, 'tether')).toBe('1000');
  });

  test('a corrected coin goes after that coin’s trade of the same instant', async () => {
    const app = await startWith([
      '2025-05-01 sell 1000 USDC 89',
      '2025-05-01 buy 1000 USDT 88',
    ]);
    await edit(app, (await tradesOf(app))[0], {
      coinId: 'tether',
      symbol: 'USDT',
    });
    expect(gain(app, 'tether')).toBe('1000');
  });

  test('a time changed and changed back keeps its seconds and its place', async () => {
    const app = await startWith([BUY, '2025-05-01T12:35:40 sell 1000 USDT 89']);
    const [buy] = await tradesOf(app);
    await edit(app, buy, {
      executedAt: '2025-05-01T12:35+05:30',
      note: 'Seen',
    });
    expect((await tradesOf(app))[0]).toMatchObject({
      executedAt: buy.executedAt,
      createdAt: buy.createdAt,
      note: 'Seen',
    });
  });
});

describe('editing an event', () => {
  const AT = '2025-06-01T12:35:20';
  // As an import makes them: the buy leads, and a third coin paid the fee.
  const feeInBnb = () => [
    trade(`${AT} buy 0.3 ETH 293333.3345678`),
    trade(`${AT} sell 1000.0000042 USDT 88`, {
      feeInr: '66.123456',
      tdsInr: '880',
    }),
    trade(`${AT} sell 0.0013 BNB 50864.1969`),
  ];
  const feeInEth = () => [
    trade(`${AT} buy 0.999 ETH 88000`, { feeInr: '88' }),
    trade(`${AT} sell 1000 USDT 88`),
  ];
  const figures = trades =>
    trades.map(each => ({ ...each, updatedAt: '', note: '' }));

  test('replaces a trade and its tax', async () => {
    const app = await startWith(FIFO);
    await edit(app, (await tradesOf(app))[0], { priceInr: '50000' });
    expect(gain(app)).toBe('200000');
    expect(await tradesOf(app)).toHaveLength(3);
  });

  test.each([feeInBnb, feeInEth])(
    'changes only what was changed: %p',
    async legs => {
      const app = await startWith();
      const event = await storeImported(app, legs());
      const { quantity } = entryOfEvent(event);
      await edit(app, event[1], {});
      await edit(app, event[0], { quantity: ` ${quantity}` });
      expect(await tradesOf(app)).toEqual(event);

      await edit(app, event[0], { note: 'Seen' });
      const noted = await tradesOf(app);
      expect(figures(noted)).toEqual(figures(event));
      expect(noted.every(({ note }) => note === 'Seen')).toBe(true);
    },
  );

  test('a new time or exchange reaches every trade, shown or not', async () => {
    const app = await startWith();
    const event = await storeImported(
      app,
      [...feeInBnb(), trade(`${AT} sell 1 WRX 20`)],
      ['main', 'other', 'fee', 'fee'],
    );
    const moved = {
      exchange: 'Binance',
      executedAt: '2025-06-02T00:00:00.000Z',
    };
    await edit(app, event[2], moved);
    expect(await tradesOf(app)).toMatchObject(
      event.map(({ id, role, priceInr }) => ({ id, role, priceInr, ...moved })),
    );
  });

  test('a new value reprices both sides, and a fee stays on its side', async () => {
    const app = await startWith();
    const [buy] = await storeImported(app, feeInEth());
    await edit(app, buy, { valueInr: '90000', feeInr: '90' });
    expect(await tradesOf(app)).toMatchObject([
      { priceInr: '90000', feeInr: '90', rateSource: 'typed' },
      { priceInr: '90', feeInr: '0', rateSource: 'typed' },
    ]);
    expect(coin(app, 'ethereum').cost.toFixed()).toBe('90000');
  });

  test('a swap of many coins keeps them all, and a new value is shared over them', async () => {
    const app = await startWith();
    const event = await storeImported(
      app,
      ['buy 1 BNB 60', 'sell 1 ADA 10', 'sell 1 XRP 20', 'sell 1 DOGE 30'].map(
        line => trade(`${AT} ${line}`),
      ),
      ['main', 'other', 'other', 'other'],
    );
    expect(entryOfEvent([...event].reverse())).toMatchObject({
      symbol: 'ADA',
      valueInr: '60',
    });
    await edit(app, event[3], { valueInr: '90' });
    expect((await tradesOf(app)).map(each => each.priceInr)).toEqual([
      '90',
      '15',
      '30',
      '45',
    ]);
  });

  test('a fee’s coin can be taken off', async () => {
    const app = await startWith();
    const event = await storeImported(app, feeInBnb());
    await edit(app, event[0], {
      feeCoinId: '',
      feeSymbol: '',
      feeQuantity: '',
    });
    expect(await tradesOf(app)).toEqual(event.slice(0, 2));
  });

  test('a move gains and loses its fee', async () => {
    const app = await startWith([FIFO[0], move('2025-06-01 1 ETH Ledger')]);
    const [, out] = await tradesOf(app);
    await edit(app, out, { otherQuantity: '0.99' });
    expect(balances(app)).toEqual(['ledger 0.99']);
    await edit(app, out, { otherQuantity: '1', otherExchange: 'Binance' });
    expect(balances(app)).toEqual(['binance 1']);
    expect(await tradesOf(app)).toHaveLength(3);
  });

  test('an event can become another kind, and keeps one main side', async () => {
    const app = await startWith();
    const [buy] = await storeImported(app, feeInEth());
    await edit(app, buy, { type: 'sell', priceInr: '89' });
    const [sale, ...rest] = await tradesOf(app);
    expect(rest).toEqual([]);
    expect(sale).toMatchObject({
      role: 'main',
      symbol: 'USDT',
      eventId: buy.eventId,
    });
    await edit(app, sale, { type: 'move', otherExchange: 'Ledger' });
    expect(
      (await tradesOf(app)).map(each => [each.role, each.type]).sort(),
    ).toEqual([
      ['main', 'transfer_out'],
      ['other', 'transfer_in'],
    ]);
  });

  test('a repeat is the same event at another time', async () => {
    const app = await startWith(
      [swap('2025-05-01 1 ETH 3 SOL 100000.01')],
      PRO,
    );
    const { value } = await app.trades.repeat(await tradesOf(app));
    expect(value.executedAt).toBeUndefined();
    await app.trades.save({ ...value, executedAt: '2025-06-01T10:00Z' });
    expect(coin(app, 'solana').cost.toFixed()).toBe('200000.02');
    expect(eventsOf(await tradesOf(app)).size).toBe(2);
  });
});

describe('the limit on coins', () => {
  test('allows the 10th, refuses the 11th, and allows more of a held one', async () => {
    const app = await startWith(coins(10));
    expect(await add(app, FIFO[0])).toEqual({
      ...blocked('coins'),
      reaching: 11,
    });
    expect(await tradesOf(app)).toHaveLength(10);
    expect((await add(app, '2025-06-01 buy 1 C0 100')).status).toBe('done');
  });

  test('refuses an edit that makes an 11th', async () => {
    const app = await startWith([...coins(10), '2025-06-01 buy 1 C0 100']);
    const editing = (await tradesOf(app))[10];
    expect(await edit(app, editing, input(FIFO[0]))).toMatchObject(
      blocked('coins'),
    );
  });

  test('allows a swap that leaves 10, and no other', async () => {
    const app = await startWith([
      ...coins(10),
      swap('2025-06-01 10 C0 1 ETH 900'),
    ]);
    expect(
      await app.trades.save(swap('2025-06-01 5 C1 1 SOL 900')),
    ).toMatchObject(blocked('coins'));
  });

  test('never refuses a label', async () => {
    const app = await startWith([
      FIFO[0],
      input('2025-06-01 transfer_out 1 ETH', { label: 'lost' }),
      ...coins(10),
    ]);
    await edit(app, (await tradesOf(app)).at(-1), { label: '' });
    expect(held(app)).toBe(11);
  });

  test('does not count dust', async () => {
    const app = await startWith([
      ...coins(10),
      '2025-06-01 sell 9.99 C0 100',
      FIFO[0],
    ]);
    expect(await add(app, '2025-07-01 buy 5 C0 100')).toMatchObject(
      blocked('coins'),
    );
  });

  test('never refuses a delete or an undo', async () => {
    const app = await startWith([
      ...coins(10),
      '2025-06-01 sell 10 C0 100',
      FIFO[0],
    ]);
    const stored = await tradesOf(app);
    await app.trades.remove(stored.at(-1).id);
    expect(held(app)).toBe(11);
    const { value } = await app.trades.remove(stored[0].id);
    await app.ledger.undo(value);
    expect(held(app)).toBe(11);
  });

  test('a lapse keeps 15 coins editable and refuses a 16th', async () => {
    const app = await startWith(coins(15), PRO);
    await app.services.billing.script({ isPro: false });
    await app.pro.refresh();
    expect((await add(app, '2025-06-01 buy 1 C14 90')).status).toBe('done');
    expect((await add(app, '2025-06-02 sell 1 C3 90')).status).toBe('done');
    expect(await add(app, FIFO[0])).toMatchObject(blocked('coins'));
  });
});

describe('edits and their undo', () => {
  test('two deletes are each undone, and only once', async () => {
    const app = await startWith(FIFO);
    const before = await tradesOf(app);
    const first = await app.trades.remove(before[0].id);
    expect(gain(app)).toBe('50000');
    const second = await app.trades.remove(before[2].id);
    for (const { value } of [second, first, first]) {
      await app.ledger.undo(value);
    }
    expect(gain(app)).toBe('150000');
    expect(await tradesOf(app)).toEqual(before);
  });

  test.each([0, 1, 2])(
    'deleting trade %i of a move deletes the move',
    async index => {
      const app = await startWith([move('2025-06-01 1 ETH Ledger 0.99')]);
      await app.trades.remove((await tradesOf(app))[index].id);
      expect(await tradesOf(app)).toEqual([]);
    },
  );

  test('halves that were entered apart are deleted apart', async () => {
    const app = await startWith([
      '2025-06-01 transfer_out 1 ETH',
      input('2025-06-01T11:00 transfer_in 1 ETH', { exchange: 'Ledger' }),
    ]);
    const [out, arrival] = await tradesOf(app);
    await app.trades.remove(out.id);
    expect(await tradesOf(app)).toEqual([arrival]);
  });

  test('all that a filter shows is deleted together, as whole events', async () => {
    const app = await startWith(
      [...FIFO, swap('2025-08-01 1 ETH 3 SOL 9')],
      PRO,
    );
    const before = await tradesOf(app);
    const { value: ids } = await app.trades.eventIds({ coinId: 'solana' });
    await app.trades.removeMany(ids);
    expect(await tradesOf(app)).toEqual(before.slice(0, 3));
  });

  test('undoing a bulk move spares a trade that was edited since', async () => {
    const app = await startWith(FIFO, PRO);
    const moved = await app.trades.move(
      eventsOf(await tradesOf(app)),
      ' CoinDCX ',
    );
    expect(balances(app)).toEqual(['coindcx 1']);
    await edit(app, (await tradesOf(app))[0], { note: 'Checked' });
    await app.ledger.undo(moved.value);
    expect(await tradesOf(app)).toMatchObject([
      { exchange: 'CoinDCX', note: 'Checked' },
      { exchange: 'WazirX' },
      { exchange: 'WazirX' },
    ]);
  });

  test.each([
    ['Binance', undefined, ['WazirX', 'Ledger'], 0],
    ['Binance', 'wazirx', ['Binance', 'Ledger'], 1],
    ['Binance', 'ledger', ['WazirX', 'Binance'], 1],
    ['ledger', 'wazirx', ['WazirX', 'Ledger'], 0],
  ])(
    'a bulk move to %s from %s leaves a move two ends',
    async (to, from, ends, count) => {
      const app = await startWith([move('2025-06-01 1 ETH Ledger')], PRO);
      const { value } = await app.trades.move(
        eventsOf(await tradesOf(app)),
        to,
        from,
      );
      expect((await tradesOf(app)).map(each => each.exchange)).toEqual(ends);
      expect(value.count).toBe(count);
    },
  );

  test('linking gives a listed coin’s sale the unlisted buy’s cost', async () => {
    const app = await startWith([
      input(FIFO[0], { coinId: 'custom:eth' }),
      FIFO[2],
    ]);
    const links = () => app.ledger.getState().tables.tickerLinks;
    const { value } = await app.trades.link('custom:eth', 'ethereum');
    expect(gain(app)).toBe('150000');
    expect(links()).toEqual([{ id: 'ETH', coinId: 'ethereum' }]);
    await app.ledger.undo(value);
    expect(gain(app)).toBe('250000');
    expect(links()).toEqual([]);
  });
});

describe('a token that became another', () => {
  const LEDGER = [
    '2025-05-01T10:00:30 buy 1 OLD 1000',
    '2025-07-01 sell 3 NEW 500',
  ];
  const CHANGE = {
    coinId: 'custom:new',
    symbol: 'NEW',
    ratio: '3',
    at: '2025-05-01T10:00+05:30',
  };

  test('keeps its cost, and is undone as one change', async () => {
    const app = await startWith(LEDGER);
    const before = await tradesOf(app);
    const { value } = await app.trades.changeToken('custom:old', CHANGE);
    expect(gain(app, 'custom:new')).toBe('500');
    await app.ledger.undo(value);
    expect(await tradesOf(app)).toEqual(before);
  });

  test.each([
    [{ ratio: '0' }, { ratio: 'zero' }],
    [{ ratio: '1e-39' }, { ratio: 'tooManyDigits' }],
    [{ at: '2025-04-30T10:00Z' }, { oldCoin: 'noTrades' }],
    [{ coinId: 'custom:old', ratio: '1.0' }, { newCoin: 'noChange' }],
  ])('refuses %j', async (typed, errors) => {
    const app = await startWith(LEDGER);
    expect(
      await app.trades.changeToken('custom:old', { ...CHANGE, ...typed }),
    ).toEqual({
      status: 'invalid',
      errors,
    });
  });
});

test('a free user’s Pro actions are refused and change nothing', async () => {
  const app = await startWith(FIFO);
  const before = await tradesOf(app);
  const { trades } = app;
  expect(await trades.startSelecting()).toEqual(blocked('bulkEdit'));
  expect(await trades.removeMany(eventsOf(before))).toEqual(
    blocked('bulkEdit'),
  );
  expect(await trades.move(eventsOf(before), 'X')).toEqual(blocked('bulkEdit'));
  expect(await trades.repeat(before)).toEqual(blocked('repeatTrade'));
  expect(await trades.exportCsv({}, 'save')).toEqual(blocked('exportTrades'));
  expect(await tradesOf(app)).toEqual(before);
  expect(app.files.shared).toEqual([]);
});

test('an export holds the filtered trades, with the year cut in India time', async () => {
  const app = await startWith(
    [
      '2025-03-31T23:59:59 buy 1 ETH 1',
      input('2025-04-01T00:00 buy 2 ETH 2', { note: '=1+1' }),
      input('2025-04-02 buy 3 ETH 3', { exchange: 'CoinDCX' }),
      '2025-04-03 buy 4 BTC 4',
    ],
    PRO,
  );
  const filter = { coinId: 'ethereum', exchangeKey: 'wazirx', year: 2025 };
  await app.trades.exportCsv(filter, 'save');
  const [{ text, to }] = app.files.shared;
  expect(to).toBe('save');
  expect(text.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining(
      '2025-04-01 00:00:00+05:30,buy,ETH,WazirX,2,2,0,0,"\'=1+1"',
    ),
  ]);
});
