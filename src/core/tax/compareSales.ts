import type { Books, CoinBook } from '../../models/book';
import { compareText } from '../collections';
import { isHeld } from '../entitlements';
import { GrowingSale, type SalePart } from '../fifo';
import { decimal, isAboveZero, quotient, type Decimal } from '../money';
import { repeat, stagesOf, type Work } from '../work';
import { saleOfAll, saleResult, type SaleResult } from './simulate';
import type { YearTax } from './yearTax';

export interface ComparedSale extends SaleResult {
  coinId: string;
  symbol: string;
  price: Decimal;
  held: Decimal;
  quantity: Decimal;
  /** If not, the sale is of all that is held. */
  reaches: boolean;
  usesUnknownCost: boolean;
}

export interface Comparison {
  target: Decimal;
  sales: ComparedSale[];
  /** The tickers that were left out for want of a price. */
  unpriced: string[];
}

/**
 * The power of ten that is worth from 10 paise to ₹1. A smaller step could
 * leave less than the one before it, as each figure is rounded to the paisa.
 */
export const quantityStep = (price: Decimal): Decimal =>
  decimal(`1e${-1 - price.e}`);

function* smallestSale(
  year: YearTax,
  book: CoinBook,
  price: Decimal,
  target: Decimal,
): Work<SalePart> {
  const sale = new GrowingSale(book.lots, saleOfAll(book, price));
  const leftBy = (part: SalePart) => saleResult(year, part.totals).leftAfterTax;
  const reaches = (part: SalePart) =>
    part.totals.proceeds.gte(target) && leftBy(part).gte(target);

  let short = sale.soFar;
  yield* repeat(
    () => {
      short = sale.soFar;
      return sale.grow() && !reaches(sale.soFar);
    },
    () => sale.usedUp,
  );
  const enough = sale.soFar;
  if (enough === short) {
    return enough;
  }

  // Within one lot, what is left grows in a straight line but for rounding.
  const step = quantityStep(price);
  const leftByShort = leftBy(short);
  const guess = short.quantity.plus(
    quotient(
      enough.quantity.minus(short.quantity).times(target.minus(leftByShort)),
      leftBy(enough).minus(leftByShort),
      step.decimalPlaces() + 1,
    ),
  );
  const saleOf = (quantity: Decimal) =>
    sale.of(quantity.lt(book.quantity) ? quantity : book.quantity);
  let less = guess.divToInt(step).times(step);
  while (isAboveZero(less) && reaches(saleOf(less))) {
    less = less.minus(step);
  }
  for (;;) {
    less = less.plus(step);
    const part = saleOf(less);
    if (less.gte(book.quantity) || reaches(part)) {
      return part;
    }
  }
}

const ORDERS = {
  tax: (a: ComparedSale, b: ComparedSale) => a.levy.comparedTo(b.levy),
  gain: (a: ComparedSale, b: ComparedSale) => a.gain.comparedTo(b.gain),
  name: (a: ComparedSale, b: ComparedSale) => compareText(a.symbol, b.symbol),
};

export type SaleOrder = keyof typeof ORDERS;
export const SALE_ORDERS = Object.keys(ORDERS) as SaleOrder[];

/** Coins that cannot reach the amount come last, the nearest first. */
export const sortSales = (sales: readonly ComparedSale[], order: SaleOrder) =>
  sales
    .slice()
    .sort(
      (a, b) =>
        Number(b.reaches) - Number(a.reaches) ||
        (a.reaches
          ? ORDERS[order](a, b)
          : b.leftAfterTax.comparedTo(a.leftAfterTax)) ||
        ORDERS.gain(a, b) ||
        compareText(a.coinId, b.coinId),
    );

/** For each held coin, the smallest sale that leaves `target`, which is above 0, after tax. */
export function* compareSales(
  year: YearTax,
  books: Books,
  priceOf: (coinId: string) => Decimal | null,
  target: Decimal,
): Work<Comparison> {
  const held = Array.from(books.values()).filter(isHeld);
  const stage = stagesOf(held.map(book => book.lots.length));
  const sales: ComparedSale[] = [];
  const unpriced: string[] = [];
  for (const [index, book] of held.entries()) {
    const { coinId, symbol } = book;
    const price = priceOf(coinId);
    if (!price || price.isZero()) {
      unpriced.push(symbol);
      continue;
    }
    const { quantity, totals, usesUnknownCost } = yield* stage(
      index,
      smallestSale(year, book, price, target),
    );
    const result = saleResult(year, totals);
    sales.push({
      ...result,
      coinId,
      symbol,
      price,
      held: book.quantity,
      quantity,
      reaches: result.leftAfterTax.gte(target),
      usesUnknownCost,
    });
  }
  return { target, sales: sortSales(sales, 'tax'), unpriced };
}
