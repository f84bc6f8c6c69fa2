import type { LedgerChange } from '../../models/tables';
import type { Trade } from '../../models/trade';
import type { TableReader } from './rows';

/** These trades, and the others of their events. */
export async function wholeEvents(
  database: TableReader,
  tradeIds: Iterable<string>,
): Promise<Trade[]> {
  const trades = await database.find('trades', 'id', tradeIds);
  return database.find(
    'trades',
    'eventId',
    trades.map(({ eventId }) => eventId),
  );
}

/** The source rows that made these trades, by event. */
export async function makersOf(
  database: TableReader,
  trades: readonly Trade[],
) {
  const rows = await database.find(
    'sourceRows',
    'eventId',
    trades.flatMap(({ importBatchId, eventId }) =>
      importBatchId ? eventId : [],
    ),
  );
  return new Map(
    rows.filter(row => !row.isEcho).map(row => [row.eventId, row]),
  );
}

/** Deletes whole events. Their source rows go too, so a later import brings them back. */
export async function removalOf(
  database: TableReader,
  trades: readonly Trade[],
): Promise<LedgerChange> {
  const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);
  const eventIds = trades.map(({ eventId }) => eventId);
  const rowIds = idsOf(await database.find('sourceRows', 'eventId', eventIds));
  const parts = await database.find('sourceRows', 'partOf', rowIds);
  return {
    remove: {
      trades: idsOf(trades),
      sourceRows: rowIds.concat(idsOf(parts)),
      claims: idsOf(await database.find('claims', 'rowId', rowIds)),
    },
  };
}
