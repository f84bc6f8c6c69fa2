import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SampleBanner } from '../../components/SampleBanner';
import { SkeletonRows } from '../../components/Skeleton';
import { useLedger } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import { SaleForm } from './SaleForm';
import { Sheet } from './Sheet';

export default function Simulator() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<RootParams, 'Simulator'>>();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  return (
    <Sheet title={t('simulator.title')}>
      <SampleBanner />
      {isReady ? <SaleForm first={params ?? {}} /> : <SkeletonRows count={3} />}
    </Sheet>
  );
}
