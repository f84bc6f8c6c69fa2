import type { ImportedFile, SourceRow } from '../../../models/imports';
import { entryOf } from '../../collections';
import { placeIn } from '../../sort';
import { isTransfer } from '../../trades';
import { eachOf, type Work } from '../../work';
import type { Entry, LeftOutReason } from '../entries';
import { layoutFacts } from '../reading';
import type { Known } from './known';
import { findOverlaps, flowOf, REACH_SECONDS, type Overlap } from './overlaps';
import { instantOf, isSaid, type SaidRow } from './said';

/** A P2P order is paid for some time after it is made. */
export const PAYING_MINUTES = 120;

export const overlapsOf = (layout: string): readonly string[] =>
  layoutFacts(layout)?.overlaps ?? [];

export type Coverage = Pick<ImportedFile, 'layout' | 'span' | 'flows'>;

/** The other reports' rows: by order, the doubted, and those whose events this layout has no row for. */
function candidatesFor(layout: string, known: Known) {
  const others = overlapsOf(layout);
  const own = new Set(known.byLayout.get(layout)?.map(row => row.eventId));
  const listed = Array.from(
    new Set(others.flatMap(other => known.byLayout.get(other) ?? [])),
  );
  const said = listed.filter(({ eventId }) => eventId !== undefined);
  const saidEvents = new Set(said.map(({ eventId }) => eventId));
  const inferred = known.inferred.filter(
    ({ eventId, layouts }) =>
      !saidEvents.has(eventId) && layouts!.some(id => others.includes(id)),
  );
  const orders = new Map(said.map(row => [row.orderId, row]));
  orders.delete(undefined);
  return {
    orders,
    doubted: listed.filter(({ waits }) => waits === 'possible_duplicate'),
    free: [...said, ...inferred].filter(
      ({ eventId }) => !own.has(eventId) && !known.takenEvents.has(eventId),
    ),
  };
}

/** For an order whose number is lost: one of the same coins, made shortly before. */
function takeOrderBefore(row: SaidRow, orders: Set<SaidRow>) {
  const order = Array.from(orders).find(
    ({ minute, quantity, type, base }) =>
      quantity === row.quantity &&
      type === row.type &&
      base === row.base &&
      row.minute >= minute &&
      row.minute <= minute + PAYING_MINUTES,
  );
  return order && orders.delete(order) ? order : undefined;
}

function coverageTest(layout: string, files: readonly Coverage[]) {
  const reports = files
    .filter(file => overlapsOf(layout).includes(file.layout))
    .map(file => ({ ...file, flows: new Set(file.flows) }));
  return (row: SaidRow) =>
    reports.find(({ span, flows }) => {
      const at = flows.has(flowOf(row)) && instantOf(row.minute, row.second);
      return at && span && span.from <= at && at <= span.to;
    });
}

const secondsOf = ({ minute = 0, second = 0 }: SourceRow) =>
  minute * 60 + second;

/** Finds those of the rows that are within reach of another. */
function byTime<Row extends SourceRow>(rows: readonly Row[]) {
  const sorted = [...rows].sort((a, b) => secondsOf(a) - secondsOf(b));
  return (row: SourceRow) =>
    sorted.slice(
      placeIn(sorted, each => secondsOf(each) < secondsOf(row) - REACH_SECONDS),
      placeIn(
        sorted,
        each => secondsOf(each) <= secondsOf(row) + REACH_SECONDS,
      ),
    );
}

const hasUnpairedLegs = ({ row }: Entry) =>
  row.status === 'error' && row.error.code === 'unpairedLegs';

export interface AcrossReports {
  overlaps: Overlap<Entry, SaidRow>[];
  /** Rows that match nothing, and yet cannot be taken as new. */
  doubtful: [Entry, LeftOutReason][];
}

function* matchLayout(
  layout: string,
  entries: readonly Entry[],
  known: Known,
  files: readonly Coverage[],
  found: AcrossReports,
): Work<void> {
  const { orders, doubted, free } = candidatesFor(layout, known);
  const unnumbered = new Set(free.filter(({ orderId }) => !orderId));
  const open = new Map<SaidRow, Entry>();
  for (const entry of entries) {
    const { source: row, fill } = entry;
    if (isSaid(row) && fill?.repeats) {
      const order = orders.get(row.orderId) ?? takeOrderBefore(row, unnumbered);
      if (order) {
        found.overlaps.push({ mine: [entry], theirs: [order] });
      } else {
        found.doubtful.push([
          entry,
          { code: 'needsReport', layout: fill.repeats },
        ]);
      }
    } else if (isSaid(row)) {
      open.set(row, entry);
    }
  }

  const matched = new Set<SaidRow>();
  for (const { mine, theirs } of yield* findOverlaps(
    Array.from(open.keys()),
    free,
  )) {
    found.overlaps.push({ mine: mine.map(row => open.get(row)!), theirs });
    mine.forEach(row => open.delete(row));
    theirs.forEach(row => matched.add(row));
  }

  // Legs that do not pair up are the trades that the other report has at that time.
  const unpaired = entries.filter(hasUnpairedLegs);
  const tradesNear = byTime(
    unpaired.length > 0
      ? free.filter(row => !matched.has(row) && !isTransfer(row.type))
      : [],
  );
  for (const entry of unpaired) {
    const theirs = tradesNear(entry.source);
    if (theirs.length > 0) {
      found.overlaps.push({ mine: [entry], theirs });
    }
  }

  // Both reports list these, and the ledger has them from neither.
  const rest = doubted.length > 0 ? Array.from(open.keys()) : [];
  for (const { mine } of yield* findOverlaps(rest, doubted)) {
    mine.forEach(row => (open.get(row)!.isBeyondDoubt = true));
  }

  const legsNear = byTime(
    known.unpaired.filter(row => overlapsOf(layout).includes(row.layout!)),
  );
  const coverer = coverageTest(layout, files);
  open.forEach((entry, row) => {
    const isExplained = entry.isBeyondDoubt || legsNear(row).length > 0;
    const other =
      orders.get(row.orderId) ?? (isExplained ? undefined : coverer(row));
    if (other) {
      found.doubtful.push([
        entry,
        { code: 'possibleDuplicate', layout: other.layout },
      ]);
    }
  });
}

/** Compares open rows with the reports that list the same trades at another grain. */
export function* matchAcrossReports(
  entries: readonly Entry[],
  known: Known,
  files: readonly Coverage[],
): Work<AcrossReports> {
  const isOverlapped = (layout: string) => overlapsOf(layout).length > 0;
  const layouts = new Map<string, Entry[]>();
  yield* eachOf(entries, entry => {
    const { layout, waits, isSeparate } = entry.source;
    if (
      entry.state === 'open' &&
      layout &&
      !waits &&
      !isSeparate &&
      isOverlapped(layout)
    ) {
      entryOf(layouts, layout, (): Entry[] => []).push(entry);
    }
  });
  const found: AcrossReports = { overlaps: [], doubtful: [] };
  for (const [layout, open] of layouts) {
    yield* matchLayout(layout, open, known, files, found);
  }
  return found;
}
