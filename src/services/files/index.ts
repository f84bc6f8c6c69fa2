import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { FileTooLargeError, type Files, type PickedFile } from './types';

// Android's FileProvider covers the cache folder only.
const sharedFolder = () => `${RNFS.CachesDirectoryPath}/shared`;

async function read(
  { uri, name, size }: DocumentPickerResponse,
  maxBytes: number,
): Promise<PickedFile> {
  const fileName = name ?? 'file';
  if ((size ?? 0) > maxBytes) {
    throw new FileTooLargeError(fileName);
  }
  // A fixed name, so that the copy's URI needs no decoding.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  try {
    // Some Android providers give no size until the file is copied.
    if ((await RNFS.stat(copy.localUri)).size > maxBytes) {
      throw new FileTooLargeError(fileName);
    }
    return {
      name: fileName,
      bytes: fromBase64(await RNFS.readFile(copy.localUri, 'base64')),
    };
  } finally {
    await RNFS.unlink(copy.localUri);
  }
}

const CHARACTERS_PER_WRITE = 128_000;

/** In pieces: RNFS encodes text in slow script, which would freeze the screen. */
async function write(path: string, text: string) {
  await RNFS.writeFile(path, '', 'base64');
  for (let start = 0; start < text.length; ) {
    // Cut after a line, so that no character is split.
    const end =
      text.indexOf('\n', start + CHARACTERS_PER_WRITE) + 1 || text.length;
    const bytes = utf8fromStringLoose(text.slice(start, end));
    await RNFS.appendFile(path, toBase64(bytes), 'base64');
    start = end;
  }
}

export const deviceFiles: Files = {
  async pick({ multiple, maxBytes }) {
    try {
      // Android providers mislabel CSV, so any type is allowed.
      const picked = await pick({
        type: [types.allFiles],
        allowMultiSelection: multiple,
      });
      return await Promise.all(picked.map(file => read(file, maxBytes)));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },

  async share({ name, mimeType, text }) {
    const path = `${sharedFolder()}/${name}`;
    await RNFS.mkdir(sharedFolder());
    await write(path, text);
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async clearShared() {
    if (await RNFS.exists(sharedFolder())) {
      await RNFS.unlink(sharedFolder());
    }
  },
};
