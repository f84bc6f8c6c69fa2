import type { Move } from '../../models/book';
import type { Trade } from '../../models/trade';
import { DAY_MS, shiftInstant, toEpochMs } from '../calendar';
import { decimal, type Decimal } from '../money';
import { placeIn } from '../sort';
import { compareTrades, exchangeKey, kindOf } from '../trades';
import { eachOf, stage, type Work } from '../work';

const OUTS_EACH_SIDE = 20;
const LEAST_ARRIVED = decimal('0.8');

/** How far back a change can alter pairs: to an in a day before it, and that one's out. */
export const PAIRING_REACH_MS = 2 * DAY_MS;

interface Half {
  trade: Trade;
  at: number;
  exchange: string;
  quantity: Decimal;
}

const halfOf = (trade: Trade): Half => ({
  trade,
  at: toEpochMs(trade.executedAt),
  exchange: exchangeKey(trade.exchange),
  quantity: decimal(trade.quantity),
});

/** The smallest shortfall, then the nearest, then the earlier. */
function bestOut(arrival: Half, outs: Half[], paired: ReadonlySet<Trade>) {
  const distance = (out: Half) => Math.abs(out.at - arrival.at);
  let best: Half | undefined;
  for (const out of outs) {
    const isBetter =
      distance(out) <= DAY_MS &&
      out.exchange !== arrival.exchange &&
      !paired.has(out.trade) &&
      out.quantity.gte(arrival.quantity) &&
      (!best ||
        (out.quantity.comparedTo(best.quantity) ||
          distance(out) - distance(best)) < 0);
    if (isBetter) {
      best = out;
    }
  }
  // Any other that could pair sent more, so an even smaller part of it arrived.
  return best?.quantity.times(LEAST_ARRIVED).lte(arrival.quantity)
    ? best
    : undefined;
}

export interface Pairing {
  /** Every move, in the order of its arrival. */
  moves: Move[];
  /** The move of each half from `start` on. */
  byHalf: Map<Trade, Move>;
}

/** Pairs one coin's transfers. Those that arrived before `start` keep their earlier pairs. */
export function* pairTransfers(
  trades: readonly Trade[],
  start: number,
  earlier: readonly Move[],
): Work<Pairing> {
  const first = trades[start]!;
  const since = shiftInstant(first.executedAt, -PAIRING_REACH_MS);
  const moves = earlier.slice(
    0,
    placeIn(earlier, ({ arrived }) => compareTrades(arrived, first) < 0),
  );
  const byHalf = new Map<Trade, Move>();
  const paired = new Set<Trade>();
  const note = (move: Move) => {
    byHalf.set(move.sent, move).set(move.arrived, move);
    paired.add(move.sent);
  };
  moves
    .slice(placeIn(moves, ({ arrived }) => arrived.executedAt < since))
    .forEach(note);

  const outs: Half[] = [];
  const arrivals: { trade: Trade; outsBefore: number }[] = [];
  const from = placeIn(trades, ({ executedAt }) => executedAt < since);
  const collect = (trade: Trade, index: number) => {
    const { effect } = kindOf(trade);
    if (effect === 'departs') {
      outs.push(halfOf(trade));
    } else if (effect === 'arrives' && from + index >= start) {
      arrivals.push({ trade, outsBefore: outs.length });
    }
  };
  yield* stage(eachOf(trades.slice(from), collect), 0, 0);

  yield* eachOf(arrivals, ({ trade, outsBefore }) => {
    const near = outs.slice(
      Math.max(0, outsBefore - OUTS_EACH_SIDE),
      outsBefore + OUTS_EACH_SIDE,
    );
    const out = bestOut(halfOf(trade), near, paired);
    if (out) {
      const move = { sent: out.trade, arrived: trade };
      moves.push(move);
      note(move);
    }
  });
  return { moves, byHalf };
}
