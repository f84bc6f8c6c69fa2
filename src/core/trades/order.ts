import type { Trade, TradePlace } from '../../models/trade';
import { compareText } from '../collections';
import { sortInSteps } from '../sort';
import type { Work } from '../work';

export const compareTrades = (a: TradePlace, b: TradePlace): number =>
  compareText(a.executedAt, b.executedAt) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

export const sortTrades = (trades: readonly Trade[]): Work<Trade[]> =>
  sortInSteps(trades, compareTrades);
