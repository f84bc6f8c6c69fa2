import Papa from 'papaparse';

// What a spreadsheet would run. A plain negative number is left as it is.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;

const unparse = (rows: string[][]) =>
  Papa.unparse(rows, { escapeFormulae: FORMULA });

/** Rows as CSV in which a user's `=1+1` stays text: it gets a leading quote. */
export const toCsv = (rows: string[][]): string => `${unparse(rows)}\r\n`;

export const csvCell = (text: string): string => unparse([[text]]);
