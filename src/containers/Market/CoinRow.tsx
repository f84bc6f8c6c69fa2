import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Amount, Change, Money } from '../../components/Money';
import { Tag } from '../../components/Row';
import { formatCompactInr } from '../../core/market/format';
import { changeOver, type Window } from '../../core/market/movers';
import { moveInr, priceIn } from '../../core/market/quotes';
import { isHeld } from '../../core/plan';
import { useLedger } from '../../hooks/useStores';
import type { MarketQuote } from '../../models/market';
import { Text, Touch } from '../../styles';

interface CoinRowProps {
  quote: MarketQuote;
  place: number | null;
  /** Drawn under the place. */
  placeNote?: ReactNode;
  window?: Window;
}

export function CoinRow({
  quote,
  place,
  placeNote,
  window = '24h',
}: CoinRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { coinId, symbol, name } = quote;
  const book = useLedger(state => state.books.get(coinId));

  const price = priceIn(quote);
  const change = changeOver(quote, window);

  return (
    <Touch
      testID='coin-row'
      onPress={() => navigation.navigate('CoinDetail', { coinId })}
      className='flex-row items-center gap-2 py-2.5 pl-1.5 pr-3'>
      <View className='min-w-7 items-center'>
        <Text size={12} tone='muted'>
          {place}
        </Text>
        {placeNote}
      </View>
      <CoinBadge coinId={coinId} symbol={symbol} />
      <View className='ml-1 flex-1'>
        <View className='flex-row flex-wrap items-baseline justify-between gap-x-2'>
          <Text
            size={16}
            font='strong'
            numberOfLines={2}
            className='max-w-full'>
            {name}
          </Text>
          <View className='ml-auto max-w-full'>
            <Money amount={price} precision='price' />
          </View>
        </View>
        <View className='flex-row justify-between gap-2'>
          <Text size={12} tone='muted' numberOfLines={1} className='shrink'>
            {symbol}
          </Text>
          <Change percent={change} />
        </View>
        <Text size={12} tone='muted'>
          {t('market.row.figures', {
            cap: formatCompactInr(quote.marketCapInr),
            volume: formatCompactInr(quote.volumeInr),
          })}
        </Text>
        {book && isHeld(book) ? (
          <View className='mt-1 flex-row flex-wrap items-center justify-end gap-x-1.5'>
            <Tag label={t('market.row.held')} />
            <Text size={12} tone='muted' className='grow'>
              {t('market.row.move', {
                window: t(`market.movers.window.${window}`),
              })}
            </Text>
            <Amount
              amount={moveInr(book.quantity, price, change)}
              size={14}
              signed
            />
          </View>
        ) : null}
      </View>
    </Touch>
  );
}
