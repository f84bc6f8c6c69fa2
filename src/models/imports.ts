import type { TaxYear } from './summary';
import type { RateSource, TradeLabel, TradeType } from './trade';

export interface ImportBatch {
  id: string;
  /** Layout ids; files picked together are joined by commas. */
  exchangePreset: string;
  fileName: string;
  importedAt: string;
  /** The rows that were new. */
  rowCount: number;
  /** All its other rows. */
  skippedCount: number;
  status: 'active' | 'undone';
  /** It used none of the free imports. */
  isFree?: boolean;
}

export type LeftOutKind = 'left_out' | 'possible_duplicate';

/** How many of a file's open rows share a kind, a year and a ticker. */
export interface LeftOutTally {
  kind: LeftOutKind;
  year?: TaxYear;
  ticker?: string;
  rows: number;
}

/** From its first instant to its last. */
export interface Span {
  from: string;
  to: string;
}

/** One table of an active import: all that the things to check need of its rows. */
export interface ImportedFile {
  id: string;
  batchId: string;
  fileName: string;
  sheet?: string;
  layout: string;
  span?: Span;
  /** The years in which it has a trade. */
  years: TaxYear[];
  /** The offset given to times that state no zone. */
  assumedOffset?: number;
  /** What it trades for what, where another report overlaps its layout. */
  flows?: string[];
  /** Set where it has no column for TDS: its sales that bear TDS, a year at a time. */
  salesWithoutTds?: Span[];
  /** Skipped rows of futures and margin trading, by India date. */
  derivatives?: Record<string, number>;
  leftOut: LeftOutTally[];
}

/** The fields that tell one row from another, as its file gave them. */
export interface Said {
  layout: string;
  exchange: string;
  /** The file names none: it is the user's word, or the default. */
  isExchangeTyped?: boolean;
  /** Minutes since 1970. */
  minute: number;
  /** The same on the file's own clock, which no choice of zone moves. */
  clockMinute: number;
  second?: number;
  isZoneAssumed?: boolean;
  type: TradeType;
  label?: TradeLabel;
  base: string;
  quote: string;
  /** Before fees. */
  quantity: string;
  price: string;
  /** The exact amount of the quote, or of a withdrawal with its fee. */
  total?: string;
  tradeId?: string;
  orderId?: string;
}

/** The rupees for one of a ticker that a row was valued with. */
export interface UsedRate {
  ticker: string;
  priceInr: string;
  source: RateSource;
}

/** A fee or TDS that a later import added to a trade. */
export interface Gain {
  batchId: string;
  tradeId: string;
  /** What the charge took of the trade's own coin. */
  quantity: string;
  feeInr: string;
  tdsInr: string;
}

/** What a file said, kept apart from the trades that it made. */
export interface SourceRow extends Partial<Said> {
  id: string;
  /** The event that it made, or repeats. A left-out row has none. */
  eventId?: string;
  /** Its event was there before it: from another report, or typed. */
  isEcho?: boolean;
  /** Stands for that echo in a further event that it repeats. */
  partOf?: string;
  /** All that version 1 kept of a row. */
  legacyHash?: string;
  lacksFee?: boolean;
  lacksTds?: boolean;
  gains?: Gain[];
  /** JSON: the whole reading of a left-out row, or the money of one that has rates. */
  fill?: string;
  rates?: UsedRate[];
  /** The packed cells of a row that could not be read, which tell it apart. */
  cells?: string;
  /** The user has said that it repeats no other report's row. */
  isSeparate?: boolean;

  // Only while it is left out.
  waits?: LeftOutKind | 'dismissed';
  fileId?: string;
  line?: number;
  /** JSON, like the next. */
  reason?: string;
  /** The cells that a trade needs, as they can be corrected. */
  kept?: string;
}

export type RowStatus = 'new' | 'duplicate' | 'skipped' | 'leftOut';

/** That an import had a line, and brought its source row. */
export interface Claim {
  id: string;
  batchId: string;
  /** A skipped line has none. */
  rowId?: string;
  /** Unknown, with the rest, for what version 1 imported. */
  fileId?: string;
  line?: number;
  /** When it was imported. */
  status?: RowStatus;
  skipReason?: string;
}

/** The coin that the user has linked a ticker to. Its id is the ticker. */
export interface TickerLink {
  id: string;
  coinId: string;
}

/** Its id is the month and the ticker: `2025-05 USDT`. */
export interface TypedRate {
  id: string;
  priceInr: string;
}

/** The zone last confirmed for a preset, which is its id. */
export interface ChosenZone {
  id: string;
  offset: number;
}

/** How the user matched a header's columns. Its id is the header's key. */
export interface ColumnMatch {
  id: string;
  columns: Record<string, string>;
  currency?: string;
  exchange?: string;
  types?: Record<string, string>;
}
