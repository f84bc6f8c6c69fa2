import { isRecord } from '../../collections';
import { KINDS } from '../../trades/kinds';
import { tickerOf } from './coins';
import type { SheetRow } from './files/sheet';
import { hasNeeded, Header } from './header';
import { GENERIC } from './layouts';
import type { ColumnMapping, Matching, TablePlace, TypeMeaning } from './types';
import { TYPE_WORDS, wordOf } from './typeWords';

const MOST_WORDS = 30;

/** The columns of a header that Generic knows by name. */
export const suggestedColumns = (header: readonly string[]): ColumnMapping =>
  Object.fromEntries(
    new Header(header)
      .locate(GENERIC.layout)
      .map(({ field, column }) => [field, column]),
  );

/** What Match columns shows of a header and the first rows below it. */
export function describeTable(
  cells: readonly string[],
  sample: readonly SheetRow[],
): Pick<TablePlace, 'header' | 'examples' | 'words'> {
  const named = cells.flatMap((name, position) =>
    name.trim() ? { name: name.trim(), texts: textsAt(sample, position) } : [],
  );
  return {
    header: named.map(({ name }) => name),
    examples: named.map(({ texts }) => texts[0] ?? ''),
    words: named.map(({ texts }) => (texts.length > MOST_WORDS ? [] : texts)),
  };
}

/** The column's distinct texts, up to one more than can be listed. */
function textsAt(sample: readonly SheetRow[], position: number) {
  const texts = new Set<string>();
  for (const { cells } of sample) {
    const text = cells[position]?.trim();
    if (text && texts.add(text).size > MOST_WORDS) {
      break;
    }
  }
  return Array.from(texts);
}

/** Gives a column to one field only. An empty name leaves the field with none. */
export const withColumn = (
  mapping: ColumnMapping,
  field: string,
  name: string,
): ColumnMapping => ({
  ...Object.fromEntries(
    Object.entries(mapping).filter(
      ([other, taken]) => other !== field && taken !== name,
    ),
  ),
  ...(name && { [field]: name }),
});

/** No meaning leaves the word's rows out. */
export const withMeaning = (
  types: Matching['types'] = {},
  word: string,
  meaning?: TypeMeaning,
): Matching['types'] => ({
  ...Object.fromEntries(
    Object.entries(types).filter(([other]) => other !== word),
  ),
  ...(meaning && { [word]: meaning }),
});

/** The ticker of a typed currency: undefined for none, null for text that is none. */
export function currencyOf(typed: string): string | undefined | null {
  const ticker = tickerOf(typed.trim());
  return ticker === '' ? undefined : /^[A-Z\d]+$/.test(ticker) ? ticker : null;
}

export const isUsableMapping = (mapping: ColumnMapping): boolean =>
  hasNeeded(GENERIC.layout, Object.keys(mapping));

/** The words of the type column that Generic does not know, in lower case. */
export function unknownWords(
  table: TablePlace & { unknownTypes?: readonly string[] },
  { columns, types = {} }: Matching,
): string[] {
  const words = table.words[table.header.indexOf(columns.type ?? '')] ?? [];
  const met =
    columns.type === table.matching.columns.type
      ? [...(table.unknownTypes ?? []), ...Object.keys(types)]
      : [];
  return Array.from(
    new Set([...words, ...met].map(word => word.toLowerCase())),
  ).filter(word => !TYPE_WORDS.has(wordOf(word)));
}

const isText = (value: unknown): value is string => typeof value === 'string';

const isMeaning = (value: unknown): value is TypeMeaning =>
  value === 'skip' || Object.keys(KINDS).some(kind => kind === value);

const isMapOf = <Value>(
  value: unknown,
  fits: (entry: unknown) => entry is Value,
): value is Record<string, Value> =>
  isRecord(value) && Object.values(value).every(fits);

/** A stored matching. Version 1 stored its columns alone. */
export function readMatching(stored: unknown): Matching | undefined {
  if (isMapOf(stored, isText)) {
    return { columns: stored };
  }
  if (!isRecord(stored) || !isMapOf(stored.columns, isText)) {
    return undefined;
  }
  const { columns, currency, exchange, types } = stored;
  return {
    columns,
    ...(isText(currency) && { currency }),
    ...(isText(exchange) && { exchange }),
    ...(isMapOf(types, isMeaning) && { types }),
  };
}
