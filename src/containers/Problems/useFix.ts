import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { TradeFields } from '../../models/trade';

/** Saves the trades of a fix, and offers to undo them. */
export function useFix(onFixed: () => void) {
  const { t } = useTranslation();
  const { ledger, tax } = useStores();
  const { perform, busy } = useAction();
  // A dialog would cover the Paywall, so it hides while that is open.
  const isCovered = !useIsFocused();

  async function fix(trades: readonly TradeFields[]) {
    const outcome = await perform(() => tax.addFixes(trades));
    if (outcome?.status === 'done') {
      onFixed();
      showToast({
        text: t('tax.problems.fixed', counted(trades.length)),
        action: {
          label: t('common.undo'),
          onPress: () => perform(() => ledger.undo(outcome.value)),
        },
      });
    }
  }
  return { fix, busy, isCovered };
}
