import fnv from 'fnv-plus';
import type { Trade, TradeFields } from '../../models/trade';
import { exchangeKey } from './exchange';

/** A row as its source gives it, with amounts as `readAmount` spells them. */
export interface RowIdentity
  extends Pick<
    TradeFields,
    'exchange' | 'executedAt' | 'symbol' | 'type' | 'quantity'
  > {
  price: string;
  /** The ticker that the price is in. */
  quote: string;
}

/** Part of the stored format: changing it would make old imports look new. */
export const dedupeHash = (row: RowIdentity): string =>
  fnv.fast1a64utf(
    [
      exchangeKey(row.exchange),
      row.executedAt.slice(0, 19),
      row.symbol.toUpperCase(),
      row.type,
      row.quantity,
      row.price,
      row.quote === 'INR' ? '' : row.quote,
    ].join('|'),
  );

const hashOf = (fields: TradeFields) =>
  dedupeHash({ ...fields, price: fields.priceInr, quote: 'INR' });

export type TradeOrigin = Omit<Trade, keyof TradeFields>;

/** Builds every trade with one shape, which keeps property reads fast. */
export const toTrade = (fields: TradeFields, origin: TradeOrigin): Trade => ({
  id: origin.id,
  eventId: origin.eventId,
  role: origin.role,
  type: fields.type,
  label: fields.label ?? undefined,
  coinId: fields.coinId,
  symbol: fields.symbol,
  exchange: fields.exchange,
  executedAt: fields.executedAt,
  quantity: fields.quantity,
  priceInr: fields.priceInr,
  feeInr: fields.feeInr,
  tdsInr: fields.tdsInr,
  note: fields.note ?? undefined,
  rateSource: origin.rateSource ?? undefined,
  source: origin.source,
  importBatchId: origin.importBatchId ?? undefined,
  dedupeHash: origin.dedupeHash,
  createdAt: origin.createdAt,
  updatedAt: origin.updatedAt,
});

export const manualTrade = (
  fields: TradeFields,
  id: string,
  now: string,
): Trade =>
  toTrade(fields, {
    id,
    eventId: id,
    role: 'main',
    source: 'manual',
    dedupeHash: hashOf(fields),
    createdAt: now,
    updatedAt: now,
  });

/** An imported trade keeps its hash, so that its row never looks new again. */
export const editedTrade = (
  trade: Trade,
  fields: TradeFields,
  now: string,
): Trade =>
  toTrade(fields, {
    ...trade,
    dedupeHash: trade.source === 'import' ? trade.dedupeHash : hashOf(fields),
    updatedAt: now,
  });
