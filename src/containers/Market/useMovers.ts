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
  const books = useLedger(ledger => ledger.coins);
  const isOpening = useLedger(state => state.status === 'opening');
  const heldIds = useMemo(
    () =>
      Array.from(books.values())
        .filter(isHeld)
        .map(book => book.coinId),
    [books],
  );
  const { pool } = choice;
  const isOwnPool = pool === 'mine' || pool === 'watchlist';
  const ownIds = pool === 'mine' ? heldIds : [];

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
