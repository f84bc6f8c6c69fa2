import { toEpochMs } from '../../core/calendar';
import type { Sql } from './sql';

export interface NearPrice {
  priceInr: string;
  /** How far its trade is from the time that was asked about. */
  awayMs: number;
}

/** By coin, the price on its nearest trade that has one; the earlier on a tie. */
export async function nearestPrices(
  sql: Sql,
  coinIds: readonly string[],
  instant: string,
): Promise<Map<string, NearPrice>> {
  const ids = JSON.stringify(coinIds);
  // A gift's price is what its giver paid, at some other time.
  const nearest = (side: string, order: string) =>
    `SELECT (SELECT id FROM trades
       WHERE coinId = coins.value AND executedAt ${side} ?
         AND priceInr <> '0' AND label IS NOT 'gift'
       ORDER BY executedAt ${order} LIMIT 1) FROM json_each(?) AS coins`;
  const { rows } = await sql.execute(
    `SELECT coinId, priceInr, executedAt FROM trades
     WHERE id IN (${nearest('<=', 'DESC')} UNION ALL ${nearest('>', 'ASC')})
     ORDER BY executedAt`,
    [instant, ids, instant, ids],
  );
  const at = toEpochMs(instant);
  const prices = new Map<string, NearPrice>();
  for (const row of rows) {
    const coinId = row.coinId as string;
    const awayMs = Math.abs(toEpochMs(row.executedAt as string) - at);
    if (awayMs < (prices.get(coinId)?.awayMs ?? Infinity)) {
      prices.set(coinId, { priceInr: row.priceInr as string, awayMs });
    }
  }
  return prices;
}

/**
 * By coin, about how far an exchange's balance has risen from its lowest since
 * an instant. It is a float, fit only to choose the coins worth loading.
 */
export async function roughRiseSince(
  sql: Sql,
  exchangeKey: string,
  instant: string,
): Promise<Map<string, number>> {
  const { rows } = await sql.execute(
    `SELECT coinId, max(0, max(risen)) AS risen FROM (
       SELECT coinId,
         sum(iif(type IN ('buy', 'transfer_in'), 1.0, -1.0) * quantity) OVER (
           PARTITION BY coinId ORDER BY executedAt DESC, createdAt DESC, id DESC
         ) AS risen
       FROM trades
       WHERE executedAt > ? AND lower(replace(exchange, ' ', '')) = ?
     ) GROUP BY coinId`,
    [instant, exchangeKey],
  );
  return new Map(rows.map(row => [row.coinId as string, row.risen as number]));
}
