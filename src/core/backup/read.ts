import type { ImportBatch, Trade } from '../../models/trade';
import { readInstant } from '../calendar';
import { isRecord } from '../collections';
import { readReminder } from '../reminders/read';
import { decodeText } from '../text';
import {
  toTrade,
  validateTrade,
  type TradeErrors,
  type TradeInput,
} from '../trades';
import { eachOf, stage, type Work } from '../work';
import { BACKUP_VERSION, type Backup } from './format';

type Section = 'trades' | 'importBatches' | 'reminders';

export type BackupRefusal =
  | { reason: 'notJson' | 'notABackup' | 'newer' | 'tooLarge' | 'unreadable' }
  | {
      reason: 'damaged' | 'repeatedId';
      section: Section;
      position: number;
      errors?: TradeErrors;
    };

export type BackupReading =
  | { backup: Backup; refusal?: undefined }
  | { backup?: undefined; refusal: BackupRefusal };

const TRADE_TEXTS = [
  'id',
  'type',
  'coinId',
  'symbol',
  'exchange',
  'executedAt',
  'quantity',
  'priceInr',
  'feeInr',
  'tdsInr',
  'dedupeHash',
];

const isText = (value: unknown): value is string => typeof value === 'string';
const isOptionalText = (value: unknown) => value == null || isText(value);
const isCount = (value: unknown): value is number =>
  Number.isSafeInteger(value) && (value as number) >= 0;
const instantOf = (value: unknown) =>
  isText(value) ? readInstant(value) : null;

type Read<Entry> = (
  stored: unknown,
  onErrors: (errors: TradeErrors) => void,
) => Entry | null;

const tradeReader =
  (latest: string): Read<Trade> =>
  (stored, onErrors) => {
    if (!isRecord(stored) || !TRADE_TEXTS.every(key => isText(stored[key]))) {
      return null;
    }
    const createdAt = instantOf(stored.createdAt);
    const updatedAt = instantOf(stored.updatedAt);
    const isWhole =
      stored.id !== '' &&
      isOptionalText(stored.note) &&
      isOptionalText(stored.importBatchId) &&
      (stored.source === 'manual' || stored.source === 'import');
    if (!isWhole || !createdAt || !updatedAt) {
      return null;
    }
    const { fields, errors } = validateTrade(
      stored as unknown as TradeInput,
      latest,
    );
    if (errors) {
      onErrors(errors);
      return null;
    }
    const { id, source, importBatchId, dedupeHash } =
      stored as unknown as Trade;
    return toTrade(fields, {
      id,
      source,
      importBatchId,
      dedupeHash,
      createdAt,
      updatedAt,
    });
  };

const readBatch: Read<ImportBatch> = stored => {
  if (!isRecord(stored)) {
    return null;
  }
  const { id, exchangePreset, fileName, rowCount, skippedCount, status } =
    stored;
  const importedAt = instantOf(stored.importedAt);
  const isWhole =
    isText(id) &&
    isText(exchangePreset) &&
    isText(fileName) &&
    isCount(rowCount) &&
    isCount(skippedCount) &&
    (status === 'active' || status === 'undone');
  return isWhole && importedAt
    ? {
        id,
        exchangePreset,
        fileName,
        importedAt,
        rowCount,
        skippedCount,
        status,
      }
    : null;
};

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Checks the whole file: one damaged entry refuses all of it. */
export function* readBackup(
  bytes: Uint8Array,
  now: string,
): Work<BackupReading> {
  const text = decodeText(bytes);
  yield 0.1;
  const file = parse(text);
  yield 0.3;
  if (!isRecord(file)) {
    return {
      refusal: { reason: file === undefined ? 'notJson' : 'notABackup' },
    };
  }
  if (isCount(file.version) && file.version > BACKUP_VERSION) {
    return { refusal: { reason: 'newer' } };
  }
  const exportedAt = instantOf(file.exportedAt);
  const hasSections = [file.trades, file.importBatches, file.reminders].every(
    Array.isArray,
  );
  if (file.version !== BACKUP_VERSION || !exportedAt || !hasSections) {
    return { refusal: { reason: 'notABackup' } };
  }

  let refusal: BackupRefusal | undefined;
  const readSection = function* <Entry extends { id: string }>(
    section: Section,
    read: Read<Entry>,
  ): Work<Entry[]> {
    const entries: Entry[] = [];
    const ids = new Set<string>();
    let errors: TradeErrors | undefined;
    const keepErrors = (found: TradeErrors) => (errors = found);
    yield* eachOf(file[section] as unknown[], (stored, index) => {
      const entry = refusal ? null : read(stored, keepErrors);
      if (entry && !ids.has(entry.id)) {
        ids.add(entry.id);
        entries.push(entry);
      } else {
        refusal ??= {
          reason: entry ? 'repeatedId' : 'damaged',
          section,
          position: index + 1,
          errors,
        };
      }
    });
    return entries;
  };

  // This phone's clock may be behind that of the phone that wrote the file.
  const latest = exportedAt > now ? exportedAt : now;
  const trades = yield* stage(
    readSection('trades', tradeReader(latest)),
    0.3,
    1,
  );
  const importBatches = yield* stage(
    readSection('importBatches', readBatch),
    1,
    1,
  );
  const reminders = yield* stage(readSection('reminders', readReminder), 1, 1);
  return refusal
    ? { refusal }
    : { backup: { exportedAt, trades, importBatches, reminders } };
}
