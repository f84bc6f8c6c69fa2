import type { OutsideCheck } from '../../models/checks';
import type { Summaries, TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { tdsChecks } from '../filing/tdsComparison';
import { importChecks } from '../import/checks';

type Ledger = { coins: Summaries; tables: SmallTables };
type Source = (ledger: Ledger, year?: TaxYear) => OutsideCheck[];

const SOURCES: readonly Source[] = [importChecks, tdsChecks];

/** The things to check that no coin's trades show. */
export const outsideChecks: Source = (ledger, year) =>
  SOURCES.flatMap(source => source(ledger, year));
