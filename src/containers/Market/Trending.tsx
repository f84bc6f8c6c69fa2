import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { placeChange, type PlaceChange } from '../../core/market/trending';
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
  return (
    <CoinList
      quotes={list?.quotes}
      fetchedAt={list?.fetchedAt}
      poll={poll}
      caption={<Footnote>{t('market.trending.caption')}</Footnote>}
      renderRow={(quote, index) => (
        <CoinRow
          quote={quote}
          place={index + 1}
          placeNote={
            list && <PlaceNote change={placeChange(list, quote.coinId)} />
          }
        />
      )}
    />
  );
}
