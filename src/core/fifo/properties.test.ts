import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import {
  costOf,
  gainsWithoutSaleFees,
  placeLots,
  readSummary,
  remainingCost,
  remainingQty,
  replayCoin,
  reviseTrades,
  summaryOf,
  writeSummary,
} from '.';
import { anyTrade, ledgerOf } from '../../../jest/anyLedger';
import { booksOf, trade } from '../../../jest/ledger';
import { ledgerReport } from '../../../scripts/report/ledgerReport';
import { HOUR_MS, instalmentEnds, toEpochMs, toInstant } from '../calendar';
import { atLeastZero, decimal, roundToPaise, sumOf, ZERO } from '../money';
import { activeYears, disposalsOf, yearTax } from '../tax';
import { kindOf, KINDS } from '../trades';
import { finish } from '../work';

const anyLedger = ledgerOf(anyTrade());
const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2026, numRuns: 200 });
const total = (items, amountOf) => sumOf(items, amountOf).toFixed();

/** Each lot's quantity and cost, worked out from the trades and the flags alone. */
function acquisitionsOf({ trades, problems, moves }) {
  const flagged = (one, kind) =>
    problems.find(found => found.trade === one && found.kind === kind)
      ?.quantity ?? ZERO;
  return trades.map(one => {
    const quantity = decimal(one.quantity);
    const at = (qty, price, fee = '0') => ({
      qty,
      cost: roundToPaise(qty.times(price).plus(fee)),
    });
    switch (kindOf(one).effect) {
      case 'buys':
        return at(quantity, one.priceInr, one.feeInr);
      case 'receives':
        return at(quantity, one.label === 'mined' ? '0' : one.priceInr);
      case 'arrives':
        return at(flagged(one, 'unmatched_transfer_in'), one.priceInr);
      case 'departs': {
        const price =
          moves.find(({ sent }) => sent === one)?.arrived.priceInr ?? '0';
        return at(
          flagged(one, 'missing_buy_history'),
          price === '0' ? one.priceInr : price,
        );
      }
      default:
        // What left with nothing behind it came from nowhere, at no cost.
        return at(flagged(one, 'missing_buy_history'), '0');
    }
  });
}

test('what was acquired is what was sold, written off or is held', () =>
  holds(anyLedger, trades =>
    booksOf(trades).forEach(book => {
      const acquired = acquisitionsOf(book);
      const gone = [...book.disposals, ...book.writeOffs];
      expect(book.quantity.plus(total(gone, ({ qty }) => qty)).toFixed()).toBe(
        total(acquired, ({ qty }) => qty),
      );
      expect(
        book.cost.plus(total(gone, ({ costInr }) => costInr)).toFixed(),
      ).toBe(total(acquired, ({ cost }) => cost));
      expect(total(book.lots, remainingQty)).toBe(book.quantity.toFixed());
      expect(total(book.lots, remainingCost)).toBe(book.cost.toFixed());
    }),
  ));

test('a year’s instalments and quarters add up from its disposals', () =>
  holds(anyLedger, trades => {
    const books = booksOf(trades);
    books.forEach(book =>
      book.years.forEach(({ totals, taxableBy, quarters }, year) => {
        const disposals = finish(disposalsOf(new Map([['', book]]), year));
        instalmentEnds(year).forEach((end, index) => {
          const soFar = disposals.filter(({ sale }) => sale.executedAt < end);
          expect(JSON.parse(JSON.stringify(taxableBy[index]))).toEqual({
            feesDeducted: total(soFar, one => atLeastZero(one.gainInr)),
            feesNotDeducted: total(soFar, one =>
              atLeastZero(one.gainInr.plus(one.feeInr)),
            ),
          });
        });
        expect(total(quarters, ({ tds }) => tds)).toBe(totals.tds.toFixed());
        expect(total(quarters, ({ value }) => value)).toBe(
          totals.proceeds.minus(totals.saleFees).toFixed(),
        );
      }),
    );
  }));

test('a summary reads back as it was written', () =>
  holds(anyLedger, trades =>
    booksOf(trades).forEach(book => {
      const read = readSummary(writeSummary(book));
      expect(writeSummary(read)).toBe(writeSummary(book));
      expect(read.cost).toEqual(summaryOf(book).cost);
      expect(
        activeYears(new Map([['', read]])).map(year =>
          yearTax(new Map([['', read]]), year).gains.toFixed(),
        ),
      ).toEqual(
        activeYears(new Map([['', book]])).map(year =>
          book.years.get(year).totals.gains.toFixed(),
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
      const disposals = finish(disposalsOf(books, year.year));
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
  holds(
    ledgerOf(anyTrade({ kinds: [KINDS.buy, KINDS.sell] })),
    fc.constantFrom(-1, 1),
    (trades, hours) => {
      const out = trade('2021-06-02 transfer_out 1 ETH 999', { feeInr: '40' });
      const arrival = {
        ...trade('2021-06-02 transfer_in 1 ETH 999', { exchange: 'Binance' }),
        executedAt: toInstant(toEpochMs(out.executedAt) + hours * HOUR_MS),
      };
      const before = [trade('2021-06-01 buy 1.5 ETH 700'), ...trades];
      expect(ledgerReport(booksOf([...before, out, arrival])).years).toEqual(
        ledgerReport(booksOf(before)).years,
      );
    },
  ));

test('a replay that resumes equals one from the start, edit after edit', () => {
  const each = anyTrade({ symbols: ['ETH'], hours: 120 });
  const edits = fc.array(
    fc.tuple(fc.option(fc.noBias(fc.nat()), { freq: 2 }), each),
    {
      minLength: 4,
      maxLength: 4,
    },
  );
  const figuresOf = book =>
    writeSummary(book) +
    JSON.stringify({ ...book, checkpoints: 0, resumedAt: 0 }, (_, value) =>
      value?.dedupeHash ? value.id : value,
    );
  let resumed = 0;
  fc.assert(
    fc.property(ledgerOf(each, 300, 500), edits, (first, changes) => {
      let book = booksOf(first).get('ethereum');
      for (const [place, incoming] of changes) {
        const outgoing =
          place === null ? [] : [book.trades[place % book.trades.length]];
        const { trades, changedAt } = finish(
          reviseTrades(book.trades, { outgoing, incoming: [incoming] }),
        );
        book = finish(replayCoin(trades, { book, changedAt }));
        resumed += book.resumedAt ? 1 : 0;
        expect(figuresOf(book)).toBe(
          figuresOf(booksOf(trades).get('ethereum')),
        );
      }
    }),
    { seed: 2026, numRuns: 60, endOnFailure: true },
  );
  expect(resumed).toBeGreaterThan(100);
});

test('deleting a coin’s first trade, an early arrival, frees its transfer out', () => {
  const arrival = trade('2025-05-01T09:00 transfer_in 1 ETH', {
    exchange: 'Binance',
  });
  const book = booksOf([arrival, trade('2025-05-01 transfer_out 1 ETH')]).get(
    'ethereum',
  );
  expect(book.moves).toHaveLength(1);
  const { trades, changedAt } = finish(
    reviseTrades(book.trades, { outgoing: [arrival], incoming: [] }),
  );
  expect(finish(replayCoin(trades, { book, changedAt })).moves).toEqual([]);
});
