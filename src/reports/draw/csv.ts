import { indiaDate } from '../../core/calendar';
import { toCsv } from '../../core/format/csv';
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
function cellValue(cell: Cell): string {
  if (typeof cell === 'string') {
    return cell;
  }
  switch (cell.kind) {
    case 'money':
      return cell.amount.toFixed(cell.style?.precision === 'rupees' ? 0 : 2);
    case 'quantity':
      return cell.amount.toFixed();
    case 'date':
      return indiaDate(cell.instant);
  }
}

export const tableCsv = ({ columns, length, rowAt }: Table): Content =>
  joined([
    toCsv([columns]),
    inPieces(length, indexes =>
      toCsv(indexes.map(index => rowAt(index).cells.map(cellValue))),
    ),
  ]);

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
