import type { TradeFields } from '../../models/trade';

export type FormValues = Required<Omit<TradeFields, 'label'>>;

const blankIfZero = (amount = '0') => (amount === '0' ? '' : amount);

export const startingValues = (
  now: string,
  fields: Partial<TradeFields> = {},
): FormValues => ({
  type: fields.type ?? 'buy',
  coinId: fields.coinId ?? '',
  symbol: fields.symbol ?? '',
  exchange: fields.exchange ?? '',
  executedAt: fields.executedAt ?? now,
  quantity: fields.quantity ?? '',
  priceInr: fields.priceInr ?? '',
  feeInr: blankIfZero(fields.feeInr),
  tdsInr: blankIfZero(fields.tdsInr),
  note: fields.note ?? '',
});
