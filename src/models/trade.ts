export type TradeType = 'buy' | 'sell' | 'transfer_in' | 'transfer_out';

/** Makes a transfer coins that came or went, and no move between accounts. */
export type TradeLabel =
  | 'reward'
  | 'airdrop'
  | 'payment'
  | 'taxed_gift'
  | 'gift'
  | 'mined'
  | 'lost'
  | 'fee';

/** A type with its label. */
export type TradeKind =
  | TradeType
  | Exclude<TradeLabel, 'gift'>
  | 'gift_received'
  | 'gift_given';

/** A trade's part in its event. Every event has one main side. */
export type TradeRole = 'main' | 'other' | 'fee';

/** Where the rupee rate of a trade that was not in rupees came from. */
export type RateSource = 'row' | 'nearby' | 'viaUsdt' | 'typed' | 'estimate';

/** What a form, a file or a backup says about one trade. */
export interface TradeFields {
  type: TradeType;
  label?: TradeLabel;
  coinId: string;
  symbol: string;
  exchange: string;
  executedAt: string;
  quantity: string;
  priceInr: string;
  feeInr: string;
  tdsInr: string;
  note?: string;
}

/**
 * A validated trade. Its times are spelled as `toISOString` spells them, so
 * they compare as text, and its amounts are plain decimals.
 */
export interface Trade extends TradeFields {
  id: string;
  /** Shared by the trades of one swap, move or imported row. */
  eventId: string;
  role: TradeRole;
  rateSource?: RateSource;
  source: 'manual' | 'import';
  importBatchId?: string;
  dedupeHash: string;
  createdAt: string;
  updatedAt: string;
}

/** What decides a trade's place in FIFO order. */
export type TradePlace = Pick<Trade, 'executedAt' | 'createdAt' | 'id'>;
