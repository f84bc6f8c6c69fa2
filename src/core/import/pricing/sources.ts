import type { TypedRate } from '../../../models/imports';
import type { RateSource } from '../../../models/trade';
import {
  DAY_MS,
  indiaDate,
  MINUTE_MS,
  toEpochMs,
  toInstant,
} from '../../calendar';
import { isUnlisted } from '../../coins';
import { entryOf } from '../../collections';
import { decimal, quotient, type Decimal } from '../../money';
import { isTransfer } from '../../trades';
import { INR, isMoney } from '../reading';
import type { Fill } from '../reading/types';
import { currentTicker, type Tickers } from '../tickers';
import { DOLLAR, DOLLAR_COINS, dollarRate, USDT } from './dollars';
import { NearbyPrices, nearer, type Sighting } from './nearby';

const WEEK_MS = 7 * DAY_MS;
const YEAR_MS = 366 * DAY_MS;
const PLACES = 20;
const ANY_DOLLAR_COIN = '';

export interface Found {
  priceInr: string;
  source: RateSource;
}

/** When a row happened, in the forms that the sources ask by. */
export interface When {
  at: number;
  date: string;
  month: string;
}

export interface LedgerSighting extends Sighting {
  coinId: string;
}

export interface RateSettings {
  typed: readonly TypedRate[];
  /** By ticker: stands for a typed rate in every month. */
  anyMonth?: Readonly<Record<string, string>>;
  /** By coin id, then by India date. */
  daily?: ReadonlyMap<string, ReadonlyMap<string, Decimal>>;
  now: string;
}

export const typedRateId = (month: string, ticker: string): string =>
  `${month} ${currentTicker(ticker)}`;

const priceOf = ({ price, per }: Sighting) =>
  per ? quotient(decimal(price), decimal(per), PLACES) : decimal(price);

/** Where a coin's worth in rupees can come from, besides its own row. */
export class RateSources {
  /** Coins whose daily prices would have served, and were not given. */
  readonly wanted = new Set<string>();
  private readonly inRupees = new NearbyPrices();
  private readonly inUsdt = new NearbyPrices();
  private readonly typedRates: Map<string, string>;
  private readonly dollarCoinIds: Set<string>;
  private readonly premiums = new Map<Sighting, Map<string, string>>();

  constructor(
    private readonly tickers: Tickers,
    private readonly settings: RateSettings,
  ) {
    this.typedRates = new Map(settings.typed.map(r => [r.id, r.priceInr]));
    this.dollarCoinIds = new Set(DOLLAR_COINS.map(t => tickers.coinId(t, 0)));
  }

  private coinId(ticker: string, at: number) {
    return this.tickers.coinId(ticker, at / MINUTE_MS);
  }

  /** A sighting with `per` is one against USDT. */
  learn(sighting: LedgerSighting): void {
    const { coinId, per } = sighting;
    (per ? this.inUsdt : this.inRupees).add(coinId, sighting);
    if (!per && this.dollarCoinIds.has(coinId)) {
      this.inRupees.add(ANY_DOLLAR_COIN, sighting);
    }
  }

  learnFill({ type, base, quote, price, time, alsoGiven }: Fill): void {
    if (isTransfer(type) || !price || price === '0' || alsoGiven?.length) {
      return;
    }
    const at = toEpochMs(time.at);
    if (quote === INR || quote === USDT) {
      const per = quote === USDT ? '1' : undefined;
      this.learn({ coinId: this.coinId(base, at), at, price, per });
    } else if (base === USDT && !isMoney(quote)) {
      this.learn({
        coinId: this.coinId(quote, at),
        at,
        price: '1',
        per: price,
      });
    }
  }

  nearby(ticker: string, { at }: When): Found | undefined {
    const found = this.inRupees.nearest(this.coinId(ticker, at), at, WEEK_MS);
    return found && { priceInr: found.price, source: 'nearby' };
  }

  viaUsdt(ticker: string, { at }: When, usdt: () => Found | undefined) {
    return this.throughUsdt(
      this.inUsdt.nearest(this.coinId(ticker, at), at, WEEK_MS),
      usdt,
    );
  }

  private throughUsdt(
    sighting: Sighting | undefined,
    usdt: () => Found | undefined,
  ): Found | undefined {
    const rate = sighting && usdt();
    return (
      rate && {
        priceInr: priceOf(sighting).times(rate.priceInr).toFixed(),
        source: rate.source === 'estimate' ? 'estimate' : 'viaUsdt',
      }
    );
  }

  typed(ticker: string, { month }: When): Found | undefined {
    const priceInr =
      this.typedRates.get(typedRateId(month, ticker)) ??
      this.settings.anyMonth?.[ticker];
    return priceInr ? { priceInr, source: 'typed' } : undefined;
  }

  estimate(ticker: string, when: When): Found | undefined {
    const priceInr =
      ticker === DOLLAR
        ? dollarRate(when.month)
        : DOLLAR_COINS.includes(ticker)
        ? this.withPremium(when)
        : this.daily(ticker, when);
    return priceInr ? { priceInr, source: 'estimate' } : undefined;
  }

  private withPremium({ at, month }: When) {
    const rate = dollarRate(month);
    const own = this.inRupees.nearest(ANY_DOLLAR_COIN, at);
    if (!rate || !own) {
      return rate;
    }
    const byMonth = entryOf(this.premiums, own, () => new Map());
    return entryOf(byMonth, month, () => {
      const then = dollarRate(indiaDate(toInstant(own.at)).slice(0, 7));
      return then
        ? quotient(decimal(rate).times(own.price), decimal(then), 2).toFixed()
        : rate;
    });
  }

  private daily(ticker: string, { at, date }: When) {
    const coinId = this.coinId(ticker, at);
    const prices = this.settings.daily?.get(coinId);
    if (
      !prices &&
      !isMoney(ticker) &&
      !isUnlisted(coinId) &&
      toEpochMs(this.settings.now) - at < YEAR_MS
    ) {
      this.wanted.add(coinId);
    }
    const price = prices?.get(date);
    return price?.isZero() ? undefined : price?.toFixed();
  }

  /** The last resort for a fee's coin. */
  atAnyDistance(ticker: string, { at }: When, usdt: () => Found | undefined) {
    const coinId = this.coinId(ticker, at);
    const inRupees = this.inRupees.nearest(coinId, at);
    const best = nearer(inRupees, this.inUsdt.nearest(coinId, at), at);
    const priceInr =
      (best === inRupees ? undefined : this.throughUsdt(best, usdt))
        ?.priceInr ?? inRupees?.price;
    return priceInr ? ({ priceInr, source: 'estimate' } as Found) : undefined;
  }
}
