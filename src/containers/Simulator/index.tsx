import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SampleBanner } from '../../components/SampleBanner';
import { SkeletonRows } from '../../components/Skeleton';
import { useLedger } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import { SaleForm } from './SaleForm';
import { Sheet } from './Sheet';

export default function Simulator({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootParams, 'Simulator'>) {
  const { t } = useTranslation();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  return (
    <Sheet
      title={t('simulator.title')}
      action={
        <Button
          kind='tinted'
          label={t('simulator.compare.open')}
          spokenLabel={t('simulator.compare.title')}
          onPress={() => navigation.popTo('CompareSales')}
        />
      }>
      <SampleBanner />
      {isReady ? <SaleForm first={params ?? {}} /> : <SkeletonRows count={3} />}
    </Sheet>
  );
}
