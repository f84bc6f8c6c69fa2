import type { OutsideCheck } from '../../models/checks';
import type { Summaries, TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { tdsChecks } from '../filing/tdsComparison';

type Ledger = { coins: Summaries; tables: SmallTables };
type Source = (ledger: Ledger, year?: TaxYear) => OutsideCheck[];

const SOURCES: readonly Source[] = [tdsChecks];

/** The things to check that no coin's trades show. */
export const outsideChecks: Source = (ledger, year) =>
  SOURCES.flatMap(source => source(ledger, year));
