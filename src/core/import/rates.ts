import type { Trade } from '../../models/trade';
import { indiaDate } from '../calendar';
import { entryOf } from '../collections';
import { decimal, isAboveZero, quotient, type Decimal } from '../money';
import { isTransfer } from '../trades';
import { eachOf, type Work } from '../work';
import { INR } from './cells';
import { RowFault } from './faults';
import { FEE_SUFFIX, QUOTE_SUFFIX } from './legs';
import { NearbyPrices } from './nearby';
import { inTodaysUnits, type Tickers } from './tickers';
import type { Fill, ImportChoices, RateGroup, RateSource } from './types';

const USDT = 'USDT';
const RATE_PLACES = 8;

/** The rate that a row's own TDS gives, where it states both the coins and the rupees. */
function ownRate(ticker: string, { tds, tdsInr, base, quote, price }: Fill) {
  if (!tds || !tdsInr || !isAboveZero(tds.amount) || !isAboveZero(tdsInr)) {
    return undefined;
  }
  if (tds.ticker === ticker) {
    return quotient(tdsInr, tds.amount, RATE_PLACES);
  }
  return tds.ticker === base && ticker === quote && isAboveZero(price)
    ? quotient(tdsInr, tds.amount.times(price), RATE_PLACES)
    : undefined;
}

/** Finds what a coin was worth in rupees, and keeps a list of what it found. */
export class Rates {
  readonly groups = new Map<string, RateGroup>();
  private readonly inRupees = new NearbyPrices();
  private readonly inUsdt = new NearbyPrices();

  constructor(
    private readonly tickers: Tickers,
    private readonly choices: ImportChoices,
  ) {}

  /** A swap's rupee prices were themselves derived, so only its USDT price counts. */
  *learnLedger(trades: readonly Trade[]): Work<void> {
    const quoteLegs = new Map<string, Trade>();
    yield* eachOf(trades, trade => {
      if (trade.dedupeHash.endsWith(QUOTE_SUFFIX)) {
        quoteLegs.set(trade.dedupeHash.slice(0, -QUOTE_SUFFIX.length), trade);
      }
    });
    yield* eachOf(
      trades,
      ({ type, coinId, executedAt: at, priceInr, dedupeHash }) => {
        if (
          isTransfer(type) ||
          priceInr === '0' ||
          dedupeHash.endsWith(QUOTE_SUFFIX) ||
          dedupeHash.endsWith(FEE_SUFFIX)
        ) {
          return;
        }
        const quoteLeg = quoteLegs.get(dedupeHash);
        if (!quoteLeg) {
          this.inRupees.add(coinId, { at, price: () => decimal(priceInr) });
        } else if (quoteLeg.symbol === USDT && quoteLeg.priceInr !== '0') {
          this.inUsdt.add(coinId, {
            at,
            price: () =>
              quotient(decimal(priceInr), decimal(quoteLeg.priceInr), 20),
          });
        }
      },
    );
  }

  learnFill(fill: Fill): void {
    const {
      type,
      base,
      quote,
      price,
      quantity,
      executedAt: at,
    } = inTodaysUnits(fill);
    const prices =
      quote === INR ? this.inRupees : quote === USDT ? this.inUsdt : null;
    if (!isTransfer(type) && isAboveZero(price) && isAboveZero(quantity)) {
      prices?.add(this.tickers.coinId(base, at), { at, price: () => price });
    }
  }

  /** Throws a RowFault that asks for the rate when there is none. */
  of(ticker: string, fill: Fill): Decimal {
    const rate = this.settle(ticker, fill);
    if (!rate) {
      throw new RowFault({ code: 'noRate', ticker });
    }
    return rate;
  }

  private find(
    ticker: string,
    fill: Fill,
  ): { source: RateSource; found?: Decimal } {
    const own = ownRate(ticker, fill);
    if (own) {
      return { source: 'row', found: own };
    }
    const coinId = this.tickers.coinId(ticker, fill.executedAt);
    const nearby = this.inRupees.nearest(coinId, fill.executedAt);
    if (nearby) {
      return { source: 'nearby', found: nearby };
    }
    const inUsdt =
      ticker === USDT
        ? undefined
        : this.inUsdt.nearest(coinId, fill.executedAt);
    const usdtRate = inUsdt && this.settle(USDT, fill);
    return inUsdt && usdtRate
      ? { source: 'viaUsdt', found: inUsdt.times(usdtRate) }
      : { source: 'missing' };
  }

  private settle(ticker: string, fill: Fill): Decimal | undefined {
    const { source, found } = this.find(ticker, fill);
    const at = fill.executedAt;
    const key = `${indiaDate(at).slice(0, 7)} ${ticker} ${source}`;
    const typed =
      this.choices.rates?.[key] ??
      (found ? undefined : this.choices.fallbackRates?.[ticker]);
    const rate = typed ? decimal(typed) : found;

    const group = entryOf(
      this.groups,
      key,
      (): RateGroup => ({ key, ticker, at, source, range: null }),
    );
    if (rate) {
      const { low = rate, high = rate } = group.range ?? {};
      group.range = {
        low: rate.lt(low) ? rate : low,
        high: rate.gt(high) ? rate : high,
      };
    }
    return rate;
  }
}
