import type { TradeFields } from '../../models/trade';
import { decimal, readAmount, type Decimal } from '../money';

type Priced = Pick<TradeFields, 'quantity' | 'priceInr'>;

/** Quantity × price, before the fee. */
export const tradeValue = ({ quantity, priceInr }: Priced): Decimal =>
  decimal(quantity).times(decimal(priceInr));

/** The same from a form's text, once both amounts can be read. */
export function typedValue(typed: Priced): Decimal | undefined {
  const quantity = readAmount(typed.quantity);
  const price = readAmount(typed.priceInr);
  return quantity.error || price.error
    ? undefined
    : tradeValue({ quantity: quantity.amount, priceInr: price.amount });
}
