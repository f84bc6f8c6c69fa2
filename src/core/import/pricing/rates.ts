import type { UsedRate } from '../../../models/imports';
import type { RateSource } from '../../../models/trade';
import { dayNumber, indiaDate, toEpochMs } from '../../calendar';
import { compareText, entryOf } from '../../collections';
import { isTransfer, kindOf } from '../../trades';
import { INR, isMoney } from '../reading';
import type { Fill } from '../reading/types';
import { isInDollars, USDT } from './dollars';
import {
  typedRateId,
  type Found,
  type RateSources,
  type When,
} from './sources';

/** The rupee rates of one ticker in one month that came from one source. */
export interface RateGroup {
  key: string;
  ticker: string;
  /** YYYY-MM */
  month: string;
  source: RateSource | 'missing';
  rows: number;
  low?: string;
  high?: string;
}

export const groupKey = (month: string, ticker: string, source: string) =>
  `${typedRateId(month, ticker)} ${source}`;

export class RateGroups {
  private readonly groups = new Map<string, RateGroup>();

  add(month: string, ticker: string, found?: Found): void {
    const source = found?.source ?? 'missing';
    const group = entryOf(
      this.groups,
      groupKey(month, ticker, source),
      (key): RateGroup => ({ key, ticker, month, source, rows: 0 }),
    );
    group.rows++;
    const price = found?.priceInr;
    if (price && price !== group.low && price !== group.high) {
      // For display, where a float's order is close enough.
      group.low = +price >= +group.low! ? group.low : price;
      group.high = +price <= +group.high! ? group.high : price;
    }
  }

  /** Those that are missing first, then the newest. */
  list = (): RateGroup[] =>
    Array.from(this.groups.values()).sort(
      (a, b) =>
        Number(b.source === 'missing') - Number(a.source === 'missing') ||
        compareText(b.month, a.month) ||
        compareText(a.key, b.key),
    );
}

const NONE: never[] = [];

/** The tickers that could give the row its value, the preferred first. */
function sidesToPrice(fill: Fill): readonly string[] {
  const { base, quote, price } = fill;
  if (price === undefined) {
    return kindOf(fill).price === 'expected' || fill.rate ? [base] : NONE;
  }
  if (quote === INR || price === '0') {
    return NONE;
  }
  const sides = fill.alsoGiven?.length ? [quote] : [quote, base];
  return sides.some(isInDollars) ? sides.filter(isInDollars) : sides;
}

/** The tickers of its charges that are valued apart from the row's own sides. */
function thirdTickers({ base, quote, price, fees, tds }: Fill) {
  const charges = tds ? [...fees, tds] : fees;
  return charges.length === 0
    ? NONE
    : charges
        .map(({ ticker }) => ticker)
        .filter(
          ticker =>
            ticker !== INR &&
            ticker !== base &&
            !(ticker === quote && price && price !== '0'),
        );
}

export const tickersToPrice = (fill: Fill): string[] => [
  ...sidesToPrice(fill),
  ...thirdTickers(fill),
  ...(fill.alsoGiven ?? NONE).map(({ ticker }) => ticker),
];

export const needsRates = (fill: Fill): boolean =>
  sidesToPrice(fill).length > 0 || thirdTickers(fill).length > 0;

/** Finds the rates that rows need, and keeps a list of what it found. */
export class Rates {
  readonly groups = new RateGroups();
  private readonly dates = new Map<number, string>();

  constructor(
    private readonly sources: RateSources,
    /** By a group's key: the user's rate in place of what was found. */
    private readonly changed: Readonly<Record<string, string>> = {},
  ) {}

  /** Names the ticker to ask for, where the row cannot do without its rate. */
  of(fill: Fill): UsedRate[] | { missing: string } {
    const { at } = fill.time;
    const date = entryOf(this.dates, dayNumber(at), () => indiaDate(at));
    const when = { at: toEpochMs(at), date, month: date.slice(0, 7) };
    const used: UsedRate[] = [];
    const sides = sidesToPrice(fill);
    const needs = [
      ...(sides.length > 0 ? [sides] : NONE),
      ...(fill.alsoGiven ?? NONE).map(({ ticker }) => [ticker]),
    ];
    // A move is no sale, so it need not wait for its price.
    const canGoWithout =
      isTransfer(fill.type) && kindOf(fill).price !== 'expected';
    let missing: string | undefined;
    for (const tickers of needs) {
      const own = tickers === sides ? [fill.base, fill.quote] : tickers;
      const rate = this.own(fill, own, when) ?? this.first(tickers, when);
      if (rate) {
        used.push(rate);
      } else if (!canGoWithout) {
        missing ??= tickers[0];
        this.groups.add(when.month, tickers[0]!);
      }
    }
    for (const ticker of thirdTickers(fill)) {
      const rate =
        this.own(fill, [ticker], when) ??
        this.first([ticker], when) ??
        this.settled(
          ticker,
          when,
          this.sources.atAnyDistance(ticker, when, this.usdtAt(when)),
        );
      if (rate) {
        used.push(rate);
      } else {
        this.groups.add(when.month, ticker);
        // A coin can leave as a fee with no value. Money cannot.
        missing ??= isMoney(ticker) && !canGoWithout ? ticker : undefined;
      }
    }
    if (missing) {
      return { missing };
    }
    used.forEach(rate => this.groups.add(when.month, rate.ticker, rate));
    return used;
  }

  private settled(ticker: string, { month }: When, found?: Found) {
    const typed = found && this.changed[groupKey(month, ticker, found.source)];
    return typed
      ? ({ ticker, priceInr: typed, source: 'typed' } as UsedRate)
      : found && { ticker, priceInr: found.priceInr, source: found.source };
  }

  /** A row that is valued in other money takes that money's rate. */
  private own({ rate }: Fill, tickers: readonly string[], when: When) {
    if (!rate || rate.price === '0' || !tickers.includes(rate.ticker)) {
      return undefined;
    }
    return rate.currency === INR
      ? this.settled(rate.ticker, when, { priceInr: rate.price, source: 'row' })
      : this.first([rate.currency], when);
  }

  private usdtAt(when: When) {
    return () => this.first([USDT], when);
  }

  /** The first source that prices any of them. */
  private first(tickers: readonly string[], when: When): UsedRate | undefined {
    const { sources } = this;
    const tryEach = (find: (ticker: string) => Found | undefined) => {
      for (const ticker of tickers) {
        const found = find(ticker);
        if (found) {
          return this.settled(ticker, when, found);
        }
      }
      return undefined;
    };
    const isViaUsdt = !tickers.includes(USDT);
    return (
      tryEach(
        ticker =>
          sources.nearby(ticker, when) ??
          (isViaUsdt
            ? sources.viaUsdt(ticker, when, this.usdtAt(when))
            : undefined),
      ) ??
      tryEach(ticker => sources.typed(ticker, when)) ??
      tryEach(ticker => sources.estimate(ticker, when))
    );
  }
}
