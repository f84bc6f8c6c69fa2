import { useMemo } from 'react';
import { compareTds } from '../core/filing';
import { rowOfYear } from '../core/tax';
import type { TaxYear } from '../models/summary';
import { useLedger } from './useStores';

/** Undefined until the user has given that year's Form 26AS. */
export function useTdsComparison(year: TaxYear) {
  const coins = useLedger(ledger => ledger.coins);
  const statement = useLedger(({ tables }) =>
    rowOfYear(tables.tdsStatements, year),
  );
  return useMemo(
    () =>
      statement && {
        deductors: statement.deductors,
        exchanges: compareTds(coins, statement),
      },
    [coins, statement],
  );
}
