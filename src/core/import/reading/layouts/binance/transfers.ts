import type { Cells } from '../../cells';
import { feesOf, transferOf } from '../../fills';
import type { Layout } from '../../layout';
import { DATE, REPORT } from './shared';

const COLUMNS = {
  date: DATE,
  coin: ['Coin'],
  quantity: ['Amount'],
  status: ['Status'],
};

const TRANSFER = {
  ...REPORT,
  marks: ['Address', 'TXID'],
  unread: ['Network', 'SourceAddress', 'PaymentID'],
};

/** The fee is on top of the amount. */
function readTransfer(cells: Cells, kind: 'transfer_in' | 'transfer_out') {
  const unfinished = cells.unfinished();
  if (unfinished) {
    return unfinished;
  }
  const ticker = cells.ticker('coin');
  const amount = cells.quantity('quantity', ticker, kind === 'transfer_out');
  const fill = transferOf(cells, kind, { ticker, amount });
  if (typeof fill !== 'string') {
    fill.fees = feesOf(
      cells.charge('fee', 'feeCoin', { base: ticker, quote: ticker }),
    );
  }
  return fill;
}

export const deposits: Layout = {
  ...TRANSFER,
  id: 'binance-deposits',
  report: 'Deposit History',
  columns: COLUMNS,
  needs: ['date', 'coin', 'quantity', 'status'],
  read: cells => readTransfer(cells, 'transfer_in'),
};

export const withdrawals: Layout = {
  ...TRANSFER,
  id: 'binance-withdrawals',
  report: 'Withdrawal History',
  columns: { ...COLUMNS, fee: ['Fee'] },
  needs: [...deposits.needs, 'fee'],
  read: cells => readTransfer(cells, 'transfer_out'),
};

/** The older layout serves both directions. */
export const olderTransfers: Layout = {
  ...TRANSFER,
  id: 'binance-transfers',
  report: 'Deposit or Withdrawal History',
  columns: { ...COLUMNS, fee: ['TransactionFee'] },
  needs: withdrawals.needs,
  presume(fileName) {
    const isDeposits = /deposit/i.test(fileName);
    return isDeposits === /withdraw/i.test(fileName)
      ? {}
      : { direction: isDeposits ? 'deposits' : 'withdrawals' };
  },
  read: cells =>
    readTransfer(
      cells,
      cells.answer('direction') === 'deposits' ? 'transfer_in' : 'transfer_out',
    ),
};
