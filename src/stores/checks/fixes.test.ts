import { tradesOf } from '../../../jest/app';
import {
  appWith,
  heldOf,
  kindsOf,
  NOW,
  on,
  openOf,
  payableOf,
  shown,
  taxOf,
} from '../../../jest/checks';
import { trade } from '../../../jest/ledger';

const fixFirst = (app, fix) => app.checks.fix(openOf(app)[0], fix);
const india = time => `${time}+05:30`;

const bought = fields => ({
  cause: 'bought',
  quantity: '1',
  priceInr: '8000',
  feeInr: '',
  exchange: 'WazirX',
  executedAt: india('2025-06-01T10:00'),
  ...fields,
});

const converted = fields => ({
  cause: 'converted',
  coinId: 'solana',
  symbol: 'SOL',
  given: '7',
  quantity: '3',
  valueInr: '1,000',
  exchange: 'WazirX',
  executedAt: india('2025-05-01T10:00'),
  ...fields,
});

test('a move with no buy behind it is one problem, and one fix', async () => {
  const app = await appWith([
    '2025-05-01T10:00 transfer_out 1 ETH',
    on('CoinDCX', '2025-05-01T11:00 transfer_in 1 ETH'),
    on('CoinDCX', '2025-06-01 sell 1 ETH 250000'),
    on('CoinDCX', '2025-07-01 buy 1 ETH 240000'),
    on('CoinDCX', '2025-08-01 sell 1 ETH 250000'),
  ]);
  expect(kindsOf(app)).toEqual(['missing_buy_history']);
  await fixFirst(app, { cause: 'free' });
  expect(openOf(app)).toEqual([]);
  expect(taxOf(app).liability.tax.toFixed()).toBe('78000');
  expect(heldOf(app, 'ethereum')).toBe('0');
});

describe.each([
  ['a sale', ['2025-06-01 sell 1 ETH 9000']],
  ['a gift', [trade('2025-06-01 transfer_out 1 ETH', { label: 'gift' })]],
  ['an out', ['2025-06-01 transfer_out 1 ETH']],
  ['an in', ['2025-06-01 transfer_in 1 ETH']],
  [
    'a move that arrived before it left',
    [
      on('CoinDCX', '2025-06-01T08:00 transfer_in 1 ETH'),
      on('CoinDCX', '2025-06-01T09:00 sell 1 ETH 9000'),
      '2025-06-01 transfer_out 1 ETH',
    ],
  ],
])('%s with no history', (_, lines) => {
  test.each([
    ['received free', { cause: 'free' }],
    ['bought in its own minute', bought()],
    ['bought on another exchange', bought({ exchange: 'ZebPay' })],
    [
      'bought earlier, on no named exchange',
      bought({ exchange: '', executedAt: india('2024-01-01T10:00') }),
    ],
    [
      'a reward',
      { ...bought(), cause: 'received', label: 'reward', priceInr: '10' },
    ],
  ])('is cleared when %s, and adds no coin', async (__, fix) => {
    const app = await appWith(lines);
    const held = heldOf(app, 'ethereum');
    expect((await fixFirst(app, fix)).status).toBe('done');
    expect([openOf(app), heldOf(app, 'ethereum')]).toEqual([[], held]);
  });
});

test('a fix in its problem’s minute goes just before it, and stays in its year', async () => {
  const app = await appWith([
    '2025-03-01 buy 7 SOL 100',
    '2025-04-01T00:00 sell 3 ETH 500',
  ]);
  await fixFirst(app, converted({ executedAt: india('2025-04-01T00:00:40') }));
  const [buy, sale] = (await tradesOf(app)).filter(one => one.symbol === 'ETH');
  expect([buy.type, buy.executedAt]).toEqual(['buy', sale.executedAt]);
  expect(buy.createdAt < sale.createdAt).toBe(true);
  expect([taxOf(app, 2024).sales, `${taxOf(app).gains}`]).toEqual([0, '800']);
});

test('a fix in another minute goes after that minute’s trades', async () => {
  const app = await appWith([
    '2025-05-01T10:00:20 buy 7 SOL 100',
    '2025-06-01 sell 3 ETH 500',
  ]);
  await fixFirst(app, converted());
  expect([openOf(app), `${taxOf(app).gains}`]).toEqual([[], '800']);
});

test.each([
  [converted({ valueInr: '0' }), { valueInr: 'zero' }],
  [converted({ given: 'x' }), { given: 'notANumber' }],
  [converted({ coinId: 'ethereum' }), { coinId: 'sameCoin' }],
  [converted({ executedAt: NOW }), { executedAt: 'tooLate' }],
  [
    bought({ executedAt: india('2025-06-01T10:01') }),
    { executedAt: 'tooLate' },
  ],
  [bought({ executedAt: '' }), { executedAt: 'notADate' }],
  [bought({ priceInr: '' }), { priceInr: 'required' }],
  [{ ...bought(), cause: 'received', label: '' }, { label: 'required' }],
  [
    { ...bought(), cause: 'received', label: 'airdrop', priceInr: '0' },
    { priceInr: 'zero' },
  ],
  [
    { cause: 'became', coinId: '', ratio: '0' },
    { coinId: 'required', ratio: 'zero' },
  ],
])('bad input is named: %#', async (fix, errors) => {
  const app = await appWith(['2025-06-01 sell 3 ETH 500']);
  expect(await fixFirst(app, fix)).toEqual({ status: 'invalid', errors });
});

