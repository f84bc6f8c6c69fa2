import { wallClock } from '../../core/calendar';
import { kindOf } from '../../core/trades';
import { i18n } from '../../i18n';
import type { Trade } from '../../models/trade';
import { digits, tableOf, type Table } from '../document';
import { columns } from './parts';

const { t } = i18n;

const TO_THE_SECOND = 'YYYY-MM-DD hh:mm:ss'.length;

/** Trades as an accountant reads them, with amounts exactly as they are stored. */
export function tradesTable(trades: readonly Trade[]): Table {
  const kinds = t('reports.kind', { returnObjects: true });
  const rates = t('reports.rate', { returnObjects: true });
  return tableOf(
    columns(
      'time',
      'type',
      'coin',
      'exchange',
      'quantity',
      'price',
      'tradeFee',
      'tds',
      'rate',
      'note',
    ),
    trades,
    trade => [
      digits(
        wallClock(trade.executedAt).slice(0, TO_THE_SECOND).replace('T', ' '),
      ),
      kinds[kindOf(trade).kind],
      trade.symbol,
      trade.exchange,
      digits(trade.quantity),
      digits(trade.priceInr),
      digits(trade.feeInr),
      digits(trade.tdsInr),
      trade.rateSource ? rates[trade.rateSource] : '',
      trade.note ?? '',
    ],
  );
}
