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

const HASH = '#'.charCodeAt(0);

/** The library reads `#REF!` as an empty cell, which would pass for a fee of 0. */
const withErrorsAsText = (sheet: Uint8Array) =>
  sheet.includes(HASH)
    ? strToU8(strFromU8(sheet, true).replace(/ t="e"/g, ' t="str"'), true)
    : sheet;

const TAIL_BYTES = 4096;

/** Read from the sheet's end, so that too long a sheet is refused unparsed. */
function lastFilledRow(sheet: Uint8Array): number {
  const tail = strFromU8(sheet.subarray(-TAIL_BYTES), true);
  const lastRow = /^[\s\S]*<row r="(\d+)"[\s\S]*<\/c>/.exec(tail);
  return Number(lastRow?.[1] ?? 0);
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
  Object.entries(parts)
    .filter(([path]) => path.startsWith('xl/worksheets/'))
    .forEach(([path, sheet]) => {
      if (lastFilledRow(sheet) > MAX_ROWS + HEADER_DEPTH) {
        throw new FileRefused({ fileName, reason: 'tooManyRows' });
      }
      parts[path] = withErrorsAsText(sheet);
    });
  // The library inflates large parts in a Worker, which a phone lacks.
  const flat = zipSync(parts, { level: 0 });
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
