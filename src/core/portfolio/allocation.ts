import type { Summaries } from '../../models/summary';
import { compareText } from '../collections';
import { exchangeNames, openBooks } from '../fifo';
import {
  add,
  isAboveZero,
  quotient,
  sumOf,
  ZERO,
  type Decimal,
} from '../money';
import { type PriceOf } from './valuation';

export interface Slice {
  /** Null for all the smallest parts together. */
  name: string | null;
  /** For drawing: from 0 to 1. */
  fraction: number;
  /** Whole numbers that add up to 100. */
  percent: number;
}

export interface Allocation {
  coins: Slice[];
  exchanges: Slice[];
}

interface Part {
  name: string;
  value: Decimal;
}

const MOST_SLICES = 5;
const FRACTION_PLACES = 8;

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

function slicesOf(parts: readonly Part[]): Slice[] {
  const ranked = parts
    .filter(part => isAboveZero(part.value))
    .sort((a, b) => b.value.comparedTo(a.value) || compareText(a.name, b.name));
  const total = sumOf(ranked, part => part.value);
  const shown =
    ranked.length <= MOST_SLICES
      ? ranked
      : [
          ...ranked.slice(0, MOST_SLICES - 1),
          {
            name: null,
            value: sumOf(ranked.slice(MOST_SLICES - 1), part => part.value),
          },
        ];
  const fractions = shown.map(part =>
    quotient(part.value, total, FRACTION_PLACES).toNumber(),
  );
  return wholePercents(fractions).map((percent, index) => ({
    name: shown[index]!.name,
    fraction: fractions[index]!,
    percent,
  }));
}

/** The priced coins' value by coin and by where they are now, largest first. */
export function allocate(books: Summaries, priceOf: PriceOf): Allocation {
  const coins: Part[] = [];
  const byExchange = new Map<string, Decimal>();
  openBooks(books).forEach(book => {
    const price = priceOf(book.coinId) ?? ZERO;
    coins.push({ name: book.symbol, value: book.quantity.times(price) });
    book.balances.forEach((quantity, key) =>
      byExchange.set(
        key,
        add(byExchange.get(key) ?? ZERO, quantity.times(price)),
      ),
    );
  });
  const names = exchangeNames(books);
  return {
    coins: slicesOf(coins),
    exchanges: slicesOf(
      Array.from(byExchange, ([key, value]) => ({
        name: names.get(key)!,
        value,
      })),
    ),
  };
}
