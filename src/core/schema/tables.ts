import type {
  LargeRows,
  LedgerChange,
  Rows,
  SmallRows,
  SmallTables,
  TableName,
} from '../../models/tables';
import { compareText } from '../collections';
import { paged } from '../pages';
import type { Table } from './columns';
import { filedReturns, payments, tdsStatements, yearChoices } from './filing';
import {
  claims,
  columnMatches,
  importBatches,
  importedFiles,
  sourceRows,
  tickerLinks,
  typedRates,
  zones,
} from './imports';
import { trades } from './trades';
import { checkMarks, ownPrices, usage, watchlist } from './user';

type TablesOf<Set> = { [Name in keyof Set]: Table<Set[Name]> };

const LARGE: TablesOf<LargeRows> = { trades, sourceRows, claims };

const SMALL: TablesOf<SmallRows> = {
  importBatches,
  importedFiles,
  tickerLinks,
  typedRates,
  zones,
  columnMatches,
  yearChoices,
  payments,
  tdsStatements,
  filedReturns,
  watchlist,
  ownPrices,
  checkMarks,
  usage,
};

/** Each name is that of the SQL table, and of the list in a backup. */
export const TABLES: TablesOf<Rows> = { ...SMALL, ...LARGE };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const SMALL_TABLE_NAMES = Object.keys(SMALL) as (keyof SmallRows)[];
export const BACKED_UP_TABLES = TABLE_NAMES.filter(
  name => !TABLES[name].staysOnPhone,
);

type AnyRows = readonly { id: string }[];

export const smallTablesOf = (
  rowsOf: (name: keyof SmallRows) => AnyRows,
): SmallTables =>
  Object.fromEntries(
    SMALL_TABLE_NAMES.map(name => [name, rowsOf(name)]),
  ) as SmallTables;

export const EMPTY_TABLES = smallTablesOf(() => []);

/** The small tables after a change. */
export const reviseTables = (
  tables: SmallTables,
  { clear, put = {}, remove = {} }: LedgerChange,
): SmallTables =>
  smallTablesOf(name => {
    const kept: AnyRows =
      clear && !TABLES[name].staysOnPhone ? [] : tables[name];
    if (!put[name] && !remove[name]) {
      return kept;
    }
    const byId = new Map(kept.map(row => [row.id, row]));
    remove[name]?.forEach(id => byId.delete(id));
    put[name]?.forEach(row => byId.set(row.id, row));
    return Array.from(byId.values()).sort((a, b) => compareText(a.id, b.id));
  });

/** Several changes as one. Removals are applied before puts. */
export function joinChanges(...changes: LedgerChange[]): LedgerChange {
  const join = (part: 'put' | 'remove') =>
    Object.fromEntries(
      TABLE_NAMES.filter(name => changes.some(each => each[part]?.[name])).map(
        name => [
          name,
          changes.flatMap(each =>
            paged<unknown>(each[part]?.[name] ?? []).pages.flatMap(page =>
              page(),
            ),
          ),
        ],
      ),
    );
  return {
    clear: changes.some(change => change.clear),
    put: join('put'),
    remove: join('remove'),
  };
}
