import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Stores } from '../stores';
import type { LedgerState } from '../stores/ledger';
import type { Settings } from '../stores/settings';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('StoresContext is missing above this component');
  }
  return stores;
}

export const useLedger = <Slice>(
  select: (state: LedgerState) => Slice,
): Slice => useStore(useStores().ledger, select);

export const useSettings = <Slice>(select: (state: Settings) => Slice): Slice =>
  useStore(useStores().settings, select);

export const useIsPro = (): boolean =>
  useStore(useStores().pro, state => state.isPro);
