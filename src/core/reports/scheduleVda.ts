import type { Books, Disposal, TaxYear } from '../../models/book';
import type { FeeReading } from '../../models/filing';
import { acquiredAt } from '../fifo';
import { formatSlashedDate } from '../format';
import { writeCsv } from '../format/csv';
import {
  add,
  atLeastZero,
  roundToRupees,
  subtract,
  ZERO,
  type Decimal,
} from '../money';
import { disposalsOf } from '../tax';
import { eachOf, stage, type Work } from '../work';

/** The headline deducts a sale's fee; the Act's own words allow only the cost. */
export const FEE_READINGS = ['feesDeducted', 'feesNotDeducted'] as const;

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
  income: Decimal;
}

// The form's own words, which are not translated.
const HEADER = [
  'Date of Acquisition',
  'Date of Transfer',
  'Head of Income',
  'Cost of Acquisition',
  'Consideration Received',
  'Income from Transfer',
];
const HEAD_OF_INCOME = 'Capital Gain';

export function* scheduleVda(
  books: Books,
  year: TaxYear,
  reading: FeeReading,
): Work<ScheduleVda> {
  const disposals = yield* stage(disposalsOf(books, year), 0, 0.4);
  const rows: VdaRow[] = [];
  let total = ZERO;
  const addRow = (disposal: Disposal) => {
    const fee = reading === 'feesDeducted' ? disposal.feeInr : ZERO;
    const cost = roundToRupees(disposal.costInr);
    const consideration = roundToRupees(
      atLeastZero(subtract(disposal.proceedsInr, fee)),
    );
    const income = atLeastZero(subtract(consideration, cost));
    rows.push({ disposal, cost, consideration, income });
    total = add(total, income);
  };
  yield* stage(eachOf(disposals, addRow), 0.4, 1);
  return { rows, income: total };
}

export const scheduleVdaCsv = ({ rows }: ScheduleVda): Work<string> =>
  writeCsv(HEADER, rows, ({ disposal, cost, consideration, income }) => [
    formatSlashedDate(acquiredAt(disposal)),
    formatSlashedDate(disposal.sale.executedAt),
    HEAD_OF_INCOME,
    cost.toFixed(),
    consideration.toFixed(),
    income.toFixed(),
  ]);
