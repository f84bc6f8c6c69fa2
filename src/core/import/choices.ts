import type { LedgerChange, SmallTables } from '../../models/tables';
import { readAmount, type AmountReading } from '../money';
import type { RateGroup } from './pricing/rates';
import { typedRateId } from './pricing/sources';
import { readMatching, type ReadChoices, type ReadTable } from './reading';

/** What the user has settled in a preview. None of it is stored until they confirm. */
export interface ImportChoices extends ReadChoices {
  /** By month and ticker. They serve where no trade gives a rate. */
  typedRates?: Record<string, string>;
  /** By a rate group's key. They replace what the rows or the user's trades gave. */
  changedRates?: Record<string, string>;
  /** By ticker, a typed rate for every month. */
  anyMonthRates?: Record<string, string>;
  /** The listed coins accepted for new tickers. */
  links?: Record<string, string>;
}

export function readRate(text: string): AmountReading | { error: 'zero' } {
  const reading = readAmount(text);
  return !reading.error && reading.amount === '0' ? { error: 'zero' } : reading;
}

const without = (entries: object = {}, isDropped: (key: string) => boolean) =>
  Object.fromEntries(
    Object.entries(entries).filter(([key]) => !isDropped(key)),
  );

export const hasOwnRate = (choices: ImportChoices, group: RateGroup): boolean =>
  group.source === 'typed' &&
  typedRateId(group.month, group.ticker) in (choices.typedRates ?? {});

/** With no rate, takes back what was typed for that ticker and month. */
export function withRate(
  choices: ImportChoices,
  { key, month, ticker }: RateGroup,
  rate?: string,
): ImportChoices {
  const id = typedRateId(month, ticker);
  const isOfMonth = (each: string) => `${each} `.startsWith(`${id} `);
  const changed = [...Object.keys(choices.changedRates ?? {}), key];
  return {
    ...choices,
    typedRates: {
      ...without(choices.typedRates, isOfMonth),
      ...(rate && { [id]: rate }),
    },
    changedRates: {
      ...without(choices.changedRates, isOfMonth),
      ...(rate &&
        Object.fromEntries(
          changed.filter(isOfMonth).map(each => [each, rate]),
        )),
    },
  };
}

export const withLink = (
  choices: ImportChoices,
  ticker: string,
  coinId?: string,
): ImportChoices => ({
  ...choices,
  links: {
    ...without(choices.links, each => each === ticker),
    ...(coinId && { [ticker]: coinId }),
  },
});

/** Whether leaving the preview would lose something that the user typed or matched. */
export const isWorthKeeping = (choices: ImportChoices): boolean =>
  [choices.typedRates, choices.links, choices.matchings].some(
    made => Object.keys(made ?? {}).length > 0,
  );

/** The reader's choices, over those that the ledger keeps. */
export const readChoicesOf = (
  { preset, answers, offsets, matchings }: ImportChoices,
  { zones, columnMatches }: SmallTables,
  usesSavedMatches: boolean,
): ReadChoices => ({
  preset,
  answers,
  offsets: {
    ...Object.fromEntries(zones.map(({ id, offset }) => [id, offset])),
    ...offsets,
  },
  matchings: {
    ...Object.fromEntries(
      (usesSavedMatches ? columnMatches : []).flatMap(match => {
        const matching = readMatching(match);
        return matching ? [[match.id, matching]] : [];
      }),
    ),
    ...matchings,
  },
});

export const typedRatesOf = ({ typedRates = {} }: ImportChoices) =>
  Object.entries(typedRates).map(([id, priceInr]) => ({ id, priceInr }));

/** The choices that outlast their import. */
export const keptChoices = (
  choices: ImportChoices,
  tables: readonly ReadTable[],
): LedgerChange => ({
  put: {
    typedRates: typedRatesOf(choices),
    tickerLinks: Object.entries(choices.links ?? {}).map(([id, coinId]) => ({
      id,
      coinId,
    })),
    zones: Object.entries(choices.offsets ?? {})
      .filter(([id]) => tables.some(({ layout }) => layout.preset === id))
      .map(([id, offset]) => ({ id, offset })),
  },
});
