import type { Summaries } from '../../models/summary';
import { tradeCount } from '../trades';

/** What a cheap phone's memory allows, with or without Pro. */
export const MAX_TRADES = 200_000;

/** What is stored already is never refused, however much it is. */
export const passesSizeLimit = (coins: Summaries, added: number): boolean =>
  added > 0 && tradeCount(coins) + added > MAX_TRADES;
