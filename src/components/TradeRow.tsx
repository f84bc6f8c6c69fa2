import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatInr, formatQuantity } from '../core/format';
import { decimal } from '../core/money';
import { isTransfer, tradeValue } from '../core/trades';
import type { Trade } from '../models/trade';
import { Text } from '../styles';
import { CoinBadge } from './CoinBadge';
import { Money } from './Money';
import { Row } from './Row';

/** A trade's summary, for a parent that handles the press. */
export function TradeSummary({
  trade,
  leading = <CoinBadge symbol={trade.symbol} />,
  onPress,
}: {
  trade: Trade;
  leading?: ReactNode;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const price = formatInr(decimal(trade.priceInr), { precision: 'price' });
  return (
    <Row
      title={t(`trades.row.${trade.type}`, {
        quantity: formatQuantity(decimal(trade.quantity)),
        symbol: trade.symbol,
      })}
      subtitle={`${formatDateTime(trade.executedAt)} · ${trade.exchange}`}
      leading={leading}
      trailing={
        isTransfer(trade.type) ? null : (
          <>
            <Money amount={tradeValue(trade)} />
            <Text size={12} tone='muted'>
              {t('trades.row.price', { price })}
            </Text>
          </>
        )
      }
      onPress={onPress}
    />
  );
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
