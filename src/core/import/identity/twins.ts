import type { SourceRow } from '../../../models/imports';
import { fileIdOf, type Entry, type EntryFile } from '../entries';
import { cellsKey, type Known } from './known';
import type { Mends } from './mends';
import { overlapsOf } from './reports';
import { GENERIC, idKey, sameFields, type SaidRow } from './said';

/** One way to find what the ledger has of a row. */
export interface Search {
  /** False where nothing could be found, which spares a pass over the file. */
  applies: boolean;
  /** It finds the row itself, and not another record of the same trade. */
  findsTwin?: boolean;
  find(row: SaidRow, entry: Entry): SourceRow | undefined;
}

const takeFirst = ({ rows }: Known, candidates?: readonly SourceRow[]) =>
  candidates?.find(row => rows.take(row));

/** The only search that a row which could not be read has. */
export const byCells = (known: Known): Search => ({
  applies: known.byCells.size > 0,
  findsTwin: true,
  find: ({ layout, cells }, { row }) =>
    takeFirst(known, known.byCells.get(cellsKey(layout, cells ?? row.cells))),
});

/** The surest first. */
export function searchesFor(
  { keep }: EntryFile,
  known: Known,
  mends: Mends,
  areLeftOut: boolean,
): Search[] {
  const { rows, unsaid, changed } = known;
  const bothHaveIds = (a: SourceRow, b: SourceRow) => a.tradeId && b.tradeId;
  // Where rows have ids, an event that this layout repeats is another fill's.
  const isFree = (row: SaidRow, { eventId }: SourceRow) =>
    eventId === undefined ||
    (!known.takenEvents.has(eventId) &&
      !(row.tradeId && known.isEchoed(eventId, row.layout)));

  // Only a correction can make a left-out row equal to one that it was not.
  const mayRepeat = (row: SaidRow, other: SaidRow) =>
    !areLeftOut ||
    (row.cells !== undefined &&
      other.cells === undefined &&
      fileIdOf(row.id) !== fileIdOf(other.id));

  const inLayout = (needsSameSecond: boolean): Search => ({
    applies: !rows.isEmpty,
    findsTwin: true,
    find: row =>
      rows.takeEqual(
        row,
        other =>
          other.layout === row.layout &&
          !bothHaveIds(row, other) &&
          (!needsSameSecond || other.second === row.second) &&
          mayRepeat(row, other),
      ),
  });

  return [
    {
      applies: known.byId.size > 0,
      findsTwin: true,
      find(row) {
        const same = row.tradeId ? known.byId.get(idKey(row)) : undefined;
        const equal = same?.filter(other => sameFields(row, other));
        return takeFirst(known, equal) ?? takeFirst(known, same);
      },
    },
    inLayout(true),
    inLayout(false),
    {
      applies: !rows.isEmpty,
      find: row =>
        rows.takeEqual(
          row,
          other =>
            other.layout !== row.layout &&
            !other.isEcho &&
            !bothHaveIds(row, other) &&
            !overlapsOf(row.layout).includes(other.layout) &&
            isFree(row, other),
        ),
    },
    {
      applies: known.byHash.size > 0,
      find: (row, { hashes = [] }) =>
        takeFirst(
          known,
          hashes
            .flatMap(hash => known.byHash.get(hash) ?? [])
            .filter(other => isFree(row, other)),
        ),
    },
    {
      applies: !unsaid.isEmpty || !changed.isEmpty,
      find: row =>
        unsaid.takeEqual(row, other => isFree(row, other)) ??
        (row.layout === GENERIC
          ? changed.takeEqual(row, other => isFree(row, other))
          : undefined),
    },
    {
      applies: keep !== undefined && !mends.isEmpty,
      findsTwin: true,
      find(row, entry) {
        const faulty = mends.find(
          row,
          () => keep!(entry.row),
          other => other.waits === 'left_out' && !rows.isTaken(other),
        );
        return takeFirst(known, faulty && [faulty]);
      },
    },
  ];
}