test.each([
  ['tooFew', ['2025-06-01 sell 2 ETH 9000'], bought()],
  [
    'usedEarlier',
    ['2025-05-01 sell 1 ETH 1000', '2025-06-01 sell 1 ETH 9000'],
    bought({ executedAt: india('2025-04-01T10:00') }),
  ],
  [
    'notHeldThere',
    ['2025-06-01 transfer_in 1 ETH'],
    { cause: 'movedFrom', exchange: 'Binance' },
  ],
  [
    'staysOpen',
    ['2025-05-01 buy 1 OLD 100', '2025-06-01 sell 10 ETH 9000'],
    { cause: 'became', coinId: 'custom:old', ratio: '5' },
  ],
])(
  'a fix that would not clear it is not saved: %s',
  async (why, lines, fix) => {
    const app = await appWith(lines);
    expect(await fixFirst(app, fix)).toEqual({
      status: 'refused',
      refusal: why,
    });
    expect(await tradesOf(app)).toHaveLength(lines.length);
  },
);

test('a second tap saves nothing, and undo brings the problem back', async () => {
  const app = await appWith(['2025-06-01 sell 1 ETH 9000']);
  const [first, second] = await Promise.all([
    fixFirst(app, bought()),
    fixFirst(app, bought()),
  ]);
  expect(second).toEqual({ status: 'refused', refusal: 'gone' });
  expect(payableOf(app)).toBe('312');
  await app.ledger.undo(first.value);
  expect([openOf(app).length, payableOf(app)]).toEqual([1, '2808']);
});

test('a conversion from a coin with no buy says that it raises another', async () => {
  const app = await appWith(['2025-06-01 sell 3 ETH 500']);
  const { effects } = await app.checks.preview(openOf(app)[0], converted());
  expect(effects.raised).toBe(1);
});

test('the figures follow each year’s choices, and show a larger refund', async () => {
  const app = await appWith(
    [
      '2024-05-01 transfer_in 2 ETH',
      trade('2024-06-01 sell 1 ETH 10000', { feeInr: '500' }),
      trade('2025-06-01 sell 1 ETH 8000', { tdsInr: '80' }),
    ],
    { yearChoices: [{ id: '2024', reading: 'feesNotDeducted' }] },
  );
  const { effects } = await app.checks.preview(
    openOf(app)[0],
    bought({ quantity: '2', executedAt: india('2024-04-01T10:00') }),
  );
  expect(shown(effects)).toEqual([
    '2024 payable 3120 > 624',
    '2025 payable 2416 > 0',
    '2025 excessTds 0 > 80',
    'ETH 0 > 0',
  ]);
});

test('a token that became this one keeps its cost', async () => {
  const app = await appWith([
    '2025-05-01 buy 1 OLD 8000',
    '2025-06-01 sell 10 ETH 900',
  ]);
  await fixFirst(app, { cause: 'became', coinId: 'custom:old', ratio: '10' });
  expect([openOf(app), payableOf(app)]).toEqual([[], '312']);
});

test('an arrival that was a gift gets the label itself', async () => {
  const app = await appWith(['2025-06-01 transfer_in 1 ETH']);
  await fixFirst(app, { ...bought(), cause: 'received', label: 'gift' });
  expect(await tradesOf(app)).toMatchObject([
    { label: 'gift', priceInr: '8000' },
  ]);
});

test.each([
  [{ cause: 'priced', priceInr: '1,000' }, '0'],
  [{ cause: 'worthless' }, '312'],
])('a receipt with no price is cleared: %j', async (fix, payable) => {
  const app = await appWith([
    trade('2025-05-01 transfer_in 1 SOL', { label: 'airdrop' }),
    '2025-06-01 sell 1 SOL 1000',
  ]);
  await fixFirst(app, fix);
  expect([openOf(app), payableOf(app)]).toEqual([[], payable]);
});

test('a free user’s fix may add a coin past the limit', async () => {
  const app = await appWith([
    ...Array.from({ length: 30 }, (_, n) => `2025-05-01 buy 1 Q${n} 1000`),
    '2025-06-01 sell 1 ETH 9000',
  ]);
  await fixFirst(app, bought({ quantity: '2' }));
  expect(heldOf(app, 'ethereum')).toBe('1');
});

describe('the small ones', () => {
  test('are cleared together, leaving the big one and the tax', async () => {
    const app = await appWith([
      '2025-06-01 sell 1 ETH 100',
      '2025-06-02 sell 1 ETH 200',
      '2025-07-01 sell 1 BTC 10000',
    ]);
    const { value } = await app.checks.clearSmall({});
    expect([openOf(app).length, `${taxOf(app).gains}`]).toEqual([1, '10300']);
    await app.ledger.undo(value);
    expect(openOf(app)).toHaveLength(3);
  });

  test('are cleared only in the year that is shown', async () => {
    const app = await appWith([
      '2024-06-01 sell 1 ETH 100',
      '2025-06-01 sell 1 ETH 200',
    ]);
    await app.checks.clearSmall({ year: 2025 });
    expect(openOf(app)).toMatchObject([{ gains: { 2024: '100' } }]);
  });

  test('give nothing to a big fill of the same moment', async () => {
    const app = await appWith([
      '2025-06-01T10:00:00 sell 500 ETH 100',
      '2025-06-01T10:00:00 sell 2 ETH 100',
      '2025-06-01T10:00:01 sell 1 ETH 100',
    ]);
    await app.checks.clearSmall({});
    expect(openOf(app).map(one => one.quantity)).toEqual(['500', '2']);
    await fixFirst(app, { cause: 'free' });
    expect(openOf(app)).toEqual([]);
  });
});
