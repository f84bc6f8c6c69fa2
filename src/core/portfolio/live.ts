import { allocate } from './allocation';
import {
  dayMove,
  holdingOf,
  totalsOf,
  type Position,
  type Prices,
} from './valuation';

/** Every figure of the portfolio that moves with prices. It replays nothing. */
export function livePortfolio(positions: readonly Position[], prices: Prices) {
  const holdings = positions.map(position => holdingOf(position, prices));
  return {
    holdings,
    ...totalsOf(holdings),
    allocation: allocate(holdings),
    move: dayMove(holdings),
  };
}
