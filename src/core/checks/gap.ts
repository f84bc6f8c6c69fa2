import type { CoinBook, Problem } from '../../models/book';
import type { Trade } from '../../models/trade';
import { checkIdOf } from '../fifo';
import { sumOf, type Decimal } from '../money';
import { compareTrades, exchangeKey, minuteOf } from '../trades';

/** What one fix has to make good. */
export interface Gap {
  readonly checkId: string;
  readonly book: CoinBook;
  /** The first of its problems. */
  readonly first: Problem;
  readonly problems: readonly Problem[];
  readonly quantity: Decimal;
  /** The coins must be there before this trade. */
  readonly neededBy: Trade;
}

export const isOversell = ({ kind, trade }: Problem): boolean =>
  kind === 'missing_buy_history' && trade.type === 'sell';

export function gapOver(book: CoinBook, problems: readonly Problem[]): Gap {
  const first = problems[0]!;
  const { trade } = first;
  // A move may be made at its arrival, when that is dated first.
  const arrived =
    trade.type === 'transfer_out' &&
    book.moves.find(({ sent }) => sent === trade)?.arrived;
  return {
    checkId: checkIdOf(first),
    book,
    first,
    problems,
    quantity: sumOf(problems, ({ quantity }) => quantity),
    neededBy: arrived && compareTrades(arrived, trade) < 0 ? arrived : trade,
  };
}

const oversellsBeside = (book: CoinBook, sale: Trade) =>
  book.problems.filter(
    problem =>
      isOversell(problem) &&
      exchangeKey(problem.trade.exchange) === exchangeKey(sale.exchange),
  );

/** Undefined once it is cleared. The fills of one order are made good together. */
export function gapOf(book: CoinBook, checkId: string): Gap | undefined {
  const own = book.problems.filter(
    problem =>
      checkId.startsWith(problem.kind) && checkIdOf(problem) === checkId,
  );
  const [first] = own;
  if (!first) {
    return undefined;
  }
  const minute = minuteOf(first.trade.executedAt);
  const problems = isOversell(first)
    ? oversellsBeside(book, first.trade).filter(
        ({ trade }) => minuteOf(trade.executedAt) === minute,
      )
    : own;
  return { ...gapOver(book, problems), checkId };
}

/** With every other oversell on its exchange, since one purchase may be behind them all. */
export function widened(gap: Gap): Gap | undefined {
  const all = isOversell(gap.first)
    ? oversellsBeside(gap.book, gap.first.trade)
    : [];
  return all.length > gap.problems.length ? gapOver(gap.book, all) : undefined;
}
