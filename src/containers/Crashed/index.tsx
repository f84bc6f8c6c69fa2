import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { SendButtons } from '../../components/SendButtons';
import { useStores } from '../../hooks/useStores';
import { Text } from '../../styles';

/** Stands in for the whole app after an exception that no code expected. */
export default function Crashed({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const { backup, ledger } = useStores();
  return (
    <Screen title={t('common.appName')} leave='tab'>
      <Body>
        <EmptyState
          icon='bug-outline'
          title={t('recovery.crashed.title')}
          text={t('recovery.crashed.text')}>
          <Button
            kind='secondary'
            label={t('common.retry')}
            onPress={() => ledger.open().then(onRetry)}
          />
        </EmptyState>
        <SectionTitle>{t('recovery.crashed.backUp')}</SectionTitle>
        <SendButtons send={backup.send} what={t('backup.file')} />
        <SectionTitle>{t('recovery.crashed.detail')}</SectionTitle>
        <Text size={12} tone='muted' selectable>
          {String(error)}
        </Text>
      </Body>
    </Screen>
  );
}
