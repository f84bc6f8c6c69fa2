import type Decimal from 'decimal.js';
import type { CoinCheck, TaxYear } from './summary';

/**
 * What follows from imports or Form 26AS. Its id changes with what it says, so
 * that a mark made on an earlier state does not hide a new one.
 */
export type OutsideCheck = { readonly id: string } & (
  | {
      readonly kind: 'left_out' | 'possible_duplicate';
      readonly batchId: string;
      readonly fileName: string;
      readonly rows: number;
      /** The tickers that those rows name, in upper case. */
      readonly symbols: readonly string[];
    }
  | {
      readonly kind: 'missing_file';
      readonly year: TaxYear;
      readonly exchange: string;
      /** As the exchange names it. */
      readonly report: string;
    }
  | {
      readonly kind: 'missing_tds';
      readonly year: TaxYear;
      readonly fileName: string;
    }
  | {
      readonly kind: 'tds_in_26as';
      readonly year: TaxYear;
      readonly exchange: string;
      /** How much more Form 26AS shows than the ledger. */
      readonly excessInr: Decimal;
    }
);

export interface TradeCheck extends CoinCheck {
  readonly coinId: string;
  readonly symbol: string;
  /** The tax and cess on the gains that it puts in doubt. */
  readonly atStake: Decimal;
  /** A sale with no buy behind it, and too little tax to be worth a search. */
  readonly isSmall: boolean;
}

/** A thing to check. What an outside one puts at stake cannot be known. */
export type Check = TradeCheck | (OutsideCheck & { readonly atStake: null });

/** With no year, all years; with no coin, all coins. */
export interface CheckScope {
  year?: TaxYear;
  coinId?: string;
}

export interface CheckList {
  /** How many are open. Unlike the lists, it and the stake cost next to nothing. */
  readonly count: number;
  readonly checkedCount: number;
  /** The most tax at stake first. */
  readonly open: readonly Check[];
  /** Those that the user has marked as checked. */
  readonly checked: readonly Check[];
  /** Of the open ones. */
  readonly atStake: Decimal;
}
