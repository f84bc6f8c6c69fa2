import { INDIA_OFFSET, readInstant, wallClock } from './instant';

export const DATE_LENGTH = 'YYYY-MM-DD'.length;
export const MINUTE_LENGTH = 'YYYY-MM-DDThh:mm'.length;

/**
 * The instant for a date, or a date and minute, picked in India time; empty
 * when there is none. Pickers show no seconds, yet seconds order trades, so a
 * time that was not changed keeps them.
 */
export function pickedInstant(picked: string, previous: string): string {
  const time = previous ? wallClock(previous).slice(DATE_LENGTH) : 'T00:00';
  const pickedTime = picked.slice(DATE_LENGTH);
  const kept = time.startsWith(pickedTime) ? time : pickedTime;
  return (
    readInstant(`${picked.slice(0, DATE_LENGTH)}${kept}${INDIA_OFFSET}`) ?? ''
  );
}
