import type { FieldError, TradeErrors } from '../core/trades';
import type { TradeFields } from '../models/trade';
import { i18n } from '.';

export const fieldErrorText = (
  field: keyof TradeFields,
  error: FieldError,
): string =>
  i18n.t(`common.fieldError.${error}`, {
    field: i18n.t(`common.field.${field}`),
  });

export const tradeErrorsText = (errors: TradeErrors): string =>
  (Object.entries(errors) as [keyof TradeFields, FieldError][])
    .map(([field, error]) => fieldErrorText(field, error))
    .join(' ');
