import type { TradeType } from '../../models/trade';
import { add, isAboveZero, ZERO, type Decimal } from '../money';
import { isTransfer } from '../trades';
import { INR } from './cells';
import { RowFault } from './faults';
import type { CoinAmount, Fill } from './types';

// Added to the row's hash, and so part of the stored format.
export const QUOTE_SUFFIX = ':quote';
export const FEE_SUFFIX = ':fee';

/** One of the trades that a row makes, in rupees. */
export interface Leg {
  suffix: string;
  type: TradeType;
  ticker: string;
  quantity: Decimal;
  price: Decimal;
  fee: Decimal;
  tds: Decimal;
}

const leg = (
  suffix: string,
  type: TradeType,
  ticker: string,
  quantity: Decimal,
  price: Decimal,
): Leg => ({
  suffix,
  type,
  ticker,
  quantity,
  price,
  fee: ZERO,
  tds: ZERO,
});

const MAX_PLACES = 40;

/** A product of long inputs may pass the limit on a stored amount's digits. */
export const storable = (amount: Decimal): string =>
  (amount.decimalPlaces() > MAX_PLACES
    ? amount.toDecimalPlaces(MAX_PLACES)
    : amount
  ).toFixed();

/** A row as trades: its own, the other side of a swap, and the sale of a fee's coin. */
export function legsOf(
  fill: Fill,
  rateOf: (ticker: string, fill: Fill) => Decimal,
): Leg[] {
  const { type, base, quote, quantity, price, fee, tds, tdsInr } = fill;
  const rate = quote === INR || price.isZero() ? null : rateOf(quote, fill);
  const own = leg('', type, base, quantity, rate ? price.times(rate) : price);
  const legs = [own];
  if (rate && !isTransfer(type)) {
    legs.push(
      leg(
        QUOTE_SUFFIX,
        type === 'buy' ? 'sell' : 'buy',
        quote,
        quantity.times(price),
        rate,
      ),
    );
  }
  const sale = legs.find(each => each.type === 'sell') ?? own;
  const traded = legs.filter(each => !isTransfer(each.type));
  const legIn = (ticker: string) => traded.find(each => each.ticker === ticker);

  /** Takes a charge out of the coin it was paid in, and gives its rupee value. */
  function pay({ ticker, amount }: CoinAmount): Decimal {
    if (ticker === INR) {
      return amount;
    }
    const payer = legIn(ticker);
    if (!payer) {
      const coinRate = rateOf(ticker, fill);
      legs.push(leg(FEE_SUFFIX, 'sell', ticker, amount, coinRate));
      return amount.times(coinRate);
    }
    payer.quantity =
      payer.type === 'buy'
        ? payer.quantity.minus(amount)
        : payer.quantity.plus(amount);
    if (!isAboveZero(payer.quantity)) {
      throw new RowFault({ code: 'feeTooLarge' });
    }
    return amount.times(payer.price);
  }

  if (fee && !fee.amount.isZero()) {
    const bearer = legIn(fee.ticker) ?? sale;
    bearer.fee = add(bearer.fee, pay(fee));
  }
  const withheld = tds && !tds.amount.isZero() ? pay(tds) : ZERO;
  sale.tds = tdsInr && !tdsInr.isZero() ? tdsInr : withheld;
  return legs;
}
