import type { EventParts } from '../../models/entry';
import type { Trade, TradeFields } from '../../models/trade';
import { MINUTE_LENGTH } from '../calendar';

export const minuteOf = (instant: string): string =>
  instant.slice(0, MINUTE_LENGTH);

export const endOfMinute = (instant: string): string =>
  `${minuteOf(instant)}:59.999Z`;

/**
 * The form shows minutes, so seconds that nobody sees must not decide the tax.
 * An edit that stays in its minute keeps its time. Anything else goes after
 * `latest`, the last time that its coins have in that minute.
 */
export function placedTime(
  typed: EventParts<TradeFields>,
  stored: EventParts<Trade> | undefined,
  latest: string | undefined,
): string {
  const { executedAt } = typed.first;
  const keepsPlace =
    stored &&
    minuteOf(stored.first.executedAt) === minuteOf(executedAt) &&
    // A file's seconds are true of whichever coin it turns out to be.
    (stored.first.source === 'import' ||
      (stored.first.coinId === typed.first.coinId &&
        stored.second?.coinId === typed.second?.coinId));
  if (keepsPlace) {
    return stored.first.executedAt;
  }
  return latest && latest > executedAt ? latest : executedAt;
}
