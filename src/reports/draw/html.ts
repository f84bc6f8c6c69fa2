import { remembered } from '../../core/collections';
import {
  cellText,
  hasRows,
  type Cell,
  type ReportDocument,
  type Section,
  type Table,
} from '../document';
import { inPieces, joined, type Content } from './content';

const STYLE = `
@page { size: A4; margin: 14mm 12mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #5d6b82; } }
body { margin: 0 auto; font: 9.5pt/1.4 system-ui, sans-serif; color: #000; background: #fff; }
@media screen { body { max-width: 270mm; padding: 16px; } section { overflow-x: auto; } }
header { border-bottom: 3px solid #f7c645; padding-bottom: 6pt; }
h1 { margin: 0; font: bold 20pt Georgia, serif; }
h2 { margin: 16pt 0 3pt; font-size: 12pt; break-after: avoid; }
p { margin: 0 0 4pt; color: #414c5e; }
p.warning { color: #846000; font-weight: bold; }
section.short { break-inside: avoid; }
article + article { break-before: page; }
@media screen { article + article { margin-top: 32pt; } }
table { width: 100%; border-collapse: collapse; }
@page wide { size: A4 landscape; }
section.wide { page: wide; }
.wide table { font-size: 8pt; }
.wide th, .wide td { padding: 3pt 4pt; }
tr { break-inside: avoid; }
th, td { padding: 3pt 5pt; border-bottom: 1px solid #dfe2e6; text-align: left; vertical-align: top; }
th { border-color: #000; vertical-align: bottom; }
td:not([class]), td.q { min-width: 4em; overflow-wrap: anywhere; }
td.m, td.d { white-space: nowrap; }
.m, .q { text-align: right; font-variant-numeric: tabular-nums; }
.strong { font-weight: bold; background: #fff9ea; }
`;

const MOST_COLUMNS_UPRIGHT = 7;
const MOST_ROWS_KEPT_TOGETHER = 20;

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const element = (tag: string, text: string, className?: string) =>
  `<${tag}${className ? ` class="${className}"` : ''}>${escaped(
    text,
  )}</${tag}>`;

// A year can have a million cells, so theirs are short names, and no end tags.
const CLASSES = {
  money: ' class=m',
  quantity: ' class=q',
  digits: ' class=m',
  date: ' class=d',
};

const classOf = (cell: Cell) =>
  typeof cell === 'string' ? '' : CLASSES[cell.kind];

function tableHtml({ columns, length, rowAt }: Table): Content {
  const classes = rowAt(0).cells.map(classOf);
  const head = columns.map(
    (name, index) => `<th${classes[index]}>${escaped(name)}`,
  );
  // Only text can hold a user's words.
  const textHtml = remembered(text => `<td>${escaped(text)}`);
  const cellHtml = (cell: Cell) =>
    typeof cell === 'string'
      ? textHtml(cell)
      : `<td${classOf(cell)}>${cellText(cell)}`;
  const rowHtml = (index: number) => {
    const { cells, strong } = rowAt(index);
    const data = cells.map(cellHtml).join('');
    return `<tr${strong ? ' class="strong"' : ''}>${data}</tr>\n`;
  };
  return joined([
    `<table>\n<thead><tr>${head.join('')}</tr></thead>\n<tbody>`,
    inPieces(length, rowHtml),
    '</tbody></table>\n',
  ]);
}

const warningsHtml = (warnings: string[] = []) =>
  warnings.map(warning => element('p', warning, 'warning')).join('');

function sectionHtml({ title, warnings, notes, table }: Section): Content {
  const { columns = [], length = 0 } = table ?? {};
  const classes = [
    length > 0 && columns.length > MOST_COLUMNS_UPRIGHT && 'wide',
    length <= MOST_ROWS_KEPT_TOGETHER && 'short',
  ];
  return joined([
    `<section class="${classes.filter(Boolean).join(' ')}">`,
    element('h2', title),
    warningsHtml(warnings),
    ...notes.map(note => element('p', note)),
    hasRows(table) ? tableHtml(table) : '',
    '</section>\n',
  ]);
}

const articleHtml = (document: ReportDocument) =>
  joined([
    '<article><header>',
    element('h1', document.title),
    element('p', document.subtitle),
    warningsHtml(document.warnings),
    '</header>\n',
    ...document.sections.map(sectionHtml),
    '</article>\n',
  ]);

/** One page that loads nothing and runs nothing, laid out for A4. The last document names it. */
export const documentsHtml = (documents: readonly ReportDocument[]): Content =>
  joined([
    '<!doctype html><html lang="en-IN"><head><meta charset="utf-8">\n',
    '<meta name="viewport" content="width=device-width, initial-scale=1">\n',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">\n`,
    element('title', documents[documents.length - 1]!.title),
    `<style>${STYLE}</style></head><body><main>\n`,
    ...documents.map(articleHtml),
    '</main></body></html>\n',
  ]);
