/** The map's entry for this key, created on first use. */
export function entryOf<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: (key: Key) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create(key);
    map.set(key, value);
  }
  return value;
}

/** By code unit: unlike `localeCompare`, the same on every phone. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Makes the equal texts of these rows one string. Parsing gives each its own
 * copy, and names, stamps and ids that repeat are half of a row's memory.
 */
export function shareTexts<Row extends object>(rows: Row[]): Row[] {
  const seen = new Map<string, string>();
  for (const row of rows as Record<string, unknown>[]) {
    for (const field in row) {
      const value = row[field];
      if (typeof value === 'string') {
        const first = seen.get(value);
        if (first === undefined) {
          seen.set(value, value);
        } else {
          row[field] = first;
        }
      }
    }
  }
  return rows;
}

/** Works each text out once, for tables in which a few texts fill many cells. */
export function remembered(convert: (text: string) => string) {
  const known = new Map<string, string>();
  return (text: string): string => entryOf(known, text, convert);
}
