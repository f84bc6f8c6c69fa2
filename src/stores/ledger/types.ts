import type { ReplayedBook } from '../../core/fifo';
import type { Books } from '../../models/book';
import type { Outcome, StorageFault } from '../../models/outcome';
import type { Summaries } from '../../models/summary';
import type { LedgerChange, SmallTables, Undo } from '../../models/tables';
import type { TableReader } from '../../services/database/rows';
import type { Standing } from '../../services/database/standing';

export type LoadedBooks = ReadonlyMap<string, ReplayedBook>;

export interface LedgerState {
  /** Until it is ready the ledger looks empty, so screens show a skeleton. */
  status: 'opening' | 'ready' | 'failed';
  /** Why it cannot be used. */
  fault?: StorageFault;
  /** What went wrong in the app's own code while it opened. The routes throw it on. */
  bug?: unknown;
  coins: Summaries;
  tables: SmallTables;
  standing: Standing;
  /** Only those that something has asked for: read them through `books` or `useBooks`. */
  loadedBooks: LoadedBooks;
}

export interface CommitOptions {
  /** Holds the change to the free tier's limit on coins. */
  limitCoins?: boolean;
  /** Holds the trades that it adds to the limit on a ledger's size. */
  limitSize?: boolean;
  /**
   * What can be undone afterwards. After a change that matches rows by what
   * they say, an earlier undo could bring a row back beside its twin.
   */
  undoable?: 'thisAndEarlier' | 'onlyThis' | 'nothing';
  /** The commit that this one undoes. Neither counts as an edit afterwards. */
  undoes?: number;
}

/** The ledger as it would be after a change. */
export interface Draft {
  coins: Summaries;
  tables: SmallTables;
  /** Of the coins that it touches, unless the change is large. */
  books: Books;
}

/** An action's turn at the ledger. Its state is that from before any commit. */
export interface Turn extends Omit<LedgerState, 'loadedBooks'> {
  database: TableReader;
  now: string;
  /** For `createdAt` and `updatedAt`: later than any stored, whatever the clock says. */
  stamp: string;
  /** Loads these coins' books, or every coin's. */
  books(coinIds?: Iterable<string>): Promise<LoadedBooks>;
  /** Stores nothing. */
  draft(change: LedgerChange): Promise<Draft>;
  commit(change: LedgerChange, options?: CommitOptions): Promise<Outcome<Undo>>;
}
