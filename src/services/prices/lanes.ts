import { MINUTE_MS, toEpochMs } from '../../core/calendar';
import type { Clock } from '../clock';
import { PriceError, type HistoryLane, type Lane } from './types';

// The part of a minute's requests past which a lane waits. A refusal would hold
// back live prices too, so history leaves room for them.
const SHARES: Record<HistoryLane, number> = { opened: 0.8, background: 0.6 };
const LOOK_AGAIN_MS = 1000;
// After a request gets no answer, each one in line would wait out its own timeouts.
const GIVE_UP_MS = 10_000;

/** Sends live requests at once, and history one at a time in the gaps between them. */
export function createLanes(clock: Clock, requestsPerMinute: number) {
  const now = () => toEpochMs(clock.now());
  const waiting: Record<HistoryLane, (() => void)[]> = {
    opened: [],
    background: [],
  };
  const underWay: Record<Lane, number> = { live: 0, opened: 0, background: 0 };
  let sentAt: number[] = [];
  let unansweredAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const hasGivenUp = () => Math.abs(now() - unansweredAt) < GIVE_UP_MS;

  function startNext() {
    if (timer !== undefined) {
      clearTimeout(timer);
    }
    sentAt = sentAt.filter(at => Math.abs(now() - at) <= MINUTE_MS);
    const lane = waiting.opened.length > 0 ? 'opened' : 'background';
    if (waiting[lane].length === 0 || underWay.live + underWay[lane] > 0) {
      return;
    }
    if (sentAt.length < requestsPerMinute * SHARES[lane]) {
      underWay[lane]++;
      waiting[lane].shift()!();
    } else {
      timer = setTimeout(startNext, LOOK_AGAIN_MS);
    }
  }

  async function sendAndNote<Result>(send: () => Promise<Result>) {
    sentAt.push(now());
    try {
      const result = await send();
      unansweredAt = -Infinity;
      return result;
    } catch (error) {
      if (error instanceof PriceError && error.fault === 'offline') {
        unansweredAt = now();
      }
      throw error;
    }
  }

  const turnIn = (lane: HistoryLane) =>
    new Promise<void>(start => {
      waiting[lane].push(start);
      startNext();
    });

  return async <Result>(lane: Lane, send: () => Promise<Result>) => {
    await (lane === 'live' ? underWay.live++ : turnIn(lane));
    try {
      if (lane !== 'live' && hasGivenUp()) {
        throw new PriceError('offline');
      }
      return await sendAndNote(send);
    } finally {
      underWay[lane]--;
      startNext();
    }
  };
}
