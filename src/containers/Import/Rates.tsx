import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup, SectionTitle } from '../../components/Card';
import { FormDialog } from '../../components/Discard';
import { Field } from '../../components/Field';
import { Row } from '../../components/Row';
import { indiaTime } from '../../core/calendar';
import { formatInr, MONTHS } from '../../core/format';
import { readRate, type RateGroup } from '../../core/import';
import { fieldErrorText } from '../../i18n/fieldError';
import { Text } from '../../styles';

type Typed = Record<string, string>;

function titleOf({ ticker, at }: RateGroup) {
  const { year, month } = indiaTime(at);
  return `${ticker}, ${MONTHS[month - 1]} ${year}`;
}

function rangeText({ low, high }: NonNullable<RateGroup['range']>) {
  const ends = [low, high].map(rate => formatInr(rate, { precision: 'price' }));
  return Array.from(new Set(ends)).join(' – ');
}

interface RateDialogProps {
  group: RateGroup;
  typed?: string;
  /** With no rate, what was typed is cleared. */
  onUse: (rate?: string) => void;
  onClose: () => void;
}

function RateDialog({ group, typed, onUse, onClose }: RateDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(typed ?? '');
  const [error, setError] = useState<string>();

  function submit() {
    const reading = readRate(text);
    if (reading.error) {
      setError(fieldErrorText('priceInr', reading.error));
    } else {
      onUse(reading.amount);
    }
  }

  return (
    <FormDialog
      isDirty={text !== (typed ?? '')}
      title={titleOf(group)}
      onClose={onClose}>
      <Field
        autoFocus
        label={t('imports.rates.field', { ticker: group.ticker })}
        inputMode='decimal'
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={t('imports.rates.use')} onPress={submit} />
      {typed ? (
        <Button
          kind='secondary'
          label={t('imports.rates.reset')}
          onPress={() => onUse()}
        />
      ) : null}
    </FormDialog>
  );
}

interface RatesProps {
  groups: RateGroup[];
  typed?: Typed;
  onChange: (typed: Typed) => void;
}

/** Each rupee rate that swaps and fees in coins use, with where it came from. */
export function Rates({ groups, typed = {}, onChange }: RatesProps) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<RateGroup>();

  function apply({ key }: RateGroup, rate = '') {
    setEditing(undefined);
    onChange({ ...typed, [key]: rate });
  }

  return groups.length === 0 ? null : (
    <>
      <SectionTitle>{t('imports.rates.title')}</SectionTitle>
      <RowGroup>
        {groups.map(group => (
          <Row
            key={group.key}
            title={titleOf(group)}
            subtitle={
              typed[group.key]
                ? t('imports.rates.typed')
                : t(`imports.rates.source.${group.source}`)
            }
            trailing={
              <Text
                font='bold'
                tone={group.range ? 'wash-ink' : 'loss'}
                className='underline'>
                {group.range
                  ? rangeText(group.range)
                  : t('imports.rates.enter')}
              </Text>
            }
            onPress={() => setEditing(group)}
          />
        ))}
      </RowGroup>
      {editing ? (
        <RateDialog
          group={editing}
          typed={typed[editing.key]}
          onUse={rate => apply(editing, rate)}
          onClose={() => setEditing(undefined)}
        />
      ) : null}
    </>
  );
}
