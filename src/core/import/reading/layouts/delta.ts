import { INDIA_OFFSET_MINUTES } from '../../../calendar';
import { tradeOf } from '../fills';
import type { Layout, Preset } from '../layout';

const fills: Layout = {
  id: 'delta',
  report: 'Fill history',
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

export const delta: Preset = {
  id: 'delta',
  name: 'Delta India',
  offset: INDIA_OFFSET_MINUTES,
  advice:
    'Get the history of your fills. Spot trades are read; futures and options are only counted. The file has no TDS, so add that to your sales.',
  layouts: [fills],
};
