import { MINUTE_MS, toEpochMs } from '../../core/calendar';
import { saysRateLimited } from '../../core/market/answers';
import type { Clock } from '../clock';
import { PriceError, type Transport } from './types';

const FIRST_WAIT_MS = MINUTE_MS;
const LONGEST_WAIT_MS = 16 * MINUTE_MS;

/** After a rate-limit refusal, holds back every request for a wait that doubles. */
export function withBackOff(send: Transport, clock: Clock): Transport {
  const now = () => toEpochMs(clock.now());
  let waitMs = 0;
  let resumeAt = 0;

  return async (path, params) => {
    if (now() < resumeAt) {
      throw new PriceError('rateLimited');
    }
    const answer = await send(path, params);
    // Of requests that were sent together, only the first refusal counts.
    const isWaiting = now() < resumeAt;
    if (answer.status === 429 || saysRateLimited(answer.body)) {
      if (!isWaiting) {
        waitMs = Math.min(waitMs * 2 || FIRST_WAIT_MS, LONGEST_WAIT_MS);
      }
      const askedMs = (answer.retryAfterSec ?? 0) * 1000;
      resumeAt = Math.max(resumeAt, now() + Math.max(waitMs, askedMs));
      throw new PriceError('rateLimited');
    }
    if (!isWaiting && answer.status === 200) {
      waitMs = 0;
    }
    return answer;
  };
}
