import type { Trade, TradeFields } from './trade';

/**
 * What the trade form holds: one event, as it is typed. The coin and quantity
 * are what a swap gave, or what a move sent.
 */
export interface Entry extends Required<Omit<TradeFields, 'type' | 'label'>> {
  /** A trade's type, `swap` or `move`. */
  type: string;
  label: string;
  /** What a swap received. */
  otherCoinId: string;
  otherSymbol: string;
  /** What a swap received, or what arrived of a move. Blank, all of it arrived. */
  otherQuantity: string;
  /** Where a move went. */
  otherExchange: string;
  /** Of a whole swap. */
  valueInr: string;
  /** A coin that paid the fee, and how much of it. */
  feeCoinId: string;
  feeSymbol: string;
  feeQuantity: string;
}

/** A stored trade, with what the replay found of it. */
export interface ListedTrade extends Trade {
  gainInr?: string;
  /** The other half of its move, if it has one. */
  partnerId?: string;
  /** Another event of its coin is in the same minute. */
  sharesMinute: boolean;
}

/** The trades of one event, by the part that each plays. */
export interface EventParts<Part = Trade> {
  shape: 'swap' | 'move' | 'single';
  /** What a swap gave, or a move's out. */
  first: Part;
  /** What a swap received, or a move's in. */
  second?: Part;
  /** The further coins of a swap that gave several, as a sweep of dust does. */
  alsoGiven?: Part[];
  /** The coins that paid its fee. */
  fee?: Part;
}

/** One row of the Trades tab. */
export interface TradeListRow extends EventParts<ListedTrade> {
  /** A move whose halves were entered apart, and so are two events. */
  isPair: boolean;
  /** The time that places it in the list. */
  at: string;
}
