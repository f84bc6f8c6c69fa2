import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isTradeCheck } from '../../core/checks';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { useStores } from '../../hooks/useStores';
import type { Check } from '../../models/checks';
import type { Outcome } from '../../models/outcome';
import type { Undo } from '../../models/tables';
import type { Rejected } from '../../stores/checks';
import type { Turn } from '../../stores/ledger';

/** Saves a fix or a mark, with a notice that can undo it. */
export function useFix() {
  const { t } = useTranslation();
  const { ledger } = useStores();
  const { perform, busy } = useAction();
  const save = useCallback(
    async (
      action: () => Promise<Outcome<Undo> | Rejected>,
      notice: string = t('checks.recorded'),
    ) => {
      const outcome = await perform(action);
      if (outcome?.status === 'done') {
        const onPress = () => perform(() => ledger.undo(outcome.value));
        showToast({
          text: notice,
          action: { label: t('common.undo'), onPress },
        });
      } else if (outcome?.status === 'refused') {
        showToast({
          text: t(`checks.refusal.${outcome.refusal}`),
          isError: true,
        });
      }
      return outcome?.status === 'done';
    },
    [ledger, perform, t],
  );
  return { save, busy };
}

/** A problem's likeliest cause, for the ledger as it is now. */
export function useLead(check: Check, isWanted = true) {
  const { checks } = useStores();
  const { id } = check;
  const coinId = isWanted && isTradeCheck(check) ? check.coinId : undefined;
  const { value, isCurrent } = useLedgerRead(
    useMemo(
      () =>
        coinId
          ? (turn: Turn) => checks.leadFor(turn, { id, coinId })
          : undefined,
      [checks, coinId, id],
    ),
  );
  return {
    lead: isCurrent ? value : undefined,
    isLooking: coinId !== undefined && !isCurrent,
  };
}
