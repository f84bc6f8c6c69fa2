import { sharingZone, type RateGroup } from '../../core/import';
import { asItStands } from '../../core/import/identity/version1';
import {
  planReprice,
  ratesOf,
  usesRate,
} from '../../core/import/records/reprice';
import { planRezone } from '../../core/import/records/rezone';
import { planUndo, type UndoPlan } from '../../core/import/records/undo';
import type {
  Claim,
  ImportedFile,
  RowStatus,
  SourceRow,
} from '../../models/imports';
import type { Outcome } from '../../models/outcome';
import type { LedgerChange, Undo } from '../../models/tables';
import {
  claimedRows,
  claimsWith,
  countClaims,
  footprintOf,
  ratedRows,
} from '../../services/database/claims';
import type { StoreContext } from '../context';
import type { Turn } from '../ledger';
import { done } from '../outcome';

/** One line of an import, as it stands now. */
export interface ImportedLine {
  claim: Claim;
  row?: SourceRow;
}

export async function readLines(
  { database }: Turn,
  batchId: string,
  status: RowStatus,
  limit: number,
): Promise<ImportedLine[]> {
  const claims = await claimsWith(database, batchId, status, limit);
  const rowIds = claims.flatMap(({ rowId }) => rowId ?? []);
  const rows = await database.find('sourceRows', 'id', rowIds);
  const byId = new Map(rows.map(row => [row.id, row]));
  // Version 1 kept nothing of a row that can be shown, so its trade stands in.
  const unsaid = rows.filter(row => row.eventId && !row.quantity);
  const eventIds = unsaid.map(({ eventId }) => eventId!);
  const mains = new Map(
    (await database.find('trades', 'eventId', eventIds))
      .filter(({ role }) => role === 'main')
      .map(trade => [trade.eventId, trade]),
  );
  for (const { id, eventId } of unsaid) {
    const main = mains.get(eventId!);
    byId.set(id, main ? asItStands(main) : byId.get(id)!);
  }
  return claims.map(claim => ({ claim, row: byId.get(claim.rowId!) }));
}

const tradesOf = ({ database }: Turn, rows: readonly SourceRow[]) =>
  database.find(
    'trades',
    'eventId',
    rows.flatMap(({ eventId }) => eventId ?? []),
  );

export function createHistoryActions({ activity, ledger }: StoreContext) {
  const undoPlan = async (turn: Turn, batchId: string): Promise<UndoPlan> =>
    activity.run(
      planUndo(
        batchId,
        await footprintOf(turn.database, batchId),
        turn.tables,
        turn.stamp,
      ),
    );

  /** Reads a file, and those of its exchange imported with it, in another zone. */
  async function zoneChange(
    turn: Turn,
    file: ImportedFile,
    offset: number,
  ): Promise<LedgerChange> {
    const claims = await claimedRows(turn.database, file.batchId);
    const rowsByFile = new Map<ImportedFile, SourceRow[]>();
    for (const each of sharingZone(turn.tables.importedFiles, file)) {
      const ids = claims.flatMap(({ fileId, rowId }) =>
        fileId === each.id ? rowId ?? [] : [],
      );
      rowsByFile.set(each, await turn.database.find('sourceRows', 'id', ids));
    }
    const trades = await tradesOf(turn, Array.from(rowsByFile.values()).flat());
    return rowsByFile.size === 0
      ? {}
      : activity.run(
          planRezone(rowsByFile, trades, offset, turn.tables, turn.stamp),
        );
  }

  return {
    zoneChange,

    async undoCounts(turn: Turn, batchId: string) {
      const { removed, shared, uncharged, leftOut } = await undoPlan(
        turn,
        batchId,
      );
      return { removed, shared, uncharged, leftOut };
    },

    /** It gives no free import back. */
    undo: (batchId: string): Promise<Outcome<unknown>> =>
      ledger.act(async turn =>
        turn.commit((await undoPlan(turn, batchId)).change, {
          undoable: 'nothing',
        }),
      ),

    changeZone: (file: ImportedFile, offset: number): Promise<Outcome<Undo>> =>
      ledger.act(async turn =>
        turn.commit(await zoneChange(turn, file, offset), {
          undoable: 'onlyThis',
        }),
      ),

    totals: async ({ database }: Turn, batchId: string) => ({
      counts: await countClaims(database, batchId),
      rates: await activity.run(ratesOf(await ratedRows(database, batchId))),
    }),

    /** Gives how many of the group's rows took the rate. One edited since keeps its price. */
    changeRate: (batchId: string, group: RateGroup, priceInr: string) =>
      ledger.act<Outcome<{ undo: Undo; rows: number }>>(async turn => {
        const ids = (await ratedRows(turn.database, batchId))
          .filter(row => usesRate(row, group))
          .map(({ id }) => id);
        const rows = await turn.database.find('sourceRows', 'id', ids);
        const trades = await tradesOf(turn, rows);
        const change = await activity.run(
          planReprice(rows, trades, group, priceInr, turn.stamp),
        );
        const outcome = await turn.commit(change);
        return outcome.status === 'done'
          ? done({ undo: outcome.value, rows: change.put!.sourceRows!.length })
          : outcome;
      }),
  };
}
