/**
 * Long work, as a generator that yields how far it is, from 0 to 1. Its caller
 * decides when to let the screen draw.
 */
export type Work<Result> = Generator<number, Result, void>;

/** Runs the work to its end without a pause. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
  }
}

/** Reports the work's progress as the stretch `from`..`to` of a larger job. */
export function* stage<Result>(
  work: Work<Result>,
  from: number,
  to: number,
): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
    yield from + step.value * (to - from);
  }
}

/** Stages with so many rows each. The answer runs one of them as its share of the job. */
export function stagesOf(rows: readonly number[]) {
  let total = 0;
  const ends = rows.map(count => (total += count));
  return function* <Result>(index: number, work: Work<Result>): Work<Result> {
    const part = (count = 0) => count / (total || 1);
    const result = yield* stage(work, part(ends[index - 1]), part(ends[index]));
    yield part(ends[index]);
    return result;
  };
}

const ITEMS_PER_STEP = 100;

/** A `do…while` loop as work: `turn` answers whether there is more to do. */
export function* repeat(
  turn: () => boolean,
  progress: () => number,
): Work<void> {
  const takeTurns = () => {
    let turns = 0;
    while (turn()) {
      if (++turns === ITEMS_PER_STEP) {
        return true;
      }
    }
    return false;
  };
  while (takeTurns()) {
    yield progress();
  }
}

/** `forEach` as work. */
export function* eachOf<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Work<void> {
  // The inner loop stays outside the generator, where Hermes runs it faster.
  const visitStep = (start: number) => {
    const end = Math.min(start + ITEMS_PER_STEP, items.length);
    for (let index = start; index < end; index++) {
      visit(items[index]!, index);
    }
    return end / items.length;
  };
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    yield visitStep(start);
  }
}

/** `map` as work. */
export function* mapEach<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  yield* eachOf(items, item => results.push(convert(item)));
  return results;
}

/** `filter` as work. */
export function* keepEach<Item>(
  items: readonly Item[],
  keeps: (item: Item) => boolean,
): Work<Item[]> {
  const kept: Item[] = [];
  yield* eachOf(items, item => keeps(item) && kept.push(item));
  return kept;
}
