import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { PriceFault } from '../models/market';
import { PriceError } from '../services/prices/types';
import type { MarketState } from '../stores/market';
import { useSettings, useStores } from './useStores';

export const useMarket = <Slice>(
  select: (state: MarketState) => Slice,
): Slice => useStore(useStores().market, select);

const isOnline = () => onlineManager.isOnline();

export interface Poll {
  /** Why the latest prices are not to be had. */
  fault: PriceFault | undefined;
  /** Nothing has come back yet. */
  isPending: boolean;
  /** Never rejects: a failure shows as `fault`. */
  refresh(): Promise<unknown>;
}

interface PollOptions {
  enabled?: boolean;
  /** By default, the interval chosen in Settings. */
  everyMs?: number;
}

/** Repeats a request to the price source while its screen is in view. */
export function usePoll<Data>(
  key: readonly unknown[],
  ask: () => Promise<Data>,
  { enabled = true, everyMs }: PollOptions = {},
): Poll & { data: Data | undefined } {
  const isConfigured = useStores().services.market.kind !== 'none';
  const isConnected = useSyncExternalStore(onlineManager.subscribe, isOnline);
  const chosenMs = useSettings(settings => settings.pricesRefreshSec) * 1000;
  const erasures = useMarket(state => state.erasures);
  const isInView = useIsFocused();
  const canAsk = enabled && isConfigured;

  const { data, error, isPending, refetch } = useQuery({
    queryKey: [erasures, ...key],
    async queryFn() {
      if (!isOnline()) {
        throw new PriceError('offline');
      }
      return { value: await ask() };
    },
    enabled: canAsk && isInView,
    staleTime: everyMs ?? chosenMs,
    refetchInterval: ({ state }) =>
      state.error ? chosenMs : everyMs ?? chosenMs,
  });
  const refresh = useCallback(
    async () => canAsk && refetch({ cancelRefetch: false }),
    [canAsk, refetch],
  );

  function currentFault(): PriceFault | undefined {
    if (!isConfigured) {
      return 'notConfigured';
    }
    if (!isConnected) {
      return 'offline';
    }
    if (error) {
      return error instanceof PriceError ? error.fault : 'failed';
    }
  }

  return {
    data: data?.value,
    fault: currentFault(),
    isPending: canAsk && isConnected && isPending,
    refresh,
  };
}
