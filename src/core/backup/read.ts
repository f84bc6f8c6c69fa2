import type { Reminder } from '../../models/reminder';
import type { TableName } from '../../models/tables';
import type { Trade } from '../../models/trade';
import { readInstant } from '../calendar';
import {
  compareText,
  entryOf,
  isRecord,
  remembered,
  shareTexts,
} from '../collections';
import { eachRow, Packer, paged } from '../pages';
import { readReminder } from '../reminders/read';
import {
  BACKED_UP_TABLES,
  readFields,
  TABLES,
  version1Upgrader,
  type Table,
} from '../schema';
import { sortInSteps } from '../sort';
import { toTrade, validateTrade, type TradeErrors } from '../trades';
import { eachOf, type Work } from '../work';
import { BACKUP_VERSION, type Backup, type BackupRows } from './format';
import { JsonLines } from './lines';

export type BackupSection = TableName | 'reminders';

export type BackupRefusal =
  | { reason: 'notJson' | 'notABackup' | 'newer' | 'tooLarge' | 'unreadable' }
  | {
      reason: 'damaged' | 'repeatedId';
      section: BackupSection;
      position: number;
      errors?: TradeErrors;
    };

export type BackupReading =
  | { backup: Backup; refusal?: undefined }
  | { backup?: undefined; refusal: BackupRefusal };

type Row = { id: string };

const SECTIONS: BackupSection[] = [...BACKED_UP_TABLES, 'reminders'];
const VERSION_1_SECTIONS = ['trades', 'importBatches', 'reminders'];

const PACKED_SECTIONS = ['sourceRows', 'claims'];

const isSection = (name: string): name is BackupSection =>
  (SECTIONS as string[]).includes(name);

/** Stands in for the event of a version 1 trade, until all of them are read. */
const NO_EVENT = { eventId: '?', role: 'main' };

/** Checks a whole file, given as text in pieces: one damaged entry refuses all of it. */
export class BackupReader {
  private readonly lists = new Map<BackupSection, Row[] | Packer<Row>>();
  private readonly share = remembered(text => text);
  /** Null once a section's ids have failed to rise, and so may repeat. */
  private readonly lastIds = new Map<BackupSection, string | null>();
  private readonly lines = new JsonLines((list, stored) => {
    if (isSection(list)) {
      this.take(list, stored);
    }
  });
  private readonly fresh: Row[] = [];
  private refusal: BackupRefusal | undefined;
  private errors: TradeErrors | undefined;

  push(text: string): void {
    this.lines.push(text);
    shareTexts(this.fresh.splice(0));
  }

  *end(): Work<BackupReading> {
    const file = this.lines.end();
    if (!isRecord(file)) {
      return {
        refusal: { reason: file === undefined ? 'notJson' : 'notABackup' },
      };
    }
    const version = Number.isInteger(file.version) ? Number(file.version) : 0;
    if (version > BACKUP_VERSION) {
      return { refusal: { reason: 'newer' } };
    }
    const exportedAt = readInstant(String(file.exportedAt));
    const hasSections = SECTIONS.every(name =>
      file[name] === undefined
        ? !VERSION_1_SECTIONS.includes(name)
        : Array.isArray(file[name]),
    );
    if (version < 1 || !exportedAt || !hasSections) {
      return { refusal: { reason: 'notABackup' } };
    }
    for (const name of SECTIONS) {
      yield* eachOf((file[name] ?? []) as unknown[], row =>
        this.take(name, row),
      );
    }
    for (const name of SECTIONS) {
      yield* this.checkIds(name);
    }
    if (this.refusal) {
      return { refusal: this.refusal };
    }
    yield* this.upgradeTrades();
    return {
      backup: {
        exportedAt,
        reminders: this.list('reminders') as Reminder[],
        rows: Object.fromEntries(
          BACKED_UP_TABLES.map(name => [name, this.rowsOf(name)]),
        ) as unknown as BackupRows,
      },
    };
  }

  private list(section: BackupSection) {
    return entryOf(this.lists, section, () =>
      PACKED_SECTIONS.includes(section) ? new Packer<Row>(this.share) : [],
    );
  }

  private rowsOf(section: BackupSection) {
    const list = this.list(section);
    return list instanceof Packer ? list.rows() : list;
  }

  private take(section: BackupSection, stored: unknown) {
    if (this.refusal) {
      return;
    }
    const list = this.list(section);
    const row = this.read(section, stored);
    if (row) {
      list.push(row);
      if (Array.isArray(list)) {
        this.fresh.push(row);
      }
      const last = this.lastIds.get(section);
      const rises = last === undefined || (last !== null && last < row.id);
      this.lastIds.set(section, rises ? row.id : null);
    } else {
      const { errors } = this;
      this.refusal = {
        reason: 'damaged',
        section,
        position: list.length + 1,
        errors,
      };
    }
  }

  private checkIds(section: BackupSection): Work<void> {
    const ids = new Set<string>();
    const inDoubt = this.lastIds.get(section) === null;
    return eachRow(
      paged(inDoubt ? this.rowsOf(section) : []),
      ({ id }, index) => {
        if (ids.add(id).size <= index) {
          this.refusal ??= {
            reason: 'repeatedId',
            section,
            position: index + 1,
          };
        }
      },
    );
  }

  private read(section: BackupSection, stored: unknown): Row | null {
    switch (section) {
      case 'reminders':
        return readReminder(stored);
      case 'trades':
        return this.readTrade(stored);
      default:
        return readFields((TABLES[section] as Table<Row>).columns, stored);
    }
  }

  private readTrade(stored: unknown): Trade | null {
    const hasNoEvent = isRecord(stored) && stored.eventId === undefined;
    const row = readFields<Trade>(
      TABLES.trades.columns,
      hasNoEvent ? Object.assign(stored, NO_EVENT) : stored,
    );
    const checked = row && validateTrade(row, null);
    this.errors = checked?.errors;
    return row && checked?.fields ? toTrade(checked.fields, row) : null;
  }

  private *upgradeTrades(): Work<void> {
    const upgrade = version1Upgrader();
    const trades = this.list('trades') as Trade[];
    const inOrder = yield* sortInSteps(
      trades.filter(({ eventId }) => eventId === NO_EVENT.eventId),
      (a, b) => compareText(a.id, b.id),
    );
    yield* eachOf(inOrder, old => {
      const { trade, origin } = upgrade(old);
      Object.assign(old, trade);
      if (origin) {
        this.list('sourceRows').push(origin.row);
      }
      if (origin?.claim) {
        this.list('claims').push(origin.claim);
      }
    });
  }
}
