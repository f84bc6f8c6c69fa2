import { decodeText } from '../../../../text';
import type { Work } from '../../../../work';
import { FileRefused } from '../../faults';
import { hasText, withoutCellBreaks, type RowSink } from '../sheet';
import { walk, type Attributes } from './xml';

const MOST_COLUMNS = 16_384;
const LAST_FILLED_ROW = /^[\s\S]*<row r="(\d+)"[\s\S]*<\/c>/;
const TAIL_LENGTH = 4096;
// They take no room in the file, so a small one could fill the phone's memory.
const MOST_EMPTY_CELLS = 10_000_000;

/** Read from the sheet's end, so that too long a sheet is refused unparsed. */
export const lastFilledRow = (xml: Uint8Array): number =>
  Number(
    LAST_FILLED_ROW.exec(decodeText(xml.subarray(-TAIL_LENGTH)))?.[1] ?? 0,
  );

/** From 0: `C7` is in column 2. */
function columnOf(address: string): number {
  let column = 0;
  for (let index = 0; address[index]! >= 'A'; index++) {
    column = column * 26 + address.charCodeAt(index) - 64;
  }
  if (column === 0 || column > MOST_COLUMNS) {
    throw new Error('A cell has no place');
  }
  return column - 1;
}

/** A date stays a count of days, and an error such as `#REF!` stays text. */
function cellText(type: string, value: string, strings: readonly string[]) {
  switch (type) {
    case 's':
      return strings[Number(value)]!.trim();
    case 'n':
      // Excel stores 0.1 as 0.10000000000000001. Large numbers may be ids.
      return (value.length > 15 || value.includes('E')) && +value < 1e15
        ? String(Number(value))
        : value;
    case 'b':
      return value === '1' ? 'TRUE' : 'FALSE';
    case 'd':
      return value.replace(/Z$/, '');
    default:
      return value;
  }
}

/** Gives the rows that have text. A row or cell that names no place follows the last. */
export function* readSheet(
  xml: Uint8Array,
  strings: readonly string[],
  take: RowSink,
): Work<void> {
  let gaps = 0;
  let line = 0;
  let cells: string[] = [];
  let column = -1;
  let cell: Attributes = {};
  yield* walk(xml, {
    open(tag, attributes) {
      if (tag === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
      } else if (tag === 'row') {
        line = Number(attributes().r) || line + 1;
        cells = [];
        column = -1;
      }
    },
    close(tag, value) {
      if (tag === 'c' && value) {
        while (cells.length < column) {
          cells.push('');
          gaps++;
        }
        if (gaps > MOST_EMPTY_CELLS) {
          throw new FileRefused({ reason: 'strayCells' });
        }
        cells[column] = withoutCellBreaks(
          cellText(cell.t ?? 'n', value, strings),
        );
      } else if (tag === 'row' && hasText(cells)) {
        take({ line, cells });
      }
    },
  });
}
