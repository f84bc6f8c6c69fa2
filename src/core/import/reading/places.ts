import { KnownRows, type Block, type UnknownRows } from './collect';
import { readDate } from './dates';
import type { SheetRow } from './files/sheet';
import { describeTable, suggestedColumns } from './matching';
import type { FileProblem, TablePlace } from './types';

// What the user is told of a block of rows, above all of one that no layout reads.

const FEWEST_COLUMNS = 4;

const widthOf = ({ cells }: SheetRow) =>
  cells.filter(cell => cell.trim()).length;

/** The first of the widest rows of words, which is the header if there is one. */
function likelyHeader(sample: readonly SheetRow[]) {
  const words = ({ cells }: SheetRow) =>
    cells.filter(cell => /^\s*[^\d\s]/.test(cell)).length;
  return sample.reduce((best, row) => (words(row) > words(best) ? row : best));
}

const isOneColumn = (sample: readonly SheetRow[]) =>
  sample.every(row => widthOf(row) === 1) &&
  sample.some(({ cells }) => /^(?:[^,;\t]*[,;\t]){4}/.test(cells[0]!));

/** Wide rows with dates, unlike a title or a summary. */
const mayHoldTrades = ({ sample }: UnknownRows) =>
  sample.some(
    row =>
      widthOf(row) >= FEWEST_COLUMNS &&
      row.cells.filter(cell => /\d/.test(cell)).length >= 3 &&
      row.cells.some(
        cell => readDate(cell.trim(), { offset: 0 }) !== 'notADate',
      ),
  );

export function placeOf(
  block: Block,
  fileKey: string,
  fileName: string,
): TablePlace {
  const fit = block instanceof KnownRows ? block.fit : undefined;
  const header =
    block instanceof KnownRows ? block.header : likelyHeader(block.sample);
  const below = block.sample.filter(({ line }) => line > header.line);
  const exchange = fit && !fit.preset.isFormat ? fit.preset.name : undefined;
  return {
    key: [fileKey, block.sheet.name ?? '', header.line].join(':'),
    fileName,
    sheet: block.sheet.name,
    ...describeTable(header.cells, below),
    matching: fit?.matching ?? {
      columns: suggestedColumns(header.cells),
      exchange,
    },
  };
}

/** The blocks that no layout reads and that the user should hear of. */
export function worthNaming(
  unknown: UnknownRows[],
  known: KnownRows[],
): UnknownRows[] {
  if (known.length === 0) {
    const wrong = unknown.filter(block => block.wrong);
    const likely = unknown.filter(mayHoldTrades);
    return wrong.length > 0
      ? wrong.slice(0, 1)
      : likely.length > 0
      ? likely
      : unknown.slice(0, 1);
  }
  // An exchange's workbook has sheets of balances and summaries.
  const isFromExchange = known.some(({ fit }) => !fit.preset.isFormat);
  return unknown.filter(block =>
    isFromExchange && block.sheet.name !== undefined
      ? block.start === 'afterTable' && mayHoldTrades(block)
      : block.start !== 'top' || mayHoldTrades(block),
  );
}

export function problemOf(
  block: UnknownRows,
  fileKey: string,
  fileName: string,
): FileProblem {
  if (!block.wrong && isOneColumn(block.sample)) {
    return { fileName, reason: 'oneColumn' };
  }
  if (!block.wrong) {
    return {
      fileName,
      reason: 'unrecognized',
      table: placeOf(block, fileKey, fileName),
    };
  }
  const { preset, wrong } = block.wrong;
  const { report, instead } = wrong;
  return {
    fileName,
    reason: 'wrongReport',
    source: preset.name,
    report,
    instead,
  };
}
