import type { ReturnForm } from '../../models/filing';
import type { TaxYear } from '../../models/summary';
import { indiaDate, instalmentEnds, shiftInstant } from '../calendar';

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
