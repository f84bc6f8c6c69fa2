import { useTranslation } from 'react-i18next';
import { backupRefusalText } from '../i18n/backupRefusal';
import type { PickedBackup } from '../stores/backup';
import { Notice } from './Notice';

/** Why the picked file cannot be restored. Nothing when it can, or none was picked. */
export function BackupRefused({ picked }: { picked?: PickedBackup }) {
  const { t } = useTranslation();
  return picked?.status === 'refused' ? (
    <Notice
      kind='error'
      title={t('backup.refusedTitle')}
      text={backupRefusalText(picked.refusal)}
    />
  ) : null;
}
