import type {
  Books,
  CoinYear,
  Disposal,
  TaxYear,
  YearTotals,
} from '../../models/book';
import type { Trade } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { compareText, entryOf } from '../collections';
import { gainsWithoutSaleFees, addTotals, emptyTotals } from '../fifo';
import { add, share, ZERO, type Decimal } from '../money';
import { sortTrades } from '../trades';
import { eachOf, stage, type Work } from '../work';
import { liabilityOn, type Liability } from './liability';
import { rulesFor, type TaxRules } from './rules';

export interface CoinTax extends Readonly<CoinYear> {
  coinId: string;
  symbol: string;
  /** Its share of the year's tax; null before the flat rate. */
  tax: Decimal | null;
}

export interface YearTax extends YearTotals {
  year: TaxYear;
  /** In coin id order. */
  coins: CoinTax[];
  /** Null before the flat rate, like the two liabilities. */
  rules: TaxRules | null;
  liability: Liability | null;
  /** The stricter reading, in which sale fees are not deducted. */
  withoutSaleFees: Liability | null;
}

export function yearTax(books: Books, year: TaxYear): YearTax {
  const coins: CoinTax[] = [];
  books.forEach(({ coinId, symbol, years }) => {
    const coinYear = years.get(year);
    if (coinYear) {
      coins.push({ ...coinYear, coinId, symbol, tax: null });
    }
  });
  coins.sort((a, b) => compareText(a.coinId, b.coinId));
  const totals = coins.reduce(addTotals, emptyTotals());
  const rules = rulesFor(year);
  const liability = rules && liabilityOn(totals.gains, totals.tds, rules);

  if (liability) {
    let gainsSoFar = ZERO;
    let taxSoFar = ZERO;
    for (const coin of coins) {
      gainsSoFar = add(gainsSoFar, coin.gains);
      const taxNow = share(liability.tax, gainsSoFar, totals.gains);
      coin.tax = taxNow.minus(taxSoFar);
      taxSoFar = taxNow;
    }
  }
  return {
    ...totals,
    year,
    coins,
    rules,
    liability,
    withoutSaleFees:
      rules && liabilityOn(gainsWithoutSaleFees(totals), totals.tds, rules),
  };
}

/** The years with a sale or TDS, newest first. */
export function activeYears(books: Books): TaxYear[] {
  const years = new Set<TaxYear>();
  books.forEach(book => book.years.forEach((_, year) => years.add(year)));
  return Array.from(years).sort((a, b) => b - a);
}

/** Every year from the first trade's to this one, newest first. */
export function yearsSince(first: Trade | undefined, now: string): TaxYear[] {
  const current = taxYearOf(now);
  const earliest = Math.min(current, taxYearOf(first?.executedAt ?? now));
  return Array.from(
    { length: current - earliest + 1 },
    (_, age) => current - age,
  );
}

/** The year's disposals over all coins, in sale order. */
export function* disposalsOf({ coins }: YearTax): Work<Disposal[]> {
  const bySale = new Map<Trade, Disposal[]>();
  const collect = (disposal: Disposal) =>
    entryOf(bySale, disposal.sale, () => []).push(disposal);
  yield* stage(
    eachOf(
      coins.flatMap(coin => coin.disposals),
      collect,
    ),
    0,
    0.3,
  );
  const sales = yield* stage(sortTrades(Array.from(bySale.keys())), 0.3, 1);
  return sales.flatMap(sale => bySale.get(sale)!);
}
