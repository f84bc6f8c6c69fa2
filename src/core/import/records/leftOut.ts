import type { ImportedFile, SourceRow } from '../../../models/imports';
import { entryOf } from '../../collections';
import { ALL_KINDS } from '../../trades';
import { eachOf, type Work } from '../../work';
import {
  isBeyondDoubt,
  stopWaiting,
  storedCells,
  storedFill,
  type Entry,
  type EntryFile,
  type LeftOutReason,
} from '../entries';
import { saidRow, unreadRow, type Setting } from '../identity/said';
import { readKept, withCells, withKind } from '../reading';
import type { KeptRow, RowOutcome, TypeMeaning } from '../reading/types';
import { inTodaysUnits } from '../tickers';
import { monthOf } from './reprice';

/** Left-out rows of one kind, which one answer can finish together. */
export interface LeftOutGroup {
  key: string;
  reason: LeftOutReason;
  /** YYYY-MM, where they ask for a rate. */
  month?: string;
  rows: SourceRow[];
}

const whyLeftOut = ({ reason }: SourceRow): LeftOutReason =>
  JSON.parse(reason!);

export function groupOf(row: SourceRow): LeftOutGroup {
  const reason = whyLeftOut(row);
  const month = reason.code === 'noRate' ? monthOf(row) : undefined;
  return { key: `${row.reason} ${month}`, reason, month, rows: [row] };
}

export function* groupsOf(rows: readonly SourceRow[]): Work<LeftOutGroup[]> {
  const groups = new Map<string, LeftOutGroup>();
  yield* eachOf(rows, row => {
    const alone = groupOf(row);
    entryOf(groups, alone.key, () => ({ ...alone, rows: [] })).rows.push(row);
  });
  return Array.from(groups.values());
}

/** All of one row's cells. Of many rows, the faulty cell, if it reads the same in each. */
export function cellsToCorrect({
  reason,
  rows,
}: LeftOutGroup): KeptRow['cells'] {
  const cellsOf = (row: SourceRow) =>
    (storedCells(row)?.cells ?? []).filter(
      ({ field }) =>
        rows.length === 1 || ('field' in reason && field === reason.field),
    );
  const first = cellsOf(rows[0]!);
  return first.length > 0 &&
    rows.every(row => cellsOf(row)[0]?.text === first[0]!.text)
    ? first
    : [];
}

/** What a row of unknown type can be called. Its sign may say which way the coins went. */
export const meaningsFor = (goes?: 'in' | 'out'): TypeMeaning[] => [
  ...ALL_KINDS.filter(({ type }) => !goes || type === `transfer_${goes}`).map(
    ({ kind }) => kind,
  ),
  'skip',
];

/** What the user says of some left-out rows. With nothing, they are only tried again. */
export interface Remedy {
  /** For the ticker and month that each row asks for. */
  rate?: string;
  meaning?: TypeMeaning;
  /** By field. */
  cells?: Record<string, string>;
  /** They repeat no other report's rows. */
  isSeparate?: boolean;
}

export const dismissed = (row: SourceRow): SourceRow => ({
  ...row,
  waits: 'dismissed',
});

export const reopened = (row: SourceRow): SourceRow => ({
  ...row,
  waits:
    whyLeftOut(row).code === 'possibleDuplicate'
      ? 'possible_duplicate'
      : 'left_out',
});

function entryAfter(stored: SourceRow, remedy: Remedy): Entry {
  const { meaning, cells } = remedy;
  const { id, line = 0 } = stored;
  const source = {
    ...stored,
    isSeparate: stored.isSeparate ?? remedy.isSeparate,
  };
  let kept = storedCells(stored);
  kept = kept && meaning ? withKind(kept, meaning) : kept;
  kept = kept && cells ? withCells(kept, cells) : kept;
  const known = meaning || cells ? undefined : storedFill(stored);
  const outcome: RowOutcome = known
    ? { status: 'fill', fill: known }
    : kept
    ? readKept(kept)
    : { status: 'error', error: { code: 'unknownLayout' } };
  const row = { ...outcome, line, cells: '' };
  if (outcome.status === 'skipped') {
    return { row, source: dismissed(stored), state: 'skipped' };
  }

  const { layout, isExchangeTyped, lacksFee, lacksTds } = stored;
  const setting = { layout, isExchangeTyped, lacksFee, lacksTds } as Setting;
  const fill =
    outcome.status === 'fill' ? inTodaysUnits(outcome.fill) : undefined;
  Object.assign(
    source,
    outcome.status === 'error'
      ? { ...unreadRow(id, outcome, setting), quantity: undefined }
      : saidRow(id, fill!, setting),
    { kept: kept && JSON.stringify(kept) },
  );
  stopWaiting(source);
  return {
    row,
    fill,
    source,
    state: 'open',
    isBeyondDoubt: isBeyondDoubt(stored),
  };
}

/** Stored rows as they read with the remedy, under the files that they came in. */
export function filesAfter(
  rows: readonly SourceRow[],
  remedy: Remedy,
  files: readonly ImportedFile[],
): EntryFile[] {
  const entries = new Map<string | undefined, Entry[]>();
  rows.forEach(row =>
    entryOf(entries, row.fileId, (): Entry[] => []).push(
      entryAfter(row, remedy),
    ),
  );
  return files
    .filter(({ id }) => entries.has(id))
    .map(({ id, batchId }) => ({ id, batchId, entries: entries.get(id)! }));
}

/** What is kept of a row that, once corrected, proves to be one that the ledger has. */
export const repeatOf = (row: SourceRow, { eventId }: SourceRow): SourceRow =>
  eventId
    ? {
        id: row.id,
        layout: row.layout,
        cells: row.cells,
        eventId,
        isEcho: true,
      }
    : dismissed(row);
