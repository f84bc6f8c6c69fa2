import type { Books, TaxYear } from '../../models/book';
import type { Summaries } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { choicesFor, yearTax, type YearTax } from '../tax';

/** What reports are made from. The books are those of the coins that the year needs. */
export interface ReportLedger {
  coins: Summaries;
  tables: SmallTables;
  books: Books;
}

/** The Tax tab's own figures, under the year's choices. */
export const totalsOf = (
  { coins, tables }: ReportLedger,
  year: TaxYear,
): YearTax => yearTax(coins, year, choicesFor(tables.yearChoices, year));
