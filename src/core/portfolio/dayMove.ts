import type { CoinSummary } from '../../models/summary';
import type { Quote } from '../../models/market';
import { moveInr, priceIn } from '../market/quotes';
import { add, percentOf, ZERO, type Decimal } from '../money';

export interface DayMove {
  amount: Decimal;
  percent: number;
}

/** What the last 24 hours did to these coins, over those whose change is known. */
export function dayMove(
  books: readonly CoinSummary[],
  quoteOf: (coinId: string) => Quote | undefined,
): DayMove | null {
  let amount = ZERO;
  let valueNow = ZERO;
  books.forEach(({ coinId, quantity }) => {
    const quote = quoteOf(coinId);
    const price = priceIn(quote);
    const move = moveInr(
      quantity,
      quote?.priceInr ?? null,
      quote?.change24h ?? null,
    );
    if (price && move) {
      amount = add(amount, move);
      valueNow = add(valueNow, quantity.times(price));
    }
  });
  const percent = percentOf(amount, valueNow.minus(amount));
  return percent === null ? null : { amount, percent };
}
