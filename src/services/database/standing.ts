import { upsert, type Sql, type SqlValue } from './sql';

/** What the ledger knows of itself. No undo or backup touches it. */
export interface Standing {
  /** That of the engine which wrote the summaries; 0 before there are any. */
  engineVersion: number;
  lastCommitId: number;
  /** The latest `updatedAt` ever stored, so that a clock set back reorders nothing. */
  lastStamp: string;
  /** Empty before the first backup. */
  lastBackupAt: string;
  changesSinceBackup: number;
}

export const FIRST_STANDING: Standing = {
  engineVersion: 0,
  lastCommitId: 0,
  lastStamp: '',
  lastBackupAt: '',
  changesSinceBackup: 0,
};

export const CREATE_STANDING = [
  'CREATE TABLE standing (name TEXT PRIMARY KEY NOT NULL, value NOT NULL)',
];

export async function readStanding(sql: Sql): Promise<Standing> {
  const { rows } = await sql.execute('SELECT * FROM standing');
  return {
    ...FIRST_STANDING,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, value])),
  };
}

export const writeStanding = (sql: Sql, standing: Partial<Standing>) =>
  upsert(
    sql,
    'standing',
    ['name', 'value'],
    Object.entries<SqlValue>(standing),
    (entry, values) => values.push(...entry),
  );
