import {
  BACKUP_CLOSING,
  backupOpening,
  BackupReader,
  BackupTooLarge,
  LIST_CLOSING,
  listOpening,
  listRows,
  type Backup,
  type BackupRefusal,
  type RestoreMode,
  type RestorePlan,
} from '../core/backup';
import { indiaDate } from '../core/calendar';
import { BACKED_UP_TABLES } from '../core/schema';
import { pieceDecoder } from '../core/text';
import type { Done, Outcome } from '../models/outcome';
import type { Reminder } from '../models/reminder';
import type { Undo } from '../models/tables';
import type { Append, Destination, OpenFile } from '../services/files/types';
import type { StoreContext } from './context';
import type { Turn } from './ledger';
import { done } from './outcome';
import type { RemindersStore } from './reminders';
import { restorePlan } from './restorePlan';
import { sendFile, type Sent } from './shareFile';

export type PickedBackup =
  | Done<Backup>
  | { status: 'cancelled' }
  | { status: 'refused'; refusal: BackupRefusal };

export interface Restored extends Pick<RestorePlan, 'added' | 'updated'> {
  mode: RestoreMode;
  /** False when the trades were stored but the reminders could not be. */
  remindersRestored: boolean;
  undo: Undo;
  /** Reminders are kept outside the ledger, so its undo does not reach them. */
  earlierReminders: readonly Reminder[];
}

const BYTES_PER_READ = 256 * 1024;

const refused = (refusal: BackupRefusal): PickedBackup => ({
  status: 'refused',
  refusal,
});

export function createBackupActions(
  context: StoreContext,
  reminders: RemindersStore,
) {
  const {
    services: { clock, files },
    activity,
    ledger,
  } = context;

  const read = (file: OpenFile) =>
    activity.track(async report => {
      const reader = new BackupReader();
      let decode: ReturnType<typeof pieceDecoder> | undefined;
      for (let at = 0; at < file.size; at += BYTES_PER_READ) {
        report(at / file.size);
        const piece = await file.read(at, BYTES_PER_READ);
        reader.push((decode ??= pieceDecoder(piece))(piece));
      }
      return activity.run(reader.end());
    });

  async function write({ database, now }: Turn, append: Append) {
    let total = 0;
    for (const table of BACKED_UP_TABLES) {
      total += await database.count(table);
    }
    await append(
      backupOpening({
        exportedAt: now,
        reminders: reminders.getState().reminders,
      }),
    );
    await activity.track(async report => {
      let written = 0;
      for (const table of BACKED_UP_TABLES) {
        const first = written;
        await append(listOpening(table));
        await database.scan(table, async page => {
          report(written / total || 0);
          await append(listRows(page, written === first));
          written += page.length;
        });
        await append(LIST_CLOSING);
      }
    });
    return BACKUP_CLOSING;
  }

  return {
    async send(to: Destination): Promise<Sent> {
      const now = clock.now();
      const { standing } = ledger.getState();
      const label = {
        name: `hisaab-backup-${indiaDate(now)}.json`,
        mimeType: 'application/json',
      };
      const sent = await sendFile(context, to, label, write, ledger.salvage);
      if (sent.status === 'done' && sent.value !== 'cancelled') {
        await ledger.noteBackup(now, standing);
      }
      return sent;
    },

    /** Asks for a file and checks all of it. Changes nothing. */
    async pick(): Promise<PickedBackup> {
      let file: OpenFile | undefined;
      try {
        file = await files.open();
        if (!file) {
          return { status: 'cancelled' };
        }
        await ledger.unloadBooks();
        const { backup, refusal } = await read(file);
        return refusal ? refused(refusal) : done(backup);
      } catch (error) {
        return refused({
          reason: error instanceof BackupTooLarge ? 'tooLarge' : 'unreadable',
        });
      } finally {
        await file?.close();
      }
    },

    /** Never held to the free limits. */
    restore: (backup: Backup, mode: RestoreMode) =>
      ledger.act<Outcome<Restored>>(async turn => {
        const { change, added, updated } = await restorePlan(
          turn,
          activity,
          backup,
          mode,
        );
        const outcome = await turn.commit(change, { undoable: 'onlyThis' });
        if (outcome.status !== 'done') {
          return outcome;
        }
        const earlierReminders = reminders.getState().reminders;
        const { status } = await reminders.restore(backup.reminders, mode);
        return done({
          mode,
          added,
          updated,
          remindersRestored: status === 'done',
          undo: outcome.value,
          earlierReminders,
        });
      }),

    async undoRestore({ undo, earlierReminders }: Restored): Promise<Outcome> {
      const outcome = await ledger.undo(undo);
      return outcome.status === 'done'
        ? reminders.restore(earlierReminders, 'replace')
        : outcome;
    },
  };
}
