import fc from 'fast-check';
import { duesOf, nextStep, returnDueDate } from '.';
import cases from '../../../fixtures/cases/dues.json';
import { duesResults } from '../../../jest/duesCases';
import { booksOf, trade } from '../../../jest/ledger';
import { EMPTY_TABLES } from '../schema';
import { choicesFor, yearTax } from '../tax';

const plain = value => JSON.parse(JSON.stringify(value));

/** A year's sales of coins that cost nothing, by a user who began before them. */
const booksWith = (...sales) =>
  booksOf(
    [trade('2025-04-01 buy 99 BTC 0'), ...sales].map(each => ({
      ...each,
      createdAt: '2025-04-01T00:00:00.000Z',
    })),
  );

const paying = (...payments) => ({
  payments: payments.map(([paidOn, amountInr], id) => ({
    id: String(id),
    taxYear: 2025,
    paidOn,
    amountInr,
  })),
});

const duesOn = (books, today, tables) =>
  duesOf(books, { ...EMPTY_TABLES, ...tables }, 2025, today);

// ₹3,12,000 of tax and cess.
const MAY_GAIN = booksWith(trade('2025-05-01 sell 1 BTC 1000000'));

test.each(cases.map(({ name }, index) => [name, index]))('%s', (_, index) => {
  expect(duesResults()[index]).toMatchObject(cases[index].expected);
});

describe('published examples', () => {
  const owing = net =>
    booksWith(
      trade('2025-04-02 sell 1 BTC 2000000', { tdsInr: String(624000 - net) }),
    );

  // https://caclubindia.com/forum/interest-u-s-234c-427143.asp
  test('₹72,000, paid short at every date and settled on 10 July', () => {
    const payments = paying(
      ['2025-06-15', '8000'],
      ['2025-09-15', '15000'],
      ['2025-12-15', '15000'],
      ['2026-03-15', '15000'],
      ['2026-07-10', '19000'],
    );
    const dues = plain(duesOn(owing(72000), '2026-12-01', payments));
    expect(dues.instalments.map(({ interest }) => interest)).toEqual([
      '84',
      '282',
      '480',
      '190',
      '0',
    ]);
    expect(dues).toMatchObject({
      interest234C: '1036',
      interest234B: '760',
      balance: '1796',
    });
  });

  // https://www.caclubindia.com/forum/computation-of-advance-tax-200734.asp
  test('₹3,65,504, with 12% and 36% paid, and a shortfall rounded down', () => {
    const payments = paying(
      ['2025-06-15', '48800'],
      ['2025-09-15', '97600'],
      ['2025-12-15', '158850'],
      ['2026-03-15', '20000'],
    );
    const dues = plain(duesOn(owing(365504), '2026-04-01', payments));
    expect(dues.instalments[3].shortfall).toBe('40200');
    expect(dues.interest234C).toBe('402');
    expect(dues.lateMonths).toHaveLength(1);
  });
});

test('under any choices, the dues start from the Tax tab’s payable amount', () => {
  const sale = fc.record({
    month: fc.constantFrom('2025-05', '2025-09', '2025-12', '2026-03'),
    day: fc.integer({ min: 14, max: 17 }),
    paise: fc.integer({ min: 100000, max: 2e9 }),
    feeInr: fc.nat(900).map(String),
    tdsInr: fc.nat(900).map(String),
  });
  const choices = fc.record({
    id: fc.constantFrom('2024', '2025'),
    reading: fc.constantFrom('feesDeducted', 'feesNotDeducted'),
    surcharge: fc.constantFrom('0', '10', '15', '25', '37'),
  });
  fc.assert(
    fc.property(fc.array(sale, { maxLength: 6 }), choices, (sales, chosen) => {
      const books = booksWith(
        ...sales.map(({ month, day, paise, ...fields }) =>
          trade(`${month}-${day} sell 1 BTC ${paise}e-2`, fields),
        ),
      );
      const dues = duesOn(books, '2025-04-01', { yearChoices: [chosen] });
      const { payable } = yearTax(
        books,
        2025,
        choicesFor([chosen], 2025),
      ).liability;
      expect(plain([dues.net, dues.instalments[4].due, dues.balance])).toEqual(
        plain([payable, payable, payable]),
      );
    }),
  );
});

test('a surcharge counts at each date', () => {
  const yearChoices = [{ id: '2025', surcharge: '10' }];
  const { instalments } = plain(
    duesOn(MAY_GAIN, '2025-06-16', { yearChoices }),
  );
  expect(instalments[0]).toMatchObject({ due: '51480', interest: '1542' });
});

test('a senior pays no advance tax and no interest, only the balance', () => {
  const yearChoices = [{ id: '2025', isExemptSenior: true }];
  const dues = plain(duesOn(MAY_GAIN, '2026-07-01', { yearChoices }));
  expect(dues.instalments.map(({ due }) => due)).toEqual(Array(5).fill('0'));
  expect(dues).toMatchObject({ interest: '0', balance: '312000' });
});

test('interest stops on the day of filing', () => {
  const filedReturns = [{ id: '2025', filedOn: '2026-07-20' }];
  const interestOn = (today, tables) =>
    duesOn(MAY_GAIN, today, tables).interest234B.toFixed();
  expect(interestOn('2027-02-01', { filedReturns })).toBe('12480');
  expect(interestOn('2027-02-01')).toBe('34320');
});

test('what is paid beyond the balance is shown as excess', () => {
  const dues = duesOn(MAY_GAIN, '2026-07-01', paying(['2025-06-01', '320000']));
  expect(plain(dues)).toMatchObject({ balance: '0', paidInExcess: '8000' });
});

test.each([
  ['2025-06-15', { kind: 'instalment', date: '2025-06-15', more: '0' }],
  ['2025-06-16', { kind: 'instalment', date: '2025-09-15', more: '90400' }],
  ['2026-03-16', { kind: 'instalment', date: '2026-03-31', more: '262000' }],
  ['2026-04-01', { kind: 'return', date: '2026-07-31', more: '275472' }],
  ['2026-08-01', { kind: 'return', date: '2026-12-31', more: '285952' }],
  ['2027-01-01', { kind: 'return', more: '299052' }],
])('on %s the next step is %j', (today, step) => {
  const dues = duesOn(MAY_GAIN, today, paying(['2025-06-01', '50000']));
  expect(plain(nextStep(dues, today))).toEqual(step);
});

test('a return that was due before the user began is asked about', () => {
  const enteredLater = booksOf([trade('2025-05-01 sell 1 BTC 1000000')]);
  const asks = (books, today, tables) =>
    duesOn(books, today, tables).mayBeFiled;
  expect(asks(enteredLater, '2030-02-01')).toBe(true);
  expect(asks(enteredLater, '2026-07-31')).toBe(false);
  expect(asks(MAY_GAIN, '2030-02-01')).toBe(false);
  const yearChoices = [{ id: '2025', isUnfiled: true }];
  expect(asks(enteredLater, '2030-02-01', { yearChoices })).toBe(false);
});

test.each([
  [2025, 'itr2', '2026-07-31'],
  [2024, 'itr3', '2025-07-31'],
  [2025, 'itr3', '2026-08-31'],
  [2025, 'itr3Audit', '2026-10-31'],
])('the return for %i on %s is due on %s', (year, form, date) => {
  expect(returnDueDate(year, form)).toBe(date);
});
