import type { TradeKind, TradeLabel, TradeType } from '../../../models/trade';
import type { AmountError } from '../../money';

// What files say, in their own tickers and currencies. Amounts are plain
// decimals as text, never negative; offsets are minutes east of UTC.

export interface CoinAmount {
  ticker: string;
  amount: string;
}

export interface RowTime {
  at: string;
  /** The zone that gave `at`. The file's own clock showed `at` plus this. */
  offset: number;
  /** Neither the cell, its heading nor the file's name states the zone. */
  isAssumed: boolean;
  hasSeconds: boolean;
}

/** What one row says happened. */
export interface Fill {
  type: TradeType;
  label?: TradeLabel;
  time: RowTime;
  /** Empty where neither the file nor the user names one. */
  exchange: string;
  base: string;
  /** Before fees. */
  quantity: string;
  /** INR, other money or a coin. A swap is a buy whose quote is what was given. */
  quote: string;
  /** Of one coin, in the quote. Absent where the row gives none. */
  price?: string;
  /** The exact amount of the quote, where the price was worked out from it. */
  total?: string;
  /** Further coins swept into the base, which is then shared by value. */
  alsoGiven?: readonly CoinAmount[];
  /** Each above zero. */
  fees: readonly CoinAmount[];
  /** The TDS, where it was withheld in a coin. */
  tds?: CoinAmount;
  /** The TDS in rupees, where the row states it and it is above zero. */
  tdsInr?: string;
  /** What the row's own figures make one `ticker` worth, to 8 places. */
  rate?: { ticker: string; price: string; currency: string };
  /** Names this row alone within its layout. */
  tradeId?: string;
  /** Shared by an order's fills, and by the reports that overlap. */
  orderId?: string;
  /** The row has no price of its own: it repeats `orderId` of this layout. */
  repeats?: string;
  note?: string;
  /** From the app's own export. */
  exported?: { coinId: string; identity: string };
  /** Set where version 1 would have hashed the row with other values. */
  version1?: { at: string; base: string; quote: string; price: string };
}

export type SkipReason =
  | 'nothingFilled'
  | 'stillOpen'
  | 'money'
  | 'ownAccount'
  | 'totalLine'
  | 'derivative'
  | 'skippedType';

export type CellError =
  | AmountError
  | 'zero'
  | 'errorCell'
  | 'notADate'
  | 'mixedDates'
  | 'unknownSide'
  | 'unknownStatus'
  | 'unknownPair'
  | 'notATicker'
  | 'twoCurrencies'
  | 'totalDisagrees';

export type ReadError =
  | { code: CellError; field: string; column: string }
  /** `withKind` settles it. `goes` is known where the amount has a sign. */
  | { code: 'unknownType'; word: string; goes?: 'in' | 'out' }
  | { code: 'cut' | 'extraCells' | 'unanswered' | 'unknownLayout' }
  /** Parts of a trade that do not pair up; `report` has the trade whole. */
  | { code: 'unpairedLegs'; report: string };

/** A row that is no fill keeps its time and coin, where they could be read. */
export type RowOutcome =
  | { status: 'fill'; fill: Fill }
  | { status: 'skipped'; reason: SkipReason; time?: RowTime }
  | { status: 'error'; error: ReadError; time?: RowTime; ticker?: string };

export type ReadRow = RowOutcome & {
  line: number;
  /** The further lines of a trade that the file spreads over several. */
  moreLines?: readonly number[];
  /** The cells that a trade needs, packed. Equal for the same row read again. */
  cells: string;
};

/** The name of the column that holds each of Generic's fields. */
export type ColumnMapping = Record<string, string>;

export type TypeMeaning = TradeKind | 'skip';

/** How the user matched a header by hand. Its table is then Generic. */
export interface Matching {
  columns: ColumnMapping;
  /** For rows that name none. */
  currency?: string;
  exchange?: string;
  /** By the type word, in lower case. */
  types?: Record<string, TypeMeaning>;
}

