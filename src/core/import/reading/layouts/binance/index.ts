import type { Preset } from '../../layout';
import { convert, gluedTrades, marketTrades, p2p } from './trades';
import { transactions } from './transactions';
import { deposits, olderTransfers, withdrawals } from './transfers';

const instead = 'the spot Trade History, or the Transaction History';

export const binance: Preset = {
  id: 'binance',
  name: 'Binance',
  offset: 0,
  advice:
    'Get the Transaction History, the only file with your rewards and dust sweeps, and your P2P orders, which give your USDT its cost in rupees. Trade History, Convert, deposits and withdrawals are read too, and nothing counts twice. A zip can be chosen as it is.',
  layouts: [
    transactions,
    gluedTrades,
    marketTrades,
    p2p,
    convert,
    deposits,
    withdrawals,
    olderTransfers,
  ],
  wrongReports: [
    {
      report: 'Order History',
      columns: ['Average Price', 'Trading total'],
      instead,
    },
    {
      report: 'Order History',
      columns: ['Order Amount', 'AvgTrading Price'],
      instead,
    },
    {
      report: 'futures history',
      columns: ['Side', 'Quantity', 'Amount', 'Realized Profit'],
      instead,
    },
  ],
};
