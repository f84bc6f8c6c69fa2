import { tradesOf, wholeLedger } from '../../jest/app';
import { move, startWith, swap } from '../../jest/entries';
import { input } from '../../jest/ledger';
import { importFile } from '../../scripts/report/importFile';
import { entryOfEvent } from '../core/trades';

const PRO = { isPro: true };

function importText(app, text) {
  app.files.toPick.push({ name: 'trades.csv', bytes: Buffer.from(text) });
  return importFile(app, {
    anyMonthRates: { USDT: '88.13', BNB: '50864.1969' },
  });
}

const binanceSwap = (side, fee) =>
  'Date(UTC),Pair,Side,Price,Executed,Amount,Fee\n' +
  `2025-06-01 07:05:20,ETHUSDT,${side},2533.37,0.3001ETH,760.264337USDT,${fee}\n`;

const amounts = async app =>
  (await tradesOf(app)).map(each => [
    each.type,
    each.symbol,
    each.executedAt,
    each.quantity,
    each.priceInr,
    each.feeInr,
  ]);

test.each([0, 1, 2])(
  'an imported swap deleted by its trade %i comes back once',
  async index => {
    const app = await startWith([], PRO);
    const file = binanceSwap('BUY', '0.0013BNB');
    await importText(app, file);
    const imported = await amounts(app);
    expect(imported).toHaveLength(3);
    await app.trades.remove((await tradesOf(app))[index].id);
    expect(await tradesOf(app)).toEqual([]);
    await importText(app, file);
    expect(await amounts(app)).toEqual(imported);
  },
);

test.each([
  ['BUY', '0.0013BNB'],
  ['BUY', '2WRX'],
  ['BUY', '0.0003001ETH'],
  ['SELL', '0.760264USDT'],
  ['SELL', '0.0003001ETH'],
])(
  'a note on an imported %s with a fee of %s changes no figure, and it stays a duplicate',
  async (side, fee) => {
    const app = await startWith([], PRO);
    await importText(app, binanceSwap(side, fee));
    const imported = await amounts(app);
    const event = await tradesOf(app);
    const noted = { ...entryOfEvent(event), note: 'Seen' };
    expect(await app.trades.save(noted, { editing: event[0] })).toMatchObject({
      status: 'done',
    });
    expect(await importText(app, binanceSwap(side, fee))).toMatchObject({
      added: 0,
    });
    expect(await amounts(app)).toEqual(imported);
  },
);

test('undoing an import takes a trade that an edit added to its row', async () => {
  const app = await startWith([], PRO);
  const { batchId } = await importText(
    app,
    'date,type,coin,exchange,quantity,price\n2025-06-01,transfer_out,ETH,WazirX,1,\n',
  );
  const event = await tradesOf(app);
  await app.trades.save(
    { ...entryOfEvent(event), type: 'move', otherExchange: 'Ledger' },
    { editing: event[0] },
  );
  expect(await tradesOf(app)).toHaveLength(2);
  await app.imports.undo(batchId);
  expect(await tradesOf(app)).toEqual([]);
});

test('an export imports back to the same totals and events', async () => {
  const app = await startWith(
    [
      '2021-05-01 buy 5000 BTT 0.0004',
      input('2025-05-01 buy 1 ETH 200000', {
        feeInr: '12.5',
        note: 'a, "b"\nc',
      }),
      '2025-05-01 buy 1 ETH 100000',
      '2025-05-01 buy 1 ETH 100000',
      '2025-05-02T10:00:00.250 transfer_out 1 ETH',
      input('2025-05-03 transfer_in 1 ETH', { exchange: '-Cold, wallet' }),
      input('2025-05-04 buy 1 ABC 10', { coinId: 'first-abc' }),
      input('2025-05-05 buy 1 ABC 500', { coinId: 'second-abc' }),
      input('2025-05-06 sell 1 ABC 600', { coinId: 'second-abc' }),
      ...['GUSD', 'FRXUSD', 'EINR', '1INCH', 'LUNA', 'LUNC'].map(
        ticker => `2025-05-07 buy 1 ${ticker} 80`,
      ),
      move('2025-05-08 0.5 ETH Ledger 0.499'),
      swap('2025-05-09 0.3 ETH 7 SOL 70000.01'),
      input('2025-05-10 transfer_in 1 SOL 9000', { label: 'reward' }),
      input('2025-05-11 transfer_out 1 SOL', { label: 'gift' }),
      '2025-06-01 sell 4000 BTT 0.001',
      input('2025-07-01 sell 1.5 ETH 250000', { tdsInr: '3750' }),
    ],
    PRO,
  );
  await app.trades.exportCsv({});
  const fresh = await startWith([], PRO);
  await importText(fresh, app.files.shared[0].text);

  async function figures(of) {
    const { books, trades } = await wholeLedger(of);
    const coins = Array.from(books.values(), coin =>
      JSON.stringify([
        coin.coinId,
        coin.cost,
        [...coin.balances],
        [...coin.years].map(([year, { totals }]) => [year, totals]),
        coin.trades.map(each => [
          each.executedAt,
          each.role,
          each.label,
          each.note,
        ]),
      ]),
    );
    return [coins.sort(), new Set(trades.map(each => each.eventId)).size];
  }
  expect(await figures(fresh)).toEqual(await figures(app));
});
