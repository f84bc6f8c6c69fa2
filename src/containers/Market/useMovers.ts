import { useMemo } from 'react';
import { rankMovers, type MoversChoice } from '../../core/market/movers';
import { isHeld } from '../../core/entitlements';
import { useMarket, usePoll } from '../../hooks/usePoll';
import { usePrices } from '../../hooks/usePrices';
import { useLedger, useStores } from '../../hooks/useStores';

const NO_MOVERS = { ranked: [], leftOut: [] };

/** Ranks what is cached, so a new side or window asks for no prices. */
export function useMovers(choice: MoversChoice) {
  const { market } = useStores();
  const summaries = useLedger(ledger => ledger.coins);
  const watchlist = useLedger(state => state.tables.watchlist);
  const isOpening = useLedger(state => state.status === 'opening');
  const heldIds = useMemo(
    () =>
      Array.from(summaries.values())
        .filter(isHeld)
        .map(coin => coin.coinId),
    [summaries],
  );
  const { pool } = choice;
  const isOwnPool = pool === 'mine' || pool === 'watchlist';
  const ownIds =
    pool === 'mine'
      ? heldIds
      : pool === 'watchlist'
      ? watchlist.map(({ id }) => id)
      : [];

  const top = useMarket(state => state.top);
  const topPoll = usePoll(['top', 1], () => market.refreshTop(), {
    enabled: !isOwnPool,
  });
  const own = usePrices(ownIds);
  const isHeldId = (coinId: string) => heldIds.includes(coinId);

  if (!isOwnPool) {
    return {
      movers: top ? rankMovers(top, choice, isHeldId) : undefined,
      fetchedAt: top?.fetchedAt,
      poll: topPoll,
    };
  }
  const { fetchedAt, fault, refresh } = own;
  const isPending = isOpening || own.isLoading;
  const isEmpty = !isOpening && ownIds.length === 0;
  const quotes = ownIds.flatMap(coinId => own.quoteOf(coinId) ?? []);
  const hasNothingToRank = isEmpty || (!isPending && !fault);
  return {
    movers: fetchedAt
      ? rankMovers({ quotes, fetchedAt }, choice, isHeldId)
      : hasNothingToRank
      ? NO_MOVERS
      : undefined,
    fetchedAt,
    poll: { fault, refresh, isPending },
    emptyPool: isEmpty ? pool : undefined,
  };
}
