import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { FormDialog } from '../../components/Discard';
import { Field } from '../../components/Field';
import { indiaDate } from '../../core/calendar';
import { firstDateOf, instantOn, type PaymentErrors } from '../../core/filing';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { dateErrorText, entryErrorText } from '../../i18n/filingText';
import type { Payment } from '../../models/filing';
import type { TaxYear } from '../../models/summary';

interface PaymentDialogProps {
  year: TaxYear;
  /** The one to edit. */
  payment?: Payment;
  onClose: () => void;
}

export function PaymentDialog({ year, payment, onClose }: PaymentDialogProps) {
  const { t } = useTranslation();
  const { filing } = useStores();
  const { perform, busy } = useAction();
  const { edit } = useTradeEdit();
  const today = useToday();
  const [errors, setErrors] = useState<PaymentErrors>({});
  const form = useFormik({
    initialValues: {
      amountInr: payment?.amountInr ?? '',
      paidOn: payment?.paidOn ?? today,
      bsrCode: payment?.bsrCode ?? '',
      serialNumber: payment?.serialNumber ?? '',
    },
    async onSubmit(values) {
      const outcome = await perform(() =>
        filing.savePayment({ ...values, taxYear: year }, payment?.id),
      );
      if (outcome?.status === 'invalid') {
        setErrors(outcome.errors);
      } else if (outcome?.status === 'done') {
        onClose();
      }
    },
  });

  function change(name: keyof PaymentErrors, value: string) {
    void form.setFieldValue(name, value);
    setErrors({ ...errors, [name]: undefined });
  }

  const field = (name: Exclude<keyof PaymentErrors, 'paidOn'>) => ({
    label: t(`dues.payments.${name}`),
    value: form.values[name],
    onChangeText: (value: string) => change(name, value),
    error: entryErrorText(errors[name], t('dues.payments.amountName')),
  });

  async function remove({ id }: Payment) {
    if (
      await edit(() => filing.removePayment(id), t('dues.payments.removed'))
    ) {
      onClose();
    }
  }

  const { paidOn } = form.values;
  return (
    <FormDialog
      title={t(payment ? 'dues.payments.edit' : 'dues.payments.add')}
      isDirty={form.dirty}
      onClose={onClose}
      footer={
        <Button
          label={t('dues.payments.save')}
          busy={busy}
          onPress={form.submitForm}
        />
      }>
      <Field
        {...field('amountInr')}
        inputMode='decimal'
        hint={t('dues.payments.amountHint')}
      />
      <DateTimeField
        mode='date'
        label={t('dues.payments.paidOn')}
        value={paidOn && instantOn(paidOn)}
        onChange={instant => change('paidOn', instant && indiaDate(instant))}
        error={errors.paidOn && dateErrorText(errors.paidOn, firstDateOf(year))}
      />
      <Field {...field('bsrCode')} inputMode='numeric' />
      <Field {...field('serialNumber')} inputMode='numeric' />
      {payment ? (
        <Button
          kind='danger'
          label={t('dues.payments.remove')}
          onPress={() => remove(payment)}
        />
      ) : null}
    </FormDialog>
  );
}
