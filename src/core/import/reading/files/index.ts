import { decodeText } from '../../../text';
import type { Work } from '../../../work';
import { FileRefused } from '../faults';
import { MAX_FILE_MB, MB } from '../limits';
import type { Refusal } from '../types';
import { openArchive } from './archive';
import { readCsv } from './csv';
import type { SheetSink } from './sheet';
import { isWorkbook, readWorkbook } from './workbook';

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

/** A file whose bytes are got only when its turn comes. */
export interface PackedFile {
  name: string;
  open(): Uint8Array;
}

const HEAD_BYTES = 512;
// What macOS and Windows add to an archive, and its folders.
const CLUTTER = /(?:^|\/)(?:\.|__MACOSX|Thumbs\.db|desktop\.ini)|\/$/;

const NOT_TABLES: [RegExp, Refusal][] = [
  [/^%PDF/, { reason: 'pdf' }],
  [/^\s*\{\s*"(?:version|exportedAt)"/, { reason: 'backup' }],
  [/^\s*(?:<[!?a-z]|\{\s*")/i, { reason: 'notText' }],
  // eslint-disable-next-line no-control-regex
  [/(?:[\0-\x08][^\0-\x08]*){4}/, { reason: 'notText' }],
];

// Documents that are zips inside.
const NOT_ZIPS: [RegExp, Refusal][] = [
  [
    /^(?:mimetype|Index\/.*\.iwa|xl\/workbook\.bin)$/,
    { reason: 'oldWorkbook' },
  ],
  [/^\[Content_Types\]\.xml$/, { reason: 'notText' }],
];

const isZip = (bytes: Uint8Array) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 9;

/** Office's older container holds an .xls, or an .xlsx with a password. */
const isOfficeContainer = (bytes: Uint8Array) =>
  bytes[0] === 0xd0 && bytes[1] === 0xcf && bytes[2] === 0x11;

function refuseIfLarge(bytes: Uint8Array) {
  if (bytes.length > MAX_FILE_MB * MB) {
    throw new FileRefused({ reason: 'tooLarge' });
  }
}

/** The file itself, or a zip's files. Throws FileRefused. */
export function filesIn({ name, bytes }: SourceFile): PackedFile[] {
  refuseIfLarge(bytes);
  const archive = isZip(bytes) ? openArchive(bytes) : undefined;
  if (!archive || isWorkbook(archive)) {
    return [{ name, open: () => bytes }];
  }
  const refusal = NOT_ZIPS.find(([part]) =>
    archive.names.some(entry => part.test(entry)),
  )?.[1];
  if (refusal) {
    throw new FileRefused(refusal);
  }
  const entries = archive.names.filter(entry => !CLUTTER.test(entry));
  if (entries.length === 0) {
    throw new FileRefused({ reason: 'empty' });
  }
  return entries.map(entry => ({
    name: `${name}/${entry}`,
    open: () => archive.unpack(entry),
  }));
}

/** Gives the file's sheets to `sink`. Throws FileRefused. */
export function readSheets(file: PackedFile, sink: SheetSink): Work<void> {
  const bytes = file.open();
  refuseIfLarge(bytes);
  if (isZip(bytes)) {
    const archive = openArchive(bytes);
    if (!isWorkbook(archive)) {
      throw new FileRefused({ reason: 'zipInZip' });
    }
    return readWorkbook(archive, sink);
  }
  if (isOfficeContainer(bytes)) {
    const reason = /\.xlsx$/i.test(file.name) ? 'locked' : 'oldWorkbook';
    throw new FileRefused({ reason });
  }
  const head = decodeText(bytes.subarray(0, HEAD_BYTES));
  const refusal = NOT_TABLES.find(([start]) => start.test(head))?.[1];
  if (refusal) {
    throw new FileRefused(refusal);
  }
  return readCsv(decodeText(bytes), sink);
}
