import { useEffect } from 'react';
import { useStore } from 'zustand';
import { CHART_KEEP_MS } from '../core/market/charts';
import type { ChartDays } from '../models/market';
import { chartKey } from '../stores/marketCharts';
import { usePoll } from './usePoll';
import { useStores } from './useStores';

/** A coin's chart: the stored one, until the source gives a newer. */
export function useChart(coinId: string, days: ChartDays) {
  const { charts } = useStores().market;
  const chart = useStore(charts, state =>
    state.charts.get(chartKey(coinId, days)),
  );
  // Offline the poll asks nothing, and the stored chart is still wanted.
  useEffect(() => void charts.load([coinId], days), [charts, coinId, days]);
  const poll = usePoll(
    ['chart', coinId, days],
    () => charts.refresh(coinId, days),
    {
      everyMs: CHART_KEEP_MS,
    },
  );
  return { ...poll, chart, isPending: poll.isPending || chart === undefined };
}

/** Asks for the sparklines of one list's rows, which read them with `useSparkline`. */
export function useAskSparklines(coinIds: readonly string[]): void {
  const { charts } = useStores().market;
  const ids = coinIds.slice().sort();
  usePoll(['sparklines', ids], () => charts.refreshSparklines(ids), {
    enabled: ids.length > 0,
    everyMs: CHART_KEEP_MS,
  });
}

export const useSparkline = (coinId: string): number[] | undefined =>
  useStore(
    useStores().market.charts,
    state => state.sparklines.get(coinId)?.week,
  );
