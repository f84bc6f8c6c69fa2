import { INDIA_OFFSET_MINUTES } from '../../../calendar';
import { mapEach } from '../../../work';
import { asOrder, tradeOf } from '../fills';
import type { Layout, Preset } from '../layout';

const fills: Layout = {
  id: 'delta',
  report: 'Fill history',
  overlaps: ['delta-orders'],
  withholdsTds: true,
  columns: {
    date: ['Time'],
    pair: ['Contract'],
    quantity: ['Filled Qty'],
    price: ['Exec.Price'],
    tradeId: ['Fill ID'],
    orderId: ['Order ID'],
    type: ['Side'],
    fee: ['Fees paid'],
    status: ['Status'],
  },
  needs: ['date', 'pair', 'quantity', 'price', 'type'],
  // `Value` is not in rupees, so it checks nothing.
  unread: [
    'Fill Type',
    'Value Notional',
    'Value',
    'Fee rate',
    'Rebate',
    'Order Type',
    'Order Price',
    'Order Qty',
    'Unfilled Qty',
    'Client Order ID',
  ],
  // `BTC_INR` is spot. `BTCUSD` and `C-BTC-90000-310126` are derivatives.
  read: cells =>
    /^[a-z\d]+_[a-z]+$/i.test(cells.required('pair'))
      ? cells.unfinished('quantity') ?? tradeOf(cells, cells.pair())
      : 'derivative',
};

const orders: Layout = {
  id: 'delta-orders',
  report: 'Order history',
  overlaps: [fills.id],
  withholdsTds: true,
  columns: {
    date: ['Time'],
    pair: ['Contract'],
    quantity: ['Filled/Remaining'],
    price: ['Exec.Price'],
    orderId: ['Order ID'],
    type: ['Side'],
    fee: ['Trading Fees'],
    status: ['Status'],
  },
  needs: [...fills.needs, 'status'],
  unread: [
    'Qty',
    'Order Price',
    'Stop Price',
    'Order Value',
    'Cashflow',
    'Realised P&L',
    'Order Type',
    'Explanation',
    'Client Order ID',
  ],
  prepare: (rows, cells) =>
    mapEach(rows, row => {
      const [filled] = cells.unpack(row.cells).text('quantity').split('/');
      return { ...row, cells: cells.packedWith({ quantity: filled }) };
    }),
  read: cells => asOrder(fills.read(cells)),
};

export const delta: Preset = {
  id: 'delta',
  name: 'Delta India',
  offset: INDIA_OFFSET_MINUTES,
  advice:
    'Get the history of your fills, or of your orders. Spot trades are read; futures and options are only counted. The file has no TDS, so add that to your sales.',
  layouts: [fills, orders],
};
