import type { ImportedFile, Span } from '../../../models/imports';
import { indiaDate, taxYearOf } from '../../calendar';
import { eachOf, stage, type Work } from '../../work';
import { fileId, rowId, type Entry, type EntryFile } from '../entries';
import { readIdentity } from '../identity/exported';
import { flowOf } from '../identity/overlaps';
import {
  isSaid,
  saidRow,
  unreadRow,
  type SaidRow,
  type Setting,
} from '../identity/said';
import { exportedFields } from '../pricing/trades';
import { isMoney, keepRow } from '../reading';
import type { Fill, ReadRow, ReadTable } from '../reading/types';
import { inTodaysUnits } from '../tickers';

/** Midnight before 1 July 2022 in India. */
const TDS_BEGAN = '2022-06-30T18:30:00.000Z';
const NO_SOURCE = { id: '' };

export function widen(span: Span | undefined, at: string): Span {
  return !span
    ? { from: at, to: at }
    : at < span.from
    ? { from: at, to: span.to }
    : at > span.to
    ? { from: span.from, to: at }
    : span;
}

function entryMaker(table: ReadTable, id: string) {
  const setting: Setting = {
    layout: table.layout.id,
    isExchangeTyped: table.lacksExchange || undefined,
    lacksFee: !table.hasFeeColumn || undefined,
    lacksTds: !table.hasTdsColumn || undefined,
  };
  // A row that was copied to make another trade is no longer the exported one.
  const exportedIds = new Set<string>();
  function asExported(entry: Entry, fill: Fill) {
    const exported = readIdentity(fill.exported!.identity);
    if (
      exported &&
      exportedIds.size < exportedIds.add(exported.id).size &&
      exportedFields(fill, exported.symbol)
    ) {
      const { id: own } = entry.source;
      const origin = { ...exported.row, id: own };
      entry.exported = exported;
      entry.source = {
        ...(isSaid(origin) ? origin : entry.source),
        legacyHash: origin.legacyHash,
        eventId: exported.eventId,
      };
    }
  }

  return (row: ReadRow, place: number): Entry => {
    if (row.status === 'skipped') {
      return { row, fill: undefined, source: NO_SOURCE, state: 'skipped' };
    }
    const own = rowId(id, place);
    if (row.status === 'error') {
      const source = unreadRow(own, row, setting);
      return { row, fill: undefined, source, state: 'open' };
    }
    const fill = inTodaysUnits(row.fill);
    const source = saidRow(own, fill, setting);
    const entry: Entry = { row, fill, source, state: 'open' };
    if (fill.exported) {
      asExported(entry, fill);
    }
    return entry;
  };
}

/** Gathers what is stored of a table as its rows go by. */
function summariser(table: ReadTable, id: string, batchId: string) {
  const { layout } = table;
  const lacksTds = layout.withholdsTds && !table.hasTdsColumn;
  const years = new Set<number>();
  const flows = new Set<string>();
  const untaxed = new Map<number, Span>();
  const derivatives = new Map<string, number>();
  let span: Span | undefined;

  function see({ row, source }: Entry) {
    const at = (row.status === 'fill' ? row.fill : row).time?.at;
    if (!at) {
      return;
    }
    span = widen(span, at);
    if (row.status === 'skipped' && row.reason === 'derivative') {
      const date = indiaDate(at);
      derivatives.set(date, (derivatives.get(date) ?? 0) + 1);
    } else if (row.status === 'fill') {
      const { type, quote } = row.fill;
      const year = taxYearOf(at);
      years.add(year);
      // A line that only repeats another report's order stands for no trade here.
      if (layout.overlaps.length > 0 && !row.fill.repeats) {
        flows.add(flowOf(source as SaidRow));
      }
      const sells = type === 'sell' || (type === 'buy' && !isMoney(quote));
      if (lacksTds && sells && at >= TDS_BEGAN) {
        untaxed.set(year, widen(untaxed.get(year), at));
      }
    }
  }

  const summary = (): ImportedFile => ({
    id,
    batchId,
    fileName: table.fileName,
    sheet: table.sheet,
    layout: layout.id,
    span,
    years: Array.from(years),
    assumedOffset: table.assumedOffset ?? undefined,
    flows: flows.size > 0 ? Array.from(flows) : undefined,
    salesWithoutTds: table.hasTdsColumn
      ? undefined
      : Array.from(untaxed.values()),
    derivatives:
      derivatives.size > 0 ? Object.fromEntries(derivatives) : undefined,
    leftOut: [],
  });
  return { see, summary };
}

export interface TableFile extends EntryFile {
  table: ReadTable;
  summary: ImportedFile;
}

/** Each row with its identity, before the ledger is asked about it. */
export function* filesOf(
  tables: readonly ReadTable[],
  batchId: string,
): Work<TableFile[]> {
  const total = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  const files: TableFile[] = [];
  let done = 0;
  for (const [place, table] of tables.entries()) {
    const id = fileId(batchId, place);
    const entryOf = entryMaker(table, id);
    const { see, summary } = summariser(table, id, batchId);
    const entries: Entry[] = [];
    const reading = eachOf(table.rows, (row, index) => {
      entries.push(entryOf(row, index));
      see(entries[index]!);
    });
    yield* stage(reading, done / total, (done += table.rows.length) / total);
    const keep = (row: ReadRow) => keepRow(table, row);
    files.push({ id, batchId, entries, table, summary: summary(), keep });
  }
  // A report that overlaps many is the least exact, so the others make the trades.
  const breadth = ({ table }: TableFile) =>
    Math.max(1, table.layout.overlaps.length);
  return files.sort((a, b) => breadth(a) - breadth(b));
}
