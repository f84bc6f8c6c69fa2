import type { TradeKind } from '../../../../models/trade';
import { mapEach } from '../../../work';
import type { Cells } from '../cells';
import { isMoney } from '../coins';
import {
  coinAmount,
  feesOf,
  isOutgoing,
  swapOf,
  tradeOf,
  transferOf,
} from '../fills';
import type { Layout, Preset } from '../layout';
import { rateFrom } from '../totals';

const KINDS = new Map<string, TradeKind>([
  ['buy', 'buy'],
  ['advanced_trade_buy', 'buy'],
  ['advance_trade_buy', 'buy'],
  ['sell', 'sell'],
  ['advanced_trade_sell', 'sell'],
  ['advance_trade_sell', 'sell'],
  ['send', 'transfer_out'],
  ['withdrawal', 'transfer_out'],
  ['receive', 'transfer_in'],
  ['deposit', 'transfer_in'],
  ['staking_income', 'reward'],
  ['reward_income', 'reward'],
  ['rewards_income', 'reward'],
  ['inflation_reward', 'reward'],
  ['learning_reward', 'reward'],
  ['coinbase_earn', 'reward'],
]);

const STILL_OWNED = /^retail_(?:un)?staking_transfer$/;

// Only these notes tell the other side of a trade.
const CONVERTED = /^Converted (\S+ \S+) to (\S+ \S+)/i;
const ON_A_MARKET = /^(Bought|Sold) (\S+ \S+) for (\S+ (\S+)) on \S+-\S+/i;

type Row = Cells<'sides'>;

/** What was given and received, where both are coins. */
function sidesOf(cells: Row) {
  const note = cells.text('sides');
  if (cells.word('type') === 'convert') {
    return (
      CONVERTED.exec(note)?.slice(1) ?? cells.reject('sides', 'unknownPair')
    );
  }
  const [, verb, coin, paid, quote] = ON_A_MARKET.exec(note) ?? [];
  if (!quote || isMoney(quote.toUpperCase())) {
    return undefined;
  }
  return verb!.toLowerCase() === 'sold' ? [coin!, paid!] : [paid!, coin!];
}

/** The amounts in the note are after the fee, so it is not counted again. */
function readSwap(cells: Row, sides: string[], base: string, quote: string) {
  const [given, received] = sides.map(text => coinAmount(cells, 'sides', text));
  const fill = swapOf(cells, given!, received!);
  if (typeof fill !== 'string') {
    fill.rate = rateFrom(base, '1', cells.amount('price', quote), quote);
  }
  return fill;
}

const transactions: Layout<'sides'> = {
  id: 'coinbase',
  report: 'Transaction history',
  columns: {
    tradeId: ['ID'],
    date: ['Timestamp'],
    type: ['Transaction Type'],
    coin: ['Asset'],
    quantity: ['Quantity Transacted'],
    quote: ['Price Currency', 'Spot Price Currency'],
    price: ['Price at Transaction', 'Spot Price at Transaction'],
    total: ['Subtotal'],
    fee: ['Fees and/or Spread', 'Fees'],
    sides: ['Notes'],
  },
  needs: ['date', 'type', 'coin', 'quantity', 'quote', 'price'],
  unread: [
    'Total (inclusive of fees and/or spread)',
    'Total (inclusive of fees)',
  ],
  // Other notes hold addresses and account names.
  prepare: (rows, cells) =>
    mapEach(rows, row => {
      const note = row.isRemark ? '' : cells.unpack(row.cells).text('sides');
      const sides = (CONVERTED.exec(note) ?? ON_A_MARKET.exec(note))?.[0] ?? '';
      return note ? { ...row, cells: cells.packedWith({ sides }) } : row;
    }),
  read(cells) {
    const base = cells.ticker('coin');
    if (STILL_OWNED.test(cells.word('type'))) {
      return 'ownAccount';
    }
    const pair = { base, quote: cells.ticker('quote') };
    const sides = sidesOf(cells);
    if (sides) {
      return readSwap(cells, sides, base, pair.quote);
    }
    if (isMoney(base)) {
      return 'money';
    }
    const kind = cells.meaning('type', KINDS.get(cells.word('type')));
    if (kind === 'buy' || kind === 'sell') {
      const fee = cells.charge('fee', 'quote', pair, { maySign: true });
      return tradeOf(cells, pair, { type: kind, fees: feesOf(fee) });
    }
    const amount = cells.quantity(
      'quantity',
      base,
      kind === 'skip' || isOutgoing(kind),
    );
    const fill = transferOf(cells, kind, { ticker: base, amount });
    return typeof fill !== 'string' && fill.label
      ? { ...fill, quote: pair.quote, price: cells.amount('price', pair.quote) }
      : fill;
  },
};

export const coinbase: Preset = {
  id: 'coinbase',
  name: 'Coinbase',
  offset: 0,
  advice: 'Get the transaction history, as a CSV file.',
  layouts: [transactions],
};
