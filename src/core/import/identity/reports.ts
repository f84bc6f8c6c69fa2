import type { ImportedFile } from '../../../models/imports';
import { entryOf } from '../../collections';
import type { Work } from '../../work';
import type { Entry, LeftOutReason } from '../entries';
import { layoutFacts } from '../reading';
import type { Known } from './known';
import { findOverlaps, flowOf, type Overlap } from './overlaps';
import { instantOf, isSaid, type SaidRow } from './said';

/** A P2P order is paid for some time after it is made. */
export const PAYING_MINUTES = 120;

export const overlapsOf = (layout: string): readonly string[] =>
  layoutFacts(layout)?.overlaps ?? [];

export type Coverage = Pick<ImportedFile, 'layout' | 'span' | 'flows'>;

/** The other reports' rows: by order, and those whose events this layout has no row for. */
function candidatesFor(layout: string, known: Known) {
  const others = overlapsOf(layout);
  const own = new Set(known.byLayout.get(layout)?.map(row => row.eventId));
  const said = Array.from(
    new Set(others.flatMap(other => known.byLayout.get(other) ?? [])),
  ).filter(({ eventId }) => eventId !== undefined);
  const saidEvents = new Set(said.map(({ eventId }) => eventId));
  const inferred = known.inferred.filter(
    ({ eventId, layouts }) =>
      !saidEvents.has(eventId) && layouts!.some(id => others.includes(id)),
  );
  const orders = new Map(said.map(row => [row.orderId, row]));
  orders.delete(undefined);
  return {
    orders,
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

export interface AcrossReports {
  overlaps: Overlap<Entry, SaidRow>[];
  /** Rows that match nothing, and yet cannot be taken as new. */
  doubtful: [Entry, LeftOutReason][];
}

/** Compares open rows with the reports that list the same trades at another grain. */
export function* matchAcrossReports(
  entries: readonly Entry[],
  known: Known,
  files: readonly Coverage[],
): Work<AcrossReports> {
  const layouts = new Map<string, Map<SaidRow, Entry>>();
  for (const entry of entries) {
    const { state, source } = entry;
    if (
      state === 'open' &&
      isSaid(source) &&
      !source.waits &&
      !source.isSeparate &&
      overlapsOf(source.layout).length > 0
    ) {
      entryOf(layouts, source.layout, () => new Map()).set(source, entry);
    }
  }

  const found: AcrossReports = { overlaps: [], doubtful: [] };
  for (const [layout, open] of layouts) {
    const { orders, free } = candidatesFor(layout, known);
    const unnumbered = new Set(free.filter(({ orderId }) => !orderId));
    open.forEach((entry, row) => {
      const repeats = entry.fill?.repeats;
      if (repeats) {
        const order =
          orders.get(row.orderId) ?? takeOrderBefore(row, unnumbered);
        if (order) {
          found.overlaps.push({ mine: [entry], theirs: [order] });
        } else {
          found.doubtful.push([
            entry,
            { code: 'needsReport', layout: repeats },
          ]);
        }
        open.delete(row);
      }
    });

    const overlaps = yield* findOverlaps(Array.from(open.keys()), free);
    for (const { mine, theirs } of overlaps) {
      found.overlaps.push({ mine: mine.map(row => open.get(row)!), theirs });
      mine.forEach(row => open.delete(row));
    }

    const coverer = coverageTest(layout, files);
    open.forEach((entry, row) => {
      const other =
        orders.get(row.orderId) ??
        (entry.isBeyondDoubt ? undefined : coverer(row));
      if (other) {
        found.doubtful.push([
          entry,
          { code: 'possibleDuplicate', layout: other.layout },
        ]);
      }
    });
  }
  return found;
}
