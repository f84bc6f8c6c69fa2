import { strToU8, zipSync } from 'fflate';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startApp } from '../../jest/app';
import { trade } from '../../jest/ledger';
import { thingsToCheck } from '../core/checks';
import { compareTds, validateDeductor } from '../core/filing';
import { MAX_STATEMENT_BYTES } from '../core/filing/form26as';
import { statementRefusalText } from '../i18n/filingText';
import { unzip } from '../services/unzip';

const FORM = readFileSync('fixtures/form26as/2025-26.txt', 'utf8');
const ZIP = readFileSync('fixtures/form26as/2025-26.zip');

const plain = value => JSON.parse(JSON.stringify(value));
const quarters = (...sums) =>
  sums.map(([valueInr = '0', tdsInr = '0']) => ({ valueInr, tdsInr }));

const DEDUCTORS = [
  {
    name: 'ZANMAI LABS PRIVATE LIMITED',
    tan: 'MUMZ00002B',
    exchange: 'WazirX',
    periods: quarters(['500000', '5000'], [], ['124000', '1240'], []),
  },
  {
    name: 'NEBLIO TECHNOLOGIES PRIVATE LIMITED',
    tan: 'MUMN00003C',
    exchange: 'CoinDCX',
    periods: quarters([], [], [], ['100050', '1000.5']),
  },
  {
    name: 'P2P buyers',
    periods: quarters([], ['60000', '600'], [], ['20000', '200']),
  },
];

async function start(options) {
  const app = await startApp({ unzip, ...options });
  return {
    ...app,
    tables: () => app.ledger.getState().tables,
    pick(bytes, year = 2025) {
      app.files.toPick.push({ name: 'form', bytes: Buffer.from(bytes) });
      return app.form26as.pick(year);
    },
  };
}

test('it sums final rows for crypto by deductor and quarter, and stores nothing yet', async () => {
  const { pick, tables } = await start();
  const { value } = await pick(FORM);
  expect(value.deductors).toEqual(DEDUCTORS);
  expect(plain(value.uncredited)).toMatchObject([{ status: 'U', tds: '70' }]);
  expect(tables().tdsStatements).toEqual([]);
});

test.each([
  ['Windows line ends', FORM.replace(/\n/g, '\r\n')],
  ['UTF-16', Buffer.from(`\ufeff${FORM}`, 'utf16le')],
  ['a caret around each line', FORM.replace(/^.+$/gm, '^$&^')],
  ['spaces around cells', FORM.replace(/\^/g, ' ^ ')],
  ['footnote marks', FORM.replace(/Booking\^/g, 'Booking*^')],
  ['grouped digits', FORM.replace(/\^500000\./g, '^5,00,000.')],
  ['bracketed reversals', FORM.replace(/\^-([\d.]+)/g, '^($1)')],
  ['Form 168’s codes', FORM.replace(/\^194S\^/g, '^1037^')],
  ['totals of final rows alone', FORM.replace(/1070\.50/g, '1000.50')],
  ['a zip with no password', zipSync({ 'form.TXT': strToU8(FORM) })],
])('%s changes nothing', async (_, bytes) => {
  const { pick } = await start();
  expect((await pick(bytes)).value.deductors).toEqual(DEDUCTORS);
});

test('pasted text reads like the file', async () => {
  const { form26as } = await start();
  const { value } = await form26as.readPasted(2025, FORM);
  expect(value.deductors).toEqual(DEDUCTORS);
});

test('the download opens with the date of birth', async () => {
  const { pick } = await start();
  const locked = await pick(ZIP);
  expect(locked.refusal).toEqual({ reason: 'needsPassword' });
  const wrong = await locked.unlock('02011990');
  expect(wrong.refusal).toEqual({ reason: 'wrongPassword' });
  expect((await wrong.unlock('01/02/1990')).value.deductors).toEqual(DEDUCTORS);
});

test.each([
  ['', /no table of deductors/],
  ['%PDF-1.7', /This is the PDF/],
  [FORM.replace(/\^/g, '\t'), /no table of deductors/],
  [FORM.replace('2025-2026', '2024-2025'), /is for 2024-25, not 2025-26/],
  [FORM.slice(FORM.indexOf('^PART-I ')), /does not name its year/],
  [FORM.replace('31-Dec-2025', '12/31/2025'), /^Line 15 has no date/],
  [FORM.replace('31-Dec-2025', '31-Nov-2025'), /^Line 15 has no date/],
  [FORM.replace('31-Dec-2025', '31-Dec-2024'), /^Line 15 is dated outside/],
  [FORM.replace('124000.00', '124000,00'), /^Line 15 has an amount/],
  [FORM.replace('^1240.00^1240.00', ''), /^Line 15 does not fit/],
  [FORM.replace('MUMZ00002B', 'ZZZPT0001A'), /^Line 13 does not fit/],
  [FORM.slice(0, FORM.indexOf('^2^194S^30-Jun')), /under line 13 do not add/],
  [FORM.slice(0, FORM.indexOf('^1^194S^31-Dec')), /under line 13 do not add/],
  [ZIP.subarray(0, 400), /zip is damaged/],
  [zipSync({ 'form.pdf': strToU8('%PDF') }), /no .txt file/],
  [zipSync({ 'a.txt': new Uint8Array(MAX_STATEMENT_BYTES + 1) }), /20 MB/],
])('bad file %# is refused with its cause', async (bytes, cause) => {
  const { pick, ledger } = await start();
  const { refusal } = await pick(bytes);
  expect(statementRefusalText(refusal, 2025)).toMatch(cause);
  expect(ledger.getState().standing.lastCommitId).toBe(0);
});

