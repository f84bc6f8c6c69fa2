import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Zip, ZipDeflate } from 'fflate';
import { stagesOf } from '../../core/work';
import type { Content } from './content';

const LEVEL = 1;

/** A zip of text files. */
export function zipOf(
  files: readonly { name: string; content: Content }[],
  madeAt: string,
): Content<Uint8Array> {
  const rows = files.map(({ content }) => content.rows);
  return {
    rows: rows.reduce((total, count) => total + count, 0),
    *write(out) {
      const zip = new Zip((error, bytes) => {
        if (error) {
          throw error;
        }
        out(bytes);
      });
      const stage = stagesOf(rows);
      for (const [index, { name, content }] of files.entries()) {
        const file = new ZipDeflate(name, { level: LEVEL });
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
