import type { Reminder } from '../../models/reminder';
import type { ImportBatch, Trade } from '../../models/trade';
import { mapEach, type Work } from '../work';

export const BACKUP_VERSION = 1;

/** Room for about 500,000 trades, and just below Hermes's longest string. */
export const MAX_BACKUP_MB = 250;

export interface Backup {
  exportedAt: string;
  trades: readonly Trade[];
  importBatches: readonly ImportBatch[];
  reminders: readonly Reminder[];
}

/** JSON with one trade on each line. */
export function* writeBackup({
  exportedAt,
  trades,
  importBatches,
  reminders,
}: Backup): Work<string> {
  const lines = yield* mapEach(trades, trade => JSON.stringify(trade));
  const rest = JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt,
    importBatches,
    reminders,
  });
  return `${rest.slice(0, -1)},"trades":[\n${lines.join(',\n')}\n]}\n`;
}
