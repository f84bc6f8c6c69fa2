import { feesOf, tradeOf } from '../fills';
import type { Layout, Preset } from '../layout';

const spot: Layout<'newerFee'> = {
  id: 'bybit',
  report: 'Spot trade history',
  columns: {
    pair: ['Spot Pairs'],
    type: ['Direction'],
    total: ['Filled Value'],
    price: ['Filled Price'],
    quantity: ['Filled Quantity'],
    fee: ['Fees'],
    newerFee: ['ExecFeeV2'],
    feeCoin: ['feeCoin'],
    tradeId: ['Transaction ID'],
    orderId: ['Order No.'],
    date: ['Timestamp'],
  },
  needs: ['pair', 'type', 'price', 'quantity', 'date'],
  unread: ['Uid', 'Order Type'],
  read(cells) {
    const pair = cells.pair();
    const inReceived = {
      usual: cells.side() === 'buy' ? pair.base : pair.quote,
    };
    const fee =
      cells.charge('fee', 'feeCoin', pair, inReceived) ??
      cells.charge('newerFee', 'feeCoin', pair, inReceived);
    return tradeOf(cells, pair, { fees: feesOf(fee) });
  },
};

export const bybit: Preset = {
  id: 'bybit',
  name: 'Bybit',
  offset: 0,
  advice: 'Get the spot trade history, which has a row for each fill.',
  layouts: [spot],
};
