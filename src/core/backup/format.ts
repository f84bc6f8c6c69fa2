import type { Claim, SourceRow } from '../../models/imports';
import type { Reminder } from '../../models/reminder';
import type { Paged, RowsToPut } from '../../models/tables';

export const BACKUP_VERSION = 2;

export interface BackupRows extends RowsToPut {
  readonly sourceRows: Paged<SourceRow>;
  readonly claims: Paged<Claim>;
}

export interface Backup {
  exportedAt: string;
  reminders: readonly Reminder[];
  rows: BackupRows;
}

// JSON with one row on each line, so that it is written and read in pieces.

export const backupOpening = ({
  exportedAt,
  reminders,
}: Omit<Backup, 'rows'>): string =>
  JSON.stringify({ version: BACKUP_VERSION, exportedAt, reminders }).slice(
    0,
    -1,
  );

export const listOpening = (name: string): string => `,\n"${name}":[`;

export const listRows = (rows: readonly object[], isFirst: boolean): string =>
  rows.length === 0
    ? ''
    : `${isFirst ? '' : ','}\n${rows
        .map(row => JSON.stringify(row))
        .join(',\n')}`;

export const LIST_CLOSING = '\n]';
export const BACKUP_CLOSING = '}\n';
