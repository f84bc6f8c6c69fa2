import type { Disposal, YearTotals } from '../../models/book';
import type { FeeReading } from '../../models/filing';
import type { Trade } from '../../models/trade';
import { emptyTotals, tallyDisposal, taxableOf } from '../fifo';
import { add, subtract, type Decimal } from '../money';
import { eachOf, type Work } from '../work';

export const gainUnder = (
  { gainInr, feeInr }: Disposal,
  reading: FeeReading,
): Decimal => (reading === 'feesDeducted' ? gainInr : add(gainInr, feeInr));

/** The sums of the positive and the negative `gainUnder`. */
export const resultsUnder = (
  totals: Readonly<YearTotals>,
  reading: FeeReading,
): Pick<YearTotals, 'gains' | 'losses'> => ({
  gains: taxableOf(totals)[reading],
  losses:
    reading === 'feesDeducted'
      ? totals.losses
      : subtract(totals.losses, totals.feesInLosses),
});

export interface Sale {
  trade: Trade;
  disposals: Disposal[];
}

/** Gathers the adjacent disposals of each sale. */
export function* salesOf(disposals: readonly Disposal[]): Work<Sale[]> {
  const sales: Sale[] = [];
  yield* eachOf(disposals, disposal => {
    const last = sales[sales.length - 1];
    if (last?.trade === disposal.sale) {
      last.disposals.push(disposal);
    } else {
      sales.push({ trade: disposal.sale, disposals: [disposal] });
    }
  });
  return sales;
}

export function* saleTotals({ disposals }: Sale): Work<YearTotals> {
  const totals = emptyTotals();
  yield* eachOf(disposals, disposal => tallyDisposal(totals, disposal));
  return { ...totals, sales: 1 };
}
