import { decimal } from './money';

export type AmountError =
  | 'required'
  | 'notANumber'
  | 'ambiguousComma'
  | 'negative'
  | 'tooManyDigits';

export type AmountReading =
  | { amount: string; error?: undefined }
  | { error: AmountError };

// At most 40 digits on either side of the point.
const CANONICAL = /^(?:0|[1-9]\d{0,39})(?:\.\d{0,39}[1-9])?$/;
// Exchanges pad nearly every cell with zeros, so that spelling is read directly.
const PADDED = /^(0|[1-9]\d{0,39})(?:\.|(\.\d{0,39}[1-9]))0{1,40}$/;
const RUPEE_MARK = /^([+-]?)(?:₹|rs\.?|inr)|(?:₹|inr|\/-)$/gi;
const NUMBER = /^([+-]?)([\d,]*)(?:\.(\d*))?(?:e([+-]?\d+))?$/i;
const GROUPED = /^[1-9]\d?(?:,\d\d)*,\d{3}$|^[1-9]\d{0,2}(?:,\d{3})+$/;
const LONGEST_TEXT = 200;

/**
 * Reads an amount as people type it (`₹50,00,000`, `1.98e-6`) into its one
 * plain spelling. A comma that is not Indian or Western grouping is an error,
 * since it may be a decimal comma.
 */
export function readAmount(text: string): AmountReading {
  if (CANONICAL.test(text)) {
    return { amount: text };
  }
  const padded = PADDED.exec(text);
  if (padded) {
    return { amount: padded[1] + (padded[2] ?? '') };
  }
  const trimmed = text.trim();
  if (trimmed === '') {
    return { error: 'required' };
  }
  if (trimmed.length > LONGEST_TEXT) {
    return { error: 'tooManyDigits' };
  }
  const bare = trimmed.replace(RUPEE_MARK, '$1').trim();
  const [, sign, whole = '', fraction = '', exponent = '0'] =
    NUMBER.exec(bare) ?? [];
  if (whole + fraction === '') {
    return {
      error: /^\d[\d.]*,\d+$/.test(bare) ? 'ambiguousComma' : 'notANumber',
    };
  }
  if (whole.includes(',') && !GROUPED.test(whole)) {
    return { error: 'ambiguousComma' };
  }
  if (Math.abs(Number(exponent)) > LONGEST_TEXT) {
    return { error: 'tooManyDigits' };
  }
  const amount = decimal(
    `0${whole.replace(/,/g, '')}.${fraction}0e${exponent}`,
  ).toFixed();
  if (sign === '-' && amount !== '0') {
    return { error: 'negative' };
  }
  return CANONICAL.test(amount) ? { amount } : { error: 'tooManyDigits' };
}
