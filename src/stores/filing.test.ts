import { clockAt, startApp } from '../../jest/app';
import { trade } from '../../jest/ledger';
import { changedFigures, shouldAskSurcharge } from '../core/filing';
import { choicesFor, yearTax } from '../core/tax';

const PAYMENT = { taxYear: 2025, paidOn: '2025-12-15', amountInr: '20000' };
const SALE = trade('2025-07-01 sell 1 ETH 250000.6', {
  feeInr: '500',
  tdsInr: '2495',
});

async function start() {
  const app = await startApp({ clock: clockAt('2026-07-20T06:00:00.000Z') });
  const trades = [trade('2025-05-01 buy 2 ETH 100000.4'), SALE];
  await app.ledger.change({ put: { trades } });
  const tables = () => app.ledger.getState().tables;
  return {
    ...app,
    tables,
    choicesIn: year => choicesFor(tables().yearChoices, year),
    changes: async () =>
      changedFigures(
        tables().filedReturns[0],
        await app.ledger.act(turn => app.filing.figuresOf(turn, 2025)),
      ),
  };
}

test('choices are kept one by one, and later years start from them', async () => {
  const { filing, ledger, choicesIn } = await start();
  await filing.choose(2025, { surcharge: '10' });
  await filing.choose(2025, { form: 'itr3' });
  await filing.choose(2026, { surcharge: '0' });
  await ledger.open();
  expect(choicesIn(2024)).toMatchObject({ form: 'itr2', surcharge: '0' });
  expect(choicesIn(2025)).toMatchObject({ form: 'itr3', surcharge: '10' });
  expect(choicesIn(2027)).toMatchObject({ form: 'itr3', surcharge: '0' });
});

test('an earlier year’s choice leaves a filed year as it was', async () => {
  const { filing, choicesIn, changes } = await start();
  await filing.markFiled(2025, '2026-07-20');
  await filing.choose(2023, { surcharge: '15' });
  expect(choicesIn(2024).surcharge).toBe('15');
  expect(await changes()).toEqual([]);
});

test('surcharge is asked about above ₹50 lakh, until the year has an answer', async () => {
  const { filing, ledger, tables, choicesIn } = await start();
  const asks = () =>
    shouldAskSurcharge(
      yearTax(ledger.getState().coins, 2025, choicesIn(2025)),
      tables().yearChoices,
    );
  await filing.choose(2024, { surcharge: '0' });
  expect(asks()).toBe(false);
  await ledger.change({
    put: { trades: [trade('2025-08-01 sell 1 ETH 5000000')] },
  });
  expect(asks()).toBe(true);
  await filing.choose(2025, { surcharge: '0' });
  expect(asks()).toBe(false);
});

test('a payment is added as typed, edited, deleted and brought back', async () => {
  const { filing, ledger, tables } = await start();
  await filing.savePayment({
    ...PAYMENT,
    amountInr: '₹1,20,000/-',
    bsrCode: ' 051 0308',
    serialNumber: '',
  });
  const [{ id }] = tables().payments;
  expect(tables().payments).toEqual([
    { ...PAYMENT, id, amountInr: '120000', bsrCode: '0510308' },
  ]);
  await filing.savePayment(PAYMENT, id);
  const { value: undo } = await filing.removePayment(id);
  expect(tables().payments).toEqual([]);
  await ledger.undo(undo);
  await ledger.open();
  expect(tables().payments).toEqual([{ ...PAYMENT, id }]);
});

test.each([
  ['amountInr', '', 'required'],
  ['amountInr', '0.00', 'zero'],
  ['amountInr', '-5', 'negative'],
  ['amountInr', '20.000,5', 'ambiguousComma'],
  ['amountInr', '10.005', 'belowAPaisa'],
  ['paidOn', '', 'notADate'],
  ['paidOn', '2026-02-30', 'notADate'],
  ['paidOn', '2025-03-31', 'tooEarly'],
  ['paidOn', '2026-07-21', 'future'],
  ['bsrCode', '12345', 'notBsrCode'],
  ['serialNumber', '123456', 'notSerialNumber'],
])('a payment’s %s cannot be “%s”', async (field, typed, error) => {
  const { filing, tables } = await start();
  expect(await filing.savePayment({ ...PAYMENT, [field]: typed })).toEqual({
    status: 'invalid',
    errors: { [field]: error },
  });
  expect(tables().payments).toEqual([]);
});

test('a filed year keeps its figures, and shows which have moved', async () => {
  const { filing, ledger, tables, changes } = await start();
  await filing.markFiled(2025, '2026-07-19');
  expect(tables().filedReturns).toEqual([
    {
      id: '2025',
      filedOn: '2026-07-19',
      taxableInr: '149500.2',
      taxInr: '46644.06',
      tdsInr: '2495',
      vdaIncomeInr: '149501',
    },
  ]);
  expect(await changes()).toEqual([]);
  await ledger.change({ put: { trades: [{ ...SALE, tdsInr: '2400' }] } });
  expect(await changes()).toEqual(['tdsInr']);
  await filing.choose(2025, { reading: 'feesNotDeducted' });
  expect(await changes()).toHaveLength(4);
  await filing.markUnfiled(2025);
  expect(tables().filedReturns).toEqual([]);
});

test.each([
  [2025, '2026-03-31', 'tooEarly'],
  [2025, '2026-07-21', 'future'],
  [2026, '2026-07-20', 'tooEarly'],
])('%i cannot have been filed on %s', async (year, date, error) => {
  const { filing } = await start();
  expect((await filing.markFiled(year, date)).errors).toEqual({
    filedOn: error,
  });
});
