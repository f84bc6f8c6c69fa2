import { useEffect, useState } from 'react';
import { isTradeCheck } from '../../core/checks';
import { useReportBug } from '../../hooks/useReportBug';
import { useLedger, useStores } from '../../hooks/useStores';
import type { Check } from '../../models/checks';
import type { Lead } from '../../models/fixes';

// Rows that only scroll past ask the ledger nothing.
const IN_VIEW_MS = 250;

/** A problem's likeliest cause, for the ledger as it is now. */
export function useLead(
  check: Check,
  when: 'now' | 'inPassing' | 'never' = 'now',
) {
  const { checks } = useStores();
  const reportBug = useReportBug();
  const commitId = useLedger(ledger => ledger.standing.lastCommitId);
  const [answer, setAnswer] = useState<{ question: string; lead?: Lead }>();
  const { id } = check;
  const coinId = when !== 'never' && isTradeCheck(check) && check.coinId;
  const question = `${commitId} ${id}`;

  useEffect(() => {
    if (!coinId) {
      return;
    }
    let isWanted = true;
    async function ask(ref: { id: string; coinId: string }) {
      const outcome = await (when === 'now'
        ? checks.lead(ref)
        : checks.leadInPassing(ref, () => isWanted));
      if (isWanted) {
        const lead = outcome?.status === 'done' ? outcome.value : undefined;
        setAnswer({ question, lead });
      }
    }
    const timer = setTimeout(
      () => ask({ id, coinId }).catch(reportBug),
      when === 'now' ? 0 : IN_VIEW_MS,
    );
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [checks, coinId, id, question, reportBug, when]);

  const isAnswered = answer?.question === question;
  return {
    lead: coinId && isAnswered ? answer.lead : undefined,
    isLooking: Boolean(coinId) && !isAnswered,
  };
}
