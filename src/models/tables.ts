import type { ChosenYear, FiledReturn, Payment, TdsStatement } from './filing';
import type {
  ChosenZone,
  Claim,
  ColumnMatch,
  ImportBatch,
  ImportedFile,
  SourceRow,
  TickerLink,
  TypedRate,
} from './imports';
import type { Trade } from './trade';

/** A coin on the watchlist, by coin id. */
export interface WatchedCoin {
  id: string;
  symbol: string;
  name: string;
}

/** The user's price for a coin that has none, by coin id. */
export interface OwnPrice {
  id: string;
  priceInr: string;
  setAt: string;
}

/** A thing to check that the user has marked as checked. */
export interface CheckMark {
  id: string;
}

/** How much of a free allowance is spent. */
export interface Usage {
  id: 'imports';
  used: number;
}

/** The tables that grow with the trades. They are read as they are needed. */
export interface LargeRows {
  trades: Trade;
  sourceRows: SourceRow;
  claims: Claim;
}

/** The tables that are held in memory, whole. */
export interface SmallRows {
  importBatches: ImportBatch;
  importedFiles: ImportedFile;
  tickerLinks: TickerLink;
  typedRates: TypedRate;
  zones: ChosenZone;
  columnMatches: ColumnMatch;
  yearChoices: ChosenYear;
  payments: Payment;
  tdsStatements: TdsStatement;
  filedReturns: FiledReturn;
  watchlist: WatchedCoin;
  ownPrices: OwnPrice;
  checkMarks: CheckMark;
  usage: Usage;
}

export interface Rows extends LargeRows, SmallRows {}
export type TableName = keyof Rows;

export type RowLists = { readonly [Name in TableName]?: readonly Rows[Name][] };

/** A long list, of which only a page at a time need be in memory. */
export interface Paged<Row> {
  length: number;
  pages: readonly (() => readonly Row[])[];
}

/** The engine never reads source rows and claims, so they can be written in pages. */
export interface RowsToPut extends Omit<RowLists, 'sourceRows' | 'claims'> {
  readonly sourceRows?: readonly SourceRow[] | Paged<SourceRow>;
  readonly claims?: readonly Claim[] | Paged<Claim>;
}

/** Each in order of id. An edit replaces only the lists that it touches. */
export type SmallTables = {
  readonly [Name in keyof SmallRows]: readonly SmallRows[Name][];
};

/** One edit of the stored data. It is committed whole or not at all. */
export interface LedgerChange {
  /** Removes every row that a backup holds first. */
  clear?: boolean;
  /** Ids. */
  remove?: { readonly [Name in TableName]?: readonly string[] };
  /** New rows, and new versions of stored ones. */
  put?: RowsToPut;
}

/** Names the inverse of a commit, which waits in the database. */
export interface Undo {
  commitId: number;
  /** No earlier commit can be undone any more. */
  dropsEarlier: boolean;
}
