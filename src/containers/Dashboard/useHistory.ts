import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { dayNumber, HOUR_MS } from '../../core/calendar';
import { YEAR_DAYS } from '../../core/market/charts';
import {
  firstDayOf,
  heldSince,
  lastKnownDay,
  portfolioHistory,
  type Range,
} from '../../core/portfolio';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { usePoll } from '../../hooks/usePoll';
import { useStores } from '../../hooks/useStores';
import { useFromClock } from '../../hooks/useToday';
import { chartKey } from '../../stores/marketCharts';
import { readPasts } from '../../stores/marketPast';

/** The portfolio's days over a range, from the daily series of the coins held in it. */
export function useHistory(range: Range) {
  const { charts } = useStores().market;
  const today = useFromClock(dayNumber);
  const stored = useStore(charts, state => state.charts);
  const pasts = useLedgerRead(readPasts).value;
  const coinIds = useMemo(
    () =>
      heldSince(pasts ?? [], firstDayOf(range, today))
        .map(coin => coin.coinId)
        .sort(),
    [pasts, range, today],
  );

  // Offline the poll asks nothing, and the stored series are still wanted.
  useEffect(() => void charts.load(coinIds, YEAR_DAYS), [charts, coinIds]);
  const poll = usePoll(
    ['daily', today, coinIds],
    () => charts.refreshDaily(coinIds),
    {
      enabled: coinIds.length > 0,
      everyMs: HOUR_MS,
    },
  );

  const series = coinIds.map(id => stored.get(chartKey(id, YEAR_DAYS)));
  const known = series.filter(chart => !!chart);
  const isLoading =
    !pasts ||
    series.includes(undefined) ||
    (poll.isPending && known.length < coinIds.length);
  const lastDay = lastKnownDay(known, today);
  const history = useMemo(
    () =>
      pasts && !isLoading
        ? portfolioHistory(
            pasts,
            id => stored.get(chartKey(id, YEAR_DAYS)) ?? undefined,
            firstDayOf(range, lastDay),
            lastDay,
          )
        : undefined,
    [isLoading, lastDay, pasts, range, stored],
  );

  return {
    history,
    reachesToday: lastDay === today,
    progress: { loaded: known.length, of: coinIds.length },
    poll,
  };
}
