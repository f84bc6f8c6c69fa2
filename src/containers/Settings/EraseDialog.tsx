import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { showToast } from '../../hooks/toast';
import { useStores } from '../../hooks/useStores';
import { Text } from '../../styles';

const WORD = 'DELETE';

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { eraseAll } = useStores();
  const [typed, setTyped] = useState('');
  const [stage, setStage] = useState<'asking' | 'erasing' | 'failed'>('asking');

  // Not through useAction: its fault says that the trades are safe, and they may be gone.
  async function erase() {
    setStage('erasing');
    if ((await eraseAll()).status === 'done') {
      onClose();
      showToast({ text: t('settings.erase.done') });
    } else {
      setStage('failed');
    }
  }

  return (
    <Confirm
      destructive
      title={t('settings.erase.title')}
      message={t('settings.erase.message')}
      confirmLabel={t('settings.erase.confirm')}
      disabled={typed.trim() !== WORD}
      busy={stage === 'erasing'}
      onConfirm={erase}
      onClose={onClose}>
      <Text tone='muted'>{t('settings.erase.kept')}</Text>
      <Field
        label={t('settings.erase.prompt', { word: WORD })}
        autoCapitalize='characters'
        value={typed}
        onChangeText={setTyped}
      />
      {stage === 'failed' ? (
        <Notice kind='error' text={t('settings.erase.unfinished')} />
      ) : null}
    </Confirm>
  );
}
