import type { Cells } from '../../cells';
import { feesOf, transferOf } from '../../fills';
import type { Layout } from '../../layout';
import type { Answers } from '../../types';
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
  // Such a file holds both directions, and is somebody else's.
  excludes: ['Type', 'Side', 'Direction'],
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

function presume(fileName: string): Answers {
  const isDeposits = /deposit/i.test(fileName);
  return isDeposits === /withdraw/i.test(fileName)
    ? {}
    : { direction: isDeposits ? 'deposits' : 'withdrawals' };
}

const kindOf = (direction: Answers['direction']) =>
  direction === 'deposits' ? 'transfer_in' : 'transfer_out';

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
  presume,
  read: cells => readTransfer(cells, kindOf(cells.settings.direction)),
};

/** The older layout serves both directions. */
export const olderTransfers: Layout = {
  ...TRANSFER,
  id: 'binance-transfers',
  report: 'Deposit or Withdrawal History',
  columns: { ...COLUMNS, fee: ['TransactionFee'] },
  needs: withdrawals.needs,
  presume,
  read: cells => readTransfer(cells, kindOf(cells.answer('direction'))),
};
