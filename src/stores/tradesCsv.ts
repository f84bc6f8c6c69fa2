import {
  TRADES_CSV_HEADER,
  TRADES_PER_PIECE,
  tradesCsvRows,
} from '../core/trades/csv';
import type { Trade } from '../models/trade';
import { makersOf } from '../services/database/events';
import type { TableReader } from '../services/database/rows';

/** Writes the app's own export a piece at a time. Give the trades in FIFO order. */
export async function appendTradesCsv(
  database: TableReader,
  trades: readonly Trade[],
  append: (piece: string) => unknown,
): Promise<void> {
  await append(TRADES_CSV_HEADER);
  for (let start = 0; start < trades.length; start += TRADES_PER_PIECE) {
    const piece = trades.slice(start, start + TRADES_PER_PIECE);
    await append(tradesCsvRows(piece, await makersOf(database, piece)));
  }
}
