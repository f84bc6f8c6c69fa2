import { createStore } from 'zustand/vanilla';
import { indiaDate, toEpochMs, toInstant } from '../core/calendar';
import { CHART_KEEP_MS, isCurrent, YEAR_DAYS } from '../core/market/charts';
import { fromQuote, type Decimal } from '../core/money';
import type { Chart, ChartDays } from '../models/market';
import { PriceError, type HistoryLane } from '../services/prices/types';
import type { Services } from '../services/types';

export interface ChartsState {
  /** By `chartKey`. Null when none is stored; absent until that is known. */
  charts: ReadonlyMap<string, Chart | null>;
  sparklines: ReadonlyMap<string, { week: number[]; fetchedMs: number }>;
}

export const chartKey = (coinId: string, days: ChartDays) =>
  `${days} ${coinId}`;

const NO_CHARTS: ChartsState = { charts: new Map(), sparklines: new Map() };

/** Price history. A refresh asks only for what is out of date, and fails with a PriceError. */
export function createChartStore({ market, clock }: Services) {
  const { source, file } = market;
  const store = createStore(() => NO_CHARTS);
  // An erasure replaces the map, and so disowns the requests under way.
  let asking = new Map<string, Promise<void>>();

  const chartOf = (coinId: string, days: ChartDays) =>
    store.getState().charts.get(chartKey(coinId, days)) ?? undefined;

  /** Brings in what is stored, with no request. */
  async function load(coinIds: readonly string[], days: ChartDays) {
    const isUnread = (id: string) =>
      !store.getState().charts.has(chartKey(id, days));
    const unread = coinIds.filter(isUnread);
    if (unread.length === 0) {
      return;
    }
    const since = asking;
    const stored = await file.readCharts(unread, days).catch(() => null);
    if (since === asking) {
      const charts = new Map(store.getState().charts);
      unread
        .filter(isUnread)
        .forEach(id => charts.set(chartKey(id, days), stored?.get(id) ?? null));
      store.setState({ charts });
    }
  }

  async function ask(coinId: string, days: ChartDays, lane: HistoryLane) {
    const since = asking;
    const points = await source.chart(coinId, days, lane);
    if (since !== asking) {
      return;
    }
    const chart = {
      // A daily series outlives its coin's id, as the coin's trades do.
      points:
        points.length === 0 && days === YEAR_DAYS
          ? chartOf(coinId, days)?.points ?? []
          : points,
      fetchedAt: clock.now(),
    };
    store.setState(({ charts }) => ({
      charts: new Map(charts).set(chartKey(coinId, days), chart),
    }));
    // A chart that could not be stored still serves until the app closes.
    await file.writeChart(coinId, days, chart).catch(() => {});
  }

  async function refresh(
    coinId: string,
    days: ChartDays,
    lane: HistoryLane = 'opened',
  ) {
    const since = asking;
    const key = chartKey(coinId, days);
    await load([coinId], days);
    if (
      since !== asking ||
      isCurrent(chartOf(coinId, days), days, clock.now())
    ) {
      return;
    }
    if (!since.has(key)) {
      since.set(
        key,
        ask(coinId, days, lane).finally(() => since.delete(key)),
      );
    }
    await since.get(key);
  }

  return {
    ...store,
    load,
    refresh,

    /** The daily series of many coins. One coin's bad answer does not stop the others. */
    async refreshDaily(coinIds: readonly string[]) {
      const since = asking;
      let badAnswer: PriceError | undefined;
      await load(coinIds, YEAR_DAYS);
      for (const coinId of coinIds) {
        if (since !== asking) {
          return;
        }
        await refresh(coinId, YEAR_DAYS, 'background').catch(error => {
          if (!(error instanceof PriceError) || error.fault !== 'failed') {
            throw error;
          }
          badAnswer = error;
        });
      }
      if (badAnswer) {
        throw badAnswer;
      }
    },

    async refreshSparklines(coinIds: readonly string[]) {
      const since = asking;
      const fetchedMs = toEpochMs(clock.now());
      const { sparklines: known } = store.getState();
      const stale = coinIds.filter(
        id => fetchedMs - (known.get(id)?.fetchedMs ?? 0) >= CHART_KEEP_MS,
      );
      const weeks = await source.sparklines(stale);
      if (since === asking) {
        const sparklines = new Map(store.getState().sparklines);
        stale.forEach(id =>
          sparklines.set(id, { week: weeks.get(id) ?? [], fetchedMs }),
        );
        store.setState({ sparklines });
      }
    },

    /**
     * The last year's prices by India date, for estimating a trade's value. Made-up
     * prices never serve, and a source out of reach leaves what is stored.
     */
    async dailyPrices(coinId: string): Promise<ReadonlyMap<string, Decimal>> {
      if (market.kind !== 'live') {
        return new Map();
      }
      await refresh(coinId, YEAR_DAYS).catch(() => {});
      return new Map(
        chartOf(coinId, YEAR_DAYS)?.points.map(({ at, priceInr }) => [
          indiaDate(toInstant(at)),
          fromQuote(priceInr),
        ]),
      );
    },

    erase() {
      asking = new Map();
      store.setState(NO_CHARTS);
      return file.eraseCharts();
    },
  };
}
