import type Decimal from 'decimal.js';
import type { OutsideCheck } from './checks';
import type { ImportedFile } from './imports';
import type { TaxYear } from './summary';
import type { RateSource } from './trade';

/** Every field that a fix can ask for, as it was typed. */
export interface FixFields {
  exchange: string;
  executedAt: string;
  /** Of the coin that is missing. */
  quantity: string;
  priceInr: string;
  feeInr: string;
  label: string;
  /** With the next two, of the other coin. */
  coinId: string;
  symbol: string;
  given: string;
  valueInr: string;
  ratio: string;
}

type Of<Name, Field extends keyof FixFields = never> = {
  cause: Name;
} & Pick<FixFields, Field>;

/** Where a price came from, unless it was typed. */
type Rated = { rateSource?: RateSource };

/** What the user says happened. */
export type Fix =
  | Of<'bought', 'quantity' | 'priceInr' | 'feeInr' | 'exchange' | 'executedAt'>
  | Of<
      'converted',
      | 'coinId'
      | 'symbol'
      | 'given'
      | 'quantity'
      | 'valueInr'
      | 'exchange'
      | 'executedAt'
    >
  | (Of<'received', 'label' | 'quantity' | 'priceInr' | 'executedAt'> & Rated)
  | Of<'became', 'coinId' | 'ratio'>
  | Of<'movedFrom', 'exchange'>
  | Of<'free'>
  | Of<'movedThem'>
  | Of<'fee'>
  | Of<'worthless'>
  | (Of<'priced', 'priceInr'> & Rated)
  | Of<'sameCoin', 'coinId' | 'symbol'>
  | { cause: 'zone'; file: ImportedFile; offset: number };

export type Cause = Fix['cause'];
export type FixOf<Which extends Cause> = Extract<Fix, { cause: Which }>;

/** Those that the ledger can give evidence for. */
export type LeadingFix = Exclude<
  Fix,
  FixOf<'bought' | 'received' | 'became' | 'free' | 'worthless'>
>;

export interface Shift {
  before: Decimal;
  after: Decimal;
}

export type YearFigure = 'payable' | 'excessTds' | 'receivedIncome';

/** What a fix would do, under each year's choices. */
export interface FixEffects {
  /** The coins that it concerns, changed or not. */
  holdings: (Shift & { coinId: string; symbol: string })[];
  /** Only those that change, oldest year first. */
  figures: (Shift & { year: TaxYear; figure: YearFigure })[];
  /** How many things to check it would add, or make larger. */
  raised: number;
}

/** A problem's likeliest cause. */
export type Lead =
  | { fix: LeadingFix; effects: FixEffects; unfinished?: undefined }
  | { unfinished: OutsideCheck; fix?: undefined };

/** Why a fix would not clear its problem. */
export type Refusal =
  | 'gone'
  | 'tooFew'
  | 'usedEarlier'
  | 'notHeldThere'
  | 'changesTax'
  | 'staysOpen';
