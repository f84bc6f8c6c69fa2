import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TradeEdit } from '../core/trades';
import { counted } from '../i18n/counted';
import type { Outcome } from '../models/outcome';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useStores } from './useStores';

/** Runs edits of trades, and follows each with a notice that can undo it. */
export function useTradeEdit() {
  const { t } = useTranslation();
  const { trades } = useStores();
  const { perform, busy } = useAction();

  /** Answers whether the edit was made. */
  const edit = useCallback(
    async (action: () => Promise<Outcome<TradeEdit>>, notice: string) => {
      const outcome = await perform(action);
      if (outcome?.status !== 'done') {
        return false;
      }
      const onPress = () => perform(() => trades.undo(outcome.value));
      showToast({ text: notice, action: { label: t('common.undo'), onPress } });
      return true;
    },
    [perform, t, trades],
  );

  const remove = useCallback(
    (id: string, onStored?: () => void) =>
      edit(() => trades.remove(id, onStored), t('trades.deleted', counted(1))),
    [edit, t, trades],
  );

  return { edit, remove, busy };
}
