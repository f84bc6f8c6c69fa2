import { createStore } from 'zustand/vanilla';
import type { Work } from '../core/work';

export interface ActivityState {
  /** How far the running work is, from 0 to 1; null when nothing long runs. */
  progress: number | null;
}

export const SLICE_MS = 40;

export const letScreenDraw = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

/** Runs the work for about so long, and gives its last step. */
export function advance<Result>(
  work: Work<Result>,
  milliseconds: number,
): IteratorResult<number, Result> {
  const pauseAt = Date.now() + milliseconds;
  for (;;) {
    const step = work.next();
    if (step.done || Date.now() >= pauseAt) {
      return step;
    }
  }
}

/** Drives long work in slices, and says how far it is. */
export function createActivityStore() {
  const store = createStore<ActivityState>(() => ({ progress: null }));
  let running = 0;

  /** Shows the progress that the job reports, until it ends. */
  async function track<Result>(
    job: (report: (progress: number) => void) => Promise<Result>,
  ): Promise<Result> {
    running++;
    try {
      return await job(progress => store.setState({ progress }));
    } finally {
      if (--running === 0 && store.getState().progress !== null) {
        store.setState({ progress: null });
      }
    }
  }

  // Jobs that follow one another with no pause share one slice.
  let pauseAt: number | undefined;
  function timeLeft() {
    if (pauseAt === undefined) {
      pauseAt = Date.now() + SLICE_MS;
      setTimeout(() => (pauseAt = undefined), 0);
    }
    return pauseAt - Date.now();
  }

  /** Work that fits one slice ends at once, with no progress shown. */
  const run = <Result>(work: Work<Result>): Promise<Result> =>
    track(async report => {
      for (;;) {
        const step = advance(work, timeLeft());
        if (step.done) {
          return step.value;
        }
        report(step.value);
        await letScreenDraw();
      }
    });

  /** For reading files, whose library calls cannot pause: progress is drawn first. */
  const announce = <Result>(job: () => Promise<Result>): Promise<Result> =>
    track(async report => {
      report(0);
      await letScreenDraw();
      return job();
    });

  return { ...store, run, track, announce };
}

export type ActivityStore = ReturnType<typeof createActivityStore>;
