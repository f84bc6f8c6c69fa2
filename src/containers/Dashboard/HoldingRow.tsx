import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Amount, Change } from '../../components/Money';
import { Row } from '../../components/Row';
import { coinName } from '../../core/coins';
import { formatDate } from '../../core/format';
import { valueOfAll, type HoldingOrder } from '../../core/portfolio';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useMarket } from '../../hooks/usePoll';
import { counted } from '../../i18n/counted';
import type { CoinSummary } from '../../models/summary';
import { Icon, Text } from '../../styles';
import { useLivePortfolio } from './livePortfolio';

interface HoldingRowProps {
  coin: CoinSummary;
  order: HoldingOrder;
}

function Worth({ coin, order }: HoldingRowProps) {
  const { t } = useTranslation();
  const { holdings, prices } = useLivePortfolio();
  const holding = holdings.find(each => each.position.coin === coin);
  const own = prices.ownPriceOf(coin.coinId);

  function note(): { words: string; percent?: number | null } {
    if (!holding?.value) {
      return {
        words: t(prices.isLoading ? 'common.loading' : 'dashboard.noPrice'),
      };
    }
    if (own) {
      return {
        words: t('dashboard.ownPrice.dated', { date: formatDate(own.setAt) }),
      };
    }
    if (order === 'day') {
      return { words: t('dashboard.inDay'), percent: holding.dayPercent };
    }
    return holding.gainPercent === null
      ? { words: t('dashboard.noCost') }
      : { words: t('dashboard.onCost'), percent: holding.gainPercent };
  }
  const { words, percent } = note();

  return (
    <>
      <Amount amount={holding?.value ?? null} />
      <View className='flex-row flex-wrap justify-end gap-x-1'>
        {percent === undefined ? null : <Change percent={percent} />}
        <Text size={12} tone='muted'>
          {words}
        </Text>
      </View>
    </>
  );
}

export function HoldingRow({ coin, order }: HoldingRowProps) {
  const { coinId, symbol, quantity } = coin;
  const navigation = useNavigation();
  const { quantityOf } = useHideableAmounts();
  const listedName = useMarket(state => state.byCoin.get(coinId)?.quote?.name);
  return (
    <Row
      brief
      leading={<CoinBadge coinId={coinId} symbol={symbol} />}
      title={listedName ?? coinName(coin)}
      subtitle={quantityOf(quantity, symbol)}
      trailing={<Worth coin={coin} order={order} />}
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
  const dust = useLivePortfolio().holdings.filter(
    ({ position }) => position.coin.isDust,
  );
  return (
    <Row
      leading={
        <View className='h-8 w-8 items-center justify-center rounded-full bg-line'>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </View>
      }
      title={t('dashboard.dust', counted(dust.length))}
      subtitle={t(expanded ? 'dashboard.hideDust' : 'dashboard.showDust')}
      trailing={<Amount amount={valueOfAll(dust)} />}
      expanded={expanded}
      onPress={onPress}
    />
  );
}
