import { KNOWN_COINS, unlistedCoinId } from '../src/core/coins';
import { replay } from '../src/core/fifo';
import { EMPTY_TABLES } from '../src/core/schema';
import { manualTrade, sortTrades, validateTrade } from '../src/core/trades';
import { finish } from '../src/core/work';

const ENTERED = '2030-01-01T00:00:00.000Z';

/**
 * A trade's input from a line such as `2025-05-01 buy 1 ETH 100000`, with any
 * other fields beside it. The time is 10:00 in India unless the date gives one.
 */
export function input(line, fields = {}) {
  const [date, type, quantity, symbol, priceInr = '0'] = line.split(/\s+/);
  const coinId =
    KNOWN_COINS.find(coin => coin.ticker === symbol)?.id ??
    unlistedCoinId(symbol);
  const executedAt = `${date.includes('T') ? date : `${date}T10:00`}+05:30`;
  return {
    type,
    coinId,
    symbol,
    exchange: 'WazirX',
    executedAt,
    quantity,
    priceInr,
    feeInr: '0',
    tdsInr: '0',
    ...fields,
  };
}

let made = 0;

export function trade(line, fields) {
  const checked = validateTrade(input(line, fields), null);
  if (checked.errors) {
    throw new Error(`${line}: ${JSON.stringify(checked.errors)}`);
  }
  return manualTrade(
    checked.fields,
    `t${String(++made).padStart(6, '0')}`,
    ENTERED,
  );
}

export const booksOf = trades => finish(replay(finish(sortTrades(trades))));

/** What reports are made from, with every coin loaded. */
export function reportLedger(trades, tables) {
  const books = booksOf(trades);
  return { coins: books, books, tables: { ...EMPTY_TABLES, ...tables } };
}
