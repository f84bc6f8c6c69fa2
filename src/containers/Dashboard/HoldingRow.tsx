import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Amount, Change } from '../../components/Money';
import { Row } from '../../components/Row';
import { coinName } from '../../core/coins';
import type { Decimal } from '../../core/money';
import { valueHolding } from '../../core/portfolio';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useMarket } from '../../hooks/usePoll';
import type { Prices } from '../../hooks/usePrices';
import { counted } from '../../i18n/counted';
import type { CoinBook } from '../../models/book';
import { Icon, Text } from '../../styles';

/** New prices reach each row's figures through this, and redraw nothing else of it. */
export const PricesContext = createContext<Prices | null>(null);

function Worth({ book }: { book: CoinBook }) {
  const { t } = useTranslation();
  const { priceOf, isLoading } = use(PricesContext)!;
  const { value, unrealizedPercent } = valueHolding(book, priceOf(book.coinId));
  return (
    <>
      <Amount amount={value} />
      {value ? (
        <Change percent={unrealizedPercent} />
      ) : (
        <Text size={12} tone='muted'>
          {t(isLoading ? 'common.loading' : 'dashboard.noPrice')}
        </Text>
      )}
    </>
  );
}

export function HoldingRow({ book }: { book: CoinBook }) {
  const { coinId, symbol, quantity } = book;
  const navigation = useNavigation();
  const { quantityOf } = useHideableAmounts();
  const listedName = useMarket(state => state.byCoin.get(coinId)?.quote?.name);
  return (
    <Row
      leading={<CoinBadge symbol={symbol} />}
      title={listedName ?? coinName(book)}
      subtitle={quantityOf(quantity, symbol)}
      trailing={<Worth book={book} />}
      onPress={() => navigation.navigate('CoinDetail', { coinId })}
    />
  );
}

export interface DustRowProps {
  count: number;
  value: Decimal | null;
  expanded: boolean;
  onPress: () => void;
}

export function DustRow({ count, value, expanded, onPress }: DustRowProps) {
  const { t } = useTranslation();

  return (
    <Row
      leading={
        <View className='h-8 w-8 items-center justify-center rounded-full bg-line'>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </View>
      }
      title={t('dashboard.dust', counted(count))}
      subtitle={t(expanded ? 'dashboard.hideDust' : 'dashboard.showDust')}
      trailing={<Amount amount={value} />}
      expanded={expanded}
      onPress={onPress}
    />
  );
}
