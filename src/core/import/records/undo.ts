import type { Claim, SourceRow } from '../../../models/imports';
import type { LedgerChange, SmallTables } from '../../../models/tables';
import type { Trade } from '../../../models/trade';
import { entryOf } from '../../collections';
import { eachOf, type Work } from '../../work';
import { isSameGain, withoutGain } from '../pricing/gains';
import { retally } from './tallies';

/** All that an import touches. */
export interface Footprint {
  claimIds: readonly string[];
  /** Those that it claims, and every other row of their events. */
  rows: readonly SourceRow[];
  /** What other imports have on those rows. */
  otherClaims: readonly Claim[];
  trades: readonly Trade[];
}

export interface UndoPlan {
  change: LedgerChange;
  /** Trades that go. */
  removed: number;
  /** Trades that stay, since another import also brought them. */
  shared: number;
  /** Trades that lose a fee or TDS. */
  uncharged: number;
  leftOut: number;
}

/** Removes the events that no other import claims a row of, and what this one added to the rest. */
export function* planUndo(
  batchId: string,
  { claimIds, rows, otherClaims, trades }: Footprint,
  { importBatches, importedFiles }: SmallTables,
  stamp: string,
): Work<UndoPlan> {
  const claimed = new Map(otherClaims.map(claim => [claim.rowId, claim]));
  const isClaimed = (row: SourceRow) => claimed.has(row.partOf ?? row.id);
  const gone = new Set<string | undefined>(
    importBatches
      .filter(({ id, status }) => id === batchId || status === 'undone')
      .map(({ id }) => id),
  );
  const claimedEvents = new Set(
    rows.filter(isClaimed).map(({ eventId }) => eventId),
  );
  // A typed trade is only ever repeated by an import, so it has no batch.
  const removedEvents = new Set<string | undefined>();
  let shared = 0;
  yield* eachOf(trades, ({ eventId, importBatchId }) => {
    if (claimedEvents.has(eventId)) {
      shared += Number(gone.has(importBatchId));
    } else if (gone.has(importBatchId)) {
      removedEvents.add(eventId);
    }
  });

  const kept = new Map<string, Trade>();
  const removedTrades: string[] = [];
  yield* eachOf(trades, trade =>
    removedEvents.has(trade.eventId)
      ? removedTrades.push(trade.id)
      : kept.set(trade.id, trade),
  );

  const ownFiles = new Set<string | undefined>(
    importedFiles.filter(file => file.batchId === batchId).map(({ id }) => id),
  );
  const byId = new Map(
    rows.filter(row => row.isEcho).map(row => [row.id, row]),
  );
  const claimedEchoes = new Map<string | undefined, SourceRow[]>();
  byId.forEach(({ id, partOf = id, eventId }) => {
    const echo = claimed.has(partOf) && byId.get(partOf);
    if (echo) {
      entryOf(claimedEchoes, eventId, (): SourceRow[] => []).push(echo);
    }
  });

  /** Its gains pass to an import that also has the row which brought them. */
  function gainsLeft({ eventId, gains = [] }: SourceRow) {
    const own = gains.filter(gain => gain.batchId === batchId);
    const heir = claimedEchoes
      .get(eventId)
      ?.find(({ lacksFee, lacksTds }) =>
        own.every(
          ({ feeInr, tdsInr }) =>
            (feeInr === '0' || !lacksFee) && (tdsInr === '0' || !lacksTds),
        ),
      );
    const others = gains.filter(gain => !own.includes(gain));
    const passed = own.filter(
      gain => heir && !others.some(other => isSameGain(gain, other)),
    );
    return others.concat(
      passed.map(gain => ({
        ...gain,
        batchId: claimed.get(heir!.id)!.batchId,
      })),
    );
  }

  const removedRows: string[] = [];
  const changedRows: SourceRow[] = [];
  const uncharged: Trade[] = [];
  let leftOut = 0;
  yield* eachOf(rows, row => {
    const madeWhatStays =
      row.eventId && !row.isEcho && !removedEvents.has(row.eventId);
    if (!isClaimed(row) && !madeWhatStays) {
      removedRows.push(row.id);
      leftOut += Number(Boolean(row.waits) && row.waits !== 'dismissed');
    } else if (ownFiles.has(row.fileId)) {
      const { fileId, line } = claimed.get(row.id)!;
      changedRows.push({ ...row, fileId, line });
    } else if (row.gains?.some(gain => gain.batchId === batchId)) {
      const gains = gainsLeft(row);
      changedRows.push({ ...row, gains });
      for (const gain of row.gains.filter(
        each => !gains.some(other => isSameGain(each, other)),
      )) {
        const trade = kept.get(gain.tradeId);
        if (trade?.role === 'fee') {
          removedTrades.push(trade.id);
        } else if (trade) {
          kept.set(trade.id, withoutGain(trade, gain, stamp));
          uncharged.push(trade);
        }
      }
    }
  });

  const changedTrades = Array.from(
    new Set(uncharged.map(({ id }) => kept.get(id)!)),
  );
  return {
    removed: removedTrades.length,
    shared,
    uncharged: changedTrades.length,
    leftOut,
    change: {
      remove: {
        trades: removedTrades,
        sourceRows: removedRows,
        claims: claimIds,
        importedFiles: Array.from(ownFiles) as string[],
      },
      put: {
        trades: changedTrades,
        sourceRows: changedRows,
        importedFiles: retally(importedFiles, [], changedRows),
        importBatches: importBatches
          .filter(({ id }) => id === batchId)
          .map(batch => ({ ...batch, status: 'undone' })),
      },
    },
  };
}
