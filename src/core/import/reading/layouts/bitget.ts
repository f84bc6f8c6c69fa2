import { INDIA_OFFSET_MINUTES } from '../../../calendar';
import { feesOf, tradeOf } from '../fills';
import type { Layout, Preset } from '../layout';

const spot: Layout = {
  id: 'bitget',
  report: 'Spot order details',
  endsWithSeparator: true,
  columns: {
    date: ['Date'],
    coin: ['Base Asset'],
    quote: ['Quote Asset'],
    type: ['Direction'],
    price: ['Price'],
    quantity: ['Amount'],
    total: ['Total'],
    fee: ['Fee'],
    feeCoin: ['Fee Coin'],
  },
  needs: ['date', 'coin', 'quote', 'type', 'price', 'quantity'],
  marks: ['Trading pair'],
  read(cells) {
    const pair = { base: cells.ticker('coin'), quote: cells.ticker('quote') };
    const fee = cells.charge('fee', 'feeCoin', pair, { maySign: true });
    return tradeOf(cells, pair, { fees: feesOf(fee) });
  },
};

export const bitget: Preset = {
  id: 'bitget',
  name: 'Bitget',
  offset: INDIA_OFFSET_MINUTES,
  advice:
    'Get the spot history that has a row for each fill. Its times are in your account’s zone, so check the zone in the preview.',
  layouts: [spot],
};
