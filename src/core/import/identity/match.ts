import type { ImportBatch, SourceRow } from '../../../models/imports';
import { entryOf } from '../../collections';
import { keepEach, stage, type Work } from '../../work';
import {
  isBeyondDoubt,
  leaveOut,
  stopWaiting,
  storedFill,
  storedReason,
  type Entry,
  type EntryFile,
} from '../entries';
import type { ReadError, RowOutcome } from '../reading/types';
import { Known, type Nearby } from './known';
import { exportMatcher } from './matchExported';
import { Mends } from './mends';
import { matchAcrossReports, type Coverage } from './reports';
import { isSaid, sameFields, type SaidRow } from './said';
import { byCells, searchesFor, type Search } from './twins';

/** Rows of a file that the ledger has already, as these rows. */
export interface Repeat {
  file: EntryFile;
  entries: Entry[];
  rows: SourceRow[];
  isAtOtherGrain?: boolean;
}

/** Whether the rows have a fee or TDS for which the stored ones' file had no column. */
export const mayGain = ({ entries, rows }: Repeat): boolean =>
  entries.some(
    ({ fill, exported }) =>
      fill &&
      !exported &&
      ((fill.fees.length > 0 && rows.some(row => row.lacksFee)) ||
        ((fill.tds || fill.tdsInr) && rows.some(row => row.lacksTds))),
  );

export interface MatchContext {
  nearby: Nearby;
  batches: readonly ImportBatch[];
  /** Of the files that are stored. */
  coverage: readonly Coverage[];
  /** The rows were left out earlier, and have been counted against their like. */
  areLeftOut?: boolean;
}

/** Equal rows with one trade id are one trade, even within a file. Gives each repeat's first. */
function repeatsWithin(entries: readonly Entry[]) {
  const firsts = new Map<string, Entry>();
  const repeats = new Map<Entry, Entry>();
  for (const entry of entries) {
    const row = entry.source as SaidRow;
    const first = row.tradeId && entryOf(firsts, row.tradeId, () => entry);
    if (first && first !== entry && sameFields(first.source as SaidRow, row)) {
      repeats.set(entry, first);
    }
  }
  return repeats;
}

function becomeEcho(entries: readonly Entry[], rows: readonly SourceRow[]) {
  for (const entry of entries) {
    entry.state = 'echo';
    entry.source.isEcho = true;
    entry.source.legacyHash &&= undefined;
    if (entry.row.status === 'error') {
      entry.source.cells ??= entry.row.cells;
    }
    entry.source.eventId = rows[0]!.eventId;
  }
}

/** Settles which rows the ledger has. Each file is also matched with those before it. */
export class Matcher {
  readonly repeats: Repeat[] = [];
  /** Stored left-out rows that have been tried again, as they were before. */
  readonly retried: SourceRow[] = [];
  private readonly known = new Known();
  private readonly untried: Set<SourceRow>;
  private readonly coverage: Coverage[];
  private readonly mends: Mends;
  private readonly matchExported: (file: EntryFile) => void;

  constructor(private readonly context: MatchContext) {
    const waiting = context.nearby.rows.filter(
      ({ waits }) => waits && waits !== 'dismissed',
    );
    this.untried = new Set(waiting);
    this.mends = new Mends(waiting.filter(row => row.cells && row.kept));
    this.coverage = [...context.coverage];
    this.matchExported = exportMatcher(context.nearby);
  }

  learn(): Work<void> {
    const { nearby, batches, areLeftOut } = this.context;
    const rows = nearby.rows.filter(({ waits }) => !(areLeftOut && waits));
    return this.known.learn({ ...nearby, rows }, batches);
  }

  *match(files: readonly EntryFile[]): Work<void> {
    yield* stage(this.learn(), 0, 0);
    for (const [index, file] of files.entries()) {
      const from = index / files.length;
      yield* stage(this.matchFile(file), from, from);
      if (index < files.length - 1 || this.untried.size > 0) {
        this.remember(file);
      }
    }
  }

  private remember({ entries, summary }: EntryFile) {
    for (const { state, source, lead } of entries) {
      if ((state === 'open' || state === 'echo') && !lead) {
        this.known.add(source);
      }
    }
    if (summary) {
      this.coverage.push(summary);
    }
  }

