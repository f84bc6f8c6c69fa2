import type { ImportBatch, SourceRow } from '../../../models/imports';
import type { Trade } from '../../../models/trade';
import { entryOf } from '../../collections';
import { eachOf, type Work } from '../../work';
import { Pool } from './pool';
import { idKey, isSaid, type SaidRow } from './said';
import { asItStands, asItWasRead, type Inferred } from './version1';

/** The part of the ledger that some rows could repeat. */
export interface Nearby {
  rows: readonly SourceRow[];
  /** Typed, or imported by version 1. */
  unsaid: readonly Trade[];
  /** Imported, and now not as their rows gave them. An export spells them so. */
  changed: readonly Trade[];
  /** The whole events that an export's rows name. */
  exported: readonly Trade[];
}

export const NOTHING_NEARBY: Nearby = {
  rows: [],
  unsaid: [],
  changed: [],
  exported: [],
};

const add = <Row>(lists: Map<string, Row[]>, key: string, row: Row) => {
  const list = lists.get(key);
  return list ? list.push(row) : lists.set(key, [row]);
};

export const cellsKey = (layout?: string, cells?: string): string =>
  `${layout} ${cells}`;

/** The rows that are in the ledger, or will be by an earlier file, by each thing that tells them. */
export class Known {
  readonly rows = new Pool<SaidRow>();
  readonly unsaid = new Pool<Inferred>();
  readonly changed = new Pool<Inferred>();
  readonly byId = new Map<string, SaidRow[]>();
  readonly byCells = new Map<string, SourceRow[]>();
  readonly byHash = new Map<string, SourceRow[]>();
  readonly byLayout = new Map<string, SaidRow[]>();
  /** Version 1's events, as their rows must have been. */
  readonly inferred: Inferred[] = [];
  /** Left out since their legs do not pair up. */
  readonly unpaired: SourceRow[] = [];
  /** By layout, the events that it repeats. */
  private readonly echoed = new Map<string, Set<string>>();

  /** The events that the present file has matched. */
  readonly takenEvents = new Set<string | undefined>();

  add(row: SourceRow): void {
    if (row.legacyHash) {
      add(this.byHash, row.legacyHash, row);
    }
    if (row.cells) {
      add(this.byCells, cellsKey(row.layout, row.cells), row);
    }
    if (
      row.cells &&
      row.reason &&
      JSON.parse(row.reason).code === 'unpairedLegs'
    ) {
      this.unpaired.push(row);
    }
    if (isSaid(row)) {
      this.rows.add(row);
      add(this.byLayout, row.layout, row);
      if (row.tradeId) {
        add(this.byId, idKey(row), row);
      }
      if (row.isEcho) {
        entryOf(this.echoed, row.layout, () => new Set()).add(row.eventId!);
      }
    }
  }

  isEchoed(eventId: string | undefined, layout: string): boolean {
    return this.echoed.get(layout)?.has(eventId!) ?? false;
  }

  *learn(nearby: Nearby, batches: readonly ImportBatch[]): Work<void> {
    yield* eachOf(nearby.rows, row => this.add(row));
    yield* eachOf(nearby.changed, trade => this.changed.add(asItStands(trade)));
    const events = new Map<string, Trade[]>();
    yield* eachOf(nearby.unsaid, trade => {
      this.unsaid.add(asItStands(trade));
      if (trade.source === 'import') {
        add(events, trade.eventId, trade);
      }
    });
    const layouts = new Map<string | undefined, string[]>(
      batches.map(batch => [batch.id, batch.exchangePreset.split(',')]),
    );
    yield* eachOf(Array.from(events.values()), event => {
      const row = asItWasRead(
        event,
        layouts.get(event[0]!.importBatchId) ?? [],
      );
      this.inferred.push(row);
      if (row.quote !== 'INR') {
        this.unsaid.add(row);
      } else if (row.gross) {
        this.unsaid.add({ ...row, quantity: row.gross });
      }
    });
  }

  startFile(): void {
    [this.rows, this.unsaid, this.changed].forEach(pool => pool.startFile());
    this.takenEvents.clear();
  }
}
