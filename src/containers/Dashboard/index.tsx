import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { NoTrades } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { useLedger } from '../../hooks/useStores';

export default function Dashboard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useLedger(ledger => ledger.trades.length === 0);
  return (
    <Screen
      title={t('common.tabs.Dashboard')}
      leave='tab'
      actions={
        <IconButton
          icon='cog-outline'
          label={t('dashboard.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <Body>
        {isEmpty ? (
          <NoTrades />
        ) : (
          <>
            <Button
              kind='tinted'
              label={t('common.addTrade')}
              onPress={() => navigation.navigate('TradeForm')}
            />
            <Button
              kind='tinted'
              label={t('dashboard.import')}
              onPress={() => navigation.navigate('Import')}
            />
            <Button
              kind='tinted'
              label={t('dashboard.simulate')}
              onPress={() => navigation.navigate('Simulator')}
            />
            <Button
              kind='tinted'
              label={t('dashboard.insights')}
              onPress={() => navigation.navigate('Insights')}
            />
          </>
        )}
      </Body>
    </Screen>
  );
}
