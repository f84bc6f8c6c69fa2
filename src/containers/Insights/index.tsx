import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { NoTrades } from '../../components/EmptyState';
import { ProGate } from '../../components/ProGate';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useLedger } from '../../hooks/useStores';
import { SoldToday } from './SoldToday';
import { YearInsights } from './YearInsights';
import { WithBooks } from '../../components/WithBooks';

function Content() {
  const { t } = useTranslation();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const isEmpty = useLedger(ledger => ledger.coins.size === 0);
  if (!isReady) {
    return <SkeletonRows />;
  }
  return isEmpty ? (
    <NoTrades />
  ) : (
    <>
      <WithBooks>{books => <SoldToday books={books} />}</WithBooks>
      <WithBooks>{books => <YearInsights books={books} />}</WithBooks>
      <Footnote>{t('common.estimate')}</Footnote>
    </>
  );
}

export default function Insights() {
  const { t } = useTranslation();
  return (
    <Screen title={t('reports.insights.title')}>
      <Body>
        <ProGate feature='insights'>
          <Content />
        </ProGate>
      </Body>
    </Screen>
  );
}
