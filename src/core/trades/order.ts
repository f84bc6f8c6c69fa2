import type { Trade } from '../../models/trade';
import { compareText } from '../collections';
import type { Work } from '../work';

export const compareTrades = (a: Trade, b: Trade): number =>
  compareText(a.executedAt, b.executedAt) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

/** Two lists in FIFO order as one. */
export function mergeTrades(a: readonly Trade[], b: readonly Trade[]): Trade[] {
  if (
    a.length === 0 ||
    b.length === 0 ||
    compareTrades(a[a.length - 1]!, b[0]!) < 0
  ) {
    return a.concat(b);
  }
  const merged: Trade[] = [];
  let inA = 0;
  let inB = 0;
  while (inA < a.length && inB < b.length) {
    merged.push(compareTrades(a[inA]!, b[inB]!) <= 0 ? a[inA++]! : b[inB++]!);
  }
  return merged.concat(a.slice(inA), b.slice(inB));
}

const SORTED_AT_ONCE = 1000;

/** FIFO order, as a merge sort so that a long list can pause. */
export function* sortTrades(trades: readonly Trade[]): Work<Trade[]> {
  function* sortRange(start: number, end: number): Work<Trade[]> {
    if (end - start <= SORTED_AT_ONCE) {
      return trades.slice(start, end).sort(compareTrades);
    }
    const middle = Math.floor((start + end) / 2);
    const left = yield* sortRange(start, middle);
    const right = yield* sortRange(middle, end);
    yield end / trades.length;
    return mergeTrades(left, right);
  }
  return yield* sortRange(0, trades.length);
}
