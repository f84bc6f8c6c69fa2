import { useMemo } from 'react';
import { rankMovers, type MoversChoice } from '../../core/market/movers';
import { isHeld } from '../../core/plan';
import { useMarket, usePoll } from '../../hooks/usePoll';
import { usePrices } from '../../hooks/usePrices';
import { useLedger, useStores } from '../../hooks/useStores';

/** Ranks what is cached, so a new side or window asks the source nothing. */
export function useMovers(choice: MoversChoice) {
  const { market } = useStores();
  const books = useLedger(state => state.books);
  const isOpening = useLedger(state => state.status === 'opening');
  const heldIds = useMemo(
    () =>
      Array.from(books.values())
        .filter(isHeld)
        .map(book => book.coinId),
    [books],
  );
  const isMine = choice.pool === 'mine';
  const largest = useMarket(state => state.movers);
  const poll = usePoll(['movers'], market.refreshMovers, { enabled: !isMine });
  const own = usePrices(isMine ? heldIds : []);

  const ownList = own.fetchedAt
    ? {
        quotes: heldIds.flatMap(coinId => own.quoteOf(coinId) ?? []),
        fetchedAt: own.fetchedAt,
      }
    : null;
  const list = isMine ? ownList : largest;
  const { fault, refresh } = isMine ? own : poll;
  const isPending = isMine ? isOpening || own.isLoading : poll.isPending;
  const hasNoPricedCoin = isMine && !isPending && !fault;
  return {
    quotes: list
      ? rankMovers(list, choice, id => heldIds.includes(id))
      : hasNoPricedCoin
      ? []
      : undefined,
    fetchedAt: list?.fetchedAt,
    poll: { fault, refresh, isPending },
    holdsNothing: isMine && !isOpening && heldIds.length === 0,
  };
}
