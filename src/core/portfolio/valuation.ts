import type { Quote } from '../../models/market';
import type { CoinSummary, Summaries } from '../../models/summary';
import { compareText } from '../collections';
import { openBooks, unitCost } from '../fifo';
import { moveOf } from '../market/quotes';
import {
  roundToPaise,
  roundToRupees,
  subtract,
  sumOf,
  ZERO,
  type Decimal,
} from '../money';

export interface Prices {
  /** The live price, or else the user's own. */
  priceOf(coinId: string): Decimal | null;
  quoteOf(coinId: string): Quote | undefined;
}

/** An open coin, with floats of its figures: shares, ranks and percentages need no more. */
export interface Position {
  coin: CoinSummary;
  cost: number;
  /** The part of it on each exchange, by exchange key. */
  parts: [string, number][];
}

/** Worked out once for a ledger, so that a price tick does only what prices change. */
export const positionsOf = (coins: Summaries): Position[] =>
  openBooks(coins).map(coin => ({
    coin,
    cost: coin.cost.toNumber(),
    parts: Array.from(coin.balances, ([key, balance]) => [
      key,
      balance.toNumber() / coin.quantity.toNumber(),
    ]),
  }));

/** What is left of one coin. With no price, its worth is unknown, not zero. */
export interface Holding {
  position: Position;
  value: Decimal | null;
  /** The value as a float. */
  worth: number | null;
  /** Also null when the coins cost nothing. */
  gainPercent: number | null;
  dayPercent: number | null;
}

/** The cost of one coin over the open lots, fees included. */
export const averageCost = (coin: CoinSummary): Decimal | null =>
  coin.quantity.isZero() ? null : unitCost(coin.cost, coin.quantity);

export const valueAt = (
  quantity: Decimal,
  price: Decimal | null,
): Decimal | null => price && roundToPaise(quantity.times(price));

export const unrealizedAt = (
  coin: CoinSummary,
  price: Decimal | null,
): Decimal | null =>
  price && subtract(valueAt(coin.quantity, price)!, coin.cost);

export function holdingOf(position: Position, prices: Prices): Holding {
  const { coin, cost } = position;
  const value = valueAt(coin.quantity, prices.priceOf(coin.coinId));
  const worth = value && value.toNumber();
  const quote = prices.quoteOf(coin.coinId);
  return {
    position,
    value,
    worth,
    gainPercent: worth === null || cost === 0 ? null : (worth / cost - 1) * 100,
    dayPercent: quote?.priceInr ? quote.change24h : null,
  };
}

export const HOLDING_ORDERS = ['value', 'gain', 'day'] as const;
export type HoldingOrder = (typeof HOLDING_ORDERS)[number];

const LAST = -Number.MAX_VALUE;
const RANKS: Record<HoldingOrder, (holding: Holding) => number> = {
  value: ({ worth }) => worth ?? LAST,
  gain: ({ worth, gainPercent }) =>
    gainPercent ?? (worth ? Number.MAX_VALUE : LAST),
  day: ({ dayPercent }) => dayPercent ?? LAST,
};

/** The highest first, then those without the figure by cost. A free coin has the highest gain. */
export const sortHoldings = (
  holdings: readonly Holding[],
  order: HoldingOrder,
): Holding[] =>
  holdings
    .map(holding => ({ holding, rank: RANKS[order](holding) }))
    .sort(
      (a, b) =>
        b.rank - a.rank ||
        b.holding.position.cost - a.holding.position.cost ||
        compareText(
          a.holding.position.coin.coinId,
          b.holding.position.coin.coinId,
        ),
    )
    .map(({ holding }) => holding);

/** Of the priced ones; null when there are coins and none has a price. */
export const valueOfAll = (holdings: readonly Holding[]): Decimal | null =>
  holdings.length > 0 && holdings.every(holding => !holding.value)
    ? null
    : sumOf(holdings, holding => holding.value ?? ZERO);

const costOfAll = (holdings: readonly Holding[]) =>
  sumOf(holdings, holding => holding.position.coin.cost);

/**
 * Invested and unrealized, in whole rupees, add up to the value: all three cover
 * the priced coins. When none has a price, there is only what was invested.
 */
export function totalsOf(holdings: readonly Holding[]) {
  const unpriced = holdings.filter(holding => !holding.value);
  const value = valueOfAll(holdings);
  const invested = roundToRupees(
    costOfAll(value ? holdings.filter(holding => holding.value) : holdings),
  );
  return {
    value,
    invested,
    unrealized: value && subtract(roundToRupees(value), invested),
    unpriced,
    unpricedCost: costOfAll(unpriced),
  };
}

/** What the last 24 hours did, over the coins whose change is known. */
export function dayMove(holdings: readonly Holding[]) {
  let amount = 0;
  let before = 0;
  holdings.forEach(({ worth, dayPercent }) => {
    const move = moveOf(worth ?? 0, dayPercent);
    if (worth && move !== null) {
      amount += move;
      before += worth - move;
    }
  });
  return before > 0 ? { amount, percent: (amount / before) * 100 } : null;
}
