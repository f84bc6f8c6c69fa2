import type {
  Claim,
  ImportBatch,
  SourceRow,
  TickerLink,
} from '../../models/imports';
import {
  count,
  id,
  instant,
  oneOf,
  optional,
  text,
  type Table,
} from './columns';

export const importBatches: Table<ImportBatch> = {
  columns: {
    id,
    exchangePreset: text,
    fileName: text,
    importedAt: instant,
    rowCount: count,
    skippedCount: count,
    status: oneOf({ active: true, undone: true }),
  },
};

export const sourceRows: Table<SourceRow> = {
  columns: { id, eventId: optional(id), legacyHash: optional(text) },
  indexes: [['eventId']],
};

export const claims: Table<Claim> = {
  columns: { id, batchId: id, rowId: id, line: optional(count) },
  indexes: [['batchId'], ['rowId']],
};

export const tickerLinks: Table<TickerLink> = { columns: { id, coinId: id } };
