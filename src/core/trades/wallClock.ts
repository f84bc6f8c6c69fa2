import {
  INDIA_OFFSET_MINUTES,
  MINUTE_MS,
  readInstant,
  toEpochMs,
  toInstant,
} from '../calendar';

export const INDIA_OFFSET = '+05:30';

/** `2025-05-01T10:00:00.000`, as India's clocks show the instant. */
export const wallClock = (instant: string): string =>
  toInstant(toEpochMs(instant) + INDIA_OFFSET_MINUTES * MINUTE_MS).slice(0, -1);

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
