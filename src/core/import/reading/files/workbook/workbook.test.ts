import { strToU8, zipSync } from 'fflate';
import { readWorkbook } from '.';
import { finish } from '../../../../work';
import { readDate } from '../../dates';
import { openArchive } from '../archive';

function read(sheetData, { strings = '', settings = '' } = {}) {
  const bytes = zipSync({
    'xl/workbook.xml': strToU8(
      `<x:workbook>${settings}<x:sheets><x:sheet name="P&amp;L" rel:id="a"/></x:sheets></x:workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      '<Relationships><Relationship Id="a" Target="/xl/one.xml"/><Relationship Id="b" Type="any/sharedStrings" Target="words.xml"/></Relationships>',
    ),
    'xl/words.xml': strToU8(`<sst>${strings}</sst>`),
    'xl/one.xml': strToU8(
      `\ufeff<?xml version="1.0"?>\n<worksheet><sheetData>${sheetData}</sheetData></worksheet>`,
    ),
  });
  const rows = [];
  let sheet;
  finish(
    readWorkbook(openArchive(bytes), opened => {
      sheet = opened;
      return row => rows.push(row);
    }),
  );
  return { ...sheet, rows };
}

test.each([
  ['<c><v>0.10000000000000001</v></c>', '0.1'],
  ['<c><v>20123456789012345678</v></c>', '20123456789012345678'],
  ['<c t="n"><f>A1*2</f><v>1.98E-6</v></c>', '0.00000198'],
  ['<c t="str"><f>A1</f><v>a &lt; b</v></c>', 'a < b'],
  ['<c t="e"><v>#N/A</v></c>', '#N/A'],
  ['<c t="b"><v>1</v></c>', 'TRUE'],
  ['<c t="d"><v>2025-04-06T10:00:00Z</v></c>', '2025-04-06T10:00:00'],
  [
    '<x:c t="inlineStr">\n <x:is><x:t>₹5_x000A_<![CDATA[<]]></x:t></x:is>\n</x:c>',
    '₹5\n<',
  ],
  ['<c t="s"><v>1</v></c>', 'Wazir X'],
])('the cell %s is %s', (cell, text) => {
  const strings =
    '<si><t/></si><si><r><t>Wazir</t></r><r><t xml:space="preserve"> X</t></r><rPh><t>no</t></rPh></si>';
  expect(read(`<row>${cell}</row>`, { strings }).rows).toEqual([
    { line: 1, cells: [text] },
  ]);
});

test('cells keep their places, and empty rows are left out', () => {
  const { name, rows } = read(
    '<row r="3"><c r="B3"><v>1</v></c><c s="4"/><c><v>2</v></c></row><row><c r="XFD4" s="1"/></row><row r="9000"><c r="AA9000"><v>3</v></c></row>',
  );
  expect(name).toBe('P&L');
  expect(rows).toEqual([
    { line: 3, cells: ['', '1', '', '2'] },
    { line: 9000, cells: [...Array(26).fill(''), '3'] },
  ]);
});

test('no cell is cut where the reading pauses', () => {
  const row =
    '<row><c><v>123456789</v></c><c t="inlineStr"><is><t>a&amp;b_x0041_</t></is></c></row>';
  const { rows } = read(row.repeat(20_000));
  expect(rows).toHaveLength(20_000);
  expect(new Set(rows.map(({ cells }) => cells.join()))).toEqual(
    new Set(['123456789,a&bA']),
  );
});

test('days counted from 1904 give the same date', () => {
  const { countsFrom1904 } = read('', {
    settings: '<workbookPr date1904="1"/>',
  });
  expect(readDate('44291.5', { offset: 0, countsFrom1904 }).at).toBe(
    '2025-04-06T12:00:00.000Z',
  );
});
