import type { TaxYear } from '../../models/book';

// Midnight on 1 April in India, as UTC.
const TURN_OF_YEAR = '-03-31T18:30:00.000Z';

export const startOfYear = (year: TaxYear): string => `${year}${TURN_OF_YEAR}`;

export function taxYearOf(instant: string): TaxYear {
  const calendarYear = Number(instant.slice(0, 4));
  return instant.slice(4) < TURN_OF_YEAR ? calendarYear - 1 : calendarYear;
}

const endOfDay = (year: number, monthDay: string) =>
  `${year}-${monthDay}T18:30:00.000Z`;

/** The midnights that end the five dates for advance tax. */
export const instalmentEnds = (year: TaxYear): string[] => [
  endOfDay(year, '06-15'),
  endOfDay(year, '09-15'),
  endOfDay(year, '12-15'),
  endOfDay(year + 1, '03-15'),
  startOfYear(year + 1),
];

export const quarterEnds = (year: TaxYear): string[] => [
  endOfDay(year, '06-30'),
  endOfDay(year, '09-30'),
  endOfDay(year, '12-31'),
  startOfYear(year + 1),
];

/** `2025-26` */
export const yearLabel = (year: TaxYear): string =>
  `${year}-${String(year + 1).slice(2)}`;
