import table from './usd-inr.json';

export const DOLLAR = 'USD';
export const USDT = 'USDT';
export const DOLLAR_COINS = [USDT, 'USDC', 'BUSD', 'FDUSD', 'TUSD', 'DAI'];

export const isInDollars = (ticker: string): boolean =>
  ticker === DOLLAR || DOLLAR_COINS.includes(ticker);

const FIRST_YEAR = Math.min(...Object.keys(table.months).map(Number));
const RATES = Object.values(table.months).flat();
const MONTHS_PAST_THE_END = 12;

/** The rupees for a dollar in a month, given as YYYY-MM. */
export function dollarRate(month: string): string | undefined {
  const place =
    (Number(month.slice(0, 4)) - FIRST_YEAR) * 12 + Number(month.slice(5)) - 1;
  return place < RATES.length + MONTHS_PAST_THE_END
    ? RATES[Math.min(place, RATES.length - 1)]
    : undefined;
}
