import { finish } from '../work';
import { readCsv } from './csv';
import { FileRefused } from './faults';

const read = row =>
  finish(
    readCsv(
      'a.csv',
      `date;type;coin;quantity;price\n2025-05-01;buy;DOGE;${row}\n`,
    ),
  );

test('a semicolon file is refused where a point may mark thousands', () => {
  expect(() => read('2.000;20')).toThrow(FileRefused);
  expect(read('2.000;20.5')[1].cells.slice(3)).toEqual(['2.000', '20.5']);
});
