import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import cases from '../../fixtures/cases/ledgers.json';
import { clockAt, startApp } from '../../jest/app';
import { trade } from '../../jest/ledger';
import { duesOf } from '../core/filing';
import { formatInr } from '../core/format';
import { decimal, sumOf } from '../core/money';
import { choicesFor, yearTax } from '../core/tax';
import { manualTrade } from '../core/trades';

const TODAY = '2026-07-01';

async function appWith(trades, tables = {}, isPro = true) {
  const app = await startApp({
    isPro,
    clock: clockAt(`${TODAY}T00:00:00.000Z`),
  });
  await app.ledger.change({ put: { trades, ...tables } });
  // A fresh launch has no coin loaded.
  await app.ledger.open();
  return app;
}

async function sent(app, action, ...args) {
  expect((await app.reports[action](...args, 'share')).status).toBe('done');
  return app.files.shared.pop();
}

async function packOf(app, year = 2025) {
  const files = unzipSync((await sent(app, 'sendPack', year)).bytes);
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );
}

const reportOf = async (format, trades, tables, year = 2025) =>
  sent(await appWith(trades, tables), 'sendReport', year, format);

const rowsOf = text => Papa.parse(text, { skipEmptyLines: true }).data;

/** The rows of the first table under a heading of a printable file. */
const printed = (html, heading) =>
  html
    .split(`<h2>${heading}</h2>`)[1]
    .split('</section>')[0]
    .split('<tbody>')[1]
    .split('</tr>')
    .slice(0, -1)
    .map(row => row.split(/<td[^>]*>/).slice(1));

const chosen = choices => ({ yearChoices: [{ id: '2025', ...choices }] });

const SALE = [
  trade('2025-04-02 buy 2 ETH 100000'),
  trade('2025-07-01 sell 1 ETH 200000', { feeInr: '1000', tdsInr: '1990' }),
  trade('2025-08-01 sell 0.5 ETH 60000'),
];

const form26as = (name, valueInr, tdsInr) => ({
  tdsStatements: [
    {
      id: '2025',
      deductors: [
        {
          name,
          tan: 'MUMZ00000A',
          exchange: 'WazirX',
          periods: [{ valueInr, tdsInr }],
        },
      ],
    },
  ],
});

test.each([
  ['advancedReport', 'sendReport', ['html']],
  ['advancedReport', 'sendReport', ['csv']],
  ['scheduleVda', 'sendScheduleVda', ['csv']],
  ['scheduleVda', 'sendScheduleVda', ['json']],
  ['caPack', 'sendPack', []],
])('a free user is refused %s from %s %j', async (limit, action, args) => {
  const app = await appWith(SALE, {}, false);
  expect(await app.reports[action](2025, ...args, 'save')).toEqual({
    status: 'blocked',
    limit,
  });
  expect(app.files.shared).toEqual([]);
});

