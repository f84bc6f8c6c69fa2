import { Cells, type Column } from './cells';
import { coinOrPair, splitPair } from './coins';
import { RowFault } from './faults';
import type { Registered } from './layouts';
import { asVersion1 } from './totals';
import type { Fill, KeptRow, ReadError, RowOutcome, Settings } from './types';

const ERROR_CELL = /^#(?:[A-Z/0]+[!?]|N\/A|#{2,})$/;

export const cellsFor = (
  { layout, preset }: Registered,
  columns: readonly Column[],
  settings: Settings,
): Cells<string> =>
  new Cells(
    columns,
    settings,
    preset.isFormat ? '' : preset.name,
    layout.yearFirst,
  );

function timeIfSound(cells: Cells<string>) {
  const time = cells.timeReading();
  return typeof time === 'string' ? undefined : time;
}

const failed = (cells: Cells<string>, error: ReadError): RowOutcome => ({
  status: 'error',
  error,
  time: timeIfSound(cells),
  ticker:
    (cells.once(coinOrPair, cells.text('coin'))?.base ||
      cells.once(splitPair, cells.text('pair'))?.base) ??
    undefined,
});

function rejectErrorCell(cells: Cells<string>) {
  const { row } = cells;
  for (let place = 0; place < row.length; place++) {
    if (row[place]![0] === '#' && ERROR_CELL.test(row[place]!)) {
      const { field } = cells.columns[place]!;
      // A note is the user's own words, whatever they are.
      if (field !== 'note') {
        cells.reject(field, 'errorCell');
      }
    }
  }
}

/** Version 1 took no notice of a time column. */
function noteBareDate(cells: Cells<string>, fill: Fill) {
  const bare = cells.timeReading('date', '');
  if (typeof bare !== 'string' && bare.at !== fill.time.at) {
    fill.version1 = { ...asVersion1(fill), at: bare.at };
  }
}

/** What the row now in `cells` says. Throws only Unanswered. */
export function readRow(
  { layout }: Registered,
  cells: Cells<string>,
  fault: KeptRow['fault'],
): RowOutcome {
  if (fault) {
    return failed(cells, { code: fault });
  }
  try {
    rejectErrorCell(cells);
    const read = layout.read(cells);
    if (typeof read === 'string') {
      return { status: 'skipped', reason: read, time: timeIfSound(cells) };
    }
    if (read.base === read.quote) {
      cells.reject(cells.has('pair') ? 'pair' : 'coin', 'unknownPair');
    }
    if (cells.text('time')) {
      noteBareDate(cells, read);
    }
    return { status: 'fill', fill: read };
  } catch (thrown) {
    if (thrown instanceof RowFault) {
      return failed(cells, thrown.error);
    }
    throw thrown;
  }
}
