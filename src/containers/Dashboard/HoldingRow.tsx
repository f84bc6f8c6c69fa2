import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Amount, Change } from '../../components/Money';
import { Row } from '../../components/Row';
import { coinName } from '../../core/coins';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useMarket } from '../../hooks/usePoll';
import { counted } from '../../i18n/counted';
import type { CoinSummary } from '../../models/summary';
import { Icon, Text } from '../../styles';
import { useLivePortfolio } from './livePortfolio';

function NoPrice() {
  const { t } = useTranslation();
  const { isLoading } = useLivePortfolio().prices;
  return (
    <Text size={12} tone='muted'>
      {t(isLoading ? 'common.loading' : 'dashboard.noPrice')}
    </Text>
  );
}

function Worth({ book }: { book: CoinSummary }) {
  const { holdings, dust } = useLivePortfolio();
  const holding = (book.isDust ? dust : holdings).find(
    each => each.book === book,
  );
  return (
    <>
      <Amount amount={holding?.value ?? null} />
      {holding?.value ? (
        <Change percent={holding.unrealizedPercent} />
      ) : (
        <NoPrice />
      )}
    </>
  );
}

export function HoldingRow({ book }: { book: CoinSummary }) {
  const { coinId, symbol, quantity } = book;
  const navigation = useNavigation();
  const { quantityOf } = useHideableAmounts();
  const listedName = useMarket(state => state.byCoin.get(coinId)?.quote?.name);
  return (
    <Row
      brief
      leading={<CoinBadge coinId={coinId} symbol={symbol} />}
      title={listedName ?? coinName(book)}
      subtitle={quantityOf(quantity, symbol)}
      trailing={<Worth book={book} />}
      onPress={() => navigation.navigate('CoinDetail', { coinId })}
    />
  );
}

export interface DustRowProps {
  expanded: boolean;
  onPress: () => void;
}

export function DustRow({ expanded, onPress }: DustRowProps) {
  const { t } = useTranslation();
  const { dust, dustValue } = useLivePortfolio();
  return (
    <Row
      leading={
        <View className='h-8 w-8 items-center justify-center rounded-full bg-line'>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </View>
      }
      title={t('dashboard.dust', counted(dust.length))}
      subtitle={t(expanded ? 'dashboard.hideDust' : 'dashboard.showDust')}
      trailing={<Amount amount={dustValue} />}
      expanded={expanded}
      onPress={onPress}
    />
  );
}
