import type { SourceRow } from '../../models/imports';
import type { Trade } from '../../models/trade';
import { INDIA_OFFSET, wallClock } from '../calendar';
import { toCsv } from '../format/csv';
import { writeIdentity } from '../import/identity/exported';
import { EXPORT_HEADER } from '../import/reading';

const dateCell = (instant: string) =>
  wallClock(instant).replace('T', ' ').replace('.000', '') + INDIA_OFFSET;

export const TRADES_CSV_HEADER = toCsv([[...EXPORT_HEADER]]);

/** By event, the source row that made it. */
export type Makers = ReadonlyMap<string | undefined, SourceRow>;

/** Trades as rows of a Generic file that imports back unchanged. */
export function tradesCsvRows(
  trades: readonly Trade[],
  makers: Makers,
): string {
  return toCsv(
    trades.map(trade => [
      dateCell(trade.executedAt),
      trade.type,
      trade.symbol,
      trade.exchange,
      trade.quantity,
      trade.priceInr,
      trade.feeInr,
      trade.tdsInr,
      trade.note ?? '',
      trade.label ?? '',
      trade.coinId,
      writeIdentity(trade, makers.get(trade.eventId)),
    ]),
  );
}
