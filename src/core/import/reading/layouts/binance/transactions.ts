import type { Cells } from '../../cells';
import { INR, isMoney } from '../../coins';
import { RowFault } from '../../faults';
import { coinAmount, fillOf, swapOf, transferOf } from '../../fills';
import type { Layout } from '../../layout';
import type { CoinAmount } from '../../types';
import { joinLegs } from './legs';
import {
  isDerivativesAccount,
  isEarnReceipt,
  operationOf,
  type LegField,
} from './operations';
import { TRANSACTION_HISTORY } from './shared';
import { convert, gluedTrades, marketTrades, p2p } from './trades';
import { deposits, olderTransfers, withdrawals } from './transfers';

type Row = Cells<LegField>;

const amountsIn = (cells: Row, field: 'given' | 'fee') =>
  cells.text(field)
    ? cells
        .text(field)
        .split(' + ')
        .map(text => coinAmount<LegField | 'fee'>(cells, field, text))
    : [];

function readJoined(cells: Row, received: CoinAmount, isNegative?: boolean) {
  const [given, ...alsoGiven] = amountsIn(cells, 'given');
  if (!given || isNegative) {
    throw new RowFault({ code: 'unpairedLegs', report: gluedTrades.report });
  }
  const fill = swapOf(cells, given, received);
  if (typeof fill !== 'string') {
    fill.fees = amountsIn(cells, 'fee');
    if (alsoGiven.length > 0) {
      fill.alsoGiven = alsoGiven;
    }
  }
  return fill;
}

export const transactions: Layout<LegField> = {
  id: TRANSACTION_HISTORY,
  report: 'Transaction History',
  yearFirst: true,
  overlaps: [
    gluedTrades,
    marketTrades,
    p2p,
    convert,
    deposits,
    withdrawals,
    olderTransfers,
  ].map(({ id }) => id),
  columns: {
    date: ['UTC_Time', 'Time', 'Date'],
    account: ['Account'],
    type: ['Operation'],
    coin: ['Coin'],
    quantity: ['Change'],
    remark: ['Remark'],
  },
  added: { given: 'Given for it', fee: 'Fees' },
  needs: ['date', 'type', 'coin', 'quantity'],
  unread: ['User_ID'],
  prepare: joinLegs,
  read(cells) {
    if (cells.once(isDerivativesAccount, cells.text('account'))) {
      return 'derivative';
    }
    const operation = cells.once(operationOf, cells.required('type'));
    if (operation === 'ownAccount') {
      return operation;
    }
    const ticker = cells.required('coin').toUpperCase();
    if (isEarnReceipt(cells.text('type'), ticker)) {
      return 'ownAccount';
    }
    const { amount, isNegative } =
      cells.measure('quantity') ?? cells.reject('quantity', 'required');
    if (amount === '0') {
      return 'nothingFilled';
    }
    const change = { ticker, amount };
    switch (operation) {
      case 'trade':
      case 'fee':
      case 'swap':
      case 'dust':
        return readJoined(cells, change, isNegative);
      case 'transfer':
        return transferOf(
          cells,
          isNegative ? 'transfer_out' : 'transfer_in',
          change,
        );
      case 'p2p':
        return {
          ...fillOf(
            cells,
            isNegative ? 'sell' : 'buy',
            { base: ticker, quote: INR },
            amount,
          ),
          orderId: cells.id('remark'),
          repeats: p2p.id,
        };
      case 'reward':
      case 'airdrop':
      case 'unknown': {
        const usual =
          operation === 'unknown' || isNegative ? undefined : operation;
        return isMoney(ticker)
          ? 'money'
          : transferOf(
              cells,
              cells.meaning('type', usual, isNegative ? 'out' : 'in'),
              change,
            );
      }
    }
  },
};
