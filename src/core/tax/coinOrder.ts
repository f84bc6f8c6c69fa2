import { coinName } from '../coins';
import { compareText } from '../collections';
import { costOf } from '../fifo';
import { ZERO, type Decimal } from '../money';
import type { CoinTax } from './yearTax';

export const COIN_ORDERS = [
  'tax',
  'gains',
  'losses',
  'proceeds',
  'cost',
  'tds',
  'sales',
  'name',
] as const;
export type CoinOrder = (typeof COIN_ORDERS)[number];
export type AmountColumn = Exclude<CoinOrder, 'sales' | 'name'> | 'saleFees';

export const amountIn = (coin: CoinTax, column: AmountColumn): Decimal | null =>
  column === 'cost' ? costOf(coin) : coin[column];

/** Largest first, and names from A. */
export function sortCoins(
  coins: readonly CoinTax[],
  order: CoinOrder,
): CoinTax[] {
  const bySize = (a: CoinTax, b: CoinTax) => {
    if (order === 'name') {
      return 0;
    }
    return order === 'sales'
      ? b.sales - a.sales
      : (amountIn(b, order) ?? ZERO).comparedTo(amountIn(a, order) ?? ZERO);
  };
  const nameOf = (coin: CoinTax) => coinName(coin).toLowerCase();
  return coins
    .slice()
    .sort((a, b) => bySize(a, b) || compareText(nameOf(a), nameOf(b)));
}
