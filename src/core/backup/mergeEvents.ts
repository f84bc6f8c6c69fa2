import type { Trade } from '../../models/trade';
import { compareText } from '../collections';
import { eachOf, type Work } from '../work';
import type { Events, Pairs } from './pairs';

export interface MergedEvents {
  put: Trade[];
  remove: string[];
  added: number;
  updated: number;
  /** The backup's events whose version won, by their ids there. */
  won: Set<string>;
}

const FIGURES = [
  'type',
  'label',
  'coinId',
  'symbol',
  'exchange',
  'executedAt',
  'quantity',
  'priceInr',
  'feeInr',
  'tdsInr',
  'note',
] as const;

const saysTheSame = (a: Trade, b: Trade) =>
  FIGURES.every(field => a[field] === b[field]);

/** Importing a row is no edit, or a later import of a poorer file would undo a correction. */
const editedAt = ({ source, createdAt, updatedAt }: Trade) =>
  source === 'import' && updatedAt === createdAt ? '' : updatedAt;

const lastEdit = (event: readonly Trade[]) =>
  event.map(editedAt).reduce((last, at) => (at > last ? at : last), '');

/** On a tie, the version that has lost none of its trades. */
const isLater = (theirs: readonly Trade[], mine: readonly Trade[]) =>
  (compareText(lastEdit(theirs), lastEdit(mine)) ||
    theirs.length - mine.length) > 0;

/** Keeps the later version of each event, whole, and adds the events that are new. */
export function* mergeEvents(
  myEvents: Events,
  theirEvents: Events,
  pairs: Pairs,
  linked: ReadonlyMap<string, string>,
): Work<MergedEvents> {
  const relinked = (trade: Trade) =>
    linked.has(trade.coinId)
      ? { ...trade, coinId: linked.get(trade.coinId)! }
      : trade;
  const merged: MergedEvents = {
    put: [],
    remove: [],
    added: 0,
    updated: 0,
    won: new Set(),
  };
  const replaced = new Set<Trade>();

  // One event here may be several there, whose trades are then none of this one's.
  const isElsewhere = ({ id }: Trade, event: readonly Trade[]) =>
    theirEvents.has(id) && theirEvents.get(id) !== event;

  function replace(mine: readonly Trade[], theirs: readonly Trade[]) {
    const left = new Set(mine.filter(trade => !isElsewhere(trade, theirs)));
    const isWhole = left.size === mine.length;
    const take = (isTwin: (trade: Trade) => boolean) => {
      const twin = Array.from(left).find(isTwin);
      return twin && left.delete(twin) ? twin : undefined;
    };
    const twins = theirs
      .map(trade => take(({ id }) => id === trade.id))
      .map(
        (twin, place) =>
          twin ?? take(({ role }) => role === theirs[place]!.role),
      );
    const { eventId, importBatchId } = mine[0]!;
    theirs.map(relinked).forEach((trade, place) => {
      const twin = twins[place];
      const { id, createdAt, source } = twin ?? trade;
      const role = isWhole ? trade.role : twin?.role ?? 'other';
      merged.put.push({
        ...trade,
        id,
        eventId,
        role,
        source,
        importBatchId,
        createdAt,
      });
      merged.added += Number(!twin);
      merged.updated += Number(twin !== undefined && !saysTheSame(twin, trade));
      if (twin) {
        replaced.add(twin);
      }
    });
    left.forEach(trade => {
      merged.remove.push(trade.id);
      replaced.add(trade);
      merged.updated++;
    });
  }

  yield* eachOf(Array.from(theirEvents), ([eventId, theirs]) => {
    const mine = myEvents.get(pairs.events.get(eventId)!);
    if (mine && isLater(theirs, mine)) {
      replace(mine, theirs);
      merged.won.add(eventId);
    } else if (!mine && !pairs.covered.has(eventId)) {
      theirs.forEach(trade => merged.put.push(relinked(trade)));
      merged.added += theirs.length;
    }
  });
  yield* eachOf(linked.size > 0 ? Array.from(myEvents.values()) : [], event =>
    event
      .filter(trade => linked.has(trade.coinId) && !replaced.has(trade))
      .forEach(trade => {
        merged.put.push(relinked(trade));
        merged.updated++;
      }),
  );
  return merged;
}
