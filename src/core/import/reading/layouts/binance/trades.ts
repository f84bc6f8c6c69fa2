import { add, decimal } from '../../../../money';
import type { Cells } from '../../cells';
import { splitPair, type Pair } from '../../coins';
import { asOrder, coinAmount, feesOf, swapOf, tradeOf } from '../../fills';
import type { Layout } from '../../layout';
import { DATE, REPORT } from './shared';

/** The ticker glued to `Executed` starts the pair, and the one on `Amount` ends it. */
function gluedPair(cells: Cells): Pair {
  const market = cells.required('pair').toUpperCase();
  const executed = cells.text('quantity').toUpperCase();
  const amount = cells.text('total').toUpperCase();
  const usual = cells.once(splitPair, market);
  if (usual && executed.endsWith(usual.base) && amount.endsWith(usual.quote)) {
    return usual;
  }
  for (let at = market.length - 1; at > 0; at--) {
    const [base, quote] = [market.slice(0, at), market.slice(at)];
    if (executed.endsWith(base) && amount.endsWith(quote)) {
      return { base, quote };
    }
  }
  return cells.pair();
}

export const gluedTrades: Layout = {
  ...REPORT,
  id: 'binance-spot',
  report: 'Trade History',
  columns: {
    date: DATE,
    pair: ['Pair'],
    type: ['Side'],
    price: ['Price'],
    quantity: ['Executed'],
    total: ['Amount'],
    fee: ['Fee'],
  },
  needs: ['date', 'pair', 'type', 'price', 'quantity', 'fee'],
  read: cells => tradeOf(cells, gluedPair(cells)),
};

export const marketTrades: Layout = {
  ...REPORT,
  id: 'binance-market',
  report: 'Trade History',
  columns: {
    date: DATE,
    pair: ['Market', 'Pair'],
    coin: ['Base Asset'],
    quote: ['Quote Asset'],
    type: ['Type'],
    price: ['Price'],
    quantity: ['Amount'],
    total: ['Total'],
    fee: ['Fee'],
    feeCoin: ['Fee Coin'],
  },
  needs: ['date', 'pair', 'type', 'price', 'quantity', 'fee', 'feeCoin'],
  read: cells =>
    tradeOf(
      cells,
      cells.text('coin') && cells.text('quote')
        ? { base: cells.ticker('coin'), quote: cells.ticker('quote') }
        : cells.pair(),
    ),
};

export const p2p: Layout<'takerFee'> = {
  ...REPORT,
  id: 'binance-p2p',
  report: 'P2P orders',
  columns: {
    orderId: ['Order Number'],
    type: ['Order Type'],
    coin: ['Asset Type', 'Asset'],
    quote: ['Fiat Type'],
    total: ['Total Price'],
    price: ['Price'],
    quantity: ['Quantity'],
    fee: ['Maker Fee'],
    takerFee: ['Taker Fee'],
    status: ['Status'],
    date: ['Created Time'],
  },
  needs: [
    'orderId',
    'type',
    'coin',
    'quote',
    'price',
    'quantity',
    'status',
    'date',
  ],
  unread: [
    'Exchange rate',
    'Couterparty',
    'Counterparty',
    'Maker Fee Rate',
    'Taker Fee Rate',
  ],
  read(cells) {
    const unfinished = cells.unfinished();
    if (unfinished) {
      return unfinished;
    }
    const base = cells.ticker('coin');
    const fee = add(
      decimal(cells.amount('fee', base) ?? '0'),
      decimal(cells.amount('takerFee', base) ?? '0'),
    );
    const fill = tradeOf(
      cells,
      { base, quote: cells.ticker('quote') },
      {
        fees: feesOf(
          fee.isZero() ? undefined : { ticker: base, amount: fee.toFixed() },
        ),
      },
    );
    return asOrder(fill);
  },
};

export const convert: Layout<'sell' | 'buy'> = {
  ...REPORT,
  id: 'binance-convert',
  report: 'Convert History',
  columns: {
    date: ['Date Updated'],
    sell: ['Sell'],
    buy: ['Buy'],
    status: ['Status'],
  },
  needs: ['date', 'sell', 'buy', 'status'],
  unread: [...DATE, 'Wallet', 'Pair', 'Type', 'Price', 'Inverse Price'],
  read: cells =>
    cells.unfinished() ??
    swapOf(cells, coinAmount(cells, 'sell'), coinAmount(cells, 'buy')),
};
