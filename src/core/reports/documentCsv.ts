import { indiaDate } from '../calendar';
import { toCsv, writeCsv } from '../format/csv';
import { stage, type Work } from '../work';
import { rowIndexes, type Cell, type ReportDocument } from './document';

// Without it, Excel reads ₹ and Indian scripts as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';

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

/** The sections one below another, each after an empty line. */
export function* documentCsv({
  title,
  subtitle,
  sections,
}: ReportDocument): Work<string> {
  const parts = [BYTE_ORDER_MARK, toCsv([[title], [subtitle]])];
  for (const [index, { table, notes, ...section }] of sections.entries()) {
    parts.push('\r\n', toCsv([[section.title], ...notes.map(note => [note])]));
    if (table) {
      const rows = writeCsv(table.columns, rowIndexes(table), row =>
        table.rowAt(row).cells.map(cellValue),
      );
      parts.push(
        yield* stage(
          rows,
          index / sections.length,
          (index + 1) / sections.length,
        ),
      );
    }
  }
  return parts.join('');
}
