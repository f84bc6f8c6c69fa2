import { useMemo } from 'react';
import { choicesFor, yearTax, type YearTax } from '../core/tax';
import type { TaxYear } from '../models/book';
import { useLedger } from './useStores';

/** Under the choices made for that year. */
export function useYearTax(year: TaxYear): YearTax {
  const coins = useLedger(ledger => ledger.coins);
  const chosen = useLedger(ledger => ledger.tables.yearChoices);
  return useMemo(
    () => yearTax(coins, year, choicesFor(chosen, year)),
    [chosen, coins, year],
  );
}
