import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Turn } from '../stores/ledger';
import { done } from '../stores/outcome';
import { showToast } from './toast';
import { useReportBug } from './useReportBug';
import { useLedger, useStores } from './useStores';

type Read<Value> = (turn: Turn) => Promise<Value>;

/**
 * Reads from the ledger in its turn, and again after each commit. Memoise
 * `read`. Until it answers, `value` is the last answer and `isCurrent` is false.
 */
export function useLedgerRead<Value>(read: Read<Value> | undefined): {
  value?: Value;
  isCurrent: boolean;
} {
  const { t } = useTranslation();
  const { ledger } = useStores();
  const reportBug = useReportBug();
  const isReady = useLedger(state => state.status === 'ready');
  const commitId = useLedger(state => state.standing.lastCommitId);
  const [answer, setAnswer] = useState<{
    read: Read<Value>;
    commitId: number;
    value: Value;
  }>();

  useEffect(() => {
    if (!read || !isReady) {
      return;
    }
    let isWanted = true;
    ledger
      .act(async turn => (isWanted ? done(await read(turn)) : undefined))
      .then(outcome => {
        if (isWanted && outcome?.status === 'done') {
          setAnswer({ read, commitId, value: outcome.value });
        } else if (outcome?.status === 'failed') {
          showToast({
            text: t(`common.fault.${outcome.fault}`),
            isError: true,
          });
        }
      }, reportBug);
    return () => void (isWanted = false);
  }, [commitId, isReady, ledger, read, reportBug, t]);

  return {
    value: answer?.value,
    isCurrent: answer?.read === read && answer?.commitId === commitId,
  };
}
