import { TRADES_CSV_HEADER, tradesCsvRows } from '../core/trades/csv';
import type { Trade } from '../models/trade';
import type { TableReader } from '../services/database/rows';

const TRADES_PER_PIECE = 500;

/** Writes the app's own export a piece at a time. Give the trades in FIFO order. */
export async function appendTradesCsv(
  database: TableReader,
  trades: readonly Trade[],
  append: (piece: string) => unknown,
): Promise<void> {
  await append(TRADES_CSV_HEADER);
  for (let start = 0; start < trades.length; start += TRADES_PER_PIECE) {
    const piece = trades.slice(start, start + TRADES_PER_PIECE);
    const rows = await database.find(
      'sourceRows',
      'eventId',
      piece
        .filter(({ importBatchId }) => importBatchId)
        .map(({ eventId }) => eventId),
    );
    await append(tradesCsvRows(piece, rows));
  }
}
