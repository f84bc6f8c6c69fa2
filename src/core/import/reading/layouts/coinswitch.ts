import { INDIA_OFFSET_MINUTES } from '../../../calendar';
import { tradeOf } from '../fills';
import type { Layout, Preset } from '../layout';

const spotTrades: Layout = {
  id: 'coinswitch',
  report: 'Trade report',
  withholdsTds: true,
  sheets: ['Spot Trades'],
  columns: {
    tradeId: ['Transaction Id'],
    date: ['Date'],
    pair: ['Market'],
    price: ['Price'],
    quantity: ['Volume'],
    total: ['Total'],
    type: ['Trade Type'],
    tds: ['TDS Amount'],
    tdsCoin: ['TDS Paid In'],
    tdsInr: ['TDS In INR'],
    feeCoin: ['Fee Paid In'],
    fee: ['Fee Amount'],
  },
  needs: ['tradeId', 'date', 'pair', 'price', 'quantity', 'total', 'type'],
  read: cells => tradeOf(cells, cells.pair()),
};

export const coinswitch: Preset = {
  id: 'coinswitch',
  name: 'CoinSwitch',
  offset: INDIA_OFFSET_MINUTES,
  advice: 'Get the trade report, as a workbook. Its Spot Trades sheet is read.',
  layouts: [spotTrades],
};
