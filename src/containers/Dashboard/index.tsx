import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AmountsToggle } from '../../components/AmountsToggle';
import { IconButton } from '../../components/Button';
import { NoTrades } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useLedger } from '../../hooks/useStores';
import { Overview } from './Overview';

export default function Dashboard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBooks = useLedger(ledger => ledger.coins.size > 0);
  const isEmpty = useLedger(
    ledger => ledger.status === 'ready' && ledger.coins.size === 0,
  );
  return (
    <Screen
      title={t('common.tabs.Dashboard')}
      leave='tab'
      actions={
        <>
          {hasBooks ? <AmountsToggle /> : null}
          <IconButton
            icon='cog-outline'
            label={t('dashboard.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }>
      {hasBooks ? (
        <Overview />
      ) : (
        <Body>{isEmpty ? <NoTrades /> : <SkeletonRows />}</Body>
      )}
    </Screen>
  );
}
