import { MONTHS } from '../core/format';
import {
  layoutFacts,
  type ReadError,
  type RowReason,
  type SkipReason,
} from '../core/import';
import { i18n } from '.';
import { tradeErrorsText } from './fieldError';
import { reading } from './reading';
import { readErrorText, skipReasonText } from './readingText';

export function rowReasonText(reason: RowReason): string {
  switch (reason.code) {
    case 'invalid':
      return tradeErrorsText(reason.errors);
    case 'noRate':
      return i18n.t('imports.reason.noRate', { ticker: reason.ticker });
    case 'feeTooLarge':
    case 'dismissed':
      return i18n.t(`imports.reason.${reason.code}`);
    case 'needsReport':
    case 'possibleDuplicate': {
      const { source = '', report = '' } = layoutFacts(reason.layout) ?? {};
      return i18n.t(`imports.reason.${reason.code}`, { source, report });
    }
    default:
      return reason.code in reading.skip
        ? skipReasonText(reason.code as SkipReason)
        : readErrorText(reason as ReadError);
  }
}

/** `May 2025`, from `2025-05`. */
export const monthText = (month: string): string =>
  `${MONTHS[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`;
