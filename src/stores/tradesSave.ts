import { hasSample } from '../core/import/sample';
import { joinChanges } from '../core/schema';
import {
  entryOfEvent,
  isSameEntry,
  keepsPlace,
  legsOf,
  manualEvent,
  partsOf,
  readEntry,
  reviseEvent,
  wholeEntry,
  type EntryErrors,
} from '../core/trades';
import type { Entry } from '../models/entry';
import type { Outcome } from '../models/outcome';
import type { Undo } from '../models/tables';
import type { Trade } from '../models/trade';
import { timeAfterOthers } from '../services/database/tradeList';
import type { Turn } from './ledger';
import { done } from './outcome';
import { sampleRemoval } from './sample';

export interface Invalid {
  status: 'invalid';
  errors: EntryErrors;
}

/** An edit that changes nothing stores nothing, and so has no undo. */
export type Saved = Outcome<Undo | undefined> | Invalid;

/** A new sale and a label make the tax right, so the free tier never refuses them. */
function isAlwaysAllowed(entry: Entry, shown?: Entry) {
  if (!shown) {
    return entry.type === 'sell';
  }
  const { label, priceInr } = entry;
  return (
    label !== shown.label && isSameEntry(entry, { ...shown, label, priceInr })
  );
}

/** Stores an entry as a new event, or in place of `event`. */
export async function saveEntry(
  turn: Turn,
  typed: Partial<Entry>,
  event: readonly Trade[],
  newId: () => string,
): Promise<Saved> {
  const { database, now, stamp, commit } = turn;
  const entry = wholeEntry(typed);
  const stored = event.length > 0 ? partsOf(event) : undefined;
  const shown = stored && entryOfEvent(event);
  if (shown && isSameEntry(entry, shown)) {
    return done(undefined);
  }
  const { parts, errors } = readEntry(entry, now);
  if (errors) {
    return { status: 'invalid', errors };
  }

  const stays = stored && keepsPlace(stored, parts);
  const executedAt = stays
    ? stored.first.executedAt
    : await timeAfterOthers(
        database.sql,
        legsOf(parts).map(({ fields }) => fields.coinId),
        parts.first.executedAt,
      );
  const placed = readEntry({ ...entry, executedAt }, null).parts!;
  const trades = stored
    ? reviseEvent(event, placed, newId, stamp).map(trade =>
        stays ? trade : { ...trade, createdAt: stamp, updatedAt: stamp },
      )
    : manualEvent(legsOf(placed), newId, stamp);

  const changed = trades.filter(trade => !event.includes(trade));
  const dropped = event
    .map(({ id }) => id)
    .filter(id => !trades.some(trade => trade.id === id));
  if (changed.length + dropped.length === 0) {
    return done(undefined);
  }
  const change = { put: { trades: changed }, remove: { trades: dropped } };
  const limits = {
    limitCoins: !isAlwaysAllowed(entry, shown),
    limitSize: true,
  };
  // An earlier undo would bring a sample trade back among real ones.
  return !stored && hasSample(turn.tables)
    ? commit(joinChanges(await sampleRemoval(turn), change), {
        ...limits,
        undoable: 'onlyThis',
      })
    : commit(change, limits);
}
