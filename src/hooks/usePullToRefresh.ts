import { useState } from 'react';

/** A list's props that show its spinner for a pull, and not for a poll. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