  /** The ledger has this very row. One that was left out becomes this file's, and gets another try. */
  private claim(file: EntryFile, entry: Entry, twin: SourceRow) {
    const { source, fill } = entry;
    entry.source = twin;
    if (file.summary && this.untried.delete(twin)) {
      this.retried.push({ ...twin });
      if (fill) {
        entry.isBeyondDoubt = isBeyondDoubt(twin);
        stopWaiting(Object.assign(twin, source, { id: twin.id }));
      } else {
        Object.assign(twin, { fileId: file.id, line: entry.row.line });
      }
      return;
    }
    entry.state = 'claim';
    const repeat = { file, entries: [entry], rows: [twin] };
    if (twin.eventId && mayGain(repeat)) {
      this.repeats.push(repeat);
    }
  }

  private echo(repeat: Repeat) {
    becomeEcho(repeat.entries, repeat.rows);
    this.repeats.push(repeat);
  }

  /** A search runs over the whole file, so that a looser one never robs it. Gives the rest. */
  private *run(file: EntryFile, entries: Entry[], search: Search) {
    if (!search.applies) {
      return entries;
    }
    const events: (string | undefined)[] = [];
    const rest = yield* keepEach(entries, entry => {
      const found = search.find(entry.source as SaidRow, entry);
      if (found && (search.findsTwin || found.waits)) {
        this.claim(file, entry, found);
      } else if (found) {
        this.echo({ file, entries: [entry], rows: [found] });
      }
      if (found && entry.state !== 'open') {
        events.push(found.eventId);
      }
      return !found;
    });
    // Only now, since an export has a row for each trade of an event.
    events.forEach(eventId => this.known.takenEvents.add(eventId));
    return rest;
  }

  /** Against the ledger alone, unless `match` has remembered other files. */
  *matchFile(file: EntryFile): Work<void> {
    const { known, mends } = this;
    const { areLeftOut = false } = this.context;
    known.startFile();
    this.matchExported(file);
    const open = file.entries.filter(
      ({ state, lead }) => state === 'open' && !lead,
    );
    const repeats = repeatsWithin(open);
    const distinct = open.filter(entry => !repeats.has(entry));

    let rest = areLeftOut
      ? distinct
      : yield* this.run(file, distinct, byCells(known));
    rest = rest.filter(({ source }) => isSaid(source));
    for (const search of searchesFor(file, known, mends, areLeftOut)) {
      rest = yield* this.run(file, rest, search);
    }
    repeats.forEach((first, entry) => {
      entry.state = 'claim';
      entry.source = first.source;
    });

    const across = yield* matchAcrossReports(distinct, known, this.coverage);
    across.overlaps.forEach(({ mine, theirs }) =>
      this.echo({ file, entries: mine, rows: theirs, isAtOtherGrain: true }),
    );
    across.doubtful.forEach(([entry, reason]) => leaveOut(entry, file, reason));
    for (const entry of distinct) {
      const { state, source, row } = entry;
      if (state === 'open' && !source.waits && row.status === 'error') {
        leaveOut(entry, file, row.error);
      }
    }
  }

  /** The stored left-out rows that these files bring in at another grain, as echoes. */
  *settleWaiting(): Work<Pick<Repeat, 'entries' | 'rows'>[]> {
    const stored = new Map<Entry, SourceRow>();
    this.untried.forEach(source => {
      const fill = storedFill(source);
      const outcome: RowOutcome = fill
        ? { status: 'fill', fill }
        : { status: 'error', error: storedReason(source) as ReadError };
      const row = { ...outcome, line: 0, cells: '' };
      const copy = { ...source, waits: undefined };
      stored.set({ row, fill, source: copy, state: 'open' }, source);
    });
    this.known.startFile();
    const waiting = Array.from(stored.keys());
    const { overlaps } = yield* matchAcrossReports(waiting, this.known, []);
    return overlaps.map(({ mine, theirs }) => {
      for (const entry of mine) {
        this.retried.push(stored.get(entry)!);
        stopWaiting(entry.source);
      }
      becomeEcho(mine, theirs);
      return { entries: mine, rows: theirs };
    });
  }
}
