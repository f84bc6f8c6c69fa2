import { shareTexts } from '../../core/collections';
import type { Outgoing } from '../../core/fifo';
import { inChunks, marks, type Sql } from './sql';

/** The coin and time of each of these trades that is stored. */
export async function placesOf(
  sql: Sql,
  ids: readonly string[],
): Promise<Outgoing[]> {
  const found: Outgoing[] = [];
  await inChunks(Array.from(new Set(ids)), async chunk => {
    const { rows } = await sql.execute(
      `SELECT id, coinId, executedAt FROM trades WHERE id IN (${marks(
        chunk.length,
      )})`,
      chunk,
    );
    found.push(...shareTexts(rows as Outgoing[]));
  });
  return found;
}
