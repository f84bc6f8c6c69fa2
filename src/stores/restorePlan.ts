import {
  planRestore,
  type Backup,
  type RestoreMode,
  type RestorePlan,
} from '../core/backup';
import type { LargeRows } from '../models/tables';
import type { ActivityStore } from './activity';
import type { Turn } from './ledger';

const isEqual = (a: object, b: object) =>
  Object.entries(a).every(([field, value]) => value === b[field as never]);

/** Reads a table. Where the backup has the same row, that copy serves for both. */
async function readBeside<Name extends keyof LargeRows>(
  { database }: Turn,
  name: Name,
  { rows }: Backup,
) {
  type Row = LargeRows[Name];
  const stored: Row[] = [];
  let theirs: Map<string, Row> | undefined;
  await database.scan(name, page => {
    for (const row of page as Row[]) {
      theirs ??= new Map(
        ((rows[name] ?? []) as Row[]).map(each => [each.id, each]),
      );
      const twin = theirs.get(row.id);
      stored.push(twin && isEqual(row, twin) ? twin : row);
    }
  });
  return stored;
}

export async function restorePlan(
  turn: Turn,
  activity: ActivityStore,
  backup: Backup,
  mode: RestoreMode,
): Promise<RestorePlan> {
  const isMerge = mode === 'merge';
  const present = {
    tables: turn.tables,
    trades: isMerge ? await readBeside(turn, 'trades', backup) : [],
    sourceRows: isMerge ? await readBeside(turn, 'sourceRows', backup) : [],
  };
  return activity.run(planRestore(present, backup, mode));
}
