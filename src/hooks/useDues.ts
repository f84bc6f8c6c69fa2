import { useMemo } from 'react';
import { duesOf, type Dues } from '../core/filing';
import type { TaxYear } from '../models/summary';
import { useLedger } from './useStores';
import { useToday } from './useToday';

/** As of today; null before the flat rate. */
export function useDues(year: TaxYear): Dues | null {
  const coins = useLedger(ledger => ledger.coins);
  const tables = useLedger(ledger => ledger.tables);
  const today = useToday();
  return useMemo(
    () => duesOf(coins, tables, year, today),
    [coins, tables, today, year],
  );
}
