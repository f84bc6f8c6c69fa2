import { Comparison } from './backup/shared';
import { joinPaged, keepRows, Packer, paged, takeRows } from './pages';
import { finish } from './work';

const rows = Array.from({ length: 1234 }, (_, place) => ({
  id: String(place).padStart(4, '0'),
  line: place,
  isEcho: place % 3 === 0 ? false : undefined,
  cells: place % 700 === 1 ? '"₹\n' : undefined,
  rates: place === 499 ? [{ ticker: 'USDT' }] : undefined,
}));
const rowsOf = ({ pages }) => pages.flatMap(page => page());

function packed() {
  const packer = new Packer();
  rows.forEach(row => packer.push(row));
  return packer.rows();
}

describe.each([
  ['packed', packed],
  ['sliced', () => paged(rows)],
])('%s pages', (_, list) => {
  test('give their rows back, in order', () => {
    expect(list()).toHaveLength(rows.length);
    expect(rowsOf(joinPaged(list(), list()))).toEqual([...rows, ...rows]);
  });

  test('are filtered across their bounds', () => {
    const isLate = ({ line }) => line > 600;
    const kept = finish(keepRows(list(), (_row, index) => index > 600));
    expect([kept.length, rowsOf(kept)]).toEqual([633, rows.filter(isLate)]);
    const { taken, rest } = finish(takeRows(list(), isLate));
    expect([...rowsOf(rest), ...taken]).toEqual(rows);
  });

  test('are compared with stored rows across their bounds', () => {
    const comparison = new Comparison(list());
    const own = [{ ...rows[1000], line: 0 }, { id: 'x' }, { id: 'y' }];
    [rows[3], rows[499], rows[500], ...own].forEach(comparison.see);
    expect(rows.filter((_row, index) => comparison.isShared[index])).toEqual([
      rows[3],
      rows[499],
      rows[500],
    ]);
    expect(rowsOf(comparison.own.rows())).toEqual(own);
  });
});
