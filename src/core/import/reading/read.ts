import { stage, type Work } from '../../work';
import { Collector, KnownRows, UnknownRows } from './collect';
import { FileRefused, Unanswered } from './faults';
import { filesIn, readSheets, type PackedFile, type SourceFile } from './files';
import type { Sheet } from './files/sheet';
import { columnKey } from './headings';
import { PRESETS } from './layouts';
import { derivatives } from './layouts/derivatives';
import { MAX_ROWS } from './limits';
import { NumberMarks } from './numberMarks';
import { placeOf, problemOf, worthNaming } from './places';
import { readTable } from './table';
import type { FileProblem, ReadChoices, Reading } from './types';

const REPEATING_SHEETS = PRESETS.flatMap(
  preset => preset.repeatingSheets ?? [],
).map(columnKey);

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
