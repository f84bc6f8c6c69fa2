import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useLedger, useStores } from '../hooks/useStores';
import type { Coin } from '../models/market';
import { Icon, Touch } from '../styles';

interface WatchStarProps {
  coin: Coin;
  /** Small, and laid over the start of a row. */
  onRow?: boolean;
}

/** Puts a coin on the watchlist, or takes it off. */
export function WatchStar({ coin, onRow }: WatchStarProps) {
  const { t } = useTranslation();
  const { market } = useStores();
  const { perform } = useAction();
  const isWatched = useLedger(({ tables }) =>
    tables.watchlist.some(({ id }) => id === coin.coinId),
  );
  return (
    <Touch
      role='checkbox'
      aria-checked={isWatched}
      aria-label={t('market.watchlist.star', { name: coin.name })}
      onPress={() => perform(() => market.watch(coin, !isWatched))}
      className={clsx(
        'justify-center',
        onRow ? 'absolute inset-y-0 left-0 items-start pl-1.5' : 'items-center',
      )}>
      <Icon
        name={isWatched ? 'star' : 'star-outline'}
        size={onRow ? 18 : 24}
        tone={isWatched ? 'wash-ink' : onRow ? 'muted' : 'ink'}
      />
    </Touch>
  );
}
