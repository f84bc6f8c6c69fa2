import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useLedger, useStores } from '../hooks/useStores';
import { Button } from './Button';

/** Offered only while the ledger is empty. It ends on the sample's tax. */
export function TrySample() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sample } = useStores();
  const { perform, busy } = useAction();
  const isEmpty = useLedger(
    ({ status, coins }) => status === 'ready' && coins.size === 0,
  );

  async function add() {
    if ((await perform(sample.add))?.status === 'done') {
      navigation.navigate('Tabs', { screen: 'Tax' }, { pop: true });
    }
  }

  return isEmpty ? (
    <Button
      kind='secondary'
      icon='flask-outline'
      label={t('sample.try')}
      busy={busy}
      onPress={add}
    />
  ) : null;
}
