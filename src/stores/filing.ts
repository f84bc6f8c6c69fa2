import { indiaDate } from '../core/calendar';
import {
  figuresToFile,
  firstDateOf,
  pastDateError,
  rowsForChoices,
  validatePayment,
  withChoices,
  type DateError,
  type PaymentErrors,
  type PaymentFields,
} from '../core/filing';
import { scheduleVda } from '../core/reports/scheduleVda';
import { choicesFor, yearTax } from '../core/tax';
import type { FiledFigures, YearChoices } from '../models/filing';
import type { Outcome } from '../models/outcome';
import type { TaxYear } from '../models/summary';
import type { Undo } from '../models/tables';
import type { StoreContext } from './context';
import type { Turn } from './ledger';

type Checked<Errors> = Outcome<Undo> | { status: 'invalid'; errors: Errors };

export function createFilingActions({
  services: { clock },
  activity,
  ledger,
}: StoreContext) {
  /** What a return filed now would say. */
  async function figuresOf(
    { coins, tables, books }: Turn,
    year: TaxYear,
  ): Promise<FiledFigures> {
    const tax = yearTax(coins, year, choicesFor(tables.yearChoices, year));
    const sold = await books(
      tax.coins.filter(({ sales }) => sales > 0).map(({ coinId }) => coinId),
    );
    const { income } = await activity.run(
      scheduleVda(sold, year, tax.choices.reading),
    );
    return figuresToFile(tax, income);
  }

  return {
    figuresOf,

    /** Changes only the choices that are given. */
    choose: (year: TaxYear, choices: Partial<YearChoices>) =>
      ledger.act(({ tables, commit }) =>
        commit({ put: { yearChoices: rowsForChoices(tables, year, choices) } }),
      ),

    /** Adds a payment, or replaces the one with this id. */
    savePayment: (typed: PaymentFields, id?: string) =>
      ledger.act<Checked<PaymentErrors>>(async ({ now, commit }) => {
        const checked = validatePayment(typed, indiaDate(now));
        if (checked.errors) {
          return { status: 'invalid', errors: checked.errors };
        }
        const payment = { ...checked.fields, id: id ?? clock.newId() };
        return commit({ put: { payments: [payment] } });
      }),

    removePayment: (id: string) =>
      ledger.change({ remove: { payments: [id] } }),

    markFiled: (year: TaxYear, filedOn: string) =>
      ledger.act<Checked<{ filedOn: DateError }>>(async turn => {
        const today = indiaDate(turn.now);
        const error = pastDateError(filedOn, firstDateOf(year + 1), today);
        if (error) {
          return { status: 'invalid', errors: { filedOn: error } };
        }
        const figures = await figuresOf(turn, year);
        const filed = { ...figures, id: String(year), filedOn };
        return turn.commit({ put: { filedReturns: [filed] } });
      }),

    /** Unmarks a filed year, and is the "No" to "Did you file this year?". */
    markUnfiled: (year: TaxYear) =>
      ledger.act(({ tables, commit }) =>
        commit({
          remove: { filedReturns: [String(year)] },
          put: {
            yearChoices: [
              withChoices(tables.yearChoices, year, { isUnfiled: true }),
            ],
          },
        }),
      ),
  };
}
