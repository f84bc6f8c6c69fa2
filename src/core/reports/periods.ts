import type { Books, TaxYear } from '../../models/book';
import type { Trade } from '../../models/trade';
import { fromWallTime, startOfYear } from '../calendar';

const APRIL = 4;

/** Midnight in India on a day of the tax year. */
const dayOf = (year: TaxYear, month: number, day: number): string =>
  fromWallTime({ year: month < APRIL ? year + 1 : year, month, day })!;

export interface Period {
  firstDay: string;
  lastDay: string;
}

/** Table F's five periods. Each ends on a date for advance tax. */
export function periodsOf(year: TaxYear): Period[] {
  let firstDay = startOfYear(year);
  const instalments = [6, 9, 12, 3].map(month => {
    const period = { firstDay, lastDay: dayOf(year, month, 15) };
    firstDay = dayOf(year, month, 16);
    return period;
  });
  return [...instalments, { firstDay, lastDay: lastDayOf(year) }];
}

export const lastDayOf = (year: TaxYear): string => dayOf(year, 3, 31);

/** The first day of each month, from April. */
export const monthsOf = (year: TaxYear): string[] =>
  Array.from({ length: 12 }, (_, index) =>
    dayOf(year, ((index + APRIL - 1) % 12) + 1, 1),
  );

/** Of a year's consecutive spans, the one in which a trade of that year falls. */
export function spanOf<Span extends { firstDay: string }>(
  spans: readonly Span[],
  { executedAt }: Trade,
): Span {
  let index = spans.length - 1;
  while (executedAt < spans[index]!.firstDay) {
    index--;
  }
  return spans[index]!;
}

export function tradesIn(books: Books, year: TaxYear): Trade[] {
  const start = startOfYear(year);
  const end = startOfYear(year + 1);
  return Array.from(books.values()).flatMap(book =>
    book.trades.filter(
      ({ executedAt }) => executedAt >= start && executedAt < end,
    ),
  );
}
