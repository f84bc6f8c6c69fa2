import type { Summaries } from '../../models/summary';
import { KNOWN_COINS, unlistedCoinId } from '../coins';

const TICKER = /^[A-Z0-9$][A-Z0-9$._-]{0,19}$/;

/**
 * The unlisted coin for a typed ticker. There is none for a ticker that the
 * ledger or the bundled table knows, since that would split one coin in two.
 */
export function newUnlistedCoin(typed: string, coins: Summaries) {
  const symbol = typed.trim().toUpperCase();
  const isTaken =
    Array.from(coins.values()).some(
      coin => coin.symbol.toUpperCase() === symbol,
    ) ||
    KNOWN_COINS.some(
      coin => coin.ticker === symbol || coin.aliases?.includes(symbol),
    );
  return TICKER.test(symbol) && !isTaken
    ? { coinId: unlistedCoinId(symbol), symbol, name: symbol }
    : undefined;
}
