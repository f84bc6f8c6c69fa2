import { useCallback, useState } from 'react';
import { firstStatus } from '../../core/import';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { useStores } from '../../hooks/useStores';
import type { RowStatus } from '../../models/imports';
import { readLines } from '../../stores/imports';
import type { Turn } from '../../stores/ledger';

export type Listing = RowStatus | 'rates';

const LINES_AT_ONCE = 500;

/** An import's counts and rates, and its lines of one outcome, some hundreds at a time. */
export function useBatch(batchId: string) {
  const { imports } = useStores();
  const [chosen, setChosen] = useState<Listing>();
  const [limit, setLimit] = useState(LINES_AT_ONCE);
  const { value: totals } = useLedgerRead(
    useCallback(
      (turn: Turn) => imports.totals(turn, batchId),
      [imports, batchId],
    ),
  );
  const listing = chosen ?? (totals && firstStatus(totals.counts));
  const { value: read } = useLedgerRead(
    useCallback(
      async (turn: Turn) => ({
        listing,
        lines:
          listing && listing !== 'rates'
            ? await readLines(turn, batchId, listing, limit)
            : [],
      }),
      [batchId, listing, limit],
    ),
  );
  const lines = read?.listing === listing ? read?.lines : undefined;
  return {
    totals,
    listing,
    items: listing === 'rates' ? totals?.rates : lines,
    showMore: lines?.length === limit ? () => setLimit(limit * 2) : undefined,
    choose(next: Listing) {
      setChosen(next);
      setLimit(LINES_AT_ONCE);
    },
  };
}
