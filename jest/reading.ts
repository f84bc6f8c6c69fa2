import { strToU8, zipSync } from 'fflate';
import {
  readFiles,
  type CoinAmount,
  type ReadChoices,
  type RowOutcome,
} from '../src/core/import/reading';
import { finish } from '../src/core/work';
import { fileProblemText, readErrorText } from '../src/i18n/readingText';

type Content = string | Uint8Array;

const bytesOf = (content: Content) =>
  typeof content === 'string' ? strToU8(content) : content;

/** Reads one file, or several by name. */
export const read = (
  files: Content | Record<string, Content>,
  choices?: ReadChoices,
) =>
  finish(
    readFiles(
      Object.entries(
        typeof files === 'string' || ArrayBuffer.isView(files)
          ? { 'trades.csv': files }
          : files,
      ).map(([name, content]) => ({ name, bytes: bytesOf(content) })),
      choices,
    ),
  );

const amounts = (
  word: string,
  list: readonly (CoinAmount | undefined)[] = [],
) =>
  list.flatMap(each => (each ? `${word} ${each.amount} ${each.ticker}` : []));

/** A row in one line: `2025-05-01T04:30:00 buy 2 SOL at 100 USDT fee 0.2 USDT`. */
export function inWords(row: RowOutcome): string {
  if (row.status !== 'fill') {
    return row.status === 'skipped'
      ? `skipped: ${row.reason}`
      : readErrorText(row.error);
  }
  const {
    time,
    type,
    label,
    quantity,
    base,
    price,
    quote,
    total,
    rate,
    tdsInr,
  } = row.fill;
  return [
    time.at.slice(0, 19),
    label ?? type,
    quantity,
    base,
    total ? `for ${total} ${quote}` : price && `at ${price} ${quote}`,
    ...amounts('and', row.fill.alsoGiven),
    ...amounts('fee', row.fill.fees),
    ...amounts('tds', [row.fill.tds]),
    tdsInr && `tds ₹${tdsInr}`,
    rate && `(${rate.ticker} = ${rate.price} ${rate.currency})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Each problem, then each row, in words. */
export function said(...given: Parameters<typeof read>): string[] {
  const { problems, tables } = read(...given);
  return [
    ...problems.map(fileProblemText),
    ...tables.flatMap(({ rows }) => rows.map(inWords)),
  ];
}

export const zipOf = (files: Record<string, Content>): Uint8Array =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [name, bytesOf(content)]),
    ),
  );

const cellXml = (cell: string | number) =>
  typeof cell === 'number'
    ? `<c><v>${cell}</v></c>`
    : `<c t="inlineStr"><is><t>${cell.replace(/&/g, '&amp;')}</t></is></c>`;

/** A workbook of sheets by name, each as rows of cells or as its XML. */
export function workbook(
  sheets: Record<string, (string | number)[][] | string>,
): Uint8Array {
  const each = (write: (name: string, index: number) => string) =>
    Object.keys(sheets).map(write).join('');
  return zipOf({
    'xl/workbook.xml': `<workbook><sheets>${each(
      (name, at) => `<sheet name="${name}" r:id="s${at}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (_, at) => `<Relationship Id="s${at}" Target="${at}.xml"/>`,
    )}</Relationships>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/${at}.xml`,
        `<worksheet><sheetData>${
          typeof rows === 'string'
            ? rows
            : rows
                .map(cells => `<row>${cells.map(cellXml).join('')}</row>`)
                .join('')
        }</sheetData></worksheet>`,
      ]),
    ),
  });
}
