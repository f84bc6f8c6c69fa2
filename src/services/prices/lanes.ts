import { MINUTE_MS, toEpochMs } from '../../core/calendar';
import type { Clock } from '../clock';
import type { HistoryLane, Lane } from './types';

// The part of a minute's requests past which a lane waits. A refusal would hold
// back live prices too, so history leaves room for them.
const SHARES: Record<HistoryLane, number> = { opened: 0.8, background: 0.6 };
const LOOK_AGAIN_MS = 1000;

/** Sends live requests at once, and history one at a time in the gaps between them. */
export function createLanes(clock: Clock, requestsPerMinute: number) {
  const now = () => toEpochMs(clock.now());
  const waiting: Record<HistoryLane, (() => void)[]> = {
    opened: [],
    background: [],
  };
  const underWay: Record<Lane, number> = { live: 0, opened: 0, background: 0 };
  let sentAt: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function begin(lane: Lane) {
    underWay[lane]++;
    sentAt.push(now());
  }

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
      begin(lane);
      waiting[lane].shift()!();
    } else {
      timer = setTimeout(startNext, LOOK_AGAIN_MS);
    }
  }

  const turnIn = (lane: HistoryLane) =>
    new Promise<void>(start => {
      waiting[lane].push(start);
      startNext();
    });

  return async <Result>(lane: Lane, send: () => Promise<Result>) => {
    await (lane === 'live' ? begin(lane) : turnIn(lane));
    try {
      return await send();
    } finally {
      underWay[lane]--;
      startNext();
    }
  };
}
