import type { Books, CoinBook, Problem, TaxYear } from '../../models/book';
import type { Trade } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { add, decimal, isAboveZero, sumOf, ZERO, type Decimal } from '../money';
import { sortInSteps } from '../sort';
import { compareTrades } from '../trades';
import { eachOf, type Work } from '../work';
import { liabilityOn } from './liability';
import { rulesFor } from './rules';

export interface RankedProblem extends Problem {
  /** The tax and cess on the coins whose cost is unknown. */
  atStake: Decimal;
}

export const SMALL_STAKE_INR = decimal('150');

const booksIn = (books: Books, coinId?: string): CoinBook[] =>
  Array.from(books.values()).filter(
    book => book.problems.length > 0 && (!coinId || book.coinId === coinId),
  );

/** Those that can change a year's tax: up to its end, in coins that it sold. */
export const problemsIn = (
  books: Books,
  coinId?: string,
  year?: TaxYear,
): Problem[] =>
  booksIn(books, coinId).flatMap(book =>
    year === undefined
      ? book.problems
      : book.problems.filter(({ trade }) => {
          const arose = taxYearOf(trade.executedAt);
          return arose === year || (arose < year && book.years.has(year));
        }),
  );

/** The most tax at stake first. */
export function* rankProblems(
  books: Books,
  coinId?: string,
): Work<RankedProblem[]> {
  const stakes = new Map<Trade, Decimal>();
  for (const book of booksIn(books, coinId)) {
    for (const [year, { disposals }] of book.years) {
      const rules = rulesFor(year);
      yield* eachOf(disposals, ({ lot, sale, gainInr }) => {
        if (rules && lot?.type !== 'buy' && isAboveZero(gainInr)) {
          const cause = lot ?? sale;
          const { payable } = liabilityOn(gainInr, ZERO, rules);
          stakes.set(cause, add(stakes.get(cause) ?? ZERO, payable));
        }
      });
    }
  }
  const ranked: RankedProblem[] = [];
  yield* eachOf(problemsIn(books, coinId), problem =>
    ranked.push({ ...problem, atStake: stakes.get(problem.trade) ?? ZERO }),
  );
  return yield* sortInSteps(
    ranked,
    (a, b) =>
      b.atStake.comparedTo(a.atStake) || compareTrades(a.trade, b.trade),
  );
}

/**
 * The oversells that can be cleared together. A coin with a transfer problem is
 * left out: the transfer may be the cause, and fixing both would add coins twice.
 */
export function smallProblems(
  problems: readonly RankedProblem[],
): RankedProblem[] {
  const tangled = new Set(
    problems
      .filter(({ trade }) => trade.type !== 'sell')
      .map(({ trade }) => trade.coinId),
  );
  return problems.filter(
    ({ trade, atStake }) =>
      !tangled.has(trade.coinId) && atStake.lt(SMALL_STAKE_INR),
  );
}

export const totalAtStake = (problems: readonly RankedProblem[]): Decimal =>
  sumOf(problems, problem => problem.atStake);
