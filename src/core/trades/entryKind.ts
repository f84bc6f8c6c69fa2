import type { Entry } from '../../models/entry';
import type { TradeKind } from '../../models/trade';
import { groupOf, type TradeGroup } from './filter';
import { ALL_KINDS, findKind, KINDS } from './kinds';

/** What the form can record: a kind of trade, or an event of two. */
export type EntryKind = TradeKind | 'swap' | 'move';

const isTwoSided = (kind: string): kind is 'swap' | 'move' =>
  kind === 'swap' || kind === 'move';

export const entryKindOf = ({ type, label }: Entry): EntryKind =>
  isTwoSided(type)
    ? type
    : (findKind(type, label || undefined) ?? KINDS.buy).kind;

export const groupOfKind = (kind: EntryKind): TradeGroup =>
  isTwoSided(kind) ? kind : groupOf(KINDS[kind]);

/** The likeliest comes first. */
export const kindsIn = (group: TradeGroup): EntryKind[] => [
  ...(isTwoSided(group) ? [group] : []),
  ...ALL_KINDS.filter(kind => groupOf(kind) === group).map(({ kind }) => kind),
];

const arrives = (entry: Entry) => entry.type === 'transfer_in';

/** The entry as another kind. Where coins arrived stays where they arrived. */
export function withKind(entry: Entry, kind: EntryKind): Entry {
  const { type, label = '' } = isTwoSided(kind) ? { type: kind } : KINDS[kind];
  const next = { ...entry, type, label };
  const turnsRound =
    (arrives(entry) && type === 'move') ||
    (entry.type === 'move' && arrives(next));
  return {
    ...next,
    // It means another thing in a swap than in a move.
    otherQuantity: type === entry.type ? entry.otherQuantity : '',
    ...(turnsRound && {
      exchange: entry.otherExchange,
      otherExchange: entry.exchange,
    }),
  };
}
