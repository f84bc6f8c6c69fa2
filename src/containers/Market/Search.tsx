import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { unpriced } from '../../core/market/quotes';
import { useCoinSearch } from '../../hooks/useCoinSearch';
import { usePrices } from '../../hooks/usePrices';
import { CoinList } from './CoinList';
import { CoinRow } from './CoinRow';

const PAUSE_MS = 500;

export function Search() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const coins = useCoinSearch(text);
  const foundIds = useMemo(() => coins.map(coin => coin.coinId), [coins]);

  // Prices are asked for once typing pauses, to spare the rate limit.
  const [askedIds, setAskedIds] = useState(foundIds);
  useEffect(() => {
    const timer = setTimeout(() => setAskedIds(foundIds), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [foundIds]);
  const { quoteOf, fetchedAt, fault, isLoading, refresh } = usePrices(askedIds);

  return (
    <>
      <View className='bg-surface px-4 pb-3'>
        <Field
          label={t('market.search.label')}
          value={text}
          onChangeText={setText}
          autoFocus
          autoCapitalize='none'
          returnKeyType='search'
        />
      </View>
      <CoinList
        quotes={coins.map(coin => quoteOf(coin.coinId) ?? unpriced(coin))}
        fetchedAt={fetchedAt}
        poll={{ fault, refresh, isPending: isLoading || askedIds !== foundIds }}
        caption={<Footnote>{t('market.search.caption')}</Footnote>}
        renderRow={quote => <CoinRow quote={quote} place={quote.rank} />}
        empty={
          <EmptyState
            icon='magnify'
            title={t('market.search.emptyTitle')}
            text={t('market.search.emptyText')}
          />
        }
      />
    </>
  );
}
