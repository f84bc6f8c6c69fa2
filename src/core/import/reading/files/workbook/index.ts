// Read here and not by read-excel-file: on Hermes that never ends on a large
// sheet, cannot pause, and takes `#REF!` for an empty cell.
import { decode } from 'saxen';
import { finish, stage, type Work } from '../../../../work';
import { FileRefused } from '../../faults';
import { MAX_ROWS, SAMPLE_ROWS } from '../../limits';
import type { Archive } from '../archive';
import type { SheetSink } from '../sheet';
import { lastFilledRow, readSheet } from './sheet';
import { walk, type Attributes } from './xml';

const WORKBOOK = '/xl/workbook.xml';

export const isWorkbook = ({ names }: Archive): boolean =>
  names.includes(WORKBOOK.slice(1));

function elementsOf(xml: Uint8Array, wanted: string) {
  const found: Attributes[] = [];
  finish(
    walk(xml, {
      open: (tag, attributes) => tag === wanted && found.push(attributes()),
    }),
  );
  return found;
}

export function* readWorkbook(archive: Archive, open: SheetSink): Work<void> {
  /** By its path as the workbook's relationships spell it. */
  const part = (path = '') =>
    archive.unpack(path.startsWith('/') ? path.slice(1) : `xl/${path}`);
  const workbook = part(WORKBOOK);
  const tabs = elementsOf(workbook, 'sheet');
  const [settings] = elementsOf(workbook, 'workbookPr');
  const countsFrom1904 = /^(?:1|true)$/.test(settings?.date1904 ?? '');
  const links = elementsOf(part('_rels/workbook.xml.rels'), 'Relationship');
  const shared = links.find(({ Type }) => Type?.endsWith('/sharedStrings'));
  const share = (parts: number) => parts / (tabs.length + 1);

  const strings: string[] = [];
  if (shared) {
    const close = (tag: string, value: string) =>
      tag === 'si' && strings.push(value);
    yield* stage(walk(part(shared.Target), { close }), 0, share(1));
  }
  for (const [index, tab] of tabs.entries()) {
    const take = open({ name: decode(tab.name ?? ''), countsFrom1904 });
    if (take) {
      const id = Object.entries(tab).find(([key]) => key.endsWith(':id'))?.[1];
      const xml = part(links.find(link => link.Id === id)?.Target);
      if (lastFilledRow(xml) > MAX_ROWS + SAMPLE_ROWS) {
        throw new FileRefused({ reason: 'tooManyRows' });
      }
      yield* stage(
        readSheet(xml, strings, take),
        share(index + 1),
        share(index + 2),
      );
    }
  }
}
