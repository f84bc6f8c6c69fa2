import type { ImportBatch } from '../../models/imports';
import type { LedgerChange, SmallTables } from '../../models/tables';
import type { Trade } from '../../models/trade';
import { importsUsed } from '../entitlements';
import { HashCounts } from '../trades';
import { eachOf, stage, type Work } from '../work';
import type { Backup } from './format';

export type RestoreMode = 'merge' | 'replace';

interface Present {
  trades: readonly Trade[];
  tables: SmallTables;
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
  { trades, tables }: Present,
  { rows }: Backup,
  mode: RestoreMode,
): Work<LedgerChange> {
  const usageWith = (batches: readonly ImportBatch[] = []) => [
    {
      id: 'imports' as const,
      used: Math.max(importsUsed(tables), batches.length),
    },
  ];
  if (mode === 'replace') {
    return {
      clear: true,
      put: { ...rows, usage: usageWith(rows.importBatches) },
    };
  }
  const put = yield* tradesToMerge(trades, rows.trades ?? []);
  const events = new Set(put.map(trade => trade.eventId));
  const sourceRows = rows.sourceRows?.filter(row => events.has(row.eventId!));
  const rowIds = new Set(sourceRows?.map(row => row.id));
  // An undone import whose trades come back can be undone again.
  const refilled = new Set(put.map(trade => trade.importBatchId));
  const byId = new Map(
    [...(rows.importBatches ?? []), ...tables.importBatches].map(batch => [
      batch.id,
      batch,
    ]),
  );
  const importBatches = Array.from(
    byId.values(),
    (batch): ImportBatch =>
      refilled.has(batch.id) ? { ...batch, status: 'active' } : batch,
  );
  return {
    put: {
      ...rows,
      trades: put,
      sourceRows,
      claims: rows.claims?.filter(claim => rowIds.has(claim.rowId!)),
      importBatches,
      usage: usageWith(importBatches),
    },
  };
}
