import { eachOf, type Work } from '../work';
import { Cells } from './cells';
import { hasText } from './csv';
import { DateReader, readOffset } from './dates';
import { FileRefused, reasonOf, RowFault } from './faults';
import { columnKey, mappingOf, type Table } from './header';
import { USUAL_OFFSETS } from './presets';
import type { ImportChoices, PreviewRow, TableSummary } from './types';

export interface ReadTable {
  summary: TableSummary;
  rows: PreviewRow[];
  /** The rows that hold a fill, in the order in which they happened. */
  filled: PreviewRow[];
}

const ZONE_IN_BRACKETS = /\((UTC[^)]*|IST)\)/i;

/** The zone in `Date(UTC)`, or in a file name such as `trades(UTC+5).csv`. */
function statedOffset({ header, positions, fileName }: Table) {
  const dateColumn = header[positions.get('date') ?? -1] ?? '';
  const zone = ZONE_IN_BRACKETS.exec(`${dateColumn} ${fileName}`)?.[1];
  return zone
    ? readOffset(
        zone.replace('--', '-').replace(/\.5$/, ':30').replace('_', ':'),
      )
    : undefined;
}

function unknownColumns({ header, positions, layout }: Table) {
  const read = new Set(positions.values());
  return header.filter(
    (name, position) =>
      name && !read.has(position) && !layout.unread?.includes(columnKey(name)),
  );
}

/** Reads each row by itself. Those with a fill count as new until the ledger is asked. */
export function* readTable(
  table: Table,
  { offsets }: ImportChoices,
): Work<ReadTable> {
  const { fileName, layout, header } = table;
  const stated = statedOffset(table);
  const dates = new DateReader(
    stated ?? offsets?.[layout.preset] ?? USUAL_OFFSETS[layout.preset],
    layout.yearFirst,
    table.sheet.countsFrom1904,
  );
  const cells = new Cells(header, table.positions, dates);
  // Some programs end every row, but not the header, with a separator.
  const endsWithSeparator =
    table.rows.length > 1 &&
    table.rows.every(row => row.cells.length === header.length + 1);

  const rows: PreviewRow[] = [];
  const filled: PreviewRow[] = [];
  yield* eachOf(table.rows, ({ line, cells: texts }) => {
    const row: PreviewRow = {
      fileName,
      sheet: table.sheet.name,
      line,
      status: 'new',
      fill: undefined,
      reason: undefined,
    };
    rows.push(row);
    try {
      // In a CSV file, an unquoted 50,00,000 would shift every later cell.
      if (
        table.sheet.name === undefined &&
        texts.length > header.length &&
        (!endsWithSeparator || hasText(texts.slice(header.length)))
      ) {
        throw new RowFault({ code: 'extraCells' });
      }
      cells.row = texts;
      const read = layout.read(cells);
      if (typeof read === 'string') {
        row.status = 'skipped';
        row.reason = { code: read };
      } else {
        row.fill = read;
        filled.push(row);
      }
    } catch (thrown) {
      row.status = 'error';
      row.reason = reasonOf(thrown);
    }
  });
  if (dates.isMonthFirst) {
    throw new FileRefused({ fileName, reason: 'monthFirst' });
  }

  const isNewestFirst =
    filled.length > 1 &&
    filled[0]!.fill!.executedAt > filled[filled.length - 1]!.fill!.executedAt;
  return {
    summary: {
      fileName,
      layoutId: layout.id,
      preset: layout.preset,
      header: header.filter(Boolean),
      mapping: mappingOf(table),
      unknownColumns: unknownColumns(table),
      assumedOffset:
        stated === undefined && dates.assumedZone ? dates.offsetMinutes : null,
    },
    rows,
    filled: isNewestFirst ? filled.reverse() : filled,
  };
}
