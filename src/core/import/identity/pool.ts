import type { Said } from '../../../models/imports';
import { entryOf } from '../../collections';
import { roughKey, sameFields } from './said';

const NONE: never[] = [];

/** Rows by minute. Those of a minute are sorted by key only once it is asked for. */
class ByMinute<Row extends Said> {
  private readonly unsorted = new Map<number, Row[]>();
  private readonly sorted = new Map<string, Row[]>();

  add(minute: number, row: Row) {
    const rows = this.unsorted.get(minute);
    if (rows && rows !== NONE) {
      rows.push(row);
    } else {
      this.unsorted.set(minute, [row]);
    }
  }

  like(minute: number, row: Said): readonly Row[] {
    const waiting = this.unsorted.get(minute);
    if (!waiting) {
      return NONE;
    }
    this.unsorted.set(minute, NONE);
    for (const each of waiting) {
      const key = `${minute} ${roughKey(each)}`;
      entryOf(this.sorted, key, (): Row[] => []).push(each);
    }
    return this.sorted.get(`${minute} ${roughKey(row)}`) ?? NONE;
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
    if (rows.length > 1) {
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
