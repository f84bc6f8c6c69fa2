import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { keepRow, MAX_ROWS, readKept } from '.';
import { inWords, read, said, workbook, zipOf } from '../../../../jest/reading';
import { readInstant } from '../../calendar';
import { readAmount } from '../../money';
import { isPlain } from './numbers';

const HEADER = 'date,type,coin,quantity,price,fee';
const ROW = '2025-05-01 05:30,buy,ETH,1,5,0';
const BUY = '2025-05-01T00:00:00 buy 1 ETH at 5 INR';
const GOOD = `${HEADER}\n${ROW}\n`;
const SEEDED = { seed: 194, numRuns: 600 };

const semicolons = (...rows) =>
  `date;type;coin;quantity;price\n${rows
    .map(row => `2025-05-01 05:30;buy;ETH;${row}\n`)
    .join('')}`;

const lockedZip = () => {
  const bytes = zipOf({ 'a.csv': GOOD });
  bytes[6] = 1;
  return bytes;
};

test.each([
  ['over the limit of 50 MB', () => Buffer.alloc(50 * 1024 * 1024 + 1)],
  [
    'too much to unpack',
    () =>
      zipOf(
        Object.fromEntries(
          Array.from({ length: 2001 }, (_, at) => [`${at}.csv`, '']),
        ),
      ),
  ],
  [
    'up to 2,00,000 rows',
    () => `${HEADER}\n${`${ROW}\n`.repeat(MAX_ROWS + 1)}`,
  ],
  [
    'up to 2,00,000 rows',
    () => workbook({ A: '<row r="300000"><c><v>1</v></c></row>' }),
  ],
  [
    'cells far outside its table',
    () => workbook({ A: '<row><c r="XFD1"><v>1</v></c></row>'.repeat(2000) }),
  ],
  ['damaged', () => workbook({ A: '<row><c><v>1' })],
  ['damaged', () => zipOf({ 'a.csv': GOOD }).slice(0, 60)],
  ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['LibreOffice', () => zipOf({ mimetype: 'x', 'content.xml': 'x' })],
  ['password', lockedZip],
  ['a PDF', () => '%PDF-1.7\n'],
  ['is empty', () => ' \n\n'],
  ['no rows below it', () => `${HEADER}\n`],
  ['a backup file', () => '{"version":2}'],
  ['not a CSV', () => '<html><table>'],
  ['not a CSV', () => Buffer.from(GOOD, 'utf16le')],
  [
    'a zip inside a zip',
    () => zipOf({ 'inner.zip': zipOf({ 'a.csv': GOOD }) }),
  ],
  ['in a single cell', () => `"${HEADER}"\n"${ROW}"\n`],
  ['Line 2 opens a quotation mark', () => `${HEADER}\n"${ROW}\n${ROW}\n`],
  ['Line 3 has a comma', () => `${GOOD}2025-05-01,buy,ETH,"0,5",5,0\n`],
  ['Line 2 has a comma', () => semicolons('1;1.234,5')],
  ['Line 2 has a comma', () => semicolons('1,125;20')],
  ['Line 2 has a point', () => semicolons('2.000;20')],
  ['Unrecognized format', () => `${HEADER},Leverage\n${ROW},10\n`],
])('a file is refused: %s', (words, make) => {
  expect(said(make())).toEqual([expect.stringContaining(words)]);
});

test('one decimal point clears a semicolon file', () => {
  expect(said(semicolons('2.000;1,500', '1;20.5'))[0]).toContain(
    'buy 2 ETH at 1500 INR',
  );
});

test('one bad file is named, and the others go on, in a zip too', () => {
  const { tables, problems } = read({
    'a.pdf': '%PDF',
    'b.zip': zipOf({
      'c.csv': GOOD,
      'd.csv': '',
      'e.xlsx': workbook({ A: [HEADER.split(','), ROW.split(',')] }),
    }),
  });
  expect(problems).toEqual([
    { fileName: 'a.pdf', reason: 'pdf' },
    { fileName: 'b.zip/d.csv', reason: 'empty' },
  ]);
  expect(
    tables.map(({ fileName, rows }) => [fileName, ...rows.map(inWords)]),
  ).toEqual([
    ['b.zip/c.csv', BUY],
    ['b.zip/e.xlsx', BUY],
  ]);
});

const CUT = expect.stringContaining('ends in the middle');
const EXTRA = expect.stringContaining('more cells than the header');

