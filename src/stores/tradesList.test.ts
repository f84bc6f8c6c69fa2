import { move, startWith, swap } from '../../jest/entries';
import { input, trade } from '../../jest/ledger';
import { rowKey } from '../core/trades';
import { eventFigure, eventPlace, eventTitle } from '../i18n/tradesText';
import { createTradeLister } from './tradesList';

const WORDS = {
  quantityOf: (quantity, symbol) => `${quantity} ${symbol}`,
  rupeesOf: amount => `₹${amount}`,
};
const listOf = (app, filter = {}) =>
  app.ledger.act(turn => createTradeLister(filter)(turn, 50));
const titles = async (app, filter) =>
  (await listOf(app, filter)).rows.map(row => eventTitle(row, WORDS));

let app;
beforeAll(async () => {
  app = await startWith([
    input('2025-03-31T23:59 buy 5 ETH 100', {
      note: '100% mine',
      exchange: 'Börse X',
    }),
    '2025-05-01 buy 1 BNB 10',
    '2025-05-02 sell 1 ETH 150',
    swap('2025-05-03 1 ETH 3 SOL 80', {
      feeInr: '1',
      feeCoinId: 'binancecoin',
      feeSymbol: 'BNB',
      feeQuantity: '0.1',
    }),
    move('2025-05-04 1 ETH Ledger 0.99'),
    '2025-05-10 transfer_out 0.5 ETH',
    input('2025-05-10T12:00 transfer_in 0.49 ETH', { exchange: 'BÖRSEX' }),
    '2025-05-20 transfer_in 2 SOL',
    input('2025-05-21 transfer_in 4 SOL 10', { label: 'airdrop' }),
    input('2025-05-22 transfer_out 1 SOL', { label: 'gift', note: 'Wedding' }),
  ]);
});

test('each event is one row, newest first, with its result', async () => {
  const { rows, hasMore } = await listOf(app);
  expect(hasMore).toBe(false);
  expect(
    rows.map(row => [
      eventTitle(row, WORDS),
      eventPlace(row, !row.first.partnerId),
      eventFigure(row, WORDS).caption,
      row.isPair,
    ]),
  ).toEqual([
    ['Gave 1 SOL', 'WazirX', 'no tax', false],
    ['Airdrop of 4 SOL', 'WazirX', 'income', false],
    ['2 SOL arrived', 'Off exchange → WazirX', undefined, false],
    ['Moved 0.5 ETH', 'WazirX → BÖRSEX', '0.01 ETH short', true],
    ['Moved 1 ETH', 'WazirX → Ledger', 'fee 0.01 ETH', false],
    ['1 ETH → 3 SOL', 'WazirX', 'loss ₹21', false],
    ['Sold 1 ETH', 'WazirX', 'gain ₹50', false],
    ['Bought 1 BNB', 'WazirX', 'at ₹10.00', false],
    ['Bought 5 ETH', 'Börse X', 'at ₹100.00', false],
  ]);
});

test.each([
  [{ group: 'buy' }, ['Bought 1 BNB', 'Bought 5 ETH']],
  [{ group: 'sell' }, ['Sold 1 ETH']],
  [{ group: 'swap', coinId: 'ethereum' }, ['1 ETH → 3 SOL']],
  [{ group: 'move' }, ['2 SOL arrived', 'Moved 0.5 ETH', 'Moved 1 ETH']],
  [{ group: 'received' }, ['Airdrop of 4 SOL']],
  [{ group: 'given' }, ['Gave 1 SOL']],
  [{ coinId: 'binancecoin' }, ['1 ETH → 3 SOL', 'Bought 1 BNB']],
  [{ exchangeKey: 'börsex' }, ['Moved 0.5 ETH', 'Bought 5 ETH']],
  [{ exchangeKey: 'ledger' }, ['Moved 1 ETH']],
  [{ year: 2024 }, ['Bought 5 ETH']],
  [{ search: 'solana  WEDD' }, ['Gave 1 SOL']],
  [{ search: 'airdrop' }, ['Airdrop of 4 SOL']],
  [{ search: 'ledger' }, ['Moved 1 ETH']],
  [{ search: '5.0 eth' }, ['Bought 5 ETH']],
  [{ search: '%' }, ['Bought 5 ETH']],
  [{ search: "_ ' OR 1 --" }, []],
])('%j shows a row when any of its trades passes', async (filter, shown) => {
  expect(await titles(app, filter)).toEqual(shown);
});

test('only rows of one coin that share a minute are marked', async () => {
  const { rows } = await listOf(
    await startWith([
      '2025-05-01T10:00:00 buy 1 ETH 1',
      '2025-05-01T10:00:30 buy 1 BTC 1',
      '2025-05-01T10:00:59.999 buy 2 ETH 1',
      move('2025-05-01T10:01 1 ETH Ledger 0.9'),
    ]),
  );
  expect(rows.map(row => row.first.sharesMinute)).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('pages hold each row once, through ties and after an edit', async () => {
  const large = await startWith();
  const trades = Array.from({ length: 300 }, (_, n) => [
    trade(`2025-05-01 buy ${n + 1} ETH 1`),
    trade('2025-05-01 sell 1 USDT 1'),
  ]).flatMap(([buy, sale]) => [
    buy,
    { ...sale, eventId: buy.id, role: 'other' },
  ]);
  await large.ledger.change({ put: { trades } });
  const lister = createTradeLister({});
  let list = await large.ledger.act(turn => lister(turn, 50));
  expect(list.rows.length).toBeLessThan(100);
  while (list.hasMore) {
    const count = list.rows.length + 7;
    list = await large.ledger.act(turn => lister(turn, count));
  }
  const newestFirst = [...new Set(trades.map(each => each.eventId))].reverse();
  expect(list.rows.map(rowKey)).toEqual(newestFirst);

  await large.trades.remove(newestFirst[0]);
  list = await large.ledger.act(turn => lister(turn, 300));
  expect(list.rows.map(rowKey)).toEqual(newestFirst.slice(1));
});
