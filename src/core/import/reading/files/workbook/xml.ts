import { decode, Parser } from 'saxen';
import { pieceDecoder } from '../../../../text';
import type { Work } from '../../../../work';
import { asUnreadable } from '../archive';

export type Attributes = Record<string, string | undefined>;

interface Visitor {
  open?(tag: string, attributes: () => Attributes): void;
  /** `value` is the text of the `v` and `t` elements since a cell or shared string opened. */
  close?(tag: string, value: string): void;
}

const BYTES_PER_STEP = 16_384;
const ESCAPED_CHARACTER = /_x([\da-f]{4})_/gi;

const withoutPrefix = (name: string) =>
  name.length < 3 ? name : name.slice(name.indexOf(':') + 1);

const unescaped = (text: string) =>
  decode(text).replace(ESCAPED_CHARACTER, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );

/** Walks one XML part of a workbook. */
export function* walk(xml: Uint8Array, { open, close }: Visitor): Work<void> {
  let value = '';
  let holder = '';
  // A phonetic guide repeats its text.
  let isGuide = false;
  const parser = new Parser()
    .on('openTag', (name, attributes) => {
      holder = withoutPrefix(name);
      if (holder === 'c' || holder === 'si') {
        value = '';
      }
      isGuide ||= holder === 'rPh';
      open?.(holder, attributes);
    })
    .on('text', text => {
      if (holder === 'v') {
        value += text.includes('&') ? decode(text) : text;
      } else if (holder === 't' && !isGuide) {
        value += unescaped(text);
      }
    })
    .on('cdata', text => (value += text))
    .on('closeTag', name => {
      const tag = withoutPrefix(name);
      holder = '';
      isGuide &&= tag !== 'rPh';
      close?.(tag, value);
    });
  const decodePiece = pieceDecoder(xml);
  try {
    for (let start = 0; start < xml.length; start += BYTES_PER_STEP) {
      const piece = xml.subarray(start, start + BYTES_PER_STEP);
      parser.write(decodePiece(piece));
      yield start / xml.length;
    }
    parser.end();
  } catch (thrown) {
    throw asUnreadable(thrown);
  }
}
