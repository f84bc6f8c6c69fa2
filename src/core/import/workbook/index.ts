// Read here and not by read-excel-file: on Hermes that never ends on a large
// sheet, cannot pause, and takes `#REF!` for an empty cell.
import { unzipSync } from 'fflate';
import { decode } from 'saxen';
import { decodeText } from '../../text';
import { stage, type Work } from '../../work';
import { FileRefused } from '../faults';
import { HEADER_DEPTH, MAX_ROWS } from '../limits';
import type { Sheet } from '../types';
import { lastFilledRow, readSheet } from './sheet';
import { walk, type Attributes } from './xml';

const MAX_UNPACKED_BYTES = 400 * 1024 * 1024;

/** An .xlsx file is a zip archive. */
export const isWorkbook = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;

/** Gives the text of a part, by its path as the workbook's relationships spell it. */
function unpack(fileName: string, bytes: Uint8Array) {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_BYTES) {
        throw new FileRefused({ fileName, reason: 'tooLarge' });
      }
      return true;
    },
  });
  return (path = '') => {
    const part = parts[path.startsWith('/') ? path.slice(1) : `xl/${path}`];
    if (!part) {
      throw new FileRefused({ fileName, reason: 'unreadable' });
    }
    return decodeText(part);
  };
}

function* elementsOf(xml: string, wanted: string): Work<Attributes[]> {
  const found: Attributes[] = [];
  yield* stage(
    walk(xml, {
      open: (tag, attributes) => tag === wanted && found.push(attributes()),
    }),
    0,
    0,
  );
  return found;
}

function* sharedStrings(xml: string): Work<string[]> {
  const strings: string[] = [];
  yield* stage(
    walk(xml, { close: (tag, value) => tag === 'si' && strings.push(value) }),
    0,
    0.1,
  );
  return strings;
}

export function* readWorkbook(
  fileName: string,
  bytes: Uint8Array,
): Work<Sheet[]> {
  const textOf = unpack(fileName, bytes);
  const workbook = textOf('workbook.xml');
  const tabs = yield* elementsOf(workbook, 'sheet');
  const [settings] = yield* elementsOf(workbook, 'workbookPr');
  const links = yield* elementsOf(
    textOf('_rels/workbook.xml.rels'),
    'Relationship',
  );
  const shared = links.find(({ Type }) => Type?.endsWith('/sharedStrings'));
  const strings = shared ? yield* sharedStrings(textOf(shared.Target)) : [];

  const sheets: Sheet[] = [];
  const progress = () => 0.1 + (0.9 * sheets.length) / tabs.length;
  for (const tab of tabs) {
    const id = Object.entries(tab).find(([key]) => key.endsWith(':id'))?.[1];
    const xml = textOf(links.find(link => link.Id === id)?.Target);
    if (lastFilledRow(xml) > MAX_ROWS + HEADER_DEPTH) {
      throw new FileRefused({ fileName, reason: 'tooManyRows' });
    }
    sheets.push({
      name: decode(tab.name ?? ''),
      countsFrom1904: /^(?:1|true)$/.test(settings?.date1904 ?? ''),
      rows: yield* stage(
        readSheet(fileName, xml, strings),
        progress(),
        progress() + 0.9 / tabs.length,
      ),
    });
  }
  return sheets;
}
