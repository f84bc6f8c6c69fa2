import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { Freshness } from '../../components/PriceNote';
import { useStores } from '../../hooks/useStores';
import { History } from './History';
import { useLivePortfolio } from './livePortfolio';

function Figures() {
  const { value, prices } = useLivePortfolio();
  return (
    <>
      <HeroAmount withoutEye amount={value} testID='total-value' />
      <View className='self-stretch'>
        <Freshness {...prices} />
      </View>
    </>
  );
}

export function TotalValue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSource = useStores().services.market.kind !== 'none';
  return (
    <Hero
      label={t('dashboard.totalValue')}
      actions={
        <>
          <Button
            kind='tinted'
            icon='plus'
            className='grow'
            label={t('common.addTrade')}
            onPress={() => navigation.navigate('TradeForm')}
          />
          <Button
            kind='tinted'
            icon='tray-arrow-down'
            className='grow'
            label={t('dashboard.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            kind='tinted'
            icon='calculator-variant-outline'
            className='grow'
            label={t('dashboard.simulate')}
            onPress={() => navigation.navigate('Simulator')}
          />
        </>
      }>
      <Figures />
      {hasSource ? <History /> : null}
    </Hero>
  );
}
