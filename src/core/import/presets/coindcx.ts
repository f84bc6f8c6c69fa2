import type { ImportBatch } from '../../../models/imports';
import { decimal, isAboveZero } from '../../money';
import { INR, type Cells } from '../cells';
import type { Layout } from '../types';

const exchange = 'CoinDCX';
const TDS_RATE = decimal('0.01');
const OPEN = ['init', 'open', 'untriggered', 'partially_filled', 'pending'];
const UNFILLED = ['cancelled', 'rejected', 'failed', 'expired'];
const FINISHED = ['filled', 'partially_cancelled', 'closed', ...UNFILLED];

const shared = {
  id: ['orderid'],
  side: ['side'],
  total: ['totalquantity'],
  status: ['status'],
  created: ['createdat'],
  updated: ['updatedat'],
};
type Shared = keyof typeof shared;

function isOpen(cells: Cells<Shared>) {
  const status = cells.word('status');
  return (
    !FINISHED.includes(status) &&
    (OPEN.includes(status) || cells.reject('status', 'unknownStatus'))
  );
}

// A cancelled order was last updated when it was cancelled, not when it filled.
const timeOf = (cells: Cells<Shared>) =>
  cells.time(cells.word('status') === 'filled' ? 'updated' : 'created');

export const coindcxOrders: Layout<
  Shared | 'pair' | 'remaining' | 'price' | 'fee' | 'tds'
> = {
  id: 'coindcx-orders',
  preset: 'coindcx',
  columns: {
    ...shared,
    pair: ['pair'],
    remaining: ['remainingquantity'],
    price: ['avgprice'],
    fee: ['feeamount'],
    tds: ['totaltdsinr'],
  },
  required: [
    'pair',
    'side',
    'total',
    'remaining',
    'price',
    'status',
    'created',
    'updated',
  ],
  unread: ['market', 'priceperunit', 'ordertype', 'exchangecode'],
  read(cells) {
    if (isOpen(cells)) {
      return 'stillOpen';
    }
    const quantity = cells
      .amount('total')
      .minus(cells.amountOrZero('remaining'));
    if (quantity.isZero()) {
      return 'nothingFilled';
    }
    const { base, quote } = cells.pair(
      'pair',
      [],
      cells.ticker('pair').replace(/^[A-Z]+-(?=.+_)/, ''),
    );
    const type = cells.side('side');
    const price = cells.amount('price', quote);
    const fee = cells.amountOrZero('fee', quote);
    const tdsInr = cells.amountOrZero('tds');
    // TDS is reported in rupees, but withheld in the quote coin.
    const withheld = () => {
      const value = quantity.times(price);
      return (type === 'buy' ? value : value.minus(fee)).times(TDS_RATE);
    };
    return {
      type,
      executedAt: timeOf(cells),
      exchange,
      base,
      quote,
      quantity,
      price,
      fee: { ticker: quote, amount: fee },
      tds:
        quote !== INR && isAboveZero(tdsInr)
          ? { ticker: quote, amount: withheld() }
          : undefined,
      tdsInr,
      tradeId: cells.text('id'),
    };
  },
};

export const coindcxInsta: Layout<Shared | 'coin' | 'price' | 'tds'> = {
  id: 'coindcx-insta',
  preset: 'coindcx',
  columns: {
    ...shared,
    coin: ['currency'],
    price: ['priceperunit'],
    tds: ['tdsamount'],
  },
  required: ['coin', 'side', 'total', 'price', 'status', 'created', 'updated'],
  unread: ['totalamount'],
  read(cells) {
    if (isOpen(cells)) {
      return 'stillOpen';
    }
    if (UNFILLED.includes(cells.word('status'))) {
      return 'nothingFilled';
    }
    const base = cells.ticker('coin');
    return {
      type: cells.side('side'),
      executedAt: timeOf(cells),
      exchange,
      base,
      quote: INR,
      quantity: cells.amount('total', base),
      price: cells.amount('price'),
      tdsInr: cells.amountOrZero('tds'),
      tradeId: cells.text('id'),
    };
  },
};

/** Which of CoinDCX's two files is absent while the other is there. */
export function missingCoindcxFile(
  batches: readonly Pick<ImportBatch, 'exchangePreset' | 'status'>[],
): 'orders' | 'insta' | null {
  const has = ({ id }: { id: string }) =>
    batches.some(
      batch =>
        batch.status === 'active' &&
        batch.exchangePreset.split(',').includes(id),
    );
  const hasOrders = has(coindcxOrders);
  return hasOrders === has(coindcxInsta)
    ? null
    : hasOrders
    ? 'insta'
    : 'orders';
}