describe('the advanced report', () => {
  test('steps from realized P&L to the payable amount, in plain numbers in the CSV', async () => {
    const { name, text } = await reportOf('csv', SALE);
    expect(name).toBe('hisaab-report-2025-26.csv');
    expect(text.split('\r\n')).toEqual(
      expect.arrayContaining([
        'Realized P&L,79000.00',
        'Add losses back,20000.00',
        'Taxable income,99000.00',
        'Less TDS,-1990.00',
        'Payable,28898.00',
        'ETH,0.5,2025-04-02,Bought,WazirX,2025-08-01,WazirX,30000.00,0.00,50000.00,-20000.00,0.00',
        'Total,,,,,,,230000.00,1000.00,150000.00,79000.00,99000.00',
      ]),
    );
  });

  test('adds sale fees back as a step, when that was chosen in an earlier year', async () => {
    const { text } = await reportOf('csv', SALE, {
      yearChoices: [{ id: '2024', reading: 'feesNotDeducted' }],
    });
    expect(text.split('\r\n')).toEqual(
      expect.arrayContaining([
        'Add for sale fees not deducted,1000.00',
        'Taxable income,100000.00',
        'Payable,29210.00',
      ]),
    );
  });

  test('lists receipts and write-offs, and how each lot was acquired', async () => {
    const swap = { eventId: 'swap' };
    const { text } = await reportOf('csv', [
      trade('2025-04-02 transfer_in 2 SOL 500', { label: 'reward' }),
      trade('2025-04-02 buy 1 ETH 900'),
      { ...trade('2025-04-03 sell 1 ETH 900'), ...swap },
      { ...trade('2025-04-03 buy 1 SOL 900'), ...swap, role: 'other' },
      trade('2025-04-04 transfer_in 1 SOL', { exchange: 'CoinDCX' }),
      trade('2025-05-01 transfer_out 1 SOL', { label: 'lost' }),
      trade('2025-06-01 sell 4 SOL 1000'),
    ]);
    expect(text).toContain('SOL,2,2025-04-02,Reward,WazirX,1000.00');
    expect(text).toContain('SOL,1,2025-05-01,Lost,WazirX,500.00');
    expect(
      rowsOf(text)
        .filter(row => row[5] === '2025-06-01')
        .map(row => row.slice(3, 5)),
    ).toEqual([
      ['Reward', 'WazirX'],
      ['Swap', 'WazirX'],
      ['Transfer in, cost unknown', 'CoinDCX'],
      ['Missing buy history', ''],
    ]);
  });

  test('has no tax for a year before the flat rate, and says why', async () => {
    const app = await appWith([
      trade('2021-05-01 buy 2 ETH 60'),
      trade('2021-07-01 sell 1 ETH 100'),
    ]);
    const { text } = await sent(app, 'sendReport', 2021, 'html');
    expect(text).toContain('began on 1 April 2022');
    expect(printed(text, 'Disposals')[0].pop()).toBe('+₹40.00');
    expect(text).not.toMatch(/Payable|Table F|Advance tax/);
    expect(Object.keys(await packOf(app, 2021)).join()).not.toContain('vda');
  });

  test('says that a year has not ended, and dates its holdings today', async () => {
    const { text } = await reportOf('html', SALE, {}, 2026);
    expect(text).toContain('tax year 2026-27');
    expect(text).toContain('The year has not ended');
    expect(printed(text, 'Holdings at cost on 1 Jul 2026')[0]).toEqual([
      'ETH',
      '0.5',
      '₹50,000.00',
    ]);
  });

  test('shows no interest until the user says whether an old year was filed', async () => {
    const trades = [trade('2023-07-01 sell 1 ETH 900000')];
    const interestIn = async tables =>
      (await reportOf('csv', trades, tables, 2023)).text.includes('Interest');
    expect(await interestIn({})).toBe(false);
    expect(
      await interestIn({ yearChoices: [{ id: '2023', isUnfiled: true }] }),
    ).toBe(true);
  });

  test('reports a share sheet that fails', async () => {
    const app = await appWith(SALE);
    app.files.share = () => Promise.reject(new Error('closed'));
    const { status } = await app.reports.sendReport(2025, 'csv', 'share');
    expect(status).toBe('failed');
  });
});

describe('Schedule VDA', () => {
  test.each(
    cases
      .filter(worked => worked.scheduleVda)
      .map(worked => [worked.name, worked]),
  )('%s', async (_, { trades, scheduleVda }) => {
    const app = await appWith(
      trades.map(each => ({ ...manualTrade(each, each.id, each.createdAt) })),
    );
    for (const [label, rows] of Object.entries(scheduleVda)) {
      const year = Number(label.slice(0, 4));
      const { text } = await sent(app, 'sendScheduleVda', year, 'csv');
      expect(rowsOf(text).slice(1)).toEqual(rows);
    }
  });

  test.each([
    ['itr2', 'feesDeducted', 1400, 'ITR-2', {}],
    ['itr3', 'feesNotDeducted', 1500, 'ITR-3', { TotIncBusiness: 0 }],
    ['itr3Audit', 'feesDeducted', 1400, 'ITR-3', { TotIncBusiness: 0 }],
  ])(
    'the JSON block of %s with %s',
    async (form, reading, received, named, rest) => {
      const app = await appWith(
        [
          trade('2024-04-05 buy 2 ETH 1000.30'),
          trade('2024-06-01T02:00 sell 1 ETH 1500', { feeInr: '100' }),
          trade('2024-07-01 sell 1 ETH 900'),
        ],
        { yearChoices: [{ id: '2024', form, reading }] },
      );
      const row = (DateofTransfer, ConsidReceived, IncomeFromVDA) => ({
        DateofAcquisition: '2024-04-05',
        DateofTransfer,
        HeadUndIncTaxed: 'CG',
        AcquisitionCost: 1000,
        ConsidReceived,
        IncomeFromVDA,
      });
      const { name, text } = await sent(app, 'sendScheduleVda', 2024, 'json');
      expect(name).toBe(`schedule-vda-${named}-AY-2025-26.json`);
      expect(JSON.parse(text)).toEqual({
        ScheduleVDADtls: [
          row('2024-06-01', received, received - 1000),
          row('2024-07-01', 900, 0),
        ],
        TotIncCapGain: received - 1000,
        ...rest,
      });
    },
  );
});

