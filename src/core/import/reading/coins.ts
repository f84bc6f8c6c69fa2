import { KNOWN_COINS } from '../../coins';

export const INR = 'INR';

export interface Pair {
  base: string;
  quote: string;
}

// ISO 4217 codes, without those that a coin also goes by (RON, MNT, GEL).
const MONEY = new Set(
  `INR USD EUR GBP AED AUD CAD SGD TRY BRL JPY CHF CNY HKD NZD KRW RUB UAH ZAR
   NGN MXN ARS COP CLP IDR MYR THB PHP VND PKR BDT LKR NPR SAR QAR KWD OMR BHD
   PLN CZK HUF SEK NOK DKK ILS KES EGP KZT TWD`.split(/\s+/),
);

const MONEY_SIGNS = new Map([
  ['₹', INR],
  ['RS', INR],
  ['RS.', INR],
  ['RUPEE', INR],
  ['RUPEES', INR],
  ['INDIAN RUPEE', INR],
  ['$', 'USD'],
  ['US$', 'USD'],
  ['€', 'EUR'],
  ['£', 'GBP'],
]);

const LISTED = new Set(
  KNOWN_COINS.flatMap(({ ticker, aliases = [] }) => [ticker, ...aliases]),
);

const squeezed = (name: string) => name.toUpperCase().replace(/[^A-Z\d]/g, '');

// A later entry wins, so a coin's name comes after another's id.
const BY_NAME = new Map([
  ['POLYGON', 'POL'],
  ['TONCOIN', 'TON'],
  ['ETHER', 'ETH'],
  ['FANTOM', 'FTM'],
  ...KNOWN_COINS.map(({ id, ticker }) => [squeezed(id), ticker] as const),
  ...KNOWN_COINS.map(
    ({ name, ticker }) => [squeezed(name.replace(/\(.*/, '')), ticker] as const,
  ),
]);

// `BTC.` and `$BTC` would otherwise be coins of their own.
const STRAY_MARKS = /^['"$#*\u200b-\u200f]+|['".,;:*\u200b-\u200f]+$/g;
const NAME_AND_TICKER = /^(.+?)\s*\((.+)\)$/;
const SLASHED = /^([^/]+?)\s*\/\s*([A-Z\d₹$]+)$/;
const DASHED = /^([^/]+?)\s*[_-]\s*([A-Z\d₹$]+)$/;
// The market that filled an order may come first, as in `I-ADA_INR`.
const MARKET_CODE = /^[A-Z]+-(?=.+_)/;
const USUAL_QUOTES = [INR, 'USDT', 'USDC'];
// Coins outside the bundled table whose tickers read as a pair.
const NOT_PAIRS = new Set(['BSC-USD', 'CRVUSD', 'FRXUSD']);

/** Rupees, dollars and other state money, which are not coins. */
export const isMoney = (ticker: string): boolean => MONEY.has(ticker);

export const isKnown = (ticker: string): boolean =>
  LISTED.has(ticker) || MONEY.has(ticker);

/** `₹`, `btc`, `Bitcoin` and `Ethereum (ETH)` as tickers. Others stay as they are. */
export function tickerOf(text: string): string {
  const upper = text.toUpperCase();
  const bare = upper.replace(STRAY_MARKS, '');
  if (isKnown(bare)) {
    return bare;
  }
  const [, name, inBrackets] = NAME_AND_TICKER.exec(upper) ?? [];
  if (name && inBrackets) {
    // In `USDT (TRC20)` and `ETH (Ethereum)` the ticker comes first.
    return isKnown(name)
      ? name
      : BY_NAME.get(squeezed(name)) ?? tickerOf(inBrackets);
  }
  return MONEY_SIGNS.get(upper) ?? BY_NAME.get(squeezed(upper)) ?? upper;
}

/** Each way to cut a known quote off the end, the longest quote first. */
function cuts(text: string, isQuote: (ticker: string) => boolean) {
  const found: Pair[] = [];
  for (let at = Math.max(1, text.length - 10); at < text.length; at++) {
    if (isQuote(text.slice(at))) {
      found.push({ base: text.slice(0, at), quote: text.slice(at) });
    }
  }
  return found;
}

function separated(text: string, pattern: RegExp): Pair | undefined {
  const [, base, quote] = pattern.exec(text) ?? [];
  return base && quote
    ? { base: tickerOf(base), quote: tickerOf(quote) }
    : undefined;
}

/** Splits text that has to be a pair. `quotes` are all that its exchange has. */
export function splitPair(
  written: string,
  quotes?: readonly string[],
): Pair | undefined {
  const text = written.toUpperCase().replace(MARKET_CODE, '');
  const found = cuts(text, quotes ? quote => quotes.includes(quote) : isKnown);
  return (
    separated(text, SLASHED) ??
    separated(text, DASHED) ??
    found.find(({ base }) => isKnown(base)) ??
    found.find(({ quote }) => quote.length > 2)
  );
}

/** WETH and ETHW are coins, though W is one too. */
const isLikelyPair = ({ base, quote }: Pair) =>
  USUAL_QUOTES.includes(quote)
    ? isKnown(base) || base.length > 1
    : isKnown(base) && base.length > 1 && quote.length > 2;

/** A coin, or a pair where the text is one. Undefined where it could be either. */
export function coinOrPair(
  written: string,
): { base: string; quote?: string } | undefined {
  const base = tickerOf(written);
  if (isKnown(base) || NOT_PAIRS.has(base)) {
    return { base };
  }
  const dashed = separated(base, DASHED);
  const likely = cuts(base, isKnown).filter(isLikelyPair);
  return (
    separated(base, SLASHED) ??
    (dashed && isKnown(dashed.quote) ? dashed : undefined) ??
    likely.find(pair => isKnown(pair.base)) ??
    likely[0] ??
    (/...USD$/.test(base) ? undefined : { base })
  );
}
