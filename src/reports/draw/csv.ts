import { indiaDate } from '../../core/calendar';
import { remembered } from '../../core/collections';
import { toPlaces } from '../../core/format';
import { csvCell, toCsv } from '../../core/format/csv';
import {
  hasRows,
  type Cell,
  type ReportDocument,
  type Table,
} from '../document';
import { inPieces, joined, type Content } from './content';

// Without it, Excel reads ₹ and Indian scripts as Windows-1252.
export const BYTE_ORDER_MARK = '\uFEFF';

/** Plain digits and ISO dates, which a spreadsheet reads in any locale. */
function figureCsv(cell: Exclude<Cell, string>): string {
  switch (cell.kind) {
    case 'money':
      return toPlaces(cell.amount, cell.style?.precision === 'rupees' ? 0 : 2);
    case 'quantity':
      return cell.amount.toFixed();
    case 'digits':
      return cell.text;
    case 'date':
      return indiaDate(cell.instant);
  }
}

export function tableCsv({ columns, length, rowAt }: Table): Content {
  // Only text can hold a user's words.
  const textCsv = remembered(csvCell);
  const cellCsv = (cell: Cell) =>
    typeof cell === 'string' ? textCsv(cell) : figureCsv(cell);
  const rowCsv = (index: number) =>
    `${rowAt(index).cells.map(cellCsv).join(',')}\r\n`;
  return joined([toCsv([columns]), inPieces(length, rowCsv)]);
}

const linesCsv = (lines: string[]) => toCsv(lines.map(line => [line]));

/** The sections one below another, each after an empty line. */
export const documentCsv = (document: ReportDocument): Content =>
  joined([
    BYTE_ORDER_MARK,
    linesCsv([document.title, document.subtitle, ...(document.warnings ?? [])]),
    ...document.sections.flatMap(({ title, warnings = [], notes, table }) => [
      '\r\n',
      linesCsv([title, ...warnings, ...notes]),
      hasRows(table) ? tableCsv(table) : '',
    ]),
  ]);
