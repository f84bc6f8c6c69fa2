import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { saveDocuments } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { whenCancelled } from './cancel';
import { outgoingFolder, remove } from './folders';
import type { Delivery, Files, Piece } from './types';

const LENGTH_PER_WRITE = 128_000;

/** Short writes of bytes: RNFS encodes text in slow script, which would freeze the screen. */
function* inShortWrites(piece: Piece): Generator<Uint8Array> {
  for (let start = 0; start < piece.length; ) {
    let end = start + LENGTH_PER_WRITE;
    if (typeof piece === 'string') {
      // A character of two code units is not split.
      end += (piece.codePointAt(end - 1) ?? 0) > 0xffff ? 1 : 0;
      yield utf8fromStringLoose(piece.slice(start, end));
    } else {
      yield piece.subarray(start, end);
    }
    start = end;
  }
}

export const write: Files['write'] = async (label, fill) => {
  const path = `${outgoingFolder()}/${label.name}`;
  await remove(outgoingFolder());
  try {
    await RNFS.mkdir(outgoingFolder());
    await RNFS.writeFile(path, '', 'base64');
    await fill(async piece => {
      for (const bytes of inShortWrites(piece)) {
        await RNFS.appendFile(path, toBase64(bytes), 'base64');
      }
    });
  } catch (error) {
    // Half a file would keep a full disk full.
    await remove(outgoingFolder());
    throw error;
  }
  return { ...label, uri: encodeURI(`file://${path}`) };
};

export const share: Files['share'] = async ({ uri, mimeType }) => {
  const { success } = await Share.open({
    url: uri,
    type: mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
};

export const save: Files['save'] = ({ uri, name, mimeType }) =>
  saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true })
    .then<Delivery>(([{ error }]) => {
      // Android resolves when it could not write, too.
      if (error) {
        throw new Error(error);
      }
      return 'saved';
    })
    .catch(whenCancelled<Delivery>('cancelled'));
