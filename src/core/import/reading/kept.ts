import { Unanswered } from './faults';
import { CELL_BREAK } from './files/sheet';
import { registered } from './layouts';
import { cellsFor, readRow } from './row';
import type {
  KeptRow,
  ReadRow,
  ReadTable,
  RowOutcome,
  TypeMeaning,
} from './types';

/** The row as it can be stored: only the cells that a trade needs. */
export function keepRow(
  table: Pick<ReadTable, 'layout' | 'settings' | 'fields'>,
  row: ReadRow,
): KeptRow {
  const texts = row.cells.split(CELL_BREAK);
  const code = row.status === 'error' ? row.error.code : undefined;
  return {
    layoutId: table.layout.id,
    settings: table.settings,
    cells: table.fields.map(({ field, column }, place) => ({
      field,
      column,
      text: texts[place] ?? '',
    })),
    ...((code === 'cut' || code === 'extraCells') && { fault: code }),
  };
}

/** Reads a stored row by the rules that read its file. */
export function readKept({
  layoutId,
  settings,
  cells,
  fault,
}: KeptRow): RowOutcome {
  const known = registered(layoutId);
  if (!known) {
    return { status: 'error', error: { code: 'unknownLayout' } };
  }
  const reader = cellsFor(known, cells, settings);
  reader.row = cells.map(({ text }) => text.trim());
  try {
    return readRow(known, reader, fault);
  } catch (thrown) {
    // A corrected cell can raise a question that its file did not.
    if (thrown instanceof Unanswered) {
      return { status: 'error', error: { code: 'unanswered' } };
    }
    throw thrown;
  }
}

/** With the user's corrections, by field. Having seen the cells, they vouch for all. */
export const withCells = (
  { layoutId, settings, cells }: KeptRow,
  texts: Record<string, string>,
): KeptRow => ({
  layoutId,
  settings,
  cells: cells.map(cell => ({ ...cell, text: texts[cell.field] ?? cell.text })),
});

/** With a meaning for the type word that the row was left out for. */
export function withKind(kept: KeptRow, meaning: TypeMeaning): KeptRow {
  const outcome = readKept(kept);
  if (outcome.status !== 'error' || outcome.error.code !== 'unknownType') {
    return kept;
  }
  const types = {
    ...kept.settings.types,
    [outcome.error.word.toLowerCase()]: meaning,
  };
  return { ...kept, settings: { ...kept.settings, types } };
}

/** In another zone, unless its file stated one. */
export const withOffset = (kept: KeptRow, offset: number): KeptRow =>
  kept.settings.isZoneStated
    ? kept
    : { ...kept, settings: { ...kept.settings, offset } };
