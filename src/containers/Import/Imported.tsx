import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LeftOutNotice } from '../../components/LeftOutNotice';
import { Body, Screen } from '../../components/Screen';
import { SendButtons } from '../../components/SendButtons';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';

export function Imported({
  batchId,
  added,
}: {
  batchId: string;
  added: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useStores();
  return (
    <Screen
      title={t('imports.title')}
      leave='close'
      footer={<Button label={t('imports.done')} onPress={navigation.goBack} />}>
      <Body>
        <LeftOutNotice batchId={batchId} />
        <EmptyState
          icon='check'
          title={t('imports.imported', counted(added))}
          text={t('imports.backupHint')}>
          <SendButtons send={backup.send} what={t('imports.backup')} />
        </EmptyState>
      </Body>
    </Screen>
  );
}
