import { strFromU8, unzipSync } from 'fflate';
import { inPieces } from './content';
import { zipOf } from './zip';

const line = index => `row ${index}, ₹\n`;

test.each([
  [30_000, false],
  [120_000, true],
])(
  'a zip of %i rows leaves in pieces, and reads back',
  (rows, isCompressed) => {
    const content = inPieces(rows, line);
    const zip = zipOf([{ name: 'a.csv', content }], '2026-07-01T00:00:00.000Z');
    const pieces = [];
    const progress = Array.from(zip.write(piece => pieces.push(piece)));
    const bytes = Buffer.concat(pieces);
    const file = unzipSync(bytes)['a.csv'];
    expect(strFromU8(file)).toBe(
      Array.from({ length: rows }, (_, index) => line(index)).join(''),
    );
    expect(bytes.length < file.length).toBe(isCompressed);
    expect(Math.max(...pieces.map(piece => piece.length))).toBeLessThan(
      bytes.length / 3,
    );
    expect(progress).toEqual(progress.slice().sort((a, b) => a - b));
    expect(progress.pop()).toBe(1);
  },
);
