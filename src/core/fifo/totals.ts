import type { Disposal, YearTotals } from '../../models/book';
import { add, subtract, ZERO, type Decimal } from '../money';

export const emptyTotals = (): YearTotals => ({
  sales: 0,
  proceeds: ZERO,
  saleFees: ZERO,
  gains: ZERO,
  losses: ZERO,
  gainsWithoutSaleFees: ZERO,
  tds: ZERO,
});

/** Counts one sale. Each disposal gains or loses on its own, with no set-off. */
export function tallySale(
  totals: YearTotals,
  disposals: readonly Disposal[],
): void {
  totals.sales++;
  for (let index = 0; index < disposals.length; index++) {
    const { proceedsInr, feeInr, gainInr } = disposals[index]!;
    totals.proceeds = add(totals.proceeds, proceedsInr);
    totals.saleFees = add(totals.saleFees, feeInr);
    if (gainInr.isNegative()) {
      totals.losses = totals.losses.minus(gainInr);
    } else {
      totals.gains = add(totals.gains, gainInr);
    }
    const beforeFee = add(gainInr, feeInr);
    if (beforeFee.isPositive()) {
      totals.gainsWithoutSaleFees = add(totals.gainsWithoutSaleFees, beforeFee);
    }
  }
}

export const addTotals = (
  a: Readonly<YearTotals>,
  b: Readonly<YearTotals>,
): YearTotals => ({
  sales: a.sales + b.sales,
  proceeds: add(a.proceeds, b.proceeds),
  saleFees: add(a.saleFees, b.saleFees),
  gains: add(a.gains, b.gains),
  losses: add(a.losses, b.losses),
  gainsWithoutSaleFees: add(a.gainsWithoutSaleFees, b.gainsWithoutSaleFees),
  tds: add(a.tds, b.tds),
});

/** Realized P&L, which unlike taxable income counts the losses. */
export const realizedOf = (totals: Readonly<YearTotals>): Decimal =>
  subtract(totals.gains, totals.losses);

/** The cost of what was sold. */
export const costOf = (totals: Readonly<YearTotals>): Decimal =>
  totals.proceeds.minus(totals.saleFees).minus(realizedOf(totals));
