import type { Refusal, RowReason } from '../core/import';
import { i18n } from '.';
import { tradeErrorsText } from './fieldError';

export const importRefusalText = (refusal: Refusal): string =>
  i18n.t(`imports.refusal.${refusal.reason}`, {
    line: 'line' in refusal ? refusal.line : '',
    preset:
      'preset' in refusal ? i18n.t(`imports.preset.${refusal.preset}`) : '',
  });

export function rowReasonText(reason: RowReason): string {
  const field = 'column' in reason ? reason.column : '';
  switch (reason.code) {
    case 'invalid':
      return tradeErrorsText(reason.errors);
    case 'required':
    case 'notANumber':
    case 'ambiguousComma':
    case 'negative':
    case 'tooManyDigits':
    case 'notADate':
    case 'unknownType':
      return i18n.t(`common.fieldError.${reason.code}`, { field });
    default:
      return i18n.t(`imports.reason.${reason.code}`, {
        field,
        ticker: 'ticker' in reason ? reason.ticker : '',
      });
  }
}
