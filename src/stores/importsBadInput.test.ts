import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { workbookOf } from '../../bench/files';
import { clockAt, startApp } from '../../jest/app';
import { trade } from '../../jest/ledger';
import { readInstant } from '../core/calendar';
import { DateReader } from '../core/import/dates';
import { validateTrade } from '../core/trades';
import { importRefusalText, rowReasonText } from '../i18n/importsText';

const NOW = '2027-01-01T00:00:00.000Z';
const SEEDED = { seed: 194, numRuns: 400 };
const SHEET = 'xl/worksheets/sheet1.xml';
const samples = readdirSync('samples')
  .filter(name => name.endsWith('.csv'))
  .map(name => readFileSync(`samples/${name}`, 'utf8'));
const workbook = workbookOf([
  trade('2025-05-01 buy 1 ETH 100', { feeInr: '7' }),
]).bytes;

let app;
beforeAll(async () => {
  app = await startApp({ isPro: true, clock: clockAt(NOW) });
});

/** The refusal's words, or the preview. */
async function read(content) {
  app.files.toPick.push({ name: 'file', bytes: Buffer.from(content) });
  const picked = await app.imports.pick();
  const outcome =
    picked.status === 'done' ? await app.imports.preview(picked.value) : picked;
  return outcome.refusal ? importRefusalText(outcome.refusal) : outcome.value;
}

function withSheet(edit) {
  const parts = unzipSync(workbook);
  return zipSync({ ...parts, [SHEET]: strToU8(edit(strFromU8(parts[SHEET]))) });
}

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
      maxLength: 6,
    })
    .map(cuts =>
      cuts.reduce(
        (left, [at, length, put]) =>
          left.slice(0, at) + put + left.slice(at + length),
        text,
      ),
    );

test.each([
  ['bytes', fc.uint8Array({ maxLength: 300, size: 'max' })],
  ['damaged CSV file', fc.constantFrom(...samples).chain(damaged)],
  [
    'damaged sheet',
    damaged(strFromU8(unzipSync(workbook)[SHEET])).map(xml =>
      withSheet(() => xml),
    ),
  ],
  ['cut workbook', fc.nat(workbook.length).map(end => workbook.slice(0, end))],
])('any %s gives sound trades or a message', (_, files) =>
  fc.assert(
    fc.asyncProperty(files, async file => {
      const result = await read(file);
      const messages =
        typeof result === 'string'
          ? [result]
          : result.rows
              .filter(
                ({ status }) => status === 'error' || status === 'skipped',
              )
              .map(({ reason }) => rowReasonText(reason));
      messages.forEach(message =>
        expect(message).not.toMatch(/^$|^imports\.|^common\.|\{\{/),
      );
      (result.trades ?? []).forEach(made =>
        expect(made).toMatchObject(validateTrade(made, NOW).fields),
      );
    }),
    SEEDED,
  ),
);

test('any text gives an instant or names what is wrong with the date', () => {
  const dates = [
    '2025-04-06T10:00:00.250+05:30',
    '06/04/25 10:00 PM',
    '5 Apr 2025',
    '45753.5',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...dates).chain(damaged), text => {
      const date = new DateReader(330).read(text);
      expect(['notADate', 'monthFirst', readInstant(date)]).toContain(date);
    }),
    { ...SEEDED, numRuns: 20_000 },
  );
});

test.each([
  ['over the limit of 50 MB', () => Buffer.alloc(50 * 1024 * 1024 + 1)],
  [
    'more than 5,00,000 rows',
    () => withSheet(xml => xml.replace(/( r="[A-Z]?)2"/g, '$1502000"')),
  ],
  [
    'cells far outside its table',
    () =>
      withSheet(xml =>
        xml.replace(
          '</sheetData>',
          `${'<row><c r="XFD1"><v>1</v></c></row>'.repeat(2000)}$&`,
        ),
      ),
  ],
  [
    'could not be read',
    () => withSheet(xml => xml.slice(0, xml.indexOf('<c r="G2"'))),
  ],
])('a file is refused: %s', async (words, make) => {
  expect(await read(make())).toContain(words);
});

test.each([
  [
    'fee is not a number.',
    withSheet(xml => xml.replace('<c r="G2"><v>7', '<c r="G2" t="e"><v>#REF!')),
  ],
  [
    'quantity has more than 40 digits on one side of the point.',
    `date,type,coin,quantity,price\n2025-05-01,buy,ETH,${'9'.repeat(41)},1`,
  ],
  [
    'TDS Paid in must be a ticker alone, such as INR or USDT.',
    `Date,Market,Price,Volume,Total,Trade Type,TDS Paid in,TDS Amount,TDS In INR
2025-05-01 10:00:00,ADAUSDT,0.5,100,50,Sell,USDT.,0.5,45`,
  ],
  [
    'Status is required.',
    `Order Number,Order Type,Asset,Fiat Type,Price,Quantity,Status,Created Time
1,Buy,USDT,INR,90,10,,2025-05-01 10:00:00`,
  ],
])('a row is an error: %s', async (message, file) => {
  const { rows } = await read(file);
  expect(rows.map(row => [row.status, rowReasonText(row.reason)])).toEqual([
    ['error', message],
  ]);
});
