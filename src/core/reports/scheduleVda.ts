import type { Books, Disposal, TaxYear } from '../../models/book';
import type { ChosenYear, FeeReading, TdsStatement } from '../../models/filing';
import { reportedBy } from '../filing/tdsComparison';
import {
  add,
  atLeastZero,
  roundToRupees,
  subtract,
  ZERO,
  type Decimal,
} from '../money';
import { disposalsOf, type YearTax } from '../tax';
import { eachOf, stagesOf, type Work } from '../work';

/** Whole rupees, never negative. */
export interface VdaRow {
  disposal: Disposal;
  cost: Decimal;
  consideration: Decimal;
  income: Decimal;
}

export interface ScheduleVda {
  /** One for each disposal, losses too, in sale order. */
  rows: VdaRow[];
  consideration: Decimal;
  income: Decimal;
}

export function* scheduleVda(
  books: Books,
  year: TaxYear,
  reading: FeeReading,
): Work<ScheduleVda> {
  const stage = stagesOf([1, 1]);
  const disposals = yield* stage(0, disposalsOf(books, year));
  const schedule: ScheduleVda = { rows: [], consideration: ZERO, income: ZERO };
  const addRow = (disposal: Disposal) => {
    const fee = reading === 'feesDeducted' ? disposal.feeInr : ZERO;
    const cost = roundToRupees(disposal.costInr);
    const consideration = roundToRupees(
      atLeastZero(subtract(disposal.proceedsInr, fee)),
    );
    const income = atLeastZero(subtract(consideration, cost));
    schedule.rows.push({ disposal, cost, consideration, income });
    schedule.consideration = add(schedule.consideration, consideration);
    schedule.income = add(schedule.income, income);
  };
  yield* stage(1, eachOf(disposals, addRow));
  return schedule;
}

/** The receipts in Form 26AS, if they are above the schedule's: such a return is marked defective. */
export function receiptsAbove(
  { consideration }: ScheduleVda,
  statement: TdsStatement | undefined,
): Decimal | null {
  const receipts = roundToRupees(reportedBy(statement?.deductors ?? []).value);
  return receipts.gt(consideration) ? receipts : null;
}

/** Whether the reading of sale fees changes the year's files, and was never chosen. */
export const needsReading = (
  { year, rules, saleFees }: YearTax,
  chosen: readonly ChosenYear[],
): boolean =>
  rules !== null &&
  !saleFees.isZero() &&
  !chosen.some(({ id, reading }) => reading && Number(id) <= year);
