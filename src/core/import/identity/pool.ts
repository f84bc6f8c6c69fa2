import type { Said } from '../../../models/imports';
import { entryOf } from '../../collections';
import { roughKey, sameFields } from './said';

const NONE: never[] = [];

const FEW = 8;

/** Rows by minute. Most minutes have one, and only a crowded one is sorted by key. */
class ByMinute<Row extends Said> {
  private readonly minutes = new Map<
    number,
    Row | Row[] | Map<string, Row[]>
  >();

  add(minute: number, row: Row) {
    const rows = this.minutes.get(minute);
    if (rows instanceof Map) {
      entryOf(rows, roughKey(row), (): Row[] => []).push(row);
    } else if (!Array.isArray(rows)) {
      this.minutes.set(minute, rows ? [rows, row] : row);
    } else if (rows.push(row) > FEW) {
      this.minutes.set(minute, new Map());
      rows.forEach(each => this.add(minute, each));
    }
  }

  like(minute: number, row: Said): readonly Row[] {
    const rows = this.minutes.get(minute) ?? NONE;
    return rows instanceof Map
      ? rows.get(roughKey(row)) ?? NONE
      : Array.isArray(rows)
      ? rows
      : [rows];
  }
}

/** Rows that a file's rows may equal. Each is given out once to a file. */
export class Pool<Row extends Said> {
  private readonly byInstant = new ByMinute<Row>();
  private readonly byClock = new ByMinute<Row>();
  /** How many rows at the head of a long list are taken. */
  private readonly passed = new Map<readonly Row[], number>();
  private readonly taken = new Set<object>();
  isEmpty = true;

  add(row: Row): void {
    this.isEmpty = false;
    this.byInstant.add(row.minute, row);
    this.byClock.add(row.clockMinute, row);
  }

  startFile(): void {
    this.taken.clear();
    this.passed.clear();
  }

  isTaken(row: object): boolean {
    return this.taken.has(row);
  }

  /** Says whether the row was still free. */
  take(row: object): boolean {
    return this.taken.size < this.taken.add(row).size;
  }

  /** Takes the first free row that has these fields and passes the test. */
  takeEqual(row: Said, accepts: (known: Row) => boolean): Row | undefined {
    return (
      this.takeFrom(this.byInstant.like(row.minute, row), row, accepts) ??
      this.takeFrom(this.byClock.like(row.clockMinute, row), row, accepts)
    );
  }

  private takeFrom(
    rows: readonly Row[],
    row: Said,
    accepts: (known: Row) => boolean,
  ) {
    let index = 0;
    if (rows.length > FEW) {
      index = this.passed.get(rows) ?? 0;
      while (index < rows.length && this.taken.has(rows[index]!)) {
        index++;
      }
      this.passed.set(rows, index);
    }
    for (; index < rows.length; index++) {
      const known = rows[index]!;
      if (accepts(known) && sameFields(row, known) && this.take(known)) {
        return known;
      }
    }
    return undefined;
  }
}
