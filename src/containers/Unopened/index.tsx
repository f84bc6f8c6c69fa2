import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { useLedger, useStores } from '../../hooks/useStores';
import { WaysOut } from './WaysOut';

/** Stands in for the whole app when the database cannot be read. */
export default function Unopened() {
  const { t } = useTranslation();
  const { ledger } = useStores();
  const fault = useLedger(state => state.fault) ?? 'unknown';
  return (
    <Screen title={t('common.appName')} leave='tab'>
      <Body>
        <EmptyState
          icon='database-alert-outline'
          title={t('recovery.unopened.title')}
          text={t(`recovery.unopened.${fault}`)}>
          {fault === 'damaged' ? <WaysOut /> : null}
          <Button
            kind={fault === 'damaged' ? 'link' : 'primary'}
            label={t('common.retry')}
            onPress={ledger.open}
          />
        </EmptyState>
      </Body>
    </Screen>
  );
}
