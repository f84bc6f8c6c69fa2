import Papa from 'papaparse';
import type { Work } from '../work';
import { FileRefused } from './faults';
import { HEADER_DEPTH, MAX_ROWS } from './limits';
import type { SheetRow } from './types';

const WINDOW = 32_768;
// Title rows would mislead the guess, so it is made on the first wide line.
const WIDE_LINE = /^(?:[^,;\t|\n]*[,;\t|]){4}.*$/m;
const DECIMAL_COMMA = /^\s*\d[\d. ]*,\d+\s*$/;
const POINT_GROUPS = /^\s*[1-9]\d{0,2}(?:\.\d{3})+\s*$/;
const WITH_POINT = /^\s*\d+\.\d+\s*$/;

/** The first row with a `2.000`, unless another number shows that points are decimal. */
function unclearPoint(rows: readonly SheetRow[]): SheetRow | undefined {
  const isDecimal = (cell: string) =>
    WITH_POINT.test(cell) && !POINT_GROUPS.test(cell);
  return rows.some(({ cells }) => cells.some(isDecimal))
    ? undefined
    : rows.find(({ cells }) => cells.some(cell => POINT_GROUPS.test(cell)));
}

export const hasText = (cells: string[]): boolean =>
  cells.some(cell => cell.trim() !== '');

function countBreaks(
  text: string,
  from: number,
  to: number,
  skipBlank = false,
) {
  let count = 0;
  let at = text.indexOf('\n', from);
  for (; at !== -1 && at < to; at = text.indexOf('\n', at + 1)) {
    count += skipBlank && text[at + 1] === '\n' ? 0 : 1;
  }
  return count;
}

/** The rows in this stretch of text, each with the place where it ends. */
function parseWindow(text: string, delimiter: string) {
  const parsed: Papa.ParseStepResult<string[]>[] = [];
  // Without `newline`, quoted files take quadratic time on Hermes.
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: row => void parsed.push(row),
  });
  return parsed;
}

/** The rows of a CSV file, each with the line on which it starts. */
export function* readCsv(fileName: string, source: string): Work<SheetRow[]> {
  const text = source.replace(/\r\n?/g, '\n');
  if (countBreaks(text, 0, text.length, true) > MAX_ROWS + HEADER_DEPTH) {
    throw new FileRefused({ fileName, reason: 'tooManyRows' });
  }
  const wideLine = WIDE_LINE.exec(text.slice(0, WINDOW))?.[0] ?? '';
  const { delimiter } = Papa.parse(wideLine).meta;

  const rows: SheetRow[] = [];
  let line = 1;
  let start = 0;
  let size = WINDOW;
  while (start < text.length) {
    const stretch = text.slice(start, start + size);
    const isLast = start + size >= text.length;
    const parsed = parseWindow(stretch, delimiter);
    let read = 0;
    // A window's last row may be cut short, so the next one starts with it.
    (isLast ? parsed : parsed.slice(0, -1)).forEach(
      ({ data, errors, meta }) => {
        const lines = countBreaks(stretch, read, meta.cursor);
        // A stray quote would swallow the rows below it.
        if (
          errors.length > 0 &&
          (lines > 1 || errors.some(({ code }) => code === 'MissingQuotes'))
        ) {
          throw new FileRefused({ fileName, reason: 'openQuote', line });
        }
        // Where 0,5 is a half, 15.000 is fifteen thousand, so no number is safe.
        if (delimiter === ';' && data.some(cell => DECIMAL_COMMA.test(cell))) {
          throw new FileRefused({ fileName, reason: 'decimalComma', line });
        }
        if (hasText(data)) {
          rows.push({ line, cells: data });
        }
        line += lines;
        read = meta.cursor;
      },
    );
    start = isLast ? text.length : start + read;
    size = read === 0 ? size * 2 : WINDOW;
    yield start / text.length;
  }
  const unclear = delimiter === ';' ? unclearPoint(rows) : undefined;
  if (unclear) {
    throw new FileRefused({
      fileName,
      reason: 'thousandsPoint',
      line: unclear.line,
    });
  }
  return rows;
}
