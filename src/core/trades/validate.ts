import type { TradeFields } from '../../models/trade';
import { readInstant } from '../calendar';
import { decimal, readAmount, type AmountError } from '../money';
import { UNNAMED_EXCHANGE } from './exchange';
import { findKind, KINDS, TRADE_TYPES } from './kinds';
import { tradeValue } from './value';

export type FieldError =
  | AmountError
  | 'zero'
  | 'unknownType'
  | 'unknownLabel'
  | 'aboveValue'
  | 'notADate'
  | 'future'
  | 'tooEarly';

export type TradeErrors = Partial<Record<keyof TradeFields, FieldError>>;

/** A trade's fields as they were typed or read. */
export type TradeInput = Omit<TradeFields, 'type' | 'label'> & {
  type: string;
  label?: string;
};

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

const CHARGES = ['feeInr', 'tdsInr'] as const;

function chargesAboveValue(sale: TradeFields) {
  // Nearly every charge is far below, which floats show at a tenth of the cost.
  const surelyBelow = Number(sale.quantity) * Number(sale.priceInr) * 0.99;
  const charged = CHARGES.filter(charge => Number(sale[charge]) > surelyBelow);
  const value = charged.length > 0 && tradeValue(sale);
  return charged.filter(charge => value && decimal(sale[charge]).gt(value));
}

/**
 * The one check of a trade, for the form, imports and restores alike. A restore
 * passes no time, and takes whatever an earlier version or another clock stored.
 */
export function validateTrade(
  input: TradeInput,
  now: string | null,
): Validation {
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

  const kind = findKind(input.type, input.label || undefined);
  const { type, label, price } = kind ?? KINDS.buy;
  const fields: TradeFields = {
    type,
    label,
    coinId: tidy(input.coinId) || reject('coinId', 'required'),
    symbol: tidy(input.symbol) || reject('coinId', 'required'),
    exchange: exchangeName(input.exchange),
    executedAt:
      readInstant(input.executedAt) ?? reject('executedAt', 'notADate'),
    quantity: amountOf('quantity', false),
    priceInr: amountOf('priceInr', price !== 'required'),
    feeInr: amountOf('feeInr', true),
    tdsInr: amountOf('tdsInr', true),
    note: tidy(input.note ?? '') || undefined,
  };
  if (!TRADE_TYPES.some(known => known === input.type)) {
    reject('type', 'unknownType');
  } else if (!kind) {
    reject('label', 'unknownLabel');
  }
  if (fields.quantity === '0') {
    reject('quantity', 'zero');
  }
  if (now !== null && fields.executedAt > now) {
    reject('executedAt', 'future');
  } else if (fields.executedAt && fields.executedAt < EARLIEST) {
    reject('executedAt', 'tooEarly');
  }
  if (now !== null && !errors && type === 'sell') {
    chargesAboveValue(fields).forEach(charge => reject(charge, 'aboveValue'));
  }
  return errors ? { errors } : { fields };
}
