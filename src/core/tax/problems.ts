import type { Books, CoinBook, Problem, TaxYear } from '../../models/book';
import type { CoinCheck, Summaries } from '../../models/summary';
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

/** Those that bear on a year, or all of them. */
export const problemsIn = (
  coins: Summaries,
  coinId?: string,
  year?: TaxYear,
): CoinCheck[] =>
  Array.from(coins.values())
    .filter(coin => !coinId || coin.coinId === coinId)
    .flatMap(coin => coin.checks)
    .filter(
      check =>
        isOfUnknownCost(check) && (year === undefined || year in check.gains),
    );

const isOfUnknownCost = ({ kind }: Pick<Problem, 'kind'>) =>
  kind === 'missing_buy_history' || kind === 'unmatched_transfer_in';

/** The most tax at stake first. */
export function* rankProblems(
  books: Books,
  coinId?: string,
): Work<RankedProblem[]> {
  const stakes = new Map<Trade, Decimal>();
  for (const book of booksIn(books, coinId)) {
    yield* eachOf(book.doubtfulDisposals, ({ lot, sale, gainInr }) => {
      const rules = rulesFor(taxYearOf(sale.executedAt));
      if (rules && isAboveZero(gainInr)) {
        const cause = lot?.trade ?? sale;
        const { payable } = liabilityOn(gainInr, ZERO, rules);
        stakes.set(cause, add(stakes.get(cause) ?? ZERO, payable));
      }
    });
  }
  const ranked = yield* mapEach(
    booksIn(books, coinId)
      .flatMap(book => book.problems)
      .filter(isOfUnknownCost),
    problem => ({
      ...problem,
      atStake: stakes.get(problem.trade) ?? ZERO,
    }),
  );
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
