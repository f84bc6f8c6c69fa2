import fc from 'fast-check';
import { anyTrade, ledgerOf } from '../../../jest/anyLedger';
import { booksOf } from '../../../jest/ledger';
import { costOf, disposalsIn, receiptsIn, writeOffsIn } from '../fifo';
import { atLeastZero, sumOf, ZERO } from '../money';
import { finish } from '../work';
import { gainUnder, resultsUnder, salesOf, saleTotals } from './breakdown';
import { DEFAULT_CHOICES } from './choices';
import { activeYears, yearTax } from './yearTax';

const total = (items, amountOf) => `${sumOf(items, amountOf)}`;

function expectCoinToAddUp(coin, book, year, reading) {
  const { gains, losses } = resultsUnder(coin, reading);
  const disposals = disposalsIn(book, year);
  const lots = disposals.map(disposal => gainUnder(disposal, reading));
  const sales = finish(salesOf(disposals)).map(sale =>
    resultsUnder(finish(saleTotals(sale)), reading),
  );
  const fees = reading === 'feesDeducted' ? coin.saleFees : ZERO;
  expect([
    total(lots, atLeastZero),
    total(lots, gain => atLeastZero(gain.negated())),
    total(sales, sale => sale.gains),
    total(sales, sale => sale.losses),
    `${coin.proceeds.minus(costOf(coin)).minus(fees)}`,
    total(receiptsIn(book, year), one => one.incomeInr),
    total(writeOffsIn(book, year), one => one.costInr),
  ]).toEqual(
    [
      gains,
      losses,
      gains,
      losses,
      gains.minus(losses),
      coin.receivedIncome,
      coin.writtenOff,
    ].map(String),
  );
}

test.each(['feesDeducted', 'feesNotDeducted'])(
  'lots add up to sales, sales to their coin and coins to the year: %s',
  reading =>
    fc.assert(
      fc.property(ledgerOf(anyTrade()), trades => {
        const books = booksOf(trades);
        for (const year of activeYears(books)) {
          const { coins, liability } = yearTax(books, year, {
            ...DEFAULT_CHOICES,
            reading,
          });
          coins.forEach(coin =>
            expectCoinToAddUp(coin, books.get(coin.coinId), year, reading),
          );
          if (liability) {
            expect(
              total(coins, coin => resultsUnder(coin, reading).gains),
            ).toBe(`${liability.taxable}`);
          }
        }
      }),
      { seed: 11, numRuns: 100 },
    ),
);
