import { eachOf, type Work } from '../../work';
import type { EntryFile } from '../entries';
import { overlapsOf, PAYING_MINUTES } from './reports';
import { GENERIC, minuteOf, secondOf } from './said';
import { hashesOf, readingsOf } from './version1';

/** What to ask the database for, so that only rows which could match are loaded. */
export interface Lookups {
  minutes: Set<number>;
  clockMinutes: Set<number>;
  tradeIds: Set<string>;
  orderIds: Set<string>;
  hashes: Set<string>;
  layouts: Set<string>;
  /** The layouts whose left-out rows these could bring in. */
  overlapped: Set<string>;
  exportedIds: Set<string>;
  exportedEvents: Set<string>;
}

/** With no `offsets`, the ledger has nothing from version 1. */
export function* lookupsFor(
  files: readonly EntryFile[],
  offsets?: readonly number[],
): Work<Lookups> {
  const wanted: Lookups = {
    minutes: new Set(),
    clockMinutes: new Set(),
    tradeIds: new Set(),
    orderIds: new Set(),
    hashes: new Set(),
    layouts: new Set(),
    overlapped: new Set(),
    exportedIds: new Set(),
    exportedEvents: new Set(),
  };
  for (const { entries } of files) {
    yield* eachOf(entries, entry => {
      const { source, fill, exported } = entry;
      wanted.layouts.add(source.layout ?? GENERIC);
      if (exported) {
        wanted.exportedIds.add(exported.id);
        wanted.exportedEvents.add(exported.eventId);
      }
      if (source.minute === undefined) {
        return;
      }
      const reach = overlapsOf(source.layout!).length > 0 ? 1 : 0;
      const before = fill?.repeats ? PAYING_MINUTES : reach;
      for (let step = -before; step <= reach; step++) {
        wanted.minutes.add(source.minute + step);
      }
      wanted.clockMinutes.add(source.clockMinute!);
      if (source.tradeId) {
        wanted.tradeIds.add(source.tradeId);
      }
      if (source.orderId && reach > 0) {
        wanted.orderIds.add(source.orderId);
      }
      if (offsets) {
        entry.hashes = hashesOf(entry, offsets);
        entry.hashes.forEach(hash => wanted.hashes.add(hash));
      }
    });
  }
  wanted.overlapped = new Set(Array.from(wanted.layouts).flatMap(overlapsOf));
  return wanted;
}

/** A ticker, and a second since 1970 on its file's own clock. */
export type ClockReading = [ticker: string, second: number];

const ROWS_PROBED = 500;

/** Enough of the rows to find the zones that version 1 read them in. */
export const probesOf = (files: readonly EntryFile[]): ClockReading[] =>
  files.flatMap(({ entries }) => {
    const stride = Math.ceil(entries.length / ROWS_PROBED);
    return entries
      .filter((_, index) => index < ROWS_PROBED || index % stride === 0)
      .flatMap(({ row }) =>
        row.status === 'fill' && row.fill.time.isAssumed
          ? readingsOf(row.fill).map(
              ({ at, base }): ClockReading => [
                base,
                (minuteOf(at) + row.fill.time.offset) * 60 + secondOf(at),
              ],
            )
          : [],
      );
  });
