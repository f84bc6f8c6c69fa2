import type { ImportBatch, SourceRow } from '../../models/imports';
import type { Trade } from '../../models/trade';
import { INDIA_OFFSET_MINUTES } from '../calendar';
import { isUnlisted } from '../coins';
import { overlapsOf } from '../import/identity/reports';
import { minuteOf } from '../import/identity/said';
import { eachRow, takeRows } from '../pages';
import type { Work } from '../work';
import { hashOf } from './pairs';
import { eventOf, type Records } from './shared';

// Sets aside the events that nothing on the other side could match. A new way
// of matching in pairs.ts needs its mark here.

interface Side extends Records {
  batches: readonly ImportBatch[];
}

export interface Sifted {
  /** Whole events, which must be compared. */
  trades: Trade[];
  sourceRows: SourceRow[];
  strangers: Records;
}

/** Two records that can match have one in common. A clock's minute is negative. */
type Mark = string | number | undefined;

function tradeMarks(trade: Trade): Mark[] {
  const minute = minuteOf(trade.executedAt);
  const clockMinute = minute + INDIA_OFFSET_MINUTES;
  return [trade.id, trade.eventId, hashOf([trade]), minute, -clockMinute];
}

const rowMarks = (row: SourceRow): Mark[] => [
  row.id,
  row.eventId,
  row.legacyHash,
  row.minute,
  row.clockMinute && -row.clockMinute,
  row.tradeId,
  row.cells,
];

function* eachMarked(
  { trades, sourceRows }: Records,
  visit: (marks: Mark[], eventId: string) => void,
): Work<void> {
  yield* eachRow(trades, trade => visit(tradeMarks(trade), trade.eventId));
  yield* eachRow(sourceRows, row => visit(rowMarks(row), eventOf(row)));
}

/** The events of either side that share a mark with the other. */
function* eventsInReach(smaller: Records, larger: Records) {
  const events = new Set<string>();
  const known = new Set<Mark>();
  yield* eachMarked(smaller, marks => marks.forEach(mark => known.add(mark)));
  known.delete(undefined);
  if (known.size === 0) {
    return events;
  }
  const common = new Set<Mark>();
  yield* eachMarked(larger, (marks, eventId) =>
    marks.forEach(
      mark => known.has(mark) && common.add(mark) && events.add(eventId),
    ),
  );
  known.clear();
  yield* eachMarked(
    smaller,
    (marks, eventId) =>
      marks.some(mark => common.has(mark)) && events.add(eventId),
  );
  return events;
}

const layoutsIn = ({ exchangePreset }: ImportBatch) =>
  exchangePreset.split(',');

function* layoutsOf({ batches, trades, sourceRows }: Side) {
  const layouts = new Set(trades.length > 0 ? batches.flatMap(layoutsIn) : []);
  yield* eachRow(sourceRows, ({ layout }) => layout && layouts.add(layout));
  return layouts;
}

/** Reports at different grains are matched by their sums, so they are compared whole. */
function* overlappingLayouts(mine: Side, theirs: Side) {
  const myLayouts = yield* layoutsOf(mine);
  return new Set<string | undefined>(
    Array.from(yield* layoutsOf(theirs)).flatMap(layout => {
      const others = overlapsOf(layout).filter(other => myLayouts.has(other));
      return others.length > 0 ? [layout, ...others] : [];
    }),
  );
}

const sizeOf = ({ trades, sourceRows }: Records) =>
  trades.length + sourceRows.length;

export function* siftStrangers(
  mine: Side,
  theirs: Side,
): Work<[mine: Sifted, theirs: Sifted]> {
  const events = yield* sizeOf(mine) < sizeOf(theirs)
    ? eventsInReach(mine, theirs)
    : eventsInReach(theirs, mine);
  const layouts = yield* overlappingLayouts(mine, theirs);
  for (const { batches, trades, sourceRows } of [mine, theirs]) {
    const overlapping = new Set<string | undefined>(
      batches
        .filter(batch => layoutsIn(batch).some(layout => layouts.has(layout)))
        .map(({ id }) => id),
    );
    // These can change with no twin: a coin is linked, a row's whole moves, a file is recounted.
    yield* eachRow(trades, ({ coinId, importBatchId, eventId }) => {
      if (isUnlisted(coinId) || overlapping.has(importBatchId)) {
        events.add(eventId);
      }
    });
    yield* eachRow(sourceRows, row => {
      if (row.partOf || row.waits || layouts.has(row.layout)) {
        events.add(eventOf(row));
      }
    });
  }

  function* sift(side: Side): Work<Sifted> {
    const isCompared = (row: Trade | SourceRow) => events.has(eventOf(row));
    const trades = yield* takeRows(side.trades, isCompared);
    const rows = yield* takeRows(side.sourceRows, isCompared);
    return {
      trades: trades.taken,
      sourceRows: rows.taken,
      strangers: { trades: trades.rest, sourceRows: rows.rest },
    };
  }
  return [yield* sift(mine), yield* sift(theirs)];
}
