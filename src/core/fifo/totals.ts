import type { Disposal, YearTotals } from '../../models/book';
import type { Taxable } from '../../models/summary';
import type { Trade } from '../../models/trade';
import {
  add,
  decimal,
  isAboveZero,
  isLargerInSize,
  roundToPaise,
  subtract,
  ZERO,
  type Decimal,
} from '../money';

export const emptyTotals = (): YearTotals => ({
  sales: 0,
  proceeds: ZERO,
  saleFees: ZERO,
  gains: ZERO,
  losses: ZERO,
  feesInLosses: ZERO,
  tds: ZERO,
  receivedIncome: ZERO,
  writtenOff: ZERO,
});

/** Each disposal gains or loses on its own, with no set-off. */
export function tallyResult(
  totals: YearTotals,
  { feeInr, gainInr }: Disposal,
): void {
  if (!gainInr.isNegative()) {
    totals.gains = add(totals.gains, gainInr);
    return;
  }
  totals.losses = totals.losses.minus(gainInr);
  if (!feeInr.isZero()) {
    totals.feesInLosses = isLargerInSize(gainInr, feeInr)
      ? totals.feesInLosses.plus(feeInr)
      : totals.feesInLosses.minus(gainInr);
  }
}

/** Counts a sale's takings. Its disposals' results are counted apart. */
export function tallyTakings(
  totals: YearTotals,
  proceeds: Decimal,
  fee: Decimal,
): void {
  totals.sales++;
  totals.proceeds = add(totals.proceeds, proceeds);
  totals.saleFees = add(totals.saleFees, fee);
}

/** Counts a disposal as a sale of its own. */
export function tallyDisposal(totals: YearTotals, disposal: Disposal): void {
  tallyTakings(totals, disposal.proceedsInr, disposal.feeInr);
  tallyResult(totals, disposal);
}

export const recordedTds = (trade: Trade): Decimal =>
  roundToPaise(decimal(trade.tdsInr));

export const addTotals = (
  a: Readonly<YearTotals>,
  b: Readonly<YearTotals>,
): YearTotals => ({
  sales: a.sales + b.sales,
  proceeds: add(a.proceeds, b.proceeds),
  saleFees: add(a.saleFees, b.saleFees),
  gains: add(a.gains, b.gains),
  losses: add(a.losses, b.losses),
  feesInLosses: add(a.feesInLosses, b.feesInLosses),
  tds: add(a.tds, b.tds),
  receivedIncome: add(a.receivedIncome, b.receivedIncome),
  writtenOff: add(a.writtenOff, b.writtenOff),
});

/** Realized P&L, which unlike taxable income counts the losses. */
export const realizedOf = (totals: Readonly<YearTotals>): Decimal =>
  subtract(totals.gains, totals.losses);

/** The cost of what was sold. */
export const costOf = (totals: Readonly<YearTotals>): Decimal =>
  totals.proceeds.minus(totals.saleFees).minus(realizedOf(totals));

/** The sum of each disposal's gain + fee, where that is positive. */
export const gainsWithoutSaleFees = (totals: Readonly<YearTotals>): Decimal =>
  subtract(add(totals.gains, totals.saleFees), totals.feesInLosses);

export const taxableOf = (totals: Readonly<YearTotals>): Taxable => ({
  feesDeducted: totals.gains,
  feesNotDeducted: gainsWithoutSaleFees(totals),
});

/** Whether a year with these totals has anything to show. */
export const isActive = (totals: Readonly<YearTotals>): boolean =>
  totals.sales > 0 ||
  [totals.tds, totals.receivedIncome, totals.writtenOff].some(isAboveZero);
