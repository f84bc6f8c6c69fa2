import type { Summaries } from '../../models/summary';

export const tradeCount = (coins: Summaries): number =>
  Array.from(coins.values()).reduce((sum, coin) => sum + coin.tradeCount, 0);
