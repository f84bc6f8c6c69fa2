import type { Trade } from '../../../models/trade';
import { entryOf } from '../../collections';
import type { Entry, EntryFile } from '../entries';
import type { Nearby } from './known';

/**
 * Settles the rows of the app's own export whose events the ledger has. The
 * others follow the first row of their event, which is matched like any row.
 */
export function exportMatcher({ exported, rows }: Nearby) {
  const events = new Map<string, Pick<Trade, 'id' | 'updatedAt'>[]>();
  exported.forEach(trade =>
    entryOf(events, trade.eventId, (): Trade[] => []).push(trade),
  );
  const eventOf = new Map(exported.map(({ id, eventId }) => [id, eventId]));
  const makers = new Map(
    exported.length === 0
      ? []
      : rows.filter(row => !row.isEcho).map(row => [row.eventId, row]),
  );
  const earlier = new Map<string, Entry>();

  return ({ entries }: EntryFile): void => {
    const leads = new Map<string, Entry>();
    for (const entry of entries) {
      const trade = entry.exported;
      if (!trade) {
        continue;
      }
      const event = events.get(eventOf.get(trade.id) ?? trade.eventId);
      const twin = earlier.get(trade.id);
      if (twin) {
        entry.state = 'claim';
        entry.source = (twin.lead ?? twin).source;
      } else if (
        eventOf.has(trade.id) ||
        event?.some(({ updatedAt }) => updatedAt > trade.updatedAt)
      ) {
        const eventId = eventOf.get(trade.id) ?? trade.eventId;
        entry.state = 'claim';
        entry.source = makers.get(eventId) ?? { id: '', eventId };
      } else if (event || earlier.has(`event ${trade.eventId}`)) {
        // A filtered export has brought the other side of its event.
        entry.exported = { ...trade, eventId: entry.source.id };
        entry.source = { id: entry.source.id, eventId: entry.source.id };
      } else {
        entry.lead = leads.get(trade.eventId);
        leads.set(trade.eventId, entry.lead ?? entry);
      }
      earlier.set(trade.id, twin ?? entry);
    }
    leads.forEach((lead, eventId) => earlier.set(`event ${eventId}`, lead));
  };
}
