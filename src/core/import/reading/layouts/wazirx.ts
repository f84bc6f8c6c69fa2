import { INDIA_OFFSET_MINUTES } from '../../../calendar';
import { INR, splitPair } from '../coins';
import { tradeOf, transferOf } from '../fills';
import type { Layout, Preset } from '../layout';
import { TYPE_WORDS } from '../typeWords';

const QUOTES = [INR, 'USDT', 'BTC', 'WRX'];

const splitMarket = (text: string) =>
  splitPair(text, QUOTES) ?? splitPair(text);

const trades: Layout = {
  id: 'wazirx',
  report: 'Trade report',
  withholdsTds: true,
  sheets: ['Exchange Trades', 'P2P Trades'],
  columns: {
    date: ['Date'],
    pair: ['Market'],
    price: ['Price'],
    quantity: ['Volume'],
    total: ['Total', 'Total (Price x Volume)'],
    type: ['Trade Type', 'Trade'],
    fee: ['Fee Amount', 'Fee'],
    feeCoin: ['Fee Paid in', 'Fee Currency'],
    tds: ['TDS Amount'],
    tdsCoin: ['TDS Paid in'],
    tdsInr: ['TDS In INR', 'TDS'],
  },
  needs: ['date', 'pair', 'price', 'quantity', 'total', 'type'],
  read: cells => tradeOf(cells, cells.pair(splitMarket)),
};

const transfers: Layout = {
  id: 'wazirx-transfers',
  report: 'Deposits and withdrawals',
  columns: {
    date: ['Date'],
    type: ['Transaction'],
    coin: ['Currency'],
    quantity: ['Volume'],
  },
  needs: ['date', 'type', 'coin', 'quantity'],
  // With a price it is somebody's own sheet of trades.
  excludes: ['Price', 'Rate', 'Total'],
  read(cells) {
    const usual = TYPE_WORDS.get(cells.word('type'));
    const kind = cells.meaning(
      'type',
      usual === 'buy' || usual === 'sell' ? undefined : usual,
    );
    const ticker = cells.ticker('coin');
    const amount = cells.quantity('quantity', ticker, kind === 'transfer_out');
    return transferOf(cells, kind, { ticker, amount });
  },
};

export const wazirx: Preset = {
  id: 'wazirx',
  name: 'WazirX',
  offset: INDIA_OFFSET_MINUTES,
  advice:
    'Get the trade report, as a workbook. Its exchange trades, P2P trades, deposits and withdrawals are read.',
  layouts: [trades, transfers],
  repeatingSheets: ['Account Ledger'],
};
