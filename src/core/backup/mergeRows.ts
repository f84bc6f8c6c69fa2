import type { Claim, SourceRow } from '../../models/imports';
import type { Paged } from '../../models/tables';
import { eachRow, joinPaged, keepRows, Packer, paged } from '../pages';
import { eachOf, type Work } from '../work';
import type { Pairs, Side } from './pairs';
import type { Records } from './shared';

/** The backup's source rows and claims that this phone lacks, tied to the events that stay. */
export function* mergeRows(
  mine: Side,
  theirs: Side & { claims: Paged<Claim>; strangers: Records },
  pairs: Pairs,
  won: ReadonlySet<string>,
): Work<{ sourceRows: Paged<SourceRow>; claims: Paged<Claim> }> {
  const makers = new Map(
    mine.sourceRows.filter(row => !row.isEcho).map(row => [row.eventId, row]),
  );
  const sourceRows: SourceRow[] = [];
  /** Where a claim on each of the backup's rows now points, unless this phone had that row. */
  const rowIds = new Map<string | undefined, string>();

  yield* eachOf(theirs.sourceRows, row => {
    const eventId =
      row.eventId &&
      (pairs.events.get(row.eventId) ?? pairs.covered.get(row.eventId));
    const isUnsaid = row.layout === undefined && row.partOf === undefined;
    const maker = eventId ? makers.get(eventId) : undefined;
    // An export brings an event's row under a new id.
    const isMaker =
      isUnsaid ||
      (!row.isEcho && row.eventId === eventId && row.layout === maker?.layout);
    const twin = pairs.rows.get(row.id) ?? (isMaker ? maker : undefined);
    const isMoved = eventId !== undefined && eventId !== row.eventId;
    const here = isMoved ? { ...row, eventId, isEcho: true } : row;
    const isFurtherOn =
      twin?.waits && (row.eventId || row.waits === 'dismissed');
    if (!twin) {
      const whole = row.partOf && pairs.rows.get(row.partOf);
      sourceRows.push(whole ? { ...here, partOf: whole.id } : here);
    } else if (isFurtherOn) {
      const { id, fileId, line } = twin;
      sourceRows.push({ ...here, id, ...(row.waits && { fileId, line }) });
    } else if (
      won.has(row.eventId!) &&
      !isUnsaid &&
      !twin.isEcho &&
      !row.isEcho
    ) {
      sourceRows.push({ ...row, id: twin.id, eventId: twin.eventId });
    }
    if (twin?.id !== row.id) {
      rowIds.set(row.id, twin?.id ?? row.id);
    }
  });

  const active = new Set(
    mine.batches
      .filter(({ status }) => status === 'active')
      .map(({ id }) => id),
  );
  const { sourceRows: strangers } = theirs.strangers;
  if (theirs.batches.some(({ id }) => active.has(id))) {
    yield* eachRow(strangers, ({ id }) => rowIds.set(id, id));
  }
  const moved = new Packer<Claim>();
  const claims = yield* keepRows(theirs.claims, claim => {
    const rowId = rowIds.get(claim.rowId) ?? claim.rowId;
    if (rowId !== claim.rowId) {
      moved.push({ ...claim, rowId });
      return false;
    }
    return rowIds.has(rowId) || !active.has(claim.batchId);
  });
  return {
    sourceRows: joinPaged(paged(sourceRows), strangers),
    claims: joinPaged(claims, moved.rows()),
  };
}
