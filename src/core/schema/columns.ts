import { readInstant } from '../calendar';
import { isRecord } from '../collections';
import { readAmount } from '../money';

/** One stored field. The SQL, the backup and their checks all follow from it. */
export interface Column<Value> {
  /** How SQLite holds it. */
  storage: 'text' | 'integer' | 'boolean' | 'json';
  isOptional?: boolean;
  /** A backup's value in its one spelling; null when it is not valid. */
  read(stored: unknown): Value | null;
}

const fromText = <Value>(
  read: (stored: string) => Value | null,
): Column<Value> => ({
  storage: 'text',
  read: stored => (typeof stored === 'string' ? read(stored) : null),
});

export const text = fromText(stored => stored);
export const id = fromText(stored => stored || null);
export const instant = fromText(readInstant);

/** YYYY-MM-DD */
export const date = fromText(stored =>
  readInstant(`${stored}T00:00Z`) ? stored : null,
);

/** A decimal of zero or more. */
export const amount = fromText(stored => {
  const reading = readAmount(stored);
  return reading.error ? null : reading.amount;
});

/** Takes its values as keys, so that leaving one out fails to compile. */
export const oneOf = <Value extends string>(
  values: Record<Value, true>,
): Column<Value> =>
  fromText(stored =>
    values[stored as Value] === true ? (stored as Value) : null,
  );

export const integer: Column<number> = {
  storage: 'integer',
  read: stored => (Number.isSafeInteger(stored) ? (stored as number) : null),
};

export const count: Column<number> = {
  storage: 'integer',
  read: stored => ((stored as number) >= 0 ? integer.read(stored) : null),
};

export const flag: Column<boolean> = {
  storage: 'boolean',
  read: stored => (typeof stored === 'boolean' ? stored : null),
};

export const optional = <Value>(
  column: Column<Value>,
): Column<Value | undefined> => ({
  ...column,
  isOptional: true,
  read: stored => (stored == null ? undefined : column.read(stored)),
});

export type Columns<Row> = {
  [Field in keyof Required<Row>]: Column<Row[Field]>;
};

/** Reads the declared fields, and no others; null when one is not valid. */
export function readFields<Row>(
  columns: Columns<Row>,
  stored: unknown,
): Row | null {
  if (!isRecord(stored)) {
    return null;
  }
  const row = {} as Row;
  for (const field in columns) {
    const value = columns[field].read(stored[field]);
    if (value === null) {
      return null;
    }
    row[field] = value;
  }
  return row;
}

export const record = <Row>(columns: Columns<Row>): Column<Row> => ({
  storage: 'json',
  read: stored => readFields(columns, stored),
});

export const listOf = <Value>(column: Column<Value>): Column<Value[]> => ({
  storage: 'json',
  read(stored) {
    const values = Array.isArray(stored) ? stored.map(column.read) : [null];
    return values.includes(null) ? null : (values as Value[]);
  },
});

export const mapOf = <Value>(
  column: Column<Value>,
): Column<Record<string, Value>> => ({
  storage: 'json',
  read(stored) {
    const entries =
      isRecord(stored) &&
      Object.entries(stored).map(([key, value]) => [key, column.read(value)]);
    return entries && entries.every(([, value]) => value !== null)
      ? Object.fromEntries(entries)
      : null;
  },
});

export interface Table<Row> {
  columns: Columns<Row>;
  indexes?: (keyof Row & string)[][];
  /** It belongs to this phone: no backup holds it, and erasing keeps it. */
  staysOnPhone?: boolean;
}
