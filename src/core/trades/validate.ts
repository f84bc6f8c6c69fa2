import type { TradeFields, TradeType } from '../../models/trade';
import { readInstant } from '../calendar';
import { readAmount, type AmountError } from '../money';
import { UNNAMED_EXCHANGE } from './exchange';

export const TRADE_TYPES: readonly TradeType[] = [
  'buy',
  'sell',
  'transfer_in',
  'transfer_out',
];

export const isTransfer = (type: string): boolean =>
  type === 'transfer_in' || type === 'transfer_out';

export type FieldError =
  | AmountError
  | 'zero'
  | 'unknownType'
  | 'notADate'
  | 'future'
  | 'tooEarly';

export type TradeErrors = Partial<Record<keyof TradeFields, FieldError>>;

/** A trade's fields as they were typed or read. */
export type TradeInput = Omit<TradeFields, 'type'> & { type: string };

export type Validation =
  | { fields: TradeFields; errors?: undefined }
  | { fields?: undefined; errors: TradeErrors };

// No coin is older than Bitcoin, so an earlier date is a misread year.
const EARLIEST = '2009-01-01T00:00:00.000Z';

// SQLite's C interface ends a string at its first NUL.
const tidy = (text: string) =>
  (text.includes('\0') ? text.replace(/\0/g, '') : text).trim();

export const exchangeName = (typed: string): string =>
  tidy(typed) || UNNAMED_EXCHANGE;

/** The one check of a trade, for the form, imports and restores alike. */
export function validateTrade(input: TradeInput, now: string): Validation {
  let errors: TradeErrors | undefined;
  const reject = (field: keyof TradeFields, error: FieldError) => {
    (errors ??= {})[field] = error;
    return '';
  };
  const amountOf = (
    field: 'quantity' | 'priceInr' | 'feeInr' | 'tdsInr',
    blankIsZero: boolean,
  ) => {
    const reading = readAmount(input[field]);
    if (!reading.error) {
      return reading.amount;
    }
    return reading.error === 'required' && blankIsZero
      ? '0'
      : reject(field, reading.error);
  };

  const type = input.type as TradeType;
  const fields: TradeFields = {
    type,
    coinId: tidy(input.coinId) || reject('coinId', 'required'),
    symbol: tidy(input.symbol) || reject('coinId', 'required'),
    exchange: exchangeName(input.exchange),
    executedAt:
      readInstant(input.executedAt) ?? reject('executedAt', 'notADate'),
    quantity: amountOf('quantity', false),
    priceInr: amountOf('priceInr', isTransfer(type)),
    feeInr: amountOf('feeInr', true),
    tdsInr: amountOf('tdsInr', true),
    note: tidy(input.note ?? '') || undefined,
  };
  if (!TRADE_TYPES.includes(type)) {
    reject('type', 'unknownType');
  }
  if (fields.quantity === '0') {
    reject('quantity', 'zero');
  }
  if (fields.executedAt > now) {
    reject('executedAt', 'future');
  } else if (fields.executedAt && fields.executedAt < EARLIEST) {
    reject('executedAt', 'tooEarly');
  }
  return errors ? { errors } : { fields };
}
