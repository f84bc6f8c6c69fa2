import { rowOfYear } from '../core/tax';
import type { ChosenYear } from '../models/filing';
import type { TaxYear } from '../models/summary';
import type { StoreContext } from './context';

export function createFilingActions({ ledger }: StoreContext) {
  return {
    /** Changes only the choices that are given. */
    choose: (year: TaxYear, choices: Omit<ChosenYear, 'id'>) =>
      ledger.act(({ tables, commit }) => {
        const before = rowOfYear(tables.yearChoices, year);
        const chosen = { ...before, ...choices, id: String(year) };
        return commit({ put: { yearChoices: [chosen] } });
      }),
  };
}
