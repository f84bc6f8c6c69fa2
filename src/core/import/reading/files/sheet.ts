export interface SheetRow {
  line: number;
  cells: string[];
  /** The file ends in this row, with no line end. */
  isUnended?: boolean;
}

/** A CSV file, or one named sheet of a workbook. */
export interface Sheet {
  name?: string;
  /** Only a CSV file has one. */
  separator?: string;
  /** Workbooks from old Macs count their dates' days from 1904. */
  countsFrom1904?: boolean;
}

/** Takes rows one at a time, so that no file is ever held whole as cells. */
export type RowSink = (row: SheetRow) => void;

/** Gives no sink for a sheet that is not to be read. */
export type SheetSink = (sheet: Sheet) => RowSink | undefined;

/** Joins a row's cells in memory. No cell holds it. */
export const CELL_BREAK = '\u001f';

export const withoutCellBreaks = (text: string): string =>
  text.includes(CELL_BREAK) ? text.split(CELL_BREAK).join(' ') : text;

/**
 * A row's cells as one text. Hermes holds what `join` makes, and every cell cut
 * from it, at two bytes a character; its JSON parser gives ASCII back at one.
 */
export const packCells = (texts: readonly (string | undefined)[]): string =>
  JSON.parse(JSON.stringify(texts.join(CELL_BREAK)));

export const hasText = (cells: readonly string[]): boolean =>
  cells.some(cell => cell.trim() !== '');
