import type { SourceRow } from '../../../models/imports';
import { entryOf } from '../../collections';
import { storedCells, storedReason } from '../entries';
import type { KeptRow } from '../reading/types';
import { sameTime, type SaidRow } from './said';

const LIKE_A_TIME = /\d[-/.]\w+[-/.]\d|\d:\d\d/;

// A spreadsheet spells numbers and times its own way.
const plain = (text: string) => String(Number(text || NaN) || text);

function isMendedBy(faulty: KeptRow, sound: KeptRow) {
  const texts = new Map(sound.cells.map(({ field, text }) => [field, text]));
  const changed = faulty.cells.filter(({ field, text }) => {
    const now = texts.get(field) ?? '';
    return faulty.fault === 'cut'
      ? !now.startsWith(text)
      : plain(now) !== plain(text) && !LIKE_A_TIME.test(now);
  });
  return changed.length <= (faulty.fault === 'cut' ? 0 : 1);
}

const keyWithout = ({ cells }: KeptRow, skipped: string) =>
  JSON.stringify([
    skipped,
    cells.map(({ field, text }) => (field === skipped ? '' : plain(text))),
  ]);

/** Finds the unreadable row that a later file has whole, or with its one cell put right. */
export class Mends {
  private readonly dated = new Map<number, SourceRow[]>();
  private readonly undated = new Map<string, SourceRow[]>();
  private readonly dateFields = new Set<string>();

  readonly isEmpty: boolean;

  constructor(rows: readonly SourceRow[]) {
    this.isEmpty = rows.length === 0;
    for (const row of rows) {
      const reason = storedReason(row);
      if (row.clockMinute !== undefined) {
        entryOf(this.dated, row.clockMinute, (): SourceRow[] => []).push(row);
      } else if (reason && 'field' in reason) {
        const key = keyWithout(storedCells(row)!, reason.field);
        this.dateFields.add(reason.field);
        entryOf(this.undated, key, (): SourceRow[] => []).push(row);
      }
    }
  }

  find(
    row: SaidRow,
    keep: () => KeptRow,
    isFree: (faulty: SourceRow) => boolean,
  ): SourceRow | undefined {
    const isCandidate = (faulty: SourceRow) =>
      faulty.layout === row.layout && isFree(faulty);
    return (
      this.dated
        .get(row.clockMinute)
        ?.find(
          faulty =>
            isCandidate(faulty) &&
            sameTime(faulty, row) &&
            isMendedBy(storedCells(faulty)!, keep()),
        ) ??
      Array.from(this.dateFields)
        .flatMap(field => this.undated.get(keyWithout(keep(), field)) ?? [])
        .find(isCandidate)
    );
  }
}
