import { decimal, quotient } from '../../money';
import type { Cells } from './cells';
import { INR } from './coins';
import { placesShown } from './numbers';
import type { Fill } from './types';

const TOLERANCE = 0.03;
const SIGNIFICANT_DIGITS = 20;
const MOST_PLACES = 40;
const RATE_PLACES = 8;

/** `total ÷ quantity`, with digits enough to give the total back. */
export function priceFrom(total: string, quantity: string): string {
  const dividend = decimal(total);
  const divisor = decimal(quantity);
  const places = SIGNIFICANT_DIGITS - (dividend.e - divisor.e);
  return quotient(
    dividend,
    divisor,
    Math.max(0, Math.min(places, MOST_PLACES)),
  ).toFixed();
}

/** The rate that makes `amount` of a coin worth `value`. None where either is zero. */
export function rateFrom(
  ticker: string,
  amount: string | undefined,
  value: string | undefined,
  currency = INR,
): Fill['rate'] {
  const price =
    amount && value && amount !== '0'
      ? quotient(decimal(value), decimal(amount), RATE_PLACES).toFixed()
      : '0';
  return price === '0' ? undefined : { ticker, price, currency };
}

// Floats only compare here: no amount that is kept passes through one.
function chargesInQuote({ fees, tds, tdsInr, base, quote, price }: Fill) {
  return (tds ? [...fees, tds] : fees).reduce(
    (sum, { ticker, amount }) =>
      sum +
      Number(amount) *
        (ticker === quote ? 1 : ticker === base ? Number(price) : 0),
    quote === INR && !tds ? Number(tdsInr ?? 0) : 0,
  );
}

const halfOfLastPlace = (text: string) => 10 ** -placesShown(text) / 2;

/**
 * Checks the fill's price against its total. The total gives the price only
 * where that is blank, or was rounded away.
 */
export function checkTotal<Own extends string>(
  cells: Cells<Own>,
  fill: Fill,
  total: string,
  field: Own | 'total' | 'quantity' = 'total',
): void {
  const { quantity, price } = fill;
  if (price !== undefined) {
    const gap = Math.abs(Number(quantity) * Number(price) - Number(total));
    const slack = Number(total) * TOLERANCE;
    if (
      gap <= slack ||
      (price !== '0' && gap <= slack + chargesInQuote(fill))
    ) {
      return;
    }
    const each = Number(total) / Number(quantity);
    const wasRounded =
      total !== '0' &&
      Math.abs(each - Number(price)) <= halfOfLastPlace(cells.text('price'));
    if (!wasRounded) {
      // A total of a few paise shows too few places to agree within the tolerance.
      return gap <= Math.min(halfOfLastPlace(cells.text(field)), 0.005)
        ? undefined
        : cells.reject(field, 'totalDisagrees');
    }
    fill.version1 = { ...asVersion1(fill), price };
  }
  fill.price = priceFrom(total, quantity);
  fill.total = total;
}

export const asVersion1 = (fill: Fill): NonNullable<Fill['version1']> =>
  fill.version1 ?? {
    at: fill.time.at,
    base: fill.base,
    quote: fill.quote,
    price: fill.price ?? '0',
  };
