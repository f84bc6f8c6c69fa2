import {
  FileRefused,
  headerKey,
  isWorkbook,
  MAX_FILE_MB,
  missingCoindcxFile,
  planImport,
  readCsv,
  readWorkbook,
  type ColumnMapping,
  type ImportChoices,
  type ImportPlan,
  type PresetId,
  type Refusal,
  type SourceFile,
} from '../core/import';
import { coinLimit, importLimit, importsUsed } from '../core/entitlements';
import { decodeText } from '../core/text';
import type { Blocked, Done, Failed, Outcome } from '../models/outcome';
import type { ImportBatch } from '../models/imports';
import { removalOf } from '../services/database/events';
import { FIFO_ORDER } from '../services/database/rows';
import { FileTooLargeError, type PickedFile } from '../services/files/types';
import type { StoreContext } from './context';
import { createImportPreferences } from './importsPreferences';
import type { Turn } from './ledger';
import { blocked, done, DONE } from './outcome';

export interface Refused {
  status: 'refused';
  refusal: Refusal;
}

export interface ImportPreview extends ImportPlan {
  files: readonly SourceFile[];
  choices: ImportChoices;
  batch: ImportBatch;
  /** The ledger that it was worked out against. */
  basis: number;
  overCoinLimit: boolean;
}

type Picked = Done<SourceFile[]> | Refused | { status: 'cancelled' };

const MAX_BYTES = MAX_FILE_MB * 1024 * 1024;

const refused = (refusal: Refusal): Refused => ({ status: 'refused', refusal });

export function createImportStore({
  services,
  activity,
  ledger,
  pro,
}: StoreContext) {
  const { clock } = services;
  const { save, ...preferences } = createImportPreferences(
    services.preferences,
  );
  const isPro = () => pro.getState().isPro;

  async function open({ name, bytes }: PickedFile): Promise<SourceFile> {
    if (bytes.length > MAX_BYTES) {
      throw new FileTooLargeError(name);
    }
    const sheets = isWorkbook(bytes)
      ? await activity.run(readWorkbook(name, bytes))
      : [{ rows: await activity.run(readCsv(name, decodeText(bytes))) }];
    return { name, sheets };
  }

  async function pickAndOpen(): Promise<Picked> {
    let fileName = '';
    try {
      const opened: SourceFile[] = [];
      for (const file of await services.files.pick({
        multiple: true,
        maxBytes: MAX_BYTES,
      })) {
        fileName = file.name;
        opened.push(await open(file));
      }
      return opened.length > 0 ? done(opened) : { status: 'cancelled' };
    } catch (error) {
      if (error instanceof FileTooLargeError) {
        return refused({ fileName: error.fileName, reason: 'tooLarge' });
      }
      return refused(
        error instanceof FileRefused
          ? error.refusal
          : { fileName, reason: 'unreadable' },
      );
    }
  }

  async function draw(
    turn: Turn,
    files: readonly SourceFile[],
    choices: ImportChoices,
  ): Promise<ImportPreview> {
    const { offsets, savedMappings } = preferences.getState();
    const batchId = clock.newId();
    const { now } = turn;
    const stored = await turn.database.all('trades', { order: FIFO_ORDER });
    const plan = await activity.run(
      planImport(
        files,
        {
          ...choices,
          offsets: { ...offsets, ...choices.offsets },
          savedMappings: isPro() ? savedMappings : undefined,
        },
        { stored, batchId, now, newId: clock.newId },
      ),
    );
    return {
      ...plan,
      files,
      choices,
      basis: turn.standing.lastCommitId,
      overCoinLimit:
        !isPro() &&
        coinLimit(
          false,
          turn.coins,
          (await turn.draft({ put: { trades: plan.trades } })).coins,
        ) !== null,
      batch: {
        id: batchId,
        exchangePreset: Array.from(
          new Set(plan.tables.map(table => table.layoutId)),
        ).join(),
        fileName: files.map(file => file.name).join(', '),
        importedAt: now,
        rowCount: plan.counts.new,
        skippedCount: plan.rows.length - plan.counts.new,
        status: 'active',
      },
    };
  }

  return {
    ...preferences,

    /** Asks for files, unless the free imports are used up. Changes nothing. */
    async pick(): Promise<Picked | Blocked | Failed> {
      const allowed = await ledger.act<Outcome>(async ({ tables }) => {
        const limit = importLimit(isPro(), tables);
        return limit ? blocked(limit) : DONE;
      });
      if (allowed.status !== 'done') {
        return allowed;
      }
      return activity.announce(pickAndOpen);
    },

    /** What importing the files would do. Changes nothing. */
    preview: (
      files: readonly SourceFile[],
      choices: ImportChoices = {},
    ): Promise<Done<ImportPreview> | Refused | Failed> =>
      ledger.act(async turn => {
        try {
          return done(await draw(turn, files, choices));
        } catch (error) {
          if (error instanceof FileRefused) {
            return refused(error.refusal);
          }
          throw error;
        }
      }),

    /** Stores the new rows as one batch, and gives how many there were. */
    confirm: (preview: ImportPreview): Promise<Outcome<number>> =>
      ledger.act<Outcome<number>>(async turn => {
        const { trades, batch } =
          preview.basis === turn.standing.lastCommitId
            ? preview
            : await draw(turn, preview.files, preview.choices);
        if (trades.length === 0) {
          return done(0);
        }
        const limit = importLimit(isPro(), turn.tables);
        const outcome = limit
          ? blocked(limit)
          : await turn.commit(
              {
                put: {
                  trades,
                  importBatches: [batch],
                  usage: [
                    { id: 'imports', used: importsUsed(turn.tables) + 1 },
                  ],
                },
              },
              { limitCoins: true, undoable: 'nothing' },
            );
        return outcome.status === 'done' ? done(batch.rowCount) : outcome;
      }),

    /** Removes a batch's trades. It gives no free import back. */
    undo: (batchId: string): Promise<Outcome<unknown>> =>
      ledger.act(async ({ database, tables, commit }) =>
        commit({
          ...(await removalOf(
            database,
            await database.find('trades', 'importBatchId', [batchId]),
          )),
          put: {
            importBatches: tables.importBatches
              .filter(batch => batch.id === batchId)
              .map(batch => ({ ...batch, status: 'undone' })),
          },
        }),
      ),

    rememberZone: (preset: PresetId, offsetMinutes: number) =>
      save(({ offsets }) => ({
        offsets: { ...offsets, [preset]: offsetMinutes },
      })),

    saveMapping: (header: string[], mapping: ColumnMapping): Promise<Outcome> =>
      pro.gate('savedMappings', () =>
        save(({ savedMappings }) => ({
          savedMappings: { ...savedMappings, [headerKey(header)]: mapping },
        })),
      ),

    /** Which CoinDCX file these batches lack, unless the user has said that it is empty. */
    missingFile: (batches: readonly ImportBatch[]) =>
      preferences.getState().gapDismissed ? null : missingCoindcxFile(batches),

    /** The user has no trades in the CoinDCX file that was not imported. */
    dismissGap: () => save({ gapDismissed: true }),
  };
}

export type ImportStore = ReturnType<typeof createImportStore>;
