import { useSyncExternalStore } from 'react';
import { indiaDate, MINUTE_MS } from '../core/calendar';
import { useStores } from './useStores';

function everyMinute(look: () => void) {
  const timer = setInterval(look, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Something told by the time, which changes also on a screen that stays open. */
export function useFromClock<Value extends string | number>(
  tell: (now: string) => Value,
): Value {
  const { clock } = useStores().services;
  return useSyncExternalStore(everyMinute, () => tell(clock.now()));
}

/** YYYY-MM-DD in India. */
export const useToday = (): string => useFromClock(indiaDate);
