import type { Disposal, TaxYear } from '../../models/book';
import { DAY_MS, toEpochMs } from '../calendar';
import {
  disposalsIn,
  emptyTotals,
  exchangeNames,
  realizedOf,
  tallyDisposal,
  tradesIn,
} from '../fifo';
import {
  add,
  atLeastZero,
  decimal,
  isAboveZero,
  percentOf,
  ZERO,
  type Decimal,
} from '../money';
import {
  activeYears,
  liabilityOn,
  surchargeRateOf,
  type YearTax,
} from '../tax';
import { eachOf, stagesOf, type Work } from '../work';
import { chargesByExchange, type ChargesByExchange } from './charges';
import { monthsOf, ofAllBooks, spanOf } from './periods';
import { totalsOf, type ReportLedger } from './reportLedger';

export interface Month {
  firstDay: string;
  gains: Decimal;
  losses: Decimal;
  realized: Decimal;
  /** Percent of the year's largest monthly gain or loss. */
  gainsBar: number;
  lossesBar: number;
}

const HOLDING_PERIODS = [
  { id: 'day', underDays: 1 },
  { id: 'month', underDays: 30 },
  { id: 'year', underDays: 365 },
  { id: 'longer', underDays: Infinity },
] as const;

export interface HoldingPeriod {
  id: (typeof HOLDING_PERIODS)[number]['id'] | 'unknown';
  disposals: number;
  realized: Decimal;
}

export interface YearSummary {
  year: TaxYear;
  sales: number;
  realized: Decimal;
  losses: Decimal;
  /** Tax, surcharge and cess. It is null before the flat rate, like the next two. */
  levy: Decimal | null;
  /** The levy as a percentage of realized P&L; null without a net profit. */
  effectiveRate: number | null;
  /** How much lower the levy would be if losses could be set off. */
  reliefLost: Decimal | null;
}

export interface Insights {
  summary: YearSummary;
  months: Month[];
  salesAtGain: number;
  percentAtGain: number | null;
  holdingPeriods: HoldingPeriod[];
  charges: ChargesByExchange;
  /** Every year with a sale or TDS, newest first. */
  years: YearSummary[];
}

function summarize(totals: YearTax): YearSummary {
  const { year, sales, losses, rules, liability, choices } = totals;
  const realized = realizedOf(totals);
  const profit = atLeastZero(realized);
  const levy = liability && liability.levy;
  const afterSetOff =
    choices.reading === 'feesDeducted'
      ? profit
      : atLeastZero(add(realized, totals.saleFees));
  return {
    year,
    sales,
    realized,
    losses,
    levy,
    effectiveRate: levy && percentOf(levy, profit),
    reliefLost:
      levy &&
      rules &&
      levy.minus(
        liabilityOn(afterSetOff, ZERO, rules, surchargeRateOf(choices)).levy,
      ),
  };
}

function holdingPeriodOf({ sale, lot }: Disposal): HoldingPeriod['id'] {
  if (!lot) {
    return 'unknown';
  }
  const days =
    (toEpochMs(sale.executedAt) - toEpochMs(lot.acquiredAt)) / DAY_MS;
  return HOLDING_PERIODS.find(period => days < period.underDays)!.id;
}

export function* insights(ledger: ReportLedger, year: TaxYear): Work<Insights> {
  const { books, coins } = ledger;
  const totals = totalsOf(ledger, year);
  const months = monthsOf(year).map(firstDay => ({
    firstDay,
    ...emptyTotals(),
  }));
  const holdingPeriods: HoldingPeriod[] = [
    ...HOLDING_PERIODS.map(period => period.id),
    'unknown' as const,
  ].map(id => ({ id, disposals: 0, realized: ZERO }));
  const disposals = ofAllBooks(books, year, disposalsIn);
  const trades = ofAllBooks(books, year, tradesIn);
  const stage = stagesOf([disposals.length, trades.length]);
  let salesAtGain = 0;
  let saleResult = ZERO;

  const count = (disposal: Disposal, index: number) => {
    tallyDisposal(spanOf(months, disposal.sale), disposal);
    const heldFor = holdingPeriodOf(disposal);
    const period = holdingPeriods.find(({ id }) => id === heldFor)!;
    period.disposals++;
    period.realized = add(period.realized, disposal.gainInr);
    saleResult = add(saleResult, disposal.gainInr);
    if (disposals[index + 1]?.sale !== disposal.sale) {
      salesAtGain += isAboveZero(saleResult) ? 1 : 0;
      saleResult = ZERO;
    }
  };
  yield* stage(0, eachOf(disposals, count));

  const largest = months
    .flatMap(({ gains, losses }) => [gains, losses])
    .reduce((a, b) => (b.gt(a) ? b : a));
  return {
    summary: summarize(totals),
    months: months.map(({ firstDay, gains, losses }) => ({
      firstDay,
      gains,
      losses,
      realized: gains.minus(losses),
      gainsBar: percentOf(gains, largest) ?? 0,
      lossesBar: percentOf(losses, largest) ?? 0,
    })),
    salesAtGain,
    percentAtGain: percentOf(
      decimal(String(salesAtGain)),
      decimal(String(totals.sales)),
    ),
    holdingPeriods: holdingPeriods.filter(period => period.disposals > 0),
    charges: yield* stage(1, chargesByExchange(trades, exchangeNames(coins))),
    years: activeYears(coins).map(each => summarize(totalsOf(ledger, each))),
  };
}
