import type { Work } from './work';

type Compare<Item> = (a: Item, b: Item) => number;

/** How many items lead a sorted list that pass `isBefore`. */
export function placeIn<Item>(
  sorted: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(sorted[middle]!)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Two sorted lists as one. */
export function merge<Item>(
  a: readonly Item[],
  b: readonly Item[],
  compare: Compare<Item>,
): Item[] {
  // Most edits add one item, so what comes before it is skipped by bisection.
  let inA = b.length > 0 ? placeIn(a, item => compare(item, b[0]!) <= 0) : 0;
  let inB = 0;
  const merged = a.slice(0, inA);
  while (inA < a.length && inB < b.length) {
    merged.push(compare(a[inA]!, b[inB]!) <= 0 ? a[inA++]! : b[inB++]!);
  }
  return merged.concat(a.slice(inA), b.slice(inB));
}

const SORTED_AT_ONCE = 1000;

/** A merge sort, so that a long list can pause. */
export function sortInSteps<Item>(
  items: readonly Item[],
  compare: Compare<Item>,
): Work<Item[]> {
  function* sortRange(start: number, end: number): Work<Item[]> {
    if (end - start <= SORTED_AT_ONCE) {
      return items.slice(start, end).sort(compare);
    }
    const middle = Math.floor((start + end) / 2);
    const left = yield* sortRange(start, middle);
    const right = yield* sortRange(middle, end);
    yield end / items.length;
    return merge(left, right, compare);
  }
  return sortRange(0, items.length);
}
