export interface ImportBatch {
  id: string;
  /** Layout ids; files picked together are joined by commas. */
  exchangePreset: string;
  fileName: string;
  importedAt: string;
  rowCount: number;
  skippedCount: number;
  status: 'active' | 'undone';
}

/** What a file said, kept apart from the trades that it made. */
export interface SourceRow {
  id: string;
  /** The event that it made. */
  eventId?: string;
  /** All that version 1 kept of a row. */
  legacyHash?: string;
}

/** That an import brought a source row. */
export interface Claim {
  id: string;
  batchId: string;
  rowId: string;
  /** Unknown for what version 1 imported. */
  line?: number;
}

/** The coin that a ticker means in imports. Its id is the ticker. */
export interface TickerLink {
  id: string;
  coinId: string;
}
