import type { TaxYear } from '../../../models/summary';
import { taxYearOf } from '../../calendar';
import { add, ZERO, type Decimal } from '../../money';
import { eachOf, type Work } from '../../work';
import { TAN } from '../deductors';
import { StatementRefused } from './refusal';
import type { Group } from './tables';

const P2P_BUYERS = 'P2P buyers';

// Form 168 has codes where Form 26AS has sections.
const CRYPTO_SECTION = /\b(?:194 ?S|103[678])\b/i;

/** One row of TDS on crypto. */
export interface Entry {
  name: string;
  tan?: string;
  /** An instant on that date. */
  date: string;
  status: string;
  value: Decimal;
  tds: Decimal;
}

/** Only a final booking is credit. */
export const isCredit = (status: string): boolean => status === 'F';

function deductorOf({ header, summary }: Group): Pick<Entry, 'name' | 'tan'> {
  if (header.has('pan')) {
    return { name: P2P_BUYERS };
  }
  const tan = header.text(summary, 'tan').toUpperCase();
  if (!TAN.test(tan)) {
    throw new StatementRefused({ reason: 'badRow', line: summary.line });
  }
  return { name: header.text(summary, 'name'), tan };
}

/** Visits a deductor's rows for crypto, and refuses a group that has lost rows. */
export function* cryptoEntries(
  group: Group,
  year: TaxYear,
  visit: (entry: Entry) => void,
): Work<void> {
  const { header: outer, summary, rows } = group;
  const isCrypto = ({ header, row }: Group['rows'][number]) =>
    CRYPTO_SECTION.test(header.text(row, 'section'));
  if (rows.length > 0 && !rows.some(isCrypto)) {
    return;
  }
  const { name, tan } = deductorOf(group);
  // A buyer's summary is one purchase, and its rows are the deposits for it.
  let purchase = outer.has('pan') ? outer.amount(summary, 'value') : undefined;
  let listed = ZERO;
  let credited = ZERO;

  yield* eachOf(rows, each => {
    const { header, row } = each;
    const tds = header.amount(row, 'tds');
    const status = header.text(row, 'status').toUpperCase();
    listed = add(listed, tds);
    credited = isCredit(status) ? add(credited, tds) : credited;
    if (!isCrypto(each)) {
      return;
    }
    const date = purchase ? outer.date(summary) : header.date(row);
    if (taxYearOf(date) !== year) {
      const { line } = purchase ? summary : row;
      throw new StatementRefused({ reason: 'outsideYear', line });
    }
    const value = purchase ?? header.amount(row, 'value');
    visit({ name, tan, date, status, value, tds });
    if (purchase && isCredit(status)) {
      purchase = ZERO;
    }
  });

  // No real file has shown whether the total counts rows that are not final.
  const total = outer.amount(summary, 'tds');
  if (!total.eq(listed) && !total.eq(credited)) {
    throw new StatementRefused({ reason: 'incomplete', line: summary.line });
  }
}
