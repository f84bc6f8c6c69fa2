import type {
  CoinBook,
  Disposal,
  Receipt,
  TaxYear,
  WriteOff,
} from '../../models/book';
import type { DayHolding } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { startOfYear } from '../calendar';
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

/** What was held when a day ended; undefined before the first trade. */
export const heldOn = (
  days: readonly DayHolding[],
  day: number,
): DayHolding | undefined => days[placeIn(days, held => held.day <= day) - 1];
