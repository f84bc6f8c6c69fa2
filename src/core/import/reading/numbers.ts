import { readAmount, type AmountError } from '../../money';
import { tickerOf } from './coins';

/** A number as a cell writes it. */
export interface Measure {
  amount: string;
  /** The currency or coin written beside it. */
  unit?: string;
  isNegative?: boolean;
  error?: undefined;
}

const DECORATED =
  /^([-−+]?)\s*(₹|RS\.?|INR|[A-Z]{0,2}\$|€|£)?\s*([-−]?)([\d.,]+(?:E[+-]?\d+)?)\s*(₹|\$|€|£|RS\.?|\/-|[A-Z][A-Z\d]*|\s\d+[A-Z]+)?$/;
const LONGEST_TEXT = 200;

const isDigit = (code: number) => code >= 48 && code <= 57;

/**
 * Whether the text is an amount in its one plain spelling, as most cells are.
 * Hermes answers this in half the time that a pattern takes.
 */
export function isPlain(text: string): boolean {
  const first = text[0]!;
  const last = text[text.length - 1]!;
  return (
    text === '0' ||
    (text.length < 40 &&
      (first === '0' ? text[1] === '.' : first > '0' && first <= '9') &&
      (last === '0' ? !text.includes('.') : last > '0' && last <= '9') &&
      +text > 0 &&
      !text.includes('e') &&
      !text.includes('E'))
  );
}

/** `tickers` may be glued on, and come first: `5.01INCH` is 5.0 of 1INCH. */
export function readMeasure(
  text: string,
  tickers: readonly string[],
): Measure | { error: AmountError } {
  if (
    isDigit(text.charCodeAt(0)) &&
    isDigit(text.charCodeAt(text.length - 1))
  ) {
    const plain = readAmount(text);
    if (plain.error !== 'notANumber') {
      return plain;
    }
  }
  const upper = text.toUpperCase();
  for (const unit of tickers) {
    if (upper.endsWith(unit) && isDigit(text.charCodeAt(0))) {
      const glued = readAmount(text.slice(0, -unit.length));
      if (!glued.error) {
        return { amount: glued.amount, unit };
      }
    }
  }
  const match = text.length > LONGEST_TEXT ? null : DECORATED.exec(upper);
  const reading = readAmount(match?.[4] ?? text);
  if (reading.error || !match) {
    return reading;
  }
  const sign = match[1]! + match[3]!;
  const unit = (match[2] ?? match[5])?.trim();
  return {
    amount: reading.amount,
    unit: unit?.endsWith('$')
      ? '$'
      : unit === '/-'
      ? 'INR'
      : unit && tickerOf(unit),
    isNegative: sign !== '' && sign !== '+' && reading.amount !== '0',
  };
}

/** `$` stands for any dollar, and for the coins that track one. */
export const isUnitOf = (unit: string, ticker: string): boolean =>
  unit === ticker || (unit === '$' && /USD|^DAI$|^..D$/.test(ticker));

/** How many places the text shows: 2 for `0.00`. */
export const placesShown = (text: string): number =>
  /\de/i.test(text)
    ? Infinity
    : /\.(\d+)/.exec(text.replace(/^rs\./i, ''))?.[1]?.length ?? 0;
