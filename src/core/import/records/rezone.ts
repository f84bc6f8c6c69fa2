import type { ImportedFile, SourceRow, Span } from '../../../models/imports';
import type { LedgerChange, SmallTables } from '../../../models/tables';
import type { Trade } from '../../../models/trade';
import { MINUTE_MS, shiftInstant, taxYearOf } from '../../calendar';
import { mapEach, type Work } from '../../work';
import { fileIdOf, storedCells, storedFill } from '../entries';
import { instantOf, isSaid } from '../identity/said';
import { layoutFacts, withOffset } from '../reading';
import { retally } from './tallies';

/** The file that made a trade, where its zone was assumed and so can be changed. */
export const fileWithAssumedZone = (
  { importedFiles }: Pick<SmallTables, 'importedFiles'>,
  { eventId }: Pick<Trade, 'eventId'>,
): ImportedFile | undefined =>
  importedFiles.find(
    file => file.id === fileIdOf(eventId) && file.assumedOffset !== undefined,
  );

/** The tables that one choice of zone covers: an import's, from one exchange. */
export const sharingZone = (
  files: readonly ImportedFile[],
  { batchId, layout }: ImportedFile,
): ImportedFile[] =>
  files.filter(
    file =>
      file.batchId === batchId &&
      file.assumedOffset !== undefined &&
      layoutFacts(file.layout)?.preset === layoutFacts(layout)?.preset,
  );

const shifted = (at: string, minutes: number) =>
  shiftInstant(at, minutes * MINUTE_MS);

function rowIn(row: SourceRow, offset: number): SourceRow {
  const minute = row.clockMinute! - offset;
  const fill = storedFill(row);
  const kept = storedCells(row);
  const at = fill && shifted(fill.time.at, minute - row.minute!);
  return {
    ...row,
    minute,
    fill:
      fill && JSON.stringify({ ...fill, time: { ...fill.time, at, offset } }),
    kept: kept && JSON.stringify(withOffset(kept, offset)),
  };
}

function fileIn(
  file: ImportedFile,
  rows: SourceRow[],
  offset: number,
): ImportedFile {
  const spanIn = ({ from, to }: Span) => ({
    from: shifted(from, file.assumedOffset! - offset),
    to: shifted(to, file.assumedOffset! - offset),
  });
  const years = rows
    .filter(isSaid)
    .map(row => (row.isZoneAssumed ? row.clockMinute - offset : row.minute))
    .map(minute => taxYearOf(instantOf(minute)));
  return {
    ...file,
    assumedOffset: offset,
    span: file.span && spanIn(file.span),
    salesWithoutTds: file.salesWithoutTds?.map(spanIn),
    years: Array.from(new Set(years)),
  };
}

/** Moves the files' trades. Each row keeps its clock's reading, so it is still a duplicate. */
export function* planRezone(
  rowsByFile: ReadonlyMap<ImportedFile, SourceRow[]>,
  trades: readonly Trade[],
  offset: number,
  { importedFiles }: SmallTables,
  stamp: string,
): Work<LedgerChange> {
  const unique = new Map(
    Array.from(rowsByFile.values()).flatMap(rows =>
      rows.map(row => [row.id, row] as const),
    ),
  );
  const before = Array.from(unique.values()).filter(row => row.isZoneAssumed);
  const after = yield* mapEach(before, row => rowIn(row, offset));
  const shifts = new Map(
    before
      .filter(row => !row.isEcho)
      .map(row => [row.eventId, row.clockMinute! - offset - row.minute!]),
  );
  const moved = yield* mapEach(
    trades.filter(({ eventId }) => shifts.get(eventId)),
    (trade): Trade => ({
      ...trade,
      executedAt: shifted(trade.executedAt, shifts.get(trade.eventId)!),
      updatedAt: stamp,
    }),
  );
  const files = Array.from(rowsByFile, ([file, rows]) =>
    fileIn(file, rows, offset),
  );
  const preset = layoutFacts(files[0]!.layout)?.preset;
  return {
    put: {
      trades: moved,
      sourceRows: after,
      importedFiles: files.concat(
        retally([...importedFiles, ...files], before, after),
      ),
      zones: preset ? [{ id: preset, offset }] : [],
    },
  };
}
