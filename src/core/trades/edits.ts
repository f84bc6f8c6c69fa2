import type { Trade, TradeFields } from '../../models/trade';
import { entryOf } from '../collections';
import { eachOf, mapEach, stage, type Work } from '../work';
import { editedTrade } from './create';
import { exchangeKey } from './exchange';
import { partsOf } from './parts';

export const patchTrades = (
  trades: readonly Trade[],
  patch: Partial<TradeFields>,
  now: string,
): Work<Trade[]> =>
  mapEach(trades, trade => editedTrade(trade, { ...trade, ...patch }, now));

/** A move has two exchanges, so only a side that was asked for by name changes. */
function tradesToRefile(event: Trade[], exchange: string, fromKey?: string) {
  if (event.length === 1 || partsOf(event).shape !== 'move') {
    return event;
  }
  const on = (key?: string) =>
    event.filter(trade => exchangeKey(trade.exchange) === key);
  return on(exchangeKey(exchange)).length > 0 ? [] : on(fromKey);
}

/** Records whole events on another exchange. Gives their trades, and how many events changed. */
export function* refileEvents(
  trades: readonly Trade[],
  { exchange, fromKey }: { exchange: string; fromKey?: string },
  stamp: string,
): Work<{ trades: Trade[]; count: number }> {
  const refiled: Trade[] = [];
  let count = 0;
  const events = new Map<string, Trade[]>();
  yield* stage(
    eachOf(trades, trade =>
      entryOf(events, trade.eventId, () => []).push(trade),
    ),
    0,
    0,
  );
  yield* eachOf(Array.from(events.values()), event => {
    const chosen = tradesToRefile(event, exchange, fromKey);
    count += chosen.length > 0 ? 1 : 0;
    chosen.forEach(trade =>
      refiled.push(editedTrade(trade, { ...trade, exchange }, stamp)),
    );
  });
  return { trades: refiled, count };
}
