import { useTranslation } from 'react-i18next';
import { placeChange, type PlaceChange } from '../../core/market/trending';
import { useAskSparklines } from '../../hooks/useChart';
import { useMarket, usePoll } from '../../hooks/usePoll';
import { useStores } from '../../hooks/useStores';
import { Text } from '../../styles';
import { CoinList } from './CoinList';
import { CoinRow } from './CoinRow';

function PlaceNote({ change }: { change: PlaceChange }) {
  const { t } = useTranslation();
  if (change === 'new') {
    return (
      <Text size={12} font='strong' tone='wash-ink'>
        {t('market.trending.new')}
      </Text>
    );
  }
  const places = Math.abs(change);
  // Not in the colours of gain and loss: a place is no price move.
  return places > 0 ? (
    <Text
      role='img'
      aria-label={t(
        change > 0 ? 'market.trending.up' : 'market.trending.down',
        { places },
      )}
      size={12}
      font='strong'>
      {change > 0 ? '↑' : '↓'}
      {places}
    </Text>
  ) : null;
}

export function Trending() {
  const { t } = useTranslation();
  const { market } = useStores();
  const list = useMarket(state => state.trending);
  const poll = usePoll(['trending'], market.refreshTrending);
  useAskSparklines(list?.quotes.map(quote => quote.coinId) ?? []);
  return (
    <CoinList
      quotes={list?.quotes}
      fetchedAt={list?.fetchedAt}
      poll={poll}
      caption={t('market.trending.caption')}
      about={{
        title: t('market.lists.trending'),
        text: [t('market.trending.about'), t('market.trending.aboutPlaces')],
      }}
      renderRow={quote => (
        <CoinRow
          quote={quote}
          window='24h'
          tag={list && <PlaceNote change={placeChange(list, quote.coinId)} />}
        />
      )}
    />
  );
}
