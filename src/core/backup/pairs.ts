import type { ImportBatch, SourceRow } from '../../models/imports';
import type { Trade } from '../../models/trade';
import { entryOf } from '../collections';
import type { Entry } from '../import/entries';
import { Matcher } from '../import/identity/match';
import { overlapsOf } from '../import/identity/reports';
import { isSaid } from '../import/identity/said';
import { asItWasRead } from '../import/identity/version1';
import { eachOf, type Work } from '../work';

// Finds which of a backup's events and rows this phone has, by the identity that imports use.

export interface Side {
  trades: readonly Trade[];
  sourceRows: readonly SourceRow[];
  batches: readonly ImportBatch[];
}

export type Events = Map<string, Trade[]>;

export function* eventsOf(trades: readonly Trade[]): Work<Events> {
  const events: Events = new Map();
  yield* eachOf(trades, trade => {
    const event = events.get(trade.eventId);
    return event ? event.push(trade) : events.set(trade.eventId, [trade]);
  });
  return events;
}

/** Each from an id in the backup. */
export interface Pairs {
  /** The same event, of which one version is kept. */
  events: Map<string, string>;
  /** An event that lists it at another grain, and stays as it is. */
  covered: Map<string, string>;
  rows: Map<string, SourceRow>;
}

/** Version 1 marked a row's other trades by a suffix. */
export const hashOf = (event: readonly Trade[]): string =>
  (event.find(({ role }) => role === 'main') ?? event[0]!).dedupeHash.split(
    ':',
  )[0]!;

const NO_ROW = {
  status: 'skipped',
  reason: 'totalLine',
  line: 0,
  cells: '',
} as const;

function* pairByIds(mine: Side, myEvents: Events, theirs: Side, pairs: Pairs) {
  const eventOf = new Map<string, string>();
  yield* eachOf(mine.trades, ({ id, eventId }) => {
    if (id !== eventId) {
      eventOf.set(id, eventId);
    }
  });
  yield* eachOf(theirs.trades, ({ id, eventId }) => {
    const twin = myEvents.has(eventId)
      ? eventId
      : eventOf.get(id) ?? (myEvents.has(id) ? id : undefined);
    if (twin) {
      pairs.events.set(eventId, twin);
    }
  });
  const myRows = new Map(mine.sourceRows.map(row => [row.id, row]));
  yield* eachOf(theirs.sourceRows, ({ id, eventId }) => {
    const twin = myRows.get(id);
    if (twin) {
      pairs.rows.set(id, twin);
    }
    if (eventId && twin?.eventId && !pairs.events.has(eventId)) {
      pairs.covered.set(eventId, twin.eventId);
    }
  });
}

/** The events with no row of their own that nothing has been paired with. */
function unpaired(
  side: Side,
  events: Events,
  isPaired: (id: string) => boolean,
) {
  const saidEvents = new Set(
    side.sourceRows
      .filter(row => isSaid(row) && !row.isEcho)
      .map(row => row.eventId),
  );
  return Array.from(events)
    .filter(([id]) => !isPaired(id) && !saidEvents.has(id))
    .map(([, event]) => event);
}

export function* pairUp(
  mine: Side,
  myEvents: Events,
  theirs: Side,
  theirEvents: Events,
): Work<Pairs> {
  const pairs: Pairs = {
    events: new Map(),
    covered: new Map(),
    rows: new Map(),
  };
  yield* pairByIds(mine, myEvents, theirs, pairs);
  const taken = new Set(pairs.events.values());
  const isPaired = (id: string) =>
    pairs.events.has(id) || pairs.covered.has(id);
  const takenRows = new Set(pairs.rows.values());

  const matcher = new Matcher({
    batches: mine.batches,
    coverage: [],
    nearby: {
      rows: mine.sourceRows.filter(
        row => !takenRows.has(row) && (row.isEcho || !taken.has(row.eventId!)),
      ),
      unsaid: unpaired(mine, myEvents, id => taken.has(id)).flat(),
      changed: [],
      exported: [],
    },
  });
  yield* matcher.learn();

  /** Rows of one layout, as a file of it. */
  function* match(rows: readonly SourceRow[]) {
    const entries = rows.map((row): Entry => {
      const event = row.isEcho ? undefined : theirEvents.get(row.eventId!);
      const hashes = event && [hashOf(event)];
      return { row: NO_ROW, source: { ...row }, state: 'open', hashes };
    });
    const seen = matcher.repeats.length;
    yield* matcher.matchFile({ id: '', batchId: '', entries });
    const atOtherGrain = new Set(
      matcher.repeats
        .slice(seen)
        .flatMap(repeat => (repeat.isAtOtherGrain ? repeat.entries : [])),
    );
    entries.forEach((entry, place) => {
      const { state, source } = entry;
      const { id, eventId, isEcho } = rows[place]!;
      if (state === 'claim') {
        pairs.rows.set(id, source);
      }
      if (state === 'open' || !eventId || !source.eventId) {
        return;
      }
      const isSame =
        !isEcho &&
        !atOtherGrain.has(entry) &&
        !(state === 'claim' && source.isEcho) &&
        !taken.has(source.eventId);
      if (isSame && !pairs.events.has(eventId)) {
        pairs.events.set(eventId, source.eventId);
        taken.add(source.eventId);
      } else if (!isPaired(eventId)) {
        pairs.covered.set(eventId, source.eventId);
      }
    });
  }

  const layouts = new Map<string, SourceRow[]>();
  for (const row of theirs.sourceRows) {
    if (row.layout && !pairs.rows.has(row.id)) {
      entryOf(layouts, row.layout, (): SourceRow[] => []).push(row);
    }
  }
  for (const rows of layouts.values()) {
    yield* match(rows);
  }

  // What is left was typed, or is from version 1: it has only the spec's hash.
  const byHash = new Map<string, string[]>();
  yield* eachOf(Array.from(myEvents).reverse(), ([id, event]) => {
    if (!taken.has(id)) {
      entryOf(byHash, hashOf(event), (): string[] => []).push(id);
    }
  });
  yield* eachOf(unpaired(theirs, theirEvents, isPaired), event => {
    const twin = byHash.get(hashOf(event))?.pop();
    if (twin) {
      pairs.events.set(event[0]!.eventId, twin);
      taken.add(twin);
    }
  });

  const left = unpaired(theirs, theirEvents, isPaired);
  for (const { id, exchangePreset } of theirs.batches) {
    const related = exchangePreset
      .split(',')
      .filter(each => overlapsOf(each)[0]);
    for (const layout of related) {
      yield* match(
        left
          .filter(
            ([first]) =>
              first!.importBatchId === id && !isPaired(first!.eventId),
          )
          .map(event => ({ ...asItWasRead(event, related), layout })),
      );
    }
  }
  return pairs;
}
