import Decimal from 'decimal.js';

export type { Decimal };

// Wide enough that sums and products of 80-digit inputs are never rounded.
// `div` would fill all of it, so divide with `quotient` or `share`.
const PRECISION = 1000;

const Exact = Decimal.set({
  precision: PRECISION,
  rounding: Decimal.ROUND_HALF_UP,
  toExpNeg: -9e15,
  toExpPos: 9e15,
});

// decimal.js allows direct assignment, which is far cheaper than `set`.
const context: { precision: number; rounding: number } = Exact;

export const ZERO = new Exact(0);

/** Takes text only, so that no amount comes in through a float. */
export const decimal = (text: string): Decimal =>
  text === '0' ? ZERO : new Exact(text);

/** A provider's price, which arrives as a JSON number. */
export const fromQuote = (price: number): Decimal => new Exact(price);

/** Adding zero is common, and decimal.js would copy both sides for it. */
export const add = (a: Decimal, b: Decimal): Decimal =>
  b.isZero() ? a : a.isZero() ? b : a.plus(b);

export const subtract = (a: Decimal, b: Decimal): Decimal =>
  b.isZero() ? a : a.minus(b);

export const isAboveZero = (amount: Decimal): boolean =>
  amount.isPositive() && !amount.isZero();

/** For amounts other than zero. Their exponents mostly decide it, with no copy. */
export const isLargerInSize = (a: Decimal, b: Decimal): boolean =>
  a.e === b.e ? a.abs().gt(b.abs()) : a.e > b.e;

export const atLeastZero = (amount: Decimal): Decimal =>
  amount.isNegative() ? ZERO : amount;

export const sumOf = <Item>(
  items: readonly Item[],
  amountOf: (item: Item) => Decimal,
): Decimal => items.reduce((total, item) => add(total, amountOf(item)), ZERO);

export const roundToPaise = (amount: Decimal): Decimal =>
  amount.isZero() || amount.decimalPlaces() <= 2
    ? amount
    : amount.toDecimalPlaces(2);

export const roundToRupees = (amount: Decimal): Decimal =>
  amount.toDecimalPlaces(0);

/** `dividend ÷ divisor`, half up to so many places, with no double rounding. */
export function quotient(
  dividend: Decimal,
  divisor: Decimal,
  places: number,
): Decimal {
  // Cut off below the digit that decides the rounding, then round once.
  context.precision = Math.max(1, dividend.e - divisor.e + places + 2 || 1);
  context.rounding = Decimal.ROUND_DOWN;
  const cut = dividend.div(divisor);
  context.precision = PRECISION;
  context.rounding = Decimal.ROUND_HALF_UP;
  return cut.toDecimalPlaces(places);
}

/**
 * `total × part ÷ whole` to the paisa. Pieces cut as differences of running
 * shares always add up to the rounded total.
 */
export const share = (total: Decimal, part: Decimal, whole: Decimal): Decimal =>
  total.isZero() ? ZERO : quotient(total.times(part), whole, 2);

/** `part` as a percentage of `whole`, for display; null when there is no whole. */
export const percentOf = (part: Decimal, whole: Decimal): number | null =>
  whole.isZero() ? null : quotient(part.times(100), whole, 4).toNumber();
