import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeftOutGroup, Remedy } from '../../core/import';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { counted } from '../../i18n/counted';
import { rowReasonText } from '../../i18n/importsText';

/** Finishes or dismisses a group's rows, and says what came of it. */
export function useFinishing({ rows }: LeftOutGroup, onEnd: () => void) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { perform, busy } = useAction();
  const { offerUndo } = useTradeEdit();
  const [error, setError] = useState<string>();
  const ids = rows.map(({ id }) => id);

  return {
    busy,
    /** Why the corrected cells still cannot be read. */
    error,

    async finish(remedy: Remedy) {
      const outcome = await perform(() => imports.finish(ids, remedy));
      if (outcome?.status === 'stillWrong') {
        setError(rowReasonText(outcome.reason));
      } else if (outcome?.status === 'done') {
        const { undo, stillOpen } = outcome.value;
        const finished = ids.length - stillOpen;
        const parts = [
          finished > 0 && t('imports.leftOut.finished', counted(finished)),
          stillOpen > 0 && t('imports.leftOut.stillOpen', counted(stillOpen)),
        ];
        onEnd();
        offerUndo(undo, parts.filter(Boolean).join('. '));
      }
    },

    async dismiss() {
      const outcome = await perform(() => imports.dismiss(ids));
      if (outcome?.status === 'done') {
        onEnd();
        offerUndo(
          outcome.value,
          t('imports.leftOut.dismissed', counted(ids.length)),
        );
      }
    },
  };
}
