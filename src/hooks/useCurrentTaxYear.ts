import { taxYearOf } from '../core/calendar';
import type { TaxYear } from '../models/book';
import { useFromClock } from './useToday';

/** Turns on 1 April, also on a screen that stays open. */
export const useCurrentTaxYear = (): TaxYear => useFromClock(taxYearOf);
