import Papa from 'papaparse';
import type { Work } from '../../../work';
import { FileRefused } from '../faults';
import { MAX_ROWS, SAMPLE_ROWS } from '../limits';
import { hasText, withoutCellBreaks, type SheetSink } from './sheet';

const WINDOW = 32_768;
const SEPARATORS = [',', ';', '\t', '|'];
const QUOTED = /"[^"\n]*"/g;
const FEWEST_COLUMNS = 4;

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

/** Title rows would mislead Papaparse's guess, so it sees only the widest line of words. */
function separatorOf(text: string) {
  let header = '';
  let widest = FEWEST_COLUMNS - 1;
  for (const line of text.slice(0, WINDOW).split('\n', SAMPLE_ROWS / 10)) {
    const bare = line.replace(QUOTED, 'x');
    for (const separator of SEPARATORS) {
      const words = bare
        .split(separator)
        .filter(cell => /^\s*[^\d\s]/.test(cell));
      if (words.length > widest) {
        widest = words.length;
        header = line;
      }
    }
  }
  return Papa.parse(header, { delimitersToGuess: SEPARATORS }).meta.delimiter;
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

/** Gives the rows of a CSV file, each with the line on which it starts. */
export function* readCsv(source: string, open: SheetSink): Work<void> {
  const text = withoutCellBreaks(
    source.includes('\r') ? source.replace(/\r\n?/g, '\n') : source,
  );
  if (countBreaks(text, 0, text.length, true) > MAX_ROWS + SAMPLE_ROWS) {
    throw new FileRefused({ reason: 'tooManyRows' });
  }
  const separator = separatorOf(text);
  const take = open({ separator });

  let line = 1;
  let start = 0;
  let size = WINDOW;
  while (start < text.length) {
    const stretch = text.slice(start, start + size);
    const isLast = start + size >= text.length;
    const parsed = parseWindow(stretch, separator);
    let read = 0;
    // A window's last row may be cut short, so the next one starts with it.
    (isLast ? parsed : parsed.slice(0, -1)).forEach(
      ({ data, errors, meta }) => {
        const lines = countBreaks(stretch, read, meta.cursor);
        // A stray quote would swallow the rows below it.
        if (errors.length > 0 && lines > 1) {
          throw new FileRefused({ reason: 'openQuote', line });
        }
        const isUnended = stretch[meta.cursor - 1] !== '\n';
        const isOpen = errors.some(({ code }) => code === 'MissingQuotes');
        if (isOpen && lines > 0) {
          throw new FileRefused({ reason: 'openQuote', line });
        }
        if (hasText(data)) {
          // What follows a quote that the file's end left open is only part of a cell.
          take?.({ line, cells: isOpen ? data.slice(0, -1) : data, isUnended });
        }
        line += lines;
        read = meta.cursor;
      },
    );
    start = isLast ? text.length : start + read;
    size = read === 0 ? size * 2 : WINDOW;
    yield start / text.length;
  }
}
