import cases from '../fixtures/cases/dues.json';
import { ledgerReport } from '../scripts/report/ledgerReport';
import { booksOf } from './ledger';

export const expectedDues = cases.map(({ expected }) => expected);

export const duesResults = () =>
  cases.map(({ trades, payments, flags: [, today] }) =>
    ledgerReport(booksOf(trades), { payments, today }),
  );
