import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CoinPicker } from '../../components/CoinPicker';
import { DateTimeField } from '../../components/DateTimeField';
import { FormDialog } from '../../components/Discard';
import { Field } from '../../components/Field';
import { formatDateTime, formatQuantity } from '../../core/format';
import { convert, missingBuy, type Conversion } from '../../core/tax';
import { useStores } from '../../hooks/useStores';
import type { Problem } from '../../models/book';
import { Text } from '../../styles';
import { useFix } from './useFix';

export function ConversionDialog({
  problem,
  onClose,
}: {
  problem: Problem;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const now = useStores().services.clock.now();
  const { fix, busy, isCovered } = useFix(onClose);

  const form = useFormik<Conversion>({
    initialValues: {
      coinId: '',
      symbol: '',
      quantity: '',
      valueInr: '',
      executedAt: missingBuy(problem).executedAt,
    },
    onSubmit: async typed => {
      const { trades } = convert(problem, typed, now);
      if (trades) {
        await fix(trades);
      }
    },
  });
  const { values } = form;
  const errors =
    form.submitCount > 0 ? convert(problem, values, now).errors : undefined;

  function errorOf(name: keyof Conversion, field: string) {
    const error = errors?.[name];
    return error === 'sameCoin' || error === 'tooLate'
      ? t(`tax.problems.conversion.${error}`, {
          date: formatDateTime(problem.trade.executedAt),
        })
      : error && t(`common.fieldError.${error}`, { field });
  }
  const amount = (name: 'quantity' | 'valueInr', label: string) => ({
    label,
    inputMode: 'decimal' as const,
    value: values[name],
    error: errorOf(name, label),
    onChangeText: form.handleChange(name),
  });

  return isCovered ? null : (
    <FormDialog
      title={t('tax.problems.converted')}
      isDirty={form.dirty}
      onClose={onClose}
      footer={
        <Button
          label={t('tax.problems.conversion.save')}
          busy={busy}
          onPress={form.submitForm}
        />
      }>
      <Text>
        {t('tax.problems.conversion.text', {
          quantity: formatQuantity(problem.quantity),
          symbol: problem.trade.symbol,
        })}
      </Text>
      <CoinPicker
        value={values.coinId ? values : undefined}
        error={errorOf('coinId', t('common.field.coinId'))}
        onChange={({ coinId, symbol }) =>
          form.setValues({ ...values, coinId, symbol })
        }
      />
      <Field {...amount('quantity', t('tax.problems.conversion.quantity'))} />
      <Field
        {...amount('valueInr', t('tax.problems.conversion.value'))}
        hint={t('tax.problems.conversion.valueHint')}
      />
      <DateTimeField
        label={t('common.field.executedAt')}
        value={values.executedAt}
        error={errorOf('executedAt', t('common.field.executedAt'))}
        onChange={instant => form.setFieldValue('executedAt', instant)}
      />
    </FormDialog>
  );
}
