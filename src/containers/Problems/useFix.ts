import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import type { Outcome } from '../../models/outcome';
import type { Undo } from '../../models/tables';
import type { Rejected } from '../../stores/checks';

/** Saves a fix or a mark, with a notice that can undo it. */
export function useFix() {
  const { t } = useTranslation();
  const { offerUndo } = useTradeEdit();
  const { perform, busy } = useAction();
  const save = useCallback(
    async (
      action: () => Promise<Outcome<Undo> | Rejected>,
      notice: string = t('checks.recorded'),
    ) => {
      const outcome = await perform(action);
      if (outcome?.status === 'done') {
        offerUndo(outcome.value, notice);
      } else if (outcome?.status === 'refused') {
        showToast({
          text: t(`checks.refusal.${outcome.refusal}`),
          isError: true,
        });
      }
      return outcome?.status === 'done';
    },
    [offerUndo, perform, t],
  );
  return { save, busy };
}
