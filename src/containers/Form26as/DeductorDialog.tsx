import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormDialog } from '../../components/Discard';
import { ExchangeField } from '../../components/ExchangeField';
import { Field } from '../../components/Field';
import {
  atExchange,
  hasQuarters,
  validateDeductor,
  type DeductorErrors,
  type TypedDeductor,
} from '../../core/filing';
import { rulesFor } from '../../core/tax';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { entryErrorText } from '../../i18n/filingText';
import type { Deductor } from '../../models/filing';
import type { TaxYear } from '../../models/summary';
import { Text } from '../../styles';
import { DeductorFacts } from './Deductors';

interface DeductorDialogProps {
  year: TaxYear;
  /** The one to edit, and its place in the year's list. */
  deductor?: Deductor;
  place?: number;
  onClose: () => void;
}

/** Takes a deductor's totals. Of one that a file gave, only the exchange can change. */
export function DeductorDialog({
  year,
  deductor,
  place,
  onClose,
}: DeductorDialogProps) {
  const { t } = useTranslation();
  const { form26as } = useStores();
  const { perform, busy } = useAction();
  const { edit } = useTradeEdit();
  const [errors, setErrors] = useState<DeductorErrors>({});
  const fromFile = deductor && hasQuarters(deductor) ? deductor : undefined;
  const form = useFormik<TypedDeductor>({
    initialValues: {
      exchange: deductor?.exchange ?? '',
      valueInr: deductor?.periods[0]?.valueInr ?? '',
      tdsInr: deductor?.periods[0]?.tdsInr ?? '',
      name: deductor?.name === deductor?.exchange ? '' : deductor!.name,
      tan: deductor?.tan ?? '',
    },
    async onSubmit(typed) {
      const checked = fromFile
        ? { deductor: atExchange(fromFile, typed.exchange), errors: undefined }
        : validateDeductor(typed);
      if (checked.errors) {
        return setErrors(checked.errors);
      }
      const outcome = await perform(() =>
        form26as.saveDeductor(year, checked.deductor, place),
      );
      if (outcome?.status === 'done') {
        onClose();
      }
    },
  });

  const change = (name: keyof TypedDeductor) => (value: string) => {
    void form.setFieldValue(name, value);
    setErrors({ ...errors, [name]: undefined });
  };
  const field = (name: Exclude<keyof TypedDeductor, 'exchange'>) => ({
    label: t(`form26as.deductor.${name}`),
    value: form.values[name],
    onChangeText: change(name),
  });

  async function remove(at: number) {
    const notice = t('form26as.deductor.removed');
    if (await edit(() => form26as.removeDeductor(year, at), notice)) {
      onClose();
    }
  }

  return (
    <FormDialog
      title={t(`form26as.deductor.${place === undefined ? 'add' : 'edit'}`)}
      isDirty={form.dirty}
      onClose={onClose}
      footer={
        <Button
          label={t('form26as.deductor.save')}
          busy={busy}
          onPress={form.submitForm}
        />
      }>
      {fromFile ? (
        <DeductorFacts deductor={fromFile} />
      ) : (
        <Text tone='muted'>
          {t('form26as.deductor.intro', {
            section: rulesFor(year)!.tdsSection,
          })}
        </Text>
      )}
      <ExchangeField
        placeholder={t('form26as.review.choose')}
        value={form.values.exchange}
        onChange={change('exchange')}
        error={entryErrorText(errors.exchange, t('common.field.exchange'))}
      />
      {fromFile ? null : (
        <>
          <Field
            {...field('valueInr')}
            inputMode='decimal'
            error={entryErrorText(
              errors.valueInr,
              t('form26as.deductor.valueName'),
            )}
          />
          <Field
            {...field('tdsInr')}
            inputMode='decimal'
            error={entryErrorText(errors.tdsInr, t('common.field.tdsInr'))}
          />
          <Field {...field('name')} autoCapitalize='words' />
          <Field
            {...field('tan')}
            autoCapitalize='characters'
            error={entryErrorText(errors.tan)}
          />
        </>
      )}
      {place === undefined ? null : (
        <Button
          kind='danger'
          label={t('form26as.deductor.remove')}
          onPress={() => remove(place)}
        />
      )}
    </FormDialog>
  );
}
