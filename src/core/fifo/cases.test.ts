import cases from '../../../fixtures/cases/ledgers.json';
import { booksOf } from '../../../jest/ledger';
import { ledgerReport } from '../../../scripts/report/ledgerReport';

test.each(cases.map(worked => [worked.name, worked]))(
  '%s',
  (_, { trades, expected }) => {
    expect(ledgerReport(booksOf(trades))).toEqual(expected);
  },
);
