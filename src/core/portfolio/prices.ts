import type { QuotesByCoin } from '../../models/market';
import type { OwnPrice } from '../../models/tables';
import { priceIn } from '../market/quotes';
import { decimal } from '../money';

/** The prices in force: a live one replaces the user's own. */
export function pricesFrom(
  byCoin: QuotesByCoin,
  ownPrices: readonly OwnPrice[],
) {
  const quoteOf = (coinId: string) => byCoin.get(coinId)?.quote ?? undefined;
  const ownPriceOf = (coinId: string) =>
    quoteOf(coinId)?.priceInr
      ? undefined
      : ownPrices.find(({ id }) => id === coinId);
  function priceOf(coinId: string) {
    const own = ownPriceOf(coinId);
    return own ? decimal(own.priceInr) : priceIn(quoteOf(coinId));
  }
  return { quoteOf, ownPriceOf, priceOf };
}
