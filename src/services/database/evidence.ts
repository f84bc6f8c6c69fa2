import { toEpochMs } from '../../core/calendar';
import type { Sql } from './sql';

export interface DatedPrice {
  priceInr: string;
  executedAt: string;
}

/** The price on the coin's nearest trade that has one; the earlier on a tie. */
export async function nearestPrice(
  sql: Sql,
  coinId: string,
  instant: string,
): Promise<DatedPrice | undefined> {
  // A gift's price is what its giver paid, at some other time.
  const nearest = (side: string, order: string) =>
    `SELECT * FROM (SELECT priceInr, executedAt FROM trades
       WHERE coinId = ? AND executedAt ${side} ? AND priceInr <> '0'
         AND label IS NOT 'gift'
       ORDER BY executedAt ${order} LIMIT 1)`;
  const { rows } = await sql.execute(
    `${nearest('<=', 'DESC')} UNION ALL ${nearest('>', 'ASC')}`,
    [coinId, instant, coinId, instant],
  );
  const distance = ({ executedAt }: DatedPrice) =>
    Math.abs(toEpochMs(executedAt) - toEpochMs(instant));
  return (rows as unknown as DatedPrice[]).sort(
    (a, b) => distance(a) - distance(b),
  )[0];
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
