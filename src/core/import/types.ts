import type { Trade, TradeType } from '../../models/trade';
import type { AmountError, Decimal } from '../money';
import type { TradeErrors } from '../trades';
import type { Cells } from './cells';

export type PresetId =
  | 'coindcx'
  | 'wazirx'
  | 'coinswitch'
  | 'binance'
  | 'generic';

export interface SheetRow {
  line: number;
  cells: string[];
}

/** A CSV file or one named sheet of a workbook, without its blank rows. */
export interface Sheet {
  name?: string;
  /** Workbooks from old Macs count their dates' days from 1904. */
  countsFrom1904?: boolean;
  rows: SheetRow[];
}

export interface SourceFile {
  name: string;
  sheets: Sheet[];
}

export interface CoinAmount {
  ticker: string;
  amount: Decimal;
}

/** What one row says was traded, in the file's own tickers and currencies. */
export interface Fill {
  type: TradeType;
  executedAt: string;
  exchange: string;
  base: string;
  quote: string;
  quantity: Decimal;
  price: Decimal;
  fee?: CoinAmount;
  /** The TDS as it was withheld. */
  tds?: CoinAmount;
  /** The same TDS in rupees, where the row states it. */
  tdsInr?: Decimal;
  tradeId?: string;
  note?: string;
}

export type SkipReason =
  | 'nothingFilled'
  | 'stillOpen'
  | 'notCompleted'
  | 'otherCurrency';

/** One header that a preset's files may have, and how to read the rows below it. */
export interface Layout<Field extends string = string> {
  /** Stored with each import batch. */
  id: string;
  preset: PresetId;
  /** The names that each column goes by, as `columnKey` spells them. */
  columns: Record<Field, string[]>;
  required: Field[];
  /** Expected columns that are not read. */
  unread?: string[];
  /** Where a workbook has one of these sheets, its other sheets are not read. */
  sheets?: string[];
  /** Whether `24-07-25` is in 2024. */
  yearFirst?: boolean;
  read(cells: Cells<Field>): Fill | SkipReason;
}

/** The name of the column that holds each of Generic's fields. */
export type ColumnMapping = Record<string, string>;

export type CellError =
  | AmountError
  | 'notADate'
  | 'monthFirst'
  | 'unknownType'
  | 'unknownSide'
  | 'unknownStatus'
  | 'unknownPair'
  | 'notATicker'
  | 'foreignCurrency';

export type RowReason =
  | { code: CellError; column: string }
  | { code: SkipReason | 'extraCells' | 'feeTooLarge' }
  | { code: 'noRate'; ticker: string }
  | { code: 'invalid'; errors: TradeErrors };

export type RowStatus = 'new' | 'duplicate' | 'skipped' | 'error';

export interface PreviewRow {
  fileName: string;
  sheet?: string;
  line: number;
  status: RowStatus;
  fill?: Fill;
  reason?: RowReason;
}

export type Refusal = { fileName: string } & (
  | {
      reason:
        | 'tooLarge'
        | 'tooManyRows'
        | 'strayCells'
        | 'unreadable'
        | 'monthFirst'
        | 'coindcxTdsSummary'
        | 'binanceFutures'
        | 'binanceTransactions';
    }
  | { reason: 'openQuote' | 'decimalComma' | 'thousandsPoint'; line: number }
  | { reason: 'otherPreset'; preset: PresetId }
  | { reason: 'unrecognized'; header: string[] }
);

export type RateSource = 'row' | 'nearby' | 'viaUsdt' | 'missing';

/** The rupee rates of one coin in one month that came from one source. */
export interface RateGroup {
  key: string;
  ticker: string;
  /** An instant in that month. */
  at: string;
  source: RateSource;
  /** Null while a rate is still needed. */
  range: { low: Decimal; high: Decimal } | null;
}

/** What the user has settled about the files. */
export interface ImportChoices {
  /** Left out, each file's header decides. */
  preset?: PresetId;
  /** Minutes east of UTC, for times that state no zone. */
  offsets?: Partial<Record<PresetId, number>>;
  mapping?: ColumnMapping;
  /** By `headerKey`. */
  savedMappings?: Record<string, ColumnMapping>;
  /** By a rate group's key. These replace what was found. */
  rates?: Record<string, string>;
  /** By ticker, for any month in which no rate is found. */
  fallbackRates?: Record<string, string>;
  /** The listed coins accepted for unlisted tickers. */
  links?: Record<string, string>;
}

export interface TableSummary {
  fileName: string;
  layoutId: string;
  preset: PresetId;
  header: string[];
  mapping: ColumnMapping;
  unknownColumns: string[];
  /** The offset given to times that state none; null when there were none. */
  assumedOffset: number | null;
}

export interface ImportPlan {
  tables: TableSummary[];
  unreadSheets: string[];
  /** Each file's rows in line order. */
  rows: PreviewRow[];
  counts: Record<RowStatus, number>;
  /** How many new rows equal an earlier row of their file. */
  repeats: number;
  rates: RateGroup[];
  /** Tickers that neither the ledger nor the bundled table has. */
  newTickers: string[];
  trades: Trade[];
}
