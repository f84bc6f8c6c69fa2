import { useTranslation } from 'react-i18next';
import { Confirm } from '../../components/Dialog';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useIsPro, useLedger, useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportBatch } from '../../models/trade';
import { Text } from '../../styles';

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
  const count = useLedger(
    ledger =>
      ledger.trades.filter(trade => trade.importBatchId === batch.id).length,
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
