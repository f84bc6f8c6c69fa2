import { isKnown, tickerOf } from './coins';

const ZONE = /\((?:in)?(?:utc|gmt|ist)[^)]*\)$|(?:in)?(?:utc|ist)$/;
const UNIT =
  /^(.*?\S)(?:\s*[([]\s*(?:in\s+)?([^\s)\]]+)\s*[)\]]|(?:\s+in)?[\s_]+(\S+)|(INR|USDT?|₹))$/i;
// Capitals in brackets are a ticker, but for those that traders use as words.
const TICKER =
  /^(?!(?:GST|TDS|AVG|NET|GROSS|INCL|EXCL|LTP|EACH)$)[A-Z\d]{2,10}$/;
const RATE_OR_FOOTNOTE = /\([\d.]+%\)$|[¹²³]$/;
const USUAL_UNIT = /^(?:INR|USD[TC]?|EUR|GBP|AED|BTC|ETH|BNB)$/;

/** A heading without what does not tell it apart. */
export const columnKey = (name: string): string =>
  name.replace(/[\s*_\ufeff]/g, '').toLowerCase();

/** Equal for files with the same columns, in any order. */
export const headerKey = (header: readonly string[]): string =>
  header.map(columnKey).filter(Boolean).sort().join('|');

/** A key without its zone, its rate (`TDS (1%)`) or a footnote's mark. */
export const bareKey = (key: string): string =>
  key.replace(ZONE, '').replace(RATE_OR_FOOTNOTE, '');

/** `Price (USDT)`, `Total in ₹` and `fee_inr`, as a key and a currency. */
export function withUnit(
  name: string,
): { key: string; unit: string } | undefined {
  const [, rest, inBrackets, word, glued] = UNIT.exec(name) ?? [];
  const written = inBrackets ?? word ?? glued;
  if (!rest || !written) {
    return undefined;
  }
  const unit = tickerOf(written);
  const isUnit = inBrackets
    ? (isKnown(unit) && unit.length > 2) || TICKER.test(written)
    : USUAL_UNIT.test(unit);
  return isUnit ? { key: columnKey(rest), unit } : undefined;
}
