import type { Books, CoinBook, Problem, TaxYear } from '../../models/book';
import type { Trade } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { add, decimal, isAboveZero, sumOf, ZERO, type Decimal } from '../money';
import { sortInSteps } from '../sort';
import { compareTrades } from '../trades';
import { eachOf, keepEach, mapEach, type Work } from '../work';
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
  const ranked = yield* mapEach(problemsIn(books, coinId), problem => ({
    ...problem,
    atStake: stakes.get(problem.trade) ?? ZERO,
  }));
  return yield* sortInSteps(
    ranked,
    (a, b) =>
      b.atStake.comparedTo(a.atStake) || compareTrades(a.trade, b.trade),
  );
}

/** The oversells that can be cleared together. */
export function* smallProblems(
  problems: readonly RankedProblem[],
): Work<RankedProblem[]> {
  // A transfer may be the cause, and fixing both would add the coins twice.
  const tangledCoins = new Set<string>();
  // A big fill of the same moment would use up the small one's buy.
  const bigMoments = new Set<string>();
  const momentOf = ({ coinId, executedAt }: Trade) => executedAt + coinId;
  yield* eachOf(problems, ({ trade, atStake }) => {
    if (trade.type !== 'sell') {
      tangledCoins.add(trade.coinId);
    } else if (atStake.gte(SMALL_STAKE_INR)) {
      bigMoments.add(momentOf(trade));
    }
  });
  return yield* keepEach(
    problems,
    ({ trade }) =>
      !tangledCoins.has(trade.coinId) && !bigMoments.has(momentOf(trade)),
  );
}

export const totalAtStake = (problems: readonly RankedProblem[]): Decimal =>
  sumOf(problems, problem => problem.atStake);
