export type TradeType = 'buy' | 'sell' | 'transfer_in' | 'transfer_out';

/** What a form, a file or a backup says about one trade. */
export interface TradeFields {
  type: TradeType;
  coinId: string;
  symbol: string;
  exchange: string;
  executedAt: string;
  quantity: string;
  priceInr: string;
  feeInr: string;
  tdsInr: string;
  note?: string;
}

/**
 * A validated trade. Its times are spelled as `toISOString` spells them, so
 * they compare as text, and its amounts are plain decimals.
 */
export interface Trade extends TradeFields {
  id: string;
  source: 'manual' | 'import';
  importBatchId?: string;
  dedupeHash: string;
  createdAt: string;
  updatedAt: string;
}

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

/** One edit of the stored data. It is committed whole or not at all. */
export interface LedgerChange {
  /** Removes every trade and batch first. */
  clear?: boolean;
  remove?: readonly Trade[];
  /** New trades, and new versions of stored ones. */
  put?: readonly Trade[];
  putBatches?: readonly ImportBatch[];
  importsUsed?: number;
}
