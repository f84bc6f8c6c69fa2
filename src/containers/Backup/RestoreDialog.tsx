import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { Confirm, Dialog } from '../../components/Dialog';
import type { Backup, RestoreMode } from '../../core/backup';
import { formatCount, formatDateTime } from '../../core/format';
import { useLedger } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import { Text } from '../../styles';
import { tradeCount } from '../../core/trades';

interface RestoreDialogProps {
  backup: Backup;
  onRestore: (mode: RestoreMode) => void;
  onClose: () => void;
}

export function RestoreDialog({
  backup,
  onRestore,
  onClose,
}: RestoreDialogProps) {
  const { t } = useTranslation();
  const present = useLedger(ledger => tradeCount(ledger.coins));
  const [confirming, setConfirming] = useState(false);
  const incoming = backup.rows.trades?.length ?? 0;

  return confirming ? (
    <Confirm
      destructive
      title={t('backup.replaceTitle')}
      message={t('backup.replaceMessage', {
        present: formatCount(present),
        incoming: formatCount(incoming),
      })}
      confirmLabel={t('backup.replaceConfirm')}
      onConfirm={() => onRestore('replace')}
      onClose={onClose}
    />
  ) : (
    <Dialog title={t('backup.restore')} onClose={onClose}>
      <Text>
        {t('backup.found', {
          ...counted(incoming),
          date: formatDateTime(backup.exportedAt),
        })}
      </Text>
      <Button label={t('backup.merge')} onPress={() => onRestore('merge')} />
      <Footnote>{t('backup.mergeHint')}</Footnote>
      <Button
        kind='secondary'
        label={t('backup.replace')}
        onPress={() => setConfirming(true)}
      />
      <Footnote>{t('backup.replaceHint')}</Footnote>
    </Dialog>
  );
}
