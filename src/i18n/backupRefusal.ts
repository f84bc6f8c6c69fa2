import { i18n } from '.';
import { type BackupRefusal } from '../core/backup';
import { tradeErrorsText } from './fieldError';

export function backupRefusalText(refusal: BackupRefusal): string {
  if (!('section' in refusal)) {
    return i18n.t(`backup.refusal.${refusal.reason}`);
  }
  const { reason, section, position, errors = {} } = refusal;
  const where = i18n.t(`backup.refusal.${reason}`, {
    section: i18n.t(
      `backup.section.${
        section === 'trades' ||
        section === 'importBatches' ||
        section === 'reminders'
          ? section
          : 'other'
      }`,
    ),
    list: section,
    position,
  });
  return `${where} ${tradeErrorsText(errors)}`.trim();
}
