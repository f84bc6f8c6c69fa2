import { decimal, isAboveZero } from '../../../../money';
import type { Cells } from '../../cells';
import { INR } from '../../coins';
import { asOrder, lessRemaining, setTds, tradeOf } from '../../fills';
import type { Layout } from '../../layout';
import type { Fill } from '../../types';

const TDS_RATE = decimal('0.01');

const ORDER = {
  orderId: ['Order ID'],
  type: ['Side'],
  quantity: ['Total Quantity'],
  status: ['Status'],
  date: ['Updated At'],
  created: ['Created At'],
};

// A cancelled order was last updated when it was cancelled, not when it filled.
const timeOf = (cells: Cells<'created'>) =>
  cells.time(cells.word('status') === 'filled' ? 'date' : 'created');

/** TDS is reported in rupees, but withheld in the quote coin. */
function withheldOf({ type, quantity, price, quote, fees }: Fill) {
  const value = decimal(quantity).times(price!);
  const amount = (
    type === 'buy' ? value : value.minus(fees[0]?.amount ?? '0')
  ).times(TDS_RATE);
  return isAboveZero(amount)
    ? { ticker: quote, amount: amount.toFixed() }
    : undefined;
}

export const orderHistory: Layout<'created'> = {
  id: 'coindcx-orders',
  report: 'Order History',
  overlaps: ['coindcx-spot'],
  companions: ['coindcx-insta', 'coindcx-spot', 'coindcx-instant'],
  withholdsTds: true,
  offset: 0,
  columns: {
    ...ORDER,
    pair: ['Pair'],
    remaining: ['Remaining Quantity'],
    price: ['Avg Price'],
    fee: ['Fee Amount'],
    tdsInr: ['Total Tds INR'],
  },
  needs: [
    'pair',
    'type',
    'quantity',
    'remaining',
    'price',
    'status',
    'created',
    'date',
  ],
  unread: ['Market', 'Price Per Unit', 'Order Type', 'Exchange code'],
  read(cells) {
    const unfinished = cells.unfinished('quantity');
    if (unfinished) {
      return unfinished;
    }
    const pair = cells.pair();
    const ordered =
      cells.amount('quantity', pair.base) ??
      cells.reject('quantity', 'required');
    const quantity = lessRemaining(cells, ordered, pair.base);
    if (quantity === '0') {
      return 'nothingFilled';
    }
    const fill = tradeOf(cells, pair, { quantity, time: timeOf(cells) });
    if (pair.quote !== INR && fill.tdsInr) {
      setTds(fill, withheldOf(fill), fill.tdsInr);
    }
    return asOrder(fill);
  },
};

export const instaHistory: Layout<'created'> = {
  id: 'coindcx-insta',
  report: 'Insta History',
  overlaps: ['coindcx-instant'],
  companions: ['coindcx-orders', 'coindcx-spot', 'coindcx-instant'],
  withholdsTds: true,
  hidesFee: true,
  offset: 0,
  columns: {
    ...ORDER,
    coin: ['Currency'],
    price: ['Price Per Unit'],
    total: ['Total Amount'],
    tdsInr: ['TDS Amount'],
  },
  needs: ['coin', 'type', 'quantity', 'price', 'status', 'created', 'date'],
  read: cells =>
    cells.unfinished() ??
    asOrder(
      tradeOf(
        cells,
        { base: cells.ticker('coin'), quote: INR },
        { time: timeOf(cells) },
      ),
    ),
};
