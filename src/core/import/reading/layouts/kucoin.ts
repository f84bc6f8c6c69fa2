import type { Cells } from '../cells';
import { asOrder, setTds, tradeOf } from '../fills';
import type { Layout, Preset } from '../layout';

const COLUMNS = {
  orderId: ['Order ID'],
  pair: ['Symbol'],
  type: ['Side'],
  price: ['Avg. Filled Price'],
  quantity: ['Filled Amount'],
  total: ['Filled Volume'],
  date: ['Filled Time'],
  fee: ['Fee'],
  feeCoin: ['Fee Currency'],
  tax: ['Tax'],
};

const UNREAD = ['UID', 'Account Type', 'Order Type', 'Filled Volume (USDT)'];

/** What `Tax` means is unconfirmed, so a file that has any asks. */
function readTrade(cells: Cells<'tax'>) {
  const pair = cells.pair();
  const fill = tradeOf(cells, pair);
  const tax = cells.charge('tax', 'feeCoin', pair);
  if (tax && cells.answer('tax') === 'tds') {
    setTds(fill, tax);
  } else if (tax && cells.answer('tax') === 'fee') {
    fill.fees = [...fill.fees, tax];
  }
  return fill;
}

const fills: Layout<'tax'> = {
  id: 'kucoin-fills',
  report: 'Spot fills',
  overlaps: ['kucoin-orders'],
  columns: COLUMNS,
  needs: ['orderId', 'pair', 'type', 'price', 'quantity', 'total', 'date'],
  unread: [...UNREAD, 'Maker/Taker'],
  read: readTrade,
};

const orders: Layout<'tax'> = {
  id: 'kucoin-orders',
  report: 'Spot orders',
  overlaps: [fills.id],
  columns: { ...COLUMNS, status: ['Status'] },
  needs: [...fills.needs, 'status'],
  unread: [...UNREAD, 'Order Time', 'Order Price', 'Order Amount'],
  read: cells => cells.unfinished('quantity') ?? asOrder(readTrade(cells)),
};

export const kucoin: Preset = {
  id: 'kucoin',
  name: 'KuCoin',
  offset: 0,
  advice:
    'Get your filled spot orders. The file with each fill and the one with each order are both read, and nothing counts twice.',
  layouts: [fills, orders],
};
