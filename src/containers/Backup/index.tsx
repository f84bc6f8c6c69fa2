import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupRefused } from '../../components/BackupRefused';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Body, Screen } from '../../components/Screen';
import { SendButtons } from '../../components/SendButtons';
import type { Backup as BackupFile, RestoreMode } from '../../core/backup';
import { useAction } from '../../hooks/useAction';
import { useLastBackup } from '../../hooks/useLastBackup';
import { useLedger, useStores } from '../../hooks/useStores';
import { i18n } from '../../i18n';
import { counted } from '../../i18n/counted';
import type { PickedBackup, Restored } from '../../stores/backup';
import { Text } from '../../styles';
import { RestoreDialog } from './RestoreDialog';
import { tradeCount } from '../../core/trades';

function restoredText({ mode, added, updated }: Restored) {
  const parts = [
    (added > 0 || updated === 0) &&
      i18n.t(`backup.restored.${mode}`, counted(added)),
    updated > 0 && i18n.t('backup.restored.updated', counted(updated)),
  ];
  return parts.filter(Boolean).join('. ');
}

export default function Backup() {
  const { t } = useTranslation();
  const { backup } = useStores();
  const count = useLedger(ledger => tradeCount(ledger.coins));
  const lastBackup = useLastBackup();
  const { perform, busy } = useAction();
  const [picked, setPicked] = useState<PickedBackup>();
  const [restored, setRestored] = useState<Restored | 'undone'>();

  async function pick() {
    setPicked(await perform(backup.pick));
  }

  async function restore(file: BackupFile, mode: RestoreMode) {
    setPicked(undefined);
    const outcome = await perform(() => backup.restore(file, mode));
    if (outcome?.status === 'done') {
      setRestored(outcome.value);
    }
  }

  async function undo(what: Restored) {
    const outcome = await perform(() => backup.undoRestore(what));
    if (outcome?.status === 'done') {
      setRestored('undone');
    }
  }

  return (
    <Screen title={t('backup.title')}>
      <Body>
        <Notice icon='shield-lock-outline' text={t('backup.onlyCopy')} />
        <SectionTitle>{t('backup.backUp')}</SectionTitle>
        <Card className='gap-3'>
          <Text>{t('backup.backUpHint', counted(count))}</Text>
          <Text tone='muted'>{lastBackup}</Text>
          <SendButtons send={backup.send} what={t('backup.file')} />
        </Card>
        <SectionTitle>{t('backup.restore')}</SectionTitle>
        <Card className='gap-3'>
          <Text>{t('backup.restoreHint')}</Text>
          <Button
            kind='secondary'
            label={t('backup.pick')}
            busy={busy}
            onPress={pick}
          />
          <BackupRefused picked={picked} />
          {restored === 'undone' ? (
            <Notice kind='info' text={t('backup.undone')} />
          ) : null}
          {typeof restored === 'object' ? (
            <Notice
              icon='check-circle-outline'
              text={
                restored.remindersRestored
                  ? restoredText(restored)
                  : t('backup.remindersLost')
              }
              action={{
                label: t('common.undo'),
                onPress: () => undo(restored),
              }}
            />
          ) : null}
        </Card>
      </Body>
      {picked?.status === 'done' ? (
        <RestoreDialog
          backup={picked.value}
          onRestore={mode => restore(picked.value, mode)}
          onClose={() => setPicked(undefined)}
        />
      ) : null}
    </Screen>
  );
}
