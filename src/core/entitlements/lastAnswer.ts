import { DAY_MS, readInstant, toEpochMs } from '../calendar';

const OFFLINE_DAYS = 30;

/**
 * Whether the store's last answer still stands. The days count both ways, so a
 * corrected clock costs nobody Pro and one set far back does not prolong it.
 */
export function lastAnswerHolds(proCheckedAt: string, now: string): boolean {
  const checked = readInstant(proCheckedAt);
  return (
    checked !== null &&
    Math.abs(toEpochMs(now) - toEpochMs(checked)) <= OFFLINE_DAYS * DAY_MS
  );
}
