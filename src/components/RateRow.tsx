import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInr } from '../core/format';
import { readRate, type RateGroup } from '../core/import';
import { decimal } from '../core/money';
import { counted } from '../i18n/counted';
import { fieldErrorText } from '../i18n/fieldError';
import { monthText } from '../i18n/importsText';
import { Text } from '../styles';
import { Button } from './Button';
import { FormDialog } from './Discard';
import { Field } from './Field';
import { Row } from './Row';

const titleOf = ({ ticker, month }: RateGroup) =>
  `${ticker}, ${monthText(month)}`;

const rangeText = (...ends: string[]) =>
  Array.from(
    new Set(ends.map(rate => formatInr(decimal(rate), { precision: 'price' }))),
  ).join(' – ');

/** The rupee rates of one ticker in one month, with where they came from. */
export function RateRow({
  group,
  onPress,
}: {
  group: RateGroup;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { low, high, source, rows } = group;
  return (
    <Row
      title={titleOf(group)}
      subtitle={[
        t(`imports.rates.source.${source}`),
        t('imports.rates.rows', counted(rows)),
      ].join(' · ')}
      trailing={
        <Text
          font='bold'
          tone={low ? 'wash-ink' : 'loss'}
          className='underline'>
          {low && high ? rangeText(low, high) : t('imports.rates.enter')}
        </Text>
      }
      onPress={onPress}
    />
  );
}

/** A field for a rate. `submit` hands on one that can be read, and says what is wrong with another. */
export function useRateField(
  ticker: string,
  onRate: (rate: string) => void,
  initial = '',
) {
  const { t } = useTranslation();
  const [value, onChangeText] = useState(initial);
  const [error, setError] = useState<string>();
  function submit() {
    const reading = readRate(value);
    setError(reading.error && fieldErrorText('priceInr', reading.error));
    if (!reading.error) {
      onRate(reading.amount);
    }
  }
  return {
    submit,
    isDirty: value !== initial,
    field: {
      label: t('imports.rates.field', { ticker }),
      inputMode: 'decimal',
      onSubmitEditing: submit,
      ...{ value, error, onChangeText },
    } as const,
  };
}

interface RateDialogProps {
  group: RateGroup;
  busy?: boolean;
  onUse: (rate: string) => void;
  /** Takes back a typed rate. */
  onClear?: () => void;
  onClose: () => void;
}

export function RateDialog({
  group,
  busy,
  onUse,
  onClear,
  onClose,
}: RateDialogProps) {
  const { t } = useTranslation();
  const typed = group.source === 'typed' ? group.low : '';
  const { field, submit, isDirty } = useRateField(group.ticker, onUse, typed);
  return (
    <FormDialog
      isDirty={isDirty}
      title={titleOf(group)}
      footer={
        <Button label={t('imports.rates.use')} busy={busy} onPress={submit} />
      }
      onClose={onClose}>
      <Field
        autoFocus
        {...field}
        hint={
          group.source === 'estimate' ? t('imports.rates.credit') : undefined
        }
      />
      {onClear ? (
        <Button
          kind='link'
          label={t('imports.rates.reset')}
          onPress={onClear}
        />
      ) : null}
    </FormDialog>
  );
}
