import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { Change } from '../../components/Money';
import { PriceCredit } from '../../components/PriceCredit';
import { PriceNote } from '../../components/PriceNote';
import { Stat } from '../../components/Row';
import { formatCompactInr } from '../../core/market/format';
import { priceIn } from '../../core/market/quotes';
import { useStores } from '../../hooks/useStores';
import type { Quote } from '../../models/market';
import { Text } from '../../styles';
import { PriceChart } from './PriceChart';
import type { Position } from './PriceLine';

interface MarketSummaryProps {
  coinId: string;
  quote: Quote | undefined;
  position: Position;
}

export function MarketSummary({ coinId, quote, position }: MarketSummaryProps) {
  const { t } = useTranslation();
  const hasSource = useStores().services.market.kind !== 'none';
  return (
    <Hero label={t('dashboard.coin.price')}>
      <HeroAmount
        isPublic
        amount={priceIn(quote)}
        precision='price'
        testID='coin-price'
      />
      <View className='gap-3 self-stretch'>
        <PriceNote coinIds={[coinId]} />
        {hasSource ? <PriceChart coinId={coinId} position={position} /> : null}
        <View className='flex-row flex-wrap justify-between gap-x-4 gap-y-2'>
          <Stat label={t('dashboard.coin.change')} testID='coin-change'>
            <Change percent={quote?.change24h ?? null} size={14} />
          </Stat>
          <Stat label={t('dashboard.coin.marketCap')} testID='market-cap'>
            <Text font='bold'>
              {formatCompactInr(quote?.marketCapInr ?? null)}
            </Text>
          </Stat>
          <Stat label={t('dashboard.coin.volume')} testID='volume'>
            <Text font='bold'>
              {formatCompactInr(quote?.volumeInr ?? null)}
            </Text>
          </Stat>
        </View>
        <PriceCredit />
      </View>
    </Hero>
  );
}
