import { i18n } from '.';
import { MAX_BACKUP_MB, type BackupRefusal } from '../core/backup';
import { tradeErrorsText } from './fieldError';

export function backupRefusalText(refusal: BackupRefusal): string {
  if (!('section' in refusal)) {
    return i18n.t(`backup.refusal.${refusal.reason}`, {
      megabytes: MAX_BACKUP_MB,
    });
  }
  const { reason, section, position, errors = {} } = refusal;
  const where = i18n.t(`backup.refusal.${reason}`, {
    section: i18n.t(`backup.section.${section}`),
    position,
  });
  return `${where} ${tradeErrorsText(errors)}`.trim();
}
