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

/** Deletes whole events. Their source rows go too, so a later import brings them back. */
export async function removalOf(
  database: TableReader,
  trades: readonly Trade[],
): Promise<LedgerChange> {
  const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);
  const eventIds = trades.map(({ eventId }) => eventId);
  const rowIds = idsOf(await database.find('sourceRows', 'eventId', eventIds));
  return {
    remove: {
      trades: idsOf(trades),
      sourceRows: rowIds,
      claims: idsOf(await database.find('claims', 'rowId', rowIds)),
    },
  };
}
