import type { Services } from '../services/types';
import { createPersisted } from './persisted';

export const THEMES = ['system', 'light', 'dark'] as const;
export const REFRESH_SECONDS = [60, 120, 300] as const;

export interface Settings {
  onboardingDone: boolean;
  theme: (typeof THEMES)[number];
  hideAmounts: boolean;
  pricesRefreshSec: number;
}

export const createSettingsStore = ({ preferences }: Services) =>
  createPersisted<Settings>(preferences, 'settings', stored => ({
    onboardingDone: stored.onboardingDone === true,
    theme: THEMES.find(theme => theme === stored.theme) ?? 'system',
    hideAmounts: stored.hideAmounts === true,
    pricesRefreshSec:
      REFRESH_SECONDS.find(seconds => seconds === stored.pricesRefreshSec) ??
      60,
  }));

export type SettingsStore = ReturnType<typeof createSettingsStore>;
