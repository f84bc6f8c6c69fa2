import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import {
  costOf,
  gainsWithoutSaleFees,
  placeLots,
  remainingQty,
  replay,
  revise,
} from '.';
import { booksOf, trade } from '../../../jest/ledger';
import { ledgerReport } from '../../../scripts/report/ledgerReport';
import { HOUR_MS, toEpochMs, toInstant } from '../calendar';
import { decimal, roundToPaise, sumOf, ZERO } from '../money';
import { activeYears, yearTax } from '../tax';
import { sortTrades, TRADE_TYPES } from '../trades';
import { finish } from '../work';

const amount = (least, places) =>
  fc
    .integer({ min: least, max: 3_000_000 })
    .map(units => `${units}e-${places}`);

const anyTrade = types =>
  fc
    .record({
      date: fc.constantFrom(
        '2022-03-31T23:59',
        '2022-04-01T00:00',
        '2025-03-31',
        '2025-04-01',
        '2025-04-02',
        '2026-06-01',
      ),
      type: fc.constantFrom(...types),
      quantity: fc.oneof(fc.constantFrom('1', '2'), amount(1, 6)),
      symbol: fc.constantFrom('BTC', 'ETH', 'SOL'),
      price: amount(0, 3),
      exchange: fc.constantFrom('WazirX', 'wazir x', 'CoinDCX', 'Binance'),
      feeInr: amount(0, 5),
      tdsInr: amount(0, 5),
    })
    .map(({ date, type, quantity, symbol, price, ...fields }) =>
      trade(`${date} ${type} ${quantity} ${symbol} ${price}`, fields),
    );

const ledgerOf = types =>
  fc.array(anyTrade(types), { minLength: 1, maxLength: 40, size: 'max' });
const anyLedger = ledgerOf(TRADE_TYPES);
const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2026, numRuns: 200 });
const total = (items, amountOf) => sumOf(items, amountOf).toFixed();
const disposalsIn = book =>
  [...book.years.values()].flatMap(year => year.disposals);

test('quantity and cost are conserved', () =>
  holds(anyLedger, trades =>
    booksOf(trades).forEach(book => {
      const opened = [
        ...book.trades
          .filter(({ type }) => type === 'buy')
          .map(buy => [buy, decimal(buy.quantity), decimal(buy.feeInr)]),
        ...book.problems
          .filter(({ kind }) => kind === 'unmatched_transfer_in')
          .map(found => [found.trade, found.quantity, ZERO]),
      ];
      const matched = disposalsIn(book).filter(({ lot }) => lot);
      expect(
        book.quantity.plus(total(matched, ({ qty }) => qty)).toFixed(),
      ).toBe(total(opened, ([, quantity]) => quantity));
      expect(total(book.lots, remainingQty)).toBe(book.quantity.toFixed());
      expect(
        book.cost.plus(total(matched, ({ costInr }) => costInr)).toFixed(),
      ).toBe(
        total(opened, ([{ priceInr }, quantity, fee]) =>
          roundToPaise(quantity.times(priceInr).plus(fee)),
        ),
      );
    }),
  ));

test('the lots shown on an exchange add up to its balance', () =>
  holds(anyLedger, trades =>
    booksOf(trades).forEach(book => {
      const placed = finish(placeLots(book));
      expect(total(placed, lot => lot.costInr)).toBe(book.cost.toFixed());
      book.balances.forEach((balance, key) =>
        expect(
          total(
            placed.filter(lot => lot.exchangeKey === key),
            lot => lot.remainingQty,
          ),
        ).toBe(balance.toFixed()),
      );
    }),
  ));

test('disposals add up to their coins, and coins to the year', () =>
  holds(anyLedger, trades => {
    const books = booksOf(trades);
    for (const year of activeYears(books).map(start => yearTax(books, start))) {
      const disposals = year.coins.flatMap(coin => coin.disposals);
      const positive = value => (value.gt(0) ? value : ZERO);
      expect(total(disposals, one => positive(one.gainInr))).toBe(
        year.gains.toFixed(),
      );
      expect(total(disposals, one => positive(one.gainInr.negated()))).toBe(
        year.losses.toFixed(),
      );
      expect(
        total(disposals, one => positive(one.gainInr.plus(one.feeInr))),
      ).toBe(gainsWithoutSaleFees(year).toFixed());
      expect(total(disposals, one => one.proceedsInr)).toBe(
        year.proceeds.toFixed(),
      );
      expect(total(disposals, one => one.costInr)).toBe(costOf(year).toFixed());
      expect(total(year.coins, coin => coin.tax ?? ZERO)).toBe(
        year.liability?.tax.toFixed() ?? '0',
      );
    }
  }));

test('row order changes nothing', () =>
  holds(
    anyLedger.chain(trades =>
      fc.tuple(
        fc.constant(trades),
        fc.shuffledSubarray(trades, { minLength: trades.length }),
      ),
    ),
    ([trades, shuffled]) => {
      expect(ledgerReport(booksOf(shuffled))).toEqual(
        ledgerReport(booksOf(trades)),
      );
    },
  ));

test('the phone’s zone changes nothing', () => {
  const ledgers = fc.sample(anyLedger, { seed: 2026, numRuns: 20 });
  const script = `const { booksOf } = require('./jest/ledger');
    const { ledgerReport } = require('./scripts/report/ledgerReport');
    const ledgers = JSON.parse(require('fs').readFileSync(0));
    console.log(JSON.stringify(ledgers.map(trades => ledgerReport(booksOf(trades)))));`;
  for (const TZ of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
    const printed = execFileSync('node', ['-r', 'tsx/cjs', '-e', script], {
      input: JSON.stringify(ledgers),
      env: { ...process.env, TZ },
    });
    expect(JSON.parse(printed)).toEqual(
      ledgers.map(trades => ledgerReport(booksOf(trades))),
    );
  }
});

test('a matched transfer changes no tax, whichever half is dated first', () =>
  holds(ledgerOf(['buy', 'sell']), fc.constantFrom(-1, 1), (trades, hours) => {
    const out = trade('2021-06-02 transfer_out 1 ETH 999', { feeInr: '40' });
    const arrival = {
      ...trade('2021-06-02 transfer_in 1 ETH 999', { exchange: 'Binance' }),
      executedAt: toInstant(toEpochMs(out.executedAt) + hours * HOUR_MS),
    };
    const before = [trade('2021-06-01 buy 1.5 ETH 700'), ...trades];
    expect(ledgerReport(booksOf([...before, out, arrival])).years).toEqual(
      ledgerReport(booksOf(before)).years,
    );
  }));

test('replaying the coins that an edit touches equals replaying all', () =>
  holds(anyLedger, anyTrade(TRADE_TYPES), ([first, ...rest], fields) => {
    const edited = { ...fields, id: first.id };
    const stored = finish(sortTrades([first, ...rest]));
    const { trades, touched } = finish(revise(stored, { put: [edited] }));
    expect(
      ledgerReport(finish(replay(trades, booksOf(stored), touched))),
    ).toEqual(ledgerReport(booksOf([edited, ...rest])));
  }));
