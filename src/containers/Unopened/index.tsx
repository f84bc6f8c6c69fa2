import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLedger, useStores } from '../../hooks/useStores';

/** Stands in for the whole app when the database cannot be read. */
export default function Unopened() {
  const { t } = useTranslation();
  const { ledger } = useStores();
  const fault = useLedger(state => state.fault) ?? 'unknown';
  return (
    <View className='flex-1 justify-center bg-canvas p-4'>
      <EmptyState
        icon='database-alert-outline'
        title={t('common.unopened.title')}
        text={t(`common.unopened.${fault}`)}>
        <Button label={t('common.retry')} onPress={ledger.open} />
      </EmptyState>
    </View>
  );
}
