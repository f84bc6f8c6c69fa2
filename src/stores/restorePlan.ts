import {
  planRestore,
  Present,
  type Backup,
  type RestoreMode,
  type RestorePlan,
} from '../core/backup';
import type { ActivityStore } from './activity';
import type { Turn } from './ledger';

export async function restorePlan(
  { database, tables }: Turn,
  activity: ActivityStore,
  backup: Backup,
  mode: RestoreMode,
): Promise<RestorePlan> {
  const present = new Present(tables, backup.rows);
  if (mode === 'merge') {
    await database.scan('trades', page => page.forEach(present.seeTrade));
    await database.scan('sourceRows', page => page.forEach(present.seeRow));
  }
  return activity.run(planRestore(present, backup, mode));
}