test('no PAN, private name, address or salary reaches storage or a backup', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'form26as-'));
  const app = await start({ folder });
  const written = jest.spyOn(app.services.preferences, 'write');
  await app.pick(FORM, 2024);
  const { value } = await (await app.pick(ZIP)).unlock('01021990');
  await app.form26as.save(2025, value.deductors);
  await app.backup.send('save');
  const database = readdirSync(folder)
    .map(name => readFileSync(join(folder, name), 'latin1'))
    .join();
  rmSync(folder, { recursive: true });

  for (const stored of [database, app.files.shared[0].text]) {
    expect(stored).toContain('MUMZ00002B');
    expect(stored).not.toMatch(
      /ZZZP[A-Z]\d{4}[A-Z]|TAXPAYER|TESTBUYER|TENANT|SELLER|EXAMPLE|1234567|AA00000|XCERT|01021990/,
    );
  }
  expect(JSON.stringify(written.mock.calls)).not.toMatch(/ZZZP|TEST|01021990/);
});

test('a backup brings the sums back, with a reversal’s negative quarter', async () => {
  const [from, to] = [await start(), await start()];
  const periods = quarters(['900', '9'], ['-900', '-9'], [], []);
  await from.form26as.save(2025, [...DEDUCTORS, { name: 'A', periods }]);
  await from.backup.send('save');
  to.files.toPick.push(from.files.shared[0]);
  await to.backup.restore((await to.backup.pick()).value, 'replace');
  expect(to.tables().tdsStatements).toEqual(from.tables().tdsStatements);
});

test('the exchange that the user confirmed is suggested the next time', async () => {
  const { pick, form26as } = await start();
  await form26as.save(2024, [
    { ...DEDUCTORS[1], exchange: 'DCX' },
    { ...DEDUCTORS[2], exchange: 'Binance' },
  ]);
  const { deductors } = (await pick(FORM)).value;
  expect(deductors.map(({ exchange }) => exchange)).toEqual([
    'WazirX',
    'DCX',
    'Binance',
  ]);
});

describe('against the ledger', () => {
  const sale = (line, exchange, tdsInr) => trade(line, { exchange, tdsInr });

  async function compared(deductors) {
    const app = await start();
    const trades = [
      ...['wazirx', 'CoinDCX', 'ZebPay', 'Kraken'].map(exchange =>
        trade('2025-04-01 buy 9 ETH 1', { exchange }),
      ),
      sale('2025-06-30T23:59 sell 1 ETH 500000', 'wazirx', '5000'),
      sale('2026-03-01 sell 1 ETH 99100', 'CoinDCX', '991'),
      sale('2026-03-01 sell 1 ETH 3000', 'ZebPay', '30'),
      sale('2026-03-01 sell 1 ETH 3000', 'Kraken', '0'),
    ];
    await app.ledger.change({ put: { trades } });
    await app.form26as.save(2025, deductors);
    const { coins, tables } = app.ledger.getState();
    return { ...app, rows: plain(compareTds(coins, tables.tdsStatements[0])) };
  }

  test('each exchange has its difference, and each quarter', async () => {
    const { rows } = await compared(DEDUCTORS);
    expect(rows.map(row => [row.name, row.verdict, row.difference])).toEqual([
      ['wazirx', 'more', '1240'],
      ['P2P buyers', 'more', '800'],
      ['ZebPay', 'less', '-30'],
      ['CoinDCX', 'agrees', '9.5'],
    ]);
    expect(rows[0].quarters.map(({ verdict }) => verdict)).toEqual([
      'agrees',
      'agrees',
      'more',
      'agrees',
    ]);
  });

  test.each([
    ['5050', 'agrees'],
    ['5051', 'more'],
    ['4951', 'agrees'],
    ['4950', 'less'],
  ])('₹%s typed against ₹5,000: %s', async (tdsInr, verdict) => {
    const { deductor } = validateDeductor({
      exchange: 'Wazir X',
      valueInr: '5,00,000',
      tdsInr,
      name: '',
      tan: '',
    });
    const { rows } = await compared([deductor]);
    expect(rows.find(({ key }) => key === 'wazirx')).toMatchObject({
      verdict,
      quarters: [],
    });
  });

  test('more in the form is a thing to check, until the sale is added', async () => {
    const { ledger } = await compared(DEDUCTORS.slice(0, 2));
    const open = year => plain(thingsToCheck(ledger.getState(), { year }).open);
    expect(open(2025)).toMatchObject([
      { kind: 'tds_in_26as', exchange: 'wazirx', excessInr: '1240' },
    ]);
    expect(open(2026)).toEqual([]);
    const trades = [sale('2025-11-01 sell 1 ETH 124000', 'WazirX', '1240')];
    await ledger.change({ put: { trades } });
    expect(open(2025)).toEqual([]);
  });
});

test.each([
  [{ exchange: ' ' }, { exchange: 'required' }],
  [{ valueInr: '' }, { valueInr: 'required' }],
  [{ valueInr: '10', tdsInr: '1000' }, { tdsInr: 'aboveAmountPaid' }],
  [{ tan: 'ZZZPT0001A' }, { tan: 'notTan' }],
])('typed totals with %j are refused', (typed, errors) => {
  const valid = {
    exchange: 'A',
    valueInr: '100',
    tdsInr: '1',
    name: '',
    tan: '',
  };
  expect(validateDeductor({ ...valid, ...typed })).toEqual({ errors });
});
