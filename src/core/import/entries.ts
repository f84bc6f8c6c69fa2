import type { ImportedFile, RowStatus, SourceRow } from '../../models/imports';
import type { TradeErrors } from '../trades';
import type { ExportedTrade } from './identity/exported';
import { instantOf, isSaid, saidRow } from './identity/said';
import type {
  Fill,
  KeptRow,
  ReadError,
  ReadRow,
  RowTime,
  SkipReason,
} from './reading/types';

export type LeftOutReason =
  | ReadError
  | { code: 'noRate'; ticker: string }
  | { code: 'invalid'; errors: TradeErrors }
  | { code: 'feeTooLarge' }
  | { code: 'needsReport' | 'possibleDuplicate'; layout: string };

export type RowReason = LeftOutReason | { code: SkipReason | 'dismissed' };

/** One row on its way into the ledger. */
export interface Entry {
  row: ReadRow;
  /** In today's units. */
  fill?: Fill;
  /** Its own, until a match finds that the ledger has one for it. */
  source: SourceRow;
  /**
   * An open row makes trades, or is left out. An echo is stored as a repeat of
   * another row's event; a claim stores nothing but that this import had it.
   */
  state: 'open' | 'echo' | 'claim' | 'skipped';
  exported?: ExportedTrade;
  /** The first exported trade of its event, whose outcome it shares. */
  lead?: Entry;
  /** It was left out only after other reports had been asked about it. */
  isBeyondDoubt?: boolean;
  /** What version 1 may have stored it as. */
  hashes?: string[];
}

/** The rows of one table, oldest first. */
export interface EntryFile {
  id: string;
  batchId: string;
  entries: Entry[];
  /** What is stored of its table. Absent for rows that were stored before. */
  summary?: ImportedFile;
  /** Likewise: stored rows have their cells already. */
  keep?: (row: ReadRow) => KeptRow;
}

// Ids rise through an import, since they order the trades of one instant.
export const fileId = (batchId: string, place: number): string =>
  `${batchId}.${String(place).padStart(4, '0')}`;

export const rowId = (file: string, place: number): string =>
  `${file}.${String(place).padStart(6, '0')}`;

export const fileIdOf = (row: string): string =>
  row.slice(0, row.lastIndexOf('.'));

export const linesOf = ({ line, moreLines = [] }: ReadRow): number[] => [
  line,
  ...moreLines,
];

export const ROW_STATUSES: RowStatus[] = [
  'new',
  'duplicate',
  'skipped',
  'leftOut',
];

/** The rows that a list opens on: those that most need a look. */
export const firstStatus = (counts: Record<RowStatus, number>): RowStatus =>
  (['leftOut', ...ROW_STATUSES] as const).find(status => counts[status] > 0) ??
  'new';

export function statusOf({ state, source, lead }: Entry): RowStatus {
  if (lead) {
    return statusOf(lead);
  }
  if (state === 'skipped' || source.waits === 'dismissed') {
    return 'skipped';
  }
  return source.waits ? 'leftOut' : state === 'open' ? 'new' : 'duplicate';
}

export const storedReason = (source: SourceRow): RowReason | undefined =>
  source.waits === 'dismissed'
    ? { code: 'dismissed' }
    : source.reason === undefined
    ? undefined
    : JSON.parse(source.reason);

export const reasonOf = (entry: Entry): RowReason | undefined =>
  entry.row.status === 'skipped'
    ? { code: entry.row.reason }
    : storedReason((entry.lead ?? entry).source);

/** The row as this file has it, which for a duplicate is not what is stored. */
export const saidBy = ({ fill, source }: Entry): SourceRow =>
  fill ? saidRow('', fill, { layout: '' }) : source;

/** What valuing a row again needs, besides what its source row says. */
export const moneyOf = (fill: Fill): string => {
  const { price, total, alsoGiven, fees, tds, tdsInr, rate } = fill;
  return JSON.stringify({ price, total, alsoGiven, fees, tds, tdsInr, rate });
};

export function storedFill(row: SourceRow): Fill | undefined {
  if (row.fill === undefined || !isSaid(row)) {
    return undefined;
  }
  const { type, label, exchange, base, quote, quantity, minute, second } = row;
  const time: RowTime = {
    at: instantOf(minute, second),
    offset: row.clockMinute - minute,
    isAssumed: row.isZoneAssumed ?? false,
    hasSeconds: second !== undefined,
  };
  return {
    type,
    label,
    time,
    exchange,
    base,
    quote,
    quantity,
    ...JSON.parse(row.fill),
  };
}

export const storedCells = ({ kept }: SourceRow): KeptRow | undefined =>
  kept === undefined ? undefined : JSON.parse(kept);

/** Stores the row with all that finishing it will need. */
export function leaveOut(
  entry: Entry,
  file: EntryFile,
  reason: LeftOutReason,
): void {
  const { row, fill, source } = entry;
  const needsCorrecting =
    !fill || reason.code === 'invalid' || reason.code === 'feeTooLarge';
  entry.state = 'open';
  source.eventId = source.isEcho = undefined;
  source.waits =
    reason.code === 'possibleDuplicate' ? 'possible_duplicate' : 'left_out';
  source.fileId = file.id;
  source.line = row.line;
  source.reason = JSON.stringify(reason);
  source.fill = fill && JSON.stringify(fill);
  source.kept = file.keep ? JSON.stringify(file.keep(row)) : source.kept;
  if (needsCorrecting && file.keep) {
    source.cells ??= row.cells;
  }
}

export const isBeyondDoubt = ({ fill, waits }: SourceRow): boolean =>
  fill !== undefined && waits === 'left_out';

/** Gives a left-out row another try. What it needs is stored again if that fails. */
export function stopWaiting(source: SourceRow): void {
  source.eventId = source.id;
  source.waits = source.fileId = source.line = undefined;
  source.reason = source.fill = undefined;
}
