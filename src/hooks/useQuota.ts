import { FREE_ALLOWANCE, quotaUsed, type Quota } from '../core/entitlements';
import { useLedger } from './useStores';

export function useQuota(quota: Quota) {
  const used = useLedger(ledger => quotaUsed(quota, ledger));
  const allowed = FREE_ALLOWANCE[quota];
  return { used, allowed, isFull: used >= allowed, isOver: used > allowed };
}
