import { useCallback, useMemo } from 'react';
import { coinsTradedIn } from '../core/reports/periods';
import type { ReportLedger } from '../core/reports/reportLedger';
import type { Work } from '../core/work';
import type { TaxYear } from '../models/book';
import { useBooks } from './useBooks';
import { useLedger } from './useStores';
import { useWork } from './useWork';

/** A year's figures, once the books of `coinsOf` are loaded. Memoise `figuresOf`. */
export function useReportWork<Figures>(
  figuresOf: (ledger: ReportLedger, year: TaxYear) => Work<Figures>,
  year: TaxYear,
  coinsOf = coinsTradedIn,
): Figures | undefined {
  const coins = useLedger(ledger => ledger.coins);
  const tables = useLedger(ledger => ledger.tables);
  const books = useBooks(
    useMemo(() => coinsOf(coins, year), [coins, coinsOf, year]),
  );
  return useWork(
    useCallback(
      () => books && figuresOf({ coins, tables, books }, year),
      [books, coins, figuresOf, tables, year],
    ),
  );
}
