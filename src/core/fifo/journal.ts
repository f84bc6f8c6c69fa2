import type {
  CoinBook,
  DayEnd,
  Disposal,
  Receipt,
  TaxYear,
  WriteOff,
} from '../../models/book';
import type { DayHolding } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { startOfYear } from '../calendar';
import { add, subtract, ZERO } from '../money';
import { placeIn } from '../sort';

const inYear =
  <Entry>(
    listOf: (book: CoinBook) => readonly Entry[],
    timeOf: (entry: Entry) => string,
  ) =>
  (book: CoinBook, year: TaxYear): Entry[] => {
    const list = listOf(book);
    const before = (instant: string) =>
      placeIn(list, entry => timeOf(entry) < instant);
    return list.slice(before(startOfYear(year)), before(startOfYear(year + 1)));
  };

export const tradesIn = inYear<Trade>(
  book => book.trades,
  trade => trade.executedAt,
);

export const disposalsIn = inYear<Disposal>(
  book => book.disposals,
  ({ sale }) => sale.executedAt,
);

export const receiptsIn = inYear<Receipt>(
  book => book.receipts,
  ({ trade }) => trade.executedAt,
);

export const writeOffsIn = inYear<WriteOff>(
  book => book.writeOffs,
  ({ at }) => at,
);

export const holdingAt = ({
  day,
  balances,
  oldest,
  newest,
  spentInr,
}: DayEnd): DayHolding => ({
  day,
  quantity: balances.reduce(add, ZERO),
  cost:
    oldest && newest
      ? add(
          subtract(newest.costSoFar, oldest.costSoFar),
          subtract(oldest.costInr, spentInr),
        )
      : ZERO,
});

/** What was held when a day ended; undefined before the first trade. */
export function heldOn(
  days: readonly DayEnd[],
  day: number,
): DayHolding | undefined {
  const end = days[placeIn(days, each => each.day <= day) - 1];
  return end && holdingAt(end);
}
