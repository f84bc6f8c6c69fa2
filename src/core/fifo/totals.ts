import type { Disposal, YearTotals } from '../../models/book';
import { add, subtract, sumOf, ZERO, type Decimal } from '../money';
import type { Match } from './lots';

export const emptyTotals = (): YearTotals => ({
  sales: 0,
  proceeds: ZERO,
  saleFees: ZERO,
  gains: ZERO,
  losses: ZERO,
  feesInLosses: ZERO,
  tds: ZERO,
});

/** Counts one sale. Each disposal gains or loses on its own, with no set-off. */
export function tallyMatch(
  totals: YearTotals,
  { disposals, proceeds, fee }: Match,
): void {
  totals.sales++;
  totals.proceeds = add(totals.proceeds, proceeds);
  totals.saleFees = add(totals.saleFees, fee);
  for (let index = 0; index < disposals.length; index++) {
    const { feeInr, gainInr } = disposals[index]!;
    if (gainInr.isNegative()) {
      totals.losses = totals.losses.minus(gainInr);
      const beforeFee = add(gainInr, feeInr);
      totals.feesInLosses = add(
        totals.feesInLosses,
        beforeFee.isNegative() ? feeInr : gainInr.negated(),
      );
    } else {
      totals.gains = add(totals.gains, gainInr);
    }
  }
}

/** Counts disposals as one sale. */
export const tallySale = (
  totals: YearTotals,
  disposals: readonly Disposal[],
): void =>
  tallyMatch(totals, {
    disposals,
    proceeds: sumOf(disposals, ({ proceedsInr }) => proceedsInr),
    fee: sumOf(disposals, ({ feeInr }) => feeInr),
  });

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
});

/** Realized P&L, which unlike taxable income counts the losses. */
export const realizedOf = (totals: Readonly<YearTotals>): Decimal =>
  subtract(totals.gains, totals.losses);

/** The cost of what was sold. */
export const costOf = (totals: Readonly<YearTotals>): Decimal =>
  totals.proceeds.minus(totals.saleFees).minus(realizedOf(totals));

/** The sum of each disposal's gain + fee, where that is positive. */
export const gainsWithoutSaleFees = (totals: Readonly<YearTotals>): Decimal =>
  totals.gains.plus(totals.saleFees).minus(totals.feesInLosses);
