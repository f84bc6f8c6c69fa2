import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Change, Money } from '../../components/Money';
import { Tag } from '../../components/Row';
import { formatInr, HIDDEN_RUPEES, NO_VALUE } from '../../core/format';
import { formatCompactInr } from '../../core/market/format';
import { changeOver, type Window } from '../../core/market/movers';
import { moveInr, priceIn } from '../../core/market/quotes';
import { isHeld } from '../../core/entitlements';
import { useLedger, useSettings } from '../../hooks/useStores';
import type { MarketQuote } from '../../models/market';
import { Text, Touch } from '../../styles';
import { Sparkline } from './Sparkline';

const useHeldQuantity = (coinId: string) =>
  useLedger(({ coins: books }) => {
    const book = books.get(coinId);
    return book && isHeld(book) ? book.quantity : undefined;
  });

function Frame({
  quote: { coinId, symbol, name },
  children,
}: PropsWithChildren<{ quote: MarketQuote }>) {
  const navigation = useNavigation();
  return (
    <Touch
      testID='coin-row'
      onPress={() =>
        navigation.navigate('CoinDetail', { coinId, symbol, name })
      }
      className='min-h-14 flex-row items-center gap-2 px-3 py-2'>
      <CoinBadge coinId={coinId} symbol={symbol} />
      {children}
    </Touch>
  );
}

function Name({ quote, children }: PropsWithChildren<{ quote: MarketQuote }>) {
  const { t } = useTranslation();
  const isOwned = useHeldQuantity(quote.coinId) !== undefined;
  return (
    <View className='shrink flex-row items-center gap-1 overflow-hidden'>
      <Text
        size={16}
        font='strong'
        numberOfLines={1}
        className='min-w-8 shrink'>
        {quote.name}
      </Text>
      {children}
      {isOwned ? <Tag label={t('market.row.held')} /> : null}
    </View>
  );
}

function Detail({ children }: { children: string }) {
  return (
    <Text size={12} tone='muted' numberOfLines={1} className='shrink'>
      {children}
    </Text>
  );
}

/** A coin with its market cap and volume. */
export function CoinRow({ quote }: { quote: MarketQuote }) {
  const { t } = useTranslation();
  return (
    <Frame quote={quote}>
      <View className='flex-1'>
        <View className='flex-row items-center justify-between gap-2'>
          <Name quote={quote}>
            {quote.rank === null ? null : (
              <Text size={12} tone='muted'>
                {t('market.row.rank', { rank: quote.rank })}
              </Text>
            )}
          </Name>
          <Money amount={priceIn(quote)} precision='price' />
        </View>
        <View className='flex-row justify-between gap-1'>
          <Detail>
            {t('market.row.capAndVolume', {
              symbol: quote.symbol,
              cap: formatCompactInr(quote.marketCapInr),
              volume: formatCompactInr(quote.volumeInr),
            })}
          </Detail>
          <Change percent={quote.change24h} />
        </View>
      </View>
    </Frame>
  );
}

interface MovingRowProps {
  quote: MarketQuote;
  window: Window;
  /** Beside the name. */
  tag?: ReactNode;
  /** For a held coin, what the move did to it stands in place of the volume. */
  showsHolding?: boolean;
}

/** A coin with the shape of its move. */
export function MovingRow({
  quote,
  window,
  tag,
  showsHolding,
}: MovingRowProps) {
  const { t } = useTranslation();
  const { coinId, symbol } = quote;
  const quantity = useHeldQuantity(coinId);
  const hidden = useSettings(settings => settings.hideAmounts);
  const change = changeOver(quote, window);

  function detail() {
    if (!showsHolding || !quantity) {
      return t('market.row.volume', {
        symbol,
        volume: formatCompactInr(quote.volumeInr),
      });
    }
    const move = moveInr(quantity, quote.priceInr, change);
    const shown = move
      ? formatInr(move, { signed: true, precision: 'rupees' })
      : NO_VALUE;
    return t('market.row.holding', {
      symbol,
      move: hidden ? HIDDEN_RUPEES : shown,
    });
  }

  return (
    <Frame quote={quote}>
      <View className='flex-1'>
        <Name quote={quote}>{tag}</Name>
        <Detail>{detail()}</Detail>
      </View>
      <Sparkline coinId={coinId} window={window} change={change} />
      <View className='min-w-[72px] items-end'>
        <Money amount={priceIn(quote)} precision='price' />
        <Change percent={change} />
      </View>
    </Frame>
  );
}