/** What the user said of one table. */
export interface Answers {
  dateOrder?: 'dayFirst' | 'monthFirst';
  direction?: 'deposits' | 'withdrawals';
  tax?: 'tds' | 'fee' | 'ignore';
  /** For rows that name none. */
  exchange?: string;
}

export type Question = Exclude<keyof Answers, 'exchange'>;

/** All that the reading of a table's row depends on besides its cells. */
export interface Settings extends Answers, Omit<Matching, 'columns'> {
  offset: number;
  /** The heading or the file's name gave `offset`. */
  isZoneStated?: boolean;
  /** Workbooks from old Macs count their dates' days from 1904. */
  countsFrom1904?: boolean;
}

/** A row as it can be stored, corrected and read again. Plain JSON. */
export interface KeptRow {
  layoutId: string;
  settings: Settings;
  cells: { field: string; column: string; text: string }[];
  /** The cells cannot be trusted until the user has corrected them. */
  fault?: 'cut' | 'extraCells';
}

export interface ReadChoices {
  /** The preset that the user picked. Left out, each header decides. */
  preset?: string;
  /** By preset, for times that state no zone. */
  offsets?: Record<string, number>;
  /** By `headerKey`. */
  matchings?: Record<string, Matching>;
  /** By a table's key. */
  answers?: Record<string, Answers>;
}

/** What the rest of the app may know of a layout. */
export interface LayoutFacts {
  /** Stored with each import. */
  id: string;
  preset: string;
  /** The exchange, or for a file that many write, the preset's name. */
  source: string;
  /** What the exchange calls the report. */
  report: string;
  /** The layouts that report the same trades at another grain. */
  overlaps: readonly string[];
  /** A year with this layout and none of these is missing trades. */
  companions: readonly string[];
  /** The exchange withholds TDS, so sales in a file with no column for it lack it. */
  withholdsTds: boolean;
  /** The exchange charged a fee that this report never lists. */
  hidesFee: boolean;
}

/** Where a table stands, and what Match columns needs of it. */
export interface TablePlace {
  key: string;
  fileName: string;
  sheet?: string;
  header: string[];
  /** A cell of each column, from the first rows. */
  examples: string[];
  /** The few distinct words of each column, or none where there are many. */
  words: string[][];
  /** How it was read as Generic, or how it might be. */
  matching: Matching;
}

/** The rows below one header. */
export interface ReadTable extends TablePlace {
  layout: LayoutFacts;
  settings: Settings;
  /** The fields of a row's packed cells, each with its heading. */
  fields: { field: string; column: string }[];
  unknownColumns: string[];
  unknownTypes: string[];
  hasFeeColumn: boolean;
  hasTdsColumn: boolean;
  /** It has no column for the exchange, so the preview asks for one. */
  lacksExchange: boolean;
  /** The offset given to times that state none; null when there were none. */
  assumedOffset: number | null;
  /** Oldest first: a newest-first table is turned over. */
  rows: ReadRow[];
}

export type Refusal =
  | {
      reason:
        | 'tooLarge'
        | 'unpacksTooLarge'
        | 'tooManyRows'
        | 'strayCells'
        | 'oldWorkbook'
        | 'locked'
        | 'pdf'
        | 'empty'
        | 'noRows'
        | 'zipInZip'
        | 'oneColumn'
        | 'notText'
        | 'backup'
        | 'unreadable';
    }
  | { reason: 'openQuote' | 'decimalComma' | 'thousandsPoint'; line: number }
  | { reason: 'wrongReport'; source: string; report: string; instead: string };

/** Why a file, or one table of it, gave no rows. The others go on. */
export type FileProblem = { fileName: string } & (
  | Refusal
  | { reason: 'unrecognized'; table: TablePlace }
  | { reason: 'otherPreset'; table: TablePlace; source: string }
  | { reason: 'question'; table: TablePlace; question: Question }
);

export interface Reading {
  tables: ReadTable[];
  problems: FileProblem[];
  /** Sheets of a workbook that hold no trades, or only repeat them. */
  unreadSheets: string[];
}
