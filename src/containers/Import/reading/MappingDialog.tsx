import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SectionTitle } from '../../../components/Card';
import { FormDialog } from '../../../components/Discard';
import { ExchangeField } from '../../../components/ExchangeField';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Line } from '../../../components/Row';
import { Select } from '../../../components/Select';
import {
  currencyOf,
  INR,
  isUsableMapping,
  MATCHED_FIELDS,
  unknownWords,
  withColumn,
  withMeaning,
  type Matching,
  type TablePlace,
  type TypeMeaning,
} from '../../../core/import/reading';
import { ALL_KINDS } from '../../../core/trades';
import { tableName } from '../../../i18n/readingText';
import { Text } from '../../../styles';

interface MappingDialogProps {
  table: TablePlace;
  onUse: (matching: Matching) => void;
  onClose: () => void;
}

// The rest would only lengthen the list for most files.
const USUAL_FIELDS = 12;

export function MappingDialog({ table, onUse, onClose }: MappingDialogProps) {
  const { t } = useTranslation();
  const [initial] = useState(table.matching);
  const [matching, setMatching] = useState(initial);
  const [showsAll, setShowsAll] = useState(false);
  const { columns, currency = '', exchange = '', types } = matching;
  const change = (part: Partial<Matching>) =>
    setMatching({ ...matching, ...part });

  const headings = [
    { value: '', label: t('reading.mapping.none') },
    ...table.header.map(name => ({ value: name, label: name })),
  ];
  const meanings: { value: TypeMeaning | undefined; label: string }[] = [
    { value: undefined, label: t('reading.mapping.decideLater') },
    ...ALL_KINDS.map(({ kind }) => ({
      value: kind,
      label: t(`reading.mapping.meaning.${kind}`),
    })),
    { value: 'skip', label: t('reading.mapping.meaning.skip') },
  ];
  const fields = MATCHED_FIELDS.filter(
    (field, index) =>
      showsAll || index < USUAL_FIELDS || initial.columns[field],
  );
  const words = unknownWords(table, matching);
  const ticker = currencyOf(currency);
  const hasColumns = isUsableMapping(columns);

  return (
    <FormDialog
      isDirty={matching !== initial}
      title={t('reading.mapping.title')}
      onClose={onClose}
      footer={
        <>
          {hasColumns ? null : <Notice text={t('reading.mapping.needed')} />}
          <Button
            label={t('reading.mapping.use')}
            disabled={!hasColumns || ticker === null}
            onPress={() => {
              onClose();
              onUse({
                ...matching,
                currency: ticker ?? undefined,
                exchange: exchange.trim() || undefined,
              });
            }}
          />
        </>
      }>
      <Text tone='muted'>
        {t('reading.mapping.hint', { file: tableName(table) })}
      </Text>
      {fields.map(field => {
        const example =
          table.examples[table.header.indexOf(columns[field] ?? '')];
        const label = t(`reading.mapping.field.${field}`);
        return (
          <Line
            key={field}
            label={label}
            hint={example && t('reading.mapping.example', { example })}>
            <Select
              label={label}
              options={headings}
              value={columns[field] ?? ''}
              onChange={name =>
                change({ columns: withColumn(columns, field, name) })
              }
            />
          </Line>
        );
      })}
      {fields.length < MATCHED_FIELDS.length ? (
        <Button
          kind='link'
          label={t('reading.mapping.more')}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
      {words.length > 0 ? (
        <SectionTitle>{t('reading.mapping.types')}</SectionTitle>
      ) : null}
      {words.map(word => (
        <Line key={word} label={`“${word}”`}>
          <Select
            label={`“${word}”`}
            options={meanings}
            value={new Map(Object.entries(types ?? {})).get(word)}
            onChange={meaning =>
              change({ types: withMeaning(types, word, meaning) })
            }
          />
        </Line>
      ))}
      <SectionTitle>{t('reading.mapping.wholeFile')}</SectionTitle>
      <Field
        label={t('reading.mapping.currency')}
        hint={t('reading.mapping.currencyHint')}
        error={ticker === null ? t('reading.mapping.notACurrency') : undefined}
        placeholder={INR}
        autoCapitalize='characters'
        value={currency}
        onChangeText={text => change({ currency: text })}
      />
      {columns.exchange ? null : (
        <ExchangeField
          value={exchange}
          onChange={text => change({ exchange: text })}
        />
      )}
    </FormDialog>
  );
}
