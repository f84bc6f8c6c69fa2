import type { CoinSummary } from '../../models/summary';
import { compareText, entryOf } from '../collections';
import { ZERO, type Decimal } from '../money';
import { valueAt, type Holding, type Prices } from './valuation';

export interface Slice {
  /** Its coin id or exchange key; several for all the smallest parts together. */
  keys: string[];
  /** For drawing: from 0 to 1. */
  fraction: number;
  /** Whole numbers that add up to 100. */
  percent: number;
}

export interface Allocation {
  coins: Slice[];
  exchanges: Slice[];
}

const MOST_SLICES = 5;

/** Rounds down, then gives the points left over to the largest remainders. */
function wholePercents(fractions: readonly number[]): number[] {
  const percents = fractions.map(fraction => Math.floor(fraction * 100));
  const spare = percents.reduce((left, percent) => left - percent, 100);
  const roundedUp = percents
    .map((percent, index) => ({
      index,
      lost: fractions[index]! * 100 - percent,
    }))
    .sort((a, b) => b.lost - a.lost || a.index - b.index)
    .slice(0, spare);
  roundedUp.forEach(({ index }) => percents[index]!++);
  return percents;
}

type Part = [key: string, worth: number];

const worthOf = (parts: readonly Part[]) =>
  parts.reduce((sum, part) => sum + part[1], 0);

function slicesOf(parts: Part[]): Slice[] {
  const ranked = parts
    .filter(part => part[1] > 0)
    .sort((a, b) => b[1] - a[1] || compareText(a[0], b[0]));
  const total = worthOf(ranked);
  const groups = ranked
    .slice(0, MOST_SLICES)
    .map((part, place) =>
      place < MOST_SLICES - 1 ? [part] : ranked.slice(place),
    );
  const fractions = groups.map(group => worthOf(group) / total);
  return wholePercents(fractions).map((percent, index) => ({
    keys: groups[index]!.map(part => part[0]),
    fraction: fractions[index]!,
    percent,
  }));
}

/** The priced coins' value by coin and by where they are now, largest first. */
export function allocate(holdings: readonly Holding[]): Allocation {
  const byExchange = new Map<string, number>();
  holdings.forEach(({ position, worth }) =>
    position.parts.forEach(part =>
      byExchange.set(
        part[0],
        (byExchange.get(part[0]) ?? 0) + part[1] * (worth ?? 0),
      ),
    ),
  );
  return {
    coins: slicesOf(
      holdings.map(({ position, worth }) => [position.coin.coinId, worth ?? 0]),
    ),
    exchanges: slicesOf(Array.from(byExchange)),
  };
}

export interface Balance {
  coin: CoinSummary;
  quantity: Decimal;
  value: Decimal | null;
}

/** What is on each exchange, by exchange key. The most valuable come first, and the unpriced last. */
export function heldByExchange(
  coins: Iterable<CoinSummary>,
  priceOf: Prices['priceOf'],
): [string, Balance[]][] {
  const held = new Map<string, Balance[]>();
  for (const coin of coins) {
    coin.balances.forEach((quantity, key) =>
      entryOf(held, key, () => []).push({
        coin,
        quantity,
        value: valueAt(quantity, priceOf(coin.coinId)),
      }),
    );
  }
  held.forEach(balances =>
    balances.sort(
      (a, b) =>
        (b.value ?? ZERO).comparedTo(a.value ?? ZERO) ||
        compareText(a.coin.coinId, b.coin.coinId),
    ),
  );
  const worthOn = (balances: Balance[]) =>
    balances.reduce((sum, { value }) => sum + (value?.toNumber() ?? 0), 0);
  return Array.from(held).sort(
    (a, b) => worthOn(b[1]) - worthOn(a[1]) || compareText(a[0], b[0]),
  );
}
