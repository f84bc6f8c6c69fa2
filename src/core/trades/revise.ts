import type { EventParts } from '../../models/entry';
import type { Trade, TradeFields, TradeRole } from '../../models/trade';
import { quotient, roundToPaise } from '../money';
import { editedTrade } from './create';
import { entryOfEvent, feeBearer, readEntry } from './entry';
import { priceFor, type EventLeg } from './events';
import { partsOf } from './parts';
import { tradeValue } from './value';

type Typed = EventParts<TradeFields>;

const ROLES = {
  first: 'main',
  second: 'other',
  fee: 'fee',
} satisfies Record<string, TradeRole>;

const PLACES = Object.keys(ROLES) as (keyof typeof ROLES)[];

export const legsOf = (parts: Typed): EventLeg[] =>
  PLACES.flatMap(place => {
    const fields = parts[place];
    return fields ? { role: ROLES[place], fields } : [];
  });

const SHARED = ['exchange', 'executedAt', 'note'] as const;
const FIELDS = [
  ...SHARED,
  'type',
  'label',
  'coinId',
  'symbol',
  'quantity',
  'priceInr',
  'feeInr',
  'tdsInr',
] as const;

const differences = (
  was: TradeFields,
  now: TradeFields,
  fields: readonly (keyof TradeFields)[] = FIELDS,
): Partial<TradeFields> =>
  Object.fromEntries(
    fields
      .filter(name => was[name] !== now[name])
      .map(name => [name, now[name]]),
  );

const VALUE_PLACES = 12;

/** The price at which the trade's value changes as that of `was` did. */
function priceInStep(
  trade: Trade,
  quantity: string,
  was: TradeFields,
  now: TradeFields,
) {
  const value = tradeValue(now).times(tradeValue(trade));
  return priceFor(
    quotient(value, tradeValue(was), VALUE_PLACES).toFixed(),
    quantity,
  );
}

const isSameValue = (a: TradeFields, b: TradeFields) =>
  roundToPaise(tradeValue(a)).eq(roundToPaise(tradeValue(b)));

/**
 * The stored trade with what the user changed, and nothing else. A side of an
 * imported swap is worth more or less than the swap by the charges taken in its
 * coin, so it keeps that proportion.
 */
function withChanges(stored: Trade, was: TradeFields, now: TradeFields) {
  const changes = differences(was, now);
  const isRepriced = changes.priceInr || changes.quantity;
  if (isRepriced && was.priceInr !== '0' && !isSameValue(stored, was)) {
    changes.priceInr = priceInStep(stored, now.quantity, was, now);
  }
  return { ...stored, ...changes };
}

const withFeeOnSecond = ({ first, second, ...parts }: Typed): Typed => ({
  ...parts,
  first: { ...first, feeInr: '0' },
  second: second && { ...second, feeInr: first.feeInr },
});

function revisedTrade(stored: Trade, fields: TradeFields, stamp: string) {
  const isRepriced =
    stored.rateSource &&
    stored.priceInr !== fields.priceInr &&
    !isSameValue(stored, fields);
  const rateSource = isRepriced ? 'typed' : stored.rateSource;
  return editedTrade({ ...stored, rateSource }, fields, stamp);
}

/** An event's trades after an edit. One that the edit leaves alone is the same object. */
export function reviseEvent(
  event: readonly Trade[],
  typed: Typed,
  newId: () => string,
  stamp: string,
): Trade[] {
  const stored = partsOf(event);
  const shown = readEntry(entryOfEvent(event), null).parts;
  const isAlike = shown?.shape === typed.shape;
  const aligned = (parts: Typed) =>
    isAlike && feeBearer(stored) === 'second' ? withFeeOnSecond(parts) : parts;
  const was = isAlike ? aligned(shown) : undefined;
  const now = aligned(typed);

  const revise = (trade: Trade, fields: TradeFields) =>
    Object.keys(differences(trade, fields)).length > 0
      ? revisedTrade(trade, fields, stamp)
      : trade;

  const named = PLACES.flatMap(place => {
    const trade = stored[place];
    const before = was?.[place];
    const fields = now[place];
    if (!fields) {
      return [];
    }
    if (trade && before) {
      return revise(trade, withChanges(trade, before, fields));
    }
    const origin = trade ?? {
      ...stored.first,
      id: newId(),
      rateSource: undefined,
    };
    return revisedTrade({ ...origin, role: ROLES[place] }, fields, stamp);
  });
  const isRevalued = was && !isSameValue(was.first, now.first);
  const unshown = event
    .filter(trade => PLACES.every(place => stored[place] !== trade))
    .map(trade =>
      revise(trade, {
        ...trade,
        ...differences(stored.first, now.first, SHARED),
        ...(isRevalued &&
          stored.alsoGiven?.includes(trade) && {
            priceInr: priceInStep(trade, trade.quantity, was.first, now.first),
          }),
      }),
    );
  return named.concat(unshown);
}
