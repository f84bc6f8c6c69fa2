import { useTranslation } from 'react-i18next';
import { formatDate } from '../core/format';
import { counted } from '../i18n/counted';
import { useLedger } from './useStores';

/** In words, when a backup file was last made and how much has changed since. */
export function useLastBackup(): string {
  const { t } = useTranslation();
  const { lastBackupAt, changesSinceBackup } = useLedger(
    ledger => ledger.standing,
  );
  return lastBackupAt
    ? t('backup.last', {
        ...counted(changesSinceBackup),
        date: formatDate(lastBackupAt),
      })
    : t('backup.never');
}
