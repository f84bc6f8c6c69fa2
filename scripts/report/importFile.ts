import {
  linesOf,
  readRate,
  reasonOf,
  statusOf,
  type FileProblem,
  type ImportChoices,
} from '../../src/core/import';
import { rowReasonText } from '../../src/i18n/importsText';
import { fileProblemText, tableName } from '../../src/i18n/readingText';
import type { RowStatus } from '../../src/models/imports';
import type { ImportPreview } from '../../src/stores/imports';
import { done } from '../../src/stores/outcome';
import type { HeadlessApp } from '../headless';

/** Reads flags such as `USDT=88`. */
export const readRates = (flags: string[] = []): Record<string, string> =>
  Object.fromEntries(
    flags.map(flag => {
      const [ticker = '', rate = ''] = flag.split('=');
      const reading = readRate(rate);
      if (!ticker || reading.error) {
        throw new Error('--rate takes a ticker and rupees, like USDT=88.');
      }
      return [ticker.toUpperCase(), reading.amount];
    }),
  );

const problemText = (problem: FileProblem) =>
  `${tableName(
    'table' in problem ? problem.table : problem,
  )}: ${fileProblemText(problem)}`;

const linesWith = ({ files }: ImportPreview, status: RowStatus) =>
  files.flatMap(({ entries, table: { sheet } }) =>
    entries
      .filter(entry => statusOf(entry) === status)
      .flatMap(entry =>
        linesOf(entry.row).map(line => ({
          sheet,
          line,
          message: rowReasonText(reasonOf(entry)!),
        })),
      )
      .sort((a, b) => a.line - b.line),
  );

/** Imports the files that are next to be picked, and says what became of their rows. */
export async function importFile(
  { imports }: HeadlessApp,
  choices: ImportChoices = {},
) {
  const picked = await imports.pick();
  const outcome =
    picked.status === 'done'
      ? await imports.preview(picked.value, choices)
      : picked;
  if (outcome.status === 'refused') {
    throw new Error(outcome.problems.map(problemText).join('\n'));
  }
  if (outcome.status !== 'done') {
    throw new Error('The files could not be read.');
  }
  const preview = outcome.value;
  const { tables, problems } = preview.reading;
  const question = problems.find(({ reason }) => reason === 'question');
  if (question) {
    throw new Error(problemText(question));
  }
  const result = {
    file: preview.picked.map(({ name }) => name).join(', '),
    preset: tables[0]?.layout.preset,
    batchId: preview.batchId,
    added: preview.counts.new,
    duplicates: preview.counts.duplicate,
    errors: linesWith(preview, 'leftOut'),
    skipped: linesWith(preview, 'skipped'),
    unknownColumns: tables.flatMap(table => table.unknownColumns),
    unread: problems.map(problemText),
  };
  if ((await imports.confirm(preview)).status !== 'done') {
    throw new Error('The import could not be stored.');
  }
  return result;
}

/** The lines that are left out still. */
export async function leftOutLines({ imports, ledger }: HeadlessApp) {
  const read = await ledger.act(async turn => {
    const rows = (await imports.leftOut(turn)).flatMap(group => group.rows);
    const owners = new Map(rows.map(({ id, fileId }) => [id, fileId]));
    const claims = await turn.database.find('claims', 'rowId', owners.keys());
    return done(
      turn.tables.importedFiles.flatMap(({ id, fileName: file, sheet }) =>
        claims
          .filter(
            claim => claim.fileId === id && owners.get(claim.rowId!) === id,
          )
          .map(({ line = 0 }) => ({ file, sheet, line }))
          .sort((a, b) => a.line - b.line),
      ),
    );
  });
  if (read.status !== 'done') {
    throw new Error(`The ledger could not be read: ${read.fault}`);
  }
  return read.value;
}
