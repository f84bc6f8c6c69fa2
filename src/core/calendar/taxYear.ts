import type { TaxYear } from '../../models/book';

// Midnight on 1 April in India, as UTC.
const TURN_OF_YEAR = '-03-31T18:30:00.000Z';

export const startOfYear = (year: TaxYear): string => `${year}${TURN_OF_YEAR}`;

export function taxYearOf(instant: string): TaxYear {
  const calendarYear = Number(instant.slice(0, 4));
  return instant.slice(4) < TURN_OF_YEAR ? calendarYear - 1 : calendarYear;
}

/** `2025-26` */
export const yearLabel = (year: TaxYear): string =>
  `${year}-${String(year + 1).slice(2)}`;
