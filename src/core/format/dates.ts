import { indiaTime } from '../calendar';

export const MONTHS = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
] as const;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `5 Apr 2025`. Every date and time is shown in India time. */
export function formatDate(instant: string): string {
  const { year, month, day } = indiaTime(instant);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

/** `Apr 2025` */
export function formatMonth(instant: string): string {
  const { year, month } = indiaTime(instant);
  return `${MONTHS[month - 1]} ${year}`;
}

/** `05/04/2025`, as the tax forms want it. */
export function formatSlashedDate(instant: string): string {
  const { year, month, day } = indiaTime(instant);
  return `${twoDigits(day)}/${twoDigits(month)}/${year}`;
}

export function formatTime(instant: string): string {
  const { hour, minute } = indiaTime(instant);
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

export const formatDateTime = (instant: string): string =>
  `${formatDate(instant)}, ${formatTime(instant)}`;
