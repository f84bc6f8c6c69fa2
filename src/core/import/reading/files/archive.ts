import { unzipSync } from 'fflate';
import { FileRefused } from '../faults';
import { MAX_UNPACKED_MB, MB } from '../limits';

const MOST_ENTRIES = 2000;

/** A zip, or a workbook, whose parts are unpacked one at a time. */
export interface Archive {
  names: string[];
  unpack(name: string): Uint8Array;
}

/** Whatever a library throws at damaged input means the same to the user. */
export function asUnreadable(thrown: unknown): FileRefused {
  return thrown instanceof FileRefused
    ? thrown
    : new FileRefused({ reason: 'unreadable' });
}

function unzip(
  bytes: Uint8Array,
  wanted: (name: string, size: number) => boolean,
) {
  try {
    return unzipSync(bytes, {
      filter: ({ name, originalSize }) => wanted(name, originalSize),
    });
  } catch (thrown) {
    throw asUnreadable(thrown);
  }
}

export function openArchive(bytes: Uint8Array): Archive {
  // The first bit of an entry's flags says that it is encrypted.
  if (bytes[2] === 3 && bytes[6]! % 2 === 1) {
    throw new FileRefused({ reason: 'locked' });
  }
  const names: string[] = [];
  let unpacked = 0;
  unzip(bytes, (name, size) => {
    unpacked += size;
    if (unpacked > MAX_UNPACKED_MB * MB || names.push(name) > MOST_ENTRIES) {
      throw new FileRefused({ reason: 'unpacksTooLarge' });
    }
    return false;
  });
  return {
    names,
    unpack(name) {
      const part = Object.values(unzip(bytes, other => other === name))[0];
      if (!part) {
        throw new FileRefused({ reason: 'unreadable' });
      }
      return part;
    },
  };
}
