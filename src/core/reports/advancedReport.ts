import type {
  Books,
  Disposal,
  Problem,
  TaxYear,
  YearTotals,
} from '../../models/book';
import type { FeeReading } from '../../models/filing';
import { taxYearOf } from '../calendar';
import {
  addTotals,
  emptyTotals,
  exchangeNames,
  gainsWithoutSaleFees,
  recordedTds,
  tallyDisposal,
} from '../fifo';
import { add, decimal, ZERO, type Decimal } from '../money';
import {
  liabilityOn,
  yearTax,
  type Liability,
  type TaxRules,
  type YearTax,
} from '../tax';
import { compareTrades } from '../trades';
import { eachOf, stage, type Work } from '../work';
import { chargesByExchange, type ChargesByExchange } from './charges';
import { closingHoldings, type ClosingHoldings } from './closingHoldings';
import { periodsOf, spanOf, tradesIn, type Period } from './periods';
import { scheduleVda } from './scheduleVda';

/** Percent of the tax, by total income. */
export const SURCHARGES = ['0', '10', '15', '25', '37'] as const;

export interface ReportOptions {
  year: TaxYear;
  surcharge: (typeof SURCHARGES)[number];
  reading: FeeReading;
}

export interface ReportPeriod extends Period {
  /** Table F: this period's Schedule VDA rows, in whole rupees. */
  income: Decimal;
  /** Advance tax: from 1 April to the period's last day. */
  tdsSoFar: Decimal;
  soFar: Liability;
}

export interface Assessment {
  rules: TaxRules;
  liability: Liability;
  /** What not deducting sale fees adds to the taxable income. */
  feesAddedBack: Decimal;
  /** The same year under the reading of sale fees that was not chosen. */
  otherReading: Liability;
  periods: ReportPeriod[];
  scheduleIncome: Decimal;
}

export interface AdvancedReport {
  options: ReportOptions;
  totals: YearTax;
  /** Null before the flat rate. */
  assessment: Assessment | null;
  disposals: Disposal[];
  charges: ChargesByExchange;
  holdings: ClosingHoldings;
  problems: Problem[];
  exchangeNames: ReadonlyMap<string, string>;
}

/** An earlier unmatched transfer still counts: its lot's cost is a guess. */
const problemsBearingOn = (books: Books, year: TaxYear): Problem[] =>
  Array.from(books.values())
    .flatMap(book => book.problems)
    .filter(({ trade, kind }) => {
      if (kind !== 'unmatched_transfer_in' && kind !== 'missing_buy_history') {
        return false;
      }
      const arose = taxYearOf(trade.executedAt);
      return kind === 'unmatched_transfer_in' ? arose <= year : arose === year;
    })
    .sort((a, b) => compareTrades(a.trade, b.trade));

export function* advancedReport(
  books: Books,
  options: ReportOptions,
): Work<AdvancedReport> {
  const { year, reading, surcharge } = options;
  const totals = yearTax(books, year);
  const yearTrades = tradesIn(books, year);
  const names = exchangeNames(books);
  const schedule = yield* stage(scheduleVda(books, year, reading), 0, 0.4);

  const periods = periodsOf(year).map(period => ({
    period,
    firstDay: period.firstDay,
    income: ZERO,
    tally: emptyTotals(),
  }));
  const countSales = eachOf(schedule.rows, ({ disposal, income }) => {
    const span = spanOf(periods, disposal.sale);
    span.income = add(span.income, income);
    tallyDisposal(span.tally, disposal);
  });
  const countTds = eachOf(yearTrades, trade => {
    const { tally } = spanOf(periods, trade);
    tally.tds = add(tally.tds, recordedTds(trade));
  });
  yield* stage(countSales, 0.4, 0.6);
  yield* stage(countTds, 0.6, 0.7);

  function assess(rules: TaxRules): Assessment {
    const deductsFees = reading === 'feesDeducted';
    const owedOn = (sums: YearTotals, deducting: boolean) =>
      liabilityOn(
        deducting ? sums.gains : gainsWithoutSaleFees(sums),
        sums.tds,
        rules,
        decimal(`${surcharge}e-2`),
      );
    const liability = owedOn(totals, deductsFees);
    let running = emptyTotals();
    return {
      rules,
      liability,
      feesAddedBack: liability.taxable.minus(totals.gains),
      otherReading: owedOn(totals, !deductsFees),
      scheduleIncome: schedule.income,
      periods: periods.map(({ period, income, tally }) => {
        running = addTotals(running, tally);
        const soFar = owedOn(running, deductsFees);
        return { ...period, income, tdsSoFar: running.tds, soFar };
      }),
    };
  }

  return {
    options,
    totals,
    assessment: totals.rules && assess(totals.rules),
    disposals: schedule.rows.map(row => row.disposal),
    charges: yield* stage(chargesByExchange(yearTrades, names), 0.7, 0.9),
    holdings: closingHoldings(books, year),
    problems: problemsBearingOn(books, year),
    exchangeNames: names,
  };
}
