import type { Services } from '../services/types';
import type { ActivityStore } from './activity';
import type { LedgerStore } from './ledger';
import type { ProStore } from './pro';
import type { SettingsStore } from './settings';

/** What each feature's store is built on. */
export interface StoreContext {
  services: Services;
  activity: ActivityStore;
  settings: SettingsStore;
  pro: ProStore;
  ledger: LedgerStore;
}
