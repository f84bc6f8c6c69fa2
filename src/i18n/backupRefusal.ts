import { i18n } from '.';
import type { BackupRefusal, BackupSection } from '../core/backup';
import { tradeErrorsText } from './fieldError';

const NAMED = ['trades', 'importBatches', 'reminders'] as const;

const sectionText = (list: BackupSection) =>
  i18n.t(`backup.section.${NAMED.find(name => name === list) ?? 'other'}`, {
    list,
  });

export function backupRefusalText(refusal: BackupRefusal): string {
  if (!('section' in refusal)) {
    return i18n.t(`backup.refusal.${refusal.reason}`);
  }
  const { reason, section, position, errors = {} } = refusal;
  const where = i18n.t(`backup.refusal.${reason}`, {
    section: sectionText(section),
    position,
  });
  return `${where} ${tradeErrorsText(errors)}`.trim();
}
