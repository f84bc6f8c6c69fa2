import type { Trade, TradeLabel, TradeType } from '../../models/trade';
import {
  id,
  instant,
  oneOf,
  optional,
  text,
  type Column,
  type Table,
} from './columns';

// What a form can also say is plain text here: `validateTrade` checks it.
export const trades: Table<Trade> = {
  columns: {
    id,
    eventId: id,
    role: oneOf({ main: true, other: true, fee: true }),
    type: text as Column<TradeType>,
    label: optional(text as Column<TradeLabel>),
    coinId: text,
    symbol: text,
    exchange: text,
    executedAt: text,
    quantity: text,
    priceInr: text,
    feeInr: text,
    tdsInr: text,
    note: optional(text),
    rateSource: optional(
      oneOf({
        row: true,
        nearby: true,
        viaUsdt: true,
        typed: true,
        estimate: true,
      }),
    ),
    source: oneOf({ manual: true, import: true }),
    importBatchId: optional(text),
    dedupeHash: text,
    createdAt: instant,
    updatedAt: instant,
  },
  indexes: [
    // After the order, all that Trades filters by: a search reads only this index.
    [
      'executedAt',
      'createdAt',
      'id',
      'role',
      'type',
      'label',
      'exchange',
      'coinId',
      'quantity',
      'note',
      'eventId',
    ],
    ['coinId', 'executedAt', 'createdAt', 'id'],
    ['eventId'],
  ],
};
