import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/types';

export function createProStore({ billing }: Services) {
  const store = createStore(() => ({ isPro: false }));
  const refresh = async () => store.setState({ isPro: await billing.isPro() });
  return { ...store, load: refresh, refresh };
}

export type ProStore = ReturnType<typeof createProStore>;
