import { MINUTE_MS } from '../core/calendar';
import { usePoll } from './usePoll';
import { useStores } from './useStores';

/** Seven days of prices, oldest first, at uneven gaps. Empty for an unlisted coin. */
export function useChart(coinId: string) {
  const { source } = useStores().services.market;
  const { data, fault, refresh } = usePoll(
    ['chart', coinId],
    () => source.chart7d(coinId),
    { everyMs: 10 * MINUTE_MS },
  );
  return {
    points: data,
    isError: !data && fault !== undefined,
    retry: refresh,
  };
}
