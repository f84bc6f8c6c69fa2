import { taxYearOf } from '../../core/calendar';
import { remembered } from '../../core/collections';
import { acquiredAt, costOf, realizedOf } from '../../core/fifo';
import { formatDate } from '../../core/format';
import { decimal } from '../../core/money';
import {
  taxablePart,
  type AdvancedReport,
} from '../../core/reports/advancedReport';
import { lastDayOf } from '../../core/reports/periods';
import { exchangeKey, kindOf } from '../../core/trades';
import { i18n } from '../../i18n';
import type { Lot } from '../../models/book';
import type { Trade } from '../../models/trade';
import { date, money, quantity, tableOf } from '../document';
import { columns, listSection, totalUnder } from './parts';

// The sections that list what came, went and stayed.

const { t } = i18n;

// Looked up once, since a table can have 100,000 rows.
const kindNames = () => t('reports.kind', { returnObjects: true });

function exchangeNamer({ exchangeNames }: AdvancedReport) {
  const nameOf = remembered(
    typed => exchangeNames.get(exchangeKey(typed)) ?? typed,
  );
  return (trade: Trade) => nameOf(trade.exchange);
}

export function disposalsSection(report: AdvancedReport) {
  const { totals, schedule, swaps } = report;
  const { liability, choices } = totals;
  const kinds = kindNames();
  const exchangeOf = exchangeNamer(report);
  const originOf = (lot: Lot | null) => {
    if (!lot) {
      return kinds.none;
    }
    const { trade, isCostUnknown } = lot;
    const how = swaps.has(trade.eventId) ? 'swap' : kindOf(trade).kind;
    return isCostUnknown ? `${kinds[how]}, ${kinds.unknownCost}` : kinds[how];
  };
  const names = columns(
    'coin',
    'quantity',
    'acquired',
    'how',
    'acquiredOn',
    'sold',
    'soldOn',
    'proceeds',
    'fee',
    'cost',
    'gain',
    ...(liability ? (['taxable'] as const) : []),
  );
  const table = tableOf(
    names,
    schedule.rows,
    ({ disposal }) => [
      disposal.sale.symbol,
      quantity(disposal.qty),
      date(acquiredAt(disposal)),
      originOf(disposal.lot),
      disposal.lot ? exchangeOf(disposal.lot.trade) : '',
      date(disposal.sale.executedAt),
      exchangeOf(disposal.sale),
      money(disposal.proceedsInr),
      money(disposal.feeInr),
      money(disposal.costInr),
      money(disposal.gainInr, { signed: true }),
      ...(liability ? [money(taxablePart(disposal, choices.reading))] : []),
    ],
    totalUnder(names, [
      money(totals.proceeds),
      money(totals.saleFees),
      money(costOf(totals)),
      money(realizedOf(totals), { signed: true }),
      ...(liability ? [money(liability.taxable)] : []),
    ]),
  );
  return listSection('disposals', table);
}

export function receiptsSection(report: AdvancedReport) {
  const kinds = kindNames();
  const exchangeOf = exchangeNamer(report);
  const names = columns(
    'coin',
    'quantity',
    'date',
    'how',
    'exchange',
    'income',
  );
  const table = tableOf(
    names,
    report.receipts,
    ({ trade, incomeInr }) => [
      trade.symbol,
      quantity(decimal(trade.quantity)),
      date(trade.executedAt),
      kinds[kindOf(trade).kind],
      exchangeOf(trade),
      money(incomeInr),
    ],
    totalUnder(names, [money(report.totals.receivedIncome)]),
  );
  return listSection('receipts', table);
}

export function writeOffsSection(report: AdvancedReport) {
  const kinds = kindNames();
  const exchangeOf = exchangeNamer(report);
  const names = columns('coin', 'quantity', 'date', 'how', 'exchange', 'cost');
  const table = tableOf(
    names,
    report.writeOffs,
    ({ trade, at, qty, costInr }) => [
      trade.symbol,
      quantity(qty),
      date(at),
      // With no label, it is what a move cost.
      kinds[trade.label ? kindOf(trade).kind : 'fee'],
      exchangeOf(trade),
      money(costInr),
    ],
    totalUnder(names, [money(report.totals.writtenOff)]),
  );
  return listSection('writeOffs', table);
}

export function holdingsSection({ holdings, totals, madeAt }: AdvancedReport) {
  const names = columns('coin', 'quantity', 'cost');
  const table = tableOf(
    names,
    holdings.coins,
    coin => [coin.symbol, quantity(coin.quantity), money(coin.cost)],
    totalUnder(names, [money(holdings.cost)]),
  );
  const day = taxYearOf(madeAt) > totals.year ? lastDayOf(totals.year) : madeAt;
  return listSection('holdings', table, { date: formatDate(day) });
}
