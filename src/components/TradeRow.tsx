import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime, formatInr } from '../core/format';
import { decimal } from '../core/money';
import { isTransfer, tradeValue } from '../core/trades';
import { useHideableAmounts } from '../hooks/useHideableAmounts';
import type { Trade } from '../models/trade';
import { Text, Touch } from '../styles';
import { CoinBadge } from './CoinBadge';
import { Amount } from './Money';

// Lines wrap rather than cut, so a long quantity never hides its ticker.
const LINE = 'flex-row flex-wrap items-baseline gap-x-2';

/** A trade's summary, for a parent that handles the press. */
export function TradeSummary({
  trade,
  leading = <CoinBadge coinId={trade.coinId} symbol={trade.symbol} />,
  onPress,
}: {
  trade: Trade;
  leading?: ReactNode;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { quantityOf } = useHideableAmounts();
  const price = formatInr(decimal(trade.priceInr), { precision: 'price' });
  const isPriced = !isTransfer(trade.type);
  const content = (
    <View className='min-h-[60px] flex-row items-center gap-3 px-4 py-2.5'>
      {leading}
      <View className='flex-1'>
        <View className={LINE}>
          <Text size={16} font='strong' className='shrink'>
            {t(`trades.row.${trade.type}`, {
              coins: quantityOf(decimal(trade.quantity), trade.symbol),
            })}
          </Text>
          {isPriced ? (
            <View className='ml-auto max-w-full'>
              <Amount amount={tradeValue(trade)} />
            </View>
          ) : null}
        </View>
        <View className={LINE}>
          <Text size={12} tone='muted' className='shrink'>
            {`${formatDateTime(trade.executedAt)} · ${trade.exchange}`}
          </Text>
          {isPriced ? (
            <Text size={12} tone='muted' className='ml-auto shrink'>
              {t('trades.row.price', { price })}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
  return onPress ? <Touch onPress={onPress}>{content}</Touch> : content;
}

/** A trade that opens its form when pressed. */
export function TradeRow({ trade }: { trade: Trade }) {
  const navigation = useNavigation();
  return (
    <TradeSummary
      trade={trade}
      onPress={() => navigation.navigate('TradeForm', { tradeId: trade.id })}
    />
  );
}
