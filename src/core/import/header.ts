import { FileRefused } from './faults';
import { HEADER_DEPTH, MAX_ROWS } from './limits';
import { LAYOUTS, WRONG_FILES } from './presets';
import { generic } from './presets/generic';
import type {
  ColumnMapping,
  ImportChoices,
  Layout,
  Sheet,
  SheetRow,
  SourceFile,
} from './types';

/** The rows of a sheet below a header that a layout fits. */
export interface Table {
  fileName: string;
  sheet: Sheet;
  layout: Layout;
  header: string[];
  /** Where each of the layout's fields is. */
  positions: Map<string, number>;
  rows: SheetRow[];
}

export const columnKey = (name: string): string =>
  name.replace(/[\s*_]/g, '').toLowerCase();

/** Equal for files with the same columns, in any order. */
export const headerKey = (header: string[]): string =>
  header.map(columnKey).filter(Boolean).sort().join('|');

function locate(columns: Layout['columns'], keys: string[]) {
  const positions = new Map<string, number>();
  Object.entries(columns).forEach(([field, names]) => {
    const name = names.find(candidate => keys.includes(candidate));
    if (name) {
      positions.set(field, keys.indexOf(name));
    }
  });
  return positions;
}

export const mappingOf = ({
  header,
  positions,
}: Pick<Table, 'header' | 'positions'>): ColumnMapping =>
  Object.fromEntries(
    Array.from(positions, ([field, position]) => [field, header[position]!]),
  );

/** The columns of a header that Generic knows by name. */
export const suggestMapping = (header: string[]): ColumnMapping =>
  mappingOf({
    header,
    positions: locate(generic.columns, header.map(columnKey)),
  });

const mapped = (mapping: ColumnMapping): Layout => ({
  ...generic,
  columns: Object.fromEntries(
    Object.entries(mapping).map(([field, name]) => [field, [columnKey(name)]]),
  ),
});

function findTable(
  fileName: string,
  sheet: Sheet,
  choices: ImportChoices,
): Table | null {
  for (const [index, { cells }] of sheet.rows
    .slice(0, HEADER_DEPTH)
    .entries()) {
    const keys = cells.map(columnKey);
    const wrong = WRONG_FILES.find(({ columns }) =>
      columns.every(name => keys.includes(name)),
    );
    if (wrong) {
      throw new FileRefused({ fileName, reason: wrong.reason });
    }
    const mapping =
      choices.mapping ?? choices.savedMappings?.[headerKey(cells)];
    for (const layout of mapping ? [mapped(mapping), ...LAYOUTS] : LAYOUTS) {
      const positions = locate(layout.columns, keys);
      if (layout.required.every(field => positions.has(field))) {
        const header = cells.map(name => name.trim());
        return {
          fileName,
          sheet,
          layout,
          header,
          positions,
          rows: sheet.rows.slice(index + 1),
        };
      }
    }
  }
  return null;
}

/** The first of the widest rows, which is the header if the file has one. */
const likelyHeader = (sheets: Sheet[]) =>
  sheets
    .flatMap(sheet => sheet.rows.slice(0, HEADER_DEPTH))
    .map(row => row.cells.map(name => name.trim()).filter(Boolean))
    .reduce(
      (widest, names) => (names.length > widest.length ? names : widest),
      [],
    );

const isTradeSheet = ({ name = '' }: Sheet) =>
  LAYOUTS.some(layout => layout.sheets?.includes(columnKey(name)));

export function findTables(
  { name: fileName, sheets }: SourceFile,
  choices: ImportChoices,
): Table[] {
  const tables = (
    sheets.some(isTradeSheet) ? sheets.filter(isTradeSheet) : sheets
  ).flatMap(sheet => findTable(fileName, sheet, choices) ?? []);
  if (tables.length === 0) {
    throw new FileRefused({
      fileName,
      reason: 'unrecognized',
      header: likelyHeader(sheets),
    });
  }
  const other = tables.find(
    ({ layout }) => choices.preset && layout.preset !== choices.preset,
  );
  if (other) {
    throw new FileRefused({
      fileName,
      reason: 'otherPreset',
      preset: other.layout.preset,
    });
  }
  if (tables.reduce((total, { rows }) => total + rows.length, 0) > MAX_ROWS) {
    throw new FileRefused({ fileName, reason: 'tooManyRows' });
  }
  return tables;
}
