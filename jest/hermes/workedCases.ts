import cases from '../../fixtures/cases/ledgers.json';
import { ledgerReport } from '../../scripts/report/ledgerReport';
import { booksOf } from '../ledger';

console.log(
  JSON.stringify(cases.map(({ trades }) => ledgerReport(booksOf(trades)))),
);
