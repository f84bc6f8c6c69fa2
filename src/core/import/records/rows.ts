import type { Claim, RowStatus, SourceRow } from '../../../models/imports';
import type { Paged } from '../../../models/tables';
import { Packer } from '../../pages';
import { eachOf, type Work } from '../../work';
import {
  leaveOut,
  rowId,
  statusOf,
  storedReason,
  type EntryFile,
  type LeftOutReason,
} from '../entries';
import type { Repeat } from '../identity/match';

/** A repeat of a row that has since been left out waits with it. */
export function leaveOutEchoes(repeats: readonly Repeat[]): void {
  for (const { file, entries, rows } of repeats) {
    const waiting = rows.find(({ waits }) => waits);
    if (waiting && entries[0]!.state === 'echo') {
      const reason = storedReason(waiting) as LeftOutReason;
      entries.forEach(entry => leaveOut(entry, file, reason));
    }
  }
}

/** An echo names one event. These tie it to the others that it repeats. */
function partsOf({ entries, rows }: Pick<Repeat, 'entries' | 'rows'>) {
  const { state, source } = entries[0]!;
  const others = new Set(rows.map(({ eventId }) => eventId));
  others.delete(source.eventId);
  return Array.from(
    state === 'echo' ? others : [],
    (eventId, place): SourceRow => ({
      id: `${source.id}+${place}`,
      eventId,
      isEcho: true,
      partOf: source.id,
    }),
  );
}

/** The source rows that these files add or change. */
export function* sourceRowsOf(
  files: readonly Pick<EntryFile, 'entries'>[],
  repeats: readonly Pick<Repeat, 'entries' | 'rows'>[],
): Work<SourceRow[]> {
  const rows: SourceRow[] = [];
  for (const { entries } of files) {
    yield* eachOf(entries, ({ state, source, lead }) => {
      if ((state === 'open' || state === 'echo') && !lead) {
        if (source.kept && !source.waits) {
          source.kept = undefined;
        }
        rows.push(source);
      }
    });
  }
  yield* eachOf(repeats, repeat => {
    if (repeat.rows.length > 1) {
      partsOf(repeat).forEach(part => rows.push(part));
    }
  });
  return rows;
}

/** One for each line of each file. */
export function* claimsOf(files: readonly EntryFile[]): Work<Paged<Claim>> {
  const claims = new Packer<Claim>();
  for (const { id: fileId, batchId, entries } of files) {
    yield* eachOf(entries, (entry, place) => {
      const { row, state, source, lead } = entry;
      const claim: Claim = {
        // The row's own id is the same text, and sharing it spares memory.
        id:
          state === 'open' && source.id.startsWith(fileId)
            ? source.id
            : rowId(fileId, place),
        batchId,
        rowId: (lead?.source ?? source).id || undefined,
        fileId,
        line: row.line,
        status: statusOf(entry),
        skipReason: row.status === 'skipped' ? row.reason : undefined,
      };
      claims.push(claim);
      row.moreLines?.forEach(line =>
        claims.push({ ...claim, id: `${claim.id}+${line}`, line }),
      );
    });
  }
  return claims.rows();
}

export type RowCounts = Record<RowStatus, number>;

export const noRows = (): RowCounts => ({
  new: 0,
  duplicate: 0,
  skipped: 0,
  leftOut: 0,
});

/** In lines of the files. */
export function* countRows(files: readonly EntryFile[]): Work<RowCounts> {
  const counts = noRows();
  for (const { entries } of files) {
    yield* eachOf(entries, entry => {
      counts[statusOf(entry)] += 1 + (entry.row.moreLines?.length ?? 0);
    });
  }
  return counts;
}