describe('the CA pack', () => {
  // Odd paise, losses, and a fee that turns a gain into a loss, over many pieces.
  const BUSY_YEAR = [
    trade('2024-04-02 buy 40.3 BTC 3100000.37', { feeInr: '1234.56' }),
    trade('2025-04-02 buy 300 ETH 150000.11', { exchange: 'CoinDCX' }),
    trade('2025-05-02 transfer_in 3 SOL 9000.555', { label: 'airdrop' }),
    trade('2025-06-02 transfer_in 1 SOL 777.77', { label: 'payment' }),
    ...Array.from({ length: 330 }, (_, index) => {
      const day = new Date(Date.UTC(2025, 3, 33 + index)).toISOString();
      const sale =
        index % 3
          ? `0.11 BTC ${3000000 + index * 7919.13}`
          : `0.7 ETH ${149900 + index}.29`;
      return trade(`${day.slice(0, 10)} sell ${sale}`, {
        exchange: index % 3 ? 'WazirX' : 'CoinDCX',
        feeInr: '83.455',
        tdsInr: '1001.015',
      });
    }),
    trade('2026-04-01 sell 1 ETH 900000', { exchange: 'CoinDCX' }),
  ];
  const payments = [
    { id: 'a', taxYear: 2025, paidOn: '2025-09-10', amountInr: '250000.50' },
    { id: 'b', taxYear: 2026, paidOn: '2026-06-10', amountInr: '7' },
  ];

  test.each(['feesDeducted', 'feesNotDeducted'])(
    'agrees with the Tax tab and the dues, with surcharge and %s',
    async reading => {
      const app = await appWith(BUSY_YEAR, {
        ...chosen({ reading, surcharge: '15' }),
        payments,
      });
      const { coins, tables } = app.ledger.getState();
      const tab = yearTax(coins, 2025, choicesFor(tables.yearChoices, 2025));
      const { liability } = tab;
      const dues = duesOf(coins, tables, 2025, TODAY);
      const pack = await packOf(app);
      const html = pack['report-2025-26.html'];
      const figures = heading =>
        Object.fromEntries(
          printed(html, heading).map(row => [row[0], row.at(-1)]),
        );
      const inr = amount => formatInr(amount);
      const column = (rows, index) =>
        sumOf(rows, row => decimal(row.at(index)));

      expect(liability.surcharge.gt(0)).toBe(true);
      expect(liability.taxable.eq(tab.otherReading.taxable)).toBe(false);
      expect(dues.net).toEqual(liability.payable);
      expect(figures('From profit to tax')).toMatchObject({
        'Taxable income': inr(liability.taxable),
        'Tax at 30%': inr(liability.tax),
        'Surcharge at 15%': inr(liability.surcharge),
        'Cess at 4%': inr(liability.cess),
        'Less TDS': inr(tab.tds.negated()),
        Payable: inr(liability.payable),
      });
      expect(printed(html, 'Advance tax').map(row => row.slice(3))).toEqual(
        dues.instalments.map(each =>
          [each.due, each.paid, each.interest].map(inr),
        ),
      );
      expect(figures('Balance')).toEqual({
        'Tax after TDS': inr(liability.payable),
        'Interest under section 234C': inr(dues.interest234C),
        'Interest under section 234B': inr(dues.interest234B),
        'Less payments': '−₹2,50,000.50',
        'Still to pay': inr(dues.balance),
      });

      const disposals = rowsOf(pack['disposals-2025-26.csv']).slice(1, -1);
      const receipts = rowsOf(pack['receipts-2025-26.csv']).slice(1, -1);
      expect(inr(column(disposals, -1))).toBe(inr(liability.taxable));
      expect(inr(column(disposals, 7))).toBe(inr(tab.proceeds));
      expect(inr(column(receipts, -1))).toBe(inr(tab.receivedIncome));
      expect(figures('Schedule OS')).toEqual({
        Airdrop: '₹27,001.67',
        'Payment for work': '₹777.77',
        Total: inr(tab.receivedIncome),
      });
      expect(figures('Schedule TDS 2').Total).toBe(inr(tab.tds));
      expect(figures('Schedule IT').Total).toBe(inr(dues.paid));

      const vda = rowsOf(pack['schedule-vda-2025-26.csv']).slice(1);
      const json = JSON.parse(pack['schedule-vda-ITR-2-AY-2026-27.json']);
      const income = column(vda, -1);
      const rupees = formatInr(income, { precision: 'rupees' });
      expect(json.ScheduleVDADtls.map(row => row.IncomeFromVDA)).toEqual(
        vda.map(row => Number(row[5])),
      );
      expect(json.TotIncCapGain).toBe(income.toNumber());
      expect(printed(html, 'Schedule VDA').pop()[1]).toBe(rupees);
      expect(figures('Schedule CG, Table F').Total).toBe(rupees);
      // Cost and consideration each move by half a rupee at most.
      expect(vda).toHaveLength(330);
      vda.forEach((row, index) =>
        expect(decimal(row[5]).minus(disposals[index].at(-1)).abs().lt(1)).toBe(
          true,
        ),
      );

      const alone = async (...args) => (await sent(app, ...args)).text;
      expect(await alone('sendScheduleVda', 2025, 'csv')).toBe(
        pack['schedule-vda-2025-26.csv'],
      );
      expect(html).toContain(
        (await alone('sendReport', 2025, 'html')).split('<main>\n')[1],
      );
      expect(html.indexOf('<h1>Return sheet')).toBeLessThan(
        html.indexOf('<h1>Crypto tax report'),
      );
      expect(rowsOf(pack['trades-to-2026-03-31.csv']).slice(1)).toHaveLength(
        BUSY_YEAR.length - 1,
      );
    },
  );

  test('of sample data says so in every name and title', async () => {
    const app = await appWith([]);
    await app.sample.add();
    const pack = await packOf(app);
    expect(
      Object.keys(pack).filter(name => !name.startsWith('sample-')),
    ).toEqual([]);
    expect(
      pack['sample-report-2025-26.html'].match(/<h1>Sample data/g),
    ).toHaveLength(2);
    expect((await sent(app, 'sendPack', 2025)).name).toMatch(/^sample-/);
  });

  test('claims Form 26AS’s TDS, and warns of receipts above the schedule’s', async () => {
    const printable = async tables =>
      (await packOf(await appWith(SALE, tables)))['report-2025-26.html'];
    const statement = form26as('Zanmai Labs', '230000', '1500');
    const html = await printable(statement);
    expect(printed(html, 'Schedule TDS 2')[0]).toEqual([
      'Zanmai Labs',
      'MUMZ00000A',
      '₹2,30,000.00',
      '₹1,500.00',
    ]);
    expect(html).toContain('The trades record ₹1,990.00 of TDS');
    expect(html).toContain('marked defective');
    expect(
      await printable({
        ...statement,
        ...chosen({ reading: 'feesNotDeducted' }),
      }),
    ).not.toContain('marked defective');
  });

  test.each([
    '=1+1',
    '+1',
    '-1+1',
    '@SUM(A1)',
    '<img src=x>&"a",\n=b',
    '=वज़ीर 🪙',
  ])('keeps %j as text in every file', async typed => {
    const fields = { exchange: typed, symbol: typed, note: typed };
    const app = await appWith(
      [
        trade('2025-05-01 transfer_in 1 ETH 50', {
          ...fields,
          label: 'reward',
        }),
        trade('2025-06-01 transfer_out 0.5 ETH', { ...fields, label: 'lost' }),
        trade('2025-07-01 sell 1 ETH 100', { ...fields, tdsInr: '1' }),
      ],
      {
        ...form26as(typed, '9000', '90'),
        payments: [{ ...payments[0], bsrCode: typed, serialNumber: typed }],
      },
    );
    const files = {
      ...(await packOf(app)),
      'report.csv': (await sent(app, 'sendReport', 2025, 'csv')).text,
    };
    const asCell = typed.startsWith('<') ? typed : `'${typed}`;
    const holding = [];
    for (const [name, text] of Object.entries(files)) {
      if (name.endsWith('.csv')) {
        const cells = rowsOf(text).flat();
        expect(cells.filter(cell => /^[=+@]|^-(?![\d.]+$)/.test(cell))).toEqual(
          [],
        );
        holding.push(
          ...(cells.includes(asCell) ? [name.split(/[-.]/)[0]] : []),
        );
      }
    }
    expect(holding).toEqual(['disposals', 'receipts', 'trades', 'report']);
    const html = files['report-2025-26.html'];
    const unescaped = cell =>
      cell.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
    expect(html).not.toContain('<img');
    expect(unescaped(printed(html, 'Schedule TDS 2')[0][0])).toBe(typed);
    expect(unescaped(printed(html, 'Schedule IT')[0][1])).toBe(typed);
    expect(unescaped(printed(html, 'Disposals')[0][0])).toBe(typed);
  });
});
