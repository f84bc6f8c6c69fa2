import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card, Footnote, SectionTitle } from '../../components/Card';
import { Chips } from '../../components/Choice';
import { Notice } from '../../components/Notice';
import { Body, Screen } from '../../components/Screen';
import { Usage } from '../../components/Usage';
import {
  PRESETS,
  suggestMapping,
  type PresetId,
  type Refusal,
  type SourceFile,
} from '../../core/import';
import { importRefusalText } from '../../i18n/importsText';
import { Text } from '../../styles';
import { MappingDialog } from './MappingDialog';
import type { ImportFlow } from './useImportFlow';

interface PickFilesProps {
  flow: ImportFlow;
  preset: PresetId;
  onPreset: (preset: PresetId) => void;
  refusal?: Refusal;
  /** The refused files, where they could be opened. */
  files?: readonly SourceFile[];
}

export function PickFiles({
  flow,
  preset,
  onPreset,
  refusal,
  files = [],
}: PickFilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [header, setHeader] = useState<string[]>();

  function remedy() {
    if (refusal?.reason === 'otherPreset') {
      return {
        label: t('imports.useOtherPreset', {
          preset: t(`imports.preset.${refusal.preset}`),
        }),
        onPress() {
          onPreset(refusal.preset);
          // With no preset, files of several exchanges each find their own.
          void flow.reread(files, {});
        },
      };
    }
    return refusal?.reason === 'unrecognized' && refusal.header.length > 0
      ? {
          label: t('imports.mapping.title'),
          onPress: () => setHeader(refusal.header),
        }
      : undefined;
  }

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
          label={t('imports.pick')}
          busy={flow.busy}
          onPress={() => flow.pick(preset)}
        />
      }>
      <Body>
        {refusal ? (
          <Notice
            kind='error'
            title={refusal.fileName}
            text={importRefusalText(refusal)}
            action={remedy()}
          />
        ) : null}
        <SectionTitle>{t('imports.source')}</SectionTitle>
        <Chips
          label={t('imports.source')}
          options={PRESETS.map(value => ({
            value,
            label: t(`imports.preset.${value}`),
          }))}
          value={preset}
          onChange={onPreset}
        />
        <Card>
          <Text>{t(`imports.help.${preset}`)}</Text>
        </Card>
        <Usage />
        <Footnote>{t('imports.private')}</Footnote>
      </Body>
      {header ? (
        <MappingDialog
          header={header}
          initial={suggestMapping(header)}
          onUse={mapping => flow.reread(files, { mapping })}
          onClose={() => setHeader(undefined)}
        />
      ) : null}
    </Screen>
  );
}
