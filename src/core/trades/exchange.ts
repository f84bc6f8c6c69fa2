/** Coins in transit, or in the user's own wallet. */
export const OFF_EXCHANGE = 'Off exchange';
export const UNNAMED_EXCHANGE = 'Other';

/** Spellings that differ only in case or spaces are one exchange. */
export const exchangeKey = (name: string): string =>
  name.replace(/\s/g, '').toLowerCase();

export const OFF_EXCHANGE_KEY = exchangeKey(OFF_EXCHANGE);
