import { indiaTime, wallClock } from '../calendar';
import { MONTHS } from './dates';

const FULL_MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** `December 2026` */
export function formatMonth(instant: string): string {
  const { year, month } = indiaTime(instant);
  return `${FULL_MONTHS[month - 1]} ${year}`;
}

/** `20 Dec`, under a heading that gives the year. */
export function formatDay(instant: string): string {
  const { month, day } = indiaTime(instant);
  return `${day} ${MONTHS[month - 1]}`;
}

/** `12:35:20` */
export const formatSeconds = (instant: string): string =>
  wallClock(instant).slice(11, 19);
