import type { Books } from '../../models/book';
import type { FixFields } from '../../models/fixes';
import type { LedgerChange, SmallTables } from '../../models/tables';
import type { Trade } from '../../models/trade';
import { shiftInstant } from '../calendar';
import { placeIn } from '../sort';
import {
  manualEvent,
  minuteOf,
  type EventLeg,
  type FieldError,
} from '../trades';
import { isOversell, type Gap } from './gap';

/** What a fix is made with. */
export interface Fixing {
  gap: Gap;
  /** The gap's coin, and the other coin that the fix names. */
  books: Books;
  tables: SmallTables;
  now: string;
  stamp: string;
  newId: () => string;
}

export type FixError = FieldError | 'sameCoin' | 'notInLedger' | 'tooLate';
export type FixErrors = Partial<Record<keyof FixFields, FixError>>;

export type Made =
  | { change: LedgerChange; errors?: undefined }
  | { errors: FixErrors; change?: undefined };

export const putting = (...events: Trade[][]): Made => ({
  change: { put: { trades: events.flat() } },
});

type Maker = Pick<Fixing, 'stamp' | 'newId'>;

/**
 * An event at a trade's own time, with an earlier `createdAt`, so that it is in
 * that trade's year. A leg in another coin still follows that coin's trades.
 */
export function justBefore(
  { coinId, executedAt, createdAt }: Trade,
  legs: readonly EventLeg[],
  { newId, stamp }: Maker,
): Trade[] {
  const timed = legs.map(leg => ({
    ...leg,
    fields: { ...leg.fields, executedAt },
  }));
  return manualEvent(timed, newId, stamp).map(trade =>
    trade.coinId === coinId
      ? { ...trade, createdAt: shiftInstant(createdAt, -1) }
      : trade,
  );
}

export const isTooLate = ({ first }: Gap, typed: string): boolean =>
  minuteOf(typed) > minuteOf(first.trade.executedAt);

/** An event at a typed time: before a problem of that minute, else after the minute's trades. */
export function atTypedTime(legs: readonly EventLeg[], fixing: Fixing) {
  const { gap, books, newId, stamp } = fixing;
  let { executedAt } = legs[0]!.fields;
  const minute = minuteOf(executedAt);
  const before =
    minute >= minuteOf(gap.neededBy.executedAt)
      ? gap.neededBy
      : gap.book.problems.find(
          problem =>
            isOversell(problem) &&
            minuteOf(problem.trade.executedAt) === minute,
        )?.trade;
  if (before) {
    return justBefore(before, legs, fixing);
  }
  books.forEach(({ trades }) => {
    const last =
      trades[placeIn(trades, each => minuteOf(each.executedAt) <= minute) - 1];
    if (last && last.executedAt > executedAt) {
      executedAt = last.executedAt;
    }
  });
  return manualEvent(
    legs.map(leg => ({ ...leg, fields: { ...leg.fields, executedAt } })),
    newId,
    stamp,
  );
}

/** The missing coins, as the start of a trade. */
export const missingCoins = ({ first: { trade }, quantity }: Gap) => ({
  coinId: trade.coinId,
  symbol: trade.symbol,
  exchange: trade.exchange,
  executedAt: trade.executedAt,
  quantity: quantity.toFixed(),
  priceInr: '0',
  feeInr: '0',
  tdsInr: '0',
});
