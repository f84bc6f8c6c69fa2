import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { NoTrades } from '../../components/EmptyState';
import { UnlockButton } from '../../components/Locked';
import { SampleBanner } from '../../components/SampleBanner';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { activeYears } from '../../core/tax';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useLedger } from '../../hooks/useStores';
import { Preview } from './Preview';
import { SoldToday } from './SoldToday';
import { YearInsights } from './YearInsights';

function Content({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const coins = useLedger(ledger => ledger.coins);
  const thisYear = useCurrentTaxYear();
  const latestYear = activeYears(coins)[0] ?? thisYear;
  if (!isReady || coins.size === 0) {
    return <Body>{isReady ? <NoTrades /> : <SkeletonRows />}</Body>;
  }
  return isLocked ? (
    <Preview year={latestYear} />
  ) : (
    <Body>
      <SampleBanner />
      <SoldToday />
      <YearInsights firstYear={latestYear} />
      <Footnote>{t('common.estimate')}</Footnote>
    </Body>
  );
}

export default function Insights() {
  const { t } = useTranslation();
  const isLocked = useIsLocked('insights');
  return (
    <Screen
      title={t('insights.title')}
      footer={isLocked ? <UnlockButton feature='insights' /> : undefined}>
      <Content isLocked={isLocked} />
    </Screen>
  );
}
