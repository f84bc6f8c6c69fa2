import Papa from 'papaparse';
import { clockAt, startApp } from '../../jest/app';
import { trade } from '../../jest/ledger';

const OPTIONS = { year: 2025, surcharge: '0', reading: 'feesDeducted' };

async function appWith(put, isPro = true) {
  const app = await startApp({
    isPro,
    clock: clockAt('2026-07-01T00:00:00.000Z'),
  });
  await app.ledger.act((_, commit) => commit({ put }));
  return app;
}

async function shared(format, trades, options = {}) {
  const app = await appWith(trades);
  const outcome = await app.reports.share(format, { ...OPTIONS, ...options });
  expect(outcome.status).toBe('done');
  return app.files.shared[0];
}

const rowsOf = ({ text }) => Papa.parse(text).data;

const SALE = [
  trade('2025-04-02 buy 2 ETH 100000'),
  trade('2025-07-01 sell 1 ETH 200000', { feeInr: '1000', tdsInr: '1990' }),
  trade('2025-08-01 sell 0.5 ETH 60000'),
];

test.each(['html', 'csv'])(
  'a free user’s %s export is blocked',
  async format => {
    const app = await appWith(SALE, false);
    expect(await app.reports.share(format, OPTIONS)).toEqual({
      status: 'blocked',
      limit: 'advancedReport',
    });
    expect(app.files.shared).toEqual([]);
  },
);

test('the CSV steps from realized P&L to the payable amount in plain numbers', async () => {
  const file = await shared('csv', SALE);
  expect(file.name).toBe('hisaab-report-2025-26.csv');
  expect(rowsOf(file)).toEqual(
    expect.arrayContaining([
      ['Realized P&L', '79000.00'],
      ['Add losses back', '20000.00'],
      ['Taxable income', '99000.00'],
      ['Less TDS', '-1990.00'],
      ['Payable', '28898.00'],
      [
        'ETH',
        '2025-04-02',
        'WazirX',
        '2025-08-01',
        'WazirX',
        '0.5',
        '30000.00',
        '0.00',
        '50000.00',
        '-20000.00',
      ],
      [
        'Total',
        '',
        '',
        '',
        '',
        '',
        '230000.00',
        '1000.00',
        '150000.00',
        '79000.00',
      ],
    ]),
  );
});

test('the stricter reading adds the sale fees back as a step', async () => {
  expect(
    rowsOf(await shared('csv', SALE, { reading: 'feesNotDeducted' })),
  ).toEqual(
    expect.arrayContaining([
      ['Add for sale fees not deducted', '1000.00'],
      ['Taxable income', '100000.00'],
      ['Payable', '29210.00'],
    ]),
  );
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
  'an exchange named %s stays text in the CSV',
  async exchange => {
    const cells = rowsOf(
      await shared('csv', [trade('2025-07-01 sell 1 ETH 100', { exchange })]),
    ).flat();
    expect(cells).toContain(`'${exchange}`);
    expect(cells).not.toContain(exchange);
  },
);

test('markup in a name stays text in the HTML', async () => {
  const { text } = await shared('html', [
    trade('2025-07-01 sell 1 ETH 100', { exchange: '<b>A&B</b>' }),
  ]);
  expect(text).toContain('&#60;b&#62;A&#38;B&#60;/b&#62;');
  expect(text).not.toContain('<b>');
});

test('a year before the flat rate says why it has no tax', async () => {
  const { text } = await shared('html', [trade('2021-07-01 sell 1 ETH 100')], {
    year: 2021,
  });
  expect(text).toContain('began on 1 April 2022');
  expect(text).not.toMatch(/Payable|Table F/);
});

test('a year that has not ended says so, and dates its holdings today', async () => {
  const { text } = await shared('html', SALE, { year: 2026 });
  expect(text).toContain('tax year 2026-27');
  expect(text).toContain('The year has not ended');
  expect(text).toContain('Holdings at cost on 1 Jul 2026');
});

test('a share sheet that fails is reported', async () => {
  const app = await appWith(SALE);
  app.files.share = () => Promise.reject(new Error('closed'));
  expect((await app.reports.share('csv', OPTIONS)).status).toBe('failed');
});

test('the file says that a CoinDCX file may be missing, until the user denies it', async () => {
  const app = await appWith(SALE);
  const batch = {
    id: 'b',
    exchangePreset: 'coindcx-orders',
    fileName: 'orders.csv',
    importedAt: '2026-01-01T00:00:00.000Z',
    rowCount: 3,
    skippedCount: 0,
    status: 'active',
  };
  await app.ledger.act((_, commit) => commit({ putBatches: [batch] }));
  await app.reports.share('html', OPTIONS);
  await app.imports.dismissGap();
  await app.reports.share('html', OPTIONS);
  expect(
    app.files.shared.map(({ text }) => text.includes('Without Insta History')),
  ).toEqual([true, false]);
});
