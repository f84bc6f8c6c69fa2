import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Notice } from '../../components/Notice';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Stat, StatCard } from '../../components/Row';
import { Stack } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import type { LivePortfolio } from '../../hooks/usePortfolio';
import { counted } from '../../i18n/counted';
import { AllocationCard } from './AllocationCard';
import { InsightsEntry } from './InsightsEntry';
import { TotalValue } from './TotalValue';

/** Everything above the holdings. */
export function Summary({ portfolio }: { portfolio: LivePortfolio }) {
  const { t } = useTranslation();

  const { invested, unrealized, realized, year, unpriced, allocation, prices } =
    portfolio;
  const unpricedWords = {
    ...counted(unpriced.length),
    symbol: unpriced[0]?.book.symbol ?? '',
  };
  return (
    <>
      <TotalValue portfolio={portfolio} />
      <Stack>
        <StatCard>
          <Stat label={t('dashboard.invested')} testID='invested'>
            <Amount amount={invested} precision='rupees' />
          </Stat>
          <Stat label={t('dashboard.unrealized')} testID='unrealized'>
            <Amount amount={unrealized} precision='rupees' signed />
          </Stat>
          <Stat
            label={t('dashboard.realizedIn', { year: yearLabel(year) })}
            testID='realized'>
            <Amount amount={realized} precision='rupees' signed />
          </Stat>
        </StatCard>
        <ProblemBanner />
        {unpriced.length > 0 && !prices.isLoading ? (
          <Notice
            kind='info'
            title={t('dashboard.unpriced.title', unpricedWords)}
            text={t('dashboard.unpriced.text', unpricedWords)}
          />
        ) : null}
        {allocation.coins.length > 0 ? (
          <AllocationCard {...allocation} />
        ) : null}
        <InsightsEntry />
        <SectionTitle>{t('dashboard.holdings')}</SectionTitle>
      </Stack>
    </>
  );
}
