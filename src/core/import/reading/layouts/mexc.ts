import { tradeOf } from '../fills';
import type { Layout, Preset } from '../layout';

const spot: Layout = {
  id: 'mexc',
  report: 'Spot trade history',
  columns: {
    pair: ['Pairs'],
    date: ['Time'],
    type: ['Side'],
    price: ['Filled Price'],
    quantity: ['Executed Amount'],
    total: ['Total'],
    fee: ['Fee'],
  },
  needs: ['pair', 'date', 'type', 'price', 'quantity'],
  unread: ['UID', 'Role'],
  read: cells => tradeOf(cells, cells.pair()),
};

export const mexc: Preset = {
  id: 'mexc',
  name: 'MEXC',
  offset: 0,
  advice: 'Get the spot trade history, which has a row for each fill.',
  layouts: [spot],
};
