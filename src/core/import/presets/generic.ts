import type { TradeType } from '../../../models/trade';
import { isTransfer } from '../../trades';
import { INR } from '../cells';
import type { Layout } from '../types';

export const GENERIC_HEADER = [
  'date',
  'type',
  'coin',
  'exchange',
  'quantity',
  'price',
  'fee',
  'tds',
  'note',
] as const;

export const GENERIC_FIELDS = [
  ...GENERIC_HEADER,
  'quote',
  'feeCoin',
  'status',
] as const;

export type GenericField = (typeof GENERIC_FIELDS)[number];

const TYPES = new Map<string, TradeType>([
  ['buy', 'buy'],
  ['bought', 'buy'],
  ['sell', 'sell'],
  ['sold', 'sell'],
  ['transfer_in', 'transfer_in'],
  ['deposit', 'transfer_in'],
  ['transfer_out', 'transfer_out'],
  ['withdraw', 'transfer_out'],
  ['withdrawal', 'transfer_out'],
]);

const QUOTES = [INR, 'USDT', 'USDC'];
const PAIR = /\/|..[_-]?(?:INR|USDT|USDC)$|[_-](?:BTC|ETH|USD)$|...USD$/;
const LONG_STABLECOIN = /^(?:FD|PY|RL|CRV)USD$/;
const COMPLETED =
  /^(?:|filled|completed?|done|success(?:ful)?|executed|confirmed)$/;

/** Drops the quote that keeps a spreadsheet from running the text. */
const unescaped = (text: string) => text.replace(/^'(?=[=+\-@\t\r])/, '');

export const generic: Layout<GenericField> = {
  id: 'generic',
  preset: 'generic',
  columns: {
    date: [
      'date',
      'datetime',
      'date&time',
      'timestamp',
      'tradedate',
      'date(ist)',
      'date(utc)',
      'time',
    ],
    type: [
      'side',
      'type',
      'tradetype',
      'transactiontype',
      'buy/sell',
      'action',
    ],
    coin: ['coin', 'symbol', 'asset', 'ticker', 'token', 'crypto', 'pair'],
    exchange: ['exchange', 'platform'],
    quantity: ['quantity', 'qty', 'volume', 'units'],
    price: [
      'price',
      'rate',
      'priceinr',
      'price(inr)',
      'unitprice',
      'priceperunit',
    ],
    fee: ['fee', 'fees', 'feeinr', 'fee(inr)', 'feeamount', 'commission'],
    tds: ['tds', 'tdsinr', 'tds(inr)', 'tdsamount'],
    note: ['note', 'notes', 'remark', 'remarks', 'comment'],
    quote: ['quote', 'quotecurrency', 'pricecurrency', 'currency'],
    feeCoin: ['feecurrency', 'feecoin', 'feepaidin'],
    status: ['status'],
  },
  required: ['date', 'type', 'coin', 'quantity', 'price'],
  read(cells) {
    if (!COMPLETED.test(cells.word('status'))) {
      return 'notCompleted';
    }
    const type =
      TYPES.get(cells.word('type')) ?? cells.reject('type', 'unknownType');
    const coin = unescaped(cells.ticker('coin'));
    const { base, quote } =
      PAIR.test(coin) && !LONG_STABLECOIN.test(coin)
        ? cells.pair('coin', QUOTES, coin)
        : {
            base: coin,
            quote: cells.quote(
              'quote',
              cells.text('quote').toUpperCase() || INR,
            ),
          };
    return {
      type,
      executedAt: cells.time('date'),
      exchange: unescaped(cells.text('exchange')),
      base,
      quote,
      quantity: cells.amount('quantity', base),
      price: isTransfer(type)
        ? cells.amountOrZero('price', quote)
        : cells.amount('price', quote),
      fee: cells.charge('fee', 'feeCoin', { base, quote }),
      tdsInr: cells.amountOrZero('tds'),
      note: unescaped(cells.text('note')),
    };
  },
};
