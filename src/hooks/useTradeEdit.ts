import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../i18n/counted';
import type { Outcome } from '../models/outcome';
import type { Undo } from '../models/tables';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useStores } from './useStores';

/** Runs edits of the ledger, and follows each with a notice that can undo it. */
export function useTradeEdit() {
  const { t } = useTranslation();
  const { ledger, trades } = useStores();
  const { perform, busy } = useAction();

  /** Answers whether the edit was made. */
  const edit = useCallback(
    async (action: () => Promise<Outcome<Undo>>, notice: string) => {
      const outcome = await perform(action);
      if (outcome?.status !== 'done') {
        return false;
      }
      const onPress = () => perform(() => ledger.undo(outcome.value));
      showToast({ text: notice, action: { label: t('common.undo'), onPress } });
      return true;
    },
    [ledger, perform, t],
  );

  const remove = useCallback(
    (id: string) =>
      edit(() => trades.remove(id), t('trades.deleted', counted(1))),
    [edit, t, trades],
  );

  return { edit, remove, busy };
}
