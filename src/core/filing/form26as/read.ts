import type { Deductor } from '../../../models/filing';
import type { TaxYear } from '../../../models/summary';
import { quarterEnds } from '../../calendar';
import { entryOf } from '../../collections';
import { add, ZERO } from '../../money';
import { eachOf, stage, type Work } from '../../work';
import { QUARTERS, type SalesAndTds } from '../tdsComparison';
import { cryptoEntries, isCredit, type Entry } from './entries';
import { MAX_STATEMENT_BYTES, StatementRefused } from './refusal';
import { rowOf } from './rows';
import { Tables } from './tables';

export interface Statement {
  deductors: Deductor[];
  /** Rows whose booking is not final. They are shown once, and not kept. */
  uncredited: Entry[];
}

type Sums = Pick<Entry, 'name' | 'tan'> & { quarters: SalesAndTds[] };

function* tablesOf(text: string, year: TaxYear): Work<Tables> {
  if (text.length > MAX_STATEMENT_BYTES) {
    throw new StatementRefused({ reason: 'tooLarge' });
  }
  const tables = new Tables();
  yield* eachOf(text.split(/\r\n?|\n/), (line, index) =>
    tables.add(rowOf(line, index + 1)),
  );
  if (!tables.isForm) {
    const reason = text.startsWith('%PDF') ? 'pdf' : 'notTheText';
    throw new StatementRefused({ reason });
  }
  if (tables.year === undefined) {
    throw new StatementRefused({ reason: 'noYear' });
  }
  if (tables.year !== year) {
    throw new StatementRefused({ reason: 'otherYear', year: tables.year });
  }
  return tables;
}

/** Reads the text download of Form 26AS, or of Form 168. Throws StatementRefused. */
export function* readStatement(text: string, year: TaxYear): Work<Statement> {
  const { groups } = yield* stage(tablesOf(text, year), 0, 0.5);
  const ends = quarterEnds(year);
  const byDeductor = new Map<string, Sums>();
  const uncredited: Entry[] = [];

  function count(entry: Entry) {
    const { name, tan, date } = entry;
    if (!isCredit(entry.status)) {
      uncredited.push(entry);
      return;
    }
    const { quarters } = entryOf(byDeductor, tan ?? name, () => ({
      name,
      tan,
      quarters: QUARTERS.map(() => ({ value: ZERO, tds: ZERO })),
    }));
    const sums = quarters[ends.findIndex(end => date < end)]!;
    sums.value = add(sums.value, entry.value);
    sums.tds = add(sums.tds, entry.tds);
  }

  const rows = groups.reduce((sum, group) => sum + group.rows.length, 0);
  let rowsRead = 0;
  const progress = () => 0.5 + rowsRead / (2 * rows);
  for (const group of groups) {
    const from = progress();
    rowsRead += group.rows.length;
    yield* stage(cryptoEntries(group, year, count), from, progress());
  }
  return {
    deductors: Array.from(byDeductor.values(), ({ name, tan, quarters }) => ({
      name,
      tan,
      periods: quarters.map(({ value, tds }) => ({
        valueInr: value.toFixed(),
        tdsInr: tds.toFixed(),
      })),
    })),
    uncredited,
  };
}
