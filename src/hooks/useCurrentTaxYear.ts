import { useSyncExternalStore } from 'react';
import { MINUTE_MS, taxYearOf } from '../core/calendar';
import type { TaxYear } from '../models/book';
import { useStores } from './useStores';

function everyMinute(look: () => void) {
  const timer = setInterval(look, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Turns on 1 April, also on a screen that stays open. */
export function useCurrentTaxYear(): TaxYear {
  const { clock } = useStores().services;
  return useSyncExternalStore(everyMinute, () => taxYearOf(clock.now()));
}
