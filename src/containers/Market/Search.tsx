import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinListNote } from '../../components/CoinListNote';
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
  const { coins, missingList } = useCoinSearch(text);
  const found = coins
    .map(coin => coin.coinId)
    .sort()
    .join('\n');

  // Prices are asked for once typing pauses, to spare the rate limit.
  const [asked, setAsked] = useState(found);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(found), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [found]);
  const { quoteOf, fetchedAt, fault, isLoading, refresh } = usePrices(
    asked.split('\n'),
  );
  const listNote =
    missingList && text.trim() ? (
      <CoinListNote poll={missingList} />
    ) : undefined;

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
        topFor={text}
        quotes={coins.map(coin => quoteOf(coin.coinId) ?? unpriced(coin))}
        fetchedAt={fetchedAt}
        poll={{ fault, refresh, isPending: isLoading || asked !== found }}
        caption={t('market.search.caption')}
        about={{
          title: t('market.search.open'),
          text: [t('market.search.about')],
        }}
        renderRow={quote => <CoinRow quote={quote} />}
        empty={
          missingList ? null : (
            <EmptyState
              icon='magnify'
              title={t('market.search.emptyTitle')}
              text={t('market.search.emptyText')}
            />
          )
        }
        footer={listNote}
      />
    </>
  );
}
