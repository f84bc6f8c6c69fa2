import type { RatedRow } from '../../core/import/records/reprice';
import { noRows, type RowCounts } from '../../core/import/records/rows';
import type { Footprint } from '../../core/import/records/undo';
import type { Claim, RowStatus, SourceRow } from '../../models/imports';
import { decodeRows, type TableReader } from './rows';
import { inChunks, marks } from './sql';

// What one import brought, through its claims.

const ROWS_PER_PAGE = 1000;

/** A left-out line has since been finished, or dismissed. Version 1 kept only new ones. */
const STATUS_NOW = `CASE
  WHEN waits = 'dismissed' THEN 'skipped'
  WHEN waits IS NOT NULL THEN 'leftOut'
  WHEN claims.status IS NULL THEN 'new'
  WHEN claims.status IN ('leftOut', 'skipped') AND rowId IS NOT NULL
    THEN CASE WHEN isEcho THEN 'duplicate' ELSE 'new' END
  ELSE claims.status END`;

const OF_BATCH = `FROM claims LEFT JOIN sourceRows ON sourceRows.id = claims.rowId
  WHERE batchId = ?`;

export async function countClaims(
  { sql }: TableReader,
  batchId: string,
): Promise<RowCounts> {
  const { rows } = await sql.execute(
    `SELECT ${STATUS_NOW} AS outcome, count(*) AS total ${OF_BATCH} GROUP BY 1`,
    [batchId],
  );
  return {
    ...noRows(),
    ...Object.fromEntries(rows.map(row => [row.outcome, row.total])),
  };
}

export async function claimsWith(
  { sql }: TableReader,
  batchId: string,
  status: RowStatus,
  limit: number,
): Promise<Claim[]> {
  const { rows } = await sql.execute(
    `SELECT claims.* ${OF_BATCH} AND ${STATUS_NOW} = ?
     ORDER BY claims.id LIMIT ?`,
    [batchId, status, limit],
  );
  return decodeRows('claims', rows);
}

/** Pages through an import's claims, with the columns asked of each. */
async function eachClaim(
  { sql }: TableReader,
  batchId: string,
  { columns, where = 'true' }: { columns: string; where?: string },
) {
  const found: Record<string, unknown>[] = [];
  for (let after = '', isFull = true; isFull; ) {
    const { rows } = await sql.execute(
      `SELECT claims.id AS claimId, ${columns} ${OF_BATCH} AND ${where}
       AND claims.id > ? ORDER BY claims.id LIMIT ${ROWS_PER_PAGE}`,
      [batchId, after],
    );
    found.push(...rows);
    after = rows[rows.length - 1]?.claimId as string;
    isFull = rows.length === ROWS_PER_PAGE;
  }
  return found;
}

export async function ratedRows(
  database: TableReader,
  batchId: string,
): Promise<RatedRow[]> {
  const found = await eachClaim(database, batchId, {
    columns: 'rowId, minute, rates',
    where: 'rates IS NOT NULL',
  });
  const rows = found.map(({ rowId, minute, rates }) => ({
    id: rowId as string,
    minute: minute as number,
    rates: JSON.parse(rates as string),
  }));
  return Array.from(new Map(rows.map(row => [row.id, row])).values());
}

/** Which row each line of an import claims. */
export async function claimedRows(database: TableReader, batchId: string) {
  const columns = 'claims.fileId AS fileId, rowId';
  const found = await eachClaim(database, batchId, { columns });
  return found as { claimId: string; fileId: string; rowId: string | null }[];
}

export async function footprintOf(
  database: TableReader,
  batchId: string,
): Promise<Footprint> {
  const claims = await claimedRows(database, batchId);
  const rows = new Map<string, SourceRow>();
  const keep = (found: SourceRow[]) =>
    found.forEach(row => rows.set(row.id, row));
  const rowIds = claims.flatMap(({ rowId }) => rowId ?? []);
  keep(await database.find('sourceRows', 'id', rowIds));
  const echoes = Array.from(rows.values()).filter(({ isEcho }) => isEcho);
  keep(
    await database.find(
      'sourceRows',
      'partOf',
      echoes.map(({ id }) => id),
    ),
  );

  const made = await database.find('trades', 'importBatchId', [batchId]);
  const eventIds = Array.from(
    new Set([...made, ...rows.values()].flatMap(each => each.eventId ?? [])),
  );
  const trades = [...made];
  const otherClaims: Claim[] = [];
  const select = (query: string, ids: string[]) =>
    database.sql
      .execute(query.replace('(?)', `(${marks(ids.length)})`), [
        ...ids,
        batchId,
      ])
      .then(result => result.rows);
  await inChunks(eventIds, async ids => {
    const siblings = `SELECT * FROM sourceRows WHERE eventId IN (?) AND NOT EXISTS
      (SELECT 1 FROM claims WHERE rowId = sourceRows.id AND +batchId = ?)`;
    keep(decodeRows('sourceRows', await select(siblings, ids)));
    const others = `SELECT * FROM trades WHERE eventId IN (?) AND importBatchId IS NOT ?`;
    trades.push(...decodeRows('trades', await select(others, ids)));
  });
  const claimable = Array.from(rows.values(), row => row.partOf ?? row.id);
  await inChunks(claimable, async ids => {
    const others = `SELECT * FROM claims WHERE rowId IN (?) AND batchId <> ?`;
    otherClaims.push(...decodeRows('claims', await select(others, ids)));
  });
  return {
    claimIds: claims.map(({ claimId }) => claimId),
    rows: Array.from(rows.values()),
    otherClaims,
    trades,
  };
}
