import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbookFile from 'read-excel-file/universal';
import { toInstant } from '../calendar';
import { hasText } from './csv';
import { FileRefused } from './faults';
import { HEADER_DEPTH, MAX_ROWS } from './limits';
import type { Sheet } from './types';

const MAX_UNPACKED_BYTES = 400 * 1024 * 1024;

/** An .xlsx file is a zip archive. */
export const isWorkbook = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;

// A date cell has no zone; the library gives its wall time as UTC.
const cellText = (cell: unknown) =>
  cell instanceof Date
    ? toInstant(Math.round(cell.getTime() / 1000) * 1000).slice(0, 19)
    : String(cell ?? '');

// Excel stores 0.1 as 0.10000000000000001. Whole numbers may be long ids.
const parseNumber = (stored: string) =>
  stored.includes('.') ? String(Number(stored)) : stored;

// The library pads a sheet out to its furthest cell, which can use up all memory.
const OUTSIDE_THE_GRID = / r="(?![A-Z]{0,3}(?:\d{1,6}|10\d{5})")/;
const FILLED_PAST_COLUMN_ZZ = /<c r="[A-Z]{3}[^>/]*>/;
const LAST_FILLED_ROW = /^[\s\S]*<row r="(\d+)"[\s\S]*<\/c>/;
const TAIL_LENGTH = 4096;
const ERROR_CELL = / t="e"/g;

/** Refuses a sheet before the slow parse, or gives it ready for the library. */
function checkedSheet(fileName: string, sheet: Uint8Array): Uint8Array {
  const xml = strFromU8(sheet, true);
  if (OUTSIDE_THE_GRID.test(xml) || FILLED_PAST_COLUMN_ZZ.test(xml)) {
    throw new FileRefused({ fileName, reason: 'strayCell' });
  }
  const lastRow = Number(LAST_FILLED_ROW.exec(xml.slice(-TAIL_LENGTH))?.[1]);
  if (lastRow > MAX_ROWS + HEADER_DEPTH) {
    throw new FileRefused({ fileName, reason: 'tooManyRows' });
  }
  // The library reads `#REF!` as an empty cell, which would pass for a fee of 0.
  const retyped = xml.replace(ERROR_CELL, ' t="str"');
  return retyped.length === xml.length ? sheet : strToU8(retyped, true);
}

export async function readWorkbook(
  fileName: string,
  bytes: Uint8Array,
): Promise<Sheet[]> {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_BYTES) {
        throw new FileRefused({ fileName, reason: 'tooLarge' });
      }
      return true;
    },
  });
  const checked = Object.entries(parts).map(([path, part]) => [
    path,
    path.startsWith('xl/worksheets/') ? checkedSheet(fileName, part) : part,
  ]);
  // The library inflates large parts in a Worker, which a phone lacks.
  const flat = zipSync(Object.fromEntries(checked), { level: 0 });
  const sheets = await readWorkbookFile(flat.buffer as ArrayBuffer, {
    parseNumber,
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
      .filter(row => hasText(row.cells)),
  }));
}
