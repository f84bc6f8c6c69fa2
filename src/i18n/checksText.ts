import { i18n } from '.';
import { yearLabel } from '../core/calendar';
import { formatDate, formatInr, formatQuantity } from '../core/format';
import { decimal } from '../core/money';
import type { Check, TradeCheck } from '../models/checks';
import { counted } from './counted';

const { t } = i18n;

function tradeText(check: TradeCheck) {
  const { kind, exchange, symbol, tradeType } = check;
  const gone = tradeType === 'sell' ? 'sold' : 'sent';
  return {
    title: t(`checks.kind.${kind}`, { exchange }),
    detail: t(`checks.detail.${kind === 'missing_buy_history' ? gone : kind}`, {
      coins: `${formatQuantity(decimal(check.quantity))} ${symbol}`,
      date: formatDate(check.executedAt),
      exchange,
    }),
  };
}

/** A thing to check in two short lines, for a screen or a report. */
export function checkText(check: Check): { title: string; detail: string } {
  switch (check.kind) {
    case 'left_out':
    case 'possible_duplicate':
      return {
        title: t(`checks.kind.${check.kind}`, counted(check.rows)),
        detail: check.fileName,
      };
    case 'missing_file':
      return {
        title: t('checks.kind.missing_file'),
        detail: t('checks.detail.missing_file', {
          exchange: check.exchange,
          report: check.report,
          year: yearLabel(check.year),
        }),
      };
    case 'missing_tds':
      return {
        title: t('checks.kind.missing_tds'),
        detail: t('checks.detail.missing_tds', {
          fileName: check.fileName,
          year: yearLabel(check.year),
        }),
      };
    case 'tds_in_26as':
      return {
        title: t('checks.kind.tds_in_26as'),
        detail: t('checks.detail.tds_in_26as', {
          exchange: check.exchange,
          amount: formatInr(check.excessInr, { precision: 'trim' }),
          year: yearLabel(check.year),
        }),
      };
    default:
      return tradeText(check);
  }
}
