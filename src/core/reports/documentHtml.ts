import { mapEach, stage, type Work } from '../work';
import {
  cellText,
  rowIndexes,
  type Cell,
  type ReportDocument,
  type Table,
} from './document';

const STYLE = `
@page { size: A4; margin: 14mm 12mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #5d6b82; } }
body { margin: 0 auto; font: 9.5pt/1.4 system-ui, sans-serif; color: #000; background: #fff; }
@media screen { body { max-width: 270mm; padding: 16px; } section { overflow-x: auto; } }
header { border-bottom: 3px solid #f7c645; padding-bottom: 6pt; }
h1 { margin: 0; font: bold 20pt Georgia, serif; }
h2 { margin: 16pt 0 3pt; font-size: 12pt; break-after: avoid; }
p { margin: 0 0 4pt; color: #414c5e; }
section:not(:last-child) { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; }
@page wide { size: A4 landscape; }
section.wide { page: wide; }
.wide table { font-size: 8.5pt; }
tr { break-inside: avoid; }
th, td { padding: 3pt 5pt; border-bottom: 1px solid #dfe2e6; text-align: left; vertical-align: top; }
th { border-color: #000; vertical-align: bottom; }
td.text, td.quantity { min-width: 5em; overflow-wrap: anywhere; }
td.quantity { min-width: 9em; }
td.money, td.date { white-space: nowrap; }
.money, .quantity { text-align: right; font-variant-numeric: tabular-nums; }
.strong { font-weight: bold; background: #fff9ea; }
`;

const MOST_COLUMNS_UPRIGHT = 6;

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const element = (tag: string, text: string, className?: string) =>
  `<${tag}${className ? ` class="${className}"` : ''}>${escaped(
    text,
  )}</${tag}>`;

const kindOf = (cell: Cell) => (typeof cell === 'string' ? 'text' : cell.kind);

function* tableHtml(table: Table): Work<string> {
  const { columns, rowAt } = table;
  const kinds = rowAt(0).cells.map(kindOf);
  const head = columns.map((name, index) => element('th', name, kinds[index]));
  const rows = yield* mapEach(rowIndexes(table), index => {
    const { cells, strong } = rowAt(index);
    const data = cells.map(cell => element('td', cellText(cell), kindOf(cell)));
    return `<tr${strong ? ' class="strong"' : ''}>${data.join('')}</tr>`;
  });
  return [
    '<table>',
    `<thead><tr>${head.join('')}</tr></thead>`,
    `<tbody>${rows.join('\n')}</tbody></table>`,
  ].join('\n');
}

/** One page that loads nothing and runs nothing, laid out for A4. */
export function* documentHtml({
  title,
  subtitle,
  sections,
}: ReportDocument): Work<string> {
  const parts = [
    '<!doctype html><html lang="en-IN"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `${element('title', title)}<style>${STYLE}</style></head><body>`,
    `<header>${element('h1', title)}${element('p', subtitle)}</header><main>`,
  ];
  for (const [index, { table, notes, ...section }] of sections.entries()) {
    const isWide = table && table.columns.length > MOST_COLUMNS_UPRIGHT;
    parts.push(
      isWide ? '<section class="wide">' : '<section>',
      element('h2', section.title),
    );
    notes.forEach(note => parts.push(element('p', note)));
    if (table) {
      parts.push(
        yield* stage(
          tableHtml(table),
          index / sections.length,
          (index + 1) / sections.length,
        ),
      );
    }
    parts.push('</section>');
  }
  parts.push('</main></body></html>\n');
  return parts.join('\n');
}
