import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Money';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Stat, StatCard } from '../../components/Row';
import { SampleBanner } from '../../components/SampleBanner';
import { yearLabel } from '../../core/calendar';
import { realizedIn } from '../../core/portfolio';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useLedger } from '../../hooks/useStores';
import { useLivePortfolio } from './livePortfolio';
import { TotalValue } from './TotalValue';
import { UnpricedNotice } from './UnpricedNotice';

function Total({ of }: { of: 'invested' | 'unrealized' }) {
  const { t } = useTranslation();
  return (
    <Stat label={t(`dashboard.${of}`)} testID={of}>
      <Amount
        amount={useLivePortfolio()[of]}
        precision='rupees'
        signed={of === 'unrealized'}
      />
    </Stat>
  );
}

/** Everything above the holdings. */
export const Summary = memo(function Figures() {
  const { t } = useTranslation();
  const coins = useLedger(ledger => ledger.coins);
  const year = useCurrentTaxYear();
  return (
    <>
      <TotalValue />
      <View className='gap-3 px-4 pt-3'>
        <SampleBanner />
        <StatCard>
          <Total of='invested' />
          <Total of='unrealized' />
          <Stat
            label={t('dashboard.realizedIn', { year: yearLabel(year) })}
            testID='realized'>
            <Amount
              amount={realizedIn(coins, year)}
              precision='rupees'
              signed
            />
          </Stat>
        </StatCard>
        <ProblemBanner />
        <UnpricedNotice />
      </View>
    </>
  );
});
