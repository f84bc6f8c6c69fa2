import type { FiledReturn, Payment } from '../../models/filing';
import type { Summaries, TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { indiaDate } from '../calendar';
import { compareText } from '../collections';
import { hasSample } from '../import/sample';
import {
  atLeastZero,
  decimal,
  roundToPaise,
  sumOf,
  ZERO,
  type Decimal,
} from '../money';
import {
  choicesFor,
  liabilityOn,
  rowOfYear,
  rulesFor,
  surchargeRateOf,
} from '../tax';
import {
  instalmentDates,
  lastDateOf,
  monthsAfter,
  returnDueDate,
} from './dates';

export const ADVANCE_TAX_FROM = decimal('10000');
const MONTHLY_INTEREST = decimal('0.01');
const ENOUGH_BY_YEAR_END = decimal('0.9');

/** By date: the percent due, the percent that spares interest, and its months. */
const TERMS = [
  { percent: 15, sparingPercent: 12, months: 3 },
  { percent: 45, sparingPercent: 36, months: 3 },
  { percent: 75, months: 3 },
  { percent: 100, months: 1 },
  { percent: 100, months: 1, isForLateGains: true },
];

export interface Instalment {
  date: string;
  percent: number;
  /** The tax on the gains up to this date, less the whole year's TDS. */
  net: Decimal;
  /** In all, by this date, like `paid`. */
  due: Decimal;
  paid: Decimal;
  /** Having paid this much spares the interest. */
  sparing?: Decimal;
  /** What the interest is charged on, for so many months. */
  shortfall: Decimal;
  months: number;
  interest: Decimal;
}

export interface LateMonth {
  firstDate: string;
  shortfall: Decimal;
  interest: Decimal;
}

export interface Dues {
  year: TaxYear;
  /** The year's tax, surcharge and cess, less its TDS. */
  net: Decimal;
  /** Why there is no advance tax and no interest. */
  exemption?: 'senior' | 'small';
  instalments: Instalment[];
  /** The months after the year that bear interest. */
  lateMonths: LateMonth[];
  interest234B: Decimal;
  interest234C: Decimal;
  interest: Decimal;
  /** Oldest first. */
  payments: Payment[];
  paid: Decimal;
  balance: Decimal;
  paidInExcess: Decimal;
  returnDue: string;
  filed?: FiledReturn;
  /** The return was due before the user began: ask before showing interest. */
  mayBeFiled: boolean;
}

export type FilingTables = Pick<
  SmallTables,
  'yearChoices' | 'payments' | 'filedReturns' | 'importBatches'
>;

const floor100 = (amount: Decimal) =>
  atLeastZero(amount).divToInt(100).times(100);

const percentage = (amount: Decimal, percent: number) =>
  amount.times(`${percent}e-2`);

const totalOf = (payments: readonly Payment[]) =>
  sumOf(payments, ({ amountInr }) => decimal(amountInr));

const beganBy = (coins: Summaries, date: string) =>
  Array.from(coins.values()).some(({ firstTrades }) =>
    Array.from(firstTrades.values()).some(
      ({ createdAt }) => indiaDate(createdAt) <= date,
    ),
  );

/** A year's advance tax, interest and balance on a day; null before the flat rate. */
export function duesOf(
  coins: Summaries,
  tables: FilingTables,
  year: TaxYear,
  today: string,
): Dues | null {
  const rules = rulesFor(year);
  if (!rules) {
    return null;
  }
  const choices = choicesFor(tables.yearChoices, year);
  const filed = rowOfYear(tables.filedReturns, year);
  const reckonedOn = filed && filed.filedOn < today ? filed.filedOn : today;
  const payments = tables.payments
    .filter(({ taxYear }) => taxYear === year)
    .sort((a, b) => compareText(a.paidOn, b.paidOn));
  const paidBy = (date: string) =>
    totalOf(payments.filter(({ paidOn }) => paidOn <= date));

  const coinYears = Array.from(coins.values()).flatMap(
    coin => coin.years.get(year) ?? [],
  );
  const tds = sumOf(coinYears, ({ totals }) => totals.tds);
  const nets = TERMS.map(
    (_, index) =>
      liabilityOn(
        sumOf(coinYears, ({ taxableBy }) => taxableBy[index]![choices.reading]),
        tds,
        rules,
        surchargeRateOf(choices),
      ).payable,
  );
  const net = nets[TERMS.length - 1]!;
  const exemption = choices.isExemptSenior
    ? 'senior'
    : net.lt(ADVANCE_TAX_FROM)
    ? 'small'
    : undefined;

  const instalments = instalmentDates(year).map((date, index): Instalment => {
    const { percent, sparingPercent, months, isForLateGains } = TERMS[index]!;
    const netThen = nets[index]!;
    const due =
      exemption === 'senior'
        ? ZERO
        : roundToPaise(percentage(netThen, percent));
    const paid = paidBy(date);
    const sparing = sparingPercent
      ? floor100(percentage(netThen, sparingPercent))
      : undefined;
    const covered =
      isForLateGains && nets[index - 1]!.gt(paid) ? nets[index - 1]! : paid;
    const isCharged = !exemption && reckonedOn > date && !sparing?.lte(paid);
    const shortfall = isCharged ? floor100(due.minus(covered)) : ZERO;
    const interest = shortfall.times(MONTHLY_INTEREST).times(months);
    return {
      date,
      percent,
      net: netThen,
      due,
      paid,
      sparing,
      shortfall,
      months,
      interest,
    };
  });

  const isShort =
    !exemption && paidBy(lastDateOf(year)).lt(net.times(ENOUGH_BY_YEAR_END));
  const lateMonths = (isShort ? monthsAfter(year, reckonedOn) : [])
    .map((firstDate): LateMonth => {
      const earlier = payments.filter(({ paidOn }) => paidOn < firstDate);
      const shortfall = floor100(net.minus(totalOf(earlier)));
      const interest = shortfall.times(MONTHLY_INTEREST);
      return { firstDate, shortfall, interest };
    })
    .filter(({ shortfall }) => !shortfall.isZero());

  const interest234B = sumOf(lateMonths, ({ interest }) => interest);
  const interest234C = sumOf(instalments, ({ interest }) => interest);
  const interest = interest234B.plus(interest234C);
  const paid = totalOf(payments);
  const left = net.plus(interest).minus(paid);
  const returnDue = returnDueDate(year, choices.form);
  return {
    year,
    net,
    exemption,
    instalments,
    lateMonths,
    interest234B,
    interest234C,
    interest,
    payments,
    paid,
    balance: atLeastZero(left),
    paidInExcess: atLeastZero(left.negated()),
    returnDue,
    filed,
    mayBeFiled:
      !filed &&
      !hasSample(tables) &&
      returnDue < today &&
      !rowOfYear(tables.yearChoices, year)?.isUnfiled &&
      !beganBy(coins, returnDue),
  };
}
