import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';

export function Imported({ added }: { added: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useStores();
  const { perform, busy } = useAction();
  return (
    <Screen
      title={t('imports.title')}
      leave='close'
      footer={<Button label={t('imports.done')} onPress={navigation.goBack} />}>
      <Body>
        <EmptyState
          icon='check'
          title={t('imports.imported', counted(added))}
          text={t('imports.backupHint')}>
          <Button
            kind='secondary'
            label={t('imports.backUp')}
            busy={busy}
            onPress={() => perform(() => backup.send('share'))}
          />
        </EmptyState>
      </Body>
    </Screen>
  );
}
