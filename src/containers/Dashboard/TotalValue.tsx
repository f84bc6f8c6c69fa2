import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { Change, Money } from '../../components/Money';
import { Freshness } from '../../components/PriceNote';
import { useSettings } from '../../hooks/useStores';
import { Text } from '../../styles';
import { useLivePortfolio } from './livePortfolio';

function Figures() {
  const { t } = useTranslation();
  const { value, move, prices } = useLivePortfolio();
  const hidden = useSettings(stored => stored.hideAmounts);
  return (
    <>
      <HeroAmount amount={value} testID='total-value' />
      {move ? (
        <View
          testID='day-move'
          className='flex-row flex-wrap items-baseline justify-center gap-x-1.5'>
          {hidden ? null : (
            <Money amount={move.amount} size={14} precision='rupees' signed />
          )}
          <Change percent={move.percent} />
          <Text size={12} tone='muted'>
            {t('dashboard.inDay')}
          </Text>
        </View>
      ) : null}
      <View className='mt-1 self-stretch'>
        <Freshness {...prices} />
      </View>
    </>
  );
}

export function TotalValue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    </Hero>
  );
}
