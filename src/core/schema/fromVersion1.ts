import type { Claim, SourceRow } from '../../models/imports';
import type { Trade, TradeRole } from '../../models/trade';
import { toTrade } from '../trades';

export type Version1Trade = Omit<Trade, 'eventId' | 'role'>;

const SUFFIX = /:(quote|fee)$/;
const ROLES: Record<string, TradeRole> = { quote: 'other', fee: 'fee' };

export interface UpgradedTrade {
  trade: Trade;
  /** Only with the first trade of an imported row. */
  origin?: { row: SourceRow; claim?: Claim };
}

/**
 * Version 1 marked the other trades of an imported row by a suffix on its hash.
 * Pass the trades in order of id, which is the order that each row made them in.
 */
export function version1Upgrader(): (old: Version1Trade) => UpgradedTrade {
  const events = new Map<string, { id: string; lastRole: TradeRole }>();
  return old => {
    const inEvent = (eventId: string, role: TradeRole) =>
      toTrade(old, { ...old, eventId, role });
    if (old.source !== 'import') {
      return { trade: inEvent(old.id, 'main') };
    }
    const role = ROLES[SUFFIX.exec(old.dedupeHash)?.[1] ?? ''] ?? 'main';
    const legacyHash = old.dedupeHash.replace(SUFFIX, '');
    const key = `${old.importBatchId} ${legacyHash}`;
    const event = events.get(key);
    if (
      event &&
      (role === 'fee' || (role === 'other' && event.lastRole === 'main'))
    ) {
      event.lastRole = role;
      return { trade: inEvent(event.id, role) };
    }
    // Where the main side was deleted, what is left of the row leads it.
    const { id, importBatchId: batchId } = old;
    events.set(key, { id, lastRole: role });
    return {
      trade: inEvent(id, 'main'),
      origin: {
        row: { id, eventId: id, legacyHash },
        claim: batchId ? { id, batchId, rowId: id } : undefined,
      },
    };
  };
}
