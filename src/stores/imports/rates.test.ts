import { tradesOf } from '../../../jest/app';
import {
  BINANCE,
  CHANGES,
  csv,
  editTrade,
  holdingsOf,
  importInto,
  previewOf,
  read,
  SHORT,
  startPhone,
  taxOf,
} from '../../../jest/imports';
import { trade } from '../../../jest/ledger';
import { fileWithAssumedZone, withRate } from '../../core/import';
import { dollarRate } from '../../core/import/pricing/dollars';
import { decimal } from '../../core/money';
import { createImportStore } from '.';

const swap = (pair, price, date = '2025-05-10') =>
  csv(SHORT, `${date},buy,${pair},10,${price}`);
const rupees = (...lines) => csv(SHORT, ...lines);
const newest = async (app, symbol) =>
  (await tradesOf(app))
    .filter(each => each.symbol === symbol && each.rateSource)
    .pop();

let app;
beforeEach(async () => {
  app = await startPhone();
});

describe('a rate', () => {
  test('is the nearest rupee trade’s within 7 days, the earlier on a tie, in the ledger or the files', async () => {
    const near = [
      '2025-05-02,buy,USDT,1,80',
      '2025-05-08,buy,USDT,1,88',
      '2025-05-12,sell,USDT,1,92',
    ];
    const together = await startPhone();
    await importInto(together, [swap('ADA/USDT', 1), rupees(...near)]);
    await importInto(app, rupees(...near));
    await importInto(app, swap('ADA/USDT', 1));
    for (const each of [app, together]) {
      expect(await newest(each, 'ADA')).toMatchObject({
        priceInr: '88',
        rateSource: 'nearby',
      });
    }
  });

  test('never comes from a swap’s own trade, or one at no price', async () => {
    await importInto(app, swap('ADA/USDT', 1, '2025-05-09'), {
      anyMonthRates: { USDT: '70' },
    });
    await importInto(app, rupees('2025-05-10,buy,USDT,1,0'));
    await importInto(app, swap('XRP/USDT', 1));
    expect(await newest(app, 'XRP')).toMatchObject({
      priceInr: '85.25',
      rateSource: 'estimate',
    });
  });

  test('prices a dollar coin, never the other side', async () => {
    await importInto(app, [
      rupees('2025-05-10,buy,ADA,1,500'),
      swap('ADA/USDC', 2),
    ]);
    expect(await newest(app, 'ADA')).toMatchObject({ priceInr: '170.5' });
  });

  test('prices the coin where its quote has none', async () => {
    await importInto(app, [
      rupees('2025-05-10,buy,ADA,1,60'),
      swap('ADA/ETH', 0.0003),
    ]);
    expect(await newest(app, 'ETH')).toMatchObject({
      type: 'sell',
      quantity: '0.003',
      priceInr: '200000',
    });
  });

  test('comes through the ledger’s nearest trade against USDT', async () => {
    await importInto(app, [
      rupees('2025-05-09,buy,USDT,1,90'),
      swap('ETH/USDT', 2000, '2025-05-05'),
    ]);
    await importInto(app, swap('ADA/ETH', 0.0003));
    expect(await newest(app, 'ADA')).toMatchObject({
      priceInr: '54',
      rateSource: 'viaUsdt',
    });
  });

  test('that was typed serves later imports of its month, but only once confirmed', async () => {
    const [missing] = (await previewOf(app, swap('ADA/EUR', 1))).rates;
    const choices = withRate({}, missing, '95');
    await previewOf(app, swap('ADA/EUR', 1), choices);
    expect(app.ledger.getState().tables.typedRates).toEqual([]);
    await importInto(app, swap('ADA/EUR', 1), choices);
    await importInto(app, swap('XRP/EUR', 2, '2025-05-31'));
    expect(holdingsOf(app)).toEqual({
      cardano: '10 for 950',
      ripple: '10 for 1900',
    });
    expect(
      await importInto(app, swap('SOL/EUR', 2, '2025-06-01')),
    ).toMatchObject({ added: 0 });
  });

  test('that was found can be changed in the preview', async () => {
    await importInto(app, rupees('2025-05-09,buy,USDT,1,90'));
    const [found] = (await previewOf(app, swap('ADA/USDT', 1))).rates;
    await importInto(app, swap('ADA/USDT', 1), withRate({}, found, '87'));
    expect(await newest(app, 'ADA')).toMatchObject({
      priceInr: '87',
      rateSource: 'typed',
    });
  });

  test('can be changed later, fees included, but for trades edited since', async () => {
    const { batchId } = await importInto(
      app,
      csv(
        BINANCE,
        '2025-05-02 04:00:00,ADAUSDT,BUY,0.5,100ADA,50USDT,1ADA',
        '2025-05-03 04:00:00,XRPUSDT,BUY,2,10XRP,20USDT,0XRP',
      ),
    );
    await editTrade(app, ({ symbol }) => symbol === 'XRP', { priceInr: '150' });
    const { rates } = await read(app, turn =>
      app.imports.totals(turn, batchId),
    );
    expect(rates).toMatchObject([
      { ticker: 'USDT', source: 'estimate', rows: 2 },
    ]);
    expect(
      (await app.imports.changeRate(batchId, rates[0], '90')).value.rows,
    ).toBe(1);
    expect(holdingsOf(app)).toEqual({
      cardano: '99 for 4500',
      ripple: '10 for 1500',
    });
    expect(await newest(app, 'ADA')).toMatchObject({
      feeInr: '45',
      rateSource: 'typed',
    });
  });

  test('is the day’s price where the source has it, asked for outside the ledger’s turn', async () => {
    const asked = [];
    const imports = createImportStore(app, async coinId => {
      asked.push(coinId);
      await app.ledger.act(async () => {});
      return new Map(
        coinId === 'ethereum' ? [['2026-11-10', decimal('300000')]] : [],
      );
    });
    const file = csv(
      SHORT,
      '2026-11-10,staking,ETH,0.01,',
      '2026-11-10,staking,QWZX,1,',
      '2024-11-10,staking,SOL,1,',
    );
    expect(await importInto({ ...app, imports }, file)).toMatchObject({
      added: 1,
      errors: [{}, {}],
    });
    expect(asked).toEqual(['ethereum']);
    expect(await tradesOf(app)).toMatchObject([
      { priceInr: '300000', rateSource: 'estimate' },
    ]);
  });

  test('is never a sample price', async () => {
    expect(
      await importInto(app, rupees('2026-12-20,staking,ETH,1,')),
    ).toMatchObject({ added: 0 });
  });

  test.each([
    ['2016-12', undefined],
    ['2025-05', '85.25'],
    ['2027-06', '94.96'],
    ['2027-07', undefined],
  ])('for dollars in %s is %s', (month, rate) => {
    expect(dollarRate(month)).toBe(rate);
  });
});

