import { mapEach, stage, type Work } from '../../work';
import type { KnownRows } from './collect';
import { dateOrderOf, type DateEvidence } from './dateOrder';
import { Unanswered } from './faults';
import { CELL_BREAK, packCells } from './files/sheet';
import { columnKey, bareKey } from './headings';
import type { PackedRow } from './layout';
import { derivatives } from './layouts/derivatives';
import { cellsFor, readRow } from './row';
import type {
  ReadChoices,
  ReadRow,
  ReadTable,
  RowTime,
  Settings,
  TablePlace,
} from './types';
import { zoneIn } from './zones';

const MOST_UNKNOWN_TYPES = 30;

function statedOffset({ fit }: KnownRows, fileName: string) {
  const headings = ['date', 'time'].map(
    name => fit.columns.find(({ field }) => field === name)?.column ?? '',
  );
  // A zip's name comes before its file's, and counts for less.
  return [...headings, ...fileName.split('/').reverse()]
    .map(zoneIn)
    .find(offset => offset !== undefined);
}

function settingsOf(
  block: KnownRows,
  { key, fileName }: TablePlace,
  fileDates: readonly DateEvidence[],
  { offsets, answers }: ReadChoices,
): Settings {
  const { layout, preset, matching } = block.fit;
  const stated = statedOffset(block, fileName);
  const answered = answers?.[key];
  const dateOrder = answered?.dateOrder ?? dateOrderOf(block.dates, fileDates);
  if (!dateOrder) {
    throw new Unanswered('dateOrder');
  }
  return {
    ...layout.presume?.(fileName),
    ...answered,
    dateOrder,
    exchange: answered?.exchange || matching?.exchange,
    currency: matching?.currency,
    types: matching?.types,
    offset: stated ?? offsets?.[preset.id] ?? layout.offset ?? preset.offset,
    isZoneStated: stated !== undefined,
    countsFrom1904: block.sheet.countsFrom1904,
  };
}

/** Takes out a column that has "time" in its heading and no times in it. */
function* withoutFalseClock(block: KnownRows) {
  const { columns, matching } = block.fit;
  const rows = block.release();
  const place = columns.findIndex(({ field }) => field === 'time');
  if (place < 0 || block.hasClock || matching?.columns.time) {
    return { columns, rows };
  }
  const others = (_: unknown, at: number) => at !== place;
  const trim = (row: PackedRow) => {
    row.cells = packCells(row.cells.split(CELL_BREAK).filter(others));
    return row;
  };
  return {
    columns: columns.filter(others),
    rows: yield* stage(mapEach(rows, trim), 0, 0),
  };
}

function unknownColumns(
  { header, fit }: KnownRows,
  read: readonly { position?: number }[],
) {
  const { marks = [], unread = [] } = fit.layout;
  const expected = [...marks, ...unread].map(columnKey);
  return header.cells
    .map(name => name.trim())
    .filter(
      (name, at) =>
        name &&
        !read.some(({ position }) => position === at) &&
        !expected.includes(columnKey(name)) &&
        !expected.includes(bareKey(columnKey(name))),
    );
}

/** Reads each row by itself. Throws Unanswered. */
export function* readTable(
  block: KnownRows,
  place: TablePlace,
  fileDates: readonly DateEvidence[],
  choices: ReadChoices,
): Work<ReadTable> {
  const { fit } = block;
  const settings = settingsOf(block, place, fileDates, choices);
  const { columns, rows: lines } = yield* withoutFalseClock(block);
  const cells = cellsFor(fit, columns, settings);
  const prepared = fit.layout.prepare ? 0.5 : 0;
  const packed = fit.layout.prepare
    ? yield* stage(fit.layout.prepare(lines, cells), 0, prepared)
    : lines;

  const unknownTypes = new Set<string>();
  let first: RowTime | undefined;
  let last: RowTime | undefined;
  let isZoneAssumed = false;
  const read = ({
    line,
    moreLines,
    cells: texts,
    fault,
    isRemark,
  }: PackedRow) => {
    const outcome = isRemark
      ? ({ status: 'skipped', reason: 'totalLine', time: undefined } as const)
      : readRow(fit, cells.unpack(texts), fault);
    const time = outcome.status === 'fill' ? outcome.fill.time : outcome.time;
    isZoneAssumed ||= time?.isAssumed === true;
    if (outcome.status === 'fill') {
      first ??= time;
      last = time;
    } else if (
      outcome.status === 'error' &&
      outcome.error.code === 'unknownType'
    ) {
      unknownTypes.add(outcome.error.word);
    }
    // The outcome becomes the row, since a copy of each would double the work.
    const row = outcome as ReadRow;
    row.line = line;
    row.cells = texts;
    if (moreLines) {
      row.moreLines = moreLines;
    }
    return row;
  };
  const rows = yield* stage(mapEach(packed, read), prepared, 1);

  const hasAny = (...fields: string[]) =>
    fields.some(field => cells.has(field));
  return {
    ...place,
    layout: fit.facts,
    settings,
    fields: columns.map(({ field, column }) => ({ field, column })),
    unknownColumns:
      fit.layout === derivatives ? [] : unknownColumns(block, columns),
    unknownTypes: Array.from(unknownTypes).slice(0, MOST_UNKNOWN_TYPES),
    hasFeeColumn: hasAny('fee'),
    hasTdsColumn: hasAny('tds', 'tdsInr'),
    lacksExchange:
      fit.preset.isFormat === true && hasAny('quantity') && !hasAny('exchange'),
    assumedOffset: isZoneAssumed ? settings.offset : null,
    rows: first && last && first.at > last.at ? rows.reverse() : rows,
  };
}
