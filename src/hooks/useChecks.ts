import { useMemo } from 'react';
import { thingsToCheck } from '../core/checks';
import type { CheckList, CheckScope } from '../models/checks';
import { useLedger } from './useStores';

export function useChecks({ year, coinId }: CheckScope = {}): CheckList {
  const coins = useLedger(ledger => ledger.coins);
  const tables = useLedger(ledger => ledger.tables);
  return useMemo(
    () => thingsToCheck({ coins, tables }, { year, coinId }),
    [coinId, coins, tables, year],
  );
}