test.each([
  ['a cut number', '2025-05-02,buy,BTC,0.02,70', CUT],
  ['a cut date', '2025-0', CUT],
  ['a cut inside quotes', '2025-05-02,buy,BTC,0.02,7,"1', CUT],
  ['a short row that ends', '2025-05-01 05:30,buy,ETH,1,5\n', BUY],
  ['unquoted grouping', '2025-05-02,buy,BTC,1,50,000,\n', EXTRA],
  ['a total', 'Grand Total,,,1,5', 'skipped: totalLine'],
  ['a footnote', '*Generated on 2025-06-01', 'skipped: totalLine'],
  ['a row of words', 'soon,buy,ETH,some,cheap,\n', 'price is not a number.'],
  [
    'too many digits',
    `2025-05-01,buy,ETH,${'9'.repeat(41)},1,\n`,
    expect.stringContaining('more than 40 digits'),
  ],
])('after a good row, %s', (_, text, expected) => {
  expect(said(GOOD + text)).toEqual([BUY, expected]);
});

test('rows below an unknown header are not read by the header above it', () => {
  expect(
    said(`${GOOD}When,What,Which,Each,How many\n2025-05-02,buy,SOL,9000,2\n`),
  ).toEqual(['Unrecognized format – try Generic', BUY]);
});

test('an own workbook’s unknown sheet of trades is offered, and its summary is not', () => {
  const { problems, unreadSheets } = read(
    workbook({
      Summary: [
        ['Coin', 'Held'],
        ['ETH', 1],
      ],
      Known: [HEADER.split(','), ROW.split(',')],
      Other: [
        ['When', 'What', 'Which', 'How many', 'Each'],
        [45778, 'buy', 'SOL', 2, 9000],
      ],
    }),
  );
  expect(problems).toMatchObject([
    {
      reason: 'unrecognized',
      table: { sheet: 'Other', examples: ['45778', 'buy', 'SOL', '2', '9000'] },
    },
  ]);
  expect(unreadSheets).toEqual(['Summary']);
});

test('a header is found below any number of title rows', () => {
  expect(said('A title\n'.repeat(1500) + GOOD)).toEqual([BUY]);
});

test('an error cell makes its row an error, even in a fee', () => {
  expect(said(GOOD.replace(/0\n$/, '#DIV/0!\n'))).toEqual([
    'fee holds a spreadsheet’s error in place of a value.',
  ]);
});

test.each(['2E+19', '2.275E+19', '22750000000000000000'])('%s is no id', id => {
  const text = `Order Number,Order Type,Asset,Fiat Type,Price,Quantity,Status,Created Time\n${id},Buy,USDT,INR,90,1,Completed,2025-05-01\n`;
  expect(read(text).tables[0].rows[0].fill).toMatchObject({
    tradeId: undefined,
    orderId: undefined,
  });
});

test('the quick test of a number agrees with the full one', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0019..eEx+-, '), maxLength: 6 }),
      text => !isPlain(text) || readAmount(text).amount === text,
    ),
    { ...SEEDED, numRuns: 20_000 },
  );
});

const junk = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom(
    '',
    '"',
    ',',
    ';',
    '\n',
    '-',
    '0',
    '1e99',
    '.',
    '/',
    '__proto__',
    'constructor',
    '9'.repeat(45),
  ),
);
const damaged = text =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(12), junk), {
      minLength: 1,
      maxLength: 4,
    })
    .map(cuts =>
      cuts.reduce(
        (left, [at, length, put]) =>
          left.slice(0, at) + put + left.slice(at + length),
        text,
      ),
    );

const samples = ['fixtures/layouts', 'samples'].flatMap(folder =>
  readdirSync(folder).map(name => readFileSync(`${folder}/${name}`, 'utf8')),
);
const sheet = [HEADER, ROW]
  .map(
    row =>
      `<row>${row
        .split(',')
        .map(cell => `<c t="str"><v>${cell}</v></c>`)
        .join('')}</row>`,
  )
  .join('');
const book = workbook({ A: sheet });

test.each([
  ['bytes', fc.uint8Array({ maxLength: 300, size: 'max' }), 600],
  ['damaged CSV file', fc.constantFrom(...samples).chain(damaged), 1500],
  ['damaged sheet', damaged(sheet).map(xml => workbook({ A: xml })), 600],
  ['cut workbook', fc.nat(book.length).map(end => book.slice(0, end)), 200],
])('any %s gives sound rows or a message', (_, files, numRuns) =>
  fc.assert(
    fc.property(files, file => {
      const lines = said(file);
      expect(lines.length).toBeGreaterThan(0);
      lines.forEach(line =>
        expect(line).not.toMatch(/^$|^reading\.|^common\.|\{\{/),
      );
      for (const table of read(file).tables) {
        for (const row of table.rows.filter(
          ({ status }) => status === 'fill',
        )) {
          const { time, quantity, price = '0', fees } = row.fill;
          expect(readInstant(time.at)).toBe(time.at);
          [quantity, price, ...fees.map(fee => fee.amount)].forEach(amount =>
            expect(amount).toMatch(/^\d+(\.\d*[1-9])?$/),
          );
          expect(readKept(keepRow(table, row))).toEqual({
            status: 'fill',
            fill: row.fill,
          });
        }
      }
    }),
    { ...SEEDED, numRuns },
  ),
);
