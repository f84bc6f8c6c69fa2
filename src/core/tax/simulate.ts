import type { Books, CoinBook, Disposal } from '../../models/book';
import type { TradeFields } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { openBooks, realizedOf, trySale } from '../fifo';
import { add, decimal, roundToPaise, ZERO, type Decimal } from '../money';
import { manualTrade, validateTrade, type TradeErrors } from '../trades';
import type { Work } from '../work';
import { liabilityOn } from './liability';
import { yearTax } from './yearTax';

export type PlannedSale = Pick<
  TradeFields,
  'coinId' | 'symbol' | 'quantity' | 'priceInr'
>;

export interface Simulation {
  disposals: readonly Disposal[];
  isOversold: boolean;
  value: Decimal;
  gain: Decimal;
  taxable: Decimal;
  tax: Decimal;
  cess: Decimal;
  tds: Decimal;
  netProceeds: Decimal;
  leftAfterTax: Decimal;
}

export const HOLDING_PARTS = ['quarter', 'half', 'all'] as const;
const FRACTIONS = { quarter: '0.25', half: '0.5', all: '1' };

export const partOf = (held: Decimal, part: keyof typeof FRACTIONS): string =>
  held.times(decimal(FRACTIONS[part])).toFixed();

/** By cost, which is known offline. */
export const largestHolding = (books: Books): CoinBook | undefined =>
  openBooks(books).sort((a, b) => b.cost.comparedTo(a.cost))[0];

/** What saving this sale now would add to the year. */
export function* simulateSale(
  books: Books,
  planned: PlannedSale,
  now: string,
): Work<{ simulation?: Simulation; errors?: TradeErrors }> {
  const { fields, errors } = validateTrade(
    {
      ...planned,
      type: 'sell',
      exchange: '',
      executedAt: now,
      feeInr: '0',
      tdsInr: '0',
    },
    now,
  );
  const { rules, liability: before } = yearTax(books, taxYearOf(now));
  if (errors || !rules || !before) {
    return { errors };
  }
  const totals = yield* trySale(
    books.get(fields.coinId)?.lots ?? [],
    manualTrade(fields, 'unsaved', now),
  );
  const { disposals } = totals;
  // Tax is rounded once for the year, so the sale's part is a difference.
  const after = liabilityOn(add(before.taxable, totals.gains), ZERO, rules);
  const tax = after.tax.minus(before.tax);
  const cess = after.cess.minus(before.cess);
  const value = totals.proceeds;
  const tds = roundToPaise(value.times(rules.tdsRate));
  return {
    simulation: {
      disposals,
      isOversold: disposals.some(({ lot }) => !lot),
      value,
      gain: realizedOf(totals),
      taxable: totals.gains,
      tax,
      cess,
      tds,
      netProceeds: value.minus(tds),
      leftAfterTax: value.minus(tax).minus(cess),
    },
  };
}
