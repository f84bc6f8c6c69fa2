import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  keepLocalCopy,
  pick as pickDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { uuidv7 } from 'uuidv7';
import { whenCancelled } from './cancel';
import { incomingFolder, remove } from './folders';
import {
  FileTooLargeError,
  type OpenFile,
  type PickedFile,
  type PickOptions,
} from './types';

const BYTES_PER_READ = 512 * 1024;

const choose = (allowMultiSelection: boolean) =>
  // Android providers mislabel CSV, so any type is allowed.
  pickDocuments({ type: [types.allFiles], allowMultiSelection }).catch(
    whenCancelled<DocumentPickerResponse[]>([]),
  );

const nameOf = ({ name }: DocumentPickerResponse) => name ?? 'file';

/** The copy goes to the app's own folder, where a launch finds it after a kill. */
async function copyIn(uri: string): Promise<string> {
  const fileName = uuidv7();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const copied = decodeURI(copy.localUri);
  const path = `${incomingFolder()}/${fileName}`;
  try {
    await RNFS.mkdir(incomingFolder());
    await RNFS.moveFile(copied, path);
    return path;
  } finally {
    // The picker makes a folder for each copy.
    await remove(copied.slice(0, copied.lastIndexOf('/')));
  }
}

async function openDocument(document: DocumentPickerResponse) {
  const name = nameOf(document);
  // Android refuses to copy an empty file, and the reader has better words for it.
  const path = await copyIn(document.uri).catch(error => {
    if (document.size !== 0) {
      throw error;
    }
  });
  const size = path ? (await RNFS.stat(path)).size : 0;
  const file: OpenFile = {
    name,
    size,
    async read(position, length) {
      // At the end of a file Android rejects, and iOS takes 0 to mean all of it.
      const left = Math.min(length, size - position);
      return path && left > 0
        ? fromBase64(await RNFS.read(path, left, position, 'base64'))
        : new Uint8Array(0);
    },
    close: async () => (path ? remove(path) : undefined),
  };
  return file;
}

async function readWhole(
  document: DocumentPickerResponse,
  maxBytes: number,
): Promise<PickedFile> {
  if ((document.size ?? 0) > maxBytes) {
    throw new FileTooLargeError(nameOf(document));
  }
  const { name, size, read, close } = await openDocument(document);
  try {
    // Some Android providers give no size until the file is copied.
    if (size > maxBytes) {
      throw new FileTooLargeError(name);
    }
    // In pieces, so that the file is never in memory as base64 too.
    const bytes = new Uint8Array(size);
    for (let position = 0; position < size; position += BYTES_PER_READ) {
      bytes.set(await read(position, BYTES_PER_READ), position);
    }
    return { name, bytes };
  } finally {
    await close();
  }
}

export async function pick({ multiple, maxBytes }: PickOptions) {
  const files: PickedFile[] = [];
  for (const document of await choose(multiple)) {
    files.push(await readWhole(document, maxBytes));
  }
  return files;
}

export async function open(): Promise<OpenFile | undefined> {
  const [document] = await choose(false);
  return document && openDocument(document);
}
