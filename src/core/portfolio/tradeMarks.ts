import type { ChartPoint } from '../../models/market';
import type { Trade } from '../../models/trade';
import { toEpochMs, toInstant } from '../calendar';
import { entryOf } from '../collections';

// More marks than this would lie on each other.
const PLACES = 40;

export interface TradesAtPoint {
  buys: Trade[];
  sales: Trade[];
}

/** The buys and sales within a chart, by the index of the point that marks them. Both lists are oldest first. */
export function tradesByPoint(
  points: readonly ChartPoint[],
  trades: readonly Trade[],
): Map<number, TradesAtPoint> {
  const marked = new Map<number, TradesAtPoint>();
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last) {
    return marked;
  }
  const reach = (last.at - first.at) / PLACES;
  const [from, to] = [toInstant(first.at), toInstant(last.at + reach)];
  const gapTo = (index: number, at: number) =>
    Math.abs((points[index]?.at ?? Infinity) - at);

  let index = 0;
  let sharedUntil = '';
  trades.forEach(trade => {
    const { type, executedAt } = trade;
    if (
      (type !== 'buy' && type !== 'sell') ||
      executedAt < from ||
      executedAt > to
    ) {
      return;
    }
    if (executedAt > sharedUntil) {
      const at = toEpochMs(executedAt);
      while (gapTo(index + 1, at) <= gapTo(index, at)) {
        index++;
      }
      sharedUntil = toInstant(at + reach);
    }
    const here = entryOf(marked, index, () => ({ buys: [], sales: [] }));
    (type === 'buy' ? here.buys : here.sales).push(trade);
  });
  return marked;
}
