import { DevSettings } from 'react-native';
import type { Preferences } from '../preferences/types';
import { createLocalBilling, type BillingScript } from './local';
import type { Billing } from './types';

const MENU: Record<string, BillingScript> = {
  'Billing: lapse': { isPro: false, isPending: false, canRestore: true },
  'Billing: purchases succeed': { purchaseEnds: 'purchased' },
  'Billing: purchases stay pending': { purchaseEnds: 'pending' },
  'Billing: purchases are cancelled': { purchaseEnds: 'cancelled' },
  'Billing: purchases fail': { purchaseEnds: 'failed' },
};

/** Local billing, scripted from the developer menu. */
export function createDebugBilling(preferences: Preferences): Billing {
  const billing = createLocalBilling(preferences);
  Object.entries(MENU).forEach(([title, patch]) =>
    DevSettings.addMenuItem(title, () => billing.script(patch)),
  );
  return billing;
}
