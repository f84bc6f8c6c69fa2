import type { Config } from '../config/types';
import type { Preferences } from '../preferences/types';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  /** As the store words it, with its currency. */
  price: string;
  period: Period;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export type RestoreEnding = 'restored' | 'nothingToRestore' | 'signInCancelled';

/** Each call rejects when the store cannot be reached. */
export interface Billing {
  /** True when no money changes hands. */
  isTest: boolean;
  /** The store's page for changing or cancelling the subscription. */
  manageUrl?: string;
  isPro(): Promise<boolean>;
  /** Whether a payment is waiting to be made or approved. */
  isPending(): Promise<boolean>;
  offer(): Promise<Offer>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreEnding>;
  /** Calls back whenever the status may have changed. */
  onStatusChange(listener: () => void): void;
}

export type CreateBilling = (services: {
  config: Config;
  preferences: Preferences;
}) => Billing;
