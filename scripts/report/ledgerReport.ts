import { yearLabel } from '../../src/core/calendar';
import { acquiredAt, exchangeNames, openBooks } from '../../src/core/fifo';
import { duesOf, type Dues } from '../../src/core/filing';
import type { Decimal } from '../../src/core/money';
import { EMPTY_TABLES } from '../../src/core/schema';
import {
  activeYears,
  disposalsOf,
  yearTax,
  type YearTax,
} from '../../src/core/tax';
import { compareTrades } from '../../src/core/trades';
import { finish } from '../../src/core/work';
import type { Books, Disposal } from '../../src/models/book';
import type { Payment } from '../../src/models/filing';

const plain = (amount: Decimal | null | undefined) => amount?.toFixed() ?? null;

const disposalReport = (disposal: Disposal) => ({
  coinId: disposal.sale.coinId,
  sellTradeId: disposal.sale.id,
  lotTradeId: disposal.lot?.trade.id ?? null,
  qty: plain(disposal.qty),
  costInr: plain(disposal.costInr),
  proceedsInr: plain(disposal.proceedsInr),
  feeInr: plain(disposal.feeInr),
  gainInr: plain(disposal.gainInr),
  acquiredAt: acquiredAt(disposal),
  transferredAt: disposal.sale.executedAt,
});

const duesReport = (dues: Dues) => ({
  instalments: dues.instalments.map(({ date, due, paid, interest }) => ({
    date,
    due: plain(due),
    paid: plain(paid),
    interest: plain(interest),
  })),
  interest234B: plain(dues.interest234B),
  interest234C: plain(dues.interest234C),
  paid: plain(dues.paid),
  balance: plain(dues.balance),
});

const yearReport = (books: Books, year: YearTax, dues?: Dues | null) => ({
  gains: plain(year.gains),
  losses: plain(year.losses),
  taxable: plain(year.liability?.taxable),
  tax: plain(year.liability?.tax),
  cess: plain(year.liability?.cess),
  tds: plain(year.tds),
  payable: plain(year.liability?.payable),
  excessTds: plain(year.liability?.excessTds),
  taxableWithoutSaleFees: plain(year.otherReading?.taxable),
  receivedIncome: plain(year.receivedIncome),
  writtenOff: plain(year.writtenOff),
  dues: dues && duesReport(dues),
  coins: Object.fromEntries(
    year.coins
      .filter(({ sales, tds }) => sales > 0 || !tds.isZero())
      .map(({ coinId, gains, losses, tds, tax }) => [
        coinId,
        {
          gains: plain(gains),
          losses: plain(losses),
          tds: plain(tds),
          tax: plain(tax),
        },
      ]),
  ),
  disposals: finish(disposalsOf(books, year.year)).map(disposalReport),
});

/** The engine's results as plain JSON, under the default choices. */
export function ledgerReport(
  books: Books,
  reckoning?: { payments: readonly Payment[]; today: string },
) {
  const duesIn = (year: number) =>
    reckoning &&
    duesOf(
      books,
      { ...EMPTY_TABLES, payments: reckoning.payments },
      year,
      reckoning.today,
    );
  const all = Array.from(books.values());
  const names = exchangeNames(books);
  const years = activeYears(books).reverse();
  return {
    years: Object.fromEntries(
      years.map(year => [
        yearLabel(year),
        yearReport(books, yearTax(books, year), duesIn(year)),
      ]),
    ),
    holdings: Object.fromEntries(
      openBooks(books).map(({ coinId, quantity, cost, balances }) => [
        coinId,
        {
          quantity: plain(quantity),
          cost: plain(cost),
          exchanges: Object.fromEntries(
            Array.from(balances, ([key, held]) => [
              names.get(key),
              plain(held),
            ]),
          ),
        },
      ]),
    ),
    warnings: all
      .flatMap(book => book.problems)
      .filter(
        ({ kind }) =>
          kind === 'missing_buy_history' || kind === 'unmatched_transfer_in',
      )
      .sort((a, b) => compareTrades(a.trade, b.trade))
      .map(({ trade, kind, quantity }) => ({
        tradeId: trade.id,
        kind,
        quantity: plain(quantity),
      })),
  };
}
