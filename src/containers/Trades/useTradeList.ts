import { useCallback, useMemo, useState } from 'react';
import type { TradeFilter } from '../../core/trades';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import type { Turn } from '../../stores/ledger';
import { createTradeLister, ROWS_PER_PAGE } from '../../stores/tradesList';

/** The rows read so far. After an edit as many are read again, so the list stays where it is. */
export function useTradeList(filter: TradeFilter) {
  const lister = useMemo(() => createTradeLister(filter), [filter]);
  const [asked, setAsked] = useState({ filter, count: ROWS_PER_PAGE });
  const count = asked.filter === filter ? asked.count : ROWS_PER_PAGE;
  const { value: list } = useLedgerRead(
    useCallback((turn: Turn) => lister(turn, count), [count, lister]),
  );
  const readMore =
    list?.hasMore && list.filter === filter
      ? () => setAsked({ filter, count: list.rows.length + ROWS_PER_PAGE })
      : undefined;
  return { list, readMore };
}
