import Papa from 'papaparse';
import type { Work } from '../work';

// What a spreadsheet would run. A plain negative number is left as it is.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;
const ROWS_PER_STEP = 100;

/** Rows as CSV in which a user's `=1+1` stays text: it gets a leading quote. */
export const toCsv = (rows: string[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** A header and one row for each item, as work. */
export function* writeCsv<Item>(
  header: string[],
  items: readonly Item[],
  cellsOf: (item: Item) => string[],
): Work<string> {
  const parts = [toCsv([header])];
  for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
    parts.push(toCsv(items.slice(start, start + ROWS_PER_STEP).map(cellsOf)));
    yield start / items.length;
  }
  return parts.join('');
}
