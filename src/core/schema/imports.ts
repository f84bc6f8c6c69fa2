import type {
  ChosenZone,
  Claim,
  ColumnMatch,
  ImportBatch,
  ImportedFile,
  SourceRow,
  Span,
  TickerLink,
  TypedRate,
} from '../../models/imports';
import { isRecord } from '../collections';
import {
  amount,
  count,
  flag,
  id,
  instant,
  integer,
  listOf,
  mapOf,
  oneOf,
  optional,
  record,
  text,
  type Column,
  type Table,
} from './columns';
import { trades } from './trades';

/** An object as JSON, which stays text until a screen needs it. */
const packed: Column<string> = {
  storage: 'text',
  read(stored) {
    try {
      return isRecord(JSON.parse(text.read(stored) ?? ''))
        ? (stored as string)
        : null;
    } catch {
      return null;
    }
  },
};

const span = record<Span>({ from: instant, to: instant });
const LEFT_OUT = { left_out: true, possible_duplicate: true } as const;

export const importBatches: Table<ImportBatch> = {
  columns: {
    id,
    exchangePreset: text,
    fileName: text,
    importedAt: instant,
    rowCount: count,
    skippedCount: count,
    status: oneOf({ active: true, undone: true }),
    isFree: optional(flag),
  },
};

export const importedFiles: Table<ImportedFile> = {
  columns: {
    id,
    batchId: id,
    fileName: text,
    sheet: optional(text),
    layout: text,
    span: optional(span),
    years: listOf(count),
    assumedOffset: optional(integer),
    flows: optional(listOf(text)),
    salesWithoutTds: optional(listOf(span)),
    derivatives: optional(mapOf(count)),
    leftOut: listOf(
      record({
        kind: oneOf(LEFT_OUT),
        year: optional(count),
        ticker: optional(text),
        rows: count,
      }),
    ),
  },
};

export const sourceRows: Table<SourceRow> = {
  columns: {
    id,
    eventId: optional(id),
    isEcho: optional(flag),
    partOf: optional(id),
    legacyHash: optional(text),
    layout: optional(text),
    exchange: optional(text),
    isExchangeTyped: optional(flag),
    minute: optional(integer),
    clockMinute: optional(integer),
    second: optional(count),
    isZoneAssumed: optional(flag),
    type: optional(trades.columns.type),
    label: trades.columns.label,
    base: optional(text),
    quote: optional(text),
    quantity: optional(amount),
    price: optional(amount),
    total: optional(amount),
    tradeId: optional(text),
    orderId: optional(text),
    lacksFee: optional(flag),
    lacksTds: optional(flag),
    gains: optional(
      listOf(
        record({
          batchId: id,
          tradeId: id,
          quantity: amount,
          feeInr: amount,
          tdsInr: amount,
        }),
      ),
    ),
    fill: optional(packed),
    rates: optional(
      listOf(
        record({
          ticker: text,
          priceInr: amount,
          source: oneOf({
            row: true,
            nearby: true,
            viaUsdt: true,
            typed: true,
            estimate: true,
          }),
        }),
      ),
    ),
    cells: optional(text),
    isSeparate: optional(flag),
    waits: optional(oneOf({ ...LEFT_OUT, dismissed: true })),
    fileId: optional(id),
    line: optional(count),
    reason: optional(packed),
    kept: optional(packed),
  },
  indexes: [
    ['eventId'],
    ['partOf'],
    ['legacyHash'],
    ['minute'],
    ['clockMinute'],
    ['tradeId'],
    ['orderId'],
    ['cells'],
    ['waits'],
  ],
};

export const claims: Table<Claim> = {
  columns: {
    id,
    batchId: id,
    rowId: optional(id),
    fileId: optional(id),
    line: optional(count),
    status: optional(
      oneOf({ new: true, duplicate: true, skipped: true, leftOut: true }),
    ),
    skipReason: optional(text),
  },
  indexes: [['batchId', 'id'], ['rowId']],
};

export const tickerLinks: Table<TickerLink> = { columns: { id, coinId: id } };

export const typedRates: Table<TypedRate> = {
  columns: { id, priceInr: amount },
};

export const zones: Table<ChosenZone> = { columns: { id, offset: integer } };

export const columnMatches: Table<ColumnMatch> = {
  columns: {
    id,
    columns: mapOf(text),
    currency: optional(text),
    exchange: optional(text),
    types: optional(mapOf(text)),
  },
};
