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

const ITEMS_PER_STEP = 100;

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
