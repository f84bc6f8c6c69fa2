import type { Books, Disposal } from '../../models/book';
import type { FeeReading, YearChoices } from '../../models/filing';
import type { Summaries, TaxYear, YearTotals } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { compareText, entryOf } from '../collections';
import { addTotals, disposalsIn, emptyTotals, taxableOf } from '../fifo';
import { add, decimal, share, ZERO, type Decimal } from '../money';
import { sortTrades } from '../trades';
import { eachOf, stage, type Work } from '../work';
import { DEFAULT_CHOICES } from './choices';
import { liabilityOn, type Liability } from './liability';
import { rulesFor, type TaxRules } from './rules';

export interface CoinTax extends Readonly<YearTotals> {
  coinId: string;
  symbol: string;
  /** Its share of the year's tax; null before the flat rate. */
  tax: Decimal | null;
}

export interface YearTax extends YearTotals {
  year: TaxYear;
  choices: YearChoices;
  /** In coin id order. */
  coins: CoinTax[];
  /** Null before the flat rate, like the two liabilities. */
  rules: TaxRules | null;
  liability: Liability | null;
  /** Under the reading of sale fees that was not chosen. */
  otherReading: Liability | null;
}

const OTHER_READING: Record<FeeReading, FeeReading> = {
  feesDeducted: 'feesNotDeducted',
  feesNotDeducted: 'feesDeducted',
};

export const surchargeRateOf = ({ surcharge }: YearChoices): Decimal =>
  decimal(`${surcharge}e-2`);

export function yearTax(
  summaries: Summaries,
  year: TaxYear,
  choices = DEFAULT_CHOICES,
): YearTax {
  const coins: CoinTax[] = [];
  summaries.forEach(({ coinId, symbol, years }) => {
    const coinYear = years.get(year);
    if (coinYear) {
      coins.push({ ...coinYear.totals, coinId, symbol, tax: null });
    }
  });
  coins.sort((a, b) => compareText(a.coinId, b.coinId));
  const totals = coins.reduce(addTotals, emptyTotals());
  const rules = rulesFor(year);
  const owedUnder = (reading: FeeReading) =>
    rules &&
    liabilityOn(
      taxableOf(totals)[reading],
      totals.tds,
      rules,
      surchargeRateOf(choices),
    );
  const liability = owedUnder(choices.reading);

  if (liability) {
    let taxableSoFar = ZERO;
    let taxSoFar = ZERO;
    for (const coin of coins) {
      taxableSoFar = add(taxableSoFar, taxableOf(coin)[choices.reading]);
      const taxNow = share(liability.tax, taxableSoFar, liability.taxable);
      coin.tax = taxNow.minus(taxSoFar);
      taxSoFar = taxNow;
    }
  }
  return {
    ...totals,
    year,
    choices,
    coins,
    rules,
    liability,
    otherReading: owedUnder(OTHER_READING[choices.reading]),
  };
}

/** The years with a sale, TDS, income on receipt or a write-off, newest first. */
export function activeYears(coins: Summaries): TaxYear[] {
  const years = new Set<TaxYear>();
  coins.forEach(coin => coin.years.forEach((_, year) => years.add(year)));
  return Array.from(years).sort((a, b) => b - a);
}

/** Every year from the first trade's to this one, newest first. */
export function yearsSince(coins: Summaries, now: string): TaxYear[] {
  const current = taxYearOf(now);
  const earliest = Array.from(coins.values()).reduce(
    (first, coin) => Math.min(first, coin.tradedYears[0]!),
    current,
  );
  return Array.from(
    { length: current - earliest + 1 },
    (_, age) => current - age,
  );
}

/** The year's disposals over all these books, in sale order. */
export function* disposalsOf(books: Books, year: TaxYear): Work<Disposal[]> {
  const bySale = new Map<Trade, Disposal[]>();
  const collect = (disposal: Disposal) =>
    entryOf(bySale, disposal.sale, () => []).push(disposal);
  yield* stage(
    eachOf(
      Array.from(books.values()).flatMap(book => disposalsIn(book, year)),
      collect,
    ),
    0,
    0.3,
  );
  const sales = yield* stage(sortTrades(Array.from(bySale.keys())), 0.3, 1);
  return sales.flatMap(sale => bySale.get(sale)!);
}
