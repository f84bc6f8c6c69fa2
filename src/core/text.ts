import {
  getBOMEncoding,
  legacyHookDecode,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';

/** UTF-8, or UTF-16 where a byte-order mark says so. */
export const decodeText = (bytes: Uint8Array): string =>
  legacyHookDecode(bytes);

/** The same for a file that is read in pieces, given the first of them. */
export function pieceDecoder(first: Uint8Array): (piece: Uint8Array) => string {
  const decoder = new TextDecoder(getBOMEncoding(first) ?? 'utf-8');
  return piece => decoder.decode(piece, { stream: true });
}
