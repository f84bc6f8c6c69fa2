import type {
  QuarterSales,
  Taxable,
  TaxYear,
  YearSummary,
  YearTotals,
} from '../../models/summary';
import { instalmentEnds, quarterEnds, taxYearOf } from '../calendar';
import { add, subtract, sumOf, ZERO, type Decimal } from '../money';
import type { OpenSale } from './queue';
import { emptyTotals, taxableOf } from './totals';

const INSTALMENTS = 5;

/** One coin's figures by year, filled in the order of time. */
export class YearTally {
  /** Of the year that was last entered. Its proceeds and TDS wait in the quarters. */
  totals: YearTotals = emptyTotals();
  private ended: readonly (readonly [TaxYear, YearSummary])[] = [];
  private year: TaxYear | undefined;
  private taxableBy: readonly Taxable[] = [];
  private endedQuarters: readonly QuarterSales[] = [];
  private quarter = 0;
  private byExchange = new Map<string, QuarterSales>();
  private nextBoundary = '';

  /** Only `totals` and `byExchange` are changed in place. */
  copy(): YearTally {
    return Object.assign(new YearTally(), this, {
      totals: { ...this.totals },
      byExchange: new Map(this.byExchange),
    });
  }

  /** Every year that was entered, oldest first. */
  get years(): (readonly [TaxYear, YearSummary])[] {
    if (this.year === undefined) {
      return [];
    }
    const { totals, quarters } = this;
    const summary = {
      totals: {
        ...totals,
        proceeds: add(
          sumOf(quarters, ({ value }) => value),
          totals.saleFees,
        ),
        tds: sumOf(quarters, ({ tds }) => tds),
      },
      taxableBy: this.taxableUpTo(INSTALMENTS),
      quarters,
    };
    return [...this.ended, [this.year, summary]];
  }

  enter(instant: string): void {
    if (instant < this.nextBoundary) {
      return;
    }
    const year = taxYearOf(instant);
    if (year !== this.year) {
      Object.assign(this, new YearTally(), { ended: this.years, year });
    }
    const instalments = instalmentEnds(year);
    const quarters = quarterEnds(year);
    const instalment = instalments.findIndex(end => instant < end);
    const quarter = quarters.findIndex(end => instant < end);
    this.taxableBy = this.taxableUpTo(instalment);
    if (quarter !== this.quarter) {
      this.endedQuarters = this.quarters;
      this.byExchange = new Map();
      this.quarter = quarter;
    }
    this.nextBoundary = [
      instalments[instalment]!,
      quarters[quarter]!,
    ].sort()[0]!;
  }

  /** Counts what an exchange reports of a trade: a sale's net value, and TDS. */
  report(exchangeKey: string, value: Decimal, tds: Decimal): void {
    const before = this.byExchange.get(exchangeKey);
    this.byExchange.set(exchangeKey, {
      exchangeKey,
      quarter: this.quarter,
      value: add(before?.value ?? ZERO, value),
      tds: add(before?.tds ?? ZERO, tds),
    });
  }

  reportSale(
    exchangeKey: string,
    { proceeds, fee }: OpenSale,
    tds: Decimal,
  ): void {
    this.totals.sales++;
    this.totals.saleFees = add(this.totals.saleFees, fee);
    this.report(exchangeKey, subtract(proceeds, fee), tds);
  }

  private get quarters() {
    return this.endedQuarters.concat(Array.from(this.byExchange.values()));
  }

  private taxableUpTo(count: number) {
    const missing = count - this.taxableBy.length;
    return missing > 0
      ? this.taxableBy.concat(Array(missing).fill(taxableOf(this.totals)))
      : this.taxableBy;
  }
}
