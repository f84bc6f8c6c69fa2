import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { PriceFault } from '../models/market';
import { PriceError } from '../services/prices/types';
import type { MarketState } from '../stores/market';
import { useSettings, useStores } from './useStores';

export const useMarket = <Slice>(
  select: (state: MarketState) => Slice,
): Slice => useStore(useStores().market, select);

const isOnline = () => onlineManager.isOnline();

const SLOW_AFTER_MS = 4000;

function useIsSlow(isFetching: boolean, key: string): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isFetching) {
      const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
      return () => {
        clearTimeout(timer);
        setIsSlow(false);
      };
    }
  }, [isFetching, key]);
  return isSlow;
}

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
export function usePoll(
  key: readonly unknown[],
  ask: () => Promise<unknown>,
  { enabled = true, everyMs }: PollOptions = {},
): Poll {
  const isConfigured = useStores().services.market.kind !== 'none';
  const isConnected = useSyncExternalStore(onlineManager.subscribe, isOnline);
  const chosenMs = useSettings(settings => settings.pricesRefreshSec) * 1000;
  const erasures = useMarket(state => state.erasures);
  const isInView = useIsFocused();
  const canAsk = enabled && isConfigured;

  const { error, isPending, isFetching, refetch } = useQuery({
    queryKey: [erasures, ...key],
    async queryFn() {
      if (!isOnline()) {
        throw new PriceError('offline');
      }
      await ask();
      return null;
    },
    enabled: canAsk && isInView,
    staleTime: everyMs ?? chosenMs,
    refetchInterval: ({ state }) =>
      state.error ? chosenMs : everyMs ?? chosenMs,
  });
  const isSlow = useIsSlow(isFetching, JSON.stringify(key));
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
    return isSlow ? 'slow' : undefined;
  }

  return {
    fault: currentFault(),
    isPending: canAsk && isConnected && isPending,
    refresh,
  };
}
