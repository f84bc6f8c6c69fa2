import {
  MAX_BACKUP_MB,
  planRestore,
  readBackup,
  writeBackup,
  type Backup,
  type BackupRefusal,
  type RestoreMode,
} from '../core/backup';
import { indiaDate } from '../core/calendar';
import type { Done, Outcome } from '../models/outcome';
import { FileTooLargeError } from '../services/files/types';
import type { StoreContext } from './context';
import type { LedgerState } from './ledger';
import { done } from './outcome';
import type { RemindersStore } from './reminders';
import { shareFile } from './shareFile';

export type PickedBackup =
  | Done<Backup>
  | { status: 'cancelled' }
  | { status: 'refused'; refusal: BackupRefusal };

export interface Restored {
  /** How many trades were added or brought up to date. */
  written: number;
  /** False when the trades were stored but the reminders could not be. */
  remindersRestored: boolean;
  /** All that was there before, which a Replace brings back. */
  previous: Backup;
}

export function createBackupActions(
  context: StoreContext,
  reminders: RemindersStore,
) {
  const {
    services: { clock, files },
    activity,
    ledger,
  } = context;
  const snapshot = ({ trades, batches }: LedgerState): Backup => ({
    exportedAt: clock.now(),
    trades,
    importBatches: batches,
    reminders: reminders.getState().reminders,
  });

  return {
    async share(): Promise<Outcome> {
      const name = `hisaab-backup-${indiaDate(clock.now())}.json`;
      return shareFile(context, { name, mimeType: 'application/json' }, state =>
        activity.run(writeBackup(snapshot(state))),
      );
    },

    /** Asks for a file and checks all of it. Changes nothing. */
    pick: () =>
      activity.announce(async (): Promise<PickedBackup> => {
        try {
          const [file] = await files.pick({
            multiple: false,
            maxBytes: MAX_BACKUP_MB * 1024 * 1024,
          });
          if (!file) {
            return { status: 'cancelled' };
          }
          const { backup, refusal } = await activity.run(
            readBackup(file.bytes, clock.now()),
          );
          return refusal ? { status: 'refused', refusal } : done(backup);
        } catch (error) {
          return {
            status: 'refused',
            refusal: {
              reason:
                error instanceof FileTooLargeError ? 'tooLarge' : 'unreadable',
            },
          };
        }
      }),

    /** Never held to the free limits. */
    restore: (backup: Backup, mode: RestoreMode): Promise<Outcome<Restored>> =>
      ledger.act(async (state, commit) => {
        const previous = snapshot(state);
        const change = await activity.run(planRestore(state, backup, mode));
        await commit(change);
        const { status } = await reminders.restore(backup.reminders, mode);
        return done({
          written: change.put?.length ?? 0,
          remindersRestored: status === 'done',
          previous,
        });
      }),
  };
}
