import Decimal from 'decimal.js';

export type { Decimal };

// Wide enough that sums and products of 80-digit inputs are never rounded.
// `div` would fill all of it, so divide with `quotient` or `share`.
const Exact = Decimal.clone({
  precision: 1000,
  rounding: Decimal.ROUND_HALF_UP,
  toExpNeg: -9e15,
  toExpPos: 9e15,
});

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

export const lesser = (a: Decimal, b: Decimal): Decimal => (b.lt(a) ? b : a);

export const isAboveZero = (amount: Decimal): boolean =>
  amount.isPositive() && !amount.isZero();

export const atLeastZero = (amount: Decimal): Decimal =>
  amount.isNegative() ? ZERO : amount;

export const sumOf = <Item>(
  items: readonly Item[],
  amountOf: (item: Item) => Decimal,
): Decimal => items.reduce((total, item) => add(total, amountOf(item)), ZERO);

export const roundToPaise = (amount: Decimal): Decimal =>
  amount.decimalPlaces() <= 2 ? amount : amount.toDecimalPlaces(2);

export const roundToRupees = (amount: Decimal): Decimal =>
  amount.toDecimalPlaces(0);

const powers: Decimal[] = [];
const powerOfTen = (exponent: number): Decimal =>
  (powers[exponent] ??= new Exact(`1e${exponent}`));

/** `dividend ÷ divisor`, half up to so many places, with no double rounding. */
export const quotient = (
  dividend: Decimal,
  divisor: Decimal,
  places: number,
): Decimal =>
  dividend
    .times(powerOfTen(places + 1))
    .divToInt(divisor)
    .times(powerOfTen(-places - 1))
    .toDecimalPlaces(places);

/**
 * `total × part ÷ whole` to the paisa. Pieces cut as differences of running
 * shares always add up to the rounded total.
 */
export const share = (total: Decimal, part: Decimal, whole: Decimal): Decimal =>
  total.isZero() ? ZERO : quotient(total.times(part), whole, 2);

/** `part` as a percentage of `whole`, for display; null when there is no whole. */
export const percentOf = (part: Decimal, whole: Decimal): number | null =>
  whole.isZero() ? null : quotient(part.times(100), whole, 4).toNumber();
