export const TRANSACTION_HISTORY = 'binance-transactions';

/** What Binance's reports but the Transaction History have in common. */
export const REPORT = { yearFirst: true, overlaps: [TRANSACTION_HISTORY] };

export const DATE = ['Date', 'Time'];
