import { importLimit, importsUsed } from '../../core/entitlements';
import { keptChoices, retally } from '../../core/import';
import { claimsOf, type RowCounts } from '../../core/import/records/rows';
import { packAll } from '../../core/pages';
import { joinChanges } from '../../core/schema';
import type { ImportBatch } from '../../models/imports';
import type { Outcome } from '../../models/outcome';
import type { LedgerChange } from '../../models/tables';
import type { StoreContext } from '../context';
import type { Turn } from '../ledger';
import { blocked, done, LEDGER_FULL } from '../outcome';
import { sampleRemoval } from '../sample';
import { letRowsGo, type ImportPreview } from './preview';

const distinct = (names: string[]) => Array.from(new Set(names));

function batchOf(preview: ImportPreview): ImportBatch {
  const { tables } = preview.reading;
  const { new: added, ...others } = preview.counts;
  return {
    id: preview.batchId,
    exchangePreset: distinct(tables.map(({ layout }) => layout.id)).join(),
    fileName: distinct(tables.map(({ fileName }) => fileName)).join(', '),
    importedAt: preview.drawnAt,
    rowCount: added,
    skippedCount: others.duplicate + others.skipped + others.leftOut,
    status: 'active',
    isFree: preview.trades.length === 0 || undefined,
  };
}

export function createConfirm(
  { activity, ledger, pro }: StoreContext,
  current: (turn: Turn, shown: ImportPreview) => Promise<ImportPreview>,
) {
  async function changeOf(turn: Turn, preview: ImportPreview) {
    const { files, trades, charged, sourceRows, retried } = preview;
    const summaries = files.map(({ summary }) => summary);
    const used = importsUsed(turn.tables) + Number(trades.length > 0);
    const { put, remove } = joinChanges(
      await sampleRemoval(turn),
      keptChoices(preview.choices, preview.reading.tables),
    );
    return {
      remove,
      put: {
        ...put,
        trades: charged.length > 0 ? trades.concat(charged) : trades,
        sourceRows: await activity.run(packAll(sourceRows)),
        claims: await activity.run(claimsOf(files)),
        importBatches: [batchOf(preview)],
        importedFiles: summaries.concat(
          retally(
            turn.tables.importedFiles.concat(summaries),
            retried,
            sourceRows,
          ),
        ),
        usage: [{ id: 'imports', used }],
      },
    } satisfies LedgerChange;
  }

  /** Stores the import as one batch, and gives what became of its rows. */
  return (shown: ImportPreview): Promise<Outcome<RowCounts>> =>
    ledger.act<Outcome<RowCounts>>(async turn => {
      if (turn.tables.importBatches.some(({ id }) => id === shown.batchId)) {
        return done(shown.counts);
      }
      const preview = await current(turn, shown);
      const { trades, reaching, counts } = preview;
      if (preview.passesSizeLimit) {
        return LEDGER_FULL;
      }
      const { isPro } = pro.getState();
      const limit = trades.length > 0 && importLimit(isPro, turn.tables);
      if (limit) {
        return blocked(limit);
      }
      const change = await changeOf(turn, preview);
      // The Paywall may be about to open, and the user to come back to these rows.
      if (isPro || !reaching) {
        [shown, preview].forEach(letRowsGo);
      }
      const outcome = await turn.commit(change, {
        limitCoins: true,
        undoable: 'nothing',
      });
      return outcome.status === 'done' ? done(counts) : outcome;
    });
}
