import { INR } from '../../coins';
import { tradeOf } from '../../fills';
import type { Layout } from '../../layout';
import { rateFrom } from '../../totals';

const TRADE = {
  tradeId: ['Trade ID', 'Transaction ID'],
  date: ['Trade Completion time', 'Transaction time'],
  type: ['Side (Buy/Sell)'],
  quantity: ['Quantity'],
  tdsInr: ['TDS (in INR)'],
};

export const spotOrders: Layout<'net' | 'netInr'> = {
  id: 'coindcx-spot',
  report: 'Trade Report',
  overlaps: ['coindcx-orders'],
  withholdsTds: true,
  sheets: ['Spot Orders'],
  columns: {
    ...TRADE,
    orderId: ['Order ID'],
    pair: ['Crypto Pair'],
    // What CoinDCX calls the base is the quote.
    quote: ['Base currency'],
    price: ['Avg Buying/Selling Price(in base currency)'],
    total: ['Gross Amount Paid/Received by the user(in base currency)'],
    fee: ['Fees(in base currency)'],
    net: ['Net Amount Paid/Received by the user(in base currency)'],
    netInr: ['Net Amount Paid/Received by the user (in INR)'],
    tds: ['TDS(in base currency)'],
  },
  needs: ['date', 'pair', 'quote', 'type', 'price', 'quantity'],
  read(cells) {
    const quote = cells.ticker('quote');
    const market = cells.required('pair').toUpperCase();
    const base =
      market.endsWith(quote) &&
      market.slice(0, -quote.length).replace(/^[A-Z]+-(?=.+_)|[/_-]$/g, '');
    const fill = tradeOf(cells, {
      base: base || cells.reject('pair', 'unknownPair'),
      quote,
    });
    if (quote !== INR) {
      fill.rate =
        rateFrom(
          quote,
          cells.amount('net', quote, true),
          cells.amount('netInr', INR, true),
        ) ?? fill.rate;
    }
    return fill;
  },
};

export const instantOrders: Layout = {
  id: 'coindcx-instant',
  report: 'Trade Report',
  overlaps: ['coindcx-insta'],
  withholdsTds: true,
  sheets: ['Instant Orders'],
  columns: {
    ...TRADE,
    coin: ['Crypto'],
    price: ['Avg Buying/Selling Price(in INR)'],
    total: ['Gross Amount Paid/Received by the user(in INR)'],
    fee: ['Fees(in INR)'],
  },
  needs: ['date', 'coin', 'type', 'price', 'quantity'],
  unread: ['Net Amount Paid/Received by the user(in INR)'],
  read: cells => tradeOf(cells, { base: cells.ticker('coin'), quote: INR }),
};
