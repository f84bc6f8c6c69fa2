import type {
  ImportedFile,
  LeftOutTally,
  SourceRow,
} from '../../../models/imports';
import type { SmallTables } from '../../../models/tables';
import { taxYearOf } from '../../calendar';
import { entryOf } from '../../collections';
import { instantOf } from '../identity/said';

const keyOf = ({ kind, year, ticker }: LeftOutTally) =>
  `${kind} ${year} ${ticker}`;

/** The files whose counts of left-out rows change when these rows become those. */
export function retally(
  files: readonly ImportedFile[],
  before: readonly SourceRow[],
  after: readonly SourceRow[],
): ImportedFile[] {
  const byId = new Map(files.map(file => [file.id, file]));
  const changed = new Map<ImportedFile, Map<string, LeftOutTally>>();
  const count = (step: number) => (row: SourceRow) => {
    const { waits: kind, minute, base: ticker } = row;
    const file = kind && kind !== 'dismissed' && byId.get(row.fileId!);
    if (!file) {
      return;
    }
    const tallies = entryOf(
      changed,
      file,
      () => new Map(file.leftOut.map(tally => [keyOf(tally), { ...tally }])),
    );
    const year =
      minute === undefined ? undefined : taxYearOf(instantOf(minute));
    const first = { kind, year, ticker, rows: 0 };
    entryOf(tallies, keyOf(first), () => first).rows += step;
  };
  before.forEach(count(-1));
  after.forEach(count(1));
  return Array.from(changed, ([file, tallies]) => ({
    ...file,
    leftOut: Array.from(tallies.values()).filter(({ rows }) => rows > 0),
  }));
}

/** How many of an import's rows are left out still. */
export const openRows = (
  { importedFiles }: SmallTables,
  batchId: string,
): number =>
  importedFiles
    .filter(file => file.batchId === batchId)
    .flatMap(({ leftOut }) => leftOut)
    .reduce((sum, { rows }) => sum + rows, 0);
