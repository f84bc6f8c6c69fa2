import type { Trade } from '../../models/trade';
import { KNOWN_COINS, unlistedCoinId } from '../coins';
import { decimal } from '../money';
import type { CoinAmount, Fill } from './types';

const LUNA_RELAUNCH = '2022-05-28T00:00:00.000Z';
const BTT_SPLIT = '2022-01-12T00:00:00.000Z';
const NEW_BTT = 'BTTC';
const THOUSAND = decimal('1000');
const THOUSANDTH = decimal('0.001');

const bundled = new Map(
  KNOWN_COINS.flatMap(coin =>
    [coin.ticker, ...(coin.aliases ?? [])].map(
      ticker => [ticker, coin] as const,
    ),
  ),
);

const currentTicker = (ticker: string) => bundled.get(ticker)?.ticker ?? ticker;

/**
 * An old BTT is 1,000 of today's. The result takes the new token's other
 * ticker, so that an export of it is not multiplied again.
 */
export function inTodaysUnits(fill: Fill): Fill {
  if (fill.base !== 'BTT' || fill.executedAt >= BTT_SPLIT) {
    return fill;
  }
  const converted = (charge?: CoinAmount) =>
    charge?.ticker === 'BTT'
      ? { ticker: NEW_BTT, amount: charge.amount.times(THOUSAND) }
      : charge;
  return {
    ...fill,
    base: NEW_BTT,
    quantity: fill.quantity.times(THOUSAND),
    price: fill.price.times(THOUSANDTH),
    fee: converted(fill.fee),
    tds: converted(fill.tds),
  };
}

/** Finds a ticker's coin, such that one coin never becomes two. */
export class Tickers {
  private readonly inLedger = new Map<string, string>();

  constructor(private readonly links: Record<string, string> = {}) {}

  learn({ symbol, coinId }: Trade): void {
    this.inLedger.set(currentTicker(symbol.toUpperCase()), coinId);
  }

  isNew(ticker: string): boolean {
    return !bundled.has(ticker) && !this.inLedger.has(ticker);
  }

  coinId(ticker: string, at: string): string {
    if (ticker === 'LUNA') {
      return at < LUNA_RELAUNCH ? 'terra-luna' : 'terra-luna-2';
    }
    return (
      this.inLedger.get(currentTicker(ticker)) ??
      bundled.get(ticker)?.id ??
      this.links[ticker] ??
      unlistedCoinId(ticker)
    );
  }
}
