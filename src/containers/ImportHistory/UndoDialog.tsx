import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../components/Dialog';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useIsPro, useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportBatch } from '../../models/imports';
import { Text } from '../../styles';
import type { Turn } from '../../stores/ledger';
import { useLedgerRead } from '../../hooks/useLedgerRead';

export function UndoDialog({
  batch,
  onClose,
}: {
  batch: ImportBatch;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { perform, busy } = useAction();
  const isPro = useIsPro();
  const { value: count = 0 } = useLedgerRead(
    useCallback(
      ({ database }: Turn) =>
        database.count('trades', { importBatchId: batch.id }),
      [batch.id],
    ),
  );

  async function undo() {
    const outcome = await perform(() => imports.undo(batch.id));
    onClose();
    if (outcome?.status === 'done') {
      showToast({ text: t('imports.history.undoDone') });
    }
  }

  return (
    <Confirm
      destructive
      title={t('imports.history.undoTitle')}
      message={t('imports.history.undoText', counted(count))}
      confirmLabel={t('imports.history.undoConfirm')}
      busy={busy}
      onConfirm={undo}
      onClose={onClose}>
      <Text tone='muted'>{t('imports.history.laterImports')}</Text>
      {isPro ? null : <Text tone='muted'>{t('imports.history.noRefund')}</Text>}
    </Confirm>
  );
}
