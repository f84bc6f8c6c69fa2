import type { CoinBook, Disposal, Lot, YearTotals } from '../../models/book';
import type { CoinSummary, Summaries } from '../../models/summary';
import type { Trade, TradeFields } from '../../models/trade';
import { hasUnknownCost, openBooks, realizedOf, trySale } from '../fifo';
import {
  add,
  decimal,
  roundToPaise,
  subtract,
  ZERO,
  type Decimal,
} from '../money';
import { manualTrade, validateTrade, type TradeErrors } from '../trades';
import type { Work } from '../work';
import { liabilityOn } from './liability';
import { surchargeRateOf, type YearTax } from './yearTax';

export type PlannedSale = Pick<
  TradeFields,
  'coinId' | 'symbol' | 'quantity' | 'priceInr'
>;

/** What sales with no fee would add to a year, and what they would leave. */
export interface SaleResult {
  value: Decimal;
  gain: Decimal;
  taxable: Decimal;
  tax: Decimal;
  surcharge: Decimal;
  cess: Decimal;
  levy: Decimal;
  tds: Decimal;
  netProceeds: Decimal;
  leftAfterTax: Decimal;
}

export interface Simulation extends SaleResult {
  disposals: readonly Disposal[];
  isOversold: boolean;
  /** It uses a lot whose cost is a guess. */
  usesUnknownCost: boolean;
}

export const HOLDING_PARTS = ['quarter', 'half', 'all'] as const;
const FRACTIONS = { quarter: '0.25', half: '0.5', all: '1' };

export const partOf = (held: Decimal, part: keyof typeof FRACTIONS): string =>
  held.times(decimal(FRACTIONS[part])).toFixed();

/** By cost, which is known offline. */
export const largestHolding = (coins: Summaries): CoinSummary | undefined =>
  openBooks(coins).sort((a, b) => b.cost.comparedTo(a.cost))[0];

/** Tax is rounded once for the year, so the sales' part is a difference. */
function addedTax({ rules, liability, choices }: YearTax, gains: Decimal) {
  if (!rules || !liability || gains.isZero()) {
    return { tax: ZERO, surcharge: ZERO, cess: ZERO, levy: ZERO };
  }
  const after = liabilityOn(
    add(liability.taxable, gains),
    ZERO,
    rules,
    surchargeRateOf(choices),
  );
  return {
    tax: subtract(after.tax, liability.tax),
    surcharge: subtract(after.surcharge, liability.surcharge),
    cess: subtract(after.cess, liability.cess),
    levy: subtract(after.levy, liability.levy),
  };
}

export function saleResult(year: YearTax, sold: YearTotals): SaleResult {
  const value = sold.proceeds;
  const added = addedTax(year, sold.gains);
  const tds = roundToPaise(value.times(year.rules?.tdsRate ?? ZERO));
  return {
    ...added,
    value,
    gain: realizedOf(sold),
    taxable: sold.gains,
    tds,
    netProceeds: subtract(value, tds),
    leftAfterTax: subtract(value, added.levy),
  };
}

/** An unsaved sale of all that is held of a coin. */
export const saleOfAll = (book: CoinBook, price: Decimal): Trade => ({
  ...book.lots[0]!.trade,
  type: 'sell',
  label: undefined,
  quantity: book.quantity.toFixed(),
  priceInr: price.toFixed(),
  feeInr: '0',
});

/** What saving this sale of these lots now would add to the year. */
export function* simulateSale(
  year: YearTax,
  lots: readonly Lot[],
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
  if (errors) {
    return { errors };
  }
  const sold = yield* trySale(lots, manualTrade(fields, 'unsaved', now));
  const { disposals } = sold;
  return {
    simulation: {
      ...saleResult(year, sold),
      disposals,
      isOversold: disposals.some(({ lot }) => !lot),
      usesUnknownCost: disposals.some(each => each.lot && hasUnknownCost(each)),
    },
  };
}
