import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '../models/outcome';
import type { Undo } from '../models/tables';
import { showToast, toastStore } from './toast';
import { useAction } from './useAction';
import { useStores } from './useStores';

/** Runs edits of the ledger, and follows each with a notice that can undo it. */
export function useTradeEdit() {
  const { t } = useTranslation();
  const { ledger, trades } = useStores();
  const { perform, busy } = useAction();

  /** The notice that this one covers returns after its undo, so each can be undone in turn. */
  const offerUndo = useCallback(
    (undo: Undo, text: string) => {
      const label = t('common.undo');
      const covered = undo.dropsEarlier
        ? undefined
        : toastStore.getState().toast;
      async function onPress() {
        const outcome = await perform(() => ledger.undo(undo));
        if (outcome?.status === 'done' && covered?.action?.label === label) {
          showToast(covered);
        }
      }
      showToast({ text, action: { label, onPress } });
    },
    [ledger, perform, t],
  );

  /** Answers whether the edit was made. */
  const edit = useCallback(
    async <Value extends Undo>(
      action: () => Promise<Outcome<Value>>,
      notice: string | ((value: Value) => string),
    ) => {
      const outcome = await perform(action);
      if (outcome?.status !== 'done') {
        return false;
      }
      const { value } = outcome;
      offerUndo(value, typeof notice === 'string' ? notice : notice(value));
      return true;
    },
    [offerUndo, perform],
  );

  const remove = useCallback(
    (tradeId: string, title: string) =>
      edit(() => trades.remove(tradeId), t('trades.deletedRow', { title })),
    [edit, t, trades],
  );

  return { edit, offerUndo, remove, busy };
}
