import { read, said, workbook } from '../../../../jest/reading';

const timesOf = (heading, cells, name = 'trades.csv', choices = {}) =>
  said(
    {
      [name]: `${heading},type,coin,quantity,price\n${cells
        .map(cell => `${cell},buy,ETH,1,5\n`)
        .join('')}`,
    },
    choices,
  ).map(row => row.replace(' buy 1 ETH at 5 INR', ''));

test.each([
  '2025-04-06 15:30',
  '2025/04/06 15:30:00',
  '2025-04-06T10:00:00.250Z',
  '2025-04-06 18:00:00 +0800',
  '2025-04-06 15:30:00.705878+05:30 IST Asia/Kolkata',
  'Sun Apr 06 2025 15:30:00 GMT+0530 (India Standard Time)',
  '06/04/2025 3:30 PM',
  '6.4.25 3.30 pm',
  '06-Apr-2025 15:30 IST',
  '"6th April, 2025 at 3:30\u202fp.m."',
  '15:30 2025-04-06',
  '45753.645833333',
  '1743933600',
  '1743933600000',
])('%s is 10:00 UTC', cell => {
  expect(timesOf('date', [cell])).toEqual(['2025-04-06T10:00:00']);
});

test.each([
  '31/02/2025',
  '2025-04-06 25:00',
  '2025-04-06 10:00 PST',
  '2025-04-06 13:00 AM',
  'yesterday',
  '5',
])('%s is no date', cell =>
  expect(timesOf('date', [cell])).toEqual([
    'date is not a real date and time.',
  ]),
);

test.each([
  ['Date,Time', '2025-04-06,15:30'],
  ['Date,Trade time', '06/04/2025,3:30 PM'],
  ['Date,Time (UTC)', '2025-04-06 00:00:00,10:00:00'],
  ['Date,Timestamp', '2025-04-06,2025-04-06 15:30:00'],
  ['Time in force,Date,Time', 'GTC,2025-04-06,15:30'],
  ['Date,Time held', '2025-04-06 15:30,30 days'],
])('%s joins as %s', (heading, cells) => {
  expect(timesOf(heading, [cells])).toEqual(['2025-04-06T10:00:00']);
});

test('a workbook’s day and fraction of a day join too', () => {
  const rows = [
    ['Date', 'Time', 'Type', 'Coin', 'Quantity', 'Price'],
    [45753, 15.5 / 24, 'buy', 'ETH', 1, 5],
  ];
  expect(said(workbook({ Trades: rows }))).toEqual([
    '2025-04-06T10:00:00 buy 1 ETH at 5 INR',
  ]);
});

test('a bad time among good ones is an error, not midnight', () => {
  expect(timesOf('Date,Time', ['2025-04-06,15:30', '2025-04-06,soon'])[1]).toBe(
    'Time is not a real date and time.',
  );
});

test('a zone in the cell wins over the heading, the file’s name and the user’s choice', () => {
  const choices = { offsets: { generic: 240 } };
  const at = (heading, cell, name) =>
    timesOf(heading, [`2025-04-06 12:00${cell}`], name, choices)[0].slice(
      11,
      16,
    );
  expect(at('Date(UTC+2)', ' +01:00', 'a(UTC+3).csv')).toBe('11:00');
  expect(at('Date(UTC+2)', '', 'a(UTC+3).csv')).toBe('10:00');
  expect(at('Date', '', 'a(UTC+3).csv')).toBe('09:00');
  expect(at('Date', '', 'a_utc-2025.csv')).toBe('12:00');
  expect(at('Date', '', 'history-list.csv')).toBe('08:00');
});

describe('the order of day and month', () => {
  const days = (...cells) =>
    timesOf(
      'date',
      cells.map(cell => `${cell} 12:00`),
    ).map(row => row.replace(/T06.*/, ''));

  test('is day first, unless only the month can be', () => {
    expect(days('04/02/2025', '05/02/2025')).toEqual([
      '2025-02-04',
      '2025-02-05',
    ]);
    expect(days('04/02/2025', '04/25/2025')).toEqual([
      '2025-04-02',
      '2025-04-25',
    ]);
  });

  test('is never mixed', () => {
    expect(days('25/04/2025', '04/26/2025')).toEqual([
      '2025-04-25',
      expect.stringContaining('another order'),
    ]);
  });

  test('is asked where only month first puts the rows in order', () => {
    const text =
      'date,type,coin,quantity,price\n05/06/2025,buy,ETH,1,5\n04/02/2025,buy,ETH,1,5\n03/10/2025,buy,ETH,1,5\n';
    const [{ question, table }] = read(text).problems;
    const first = dateOrder =>
      said(text, { answers: { [table.key]: { dateOrder } } })[0];
    expect(question).toBe('dateOrder');
    expect(first('monthFirst')).toMatch(/^2025-03-09T18:30/);
    expect(first('dayFirst')).toMatch(/^2025-06-04T18:30/);
  });
});
