import { stagesOf, type Work } from '../../core/work';

/** A file's content, which is made piece by piece and never held whole. */
export interface Content<Piece = string> {
  /** How much there is to write, for progress. */
  rows: number;
  write(out: (piece: Piece) => void): Work<void>;
}

const ROWS_PER_PIECE = 100;

export const inPieces = (
  rows: number,
  drawRow: (index: number) => string,
): Content => ({
  rows,
  *write(out) {
    for (let start = 0; start < rows; start += ROWS_PER_PIECE) {
      const length = Math.min(ROWS_PER_PIECE, rows - start);
      out(
        Array.from({ length }, (_, offset) => drawRow(start + offset)).join(''),
      );
      yield (start + length) / rows;
    }
  },
});

export function joined(parts: readonly (Content | string)[]): Content {
  const rows = parts.map(part => (typeof part === 'string' ? 0 : part.rows));
  return {
    rows: rows.reduce((total, count) => total + count, 0),
    *write(out) {
      const stage = stagesOf(rows);
      for (const [index, part] of parts.entries()) {
        if (typeof part === 'string') {
          out(part);
        } else {
          yield* stage(index, part.write(out));
        }
      }
    },
  };
}
