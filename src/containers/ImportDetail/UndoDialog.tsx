import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../components/Dialog';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { useIsPro, useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportBatch } from '../../models/imports';
import type { Turn } from '../../stores/ledger';
import { Text } from '../../styles';

const CONSEQUENCES = ['shared', 'uncharged', 'leftOut'] as const;

interface UndoDialogProps {
  batch: ImportBatch;
  onUndone: () => void;
  onClose: () => void;
}

export function UndoDialog({ batch, onUndone, onClose }: UndoDialogProps) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { perform, busy } = useAction();
  const isPro = useIsPro();
  const { value: counts } = useLedgerRead(
    useCallback(
      (turn: Turn) => imports.undoCounts(turn, batch.id),
      [imports, batch.id],
    ),
  );

  async function undo() {
    if ((await perform(() => imports.undo(batch.id)))?.status === 'done') {
      showToast({ text: t('imports.history.undoDone') });
      onUndone();
    }
  }

  return (
    <Confirm
      destructive
      title={t('imports.history.undoTitle')}
      message={
        counts
          ? t('imports.history.removes', counted(counts.removed))
          : t('imports.history.counting')
      }
      confirmLabel={t('imports.history.undo')}
      disabled={!counts}
      busy={busy}
      onConfirm={undo}
      onClose={onClose}>
      {CONSEQUENCES.map(kind =>
        counts?.[kind] ? (
          <Text key={kind} tone='muted'>
            {t(`imports.history.${kind}`, counted(counts[kind]))}
          </Text>
        ) : null,
      )}
      {isPro || batch.isFree ? null : (
        <Text tone='muted'>{t('imports.history.noRefund')}</Text>
      )}
    </Confirm>
  );
}
