import type { ListedTrade, TradeListRow } from '../../models/entry';
import type { Trade } from '../../models/trade';
import { entryOf } from '../collections';
import { partsOf } from './parts';

export const rowKey = (row: TradeListRow): string => row.first.eventId;

/**
 * The row of each matching trade, so a swap or a move may come twice. `related`
 * holds their whole events, and their partners' too.
 */
export function rowsFor(
  matches: readonly Pick<Trade, 'eventId' | 'executedAt'>[],
  related: readonly ListedTrade[],
): TradeListRow[] {
  const events = new Map<string, ListedTrade[]>();
  related.forEach(trade =>
    entryOf(events, trade.eventId, () => []).push(trade),
  );
  const byId = new Map(related.map(trade => [trade.id, trade]));
  const partsWith = ({ eventId }: Pick<Trade, 'eventId'>) =>
    partsOf(events.get(eventId)!);

  return matches.map(match => {
    const at = match.executedAt;
    const own = partsWith(match);
    const partner = byId.get(own.first.partnerId ?? '');
    const other = partner && partsWith(partner);
    if (own.shape !== 'single' || other?.shape !== 'single') {
      return { ...own, isPair: false, at };
    }
    const [out, arrival] =
      own.first.type === 'transfer_out' ? [own, other] : [other, own];
    const fee = out.fee ?? arrival.fee;
    return {
      ...out,
      shape: 'move',
      second: arrival.first,
      fee,
      isPair: true,
      at,
    };
  });
}

/** Each half of a pair as a row of its own. */
export const halvesOf = ({ first, second }: TradeListRow): TradeListRow[] =>
  [first, second!].map(half => ({
    shape: 'single',
    first: half,
    isPair: false,
    at: half.executedAt,
  }));
