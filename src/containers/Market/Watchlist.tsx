import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { byMarketCap, onceEach, unpriced } from '../../core/market/quotes';
import { useAskSparklines } from '../../hooks/useChart';
import { usePrices } from '../../hooks/usePrices';
import { useLedger } from '../../hooks/useStores';
import { CoinList } from './CoinList';
import { CoinRow } from './CoinRow';

export function Watchlist() {
  const { t } = useTranslation();
  const watchlist = useLedger(ledger => ledger.tables.watchlist);
  // A coin stays listed until the list is left, so that a slip of the thumb can be undone.
  const [atOpening, setAtOpening] = useState(watchlist);
  if (!useIsFocused() && atOpening !== watchlist) {
    setAtOpening(watchlist);
  }
  const coins = onceEach(
    [...atOpening, ...watchlist].map(({ id, symbol, name }) => ({
      coinId: id,
      symbol,
      name,
    })),
  );
  const coinIds = coins.map(coin => coin.coinId);
  const { quoteOf, fetchedAt, fault, isLoading, refresh } = usePrices(coinIds);
  useAskSparklines(coinIds);

  return (
    <CoinList
      quotes={coins
        .map(coin => quoteOf(coin.coinId) ?? unpriced(coin))
        .sort(byMarketCap)}
      fetchedAt={fetchedAt}
      poll={{ fault, refresh, isPending: isLoading }}
      caption={t('market.top.caption')}
      about={{
        title: t('market.watchlist.title'),
        text: [t('market.watchlist.about')],
      }}
      renderRow={quote => <CoinRow quote={quote} window='24h' />}
      empty={
        <EmptyState
          icon='star-outline'
          title={t('market.empty.watchlist.title')}
          text={t('market.empty.watchlist.text')}
        />
      }
    />
  );
}
