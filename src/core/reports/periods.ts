import type { Books, CoinBook, TaxYear } from '../../models/book';
import type { CoinSummary, Summaries } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { fromWallTime, startOfYear } from '../calendar';
import { placeIn } from '../sort';
import { sortTrades } from '../trades';
import type { Work } from '../work';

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

/** What each book lists for a year, as one list. */
export const ofAllBooks = <Item>(
  books: Books,
  year: TaxYear,
  listOf: (book: CoinBook, year: TaxYear) => readonly Item[],
): Item[] => Array.from(books.values()).flatMap(book => listOf(book, year));

const idsOf = (coins: Summaries, keeps: (coin: CoinSummary) => boolean) =>
  Array.from(coins.values())
    .filter(keeps)
    .map(coin => coin.coinId);

/** The coins whose books a year's figures need. */
export const coinsTradedIn = (coins: Summaries, year: TaxYear): string[] =>
  idsOf(coins, coin => coin.tradedYears.includes(year));

/** The coins whose books a year's report needs, as it lists what was held too. */
export const coinsTradedBy = (coins: Summaries, year: TaxYear): string[] =>
  idsOf(coins, coin => coin.tradedYears[0]! <= year);

/** Every trade to the year's end, in FIFO order. */
export function tradesUpTo(books: Books, year: TaxYear): Work<Trade[]> {
  const end = startOfYear(year + 1);
  return sortTrades(
    ofAllBooks(books, year, ({ trades }) =>
      trades.slice(
        0,
        placeIn(trades, trade => trade.executedAt < end),
      ),
    ),
  );
}
