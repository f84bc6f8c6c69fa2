import type { OutsideCheck } from '../../models/checks';
import type { Deductor, TdsStatement } from '../../models/filing';
import type { Summaries, TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { compareText, entryOf } from '../collections';
import { exchangeNames } from '../fifo';
import { decimal, sumOf, type Decimal } from '../money';
import { exchangeKey } from '../trades';

export const QUARTERS = [0, 1, 2, 3] as const;

const AGREES_UNDER = decimal('10');
// TDS began on 1 July 2022, so no exchange reported the quarter before.
const FIRST_YEAR_OF_TDS = 2022;

export interface SalesAndTds {
  value: Decimal;
  tds: Decimal;
}

export interface Compared {
  reported: SalesAndTds;
  recorded: SalesAndTds;
  /** The form's TDS less the ledger's. */
  difference: Decimal;
  verdict: 'agrees' | 'more' | 'less';
}

export interface ExchangeComparison extends Compared {
  key: string;
  /** The exchange, or else the deductor's name. */
  name: string;
  deductors: Deductor[];
  /** From April; none when a total was typed. */
  quarters: Compared[];
}

const sum = (parts: readonly SalesAndTds[]): SalesAndTds => ({
  value: sumOf(parts, ({ value }) => value),
  tds: sumOf(parts, ({ tds }) => tds),
});

const periodsOf = ({ periods }: Deductor): SalesAndTds[] =>
  periods.map(({ valueInr, tdsInr }) => ({
    value: decimal(valueInr),
    tds: decimal(tdsInr),
  }));

/** A file gives quarters, and typing only the year's totals. */
export const hasQuarters = ({ periods }: Deductor): boolean =>
  periods.length === QUARTERS.length;

/** The year's receipts and TDS that these deductors reported. */
export const reportedBy = (deductors: readonly Deductor[]): SalesAndTds =>
  sum(deductors.flatMap(periodsOf));

function compare(reported: SalesAndTds, recorded: SalesAndTds): Compared {
  const difference = reported.tds.minus(recorded.tds);
  const gap = difference.abs();
  const agrees = gap.lt(AGREES_UNDER) || gap.times(100).lt(reported.tds);
  const side = difference.isPositive() ? 'more' : 'less';
  return { reported, recorded, difference, verdict: agrees ? 'agrees' : side };
}

/** Each exchange with TDS in the form or the ledger, the largest difference first. */
export function compareTds(
  coins: Summaries,
  { id, deductors }: TdsStatement,
): ExchangeComparison[] {
  const year = Number(id);
  const names = exchangeNames(coins);
  const sales = Array.from(coins.values())
    .flatMap(coin => coin.years.get(year)?.quarters ?? [])
    .filter(
      ({ quarter, tds }) =>
        year > FIRST_YEAR_OF_TDS || quarter > 0 || !tds.isZero(),
    );
  const byKey = new Map<string, Deductor[]>();
  deductors.forEach(each =>
    entryOf(byKey, exchangeKey(each.exchange ?? each.name), () => []).push(
      each,
    ),
  );
  sales
    .filter(({ tds }) => !tds.isZero())
    .forEach(each => entryOf(byKey, each.exchangeKey, () => []));

  return Array.from(byKey, ([key, its]): ExchangeComparison => {
    const itsSales = sales.filter(each => each.exchangeKey === key);
    return {
      ...compare(reportedBy(its), sum(itsSales)),
      key,
      name: names.get(key) ?? its[0]!.exchange ?? its[0]!.name,
      deductors: its,
      quarters: (its.every(hasQuarters) ? [...QUARTERS] : []).map(quarter =>
        compare(
          sum(its.map(each => periodsOf(each)[quarter]!)),
          sum(itsSales.filter(each => each.quarter === quarter)),
        ),
      ),
    };
  }).sort(
    (a, b) =>
      b.difference.abs().cmp(a.difference.abs()) || compareText(a.key, b.key),
  );
}

/** Its TDS may be in the ledger under an exchange that the user has yet to name. */
export const isUnmatched = ({
  verdict,
  deductors,
}: ExchangeComparison): boolean =>
  verdict === 'more' && deductors.every(({ exchange }) => !exchange);

/** More TDS in the form than in the ledger means that sales are missing. */
export const tdsChecks = (
  { coins, tables }: { coins: Summaries; tables: SmallTables },
  year?: TaxYear,
): OutsideCheck[] =>
  tables.tdsStatements
    .filter(({ id }) => year === undefined || Number(id) === year)
    .flatMap(statement =>
      compareTds(coins, statement)
        .filter(({ verdict }) => verdict === 'more')
        .map(({ key, name, difference }) => ({
          // Another difference is another thing to check.
          id: `26as:${statement.id}:${key}:${difference.toFixed()}`,
          kind: 'tds_in_26as' as const,
          year: Number(statement.id),
          exchange: name,
          excessInr: difference,
        })),
    );
