import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Change, Money } from '../../components/Money';
import { Tag } from '../../components/Row';
import { WatchStar } from '../../components/WatchStar';
import { isUnlisted } from '../../core/coins';
import { isHeld } from '../../core/entitlements';
import { formatInr, HIDDEN_RUPEES, NO_VALUE } from '../../core/format';
import { formatCompactInr, rowPrecision } from '../../core/market/format';
import { changeOver, type Window } from '../../core/market/movers';
import { moveInr, priceIn } from '../../core/market/quotes';
import type { Decimal } from '../../core/money';
import { useLedger, useSettings } from '../../hooks/useStores';
import type { MarketQuote } from '../../models/market';
import { Text, Touch } from '../../styles';
import { Sparkline } from './Sparkline';

// By the screen's width at the usual text size: what two lines have room for.
const roomAt = (width: number) =>
  width >= 370 ? 'wide' : width >= 350 ? 'narrow' : 'narrowest';
type Room = ReturnType<typeof roomAt>;

interface CoinRowProps {
  quote: MarketQuote;
  /** Gives the row a sparkline in place of the rank and the market cap. */
  window?: Window;
  /** Beside the name. */
  tag?: ReactNode;
  /** For a held coin, what the move did to it stands in place of the volume. */
  showsHolding?: boolean;
}

function Detail({
  quote,
  window,
  quantity,
  room,
}: CoinRowProps & { quantity?: Decimal; room: Room }) {
  const { t } = useTranslation();
  const hidden = useSettings(settings => settings.hideAmounts);
  const { symbol } = quote;
  const volume = formatCompactInr(quote.volumeInr);

  function words() {
    if (!window) {
      return t(`market.row.size.${room}`, {
        symbol,
        volume,
        cap: formatCompactInr(quote.marketCapInr),
      });
    }
    if (!quantity) {
      return t('market.row.volume', { symbol, volume });
    }
    const move = moveInr(quantity, quote.priceInr, changeOver(quote, window));
    const shown = move
      ? formatInr(move, { signed: true, precision: 'rupees' })
      : NO_VALUE;
    return t('market.row.holding', {
      symbol,
      move: hidden ? HIDDEN_RUPEES : shown,
    });
  }
  return (
    <Text size={12} tone='muted'>
      {words()}
    </Text>
  );
}

export function CoinRow({ quote, window, tag, showsHolding }: CoinRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { coinId, symbol, name, rank } = quote;
  const quantity = useLedger(({ coins }) => {
    const coin = coins.get(coinId);
    return coin && isHeld(coin) ? coin.quantity : undefined;
  });
  const room = roomAt(width / fontScale);
  const isWide = room === 'wide';
  const percent = changeOver(quote, window ?? '24h');

  const title = (
    <View className='flex-row items-center gap-1'>
      <Text size={16} font='strong' numberOfLines={1} className='shrink'>
        {name}
      </Text>
      {tag}
      {!window && isWide && rank !== null ? (
        <Text size={12} tone='muted'>
          {t('market.row.rank', { rank })}
        </Text>
      ) : null}
      {quantity ? <Tag label={t('market.row.held')} /> : null}
    </View>
  );
  const detail = (
    <Detail
      quote={quote}
      window={window}
      room={room}
      quantity={showsHolding ? quantity : undefined}
    />
  );
  const sparkline = window && (
    <Sparkline
      coinId={coinId}
      window={window}
      change={percent}
      small={!isWide}
    />
  );
  const price = (
    <Money amount={priceIn(quote)} precision={rowPrecision(quote.priceInr)} />
  );
  const change = <Change percent={percent} />;

  return (
    <View>
      <Touch
        testID='coin-row'
        onPress={() =>
          navigation.navigate('CoinDetail', { coinId, symbol, name })
        }
        className='min-h-14 flex-row items-center gap-2 py-2 pl-7 pr-3'>
        <CoinBadge coinId={coinId} symbol={symbol} />
        {sparkline && isWide ? (
          <>
            <View className='flex-1'>
              {title}
              {detail}
            </View>
            {sparkline}
            <View className='min-w-[82px] items-end'>
              {price}
              {change}
            </View>
          </>
        ) : (
          <View className='flex-1'>
            <View className='flex-row flex-wrap items-center gap-x-1'>
              <View className='grow basis-[100px]'>{title}</View>
              <View className='ml-auto'>{price}</View>
            </View>
            <View className='flex-row items-start gap-1'>
              <View className='flex-1'>{detail}</View>
              {sparkline}
              <View>{change}</View>
            </View>
          </View>
        )}
      </Touch>
      {isUnlisted(coinId) ? null : <WatchStar onRow coin={quote} />}
    </View>
  );
}
