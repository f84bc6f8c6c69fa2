import type { Problem } from '../../models/book';
import type { TradeFields } from '../../models/trade';
import { toEpochMs, toInstant } from '../calendar';
import { decimal, quotient } from '../money';
import { OFF_EXCHANGE, validateTrade, type FieldError } from '../trades';

const JUST_BEFORE_MS = 1;
// Enough that price × quantity gives the value back to the paisa.
const PRICE_PLACES = 24;

/** The buy that a problem lacks, at ₹0. Dated just before it, so that earlier sales keep their lots. */
export const missingBuy = ({ trade, quantity }: Problem): TradeFields => ({
  type: 'buy',
  coinId: trade.coinId,
  symbol: trade.symbol,
  // A transfer in draws on what is off exchange.
  exchange: trade.type === 'transfer_in' ? OFF_EXCHANGE : trade.exchange,
  executedAt: toInstant(toEpochMs(trade.executedAt) - JUST_BEFORE_MS),
  quantity: quantity.toFixed(),
  priceInr: '0',
  feeInr: '0',
  tdsInr: '0',
});

/** The coin given for the missing one, as typed. */
export interface Conversion {
  coinId: string;
  symbol: string;
  quantity: string;
  valueInr: string;
  executedAt: string;
}

export type ConversionErrors = Partial<
  Record<keyof Conversion, FieldError | 'sameCoin' | 'tooLate'>
>;

/** A conversion as a sale and a buy of the same value. */
export function convert(
  problem: Problem,
  { valueInr, ...given }: Conversion,
  now: string,
):
  | { trades: TradeFields[]; errors?: undefined }
  | { trades?: undefined; errors: ConversionErrors } {
  const buy = missingBuy(problem);
  const { fields, errors } = validateTrade(
    { ...buy, ...given, type: 'sell', priceInr: valueInr },
    now,
  );
  if (errors) {
    const { priceInr, ...others } = errors;
    return { errors: priceInr ? { ...others, valueInr: priceInr } : others };
  }
  if (fields.coinId === buy.coinId) {
    return { errors: { coinId: 'sameCoin' } };
  }
  if (fields.executedAt >= problem.trade.executedAt) {
    return { errors: { executedAt: 'tooLate' } };
  }
  const priced = (trade: TradeFields): TradeFields => ({
    ...trade,
    executedAt: fields.executedAt,
    priceInr: quotient(
      decimal(fields.priceInr),
      decimal(trade.quantity),
      PRICE_PLACES,
    ).toFixed(),
  });
  return { trades: [priced(fields), priced(buy)] };
}
