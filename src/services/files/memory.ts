import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type {
  Delivery,
  Destination,
  FileLabel,
  Files,
  PickedFile,
  Piece,
  WrittenFile,
} from './types';

export interface SentFile extends FileLabel {
  to: Destination;
  pieces: readonly Piece[];
  readonly text: string;
  readonly bytes: Uint8Array;
}

function joinBytes(pieces: readonly Piece[]): Uint8Array {
  const parts = pieces.map(piece =>
    typeof piece === 'string' ? utf8fromStringLoose(piece) : piece,
  );
  const whole = new Uint8Array(
    parts.reduce((size, part) => size + part.length, 0),
  );
  let position = 0;
  for (const part of parts) {
    whole.set(part, position);
    position += part.length;
  }
  return whole;
}

/** Picks what was put in `toPick`, and keeps what is shared or saved in `shared`. */
export function memoryFiles() {
  const toPick: PickedFile[] = [];
  const shared: SentFile[] = [];
  const setAsideNames: string[] = [];
  let lastWritten: Piece[] = [];

  const sender =
    (to: Destination, delivery: Delivery) =>
    async ({ name, mimeType }: WrittenFile) => {
      const pieces = lastWritten;
      lastWritten = [];
      shared.push({
        name,
        mimeType,
        to,
        pieces,
        get text() {
          return pieces.every(piece => typeof piece === 'string')
            ? pieces.join('')
            : utf8toStringLoose(joinBytes(pieces));
        },
        get bytes() {
          return joinBytes(pieces);
        },
      });
      return delivery;
    };

  const files: Files = {
    pick: async () => toPick.splice(0),
    async open() {
      const [file] = toPick.splice(0);
      return (
        file && {
          name: file.name,
          size: file.bytes.length,
          read: async (position, length) =>
            file.bytes.subarray(position, position + length),
          close: async () => {},
        }
      );
    },
    async write(label, fill) {
      const pieces: Piece[] = [];
      await fill(async piece => void pieces.push(piece));
      lastWritten = pieces;
      return { ...label, uri: label.name };
    },
    share: sender('share', 'shared'),
    save: sender('save', 'saved'),
    clearShared: async () => void shared.splice(0),
    setAside: async name => void setAsideNames.push(name),
    eraseSetAside: async () => void setAsideNames.splice(0),
  };
  return { ...files, toPick, shared, setAsideNames };
}
