import type { TickerLink } from '../../models/imports';
import type { Summaries } from '../../models/summary';
import { MINUTE_MS, toEpochMs } from '../calendar';
import { isUnlisted, KNOWN_COINS, unlistedCoinId } from '../coins';
import { entryOf } from '../collections';
import { decimal } from '../money';
import type { CoinAmount, Fill } from './reading/types';

const LUNA_RELAUNCH = toEpochMs('2022-05-28T00:00:00.000Z') / MINUTE_MS;
const BTT_SPLIT = '2022-01-12T00:00:00.000Z';

const bundled = new Map(
  KNOWN_COINS.flatMap(coin =>
    [coin.ticker, ...(coin.aliases ?? [])].map(
      ticker => [ticker, coin] as const,
    ),
  ),
);

/** The one ticker that a coin's former names come to. */
export const currentTicker = (ticker: string): string =>
  bundled.get(ticker)?.ticker ?? ticker;

/** The same at a minute since 1970: the first LUNA is today's LUNC. */
export const tickerAt = (ticker: string, minute: number): string =>
  ticker === 'LUNA' && minute < LUNA_RELAUNCH ? 'LUNC' : currentTicker(ticker);

export const namesOf = (ticker: string): string[] => {
  const coin = bundled.get(ticker);
  return coin ? [coin.ticker, ...(coin.aliases ?? [])] : [ticker];
};

/**
 * An old BTT is 1,000 of today's. The result takes the new token's other
 * ticker, so that reading it again does not multiply it again.
 */
export function inTodaysUnits(fill: Fill): Fill {
  if (fill.time.at >= BTT_SPLIT || fill.exported) {
    return fill;
  }
  const renamed = (ticker: string) => (ticker === 'BTT' ? 'BTTC' : ticker);
  const scaled = (amount: string, ticker: string, by = '1000') =>
    ticker === 'BTT' ? decimal(amount).times(by).toFixed() : amount;
  const converted = ({ ticker, amount }: CoinAmount) => ({
    ticker: renamed(ticker),
    amount: scaled(amount, ticker),
  });
  const { base, quote, price, total, rate, fees, alsoGiven = [] } = fill;
  const others = [...fees, ...alsoGiven].map(({ ticker }) => ticker);
  return [base, quote, ...others].includes('BTT')
    ? {
        ...fill,
        base: renamed(base),
        quote: renamed(quote),
        quantity: scaled(fill.quantity, base),
        price: price && scaled(scaled(price, base, '0.001'), quote),
        total: total && scaled(total, quote),
        fees: fees.map(converted),
        alsoGiven: fill.alsoGiven?.map(converted),
        rate: rate && {
          ...rate,
          ticker: renamed(rate.ticker),
          price: scaled(rate.price, rate.ticker, '0.001'),
        },
      }
    : fill;
}

/** How many imported trades have a ticker as a coin. */
export interface TickerUse {
  symbol: string;
  coinId: string;
  trades: number;
}

/** Finds a ticker's coin, such that one coin never becomes two. */
export class Tickers {
  private readonly inLedger = new Map<string, string[]>();
  private readonly imported = new Map<string, TickerUse>();
  private readonly linked: Map<string, string>;
  private readonly found = new Map<string, string>();

  constructor(
    private readonly coins: Summaries,
    links: readonly TickerLink[],
    /** The listed coins that the user accepts for new tickers. */
    private readonly accepted: ReadonlyMap<string, string> = new Map(),
  ) {
    this.linked = new Map(
      links.map(({ id, coinId }) => [currentTicker(id), coinId]),
    );
    coins.forEach(({ symbol, coinId }) =>
      entryOf(
        this.inLedger,
        currentTicker(symbol.toUpperCase()),
        (): string[] => [],
      ).push(coinId),
    );
  }

  /** Whether what earlier imports meant by it could differ from the bundled table. */
  isInDoubt(ticker: string): boolean {
    const listed = bundled.get(ticker);
    const current = currentTicker(ticker);
    return (
      !listed ||
      this.linked.has(current) ||
      (this.inLedger.get(current) ?? []).some(id => id !== listed.id)
    );
  }

  /** Where a few imported trades were edited to another coin, the many decide. */
  learn(use: TickerUse): void {
    const ticker = currentTicker(use.symbol.toUpperCase());
    if (use.trades > (this.imported.get(ticker)?.trades ?? 0)) {
      this.imported.set(ticker, use);
    }
  }

  private known(ticker: string): string | undefined {
    const current = currentTicker(ticker);
    const held = this.inLedger.get(current) ?? [];
    return (
      this.imported.get(current)?.coinId ??
      this.linked.get(current) ??
      namesOf(ticker)
        .map(unlistedCoinId)
        .find(id => this.coins.has(id)) ??
      held.find(isUnlisted) ??
      bundled.get(ticker)?.id ??
      (held.length === 1 ? held[0] : undefined)
    );
  }

  /** Neither the ledger nor the bundled table says which coin it is. */
  isNew = (ticker: string): boolean => this.known(ticker) === undefined;

  /** An export names its coin, which may have been linked to a listed one since. */
  exportedCoinId(coinId: string, ticker: string): string {
    return isUnlisted(coinId) && !this.coins.has(coinId)
      ? this.linked.get(currentTicker(ticker.toUpperCase())) ?? coinId
      : coinId;
  }

  coinId(ticker: string, minute: number): string {
    if (ticker === 'LUNA') {
      return bundled.get(tickerAt(ticker, minute))!.id;
    }
    return (
      this.found.get(ticker) ??
      entryOf(
        this.found,
        ticker,
        () =>
          this.known(ticker) ??
          this.accepted.get(ticker) ??
          unlistedCoinId(ticker),
      )
    );
  }
}
