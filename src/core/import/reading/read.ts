import { stage, type Work } from '../../work';
import { Collector, KnownRows, UnknownRows, type Block } from './collect';
import { readDate } from './dates';
import { FileRefused, Unanswered } from './faults';
import { filesIn, readSheets, type PackedFile, type SourceFile } from './files';
import type { Sheet, SheetRow } from './files/sheet';
import { columnKey } from './headings';
import { PRESETS } from './layouts';
import { derivatives } from './layouts/derivatives';
import { MAX_ROWS } from './limits';
import { describeTable, suggestedColumns } from './matching';
import { NumberMarks } from './numberMarks';
import { readTable } from './table';
import type { FileProblem, ReadChoices, Reading, TablePlace } from './types';

const FEWEST_COLUMNS = 4;

const REPEATING_SHEETS = PRESETS.flatMap(
  preset => preset.repeatingSheets ?? [],
).map(columnKey);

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

function placeOf(block: Block, fileKey: string, fileName: string): TablePlace {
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

/** Cuts a file into blocks of rows. Throws FileRefused. */
function* collect(
  file: PackedFile,
  { matchings }: ReadChoices,
  mostRows: number,
) {
  const sheets: Sheet[] = [];
  const collectors: Collector[] = [];
  let rows = 0;
  yield* readSheets(file, sheet => {
    sheets.push(sheet);
    if (REPEATING_SHEETS.includes(columnKey(sheet.name ?? ''))) {
      return undefined;
    }
    const marks = new NumberMarks(sheet.separator === ';');
    const collector = new Collector(sheet, marks, matchings);
    collectors.push(collector);
    return row => {
      collector.add(row);
      if (collector.isInTable && ++rows > mostRows) {
        throw new FileRefused({ reason: 'tooManyRows' });
      }
    };
  });
  collectors.forEach(({ marks }) => marks.refuseIfUnclear());
  return { sheets, blocks: collectors.flatMap(({ blocks }) => blocks) };
}

/** The blocks that no layout reads and that the user should hear of. */
function worthNaming(unknown: UnknownRows[], known: KnownRows[]) {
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

function problemOf(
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

/** Throws FileRefused. */
function* readFile(
  file: PackedFile,
  fileKey: string,
  choices: ReadChoices,
  mostRows: number,
): Work<Reading> {
  const fileName = file.name;
  const { sheets, blocks } = yield* stage(
    collect(file, choices, mostRows),
    0,
    0.5,
  );
  const headed = blocks.filter(block => block instanceof KnownRows);
  const known = headed.filter(({ sample }) => sample.length > 0);
  const unknown = blocks
    .filter(block => block instanceof UnknownRows)
    .filter(({ sample, wrong }) => wrong || sample.length > 0);
  const named = worthNaming(unknown, headed);
  if (known.length + named.length === 0) {
    throw new FileRefused({ reason: headed.length > 0 ? 'noRows' : 'empty' });
  }
  const heardOf = [...headed, ...named].map(({ sheet }) => sheet);
  const reading: Reading = {
    tables: [],
    problems: named.map(block => problemOf(block, fileKey, fileName)),
    unreadSheets: sheets.flatMap(sheet =>
      heardOf.includes(sheet) ? [] : sheet.name ?? [],
    ),
  };
  const dates = known.map(block => block.dates);
  const share = (index: number) => 0.5 + index / known.length / 2;
  for (const [index, block] of known.entries()) {
    const table = placeOf(block, fileKey, fileName);
    try {
      const work = readTable(block, table, dates, choices);
      reading.tables.push(yield* stage(work, share(index), share(index + 1)));
    } catch (thrown) {
      if (!(thrown instanceof Unanswered)) {
        throw thrown;
      }
      reading.problems.push({
        fileName,
        reason: 'question',
        table,
        question: thrown.question,
      });
    }
  }
  return reading;
}

/** Where nothing fits the preset that the user picked, what does fit is only offered. */
function heldToPreset(
  reading: Reading,
  { preset, matchings = {} }: ReadChoices,
): Reading {
  const tables = reading.tables.filter(
    ({ layout }) => layout.id !== derivatives.id,
  );
  const isAsPicked = tables.some(
    table =>
      table.layout.preset === preset ||
      Object.values(matchings).includes(table.matching),
  );
  if (!preset || isAsPicked || tables.length === 0) {
    return reading;
  }
  const offers = tables.map(
    ({
      key,
      fileName,
      sheet,
      header,
      examples,
      words,
      matching,
      layout,
    }): FileProblem => ({
      fileName,
      reason: 'otherPreset',
      source: layout.source,
      table: { key, fileName, sheet, header, examples, words, matching },
    }),
  );
  return { ...reading, tables: [], problems: [...offers, ...reading.problems] };
}

/** What each row of these files says. A file that cannot be read is named, and the others go on. */
export function* readFiles(
  files: readonly SourceFile[],
  choices: ReadChoices = {},
): Work<Reading> {
  const all: Reading = { tables: [], problems: [], unreadSheets: [] };
  const refuse = (fileName: string, thrown: unknown) => {
    if (!(thrown instanceof FileRefused)) {
      throw thrown;
    }
    all.problems.push({ fileName, ...thrown.refusal });
  };
  const allBytes = files.reduce((sum, { bytes }) => sum + bytes.length, 1);
  let done = 0;
  let rowsLeft = MAX_ROWS;
  for (const [index, source] of files.entries()) {
    let packed: PackedFile[] = [];
    try {
      packed = filesIn(source);
    } catch (thrown) {
      refuse(source.name, thrown);
    }
    const share = source.bytes.length / allBytes / packed.length;
    for (const file of packed) {
      try {
        const work = readFile(file, `${index}:${file.name}`, choices, rowsLeft);
        const { tables, problems, unreadSheets } = yield* stage(
          work,
          done,
          done + share,
        );
        tables.forEach(table => {
          rowsLeft -= table.rows.length;
          all.tables.push(table);
        });
        problems.forEach(problem => all.problems.push(problem));
        all.unreadSheets.push(...unreadSheets);
      } catch (thrown) {
        refuse(file.name, thrown);
      }
      done += share;
    }
  }
  return heldToPreset(all, choices);
}
