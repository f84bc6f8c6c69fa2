import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupRefused } from '../../components/BackupRefused';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Dialog';
import type { Backup } from '../../core/backup';
import { formatDateTime } from '../../core/format';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { PickedBackup } from '../../stores/backup';

/** From a damaged database. The file is set aside only once the user has confirmed. */
export function WaysOut() {
  const { t } = useTranslation();
  const { backup, ledger } = useStores();
  const { perform, busy } = useAction();
  const [picked, setPicked] = useState<PickedBackup>();
  const [erasing, setErasing] = useState(false);
  const tradesIn = (file: Backup) => counted(file.rows.trades?.length ?? 0);

  async function restore(file: Backup) {
    const outcome = await perform(async () => {
      const started = await ledger.startAfresh();
      return started.status === 'done'
        ? backup.restore(file, 'replace')
        : started;
    });
    if (outcome?.status === 'done') {
      showToast({ text: t('backup.restored.replace', tradesIn(file)) });
    }
  }

  return (
    <>
      <Button
        label={t('recovery.restore')}
        busy={busy}
        onPress={async () => setPicked(await perform(backup.pick))}
      />
      <BackupRefused picked={picked} />
      <Button
        kind='danger'
        label={t('recovery.erase')}
        onPress={() => setErasing(true)}
      />
      {picked?.status === 'done' ? (
        <Confirm
          title={t('recovery.restoreTitle')}
          message={t('backup.found', {
            ...tradesIn(picked.value),
            date: formatDateTime(picked.value.exportedAt),
          })}
          confirmLabel={t('backup.restore')}
          busy={busy}
          onConfirm={() => restore(picked.value)}
          onClose={() => setPicked(undefined)}
        />
      ) : null}
      {erasing ? (
        <Confirm
          destructive
          title={t('recovery.eraseTitle')}
          message={t('recovery.eraseMessage')}
          confirmLabel={t('recovery.eraseConfirm')}
          busy={busy}
          onConfirm={() => perform(ledger.startAfresh)}
          onClose={() => setErasing(false)}
        />
      ) : null}
    </>
  );
}
