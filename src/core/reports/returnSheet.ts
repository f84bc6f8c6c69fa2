import type { Receipt, TaxYear } from '../../models/book';
import type { Payment, TdsStatement } from '../../models/filing';
import type { Summaries } from '../../models/summary';
import type { TradeKind } from '../../models/trade';
import { compareText } from '../collections';
import { exchangeNames, receiptsIn } from '../fifo';
import { reportedBy, type SalesAndTds } from '../filing/tdsComparison';
import { skippedDerivatives } from '../import/checks';
import { hasSample } from '../import/sample';
import { add, decimal, sumOf, ZERO, type Decimal } from '../money';
import { rowOfYear, type YearTax } from '../tax';
import { ALL_KINDS, kindOf } from '../trades';
import { eachOf, stagesOf, type Work } from '../work';
import { foreignExchanges } from './foreignExchanges';
import { ofAllBooks, periodsOf, spanOf, type Period } from './periods';
import { totalsOf, type ReportLedger } from './reportLedger';
import { scheduleVda, type ScheduleVda } from './scheduleVda';

export interface TdsCredit extends SalesAndTds {
  name: string;
  tan?: string;
}

/** The figures that go into a year's return. */
export interface ReturnSheet {
  isSample: boolean;
  totals: YearTax;
  schedule: ScheduleVda;
  /** Each period's Schedule VDA rows, in whole rupees. */
  tableF: (Period & { income: Decimal })[];
  /** Income on receipt, which adds up to the year's. */
  otherSources: { kind: TradeKind; income: Decimal }[];
  /** With one, the credits are its deductors'; otherwise the ledger's exchanges'. */
  statement?: TdsStatement;
  credits: TdsCredit[];
  credited: Decimal;
  payments: Payment[];
  paid: Decimal;
  foreignExchanges: string[];
  /** The rows of futures and margin that imports skipped. */
  skippedFutures: number;
}

function recordedCredits(coins: Summaries, year: TaxYear): TdsCredit[] {
  const quarters = Array.from(coins.values()).flatMap(
    coin => coin.years.get(year)?.quarters ?? [],
  );
  return Array.from(exchangeNames(coins), ([key, name]) => {
    const its = quarters.filter(quarter => quarter.exchangeKey === key);
    return {
      name,
      value: sumOf(its, ({ value }) => value),
      tds: sumOf(its, ({ tds }) => tds),
    };
  })
    .filter(({ tds }) => !tds.isZero())
    .sort((a, b) => compareText(a.name, b.name));
}

const incomeByKind = (receipts: readonly Receipt[]) =>
  ALL_KINDS.filter(({ isIncome }) => isIncome)
    .map(({ kind }) => ({
      kind,
      income: sumOf(
        receipts.filter(({ trade }) => kindOf(trade).kind === kind),
        ({ incomeInr }) => incomeInr,
      ),
    }))
    .filter(({ income }) => !income.isZero());

export function* returnSheet(
  ledger: ReportLedger,
  year: TaxYear,
): Work<ReturnSheet> {
  const { coins, tables, books } = ledger;
  const totals = totalsOf(ledger, year);
  // Schedule VDA passes over the disposals twice, and Table F once more.
  const stage = stagesOf([2, 1]);
  const schedule = yield* stage(
    0,
    scheduleVda(books, year, totals.choices.reading),
  );
  const tableF = periodsOf(year).map(period => ({ ...period, income: ZERO }));
  yield* stage(
    1,
    eachOf(schedule.rows, ({ disposal, income }) => {
      const period = spanOf(tableF, disposal.sale);
      period.income = add(period.income, income);
    }),
  );
  const statement = rowOfYear(tables.tdsStatements, year);
  const credits =
    statement?.deductors.map(deductor => ({
      name: deductor.name,
      tan: deductor.tan,
      ...reportedBy([deductor]),
    })) ?? recordedCredits(coins, year);
  const payments = tables.payments
    .filter(({ taxYear }) => taxYear === year)
    .sort((a, b) => compareText(a.paidOn, b.paidOn));
  return {
    isSample: hasSample(tables),
    totals,
    schedule,
    tableF,
    otherSources: incomeByKind(ofAllBooks(books, year, receiptsIn)),
    statement,
    credits,
    credited: sumOf(credits, ({ tds }) => tds),
    payments,
    paid: sumOf(payments, ({ amountInr }) => decimal(amountInr)),
    foreignExchanges: foreignExchanges(coins, year),
    skippedFutures: skippedDerivatives(tables, year),
  };
}