test('a fee in a coin that has never had a price leaves as a fee', async () => {
  await importInto(
    app,
    csv(BINANCE, '2025-05-02 04:00:00,ADAUSDT,BUY,0.5,100ADA,50USDT,0.001BNB'),
  );
  expect((await tradesOf(app))[2]).toMatchObject({
    symbol: 'BNB',
    type: 'transfer_out',
    label: 'fee',
    role: 'fee',
  });
});

test('dust swept with no remarks buys BNB at the value of all of it', async () => {
  const swept = (coin, change) =>
    `1,2025-05-02 10:00:00,Spot,Small Assets Exchange BNB,${coin},${change},`;
  await importInto(app, [
    rupees('2025-05-01,buy,ADA,0.9,60', '2025-05-01,buy,USDT,1.2,90'),
    csv(CHANGES, swept('ADA', -0.9), swept('USDT', -1.2), swept('BNB', 0.003)),
  ]);
  expect(holdingsOf(app)).toEqual({ binancecoin: '0.003 for 162' });
});

describe('a ticker', () => {
  const typed = (line, coinId) =>
    app.ledger.change({ put: { trades: [trade(line, { coinId })] } });

  test('keeps its coin after a trade is typed in another coin that shares it', async () => {
    await importInto(
      app,
      rupees('2025-05-01,buy,SOL,1,100', '2025-05-01,buy,QWZX,1,100'),
    );
    await typed('2025-05-02 buy 1 SOL 5', 'wrapped-solana');
    await typed('2025-05-02 buy 1 QWZX 5', 'qwzx-token');
    await importInto(
      app,
      rupees('2025-06-01,sell,SOL,1,200', '2025-06-01,sell,QWZX,1,200'),
    );
    expect(Object.keys(holdingsOf(app)).sort()).toEqual([
      'qwzx-token',
      'wrapped-solana',
    ]);
  });

  test('is the bundled coin, or else the only one typed under it', async () => {
    await typed('2025-05-02 buy 1 SOL 5', 'wrapped-solana');
    await typed('2025-05-02 buy 1 QWZX 5', 'qwzx-token');
    await importInto(
      app,
      rupees('2025-06-01,buy,SOL,1,10', '2025-06-01,buy,QWZX,1,10'),
    );
    expect(holdingsOf(app)).toEqual({
      'wrapped-solana': '1 for 5',
      solana: '1 for 10',
      'qwzx-token': '2 for 15',
    });
  });

  test('is the ledger’s unlisted coin of one of its aliases', async () => {
    await typed('2024-05-02 buy 1 FTM 5', 'custom:ftm');
    await importInto(app, rupees('2025-06-01,sell,S,1,10'));
    expect(holdingsOf(app)).toEqual({});
  });

  test.each([
    ['in the preview', { links: { QWZX: 'listed' } }],
    ['afterwards', {}],
  ])('follows a link made %s', async (_, choices) => {
    const file = rupees('2025-05-01,buy,QWZX,1,100');
    expect((await previewOf(app, file, choices)).newTickers).toEqual(['QWZX']);
    await importInto(app, file, choices);
    await app.trades.link('custom:qwzx', 'listed');
    await importInto(app, [file, rupees('2025-06-01,buy,QWZX,1,100')]);
    expect(holdingsOf(app)).toEqual({ listed: '2 for 200' });
  });

  test('that is the old BTT is converted as a quote too', async () => {
    await importInto(
      app,
      csv(
        CHANGES,
        '1,2021-11-02 10:00:00,Spot,Buy,USDT,3,',
        '1,2021-11-02 10:00:00,Spot,Buy,BTT,-1000,',
      ),
    );
    expect((await tradesOf(app))[1]).toMatchObject({
      coinId: 'bittorrent',
      quantity: '1000000',
    });
  });
});

test('an import’s zone can be changed later, across 31 March, and its rows stay duplicates', async () => {
  const file = rupees(
    '2025-03-01 10:00,buy,ETH,1,200000',
    '2025-03-31 20:00,sell,ETH,1,210000',
  );
  await importInto(app, file);
  const zoned = fileWithAssumedZone(
    app.ledger.getState().tables,
    (await tradesOf(app))[0],
  );
  const { value: undo } = await app.imports.changeZone(zoned, 0);
  expect([taxOf(app, 2024), taxOf(app, 2025)]).toEqual(['0', '3120']);
  expect((await previewOf(app, file)).counts.duplicate).toBe(2);
  await app.ledger.undo(undo);
  expect([taxOf(app, 2024), taxOf(app, 2025)]).toEqual(['3120', '0']);
});
