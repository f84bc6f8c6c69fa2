import type { ImportBatch, LedgerChange, Trade } from '../../models/trade';
import { HashCounts } from '../trades';
import { eachOf, stage, type Work } from '../work';
import type { Backup } from './format';

export type RestoreMode = 'merge' | 'replace';

interface Present {
  trades: readonly Trade[];
  batches: readonly ImportBatch[];
  importsUsed: number;
}

/** Equal ids are one trade and the later edit wins. The rest match by hash. */
function* tradesToMerge(
  present: readonly Trade[],
  incoming: readonly Trade[],
): Work<Trade[]> {
  const unmatched = new Map<string, Trade>();
  yield* stage(
    eachOf(present, trade => unmatched.set(trade.id, trade)),
    0,
    0.25,
  );

  const put: Trade[] = [];
  const strangers: Trade[] = [];
  const matchById = (trade: Trade) => {
    const twin = unmatched.get(trade.id);
    if (!twin) {
      strangers.push(trade);
    } else if (trade.updatedAt > twin.updatedAt) {
      put.push(trade);
    }
    unmatched.delete(trade.id);
  };
  yield* stage(eachOf(incoming, matchById), 0.25, 0.5);

  const hashes = new HashCounts();
  yield* stage(
    eachOf(Array.from(unmatched.values()), trade =>
      hashes.add(trade.dedupeHash),
    ),
    0.5,
    0.75,
  );
  yield* stage(
    eachOf(
      strangers,
      trade => hashes.claim(trade.dedupeHash) || put.push(trade),
    ),
    0.75,
    1,
  );
  return put;
}

export function* planRestore(
  present: Present,
  backup: Backup,
  mode: RestoreMode,
): Work<LedgerChange> {
  const counted = (batches: readonly ImportBatch[]) =>
    Math.max(present.importsUsed, batches.length);
  if (mode === 'replace') {
    const { trades: put, importBatches: putBatches } = backup;
    return { clear: true, put, putBatches, importsUsed: counted(putBatches) };
  }
  const put = yield* tradesToMerge(present.trades, backup.trades);
  // An undone import whose trades come back can be undone again.
  const refilled = new Set(put.map(trade => trade.importBatchId));
  const byId = new Map(
    [...backup.importBatches, ...present.batches].map(batch => [
      batch.id,
      batch,
    ]),
  );
  const putBatches = Array.from(
    byId.values(),
    (batch): ImportBatch =>
      refilled.has(batch.id) ? { ...batch, status: 'active' } : batch,
  );
  return { put, putBatches, importsUsed: counted(putBatches) };
}
