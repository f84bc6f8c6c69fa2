import { entryOf, shareTexts } from '../../core/collections';
import { TABLES, type Column } from '../../core/schema';
import type { Rows, TableName } from '../../models/tables';
import { inChunks, marks, upsert, type Sql, type SqlValue } from './sql';

// The declared tables in SQL. Names come from the declarations, never from a user.

type AnyRow = Record<string, unknown>;
export type Field<Name extends TableName> = keyof Rows[Name] & string;

const columnsOf = (table: TableName) =>
  Object.entries<Column<unknown>>(TABLES[table].columns);

/** Quoted, since a field may be called what SQL has a word for. */
export const quotedFields = (table: TableName): string[] =>
  columnsOf(table).map(([field]) => `"${field}"`);

export function createStatements(table: TableName): string[] {
  const columns = columnsOf(table).map(([field, { storage, isOptional }]) => {
    const type = storage === 'text' || storage === 'json' ? 'TEXT' : 'INTEGER';
    return `"${field}" ${type}${isOptional ? '' : ' NOT NULL'}`;
  });
  const declared: Record<string, Column<unknown>> = TABLES[table].columns;
  const indexes: string[][] = TABLES[table].indexes ?? [];
  return [
    `CREATE TABLE ${table} (${columns.join(', ')}, PRIMARY KEY (id))`,
    ...indexes.map(fields => {
      // Rows that lack an optional field stay out of its index, which spares writes.
      const only = declared[fields[0]!]!.isOptional
        ? `WHERE "${fields[0]}" IS NOT NULL`
        : '';
      return `CREATE INDEX ${table}_by_${fields.join('_')}
         ON ${table} ("${fields.join('", "')}") ${only}`;
    }),
  ];
}

const CODECS = {
  boolean: { encode: Number, decode: Boolean },
  json: {
    encode: (value: unknown) => JSON.stringify(value),
    decode: (value: unknown) => JSON.parse(value as string) as unknown,
  },
  text: undefined,
  integer: undefined,
};

const layouts = new Map<TableName, ReturnType<typeof layoutFor>>();
const layoutFor = (table: TableName) =>
  columnsOf(table).map(([field, { storage }]) => ({
    field,
    codec: CODECS[storage],
  }));
const layoutOf = (table: TableName) => entryOf(layouts, table, layoutFor);

/** Rows as SQLite gives them, by field name or in the order of the fields. */
export function decodeRows<Name extends TableName>(
  table: Name,
  stored: readonly (AnyRow | unknown[])[],
): Rows[Name][] {
  const layout = layoutOf(table);
  return stored.map(values => {
    const byPlace = Array.isArray(values);
    const row: AnyRow = {};
    for (let index = 0; index < layout.length; index++) {
      const { field, codec } = layout[index]!;
      const value = byPlace ? values[index] : values[field];
      row[field] =
        value === null ? undefined : codec ? codec.decode(value) : value;
    }
    return row as unknown as Rows[Name];
  });
}

export function putRows<Name extends TableName>(
  sql: Sql,
  table: Name,
  rows: readonly Rows[Name][],
): Promise<void> {
  const layout = layoutOf(table);
  return upsert(sql, table, quotedFields(table), rows, (row, values) => {
    for (let index = 0; index < layout.length; index++) {
      const { field, codec } = layout[index]!;
      const value = (row as unknown as AnyRow)[field] ?? null;
      values.push(
        (value !== null && codec ? codec.encode(value) : value) as SqlValue,
      );
    }
  });
}

export const removeRows = (
  sql: Sql,
  table: string,
  ids: readonly string[],
): Promise<void> =>
  inChunks(ids, chunk =>
    sql.execute(
      `DELETE FROM ${table} WHERE id IN (${marks(chunk.length)})`,
      chunk,
    ),
  );

const ROWS_PER_PAGE = 1000;

export interface Scan<Name extends TableName> {
  /** Only the rows with these values. */
  where?: { [Key in Field<Name>]?: SqlValue };
  /** Fields that are never null and together unique. The id by default. */
  order?: Field<Name>[];
}

/** Reads the declared tables. */
export function tableReader(sql: Sql) {
  const conditions = (where: object = {}) => ({
    tests: [
      '1',
      ...Object.entries(where).map(
        ([field, value]) => `"${field}" ${value === null ? 'IS' : '='} ?`,
      ),
    ],
    values: Object.values(where) as SqlValue[],
  });

  /** Hands over the rows a page at a time, so that they need not all be in memory. */
  async function scan<Name extends TableName>(
    table: Name,
    visit: (page: Rows[Name][]) => unknown,
    { where, order = ['id'] }: Scan<Name> = {},
  ): Promise<void> {
    const { tests, values } = conditions(where);
    const key = `"${order.join('", "')}"`;
    let after: SqlValue[] = [];
    for (;;) {
      const past =
        after.length > 0 ? ` AND (${key}) > (${marks(after.length)})` : '';
      const { rows } = await sql.execute(
        `SELECT * FROM ${table} WHERE ${tests.join(' AND ')}${past}
         ORDER BY ${key} LIMIT ${ROWS_PER_PAGE}`,
        values.concat(after),
      );
      await visit(decodeRows(table, rows));
      if (rows.length < ROWS_PER_PAGE) {
        return;
      }
      after = order.map(field => rows[ROWS_PER_PAGE - 1]![field] as SqlValue);
    }
  }

  return {
    /** For a query of its own, which belongs in a file of this folder. */
    sql,
    scan,

    async all<Name extends TableName>(table: Name, options?: Scan<Name>) {
      const rows: Rows[Name][] = [];
      await scan(table, page => rows.push(...shareTexts(page)), options);
      return rows;
    },

    /** The rows whose field has one of these values. */
    async find<Name extends TableName>(
      table: Name,
      field: Field<Name>,
      values: Iterable<string>,
    ) {
      const found: Rows[Name][] = [];
      await inChunks(Array.from(new Set(values)), async chunk => {
        const { rows } = await sql.execute(
          `SELECT * FROM ${table} WHERE "${field}" IN (${marks(chunk.length)})`,
          chunk,
        );
        decodeRows(table, rows).forEach(row => found.push(row));
      });
      return found;
    },

    async count<Name extends TableName>(
      table: Name,
      where?: Scan<Name>['where'],
    ) {
      const { tests, values } = conditions(where);
      const { rows } = await sql.execute(
        `SELECT count(*) AS total FROM ${table} WHERE ${tests.join(' AND ')}`,
        values,
      );
      return Number(rows[0]?.total);
    },
  };
}

export type TableReader = ReturnType<typeof tableReader>;

export const FIFO_ORDER: Field<'trades'>[] = ['executedAt', 'createdAt', 'id'];
