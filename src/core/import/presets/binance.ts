import { add, readAmount } from '../../money';
import { INR, type Cells, type Pair } from '../cells';
import type { Layout } from '../types';

const exchange = 'Binance';
const QUOTES = [
  'FDUSD',
  'USDT',
  'USDC',
  'BUSD',
  'TUSD',
  'BTC',
  'ETH',
  'BNB',
  INR,
];
const date = ['date(utc)', 'time'];

/** The pair's tickers come first, since `0.0051INCH` is 0.005 of 1INCH. */
function gluedFee(cells: Cells<'fee'>, { base, quote }: Pair) {
  const text = cells.text('fee').toUpperCase();
  const ticker =
    [base, quote].find(
      own =>
        text.endsWith(own) && !readAmount(text.slice(0, -own.length)).error,
    ) ??
    /[A-Z]{2}[A-Z\d]*$/.exec(text)?.[0] ??
    quote;
  return { ticker, amount: cells.amountOrZero('fee', ticker) };
}

export const binanceSpot: Layout<
  'date' | 'pair' | 'side' | 'price' | 'executed' | 'fee'
> = {
  id: 'binance-spot',
  preset: 'binance',
  columns: {
    date,
    pair: ['pair'],
    side: ['side'],
    price: ['price'],
    executed: ['executed'],
    fee: ['fee'],
  },
  required: ['date', 'pair', 'side', 'price', 'executed', 'fee'],
  unread: ['amount'],
  yearFirst: true,
  read(cells) {
    const pair = cells.pair('pair', QUOTES);
    return {
      type: cells.side('side'),
      executedAt: cells.time('date'),
      exchange,
      base: pair.base,
      quote: pair.quote,
      quantity: cells.amount('executed', pair.base),
      price: cells.amount('price', pair.quote),
      fee: gluedFee(cells, pair),
    };
  },
};

export const binanceSpotByMarket: Layout<
  'date' | 'market' | 'side' | 'price' | 'amount' | 'fee' | 'feeCoin'
> = {
  id: 'binance-spot',
  preset: 'binance',
  columns: {
    date,
    market: ['market'],
    side: ['type'],
    price: ['price'],
    amount: ['amount'],
    fee: ['fee'],
    feeCoin: ['feecoin'],
  },
  required: ['date', 'market', 'side', 'price', 'amount', 'fee', 'feeCoin'],
  unread: ['total'],
  yearFirst: true,
  read(cells) {
    const { base, quote } = cells.pair('market', QUOTES);
    return {
      type: cells.side('side'),
      executedAt: cells.time('date'),
      exchange,
      base,
      quote,
      quantity: cells.amount('amount', base),
      price: cells.amount('price', quote),
      fee: cells.charge('fee', 'feeCoin', { base, quote }),
    };
  },
};

const p2pColumns = {
  id: ['ordernumber'],
  side: ['ordertype'],
  coin: ['assettype', 'asset'],
  fiat: ['fiattype'],
  price: ['price'],
  quantity: ['quantity'],
  makerFee: ['makerfee'],
  takerFee: ['takerfee'],
  status: ['status'],
  date: ['createdtime'],
};

export const binanceP2p: Layout<keyof typeof p2pColumns> = {
  id: 'binance-p2p',
  preset: 'binance',
  columns: p2pColumns,
  required: [
    'id',
    'side',
    'coin',
    'fiat',
    'price',
    'quantity',
    'status',
    'date',
  ],
  unread: ['totalprice', 'exchangerate', 'couterparty', 'counterparty'],
  yearFirst: true,
  read(cells) {
    const status = cells.word('status') || cells.reject('status', 'required');
    if (status !== 'completed') {
      return 'notCompleted';
    }
    if (cells.ticker('fiat') !== INR) {
      return 'otherCurrency';
    }
    const base = cells.ticker('coin');
    return {
      type: cells.side('side'),
      executedAt: cells.time('date'),
      exchange,
      base,
      quote: INR,
      quantity: cells.amount('quantity', base),
      price: cells.amount('price'),
      fee: {
        ticker: base,
        amount: add(
          cells.amountOrZero('makerFee', base),
          cells.amountOrZero('takerFee', base),
        ),
      },
      tradeId: cells.text('id'),
    };
  },
};
