import type { FormikProps } from 'formik';
import type { EntryError } from '../../core/trades';
import { entryErrorText } from '../../i18n/tradesText';
import type { Entry } from '../../models/entry';

export interface FormPart {
  form: FormikProps<Entry>;
}

// Errors wait for Save: one that appeared on blur would move the next field
// from under the finger.
export const errorOf = (
  { errors, submitCount }: FormPart['form'],
  name: keyof Entry,
) =>
  submitCount > 0 && errors[name]
    ? entryErrorText(name, errors[name] as EntryError)
    : undefined;

/** The props of a control that takes a value and gives another. */
export const control = (form: FormPart['form'], name: keyof Entry) => ({
  value: form.values[name],
  error: errorOf(form, name),
  onChange: (text: string) => void form.setFieldValue(name, text),
});

export function amount(form: FormPart['form'], name: keyof Entry) {
  const { onChange, ...shown } = control(form, name);
  return { ...shown, inputMode: 'decimal' as const, onChangeText: onChange };
}
