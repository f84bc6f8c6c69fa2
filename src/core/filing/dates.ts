import type { ReturnForm } from '../../models/filing';
import type { TaxYear } from '../../models/summary';
import {
  indiaDate,
  instalmentEnds,
  readInstant,
  shiftInstant,
} from '../calendar';

// Every date here is YYYY-MM-DD in India, which compares as text.

/** 15 June, September, December and March, and 31 March. */
export const instalmentDates = (year: TaxYear): string[] =>
  instalmentEnds(year).map(end => indiaDate(shiftInstant(end, -1)));

export const firstDateOf = (year: TaxYear): string => `${year}-04-01`;

export const lastDateOf = (year: TaxYear): string => `${year + 1}-03-31`;

const FIRST_YEAR_OF_LATER_ITR3 = 2025;

/** The usual date, which the government sometimes extends. */
export function returnDueDate(year: TaxYear, form: ReturnForm): string {
  const monthDay = {
    itr2: '07-31',
    itr3: year < FIRST_YEAR_OF_LATER_ITR3 ? '07-31' : '08-31',
    itr3Audit: '10-31',
  }[form];
  return `${year + 1}-${monthDay}`;
}

export const belatedReturnDate = (year: TaxYear): string => `${year + 1}-12-31`;

/** The first day of each month from the April after the year to that of `until`. */
export function monthsAfter(year: TaxYear, until: string): string[] {
  const count =
    (Number(until.slice(0, 4)) - year - 1) * 12 + Number(until.slice(5, 7)) - 3;
  return Array.from({ length: Math.max(0, count) }, (_, index) =>
    new Date(Date.UTC(year + 1, 3 + index)).toISOString().slice(0, 10),
  );
}

export type DateError = 'notADate' | 'tooEarly' | 'future';

/** For the date of something that has been done. */
export function pastDateError(
  date: string,
  earliest: string,
  today: string,
): DateError | undefined {
  if (!readInstant(instantOn(date))) {
    return 'notADate';
  }
  if (date < earliest) {
    return 'tooEarly';
  }
  return date > today ? 'future' : undefined;
}

/** An instant within the date, for what formats or picks instants. */
export const instantOn = (date: string): string => `${date}T00:00:00.000Z`;
