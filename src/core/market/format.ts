import { indiaDate, toInstant } from '../calendar';
import {
  formatDate,
  formatDateTime,
  formatTime,
  groupDigits,
  NO_VALUE,
} from '../format';
import { startOfIndiaDay } from './charts';

const UNITS = [
  { size: 1e12, suffix: ' L Cr' },
  { size: 1e7, suffix: ' Cr' },
  { size: 1e5, suffix: ' L' },
];
// From here up, it would round to a whole unit.
const NEARLY_ONE = 0.9995;

/** A market cap or volume in lakh and crore: `₹52.5 L`, `₹9,120 Cr`, `₹1.2 L Cr`. */
export function formatCompactInr(amount: number | null): string {
  if (amount === null) {
    return NO_VALUE;
  }
  const unit = UNITS.find(({ size }) => amount >= size * NEARLY_ONE);
  const scaled = amount / (unit?.size ?? 1);
  const places = !unit || scaled >= 100 ? 0 : scaled >= 10 ? 1 : 2;
  const rounded = Number(scaled.toFixed(places));
  return `₹${groupDigits(String(rounded))}${unit?.suffix ?? ''}`;
}

/** From a lakh up, a row has no room for paise. */
export const rowPrecision = (priceInr: number | null) =>
  (priceInr ?? 0) >= 1e5 ? 'rupees' : 'price';

export const formatDay = (day: number): string =>
  formatDate(toInstant(startOfIndiaDay(day)));

/** The time of a fetch, with its date when that is not today's in India. */
export const formatFetchedAt = (fetchedAt: string, today: string): string =>
  indiaDate(fetchedAt) === today
    ? formatTime(fetchedAt)
    : formatDateTime(fetchedAt);

/** A change that is shown as 0.00% has no direction. */
export const directionOf = (percent: number): 'up' | 'down' | 'flat' =>
  Number(percent.toFixed(2)) === 0 ? 'flat' : percent > 0 ? 'up' : 'down';
