import { useMemo } from 'react';
import { yearTax, type YearTax } from '../core/tax';
import type { TaxYear } from '../models/book';
import { useLedger } from './useStores';

export function useYearTax(year: TaxYear): YearTax {
  const books = useLedger(ledger => ledger.books);
  return useMemo(() => yearTax(books, year), [books, year]);
}
