import type { Decimal } from '../money';

export const NO_VALUE = '—';
export const HIDDEN_RUPEES = '₹••••';
const MINUS = '−';

/** Lakh and crore commas in a plain decimal: `1234567.5` is `12,34,567.5`. */
export function groupDigits(plain: string): string {
  const [whole = '', fraction] = plain.split('.');
  const grouped = whole.replace(/\B(?=(?:\d\d)*\d{3}$)/g, ',');
  return fraction === undefined ? grouped : `${grouped}.${fraction}`;
}

export interface RupeeStyle {
  /** Show a plus on a positive amount. */
  signed?: boolean;
  /**
   * `paise` always shows two places and `trim` drops `.00`. `rupees` rounds to
   * the rupee. `price` keeps four significant digits of a small price.
   */
  precision?: 'paise' | 'trim' | 'rupees' | 'price';
}

const SIGNIFICANT_DIGITS = 4;

function placesFor(amount: Decimal, precision: RupeeStyle['precision']) {
  switch (precision) {
    case 'rupees':
      return 0;
    case 'trim':
      return amount.toDecimalPlaces(2).isInteger() ? 0 : 2;
    case 'price':
      return amount.abs().lt(1)
        ? Math.max(
            2,
            amount.toSignificantDigits(SIGNIFICANT_DIGITS).decimalPlaces(),
          )
        : 2;
    default:
      return 2;
  }
}

/** As `toFixed(places)`, which copies and rounds even what needs only zeros. */
export function toPlaces(amount: Decimal, places: number): string {
  const plain = amount.toFixed();
  const point = plain.indexOf('.');
  const missing = places - (point < 0 ? 0 : plain.length - point - 1);
  if (missing <= 0) {
    return missing === 0 ? plain : amount.toFixed(places);
  }
  return `${plain}${point < 0 ? '.' : ''}${'0'.repeat(missing)}`;
}

export function formatInr(
  amount: Decimal,
  { signed, precision }: RupeeStyle = {},
): string {
  const fixed = toPlaces(amount, placesFor(amount, precision));
  const isNegative = fixed[0] === '-';
  const sign = isNegative ? MINUS : signed ? '+' : '';
  // What rounds to zero has no sign.
  const shownSign = sign && /[1-9]/.test(fixed) ? sign : '';
  return `${shownSign}₹${groupDigits(isNegative ? fixed.slice(1) : fixed)}`;
}

/**
 * Eight places at most, or four significant digits of a smaller quantity. A
 * cut quantity ends in an ellipsis.
 */
export function formatQuantity(quantity: Decimal): string {
  const places = Math.max(8, SIGNIFICANT_DIGITS - 1 - quantity.e);
  const [whole, fraction = ''] = groupDigits(quantity.toFixed()).split('.');
  const cut = fraction.length > places ? '…' : '';
  return fraction ? `${whole}.${fraction.slice(0, places)}${cut}` : `${whole}`;
}

/** Without its sign, which an arrow or a word gives. */
export const formatPercent = (percent: number, places = 2): string =>
  `${groupDigits(Math.abs(percent).toFixed(places))}%`;

export const formatCount = (count: number): string =>
  groupDigits(String(count));
