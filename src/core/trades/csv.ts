import type { Trade } from '../../models/trade';
import { INDIA_OFFSET, wallClock } from '../calendar';
import { entryOf } from '../collections';
import { writeCsv } from '../format/csv';
import { GENERIC_HEADER } from '../import/presets/generic';
import type { Work } from '../work';

// An import reads BTT and LUNA by date. These spellings mean one coin always.
const UNDATED_TICKERS = new Map([
  ['bittorrent', 'BTTC'],
  ['terra-luna', 'LUNC'],
]);

// An import would split FRXUSD into a coin and a quote, unless one is named.
const ENDS_LIKE_PAIR = /.(?:INR|USD[TC]?|[_-]BTC|[_-]ETH)$/;

/** One ticker for each coin: a second coin called ABC becomes ABC.2. */
function createTickerNamer() {
  const byCoin = new Map<string, string>();
  const uses = new Map<string, number>();
  return ({ coinId, symbol }: Trade) =>
    entryOf(byCoin, coinId, () => {
      const ticker = UNDATED_TICKERS.get(coinId) ?? symbol.toUpperCase();
      const count = (uses.get(ticker) ?? 0) + 1;
      uses.set(ticker, count);
      if (count > 1) {
        return `${ticker}.${count}`;
      }
      return ENDS_LIKE_PAIR.test(ticker) ? `${ticker}/INR` : ticker;
    });
}

const dateCell = (instant: string) =>
  wallClock(instant).replace('T', ' ').replace('.000', '') + INDIA_OFFSET;

/** Trades in FIFO order as a Generic file, so that ties import in that order. */
export function writeTradesCsv(trades: readonly Trade[]): Work<string> {
  const tickerOf = createTickerNamer();
  return writeCsv([...GENERIC_HEADER], trades, trade => [
    dateCell(trade.executedAt),
    trade.type,
    tickerOf(trade),
    trade.exchange,
    trade.quantity,
    trade.priceInr,
    trade.feeInr,
    trade.tdsInr,
    trade.note ?? '',
  ]);
}
