import { taxYearOf } from '../core/calendar';
import type { TaxYear } from '../models/book';
import { useStores } from './useStores';

export const useCurrentTaxYear = (): TaxYear =>
  taxYearOf(useStores().services.clock.now());
