import './webStreams';

import {
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js';
import type { Unzip, UnzipFault } from './types';

const OPTIONS = {
  useWebWorkers: false,
  useCompressionStream: false,
  checkSignature: true,
};

const FAULTS: Record<string, UnzipFault> = {
  [ERR_ENCRYPTED]: 'needsPassword',
  [ERR_INVALID_PASSWORD]: 'wrongPassword',
};

export const unzip: Unzip = async (zip, { name, maxBytes, password }) => {
  try {
    const reader = new ZipReader(new Uint8ArrayReader(zip), OPTIONS);
    const entry = (await reader.getEntries()).find(
      (each): each is FileEntry => !each.directory && name.test(each.filename),
    );
    if (!entry) {
      return { fault: 'notInZip' };
    }
    return entry.uncompressedSize > maxBytes
      ? { fault: 'tooLarge' }
      : { bytes: await entry.getData(new Uint8ArrayWriter(), { password }) };
  } catch (error) {
    return { fault: FAULTS[(error as Error).message] ?? 'damagedZip' };
  }
};
