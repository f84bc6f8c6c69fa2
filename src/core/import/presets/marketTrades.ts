import { INR, type Cells } from '../cells';
import type { Fill } from '../types';

// WazirX and CoinSwitch lay out a trade alike.

export const MARKET_COLUMNS = {
  id: ['transactionid'],
  date: ['date'],
  market: ['market'],
  price: ['price'],
  volume: ['volume'],
  total: ['total', 'total(pricexvolume)'],
  side: ['tradetype', 'trade'],
  fee: ['feeamount', 'fee'],
  feeCoin: ['feepaidin', 'feecurrency'],
  tds: ['tdsamount'],
  tdsCoin: ['tdspaidin'],
  tdsInr: ['tdsininr'],
};

export type MarketField = keyof typeof MARKET_COLUMNS;

export const MARKET_REQUIRED: MarketField[] = [
  'date',
  'market',
  'price',
  'volume',
  'total',
  'side',
];

const QUOTES = [INR, 'USDT', 'BTC', 'WRX'];

export function readMarketTrade(
  cells: Cells<MarketField>,
  exchange: string,
): Fill {
  const { base, quote } = cells.pair('market', QUOTES);
  return {
    type: cells.side('side'),
    executedAt: cells.time('date'),
    exchange,
    base,
    quote,
    quantity: cells.amount('volume', base),
    price: cells.amount('price', quote),
    fee: cells.charge('fee', 'feeCoin', { base, quote }),
    tds: cells.charge('tds', 'tdsCoin', { base, quote }),
    tdsInr: cells.amountOrZero('tdsInr'),
    tradeId: cells.text('id'),
  };
}
