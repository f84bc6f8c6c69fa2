import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Zip, ZipDeflate } from 'fflate';
import { stagesOf } from '../../core/work';
import type { Content } from './content';

// Compressing in script doubles the wait, so it is kept for a zip too large to mail.
const MOST_ROWS_UNCOMPRESSED = 100_000;

/** A zip of text files. */
export function zipOf(
  files: readonly { name: string; content: Content }[],
  madeAt: string,
): Content<Uint8Array> {
  const rows = files.map(({ content }) => content.rows);
  const allRows = rows.reduce((total, count) => total + count, 0);
  // Level 0 is still deflate, since some apps cannot read a stored entry of unstated length.
  const level = allRows > MOST_ROWS_UNCOMPRESSED ? 1 : 0;
  return {
    rows: allRows,
    *write(out) {
      const zip = new Zip((error, bytes) => {
        if (error) {
          throw error;
        }
        out(bytes);
      });
      const stage = stagesOf(rows);
      for (const [index, { name, content }] of files.entries()) {
        const file = new ZipDeflate(name, { level });
        file.mtime = madeAt;
        zip.add(file);
        yield* stage(
          index,
          content.write(text => file.push(utf8fromStringLoose(text))),
        );
        file.push(new Uint8Array(), true);
      }
      zip.end();
    },
  };
}
