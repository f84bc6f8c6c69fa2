import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { Card, Footnote, SectionTitle } from '../../../components/Card';
import { Chips } from '../../../components/Choice';
import { Body, Screen } from '../../../components/Screen';
import { TrySample } from '../../../components/TrySample';
import { Usage } from '../../../components/Usage';
import { PRESETS } from '../../../core/import/reading';
import { Text } from '../../../styles';

interface PickFilesProps {
  /** Undefined for files of any exchange. */
  preset: string | undefined;
  onPreset: (preset: string | undefined) => void;
  busy: boolean;
  onPick: () => void;
}

/** The first step. Its children say why the last files gave no rows. */
export function PickFiles({
  preset,
  onPreset,
  busy,
  onPick,
  children,
}: PropsWithChildren<PickFilesProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('imports.title')}
      actions={
        <IconButton
          icon='history'
          label={t('imports.history.title')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
      }
      footer={
        <Button
          icon='file-document-outline'
          label={t('reading.pick')}
          busy={busy}
          onPress={onPick}
        />
      }>
      <Body>
        {children}
        <SectionTitle>{t('reading.source')}</SectionTitle>
        <Chips
          label={t('reading.source')}
          options={[
            { value: undefined, label: t('reading.anySource') },
            ...PRESETS.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={preset}
          onChange={onPreset}
        />
        <Card className='gap-2'>
          <Text>
            {PRESETS.find(({ id }) => id === preset)?.advice ??
              t('reading.anyAdvice')}
          </Text>
          <Text font='strong'>{t('reading.fromTheStart')}</Text>
        </Card>
        <TrySample />
        <Usage />
        <Footnote>{t('reading.private')}</Footnote>
      </Body>
    </Screen>
  );
}
