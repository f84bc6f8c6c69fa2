import type { SourceRow } from '../../models/imports';
import type { Paged } from '../../models/tables';
import type { Trade } from '../../models/trade';
import { eachRow, joinPaged, keepRows, Packer } from '../pages';
import type { Work } from '../work';

// Sets aside the events that are the same on both sides, of which a merge changes nothing.

/** One side of a merge. */
export interface Records {
  trades: Paged<Trade>;
  sourceRows: Paged<SourceRow>;
}

type EventRow = Trade | SourceRow;

/** A left-out row has no event, and stands alone. */
export const eventOf = ({ id, eventId }: EventRow): string => eventId ?? id;

function isEqual<Row>(stored: Row, twin: Row) {
  for (const field in stored) {
    if (
      stored[field] !== twin[field] &&
      JSON.stringify(stored[field]) !== JSON.stringify(twin[field])
    ) {
      return false;
    }
  }
  return true;
}

/**
 * Walks a stored table beside the backup's, and holds only the rows that differ.
 * Both are in order of id. In a backup that is not, fewer are found the same.
 */
export class Comparison<Row extends EventRow> {
  readonly own = new Packer<Row>();
  /** For each of the backup's rows. */
  readonly isShared: Uint8Array;
  private page: readonly Row[] = [];
  private pagesRead = 0;
  private pageStart = 0;
  private place = 0;

  constructor(private readonly theirs: Paged<Row>) {
    this.isShared = new Uint8Array(theirs.length);
  }

  /** Takes a row with every field, as the database gives it. */
  readonly see = (stored: Row): void => {
    let twin = this.current();
    while (twin && twin.id < stored.id) {
      this.place++;
      twin = this.current();
    }
    if (twin?.id === stored.id && isEqual(stored, twin)) {
      this.isShared[this.place] = 1;
    } else {
      this.own.push(stored);
    }
  };

  private current() {
    if (this.place === this.pageStart + this.page.length) {
      this.pageStart = this.place;
      this.page = this.theirs.pages[this.pagesRead++]?.() ?? [];
    }
    return this.page[this.place - this.pageStart];
  }
}

export interface Comparisons {
  trades: Comparison<Trade>;
  sourceRows: Comparison<SourceRow>;
}

/** What is left of each side. Left-out rows stay, since the files' counts follow from them. */
export function* withoutShared(
  compared: Comparisons,
  theirs: Records,
): Work<[mine: Records, theirs: Records]> {
  const own = {
    trades: compared.trades.own.rows(),
    sourceRows: compared.sourceRows.own.rows(),
  };
  if (!Object.values(compared).some(({ isShared }) => isShared.includes(1))) {
    return [own, theirs];
  }
  const differing = new Set<string>();
  const note = (row: EventRow) => differing.add(row.id).add(eventOf(row));
  for (const name of ['trades', 'sourceRows'] as const) {
    const { isShared } = compared[name];
    yield* eachRow<EventRow>(own[name], note);
    yield* eachRow<EventRow>(
      theirs[name],
      (row, index) =>
        (!isShared[index] || (row as SourceRow).waits) && note(row),
    );
  }

  function* sidesOf<Row extends EventRow>(
    { isShared }: Comparison<Row>,
    mine: Paged<Row>,
    backup: Paged<Row>,
  ) {
    const stays = (row: Row) => differing.has(eventOf(row));
    const both = keepRows(
      backup,
      (row, index) => isShared[index] && stays(row),
    );
    return [
      joinPaged(mine, yield* both),
      yield* keepRows(backup, stays),
    ] as const;
  }
  const trades = yield* sidesOf(compared.trades, own.trades, theirs.trades);
  const rows = yield* sidesOf(
    compared.sourceRows,
    own.sourceRows,
    theirs.sourceRows,
  );
  differing.clear();
  return [
    { trades: trades[0], sourceRows: rows[0] },
    { trades: trades[1], sourceRows: rows[1] },
  ];
}
