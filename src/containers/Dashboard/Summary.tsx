import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Notice } from '../../components/Notice';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Stat, StatCard } from '../../components/Row';
import { Stack } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import { investedIn, realizedIn } from '../../core/portfolio';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useLedger } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import { AllocationCard } from './AllocationCard';
import { InsightsEntry } from './InsightsEntry';
import { useLivePortfolio } from './livePortfolio';
import { TotalValue } from './TotalValue';

function Unrealized() {
  const { unrealized } = useLivePortfolio();
  return <Amount amount={unrealized} precision='rupees' signed />;
}

function UnpricedNotice() {
  const { t } = useTranslation();
  const { unpriced, prices } = useLivePortfolio();
  const [first] = unpriced;
  if (!first || prices.isLoading) {
    return null;
  }
  const words = { ...counted(unpriced.length), symbol: first.book.symbol };
  return (
    <Notice
      kind='info'
      title={t('dashboard.unpriced.title', words)}
      text={t('dashboard.unpriced.text', words)}
    />
  );
}

function Allocation() {
  const { allocation } = useLivePortfolio();
  return allocation.coins.length > 0 ? (
    <AllocationCard {...allocation} />
  ) : null;
}

/** Everything above the holdings. */
export function Summary() {
  const { t } = useTranslation();
  const books = useLedger(ledger => ledger.coins);
  const year = useCurrentTaxYear();
  return (
    <>
      <TotalValue />
      <Stack>
        <StatCard>
          <Stat label={t('dashboard.invested')} testID='invested'>
            <Amount amount={investedIn(books)} precision='rupees' />
          </Stat>
          <Stat label={t('dashboard.unrealized')} testID='unrealized'>
            <Unrealized />
          </Stat>
          <Stat
            label={t('dashboard.realizedIn', { year: yearLabel(year) })}
            testID='realized'>
            <Amount
              amount={realizedIn(books, year)}
              precision='rupees'
              signed
            />
          </Stat>
        </StatCard>
        <ProblemBanner />
        <UnpricedNotice />
        <Allocation />
        <InsightsEntry />
        <SectionTitle>{t('dashboard.holdings')}</SectionTitle>
      </Stack>
    </>
  );
}
