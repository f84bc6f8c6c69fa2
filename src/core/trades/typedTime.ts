import type { EventParts } from '../../models/entry';
import type { TradeFields } from '../../models/trade';
import { MINUTE_LENGTH } from '../calendar';

export const minuteOf = (instant: string): string =>
  instant.slice(0, MINUTE_LENGTH);

export const endOfMinute = (instant: string): string =>
  `${minuteOf(instant)}:59.999Z`;

// The form shows minutes, so seconds that nobody sees must not decide the tax.

/** Whether an edit leaves an event in its minute, and so with its seconds and its order. */
export function keepsPlace(
  stored: EventParts,
  typed: EventParts<TradeFields>,
): boolean {
  const hasSameCoins =
    stored.first.coinId === typed.first.coinId &&
    stored.second?.coinId === typed.second?.coinId;
  return (
    minuteOf(stored.first.executedAt) === minuteOf(typed.first.executedAt) &&
    // A file's seconds are true of whichever coin it turns out to be.
    (hasSameCoins || stored.first.source === 'import')
  );
}
